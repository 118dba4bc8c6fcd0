import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchInAdminTool } from '../../../../test/adminScenarios';
import { createAdminScenario } from '../../../../test/scenarios';

const HALL = { latitude: 40.4168, longitude: -3.7038 };
const TRIANGLE = [
	[60, 60],
	[260, 60],
	[160, 260],
];

async function createLocatedScenario(isRelayEnabled = false) {
	const scenario = await createAdminScenario(isRelayEnabled);
	scenario.app.device.locationResult = {
		status: 'located',
		position: { ...HALL, accuracyMeters: 10 },
	};
	return scenario;
}

function getGeofence(room) {
	return room.admin.views.groups.get(room.groupId).geofence;
}

async function drawPolygon(app, points) {
	await launchInAdminTool(app, 'Voting area');
	await app.press('Polygon', 'radio');
	for (const [locationX, locationY] of points) {
		const grid = screen.getByRole('img', { name: /^Map of the voting area/ });
		fireEvent(grid, 'responderRelease', { nativeEvent: { locationX, locationY } });
	}
}

describe('the geofence editor', () => {
	it('saves a circle of the chosen radius around the position of the admin', async () => {
		const { app, room } = await createLocatedScenario();
		await launchInAdminTool(app, 'Voting area');

		await app.press('500 m');
		await app.press('Larger radius');
		await app.press('Save area');

		expect(getGeofence(room)).toEqual({ type: 'circle', center: HALL, radiusMeters: 750 });
	});

	it('offers no radius below 50 m', async () => {
		const { app } = await createLocatedScenario();
		await launchInAdminTool(app, 'Voting area');

		await app.press('50 m');

		expect(screen.getByRole('button', { name: 'Smaller radius' })).toBeDisabled();
	});

	it('refuses a polygon that crosses itself', async () => {
		const { app } = await createLocatedScenario();

		await drawPolygon(app, [...TRIANGLE, [160, 10]]);

		expect(screen.getByText(/crosses itself/)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Save area' })).toBeDisabled();
	});

	it('saves a polygon without the point that was undone', async () => {
		const { app, room } = await createLocatedScenario();
		await drawPolygon(app, [...TRIANGLE, [160, 10]]);

		await app.press('Undo');
		await app.press('Save area');

		expect(getGeofence(room).points).toHaveLength(3);
	});

	it('clears a saved geofence without the location permission', async () => {
		const { app, phone, room } = await createAdminScenario();
		await phone.engine.setGeofence(room.groupId, {
			type: 'circle',
			center: HALL,
			radiusMeters: 50,
		});
		app.device.permissionStatuses.location = 'blocked';
		await launchInAdminTool(app, 'Voting area');

		await app.press('Clear');
		await app.press('Clear area');

		expect(getGeofence(room)).toBeNull();
	});
});

function installMapView({ app, phone }, isOnline = true) {
	function observeConnectivity(listener) {
		listener(isOnline);
		return () => undefined;
	}
	phone.relayNetwork = { ...phone.relayNetwork, observeConnectivity };
	app.device.MapView = jest.fn(() => null);
}

describe('map tiles', () => {
	it('let a first geofence be placed without a fix', async () => {
		const { app, phone, room } = await createAdminScenario(true);
		installMapView({ app, phone });
		await launchInAdminTool(app, 'Voting area');

		await app.press('Choose on the map');
		const [mapProps] = app.device.MapView.mock.lastCall;
		act(() => mapProps.onCoordinatePressed(HALL));
		await app.press('Save area');

		expect(getGeofence(room)).toMatchObject({ center: HALL });
	});

	it('are not offered in place of a fix with the relay off', async () => {
		const { app, phone } = await createAdminScenario(false);
		installMapView({ app, phone });

		await launchInAdminTool(app, 'Voting area');

		expect(screen.queryByRole('button', { name: 'Choose on the map' })).toBeNull();
	});

	it.each([
		{ isRelayEnabled: true, isOnline: true, isExpected: true },
		{ isRelayEnabled: true, isOnline: false, isExpected: false },
		{ isRelayEnabled: false, isOnline: true, isExpected: false },
	])(
		'need both the relay ($isRelayEnabled) and a network ($isOnline)',
		async ({ isRelayEnabled, isOnline, isExpected }) => {
			const { app, phone } = await createLocatedScenario(isRelayEnabled);
			installMapView({ app, phone }, isOnline);

			await launchInAdminTool(app, 'Voting area');

			expect(app.device.MapView.mock.calls.length > 0).toBe(isExpected);
		},
	);
});

describe('the location permission', () => {
	it('is not requested before the admin agrees', async () => {
		const { app } = await createLocatedScenario();
		app.device.permissionStatuses.location = 'denied';

		await launchInAdminTool(app, 'Voting area');

		expect(app.device.promptedPermissions).toEqual([]);
	});

	it('opens the editor once it is granted', async () => {
		const { app } = await createLocatedScenario();
		app.device.permissionStatuses.location = 'denied';
		await launchInAdminTool(app, 'Voting area');

		await app.press('Allow location');

		expect(screen.getByRole('button', { name: 'Save area' })).toBeEnabled();
	});

	it('leads to the settings when it is blocked', async () => {
		const { app } = await createLocatedScenario();
		app.device.permissionStatuses.location = 'blocked';
		await launchInAdminTool(app, 'Voting area');

		await app.press('Open settings');

		expect(app.device.openedSettingsPages).toEqual(['app']);
	});
});
