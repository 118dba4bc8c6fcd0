import type { ReceiveResult } from '@hallvote/mesh';
import {
	type Envelope,
	findVoteError,
	isControlEvent,
	type VerifiedEvent,
} from '@hallvote/protocol';
import { Mutex } from 'async-mutex';
import type { ChatChannel } from '../group/ChatChannel';
import type { EventSource, GroupContext } from '../group/GroupContext';
import type { OwnVoteTracker } from '../polls/OwnVoteTracker';
import type { PollClocks } from '../polls/PollClocks';
import type { VoteStore } from '../polls/VoteStore';
import type { ControlEvent, ControlLog } from './ControlLog';
import { PendingEvents } from './PendingEvents';

const MAX_CONCURRENT_ENVELOPE_COUNT = 128;

interface EventTargets {
	controlLog: ControlLog;
	votes: VoteStore;
	ownVotes: OwnVoteTracker;
	pollClocks: PollClocks;
	chat: ChatChannel;
}

/** The one path by which an event enters a group, from the mesh, the relay or this phone. */
export class EventReceiver {
	private readonly pendingEvents: PendingEvents;
	/** Held from the arrival of a control event until it is applied. */
	private readonly controlMutex = new Mutex();
	private readonly pendingMutex = new Mutex();

	constructor(
		private readonly context: GroupContext,
		private readonly targets: EventTargets,
	) {
		this.pendingEvents = new PendingEvents(context);
	}

	async receiveEnvelope(envelope: Envelope, source: EventSource): Promise<ReceiveResult> {
		if (!isControlEvent(envelope)) return this.validateEnvelope(envelope, source);
		const result = await this.controlMutex.runExclusive(() =>
			this.validateEnvelope(envelope, source),
		);
		if (result.status === 'accepted') await this.acceptResolvedEvents();
		return result;
	}

	/** Receives many envelopes concurrently, yielding to the UI. Results are in the same order. */
	async receiveEnvelopes(
		envelopes: readonly Envelope[],
		source: EventSource,
	): Promise<ReceiveResult[]> {
		const results: Promise<ReceiveResult>[] = [];
		for (const envelope of envelopes) {
			await results[results.length - MAX_CONCURRENT_ENVELOPE_COUNT];
			await this.context.engine.yieldControl();
			const result = this.receiveEnvelope(envelope, source);
			this.context.runInBackground(result);
			results.push(result);
		}
		return Promise.all(results);
	}

	/** Stores control events that this phone signed, all or none. */
	async storeOwnControlEvents(events: readonly ControlEvent[]): Promise<void> {
		for (const event of await this.targets.controlLog.appendEvents(events)) {
			this.context.notifications.emit('eventStored', event, 'local');
		}
		this.context.runInBackground(this.acceptResolvedEvents());
	}

	acceptResolvedEvents(): Promise<void> {
		return this.pendingMutex.runExclusive(async () => {
			let events = this.pendingEvents.listResolvedEvents();
			while (events.length > 0) {
				for (const event of events) {
					await this.acceptEvent(event, 'pending');
					await this.pendingEvents.removeEvent(event);
				}
				events = this.pendingEvents.listResolvedEvents();
			}
		});
	}

	private async validateEnvelope(envelope: Envelope, source: EventSource): Promise<ReceiveResult> {
		const { codec, engine, state } = this.context;
		const event = await codec.verifyEnvelope(engine.verifier, envelope);
		if (typeof event === 'string') return { status: 'rejected', reason: event };

		if (!state.findMissingDependency(event)) return this.acceptEvent(event, source);
		// The dependency may have arrived first and still be on its way into storage.
		if (!isControlEvent(envelope)) await this.controlMutex.waitForUnlock();
		return this.pendingMutex.runExclusive(() => this.acceptOrDeferEvent(event, source));
	}

	private async acceptOrDeferEvent(
		event: VerifiedEvent,
		source: EventSource,
	): Promise<ReceiveResult> {
		const missingDependency = this.context.state.findMissingDependency(event);
		if (!missingDependency) return this.acceptEvent(event, source);
		if (event.type === 'beacon' || event.type === 'vote.receipt') {
			return { status: 'rejected', reason: missingDependency };
		}
		await this.pendingEvents.addEvent(event);
		return { status: 'pending' };
	}

	/** `event` is correctly signed and has no missing dependency. */
	private async acceptEvent(event: VerifiedEvent, source: EventSource): Promise<ReceiveResult> {
		const { chat, ownVotes, pollClocks } = this.targets;
		switch (event.type) {
			case 'chat':
				return chat.receiveMessage(event);
			case 'beacon':
				pollClocks.applyBeacon(event);
				return { status: 'accepted', event };
			case 'vote.receipt':
				await ownVotes.applyReceipt(event.authorKey, event.payload);
				return { status: 'accepted', event };
			case 'vote':
				return this.acceptVote(event, source);
			default:
				return this.storeEvent(event, source);
		}
	}

	private async acceptVote(
		vote: VerifiedEvent<'vote'>,
		source: EventSource,
	): Promise<ReceiveResult> {
		const { engine, groupId } = this.context;
		const { definition } = this.context.requirePoll(vote.payload.pollId);
		const voteError = await findVoteError(engine.verifier, groupId, definition, vote);
		return voteError ? { status: 'rejected', reason: voteError } : this.storeEvent(vote, source);
	}

	/** `event` must be valid. */
	async storeEvent(
		event: ControlEvent | VerifiedEvent<'vote'>,
		source: EventSource,
	): Promise<ReceiveResult> {
		const { controlLog, votes } = this.targets;
		const newEvents = await (event.type === 'vote'
			? votes.getPollVotes(event.payload.pollId).log.appendEvents([event])
			: controlLog.appendEvents([event]));
		if (newEvents.length === 0) return { status: 'duplicate', event };
		this.context.notifications.emit('eventStored', event, source);
		return { status: 'accepted', event };
	}
}
