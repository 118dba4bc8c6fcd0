import { parseInviteLink } from '@hallvote/protocol';
import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import { TestRoom } from '../../test/TestRoom';

let room, admin, member, modifiedApp;

const sendMessage = (text) => member.engine.sendChatMessage(room.groupId, text);

beforeEach(async () => {
	room = await TestRoom.create();
	admin = room.admin;
	member = await room.addMember();
	modifiedApp = new TestGroup(1, parseInviteLink(admin.engine.getInviteLink(room.groupId)));
});

it('delivers a message of 500 characters to a neighbour', async () => {
	sendMessage('é'.repeat(500));
	await room.waitForDelivery();

	expect(admin.views.chatMessages).toMatchObject([{ text: 'é'.repeat(500), isOwn: false }]);
});

it('writes no message to storage', async () => {
	const writeSpies = [admin, member].map((phone) => jest.spyOn(phone.storage, 'setMany'));

	sendMessage('Hello');
	await room.waitForDelivery();

	expect(writeSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

it('refuses a message of 501 characters', () => {
	expect(() => sendMessage('x'.repeat(501))).toThrow(
		expect.objectContaining({ code: 'chatTextInvalid' }),
	);
});

it('refuses a message when no neighbour is in range', () => {
	member.transport.disconnect(admin.transport);

	expect(() => sendMessage('Hello')).toThrow(expect.objectContaining({ code: 'chatNoPeers' }));
});

it('refuses a second message at once', () => {
	sendMessage('First');

	expect(() => sendMessage('Second')).toThrow(expect.objectContaining({ code: 'chatRateLimited' }));
});

it('allows a second message after the reported delay', async () => {
	sendMessage('First');
	await room.clock.advanceTime(member.engine.getChatDelayMs(room.groupId));

	sendMessage('Second');

	expect(member.views.chatMessages).toHaveLength(2);
});

it('shows only a short burst from an author who ignores the rate limit', async () => {
	const author = modifiedApp.createKeyPair();

	for (let timestamp = 0; timestamp < 20; timestamp++) {
		await admin.receiveEvent(
			room.groupId,
			modifiedApp.codec.createEvent(author, 'chat', { text: 'Hello', timestamp }),
		);
	}

	expect(admin.views.chatMessages).toHaveLength(5);
});

it('starts no meeting for a message that was arriving when the engine stopped', async () => {
	const payload = { text: 'Hello', timestamp: 0 };
	const message = modifiedApp.codec.createEvent(modifiedApp.createKeyPair(), 'chat', payload);

	await Promise.all([member.engine.stop(), member.receiveEvent(room.groupId, message)]);

	expect(member.views.isMeetingActive).toBe(false);
});
