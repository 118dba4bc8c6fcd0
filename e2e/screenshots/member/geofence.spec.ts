import type { PhoneSettings } from '@hallvote/preview/settings/PhoneSettings';
import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import { getCard, getVisibleText, launchGroupHub, tapButton } from '../../support/screens';
import {
	createLocation,
	HALL_COORDINATE,
	SAMPLE_POLLS,
	seedGroup,
	seedOpenPoll,
} from '../../support/seeding';
import { tapElement } from '../../support/tapElement';

const STATES: [name: string, settings: Partial<PhoneSettings>, expectedText: string][] = [
	['denied', { locationPermission: 'denied' }, 'Allow location'],
	['blocked', { locationPermission: 'blocked' }, 'Open settings'],
	['checking', { locationPermission: 'granted', location: null }, 'Checking where you are'],
	['services-disabled', { location: { status: 'servicesDisabled' } }, 'Location is turned off'],
	['approximate', { location: { status: 'approximateOnly' } }, 'Precise location needed'],
	['no-fix', { location: { status: 'noFix' } }, 'Couldn’t find where you are'],
	['inaccurate', { location: createLocation(390, 900) }, 'Your location is too rough'],
	['outside', { location: createLocation(390) }, 'You’re outside the voting area'],
	['inside', { location: createLocation(0) }, 'You’re in the voting area'],
];

test('voting area states', async ({ addPhone }) => {
	const phone = await addPhone();
	const groupId = await seedGroup(phone);
	await phone.engine.setGeofence(groupId, {
		type: 'circle',
		center: HALL_COORDINATE,
		radiusMeters: 150,
	});
	await seedOpenPoll(phone, groupId, { ...SAMPLE_POLLS.surplus, isGeofenced: true });
	const page = await launchGroupHub(phone);

	for (const [name, settings, expectedText] of STATES) {
		await phone.updateSettings(settings);
		await tapElement(getCard(page, SAMPLE_POLLS.surplus.title));
		await expect(getVisibleText(page, expectedText)).toBeVisible();
		await captureScreen(page, `poll-geofence-${name}`);
		await tapButton(page, 'Back');
	}
});
