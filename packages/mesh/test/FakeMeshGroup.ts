import {
	type Envelope,
	findReceiptStatus,
	getVoteIdPrefix,
	GroupState,
	type Hex,
	isControlEvent,
	type KeyPair,
	type VerifiedEvent,
} from '@hallvote/protocol';
import { verifySynchronously } from '@hallvote/protocol/test/synchronousVerifier';
import { TEST_START_TIME_MS, type TestGroup } from '@hallvote/protocol/test/TestGroup';
import {
	CONTROL_LOG_ID,
	type EventStore,
	type MeshAdmin,
	type MeshDelivery,
	type MeshGroup,
	type OwnVotes,
	type ReceiveResult,
	type UnroutedVotes,
} from '../src/MeshGroup';

function getLogId(event: VerifiedEvent): string | undefined {
	if (event.type === 'vote') return event.payload.pollId;
	return isControlEvent(event) ? CONTROL_LOG_ID : undefined;
}

/** An in-memory stand-in for the engine's side of one group. It does check signatures. */
export class FakeMeshGroup implements MeshGroup, EventStore, OwnVotes {
	readonly groupId: string;
	readonly linkKey: Uint8Array;
	readonly eventStore: EventStore = this;
	readonly ownVotes: OwnVotes = this;
	readonly unroutedVotes: UnroutedVotes = {
		addVote: async (vote) => void this.unroutedVotesById.set(vote.id, vote),
		listVotes: () => [...this.unroutedVotesById.values()],
		removeVotes: (voteIds) => voteIds.forEach((voteId) => this.unroutedVotesById.delete(voteId)),
	};

	/** Every valid event, including beacons, receipts and chat, by id. */
	readonly events = new Map<string, VerifiedEvent>();
	readonly castVotes: VerifiedEvent<'vote'>[] = [];
	readonly deliveries = new Map<string, MeshDelivery>();
	readonly oldPollIds = new Set<string>();
	largestVoterCount = 0;
	syncCount = 0;
	shouldFailWrites = false;

	private readonly state: GroupState;
	private readonly unroutedVotesById = new Map<string, VerifiedEvent<'vote'>>();
	private isLarge = false;
	private nextSequenceNumber = 1;

	constructor(
		private readonly testGroup: TestGroup,
		readonly adminKeyPair: KeyPair,
	) {
		this.groupId = testGroup.keys.groupId;
		this.linkKey = testGroup.keys.linkKey;
		this.state = new GroupState(testGroup.creator.publicKey);
	}

	storeEvent(event: VerifiedEvent): void {
		if (isControlEvent(event) && !this.events.has(event.id)) this.state.applyEvent(event);
		this.events.set(event.id, event);
	}

	async receiveEnvelope(envelope: Envelope): Promise<ReceiveResult> {
		const event = await this.testGroup.codec.verifyEnvelope(verifySynchronously, envelope);
		if (typeof event === 'string') return { status: 'rejected', reason: event };
		if (this.state.findMissingDependency(event)) return { status: 'pending' };
		const isStorable = getLogId(event) !== undefined;
		if (isStorable && this.events.has(event.id)) return { status: 'duplicate', event };
		if (isStorable && this.shouldFailWrites) throw new Error('shouldFailWrites is true');
		this.storeEvent(event);
		return { status: 'accepted', event };
	}

	listPollIds(scope: 'recent' | 'all'): string[] {
		const pollIds = this.state.listPolls().map(({ id }) => id);
		return pollIds.filter((pollId) => scope === 'all' || !this.oldPollIds.has(pollId));
	}

	async listEventIds(logId: string): Promise<string[]> {
		return [...this.events.values()]
			.filter((event) => getLogId(event) === logId)
			.map(({ id }) => id);
	}

	async getEnvelopes(_logId: string, eventIds: readonly string[]): Promise<Envelope[]> {
		return eventIds.flatMap((eventId) => this.events.get(eventId)?.envelope ?? []);
	}

	listUnconfirmedVotes(adminKey?: Hex): VerifiedEvent<'vote'>[] {
		const receipts = [...this.events.values()]
			.filter((event) => event.type === 'vote.receipt')
			.filter(({ authorKey }) => adminKey === undefined || authorKey === adminKey);
		return this.castVotes.filter(
			(vote) => !receipts.some(({ payload }) => findReceiptStatus(payload, vote.id)),
		);
	}

	reportMeshDelivery(voteId: string, delivery: MeshDelivery): void {
		this.deliveries.set(voteId, delivery);
	}

	getAdmin(): MeshAdmin | undefined {
		const { adminKeyPair } = this;
		const { codec } = this.testGroup;
		if (!this.state.isAdmin(adminKeyPair.publicKey)) return undefined;
		return {
			adminKey: adminKeyPair.publicKey,
			createBeacon: async (flags) =>
				codec.createEvent(adminKeyPair, 'beacon', {
					...flags,
					sequenceNumber: this.nextSequenceNumber++,
					timestamp: TEST_START_TIME_MS,
				}),
			createReceipt: async (votes) =>
				codec.createEvent(adminKeyPair, 'vote.receipt', {
					counted: votes.map(({ id }) => getVoteIdPrefix(id)),
					late: [],
					superseded: [],
				}),
			getLargestVoterCount: () => this.largestVoterCount,
		};
	}

	isLargeGroup(): boolean {
		return this.isLarge;
	}

	setLargeGroup(isLargeGroup: boolean): void {
		this.isLarge = isLargeGroup;
	}

	reportSync(): void {
		this.syncCount++;
	}
}
