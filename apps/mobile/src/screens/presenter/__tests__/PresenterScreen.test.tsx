import { NO, YES } from '@hallvote/engine/test/TestRoom';
import { act, screen } from '@testing-library/react-native';
import { deliverVotes, launchInTally } from '../../../../test/adminScenarios';
import { createAdminScenario } from '../../../../test/scenarios';

async function launchInPresenter() {
	const { app, room } = await createAdminScenario();
	const pollId = await room.openPoll();
	await deliverVotes(room, pollId, [YES, YES, NO, { kind: 'writein', value: 'Postpone' }]);
	await launchInTally(app);
	await app.press('Present');
	return app;
}

function listVisibleTexts() {
	return screen.getAllByText(/./).map(({ props }) => props.children);
}

describe('Presenter view', () => {
	it('shows only the ballot and the turnout while the poll is open', async () => {
		await launchInPresenter();

		expect(listVisibleTexts().join(' | ')).toBe(
			'Board | Open | Approve the accounts | Yes | No | Vote now in Hallvote | 4 | have voted | Each dot is 1 voter',
		);
	});

	it('changes only its status and prompt when the poll closes', async () => {
		const app = await launchInPresenter();
		const openTexts = listVisibleTexts();

		await app.press('Close poll');
		await app.press('Close poll');

		const newTexts = listVisibleTexts().filter((text) => !openTexts.includes(text));
		expect(newTexts).toEqual(['Closed', 'Voting has closed. The result is on its way.']);
	});

	it('shows no banner for a poll that another admin opens', async () => {
		const { app, room } = await createAdminScenario();
		const coAdmin = await room.addCoAdmin();
		await room.openPoll();
		await launchInTally(app);
		await app.press('Present');

		await act(() => room.openPoll({ title: 'Buy a van?' }, coAdmin));

		expect(screen.queryByText('Buy a van?')).toBeNull();
	});

	it('shows the counts once the result is published', async () => {
		const app = await launchInPresenter();
		await app.press('Close poll');
		await app.press('Close poll');

		await app.press('Publish result');
		await app.press('Publish result');

		expect(screen.getByLabelText('Yes: 2 votes, 50%')).toBeOnTheScreen();
	});

	it('asks before the Android back button reveals the running tally', async () => {
		const app = await launchInPresenter();

		await app.pressHardwareBack();

		expect(screen.getByRole('heading', { name: 'Stop mirroring first' })).toBeOnTheScreen();
	});

	it('keeps the screen awake', async () => {
		const app = await launchInPresenter();

		expect(app.device.isKeptAwake).toBe(true);
	});
});
