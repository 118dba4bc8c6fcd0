import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { PollHeading } from '../../components/PollHeading';
import type { PollStatus } from '../../components/PollStatusChip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { borderRadius, spacing } from '../../theme/theme';

interface AgendaCardProps {
	title: string;
	status: PollStatus;
	summary: string;
	summaryIcon: IconName;
	/** The accessible name of the card as a button. */
	pressLabel: string;
	onPress(): void;
	action: ReactNode;
}

export function AgendaCard({
	title,
	status,
	summary,
	summaryIcon,
	pressLabel,
	onPress,
	action,
}: AgendaCardProps): ReactElement {
	return (
		<Card style={styles.card}>
			{/* Behind the content, not around it: a screen reader cannot reach a nested button. */}
			<Touchable
				aria-label={pressLabel}
				onPress={onPress}
				style={[StyleSheet.absoluteFill, styles.touchable]}
			/>
			<View style={styles.nonInteractive}>
				<PollHeading title={title} status={status} />
			</View>
			<View style={[layoutStyles.wrappingRow, styles.actions]}>
				<View style={[styles.nonInteractive, styles.summary]}>
					<Icon name={summaryIcon} size={18} color="onSurfaceVariant" />
					<Text color="onSurfaceVariant" style={styles.summaryText}>
						{summary}
					</Text>
					<Icon name="chevron-right" size={18} color="onSurfaceVariant" />
				</View>
				{action}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.small, paddingBottom: 9 },
	touchable: { borderRadius: borderRadius.large },
	nonInteractive: { pointerEvents: 'none' },
	actions: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
	summary: {
		flexDirection: 'row',
		alignItems: 'center',
		flexGrow: 1,
		flexShrink: 1,
		gap: spacing.extraSmall,
	},
	summaryText: { flexShrink: 1, marginLeft: 2 },
});
