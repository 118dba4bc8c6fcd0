import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LocationNeededIllustration } from '../../components/illustrations/LocationNeededIllustration';
import { Screen } from '../../components/Screen';
import { useServices } from '../../providers/ServicesProvider';
import { useAppTheme } from '../../theme/theme';
import type { PositionResult } from './useOwnPosition';

interface LocationRequestProps {
	status: Exclude<PositionResult['status'], 'located'> | 'locating';
	onRetry(): Promise<unknown>;
	/** Undefined if there are no map tiles. */
	onChooseOnMap: (() => void) | undefined;
}

const SETTINGS_PAGES: Partial<Record<LocationRequestProps['status'], 'app' | 'location'>> = {
	permissionBlocked: 'app',
	approximateOnly: 'app',
	servicesDisabled: 'location',
};

export function LocationRequest({
	status,
	onRetry,
	onChooseOnMap,
}: LocationRequestProps): ReactElement {
	const { t } = useTranslation(['geofence', 'common']);
	const { colors } = useAppTheme();
	const { permissions } = useServices();
	const settingsPage = SETTINGS_PAGES[status];

	const actions = (
		<>
			{settingsPage && (
				<Button
					label={t('common:openSettings')}
					onPress={() => permissions.openSettings(settingsPage)}
				/>
			)}
			<Button
				variant={settingsPage ? 'tonal' : 'primary'}
				icon="crosshairs-gps"
				label={t(status === 'permissionDenied' ? 'allowLocation' : 'common:retry')}
				onPress={onRetry}
			/>
		</>
	);

	return (
		<Screen title={t('title')} footer={status === 'locating' ? undefined : actions}>
			<EmptyState
				illustration={<LocationNeededIllustration />}
				title={t(`location.${status}.title`)}
				message={t(`location.${status}.message`)}
			>
				{status === 'locating' && <ActivityIndicator aria-hidden color={colors.primary} />}
			</EmptyState>
			{onChooseOnMap && (
				<Button
					variant="outlined"
					icon="map-outline"
					label={t('picker.start')}
					onPress={onChooseOnMap}
				/>
			)}
		</Screen>
	);
}
