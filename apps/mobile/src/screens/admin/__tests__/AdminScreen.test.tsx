import { TEST_DRAFT, YES } from '@hallvote/engine/test/TestRoom';
import { screen } from '@testing-library/react-native';
import { deliverVotes, launchInAdminTab } from '../../../../test/adminScenarios';
import { createAdminScenario, issueCredentials } from '../../../../test/scenarios';
import { TestApp } from '../../../../test/TestApp';

async function launchWithDrafts(drafts) {
	const scenario = await createAdminScenario();
	await scenario.phone.engine.createDrafts(scenario.room.groupId, drafts);
	await launchInAdminTab(scenario.app);
	return scenario;
}

describe('Admin tab', () => {
	it('opens a draft after confirmation and shows its tally', async () => {
		const { app } = await launchWithDrafts([TEST_DRAFT]);

		await app.press('Open: Approve the accounts');
		await app.press('Open poll');

		expect(screen.getByRole('heading', { name: 'Live tally' })).toBeOnTheScreen();
	});

	it('opens nothing when the confirmation is cancelled', async () => {
		const { app, phone } = await launchWithDrafts([TEST_DRAFT]);

		await app.press('Open: Approve the accounts');
		await app.press('Cancel');

		expect(phone.views.polls.size).toBe(0);
	});

	it('warns before opening a geofenced draft in a group with no geofence', async () => {
		const { app } = await launchWithDrafts([{ ...TEST_DRAFT, isGeofenced: true }]);

		await app.press('Open: Approve the accounts');

		expect(screen.getByText('No voting area is set')).toBeOnTheScreen();
	});

	it('warns before opening a draft that ignores the issued credentials', async () => {
		const { app, phone, room } = await createAdminScenario();
		await issueCredentials(room, 1);
		await phone.engine.createDrafts(room.groupId, [{ ...TEST_DRAFT, requiresCredential: false }]);
		await launchInAdminTab(app);

		await app.press('Open: Approve the accounts');

		expect(screen.getByText('No voter pass is needed')).toBeOnTheScreen();
	});

	it('updates the voter count of an open poll', async () => {
		const { app, room } = await createAdminScenario();
		const pollId = await room.openPoll();
		await launchInAdminTab(app);

		await deliverVotes(room, pollId, [YES, YES]);

		expect(screen.getByText('2 voters')).toBeOnTheScreen();
	});

	it('closes a poll after confirmation without publishing it', async () => {
		const { app, phone, room } = await createAdminScenario();
		const pollId = await room.openPoll();
		await launchInAdminTab(app);

		await app.press('Close: Approve the accounts');
		await app.press('Close poll');

		expect(phone.views.polls.get(pollId)).toMatchObject({ status: 'closed', result: null });
	});

	it('warns an admin who did not open the poll before publishing', async () => {
		const { room } = await createAdminScenario();
		const app = new TestApp(room, await room.addCoAdmin());
		await room.closePoll(await room.openPoll());
		await launchInAdminTab(app);

		await app.press('Publish result: Approve the accounts');

		expect(screen.getByText('Another admin opened this poll')).toBeOnTheScreen();
	});

	it('renders only the first of 500 drafts', async () => {
		const drafts = Array.from({ length: 500 }, (_, index) => ({
			...TEST_DRAFT,
			title: `Item ${index + 1}`,
		}));

		await launchWithDrafts(drafts);

		expect(screen.getByText('Item 1')).toBeOnTheScreen();
		expect(screen.queryByText('Item 500')).toBeNull();
	});
});
