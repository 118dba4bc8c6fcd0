import {
	computePollId,
	createKeyPair,
	deriveGroupKeys,
	EnvelopeCodec,
	formatInviteLink,
	type GroupKeys,
	type Invite,
	KEY_BYTES,
	type KeyPair,
	POLL_SALT_BYTES,
	type PollContent,
	type PollDefinition,
	toHex,
	type VerifiedEvent,
	type VotePayload,
} from '../src';
import { createSeededRandom, type SeededRandom } from './seededRandom';

export const TEST_START_TIME_MS: number = Date.UTC(2027, 2, 3, 19, 30);

export const TEST_POLL_CONTENT: PollContent = {
	title: 'Approve the accounts',
	optionLabels: ['Yes', 'No'],
	allowWriteIn: true,
	allowAbstain: true,
	majorityRule: 'plurality',
	quorum: null,
};

export interface TestPoll {
	pollId: string;
	upsertEvent: VerifiedEvent<'poll.upsert'>;
	openEvent: VerifiedEvent<'poll.state'>;
}

/** Builds correctly signed and encrypted events without an engine. */
export class TestGroup {
	readonly random: SeededRandom;
	readonly creator: KeyPair;
	readonly invite: Invite;
	readonly keys: GroupKeys;
	readonly codec: EnvelopeCodec;

	/** With `existingInvite`, events belong to that group, in which `creator` is not an admin. */
	constructor(seed: number | string = 1, existingInvite?: Invite) {
		this.random = createSeededRandom(`group ${seed}`);
		this.creator = this.createKeyPair();
		const parameters = existingInvite ?? {
			inviteKey: toHex(this.random.getBytes(KEY_BYTES)),
			creatorKey: this.creator.publicKey,
			isRelayEnabled: false,
		};
		this.keys = deriveGroupKeys(parameters);
		this.invite = { groupId: this.keys.groupId, name: 'Board', credential: null, ...parameters };
		this.codec = new EnvelopeCodec(this.keys, this.random.getBytes);
	}

	getInviteLink(): string {
		return formatInviteLink(this.invite);
	}

	createKeyPair(): KeyPair {
		return createKeyPair(this.random.getBytes(KEY_BYTES));
	}

	createPoll(overrides: Partial<PollDefinition> = {}, admin: KeyPair = this.creator): TestPoll {
		const upsertEvent = this.codec.createEvent(admin, 'poll.upsert', {
			...TEST_POLL_CONTENT,
			salt: toHex(this.random.getBytes(POLL_SALT_BYTES)),
			geofenceVersion: null,
			credentialPolicy: null,
			...overrides,
		});
		const pollId = computePollId(upsertEvent);
		const openEvent = this.codec.createEvent(admin, 'poll.state', {
			pollId,
			status: 'open',
			timestamp: TEST_START_TIME_MS,
		});
		return { pollId, upsertEvent, openEvent };
	}

	createCloseEvent(
		pollId: string,
		timestamp: number,
		admin: KeyPair = this.creator,
	): VerifiedEvent<'poll.state'> {
		return this.codec.createEvent(admin, 'poll.state', { pollId, status: 'closed', timestamp });
	}

	createVote(
		pollId: string,
		overrides: Partial<VotePayload> = {},
		voter: KeyPair = this.createKeyPair(),
	): VerifiedEvent<'vote'> {
		return this.codec.createEvent(voter, 'vote', {
			pollId,
			seq: 1,
			ts: TEST_START_TIME_MS,
			kind: 'option',
			value: 'option-1',
			credentialSignature: null,
			...overrides,
		});
	}
}
