import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Notice, type NoticeAction } from '../../components/Notice';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Permission } from '../../hooks/usePermission';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectConnectivity } from '../../store/selectors';

interface BluetoothBannerProps {
	groupId: string;
	permission: Permission;
	style?: StyleProp<ViewStyle>;
}

export function BluetoothBanner({
	groupId,
	permission,
	style,
}: BluetoothBannerProps): ReactElement | null {
	const { t } = useTranslation('hub', { keyPrefix: 'bluetooth' });
	const { permissions } = useServices();
	const isLargeText = useIsLargeText();
	const bluetooth = useAppSelector((state) => selectConnectivity(state, groupId)?.bluetooth);
	const isRelayConnected = useAppSelector(
		(state) => selectConnectivity(state, groupId)?.relay === 'connected',
	);
	if (!permission.status || !bluetooth || bluetooth === 'on' || bluetooth === 'unknown')
		return null;

	function getAction(): NoticeAction | undefined {
		if (bluetooth === 'unsupported') return undefined;
		if (bluetooth === 'unauthorized' && permission.status === 'denied') {
			return { label: t('allow'), onPress: permission.request };
		}
		const settingsPage = bluetooth === 'off' ? 'bluetooth' : 'app';
		return { label: t('settings'), onPress: () => permissions.openSettings(settingsPage) };
	}

	const message = t(isRelayConnected ? 'relayOnly' : `${bluetooth}.message`);
	return (
		<View role="status" aria-live="polite" style={style}>
			<Notice
				tone={isRelayConnected ? 'warning' : 'error'}
				icon="bluetooth-off"
				title={t(`${bluetooth}.title`)}
				// The banner does not scroll, so with large text its message would fill the screen.
				message={isLargeText ? undefined : message}
				action={getAction()}
			/>
		</View>
	);
}
