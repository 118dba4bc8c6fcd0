import type { ImportRow, ImportRowError } from '@hallvote/formats';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/CardSegment';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { spacing, useAppTheme } from '../../theme/theme';
import { CONTENT_LIMITS } from '../pollEditor/contentLimits';
import { tableStyles } from './tableStyles';

/** A rejected cell can be as long as the file. */
const MAX_REJECTED_LINE_COUNT = 8;

interface PreviewRowProps {
	row: ImportRow;
	isLast: boolean;
	/** If false, the values of the last three columns are listed under the title. */
	hasAllColumns: boolean;
}

function FlagCell({ isSet }: { isSet: boolean }): ReactElement {
	return (
		<View style={tableStyles.settingColumn}>
			<Icon name={isSet ? 'check' : 'minus'} size={20} color={isSet ? 'onSurface' : 'outline'} />
		</View>
	);
}

export const PreviewRow = memo(function PreviewRow({
	row: { rowNumber, content, errors },
	isLast,
	hasAllColumns,
}: PreviewRowProps): ReactElement {
	const { t } = useTranslation(['importPolls', 'admin', 'results']);
	const { colors } = useAppTheme();
	const { optionLabels, allowWriteIn, allowAbstain, majorityRule, quorum } = content;
	const isValid = errors.length === 0;
	const color = isValid ? 'onSurface' : 'error';
	const secondaryColor = isValid ? 'onSurfaceVariant' : 'error';
	const rejectedStyle = { backgroundColor: colors.errorContainer, borderTopColor: colors.surface };

	function describeError(error: ImportRowError): string {
		const option = 'optionIndex' in error ? optionLabels[error.optionIndex] : undefined;
		const value = 'value' in error ? error.value : (option ?? '');
		return t(`rowErrors.${error.code}`, { ...CONTENT_LIMITS, value });
	}

	const title = content.title || t('untitled');
	const errorMessages = errors.map(describeError);
	const columnValues = [
		t('admin:optionCount', { count: optionLabels.length }),
		allowWriteIn && t('allowsWriteIn'),
		allowAbstain && t('allowsAbstain'),
	];
	const rules = [
		majorityRule !== 'plurality' && t(`results:rules.${majorityRule}`),
		isValid && quorum !== null && t('results:quorum.label', { quorum }),
	];
	const details = (hasAllColumns ? rules : [...columnValues, ...rules]).filter(Boolean).join(' · ');
	const summary = [
		t('rowSummary', { rowNumber, title }),
		...columnValues,
		...rules,
		...errorMessages,
	];

	return (
		<CardSegment
			position={isLast ? 'bottom' : 'middle'}
			accessible
			role="group"
			aria-label={summary.filter(Boolean).join(', ')}
			style={[styles.segment, !isValid && rejectedStyle]}
		>
			<View style={tableStyles.row}>
				<Text color={secondaryColor} isTabular style={tableStyles.numberColumn}>
					{rowNumber}
				</Text>
				<View style={layoutStyles.fill}>
					<Text
						color={color}
						numberOfLines={isValid ? undefined : MAX_REJECTED_LINE_COUNT}
						style={styles.mediumWeight}
					>
						{title}
					</Text>
					{details !== '' && (
						<Text variant="bodySmall" color={secondaryColor}>
							{details}
						</Text>
					)}
				</View>
				{hasAllColumns && (
					<>
						<View style={tableStyles.settingColumn}>
							<Text color={color} isTabular style={styles.mediumWeight}>
								{optionLabels.length}
							</Text>
						</View>
						<FlagCell isSet={allowWriteIn} />
						<FlagCell isSet={allowAbstain} />
					</>
				)}
			</View>
			{errorMessages.map((message, index) => (
				<View key={index} style={tableStyles.row}>
					<View style={tableStyles.numberColumn}>
						<Icon name="alert-circle" size={18} color="error" />
					</View>
					<Text
						variant="titleSmall"
						color="error"
						numberOfLines={MAX_REJECTED_LINE_COUNT}
						style={layoutStyles.fill}
					>
						{message}
					</Text>
				</View>
			))}
		</CardSegment>
	);
});

const styles = StyleSheet.create({
	segment: { gap: spacing.extraSmall, paddingVertical: 10, borderTopWidth: 1 },
	mediumWeight: { fontWeight: '500' },
});
