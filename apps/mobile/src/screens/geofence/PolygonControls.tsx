import {
	type Coordinate,
	type GeofenceError,
	MAX_GEOFENCE_POINT_COUNT,
	MIN_GEOFENCE_POINT_COUNT,
} from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';

interface PolygonControlsProps {
	points: Coordinate[];
	error: GeofenceError | undefined;
	onPointsChange(points: Coordinate[]): void;
}

export function PolygonControls({
	points,
	error,
	onPointsChange,
}: PolygonControlsProps): ReactElement {
	const { t } = useTranslation('geofence');

	return (
		<Card style={styles.card}>
			<View aria-live="polite">
				<Text variant="titleMedium">{t('polygon.pointCount', { count: points.length })}</Text>
				{error === undefined || error === 'tooFewPoints' ? (
					<Text color="onSurfaceVariant">
						{t('polygon.range', {
							minimum: MIN_GEOFENCE_POINT_COUNT,
							maximum: MAX_GEOFENCE_POINT_COUNT,
						})}
					</Text>
				) : (
					<Text role="alert" variant="titleSmall" color="error">
						{t(error === 'selfIntersecting' ? 'polygon.selfIntersecting' : 'polygon.invalid')}
					</Text>
				)}
			</View>
			<View style={styles.actions}>
				<Button
					variant="tonal"
					isCompact
					icon="undo"
					label={t('polygon.undo')}
					isDisabled={points.length === 0}
					onPress={() => onPointsChange(points.slice(0, -1))}
					style={styles.action}
				/>
				<Button
					variant="outlined"
					isCompact
					label={t('polygon.restart')}
					isDisabled={points.length === 0}
					onPress={() => onPointsChange([])}
					style={styles.action}
				/>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.large },
	actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
	action: { flexGrow: 1 },
});
