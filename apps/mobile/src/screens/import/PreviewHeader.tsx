import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/CardSegment';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';
import { tableStyles } from './tableStyles';

const MAIN_COLUMNS = [
	{ name: 'row', style: tableStyles.numberColumn },
	{ name: 'title', style: layoutStyles.fill },
] as const;

const ALL_COLUMNS = [
	...MAIN_COLUMNS,
	{ name: 'options', style: tableStyles.settingColumn },
	{ name: 'writeIn', style: tableStyles.settingColumn },
	{ name: 'abstain', style: tableStyles.settingColumn },
] as const;

/** Hidden from screen readers, because each row's label names its own values. */
export function PreviewHeader({ hasAllColumns }: { hasAllColumns: boolean }): ReactElement {
	const { t } = useTranslation('importPolls');

	return (
		<CardSegment position="top" aria-hidden style={[tableStyles.row, styles.header]}>
			{(hasAllColumns ? ALL_COLUMNS : MAIN_COLUMNS).map(({ name, style }) => (
				<View key={name} style={style}>
					<Text variant="labelMedium" color="onSurfaceVariant">
						{t(`table.${name}`)}
					</Text>
				</View>
			))}
		</CardSegment>
	);
}

const styles = StyleSheet.create({
	header: { paddingVertical: spacing.medium },
});
