import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import { MeshBackdrop } from './MeshBackdrop';
import { PhoneShape } from './PhoneShape';
import { EXCLAMATION_MARK_PATH, WarningBadge } from './WarningBadge';

export function FailureIllustration(): ReactElement {
	const { colors } = useAppTheme();

	return (
		<MeshBackdrop>
			<PhoneShape />
			<Path d="M120 78h30" stroke={colors.primary} strokeWidth={8} />
			<Path d="M119 98h42M119 114h26" stroke={colors.primaryMuted} strokeWidth={6} />
			<WarningBadge x={178} y={150} symbolPath={EXCLAMATION_MARK_PATH} />
		</MeshBackdrop>
	);
}
