import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { MeshBackdrop } from './MeshBackdrop';
import { EXCLAMATION_MARK_PATH, WarningBadge } from './WarningBadge';

const TICKET_PATH =
	'M86 60h108q14 0 14 14v16a10 10 0 0 0 0 20v16q0 14-14 14H86q-14 0-14-14v-16a10 10 0 0 0 0-20V74q0-14 14-14Z';

export function CredentialIllustration(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<MeshBackdrop>
			<Path d={TICKET_PATH} fill={colors.surface} stroke={colors.primary} strokeWidth={2.5} />
			<Path d="M158 70v60" stroke={colors.primaryMuted} strokeWidth={2} strokeDasharray="4 7" />
			<Path d="M98 84h40" stroke={colors.primary} strokeWidth={8} />
			<Path d="M97 103h46M97 118h28" stroke={colors.primaryMuted} strokeWidth={6} />
			<Path d="M169 89h8v8h-8ZM182 89h8v8h-8ZM169 102h8v8h-8Z" fill={colors.primary} />
			<WarningBadge x={198} y={138} symbolPath={EXCLAMATION_MARK_PATH} />
		</MeshBackdrop>
	);
}
