import type { ImportRow } from '@hallvote/formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Footnote } from '../../components/Footnote';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/theme';
import { PreviewHeader } from './PreviewHeader';
import { PreviewRow } from './PreviewRow';

/** Below this window width, the five columns would leave a title a few letters per line. */
const MIN_WIDTH_FOR_ALL_COLUMNS = 360;

interface ImportPreviewProps {
	fileName: string;
	rows: ImportRow[];
	validRowCount: number;
	onChangeFile(): Promise<void>;
}

export function ImportPreview({
	fileName,
	rows,
	validRowCount,
	onChangeFile,
}: ImportPreviewProps): ReactElement {
	const { t } = useTranslation(['importPolls', 'common']);
	const { width } = useWindowDimensions();
	const hasAllColumns = !useIsLargeText() && width >= MIN_WIDTH_FOR_ALL_COLUMNS;
	const skippedRowCount = rows.length - validRowCount;

	return (
		<FlatList
			data={rows}
			keyExtractor={({ rowNumber }) => String(rowNumber)}
			renderItem={({ item, index }) => (
				<PreviewRow row={item} isLast={index === rows.length - 1} hasAllColumns={hasAllColumns} />
			)}
			contentContainerStyle={[layoutStyles.screenContent, styles.content]}
			ListHeaderComponentStyle={styles.header}
			ListHeaderComponent={
				<>
					<Card style={styles.fileCard}>
						<ListRow
							icon="file-delimited-outline"
							label={fileName}
							description={t('rowCount', { count: rows.length })}
							trailing={
								<Button
									variant="text"
									isCompact
									label={t('common:change')}
									onPress={onChangeFile}
								/>
							}
						/>
					</Card>
					<View style={styles.chips}>
						{validRowCount > 0 && (
							<Chip tone="success" icon="check" label={t('ready', { count: validRowCount })} />
						)}
						{skippedRowCount > 0 && (
							<Chip
								tone="error"
								icon="alert-circle-outline"
								label={t('skipped', { count: skippedRowCount })}
							/>
						)}
					</View>
					<PreviewHeader hasAllColumns={hasAllColumns} />
				</>
			}
			ListFooterComponentStyle={styles.footer}
			ListFooterComponent={<Footnote icon="eye-off-outline">{t('draftPrivacy')}</Footnote>}
		/>
	);
}

const styles = StyleSheet.create({
	content: { gap: 0 },
	header: { gap: spacing.medium },
	fileCard: { paddingVertical: spacing.extraSmall },
	chips: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: spacing.small,
		marginTop: spacing.extraSmall,
	},
	footer: { marginTop: spacing.medium },
});
