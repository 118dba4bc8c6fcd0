import type { GroupView } from '@hallvote/engine';
import { type Coordinate, findGeofenceError, type Geofence } from '@hallvote/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useConfirmation } from '../../providers/ConfirmationProvider';
import { useEngine } from '../../providers/EngineProvider';
import { useSnackbar } from '../../providers/SnackbarProvider';
import { applyMapPress, createGeofenceForm, toGeofence } from './geofenceForm';
import { GeofenceMap } from './GeofenceMap';
import { fitViewport } from './gridProjection';
import { PolygonControls } from './PolygonControls';
import { RadiusControls } from './RadiusControls';
import type { PositionResult } from './useOwnPosition';

interface GeofenceEditorProps {
	group: GroupView;
	initialCenter: Coordinate;
	ownPosition: Coordinate | null;
	refreshPosition(): Promise<PositionResult>;
}

export function GeofenceEditor({
	group,
	initialCenter,
	ownPosition,
	refreshPosition,
}: GeofenceEditorProps): ReactElement {
	const { t } = useTranslation('geofence');
	const closeScreen = useCloseScreen();
	const engine = useEngine();
	const confirm = useConfirmation();
	const { showMessage } = useSnackbar();
	const [initialForm] = useState(() => createGeofenceForm(group.geofence, initialCenter));
	const [form, setForm] = useState(initialForm);
	const geofence = toGeofence(form);
	const error = findGeofenceError(geofence);
	const [viewport, setViewport] = useState(() => fitViewport(geofence));
	const allowRemoval = useDiscardConfirmation(
		JSON.stringify(geofence) !== JSON.stringify(toGeofence(initialForm)),
	);

	function changeRadius(radiusMeters: number): void {
		setForm({ ...form, radiusMeters });
		setViewport(fitViewport(toGeofence({ ...form, radiusMeters })));
	}

	async function centerOnOwnPosition(): Promise<void> {
		const result = await refreshPosition();
		if (result.status !== 'located') {
			showMessage(t(`location.${result.status}.message`));
			return;
		}
		const { latitude, longitude } = result.position;
		const center = { latitude, longitude };
		setViewport(({ spanMeters }) => ({ center, spanMeters }));
		// This also lets a screen-reader user, who cannot tap a point, place the circle.
		setForm((current) => ({ ...current, center }));
	}

	async function saveGeofence(next: Geofence | null): Promise<void> {
		await engine.setGeofence(group.id, next);
		showMessage(t(next ? 'saved' : 'clear.cleared'));
		allowRemoval();
		closeScreen();
	}

	async function clearGeofence(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('clear.question'),
			message: t('clear.message'),
			confirmLabel: t('clear.confirm'),
			isDestructive: true,
		});
		if (isConfirmed) await saveGeofence(null);
	}

	return (
		<Screen
			title={t('title')}
			headerAccessory={
				group.geofence && <Button variant="text" label={t('clear.label')} onPress={clearGeofence} />
			}
			footer={
				<Button
					label={t('save')}
					isDisabled={error !== undefined}
					onPress={() => saveGeofence(geofence)}
				/>
			}
		>
			<SegmentedControl
				label={t('shape')}
				value={form.type}
				onValueChange={(type) => setForm({ ...form, type })}
				segments={[
					{ value: 'circle', label: t('circle.label'), icon: 'circle-outline' },
					{ value: 'polygon', label: t('polygon.label'), icon: 'vector-polygon' },
				]}
			/>
			<GeofenceMap
				isRelayEnabled={group.isRelayEnabled}
				geofence={geofence}
				hasError={error !== undefined && error !== 'tooFewPoints'}
				ownPosition={ownPosition}
				viewport={viewport}
				onViewportChange={setViewport}
				onCoordinatePressed={(coordinate) =>
					setForm((current) => applyMapPress(current, coordinate))
				}
				onLocate={centerOnOwnPosition}
			/>
			<Footnote icon="gesture-tap">{t(`${form.type}.hint`)}</Footnote>
			{form.type === 'circle' ? (
				<RadiusControls radiusMeters={form.radiusMeters} onRadiusChange={changeRadius} />
			) : (
				<PolygonControls
					points={form.points}
					error={error}
					onPointsChange={(points) => setForm({ ...form, points })}
				/>
			)}
		</Screen>
	);
}
