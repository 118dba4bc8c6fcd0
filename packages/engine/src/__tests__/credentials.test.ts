import { createKeyPair, fromHex, issueVoterCredential, parseInviteLink } from '@hallvote/protocol';
import { TestGroup } from '@hallvote/protocol/test/TestGroup';
import { NO, TestRoom, YES } from '../../test/TestRoom';

let room, admin, batch, modifiedApp;

beforeEach(async () => {
	room = await TestRoom.create();
	admin = room.admin;
	batch = await admin.engine.createCredentialBatch(room.groupId, 3);
	await batch.recordIssuance();
	modifiedApp = new TestGroup(1, parseInviteLink(admin.engine.getInviteLink(room.groupId)));
});

function createVoteWithCredential(pollId, { seed, signature }) {
	return modifiedApp.createVote(
		pollId,
		{ credentialSignature: signature },
		createKeyPair(fromHex(seed)),
	);
}

describe('a poll that requires a credential', () => {
	it('counts the vote of a phone that joined with one', async () => {
		const pollId = await room.openPoll();

		await room.castVote(await room.addMember(batch.links[0]), pollId, YES);

		expect(admin.views.tallies.get(pollId).tally.voterCount).toBe(1);
	});

	it('refuses the vote of a guest', async () => {
		const guest = await room.addMember();
		const pollId = await room.openPoll();

		await expect(guest.engine.castVote(room.groupId, pollId, YES)).rejects.toMatchObject({
			code: 'credentialRequired',
		});
	});

	it('becomes available to a guest who scans one', async () => {
		const guest = await room.addMember();
		const pollId = await room.openPoll();

		await guest.engine.joinGroup(batch.links[0]);

		expect(guest.views.polls.get(pollId).eligibility).toBe('eligible');
	});

	it('gains no vote from 100 new keys with a missing or copied credential signature', async () => {
		const pollId = await room.openPoll();
		const { signature } = parseInviteLink(batch.links[0]).credential;

		for (let keyIndex = 0; keyIndex < 100; keyIndex++) {
			const credentialSignature = keyIndex % 2 === 0 ? signature : null;
			await admin.receiveEvent(
				room.groupId,
				modifiedApp.createVote(pollId, { credentialSignature }),
			);
		}
		await room.waitForDelivery();

		expect(admin.views.tallies.get(pollId).tally.voterCount).toBe(0);
	});

	it('rejects a credential that a member issued', async () => {
		const pollId = await room.openPoll();
		const credential = issueVoterCredential(
			room.groupId,
			modifiedApp.createKeyPair(),
			modifiedApp.random.getBytes,
		);

		const result = await admin.receiveEvent(
			room.groupId,
			createVoteWithCredential(pollId, credential),
		);

		expect(result).toEqual({ status: 'rejected', reason: 'credentialInvalid' });
	});

	it('counts one credential on two phones as one voter', async () => {
		const pollId = await room.openPoll();
		await room.castVote(await room.addMember(batch.links[0]), pollId, YES);

		await room.castVote(await room.addMember(batch.links[0]), pollId, NO);

		expect(admin.views.tallies.get(pollId).tally).toMatchObject({
			optionCounts: [0, 1],
			voterCount: 1,
		});
	});
});

