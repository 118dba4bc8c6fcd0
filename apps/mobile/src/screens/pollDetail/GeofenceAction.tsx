import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useServices } from '../../providers/ServicesProvider';
import type { GeofenceBlocker, GeofenceCheck } from './useGeofenceCheck';

interface GeofenceActionProps {
	reason: GeofenceBlocker['reason'];
	geofenceCheck: GeofenceCheck;
}

/** The buttons that can remove a geofence blocker. */
export function GeofenceAction({
	reason,
	geofenceCheck,
}: GeofenceActionProps): ReactElement | null {
	const { t } = useTranslation(['ballot', 'common']);
	const { permissions } = useServices();

	const settingsButton = (
		<Button
			label={t('common:openSettings')}
			onPress={() => permissions.openSettings(reason === 'servicesDisabled' ? 'location' : 'app')}
		/>
	);
	const checkAgainProps = {
		label: t('geofence.checkAgain'),
		icon: 'crosshairs-gps',
		onPress: geofenceCheck.getPositionInside,
	} as const;

	switch (reason) {
		case 'checking':
			return null;
		case 'denied':
			return (
				<Button
					label={t('geofence.allow')}
					icon="crosshairs-gps"
					onPress={geofenceCheck.requestPermission}
				/>
			);
		case 'blocked':
		case 'unavailable':
			return settingsButton;
		case 'servicesDisabled':
		case 'approximateOnly':
			// Android's quick settings can enable location while the app stays in the foreground.
			return (
				<>
					{settingsButton}
					<Button {...checkAgainProps} variant="tonal" />
				</>
			);
		case 'noFix':
		case 'inaccurate':
		case 'outside':
			return <Button {...checkAgainProps} />;
	}
}
