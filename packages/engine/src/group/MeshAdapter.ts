import {
	CONTROL_LOG_ID,
	type EventStore,
	type MeshAdmin,
	type MeshGroup,
	type OwnVotes,
	type UnroutedVotes,
} from '@hallvote/mesh';
import type { BeaconFlags, VerifiedEvent } from '@hallvote/protocol';
import type { ControlLog } from '../events/ControlLog';
import type { EventLog } from '../storage/EventLog';
import type { RecordTable } from '../storage/RecordTable';
import type { GroupSession } from './GroupSession';

/** Beacon sequence numbers are reserved in blocks, so that few beacons need a write. */
const BEACON_SEQUENCE_BLOCK_SIZE = 1_000;

/** Presents one group to the mesh. */
export class MeshAdapter implements MeshGroup {
	readonly groupId: string;
	readonly linkKey: Uint8Array;
	readonly eventStore: EventStore;
	readonly ownVotes: OwnVotes;
	readonly unroutedVotes: UnroutedVotes;
	private readonly admin: MeshAdmin;
	private readonly flags: RecordTable<boolean>;
	private readonly sequenceLimits: RecordTable<number>;
	private nextSequenceNumber: number;
	private isLarge: boolean;

	constructor(private readonly session: GroupSession) {
		const { context, receiver, recentPolls, tallies, votes } = session;
		this.groupId = context.groupId;
		this.linkKey = context.keys.linkKey;
		this.ownVotes = session.ownVotes;
		this.unroutedVotes = session.unroutedVotes;
		this.flags = context.openTable('meshFlag');
		this.isLarge = this.flags.getRecord('isLargeGroup') ?? false;
		this.sequenceLimits = context.openTable('sequenceLimit');
		this.nextSequenceNumber = this.sequenceLimits.getRecord('beacon') ?? 1;
		this.eventStore = {
			receiveEnvelope: (envelope) => {
				const result = receiver.receiveEnvelope(envelope, 'mesh');
				context.runInBackground(result);
				return result;
			},
			listPollIds: (scope) =>
				scope === 'recent'
					? recentPolls.listPollIds()
					: context.state.listPolls().map((poll) => poll.id),
			listEventIds: async (logId) => this.findLog(logId)?.listEventIds() ?? [],
			getEnvelopes: async (logId, eventIds) => this.findLog(logId)?.getEnvelopes(eventIds) ?? [],
		};
		this.admin = {
			adminKey: context.getOwnAdminKey(),
			createBeacon: (flags) => this.createBeacon(flags),
			createReceipt: (receivedVotes) => votes.createReceipt(receivedVotes),
			getLargestVoterCount: () =>
				Math.max(0, ...recentPolls.listPollIds().map((pollId) => tallies.getVoterCount(pollId))),
		};
	}

	getAdmin(): MeshAdmin | undefined {
		return this.session.context.hasAdminRole() ? this.admin : undefined;
	}

	isLargeGroup(): boolean {
		return this.isLarge;
	}

	setLargeGroup(isLargeGroup: boolean): void {
		if (isLargeGroup === this.isLarge) return;
		this.isLarge = isLargeGroup;
		this.session.context.runInBackground(this.flags.putRecord('isLargeGroup', isLargeGroup));
	}

	reportSync(): void {
		this.session.connectivity.recordSync();
	}

	private findLog(logId: string): ControlLog | EventLog<'vote'> | undefined {
		const { context, controlLog, votes } = this.session;
		if (logId === CONTROL_LOG_ID) return controlLog;
		return context.state.getPoll(logId) && votes.getPollVotes(logId).log;
	}

	private async createBeacon(flags: BeaconFlags): Promise<VerifiedEvent<'beacon'>> {
		const { context, pollClocks } = this.session;
		const sequenceNumber = this.nextSequenceNumber++;
		if (sequenceNumber >= (this.sequenceLimits.getRecord('beacon') ?? 0)) {
			await this.sequenceLimits.putRecord('beacon', sequenceNumber + BEACON_SEQUENCE_BLOCK_SIZE);
		}
		const timestamp = context.engine.clock.getUnixTimeMs();
		const beacon = context.createAdminEvent('beacon', { ...flags, sequenceNumber, timestamp });
		pollClocks.applyBeacon(beacon);
		return beacon;
	}
}
