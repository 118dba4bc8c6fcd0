import { NO, TEST_DRAFT, YES } from '@hallvote/engine/test/TestRoom';
import { act, screen } from '@testing-library/react-native';
import { createAdminScenario, createMemberScenario } from '../../../../test/scenarios';
import * as pollHeading from '../../../components/PollHeading';

function listCardLabels() {
	return screen
		.getAllByRole('button', { name: /^Motion/ })
		.map((card) => card.props.accessibilityLabel);
}

describe('PollsScreen', () => {
	it('lists open polls first, each with its status and this phone’s vote', async () => {
		const { room, phone, app } = await createMemberScenario();
		await room.castVote(phone, await room.openPoll({ title: 'Motion 1' }), YES);
		await room.openPoll({ title: 'Motion 2' });
		await room.closeAndPublish(await room.openPoll({ title: 'Motion 3' }));

		await app.launchInGroup();

		expect(listCardLabels()).toEqual([
			'Motion 2, Open, Not voted',
			'Motion 1, Open, Counted',
			'Motion 3, Closed, Not voted, See result',
		]);
	});

	it('says that the earlier vote was counted if a recast was late', async () => {
		const { room, phone, app } = await createMemberScenario();
		const pollId = await room.openPoll({ title: 'Motion 1' });
		await room.castVote(phone, pollId, YES);
		phone.transport.disconnect(room.admin.transport);
		await room.closeAndPublish(pollId);
		await room.castVote(phone, pollId, NO);
		phone.transport.connect(room.admin.transport);

		await app.launchInGroup();
		await app.advanceTime(30_000);

		expect(listCardLabels()).toEqual(['Motion 1, Closed, Earlier vote counted, See result']);
	});

	it('opens a draft in the editor', async () => {
		const { room, phone, app } = await createAdminScenario();
		await phone.engine.createDrafts(room.groupId, [{ ...TEST_DRAFT, title: 'Motion 1' }]);
		await app.launchInGroup();

		await app.press('Motion 1, Draft');

		expect(screen.getByDisplayValue('Motion 1')).toBeOnTheScreen();
	});

	it('explains an empty list on a phone with no connection', async () => {
		const { room, phone, app } = await createMemberScenario();
		phone.transport.disconnect(room.admin.transport);
		await room.waitForDelivery();

		await app.launchInGroup();

		expect(screen.getByText(/This phone isn’t connected yet/)).toBeOnTheScreen();
	});

	it('mounts only a window of 500 cards', async () => {
		const { room, phone, app } = await createAdminScenario();
		const drafts = Array.from({ length: 500 }, (_, index) => ({
			...TEST_DRAFT,
			title: `Motion ${index}`,
		}));
		await phone.engine.createDrafts(room.groupId, drafts);

		await app.launchInGroup();

		expect(listCardLabels().length).toBeLessThan(50);
	});

	it('re-renders only the card of the poll that was voted in', async () => {
		const { room, phone, app } = await createMemberScenario();
		const pollId = await room.openPoll({ title: 'Motion 1' });
		await room.openPoll({ title: 'Motion 2' });
		const renderHeading = jest.spyOn(pollHeading, 'PollHeading');
		await app.launchInGroup();
		renderHeading.mockClear();

		await act(() => room.castVote(phone, pollId, YES));

		const renderedTitles = new Set(renderHeading.mock.calls.map(([{ title }]) => title));
		expect(renderedTitles).toEqual(new Set(['Motion 1']));
	});
});
