import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_FONT_SCALE } from '../theme/theme';
import { Chip } from './Chip';

const STATUS_TONES = { draft: 'warning', open: 'success', closed: 'neutral' } as const;

export type PollStatus = keyof typeof STATUS_TONES;

export function PollStatusChip({ status }: { status: PollStatus }): ReactElement {
	const { t } = useTranslation();

	return (
		<Chip
			label={t(`pollStatus.${status}`)}
			tone={STATUS_TONES[status]}
			hasDot={status === 'open'}
			maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
		/>
	);
}