describe('issuing credentials', () => {
	const getValidCount = () => admin.views.groups.get(room.groupId).credentials.validCount;

	it('counts a batch once when it is recorded twice', async () => {
		await batch.recordIssuance();

		expect(getValidCount()).toBe(3);
	});

	it('adds up two batches of equal size', async () => {
		await (await admin.engine.createCredentialBatch(room.groupId, 3)).recordIssuance();

		expect(getValidCount()).toBe(6);
	});

	it('writes nothing while the credentials are created', async () => {
		const writeSpies = [
			jest.spyOn(admin.storage, 'setMany'),
			jest.spyOn(admin.secureStorage, 'setSecret'),
		];

		await admin.engine.createCredentialBatch(room.groupId, 3);

		expect(writeSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
	});

	it('records only the size of the batch', async () => {
		const { eventStore } = admin.getMeshGroup(room.groupId);

		const envelopes = await eventStore.getEnvelopes(
			'control',
			await eventStore.listEventIds('control'),
		);

		expect(modifiedApp.codec.decryptEnvelope(envelopes.at(-1)).payload).toEqual({
			issuedCount: 3,
			voidedKeyPrefixes: [],
			salt: expect.any(String),
		});
	});

	it.each([0, 1.5, 2_001])('refuses a batch of %d', async (credentialCount) => {
		const creation = admin.engine.createCredentialBatch(room.groupId, credentialCount);

		await expect(creation).rejects.toMatchObject({ code: 'credentialCountInvalid' });
	});
});

describe('a voided credential', () => {
	async function receiveVoteWithFirstCredential(pollId) {
		return admin.receiveEvent(
			room.groupId,
			createVoteWithCredential(pollId, parseInviteLink(batch.links[0]).credential),
		);
	}

	it('is rejected in a poll that opens afterwards', async () => {
		await admin.engine.voidCredential(room.groupId, batch.links[0]);

		const result = await receiveVoteWithFirstCredential(await room.openPoll());

		expect(result).toEqual({ status: 'rejected', reason: 'credentialVoided' });
	});

	it('stays valid in a poll that was already open', async () => {
		const pollId = await room.openPoll();

		await admin.engine.voidCredential(room.groupId, batch.links[0]);

		expect((await receiveVoteWithFirstCredential(pollId)).status).toBe('accepted');
	});

	it('lowers the turnout base of later polls', async () => {
		await admin.engine.voidCredential(room.groupId, batch.links[0]);

		const pollId = await room.openPoll();

		expect(admin.views.polls.get(pollId).credentialCount).toBe(2);
	});

	it('cannot be voided again', async () => {
		await admin.engine.voidCredential(room.groupId, batch.links[0]);

		await expect(admin.engine.voidCredential(room.groupId, batch.links[0])).rejects.toMatchObject({
			code: 'credentialAlreadyVoided',
		});
	});
});

describe('scanning a voided credential', () => {
	async function voidFirstCredential() {
		await admin.engine.voidCredential(room.groupId, batch.links[0]);
		await room.waitForDelivery();
	}

	it('reports it as voided on the phone that already holds it', async () => {
		const member = await room.addMember(batch.links[0]);
		await voidFirstCredential();

		const { outcome } = await member.engine.joinGroup(batch.links[0]);

		expect(outcome).toBe('credentialVoided');
	});

	it('reports it once on a phone that joins with it, when the voiding arrives', async () => {
		await voidFirstCredential();
		await admin.engine.voidCredential(room.groupId, batch.links[1]);

		const member = await room.addMember(batch.links[0]);

		expect(member.views.credentialVoidingCount).toBe(1);
	});

	it('still allows a vote in a poll that was already open', async () => {
		const guest = await room.addMember();
		const pollId = await room.openPoll();
		await voidFirstCredential();

		await guest.engine.joinGroup(batch.links[0]);

		expect(guest.views.polls.get(pollId).eligibility).toBe('eligible');
	});

	it('does not replace a valid credential', async () => {
		const member = await room.addMember(batch.links[1]);
		await voidFirstCredential();
		const pollId = await room.openPoll();

		await member.engine.joinGroup(batch.links[0], { replaceCredential: true });

		expect(member.views.polls.get(pollId).eligibility).toBe('eligible');
	});
});

it('does not replace a held credential without confirmation', async () => {
	const member = await room.addMember(batch.links[0]);

	await expect(member.engine.joinGroup(batch.links[1])).rejects.toMatchObject({
		code: 'credentialAlreadyHeld',
	});
});

it('stops showing the vote of a replaced credential in a closed poll', async () => {
	const member = await room.addMember(batch.links[0]);
	const pollId = await room.openPoll();
	await room.castVote(member, pollId, YES);
	await room.closePoll(pollId);

	await member.engine.joinGroup(batch.links[1], { replaceCredential: true });

	expect(member.views.polls.get(pollId).ownVote).toBeNull();
});
