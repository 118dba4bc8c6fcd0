import { createSampleImportFile, MAX_IMPORT_ROW_COUNT } from '@hallvote/formats';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandCard } from '../../components/BrandCard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../providers/ServicesProvider';
import { spacing } from '../../theme/theme';
import { DEFAULT_DRAFT } from '../pollEditor/draftDefaults';

/** The header names are part of the file format, so they are not translated. */
const COLUMNS = [
	{ name: 'title', isRequired: true },
	{ name: 'options', isRequired: true },
	{ name: 'writein', isRequired: false },
	{ name: 'abstain', isRequired: false },
	{ name: 'majority', isRequired: false },
	{ name: 'quorum', isRequired: false },
] as const;

export function ImportGuide(): ReactElement {
	const { t } = useTranslation('importPolls');
	const { sharing } = useServices();
	const isLargeText = useIsLargeText();

	async function shareSampleFile(): Promise<void> {
		const file = createSampleImportFile([
			{
				...DEFAULT_DRAFT,
				title: t('sample.motionTitle'),
				optionLabels: t('sample.motionOptions').split('|'),
				majorityRule: 'twoThirds',
				quorum: 25,
			},
			{
				...DEFAULT_DRAFT,
				title: t('sample.choiceTitle'),
				optionLabels: t('sample.choiceOptions').split('|'),
				allowWriteIn: true,
			},
		]);
		await sharing.shareFile(file);
	}

	return (
		<>
			<BrandCard style={styles.stack}>
				<Text role="heading" variant="titleLarge" color="onHeader">
					{t('guide.title')}
				</Text>
				<Text color="onHeaderVariant">
					{t('guide.message', { maxRowCount: MAX_IMPORT_ROW_COUNT })}
				</Text>
			</BrandCard>
			<Text role="heading" variant="titleMedium" style={styles.heading}>
				{t('guide.columnsHeading')}
			</Text>
			<Card style={styles.columns}>
				{COLUMNS.map(({ name, isRequired }, index) => (
					<Fragment key={name}>
						{index > 0 && <Divider />}
						<View accessible style={isLargeText ? styles.stack : layoutStyles.row}>
							<View style={styles.columnName}>
								<Chip label={name} tone={isRequired ? 'primary' : 'neutral'} />
							</View>
							<Text style={!isLargeText && layoutStyles.fill}>{t(`guide.columns.${name}`)}</Text>
						</View>
					</Fragment>
				))}
			</Card>
			<Button
				variant="tonal"
				icon="share-variant-outline"
				label={t('sample.share')}
				onPress={shareSampleFile}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	stack: { gap: spacing.extraSmall },
	heading: { marginTop: spacing.extraSmall },
	columns: { gap: spacing.medium },
	columnName: { flexDirection: 'row', minWidth: 72 },
});
