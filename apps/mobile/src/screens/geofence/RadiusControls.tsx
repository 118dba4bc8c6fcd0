import { MAX_GEOFENCE_RADIUS_METERS, MIN_GEOFENCE_RADIUS_METERS } from '@hallvote/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import { findLargerRadius, findSmallerRadius } from './geofenceForm';

const PRESET_RADII_METERS = [50, 150, 500, 2_000];

interface RadiusControlsProps {
	radiusMeters: number;
	onRadiusChange(radiusMeters: number): void;
}

export function RadiusControls({
	radiusMeters,
	onRadiusChange,
}: RadiusControlsProps): ReactElement {
	const { t } = useTranslation('geofence');
	const { formatDistance } = useFormatters();

	function renderStepButton(icon: 'minus' | 'plus', label: string, step?: number): ReactElement {
		return (
			<IconButton
				icon={icon}
				label={label}
				color="primary"
				backgroundColor="primaryContainer"
				isDisabled={step === undefined}
				onPress={() => onRadiusChange(step ?? radiusMeters)}
			/>
		);
	}

	return (
		<Card style={styles.card}>
			<View style={layoutStyles.wrappingRow}>
				<View>
					<Text variant="titleMedium">{t('radius.label')}</Text>
					<Text color="onSurfaceVariant">
						{t('radius.range', {
							minimum: formatDistance(MIN_GEOFENCE_RADIUS_METERS),
							maximum: formatDistance(MAX_GEOFENCE_RADIUS_METERS),
						})}
					</Text>
				</View>
				<View style={styles.stepper}>
					{renderStepButton('minus', t('radius.decrease'), findSmallerRadius(radiusMeters))}
					<Text aria-live="polite" variant="titleLarge" align="center" style={styles.value}>
						{formatDistance(radiusMeters)}
					</Text>
					{renderStepButton('plus', t('radius.increase'), findLargerRadius(radiusMeters))}
				</View>
			</View>
			<View style={styles.presets}>
				{PRESET_RADII_METERS.map((preset) => (
					<Button
						key={preset}
						isCompact
						variant={preset === radiusMeters ? 'tonal' : 'outlined'}
						label={formatDistance(preset)}
						onPress={() => onRadiusChange(preset)}
						style={styles.preset}
					/>
				))}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.small, paddingVertical: spacing.medium },
	stepper: { flexDirection: 'row', alignItems: 'center' },
	value: { minWidth: 80, paddingHorizontal: spacing.small },
	presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
	preset: { flexGrow: 1 },
});
