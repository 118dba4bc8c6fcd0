import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createMemberScenario } from '../../../../test/scenarios';

describe('PollOpenedAlert', () => {
	it('signals a poll once although two neighbours deliver it', async () => {
		const { room, phone, app } = await createMemberScenario();
		phone.transport.connect((await room.addMember()).transport);
		await app.launch();
		const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

		await act(() => room.openPoll());

		expect(screen.getAllByText('New poll in Board')).toHaveLength(1);
		expect(app.device.vibrationCount).toBe(1);
		expect(announce.mock.calls).toEqual([['A poll has opened: Approve the accounts']]);
	});

	it('vibrates once for several polls that arrive together', async () => {
		const { room, phone, app } = await createMemberScenario();
		phone.transport.disconnect(room.admin.transport);
		for (const title of ['Motion 1', 'Motion 2', 'Motion 3']) await room.openPoll({ title });
		await app.launch();

		act(() => phone.transport.connect(room.admin.transport));
		await act(() => room.waitForDelivery());

		expect(app.device.vibrationCount).toBe(1);
	});

	it('opens the ballot from the group list, and disappears', async () => {
		const { room, app } = await createMemberScenario();
		await app.launch();
		await act(() => room.openPoll());

		await app.press('Vote now');

		expect(screen.getByRole('radio', { name: 'Yes' })).toBeOnTheScreen();
		expect(screen.queryByText('New poll in Board')).toBeNull();
	});

	it('disappears by itself', async () => {
		const { room, app } = await createMemberScenario();
		await app.launch();
		await act(() => room.openPoll());

		await app.advanceTime(8_000);

		expect(screen.queryByText('New poll in Board')).toBeNull();
	});

	it('waits while the app is in the background', async () => {
		const { room, app } = await createMemberScenario();
		await app.launch();
		await act(() => room.openPoll());

		await app.setAppState('background');
		await app.advanceTime(20_000);
		await app.setAppState('active');

		expect(screen.getByText('New poll in Board')).toBeOnTheScreen();
	});
});
