import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing, type TextVariant } from '../theme/theme';
import { layoutStyles } from './layoutStyles';
import { type PollStatus, PollStatusChip } from './PollStatusChip';
import { Text } from './Text';

const MAX_TITLE_LINE_COUNT = 4;

interface PollHeadingProps {
	title: string;
	titleVariant?: TextVariant;
	status: PollStatus;
}

/** The title of a poll card, with the status chip at the top right. */
export function PollHeading({
	title,
	titleVariant = 'titleMedium',
	status,
}: PollHeadingProps): ReactElement {
	const isLargeText = useIsLargeText();

	return (
		<View style={isLargeText ? styles.stacked : styles.row}>
			<Text
				variant={titleVariant}
				numberOfLines={MAX_TITLE_LINE_COUNT}
				style={isLargeText ? styles.stackedTitle : layoutStyles.fill}
			>
				{title}
			</Text>
			<PollStatusChip status={status} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.small },
	stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: spacing.extraSmall },
	stackedTitle: { alignSelf: 'stretch' },
});
