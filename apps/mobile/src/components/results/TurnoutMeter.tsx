import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../../theme/theme';
import { FractionBar } from '../FractionBar';
import { layoutStyles } from '../layoutStyles';
import { Text } from '../Text';
import { computeTurnoutPercent } from './turnout';

const BAR_HEIGHT_DP = 6;

interface TurnoutMeterProps {
	voterCount: number;
	credentialCount: number;
}

export function TurnoutMeter({ voterCount, credentialCount }: TurnoutMeterProps): ReactElement {
	const { t } = useTranslation('results');
	const { colors } = useAppTheme();
	const percent = computeTurnoutPercent(voterCount, credentialCount);

	return (
		<View accessible style={styles.meter}>
			<View style={layoutStyles.wrappingRow}>
				<Text variant="titleSmall">{t('turnout.label')}</Text>
				<Text color="onSurfaceVariant">
					{t('turnout.share', { percent, count: credentialCount })}
				</Text>
			</View>
			<FractionBar
				fraction={percent / 100}
				height={BAR_HEIGHT_DP}
				fillColor={colors.tertiary}
				trackColor={colors.surfaceVariant}
			/>
			{voterCount > credentialCount && (
				<Text variant="bodySmall" color="warning">
					{t('turnout.exceeded', { count: voterCount - credentialCount })}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	meter: { gap: spacing.small },
});
