import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { type ColorName, spacing, useAppTheme } from '../../theme/theme';
import { Card } from '../Card';
import { Text } from '../Text';

export interface Statistic {
	label: string;
	value: string;
	valueColor?: ColorName;
}

export function StatisticsCard({ statistics }: { statistics: Statistic[] }): ReactElement {
	const { colors } = useAppTheme();
	const isRow = !useIsLargeText();

	return (
		<Card style={[styles.card, isRow && styles.row]}>
			{statistics.map(({ label, value, valueColor }, index) => (
				<View
					key={label}
					accessible
					role="group"
					aria-label={`${label}: ${value}`}
					style={[
						styles.cell,
						isRow && styles.cellInRow,
						isRow && index > 0 && [styles.divided, { borderColor: colors.outlineVariant }],
					]}
				>
					<Text variant="titleLarge" color={valueColor} isTabular>
						{value}
					</Text>
					<Text variant="bodySmall" color="onSurfaceVariant">
						{label}
					</Text>
				</View>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { rowGap: spacing.small, paddingHorizontal: 0, paddingVertical: 10 },
	row: { flexDirection: 'row' },
	cell: { paddingLeft: spacing.large, paddingRight: spacing.extraSmall, paddingBottom: 2 },
	cellInRow: { flex: 1 },
	divided: { borderLeftWidth: 1 },
});
