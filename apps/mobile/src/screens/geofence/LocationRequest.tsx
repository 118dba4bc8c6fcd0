import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LocationNeededIllustration } from '../../components/illustrations/LocationNeededIllustration';
import { Screen } from '../../components/Screen';
import type { PositionResult } from '../../hooks/useRequestPosition';
import { useServices } from '../../providers/ServicesProvider';
import { useAppTheme } from '../../theme/theme';

interface LocationRequestProps {
	status: Exclude<PositionResult['status'], 'located'> | 'locating';
	onRetry(): Promise<unknown>;
}

const SETTINGS_PAGES: Partial<Record<LocationRequestProps['status'], 'app' | 'location'>> = {
	permissionBlocked: 'app',
	approximateOnly: 'app',
	servicesDisabled: 'location',
};

export function LocationRequest({ status, onRetry }: LocationRequestProps): ReactElement {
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
		</Screen>
	);
}
