import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import { launchAdminTab, tapButton } from '../../support/screens';
import { HALL_COORDINATE, seedGroup } from '../../support/seeding';
import { tapElement } from '../../support/tapElement';

const CORNERS = [
	{ x: 70, y: 110 },
	{ x: 220, y: 70 },
	{ x: 280, y: 200 },
	{ x: 200, y: 290 },
	{ x: 80, y: 260 },
];

test('geofence on map tiles', async ({ addPhone }) => {
	const admin = await addPhone();
	const groupId = await seedGroup(admin, [], { isRelayEnabled: true });
	await admin.engine.setGeofence(groupId, {
		type: 'circle',
		center: HALL_COORDINATE,
		radiusMeters: 150,
	});
	const page = await launchAdminTab(admin);
	await tapButton(page, 'Voting area');
	await captureScreen(page, 'geofence-map');
	await tapButton(page, 'Clear');
	await captureScreen(page, 'geofence-confirm-clear');
});

test('geofence on the grid', async ({ addPhone }) => {
	const admin = await addPhone();
	await seedGroup(admin);
	const page = await launchAdminTab(admin);
	await tapButton(page, 'Voting area');
	const grid = page.getByRole('img', { name: 'Map of the voting area' });
	await expect(grid).toBeVisible();
	await captureScreen(page, 'geofence-grid-circle');

	await tapElement(page.getByRole('radio', { name: 'Polygon' }));
	await captureScreen(page, 'geofence-grid-polygon-empty');
	for (const position of CORNERS) await grid.click({ position });
	await captureScreen(page, 'geofence-grid-polygon');
	await grid.click({ position: { x: 150, y: 40 } });
	await captureScreen(page, 'geofence-grid-polygon-crossing');
});

test('geofence without a position', async ({ addPhone }) => {
	const admin = await addPhone({ location: null });
	await seedGroup(admin);
	const page = await launchAdminTab(admin);
	const settingsByName = {
		locating: {},
		'no-fix': { location: { status: 'noFix' } },
		approximate: { location: { status: 'approximateOnly' } },
		'location-off': { location: { status: 'servicesDisabled' } },
		denied: { locationPermission: 'denied' },
		blocked: { locationPermission: 'blocked' },
	} as const;
	for (const [name, settings] of Object.entries(settingsByName)) {
		await admin.updateSettings(settings);
		await tapButton(page, 'Voting area');
		if (name !== 'locating') await expect(page.getByText('Finding your location')).toBeHidden();
		await captureScreen(page, `geofence-${name}`);
		await tapButton(page, 'Back');
	}
});

test('first geofence chosen on the map', async ({ addPhone }) => {
	const admin = await addPhone({ locationPermission: 'blocked' });
	await seedGroup(admin, [], { isRelayEnabled: true });
	const page = await launchAdminTab(admin);

	await tapButton(page, 'Voting area');
	await captureScreen(page, 'geofence-blocked-with-map');

	await tapButton(page, 'Choose on the map');
	await captureScreen(page, 'geofence-center-picker');
});
