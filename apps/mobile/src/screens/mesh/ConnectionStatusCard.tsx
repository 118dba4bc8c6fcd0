import type { ConnectivityView, RelayState } from '@hallvote/engine';
import type { BluetoothState } from '@hallvote/mesh';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import type { ColorName } from '../../theme/theme';

const TIME_REFRESH_INTERVAL_MS = 15_000;

const BLUETOOTH_COLORS: Record<BluetoothState | 'stalled', ColorName> = {
	on: 'tertiary',
	stalled: 'warning',
	off: 'error',
	unauthorized: 'error',
	unsupported: 'onSurfaceVariant',
	unknown: 'onSurfaceVariant',
};

const RELAY_COLORS: Record<RelayState, ColorName> = {
	connected: 'tertiary',
	offline: 'warning',
	disabled: 'onSurfaceVariant',
};

export function ConnectionStatusCard({
	connectivity,
}: {
	connectivity: ConnectivityView;
}): ReactElement {
	const { t } = useTranslation('mesh');
	const { formatRelativeTime } = useFormatters();
	const nowMs = useCurrentTime(TIME_REFRESH_INTERVAL_MS);
	const { bluetooth, isStalled, relay, lastSyncAt } = connectivity;
	const bluetoothStatus = isStalled ? 'stalled' : bluetooth;

	return (
		<Card style={styles.card}>
			<ListRow
				icon={bluetooth === 'on' ? 'bluetooth' : 'bluetooth-off'}
				label={t('bluetooth.label')}
				trailing={
					<StatusLabel
						label={t(`bluetooth.${bluetoothStatus}`)}
						color={BLUETOOTH_COLORS[bluetoothStatus]}
					/>
				}
			/>
			<Divider />
			<ListRow
				icon={relay === 'connected' ? 'cloud-outline' : 'cloud-off-outline'}
				label={t('relay.label')}
				trailing={<StatusLabel label={t(`relay.${relay}`)} color={RELAY_COLORS[relay]} />}
			/>
			<Divider />
			<ListRow
				icon="sync"
				label={t('lastSync.label')}
				trailing={
					<Text color="onSurfaceVariant">
						{lastSyncAt === null ? t('lastSync.never') : formatRelativeTime(lastSyncAt, nowMs)}
					</Text>
				}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingVertical: 0 },
});
