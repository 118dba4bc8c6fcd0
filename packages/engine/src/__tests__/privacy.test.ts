import { parseInviteLink, parseMemberCode, toHex } from '@hallvote/protocol';
import { listExportedValues } from '../../test/listExportedValues';
import { TestRoom, YES } from '../../test/TestRoom';

let room, phones, exportedValues;

const findExportedValues = (text) => exportedValues.filter((value) => text.includes(value));
const readStorage = () => JSON.stringify(phones.map((phone) => [...phone.storage.entries]));

beforeAll(async () => {
	room = await TestRoom.create();
	phones = [room.admin, await room.addMember()];
	const pollId = await room.openPoll();
	await room.castVote(phones[0], pollId, YES);
	await room.castVote(phones[1], pollId, { kind: 'writein', value: 'Bike shelter' });
	for (const phone of phones) phone.engine.sendChatMessage(room.groupId, 'Hello');
	await room.closeAndPublish(pollId);

	exportedValues = await listExportedValues(room, pollId);
	expect(exportedValues).toHaveLength(6);
});

describe('the vote list of an export', () => {
	it('matches no chat tag', () => {
		const tags = room.admin.views.chatMessages.map(({ authorShort }) => authorShort);

		expect(tags.map((tag) => exportedValues.join().includes(tag))).toEqual([false, false]);
	});

	it('matches no member code or invite', () => {
		const codes = phones.flatMap(({ engine }) => [
			parseMemberCode(engine.getMemberCode(room.groupId)),
			parseInviteLink(engine.getInviteLink(room.groupId)),
		]);

		expect(findExportedValues(JSON.stringify(codes))).toEqual([]);
	});

	it('matches nothing that was sent over the radio', () => {
		const payloads = phones.flatMap(({ transport }) =>
			transport.sentMessages.map(({ message }) => toHex(message.payload)),
		);

		expect(findExportedValues(payloads.join())).toEqual([]);
	});

	it('matches nothing that the screens receive', () => {
		const updates = [];

		for (const { engine } of phones) engine.subscribe((update) => updates.push(update));

		expect(findExportedValues(JSON.stringify(updates))).toEqual([]);
	});

	it('matches nothing in storage', () => {
		expect(findExportedValues(readStorage())).toEqual([]);
	});

	it('matches no line that is logged when a vote cannot be stored', async () => {
		const pollId = await room.openPoll();
		room.admin.storage.shouldFailWrites = true;

		await room.castVote(phones[1], pollId, YES);

		expect(room.admin.logLines).not.toEqual([]);
		expect(findExportedValues(room.admin.logLines.join())).toEqual([]);
	});
});

describe('storage', () => {
	it('holds no peer id', () => {
		expect(readStorage()).not.toMatch(/link-\d/);
	});

	it('holds no invite key', () => {
		const { inviteKey } = parseInviteLink(room.admin.engine.getInviteLink(room.groupId));

		expect(readStorage()).not.toContain(inviteKey);
	});

	it('does not hold the choice of a member in clear', () => {
		expect(JSON.stringify([...phones[1].storage.entries])).not.toContain('Bike shelter');
	});
});
