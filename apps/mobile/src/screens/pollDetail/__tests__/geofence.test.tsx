import { screen } from '@testing-library/react-native';
import {
	createBallotScenario,
	createMemberScenario,
	launchInPoll,
	submitVote,
} from '../../../../test/scenarios';

const METERS_PER_DEGREE = 111_195;

function createFix(metersFromCenter, accuracyMeters = 10) {
	return {
		status: 'located',
		position: { latitude: metersFromCenter / METERS_PER_DEGREE, longitude: 0, accuracyMeters },
	};
}

async function launchGeofencedPoll({ locationResult = createFix(0), permission = 'granted' } = {}) {
	const { room, phone, app } = await createMemberScenario();
	await room.admin.engine.setGeofence(room.groupId, {
		type: 'circle',
		center: { latitude: 0, longitude: 0 },
		radiusMeters: 100,
	});
	const pollId = await room.openPoll({ isGeofenced: true });
	app.device.locationResult = locationResult;
	app.device.permissionStatuses.location = permission;
	await launchInPoll(app);
	return { phone, app, pollId };
}

describe('geofenced poll', () => {
	it('gives the reason before it prompts for the permission', async () => {
		const { app } = await launchGeofencedPoll({ permission: 'denied' });

		expect(screen.getByText('Location needed to vote')).toBeOnTheScreen();
		expect(app.device.promptedPermissions).toEqual([]);
	});

	it('shows the ballot once the permission is granted', async () => {
		const { app } = await launchGeofencedPoll({ permission: 'denied' });

		await app.press('Allow location');

		expect(screen.getByRole('radio', { name: 'Yes' })).toBeOnTheScreen();
	});

	it('notices a permission that was granted in Settings', async () => {
		const { app } = await launchGeofencedPoll({ permission: 'blocked' });
		await app.press('Open settings');
		app.device.permissionStatuses.location = 'granted';

		await app.setAppState('active');

		expect(screen.getByRole('radio', { name: 'Yes' })).toBeOnTheScreen();
	});

	it.each([
		[/about 240 m away/, createFix(343)],
		['Your location is too rough', createFix(400, 1_000)],
		['Precise location needed', { status: 'approximateOnly' }],
		['Location is turned off', { status: 'servicesDisabled' }],
		['Couldn’t find where you are', { status: 'noFix' }],
	])('blocks voting with the message %s', async (expectedText, locationResult) => {
		await launchGeofencedPoll({ locationResult });

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
		expect(screen.queryByRole('radio')).toBeNull();
	});

	it('shows the ballot after the voter moves inside and checks again', async () => {
		const { app } = await launchGeofencedPoll({ locationResult: createFix(1_000) });
		app.device.locationResult = createFix(0);

		await app.press('Check again');

		expect(screen.getByRole('radio', { name: 'Yes' })).toBeOnTheScreen();
	});

	it('accepts a vote from inside', async () => {
		const { phone, app, pollId } = await launchGeofencedPoll();

		await submitVote(app, 'Abstain');

		expect(phone.views.polls.get(pollId)?.ownVote?.choice.kind).toBe('abstain');
	});

	it('does not cast a choice that was changed while the fix was pending', async () => {
		const { phone, app, pollId } = await launchGeofencedPoll();
		app.device.locationResult = new Promise((resolve) => setTimeout(resolve, 5_000, createFix(0)));
		await submitVote(app, 'Yes');

		await app.press('No', 'radio');
		await app.advanceTime(5_000);

		expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
		expect(phone.views.polls.get(pollId)?.ownVote).toBeNull();
	});

	it('refuses a voter who left after the ballot was shown', async () => {
		const { phone, app, pollId } = await launchGeofencedPoll();
		app.device.locationResult = createFix(1_000);

		await submitVote(app, 'Yes');

		expect(screen.getByText('You’re outside the voting area')).toBeOnTheScreen();
		expect(phone.views.polls.get(pollId)?.ownVote).toBeNull();
	});
});

describe('poll without a geofence', () => {
	it('never takes a fix', async () => {
		const { app } = await createBallotScenario();

		await submitVote(app, 'Yes');

		expect(app.device.fixCount).toBe(0);
	});
});
