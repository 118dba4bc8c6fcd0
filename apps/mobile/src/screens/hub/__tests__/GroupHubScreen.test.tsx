import { YES } from '@hallvote/engine/test/TestRoom';
import { act, screen } from '@testing-library/react-native';
import { createAdminScenario, createMemberScenario } from '../../../../test/scenarios';

describe('tabs', () => {
	it('hides Admin from a member', async () => {
		const { app } = await createMemberScenario();

		await app.launchInGroup();

		expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
	});

	it('adds Admin when the member becomes a co-admin', async () => {
		const { room, phone, app } = await createMemberScenario();
		await app.launchInGroup();

		await room.admin.engine.addAdmin(room.groupId, phone.engine.getMemberCode(room.groupId));
		await act(() => room.waitForDelivery());

		expect(screen.getByRole('tab', { name: 'Admin' })).toBeOnTheScreen();
	});
});

describe('group menu', () => {
	it('hides the hub from screen readers', async () => {
		const { app } = await createMemberScenario();
		await app.launchInGroup();

		await app.press('Group menu');

		expect(screen.queryByRole('tab')).toBeNull();
	});

	it('takes the hardware Back press, leaving the hub open', async () => {
		const { app } = await createMemberScenario();
		await app.launchInGroup();
		await app.press('Group menu');

		await app.pressHardwareBack();

		expect(screen.getByRole('tab', { name: 'Polls' })).toBeOnTheScreen();
	});

	it.each([
		[true, 1],
		[false, 0],
	])('with isRelayEnabled %s, has %i icon items', async (isRelayEnabled, expectedCount) => {
		const { app } = await createAdminScenario(isRelayEnabled);
		await app.launchInGroup();

		await app.press('Group menu');

		expect(screen.queryAllByRole('button', { name: /group icon/ })).toHaveLength(expectedCount);
	});

	it('reports an icon that is not an image', async () => {
		const { app } = await createAdminScenario(true);
		app.device.pickedIcon = Uint8Array.of(1, 2, 3);
		await app.launchInGroup();
		await app.press('Group menu');

		await app.press('Add group icon');

		expect(screen.getByText(/This picture can’t be used/)).toBeOnTheScreen();
	});
});

describe('leaving', () => {
	async function openLeaveDialog(app) {
		await app.launchInGroup();
		await app.press('Group menu');
		await app.press('Leave group');
	}

	it('returns to an empty group list', async () => {
		const { app } = await createMemberScenario();
		await openLeaveDialog(app);

		await app.press('Leave');

		expect(screen.getByText(/Vote together/)).toBeOnTheScreen();
	});

	it('offers no tab of the group while its data is being deleted', async () => {
		const { phone, app } = await createMemberScenario();
		jest.spyOn(phone.secureStorage, 'removeSecret').mockReturnValue(new Promise(() => {}));
		await openLeaveDialog(app);

		await app.press('Leave');

		expect(screen.queryAllByRole('tab')).toHaveLength(0);
	});

	it('keeps the group if it is cancelled', async () => {
		const { phone, app } = await createMemberScenario();
		await openLeaveDialog(app);

		await app.press('Cancel');

		expect(phone.views.groups.size).toBe(1);
	});

	it('warns about an undelivered vote', async () => {
		const { room, phone, app } = await createMemberScenario();
		const pollId = await room.openPoll();
		phone.transport.disconnect(room.admin.transport);
		await room.castVote(phone, pollId, YES);

		await openLeaveDialog(app);

		expect(screen.getByText('Your vote hasn’t reached an admin')).toBeOnTheScreen();
	});

	it('does not warn about a counted vote', async () => {
		const { room, phone, app } = await createMemberScenario();
		await room.castVote(phone, await room.openPoll(), YES);

		await openLeaveDialog(app);

		expect(screen.queryByText(/reached an admin/)).toBeNull();
	});

	it('warns the only admin', async () => {
		const { app } = await createAdminScenario();

		await openLeaveDialog(app);

		expect(screen.getByText('You’re the only admin')).toBeOnTheScreen();
	});
});
