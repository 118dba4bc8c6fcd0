import { countCodePoints } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_FONT_SCALE } from '../theme/theme';
import { Text } from './Text';

export function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
	const { t } = useTranslation();
	const length = countCodePoints(text);

	return (
		<Text
			variant={length > limit ? 'labelMedium' : 'bodySmall'}
			color={length > limit ? 'error' : 'onSurfaceVariant'}
			aria-label={t('characterCount', { length, limit })}
			maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
			isTabular
		>
			{`${length}/${limit}`}
		</Text>
	);
}
