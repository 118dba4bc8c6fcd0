import {
	computeVotesHash,
	createKeyPair,
	fromHex,
	GroupState,
	isVoteInTime,
	issueVoterCredential,
	type KeyPair,
	type Poll,
	type PollDefinition,
	type Tally,
	truncateWriteIns,
	type Vote,
	VoteCounter,
	type VotePayload,
} from '@hallvote/protocol';
import { TEST_START_TIME_MS, TestGroup } from '@hallvote/protocol/test/TestGroup';
import { createExportFile, type ExportFormat, type ExportSource, type OutputFile } from '../src';
import { TEST_MINUTES_LABELS } from './minutesLabels';
import { UNINTERRUPTED_TASK } from './tasks';

export const CLOSED_AT_MS: number = TEST_START_TIME_MS + 120_000;
const PUBLISHED_AT_MS = CLOSED_AT_MS + 60_000;
const EXPORTED_AT_MS = PUBLISHED_AT_MS + 600_000;

/** Holds polls with real signatures, without an engine, and returns them as an `ExportSource`. */
export class TestMeeting {
	readonly group: TestGroup;
	private readonly state: GroupState;
	private readonly counters = new Map<string, VoteCounter>();

	constructor(private readonly groupName = 'Riverside Co-op') {
		this.group = new TestGroup(groupName);
		this.state = new GroupState(this.group.creator.publicKey);
	}

	addCoAdmin(): KeyPair {
		const coAdmin = this.group.createKeyPair();
		const payload = { adminKey: coAdmin.publicKey, timestamp: TEST_START_TIME_MS };
		this.state.applyEvent(this.group.codec.createEvent(this.group.creator, 'admin.add', payload));
		return coAdmin;
	}

	/** Returns the poll id. */
	openPoll(definition: Partial<PollDefinition> = {}, admin?: KeyPair): string {
		const { pollId, upsertEvent, openEvent } = this.group.createPoll(definition, admin);
		this.state.applyEvent(upsertEvent);
		this.state.applyEvent(openEvent);
		this.counters.set(pollId, new VoteCounter(upsertEvent.payload.optionLabels.length));
		return pollId;
	}

	/** Does not check the vote against the poll's rules. */
	castVote(pollId: string, payload: Partial<VotePayload> = {}, voter?: KeyPair): Vote {
		const { poll, counter } = this.getPollEntry(pollId);
		const vote = this.group.createVote(pollId, payload, voter);
		counter.addVote(vote, !poll.result && isVoteInTime(vote.payload.ts, poll.closedAt));
		return vote;
	}

	castVoteWithNewCredential(
		pollId: string,
		issuer: KeyPair,
		payload: Partial<VotePayload> = {},
	): Vote {
		const { keys, random } = this.group;
		const { seed, signature } = issueVoterCredential(keys.groupId, issuer, random.getBytes);
		const voter = createKeyPair(fromHex(seed));
		return this.castVote(pollId, { ...payload, credentialSignature: signature }, voter);
	}

	closePoll(pollId: string, admin?: KeyPair): void {
		this.state.applyEvent(this.group.createCloseEvent(pollId, CLOSED_AT_MS, admin));
	}

	/** `tallyOverrides` makes the admin sign counts that the votes do not give. */
	async publishResult(
		pollId: string,
		admin: KeyPair = this.group.creator,
		tallyOverrides: Partial<Tally> = {},
	): Promise<void> {
		const { counter } = this.getPollEntry(pollId);
		const event = this.group.codec.createEvent(admin, 'poll.result', {
			pollId,
			closedAt: CLOSED_AT_MS,
			publishedAt: PUBLISHED_AT_MS,
			tally: { ...truncateWriteIns(counter.getTally()), ...tallyOverrides },
			votesHash: await computeVotesHash(counter.listCountedVotes()),
		});
		this.state.applyEvent(event);
	}

	getExportSource(): ExportSource {
		const pollIds = Array.from(this.counters.keys());
		return {
			group: {
				id: this.group.keys.groupId,
				name: this.groupName,
				creatorKey: this.state.creatorKey,
			},
			exportedAt: EXPORTED_AT_MS,
			proofEvents: this.state.listProofEvents(pollIds),
			polls: pollIds
				.map((pollId) => this.getPollEntry(pollId))
				.map(({ poll, counter }) => ({
					poll,
					tally: counter.getTally(),
					countedVotes: counter.listCountedVotes(),
					lateVotes: counter.listLateVotes(),
				})),
		};
	}

	exportPolls(format: ExportFormat, task = UNINTERRUPTED_TASK): Promise<OutputFile> {
		return createExportFile(this.getExportSource(), { format, labels: TEST_MINUTES_LABELS }, task);
	}

	private getPollEntry(pollId: string): { poll: Poll; counter: VoteCounter } {
		const poll = this.state.getPoll(pollId);
		const counter = this.counters.get(pollId);
		if (!poll || !counter) throw new Error(`pollId ${pollId} was not opened`);
		return { poll, counter };
	}
}
