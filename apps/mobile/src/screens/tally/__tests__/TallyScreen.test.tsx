import { NO, YES } from '@hallvote/engine/test/TestRoom';
import { screen } from '@testing-library/react-native';
import { deliverVotes, launchInTally, listDrafts } from '../../../../test/adminScenarios';
import { createAdminScenario, issueCredentials } from '../../../../test/scenarios';

const ABSTAIN = { kind: 'abstain', value: '' };

async function launchWithVotes(choices) {
	const { app, room } = await createAdminScenario();
	await room.addMember();
	const pollId = await room.openPoll();
	await deliverVotes(room, pollId, choices);
	await launchInTally(app);
	return { app, room, pollId };
}

async function pressAndConfirm(app, buttonName) {
	await app.press(buttonName);
	await app.press(buttonName);
}

describe('a live tally', () => {
	it('adds a vote as it arrives', async () => {
		const { room, pollId } = await launchWithVotes([YES]);

		await deliverVotes(room, pollId, [NO]);

		expect(screen.getByLabelText('No: 1 vote, 50%')).toBeOnTheScreen();
	});

	it('names the majority base without abstentions', async () => {
		await launchWithVotes([YES, YES, ABSTAIN]);

		expect(screen.getByText(/Percentages are of 2 votes/)).toBeOnTheScreen();
	});

	it('lists the write-ins after the fifth on request', async () => {
		const { app } = await launchWithVotes(
			Array.from('ABCDEFG', (value) => ({ kind: 'writein', value })),
		);

		await app.press('Show 2 more write-ins');

		expect(screen.getByLabelText('G: 1 vote')).toBeOnTheScreen();
	});

	it('renders only the first write-ins of a long expanded list', async () => {
		const writeIns = Array.from({ length: 150 }, (_, index) => ({
			kind: 'writein',
			value: `Name ${100 + index}`,
		}));
		const { app } = await launchWithVotes(writeIns);

		await app.press('Show 145 more write-ins');

		expect(screen.getByText('Name 106')).toBeOnTheScreen();
		expect(screen.queryByText('Name 249')).toBeNull();
	});

	it('says that votes cannot arrive when the phone has no connection', async () => {
		const { app, room } = await createAdminScenario();
		await room.openPoll();

		await launchInTally(app);

		expect(screen.getByText('Votes can’t reach this phone')).toBeOnTheScreen();
	});

	it('caps turnout at 100% when credentials were issued after opening', async () => {
		const { app, room } = await createAdminScenario();
		const earlyLinks = await issueCredentials(room, 1);
		const pollId = await room.openPoll();
		for (const link of [...earlyLinks, ...(await issueCredentials(room, 1))]) {
			await room.castVote(await room.addMember(link), pollId, YES);
		}

		await launchInTally(app);

		expect(screen.getByLabelText('2 voters so far')).toBeOnTheScreen();
		expect(screen.getByText('100% of 1 voter pass')).toBeOnTheScreen();
	});

	it('lets the admin vote', async () => {
		const { app } = await launchWithVotes([]);

		await app.press('Cast your own vote');
		await app.press('Yes', 'radio');
		await app.press('Submit vote');
		await app.press('Back');
		await app.advanceTime(1_000);

		expect(screen.getByLabelText('Yes: 1 vote, 100%')).toBeOnTheScreen();
	});

	it('keeps the screen awake', async () => {
		const { app } = await launchWithVotes([]);

		expect(app.device.isKeptAwake).toBe(true);
	});
});

describe('a closed tally', () => {
	it('says that votes are still arriving just after one has', async () => {
		const { app } = await launchWithVotes([YES]);

		await pressAndConfirm(app, 'Close poll');

		expect(screen.getByText('Votes are still arriving.')).toBeOnTheScreen();
	});

	it('says that votes have stopped after 15 seconds without one', async () => {
		const { app } = await launchWithVotes([YES]);
		await pressAndConfirm(app, 'Close poll');

		await app.advanceTime(15_000);

		expect(screen.getByText('No new votes in the last 15 seconds.')).toBeOnTheScreen();
	});

	it('shows a vote that arrives after publishing apart from the counts', async () => {
		const { app, room, pollId } = await launchWithVotes([YES]);
		await pressAndConfirm(app, 'Close poll');
		await pressAndConfirm(app, 'Publish result');

		await deliverVotes(room, pollId, [NO]);

		expect(screen.getByLabelText('Late votes, not counted: 1')).toBeOnTheScreen();
		expect(screen.getByLabelText('No: 0 votes, 0%')).toBeOnTheScreen();
	});

	it('drafts a runoff after a tie', async () => {
		const { app, room } = await launchWithVotes([YES, NO]);
		await pressAndConfirm(app, 'Close poll');

		await app.press('Draft a runoff');
		await app.press('Save draft');

		expect(listDrafts(room)).toMatchObject([
			{ title: 'Runoff: Approve the accounts', optionLabels: ['Yes', 'No'] },
		]);
	});

	it('offers no runoff when there is a winner', async () => {
		const { app } = await launchWithVotes([NO]);

		await pressAndConfirm(app, 'Close poll');

		expect(screen.getByRole('heading', { name: 'No' })).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Draft a runoff' })).toBeNull();
	});
});
