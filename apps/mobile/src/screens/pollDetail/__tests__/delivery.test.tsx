import { NO, YES } from '@hallvote/engine/test/TestRoom';
import { act, screen } from '@testing-library/react-native';
import {
	createBallotScenario,
	createMemberScenario,
	issueCredentials,
	launchInPoll,
	submitVote,
} from '../../../../test/scenarios';

function getDeliveryTrack() {
	return screen.getByRole('progressbar', { name: 'Delivery' });
}

describe('delivery banner', () => {
	it('shows Queued while the phone has no link', async () => {
		const { room, phone, app } = await createBallotScenario();
		act(() => phone.transport.disconnect(room.admin.transport));

		await submitVote(app, 'Yes');

		expect(getDeliveryTrack()).toHaveAccessibilityValue({ text: 'Queued' });
	});

	it('names the cause if a vote is queued with Bluetooth off', async () => {
		const { room, phone, app } = await createBallotScenario();
		act(() => phone.transport.disconnect(room.admin.transport));
		act(() => phone.transport.setState({ bluetooth: 'off', isStalled: false }));
		await act(() => room.waitForDelivery());

		await submitVote(app, 'Yes');

		expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
	});

	it('still shows Queued after a restart', async () => {
		const { room, phone, app } = await createBallotScenario();
		act(() => phone.transport.disconnect(room.admin.transport));
		await submitVote(app, 'Yes');

		await app.terminate();
		await launchInPoll(app);

		expect(getDeliveryTrack()).toHaveAccessibilityValue({ text: 'Queued' });
	});

	it('counts the peers that saw a vote that no admin has', async () => {
		const { room, phone, app } = await createBallotScenario();
		await act(async () => {
			const neighbor = await room.addMember();
			await room.admin.engine.stop();
			phone.transport.connect(neighbor.transport);
		});

		await submitVote(app, 'Yes');
		await act(() => room.waitForDelivery());

		expect(getDeliveryTrack()).toHaveAccessibilityValue({ text: 'Seen by 1 peer' });
	});

	it('shows Counted once the admin confirms', async () => {
		const { room, app } = await createBallotScenario();

		await submitVote(app, 'Yes');
		await act(() => room.waitForDelivery());

		expect(getDeliveryTrack()).toHaveAccessibilityValue({ text: 'Counted' });
	});

	it('stays beside the ballot while the vote is being changed', async () => {
		const { app } = await createBallotScenario();
		await submitVote(app, 'Yes');

		await app.press('Change vote');

		expect(getDeliveryTrack()).toBeOnTheScreen();
		expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
	});

	it('returns to the summary without a question if nothing was changed', async () => {
		const { app } = await createBallotScenario();
		await submitVote(app, 'Yes');
		await app.press('Change vote');

		await app.press('Keep my vote');

		expect(screen.getByRole('button', { name: 'Change vote' })).toBeOnTheScreen();
	});

	it('follows a later vote with the same credential from another phone', async () => {
		const { room, phone, app } = await createMemberScenario();
		const [link] = await issueCredentials(room, 1);
		await phone.engine.joinGroup(link);
		const pollId = await room.openPoll();
		phone.transport.disconnect(room.admin.transport);
		await room.castVote(phone, pollId, YES);
		await room.castVote(await room.addMember(link), pollId, NO);
		phone.transport.connect(room.admin.transport);

		await launchInPoll(app);
		await app.advanceTime(30_000);
		await app.press('Change vote');

		expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
	});

	it('starts again for a recast', async () => {
		const { room, phone, app } = await createBallotScenario();
		await submitVote(app, 'Yes');
		await act(() => room.waitForDelivery());
		act(() => phone.transport.disconnect(room.admin.transport));

		await app.press('Change vote');
		await submitVote(app, 'No');

		expect(getDeliveryTrack()).toHaveAccessibilityValue({ text: 'Queued' });
	});
});

describe('published result', () => {
	it('names the choice that was counted', async () => {
		const { room, phone, pollId } = await createBallotScenario();
		await act(() => room.castVote(phone, pollId, NO));

		await act(() => room.closeAndPublish(pollId));

		expect(screen.getByText('Your vote was counted')).toBeOnTheScreen();
		expect(screen.getByText('You chose “No”.')).toBeOnTheScreen();
	});

	it('says so if this phone did not vote', async () => {
		const { room, pollId } = await createBallotScenario();

		await act(() => room.closeAndPublish(pollId));

		expect(screen.getByText('You didn’t vote in this poll.')).toBeOnTheScreen();
	});

	it('says that a vote that arrived after publication was not counted', async () => {
		const { room, phone, app, pollId } = await createBallotScenario();
		act(() => phone.transport.disconnect(room.admin.transport));
		await submitVote(app, 'Yes');
		await act(() => room.closeAndPublish(pollId));

		act(() => phone.transport.connect(room.admin.transport));
		await app.advanceTime(30_000);

		expect(screen.getByText('Your vote was not counted')).toBeOnTheScreen();
	});

	it('names the earlier choice that counted if a recast was late', async () => {
		const { room, phone, app, pollId } = await createBallotScenario();
		await act(async () => {
			await room.castVote(phone, pollId, YES);
			phone.transport.disconnect(room.admin.transport);
			await room.closeAndPublish(pollId);
			await room.castVote(phone, pollId, NO);
		});

		act(() => phone.transport.connect(room.admin.transport));
		await app.advanceTime(30_000);

		expect(screen.getByText('Your earlier vote, “Yes”, was counted.')).toBeOnTheScreen();
	});

	it('does not claim either way without a receipt from the publisher', async () => {
		const { room, phone, app, pollId } = await createBallotScenario();
		act(() => phone.transport.disconnect(room.admin.transport));
		await submitVote(app, 'Yes');

		await act(async () => {
			const neighbor = await room.addMember();
			await room.closeAndPublish(pollId);
			await room.admin.engine.stop();
			phone.transport.connect(neighbor.transport);
			await room.waitForDelivery();
		});

		expect(screen.getByText('Your vote is not confirmed')).toBeOnTheScreen();
	});
});
