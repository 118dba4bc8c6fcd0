import type { PollView } from '@hallvote/engine';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PollStatusChip } from '../../components/PollStatusChip';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePermission } from '../../hooks/usePermission';
import { spacing } from '../../theme/theme';
import { BluetoothBanner } from '../hub/BluetoothBanner';
import { DeliveryBanner } from './DeliveryBanner';

/** A longer question gets smaller type, so that the first option stays in view. */
const MAX_HEADLINE_LENGTH = 80;

interface PollLayoutProps {
	poll: PollView;
	subtitle?: string;
	footer?: ReactNode;
	children: ReactNode;
}

/** What every state before the result shares: the delivery banner and the question. */
export function PollLayout({ poll, subtitle, footer, children }: PollLayoutProps): ReactElement {
	const { t } = useTranslation('ballot');
	const bluetoothPermission = usePermission('bluetooth');

	return (
		<Screen
			title={t('title')}
			headerAccessory={<PollStatusChip status={poll.status} />}
			footer={footer}
		>
			{poll.ownVote && (
				<View style={styles.section}>
					<DeliveryBanner poll={poll} ownVote={poll.ownVote} />
					{poll.ownVote.delivery === 'queued' && (
						<BluetoothBanner groupId={poll.groupId} permission={bluetoothPermission} />
					)}
				</View>
			)}
			<View style={styles.section}>
				<Text
					role="heading"
					variant={poll.title.length > MAX_HEADLINE_LENGTH ? 'titleLarge' : 'headlineSmall'}
				>
					{poll.title}
				</Text>
				{subtitle !== undefined && <Text color="onSurfaceVariant">{subtitle}</Text>}
			</View>
			{children}
		</Screen>
	);
}

const styles = StyleSheet.create({
	section: { gap: spacing.small, marginBottom: spacing.small },
});
