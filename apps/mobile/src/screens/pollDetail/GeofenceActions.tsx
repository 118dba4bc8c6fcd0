import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useServices } from '../../providers/ServicesProvider';
import type { GeofenceBlocker, GeofenceCheck } from './useGeofenceCheck';

type BlockerReason = GeofenceBlocker['reason'];
type ActionName = 'allow' | 'settings' | 'checkAgain' | 'ballot';

const ACTIONS_BY_REASON: Record<BlockerReason, ActionName[]> = {
	checking: ['ballot'],
	denied: ['allow', 'ballot'],
	blocked: ['settings', 'ballot'],
	unavailable: ['settings', 'ballot'],
	// Android's quick settings can enable location while the app stays active.
	servicesDisabled: ['settings', 'checkAgain'],
	approximateOnly: ['settings', 'checkAgain'],
	noFix: ['checkAgain', 'ballot'],
	inaccurate: ['checkAgain', 'ballot'],
	outside: ['checkAgain', 'ballot'],
};

interface GeofenceActionsProps {
	reason: BlockerReason;
	geofenceCheck: GeofenceCheck;
	ballotButton: ReactElement;
}

/** The footer of a ballot that a geofence blocks. */
export function GeofenceActions({
	reason,
	geofenceCheck,
	ballotButton,
}: GeofenceActionsProps): ReactElement {
	const { t } = useTranslation(['ballot', 'common']);
	const { permissions } = useServices();
	const actions = ACTIONS_BY_REASON[reason];
	const settingsPage = reason === 'servicesDisabled' ? 'location' : 'app';

	return (
		<>
			{actions.includes('allow') && (
				<Button
					label={t('geofence.allow')}
					icon="crosshairs-gps"
					onPress={geofenceCheck.requestPermission}
				/>
			)}
			{actions.includes('settings') && (
				<Button
					label={t('common:openSettings')}
					onPress={() => permissions.openSettings(settingsPage)}
				/>
			)}
			{actions.includes('checkAgain') && (
				<Button
					label={t('geofence.checkAgain')}
					icon="crosshairs-gps"
					variant={actions.includes('settings') ? 'tonal' : 'primary'}
					onPress={geofenceCheck.getPositionInside}
				/>
			)}
			{actions.includes('ballot') && ballotButton}
		</>
	);
}
