import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LocationNeededIllustration } from '../../components/illustrations/LocationNeededIllustration';
import { OutsideGeofenceIllustration } from '../../components/illustrations/OutsideGeofenceIllustration';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing, useAppTheme } from '../../theme/theme';
import type { GeofenceBlocker } from './useGeofenceCheck';

export function GeofenceStatusCard({ blocker }: { blocker: GeofenceBlocker }): ReactElement {
	const { t } = useTranslation('ballot', { keyPrefix: 'geofence' });
	const { colors } = useAppTheme();
	const { formatDistance } = useFormatters();
	const isShortWindow = useIsShortWindow();
	const { reason, distanceMeters = 0 } = blocker;
	const title = t(`${reason}.title`);
	// A fix is too rough for more than two significant digits.
	const distance = formatDistance(Number(distanceMeters.toPrecision(2)));
	useAnnouncement(title);

	return (
		<Card style={styles.card}>
			<EmptyState
				illustration={
					reason === 'outside' ? <OutsideGeofenceIllustration /> : <LocationNeededIllustration />
				}
				size={isShortWindow ? 'small' : 'medium'}
				title={title}
				message={t(`${reason}.message`, { distance })}
			>
				{reason === 'checking' && <ActivityIndicator aria-label={title} color={colors.primary} />}
			</EmptyState>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingVertical: 20, marginBottom: spacing.small },
});
