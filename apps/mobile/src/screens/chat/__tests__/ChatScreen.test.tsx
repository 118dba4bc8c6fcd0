import { act, screen } from '@testing-library/react-native';
import { createMemberScenario } from '../../../../test/scenarios';

async function launchChat() {
	const scenario = await createMemberScenario();
	await scenario.app.launchInGroup();
	await scenario.app.press('Chat', 'tab');
	return scenario;
}

async function sendMessage(app, text) {
	await app.typeText('Message the room', text);
	await app.press('Send');
}

async function receiveMessage(room, text) {
	room.admin.engine.sendChatMessage(room.groupId, text);
	await act(() => room.waitForDelivery());
}

describe('ChatScreen', () => {
	it('sends a message to a neighbour', async () => {
		const { room, app } = await launchChat();

		await sendMessage(app, 'Hello');
		await act(() => room.waitForDelivery());

		expect(room.admin.views.chatMessages).toMatchObject([{ text: 'Hello' }]);
	});

	it('clears the field after sending', async () => {
		const { app } = await launchChat();

		await sendMessage(app, 'Hello');

		expect(screen.getByLabelText('Message the room')).toHaveDisplayValue('');
	});

	it('advances the age of a message', async () => {
		const { room, app } = await launchChat();
		await receiveMessage(room, 'Welcome');

		await app.advanceTime(180_000);

		expect(screen.getByText('3 minutes ago')).toBeOnTheScreen();
	});

	it('keeps the text and says why when nobody is in range', async () => {
		const { room, phone, app } = await launchChat();
		act(() => phone.transport.disconnect(room.admin.transport));
		await act(() => room.waitForDelivery());

		await sendMessage(app, 'Hello');

		expect(screen.getByText(/Nobody is in range/)).toBeOnTheScreen();
		expect(screen.getByLabelText('Message the room')).toHaveDisplayValue('Hello');
	});

	it('keeps the text and shows the wait while the sender is rate limited', async () => {
		const { app } = await launchChat();
		await sendMessage(app, 'First');

		await sendMessage(app, 'Second');

		expect(screen.getByText(/You can send again in \d+ s/)).toBeOnTheScreen();
		expect(screen.getByLabelText('Message the room')).toHaveDisplayValue('Second');
	});

	it('enables Send when the wait is over', async () => {
		const { room, phone, app } = await launchChat();
		await sendMessage(app, 'First');
		await app.typeText('Message the room', 'Second');

		await app.advanceTime(phone.engine.getChatDelayMs(room.groupId));

		expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
	});

	it('refuses 501 characters', async () => {
		const { phone, app } = await launchChat();

		await sendMessage(app, 'a'.repeat(501));

		expect(screen.getByText('Shorten it to 500 characters')).toBeOnTheScreen();
		expect(phone.views.chatMessages).toEqual([]);
	});

	it('keeps unsent text after the hub is closed', async () => {
		const { app } = await launchChat();
		await app.typeText('Message the room', 'Half a thought');

		await app.press('Back');
		await app.press(/^Board,/);
		await app.press('Chat', 'tab');

		expect(screen.getByLabelText('Message the room')).toHaveDisplayValue('Half a thought');
	});

	it('counts a message as unread until the tab is opened', async () => {
		const { room, app } = await launchChat();
		await app.press('Polls', 'tab');
		await receiveMessage(room, 'Welcome');

		await app.press('Chat, 1 unread', 'tab');

		expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Chat');
	});

	it('is empty after a restart', async () => {
		const { room, app } = await launchChat();
		await receiveMessage(room, 'Welcome');

		await app.terminate();
		await app.launchInGroup();
		await app.press('Chat', 'tab');

		expect(screen.getByText('No messages yet')).toBeOnTheScreen();
	});
});
