import type { BeaconFlags, Envelope, GroupKeys, Hex, VerifiedEvent } from '@hallvote/protocol';

export type ReceiveResult =
	/** Valid and new. A vote or control event is now stored. Beacons and receipts are always new. */
	| { status: 'accepted'; event: VerifiedEvent }
	/** Valid and already held. */
	| { status: 'duplicate'; event: VerifiedEvent }
	/** Correctly signed, and stored until its poll or its author's `admin.add` arrives. */
	| { status: 'pending' }
	| { status: 'rejected'; reason: string };

/** The log of all control events. Every other log holds one poll's votes, under the poll's id. */
export const CONTROL_LOG_ID = 'control';

/** The validated, persistent events of one group. */
export interface EventStore {
	/** Decrypts, verifies, validates and stores. Rejects only if storage fails. */
	receiveEnvelope(envelope: Envelope): Promise<ReceiveResult>;
	/** `recent`: the polls that this phone learned of, or saw change, within the last 24 h. */
	listPollIds(scope: 'recent' | 'all'): string[];
	/** In the order of storage, so a later result starts with the earlier one. Empty if unknown. */
	listEventIds(logId: string): Promise<readonly string[]>;
	/** Omits the ids that the log does not hold. */
	getEnvelopes(logId: string, eventIds: readonly string[]): Promise<Envelope[]>;
}

/** What only an admin's phone can do. */
export interface MeshAdmin {
	readonly adminKey: Hex;
	/** Signs the current time and a sequence number that keeps rising across restarts. */
	createBeacon(flags: BeaconFlags): Promise<VerifiedEvent<'beacon'>>;
	/** Signs the current status of at most `MAX_RECEIPT_VOTE_COUNT` stored votes. */
	createReceipt(votes: readonly VerifiedEvent<'vote'>[]): Promise<VerifiedEvent<'vote.receipt'>>;
	/** The largest number of voters in any recent poll. */
	getLargestVoterCount(): number;
}

export interface MeshDelivery {
	/** The vote was written to a link that is still open or that acknowledged it. */
	isRelayed: boolean;
	/** The number of neighbours that acknowledged it. */
	peerCount: number;
}

/** This phone's latest vote in each poll. */
export interface OwnVotes {
	/** The votes that no admin has confirmed, or with `adminKey`, that this admin has not. */
	listUnconfirmedVotes(adminKey?: Hex): VerifiedEvent<'vote'>[];
	reportMeshDelivery(voteId: string, delivery: MeshDelivery): void;
}

/** Other people's votes that were stored with no upstream. Bounded, persistent, shared with the relay. */
export interface UnroutedVotes {
	addVote(vote: VerifiedEvent<'vote'>): Promise<void>;
	listVotes(): VerifiedEvent<'vote'>[];
	removeVotes(voteIds: readonly string[]): void;
}

/** One group, as the engine presents it to the mesh. */
export interface MeshGroup extends Pick<GroupKeys, 'groupId' | 'linkKey'> {
	readonly eventStore: EventStore;
	readonly ownVotes: OwnVotes;
	readonly unroutedVotes: UnroutedVotes;
	/** Returns undefined unless this phone is an admin. A member can become one at any time. */
	getAdmin(): MeshAdmin | undefined;
	/** The last value passed to `setLargeGroup`. It survives a restart. */
	isLargeGroup(): boolean;
	setLargeGroup(isLargeGroup: boolean): void;
	/** Called when a digest from a neighbour has been compared. */
	reportSync(): void;
}
