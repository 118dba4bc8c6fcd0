import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Notice, type NoticeAction } from '../../components/Notice';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsScanBlocked } from '../../hooks/useIsScanBlocked';
import type { Permission } from '../../hooks/usePermission';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectConnectivity } from '../../store/selectors';

const SETTINGS_PAGES = { off: 'bluetooth', scanBlocked: 'location', unauthorized: 'app' } as const;

type BluetoothFault = keyof typeof SETTINGS_PAGES | 'unsupported';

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
	const relay = useAppSelector((state) => selectConnectivity(state, groupId)?.relay);
	const isScanBlocked = useIsScanBlocked();
	const status = bluetooth === 'on' && isScanBlocked ? 'scanBlocked' : bluetooth;
	if (!permission.status || !status || status === 'on' || status === 'unknown') return null;

	function getAction(fault: BluetoothFault): NoticeAction | undefined {
		if (fault === 'unsupported') return undefined;
		if (fault === 'unauthorized' && permission.status === 'denied') {
			return { label: t('allow'), onPress: permission.request };
		}
		return { label: t('settings'), onPress: () => permissions.openSettings(SETTINGS_PAGES[fault]) };
	}

	function getMessage(fault: BluetoothFault): string {
		if (relay === 'connected') return t('relayOnly');
		if (relay === 'disabled' && fault === 'unsupported') return t('otherPhoneNeeded');
		return t(`${fault}.message`);
	}

	return (
		<View role="status" aria-live="polite" style={style}>
			<Notice
				tone={relay === 'connected' || status === 'scanBlocked' ? 'warning' : 'error'}
				icon={status === 'scanBlocked' ? 'map-marker-off' : 'bluetooth-off'}
				title={t(`${status}.title`)}
				// The banner does not scroll, so with large text its message would fill the screen.
				message={isLargeText ? undefined : getMessage(status)}
				action={getAction(status)}
			/>
		</View>
	);
}
