import type { WriteInCount } from '@hallvote/protocol';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../../theme/theme';
import { CardSegment } from '../CardSegment';
import { layoutStyles } from '../layoutStyles';
import { Text } from '../Text';
import { PERCENT_COLUMN_WIDTH_DP } from './TallyBarRow';

export const WriteInRow = memo(function WriteInRow({ text, count }: WriteInCount): ReactElement {
	const { t } = useTranslation('results');
	const { colors } = useAppTheme();

	return (
		<CardSegment position="middle">
			<View
				accessible
				role="group"
				aria-label={t('writeInSummary', { text, count })}
				style={[layoutStyles.row, styles.row, { borderColor: colors.outlineVariant }]}
			>
				<Text color="onSurfaceVariant" style={layoutStyles.fill}>
					{text}
				</Text>
				<Text color="onSurfaceVariant" isTabular>
					{t('number', { value: count })}
				</Text>
			</View>
		</CardSegment>
	);
});

const styles = StyleSheet.create({
	row: {
		alignItems: 'flex-start',
		marginHorizontal: spacing.large,
		paddingVertical: 2,
		paddingLeft: spacing.medium,
		paddingRight: PERCENT_COLUMN_WIDTH_DP,
		borderLeftWidth: 2,
	},
});
