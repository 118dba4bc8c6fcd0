import type { ImportRow } from '@hallvote/formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Footnote } from '../../components/Footnote';
import { layoutStyles } from '../../components/layoutStyles';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/theme';
import { FileCard } from './FileCard';
import { PreviewHeader } from './PreviewHeader';
import { PreviewRow } from './PreviewRow';

/** Below this window width, the five columns would leave a title a few letters per line. */
const MIN_ALL_COLUMNS_WIDTH_DP = 360;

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
	const { t } = useTranslation('importPolls');
	const { width } = useWindowDimensions();
	const hasAllColumns = !useIsLargeText() && width >= MIN_ALL_COLUMNS_WIDTH_DP;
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
					<FileCard fileName={fileName} rowCount={rows.length} onChangeFile={onChangeFile} />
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
	chips: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: spacing.small,
		marginTop: spacing.extraSmall,
	},
	footer: { marginTop: spacing.medium },
});
