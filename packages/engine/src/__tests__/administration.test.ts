import { TEST_DRAFT, TestRoom, YES } from '../../test/TestRoom';
import { MAX_ICON_BYTES } from '../api/Engine';

const PNG_HEADER = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

let room, admin;

beforeEach(async () => {
	room = await TestRoom.create();
	admin = room.admin;
});

describe('creating a group', () => {
	it('counts the name in code points', async () => {
		const groupId = await admin.engine.createGroup({ name: '🗳'.repeat(60), isRelayEnabled: false });

		expect(admin.views.groups.get(groupId)).toMatchObject({ name: '🗳'.repeat(60), role: 'admin' });
	});

	it('stores the icon', async () => {
		const groupId = await admin.engine.createGroup({
			name: 'Club',
			isRelayEnabled: true,
			icon: PNG_HEADER,
		});

		expect(admin.views.groups.get(groupId).iconUri).toBe('data:image/png;base64,iVBORw==');
	});

	it.each([
		['groupNameInvalid', { name: '  ' }],
		['groupNameInvalid', { name: 'x'.repeat(61) }],
		['relayDisabled', { isRelayEnabled: false, icon: PNG_HEADER }],
		['iconInvalid', { icon: Uint8Array.of(1, 2, 3) }],
		['iconTooLarge', { icon: new Uint8Array(MAX_ICON_BYTES + 1) }],
	])('fails with the code %s', async (code, options) => {
		const creation = admin.engine.createGroup({ name: 'Club', isRelayEnabled: true, ...options });

		await expect(creation).rejects.toMatchObject({ code });
	});
});

describe('joining a group', () => {
	it('refuses text that is not an invite', async () => {
		await expect(admin.engine.joinGroup('https://example.org')).rejects.toMatchObject({
			code: 'inviteInvalid',
		});
	});

	it('joins once when a code is scanned twice at the same moment', async () => {
		const { engine } = await room.addPhone();
		const link = admin.engine.getInviteLink(room.groupId);

		const results = await Promise.all([engine.joinGroup(link), engine.joinGroup(link)]);

		expect(results.map(({ outcome }) => outcome)).toEqual(['joined', 'alreadyJoined']);
	});

	it('gives a member the same invite as the creator', async () => {
		const member = await room.addMember();

		expect(member.engine.getInviteLink(room.groupId)).toBe(
			admin.engine.getInviteLink(room.groupId),
		);
	});
});

describe('drafts', () => {
	const listTitles = () => (admin.views.drafts.get(room.groupId) ?? []).map(({ title }) => title);
	const createDrafts = (titles) =>
		admin.engine.createDrafts(
			room.groupId,
			titles.map((title) => ({ ...TEST_DRAFT, title })),
		);

	it('keep their order when one is edited', async () => {
		const [firstId] = await createDrafts(['First', 'Second']);

		await admin.engine.updateDraft(room.groupId, firstId, { ...TEST_DRAFT, title: 'Edited' });

		expect(listTitles()).toEqual(['Edited', 'Second']);
	});

	it('are not created if one of them is invalid', async () => {
		await expect(createDrafts(['First', ''])).rejects.toMatchObject({ code: 'draftInvalid' });

		expect(listTitles()).toEqual([]);
	});

	it('open one poll when opened twice', async () => {
		const [draftId] = await createDrafts(['First']);

		await Promise.all([
			admin.engine.openPoll(room.groupId, draftId),
			admin.engine.openPoll(room.groupId, draftId),
		]);

		expect(admin.views.polls.size).toBe(1);
	});

	it('do not return after a restart that interrupted opening them', async () => {
		jest.spyOn(admin.storage, 'removeMany').mockRejectedValueOnce(new Error('Interrupted'));
		await room.openPoll();

		await admin.restart();

		expect(listTitles()).toEqual([]);
	});

	it('are refused to a member', async () => {
		const member = await room.addMember();

		await expect(member.engine.createDrafts(room.groupId, [TEST_DRAFT])).rejects.toMatchObject({
			code: 'adminRequired',
		});
	});
});

describe('adding a co-admin', () => {
	it('gives the new admin the full tally', async () => {
		const pollId = await room.openPoll();
		await room.castVote(await room.addMember(), pollId, YES);

		const coAdmin = await room.addCoAdmin();

		expect(coAdmin.views.tallies.get(pollId).tally.optionCounts).toEqual([1, 0]);
	});

	it('refuses the member code of another group', async () => {
		const otherGroupId = await admin.engine.createGroup({ name: 'Club', isRelayEnabled: false });

		const addition = admin.engine.addAdmin(room.groupId, admin.engine.getMemberCode(otherGroupId));

		await expect(addition).rejects.toMatchObject({ code: 'memberCodeForOtherGroup' });
	});

	it('refuses the member code of an admin', async () => {
		const addition = admin.engine.addAdmin(room.groupId, admin.engine.getMemberCode(room.groupId));

		await expect(addition).rejects.toMatchObject({ code: 'alreadyAdmin' });
	});
});

describe('the announcement of a poll', () => {
	it('is made once when two neighbours deliver the poll', async () => {
		const [member, neighbour] = [await room.addMember(), await room.addMember()];
		member.transport.connect(neighbour.transport);

		const pollId = await room.openPoll();

		expect(member.views.announcedPollIds).toEqual([pollId]);
	});

	it('is not made for a poll that closed before the phone joined', async () => {
		await room.closePoll(await room.openPoll());

		const member = await room.addMember();

		expect(member.views.announcedPollIds).toEqual([]);
	});
});
