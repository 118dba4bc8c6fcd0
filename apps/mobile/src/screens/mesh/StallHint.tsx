import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { NumberedStep } from '../../components/NumberedStep';
import { Text } from '../../components/Text';
import { TONE_COLORS } from '../../components/toneColors';
import { borderRadius, spacing } from '../../theme/theme';

export function StallHint(): ReactElement {
	const { t } = useTranslation('mesh', { keyPrefix: 'stall' });

	return (
		<Notice tone="warning" title={t('title')} message={t('message')}>
			<Card style={styles.steps}>
				<NumberedStep number={1} badgeColors={{ background: 'warning', foreground: 'surface' }}>
					<Text variant="titleSmall">{t('restartApp')}</Text>
				</NumberedStep>
				<NumberedStep number={2} badgeColors={TONE_COLORS.warning}>
					{t('restartPhone')}
				</NumberedStep>
			</Card>
		</Notice>
	);
}

const styles = StyleSheet.create({
	steps: {
		gap: spacing.medium,
		marginBottom: spacing.extraSmall,
		padding: spacing.medium,
		borderWidth: 0,
		borderRadius: borderRadius.medium,
	},
});
