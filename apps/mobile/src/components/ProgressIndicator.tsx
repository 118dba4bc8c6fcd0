import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../theme/theme';
import { FractionBar } from './FractionBar';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

interface ProgressIndicatorProps {
	label: string;
	percent: number;
}

export function ProgressIndicator({ label, percent }: ProgressIndicatorProps): ReactElement {
	const { t } = useTranslation('results');
	const { colors } = useAppTheme();

	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.container}
		>
			<View style={layoutStyles.row}>
				<Text variant="titleSmall" style={layoutStyles.fill}>
					{label}
				</Text>
				<Text color="onSurfaceVariant" isTabular>
					{t('percent', { percent })}
				</Text>
			</View>
			<FractionBar
				fraction={percent / 100}
				fillColor={colors.primary}
				trackColor={colors.surfaceVariant}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: spacing.small, paddingBottom: spacing.extraSmall },
});
