import type { ControlEventType, VerifiedEvent } from '@hallvote/protocol';
import { Mutex } from 'async-mutex';
import type { EngineUpdate } from '../api/views';
import type { ControlLog } from '../events/ControlLog';
import { EventReceiver } from '../events/EventReceiver';
import { UnroutedVoteQueue } from '../events/UnroutedVoteQueue';
import { DraftStore } from '../polls/DraftStore';
import { OwnVoteTracker } from '../polls/OwnVoteTracker';
import { PollClocks } from '../polls/PollClocks';
import { RecentPolls } from '../polls/RecentPolls';
import { TallyPublisher } from '../polls/TallyPublisher';
import { VoteStore } from '../polls/VoteStore';
import { RelayClient } from '../relay/RelayClient';
import { ChatChannel } from './ChatChannel';
import { ConnectivityPublisher } from './ConnectivityPublisher';
import type { EventSource, GroupContext } from './GroupContext';
import { GroupIcon } from './GroupIcon';
import { MeshAdapter } from './MeshAdapter';
import { ViewPublisher } from './ViewPublisher';

/** Creates and connects the parts of one group. */
export class GroupSession {
	/** Serialises the user's commands, so that a repeated tap sees the effect of the first. */
	readonly commandMutex = new Mutex();
	readonly pollClocks: PollClocks;
	readonly recentPolls: RecentPolls;
	readonly votes: VoteStore;
	readonly ownVotes: OwnVoteTracker;
	readonly unroutedVotes: UnroutedVoteQueue;
	readonly drafts: DraftStore;
	readonly icon: GroupIcon;
	readonly connectivity: ConnectivityPublisher;
	readonly chat: ChatChannel;
	readonly tallies: TallyPublisher;
	readonly views: ViewPublisher;
	readonly receiver: EventReceiver;
	/** Undefined in a group that has the relay off. */
	readonly relay?: RelayClient;

	constructor(
		readonly context: GroupContext,
		readonly controlLog: ControlLog,
	) {
		this.votes = new VoteStore(context);
		this.pollClocks = new PollClocks(context, this.votes);
		this.recentPolls = new RecentPolls(context);
		this.ownVotes = new OwnVoteTracker(context, this.recentPolls);
		this.unroutedVotes = new UnroutedVoteQueue(context);
		this.drafts = new DraftStore(context);
		this.icon = new GroupIcon(context);
		this.connectivity = new ConnectivityPublisher(context);
		this.chat = new ChatChannel(context, this.connectivity);
		this.tallies = new TallyPublisher(context, this.votes);
		this.views = new ViewPublisher(context, this.ownVotes, this.icon);
		this.receiver = new EventReceiver(context, this);
		if (context.membership.isRelayEnabled) this.relay = new RelayClient(this);
	}

	start(): void {
		const { context } = this;
		context.notifications.on('eventStored', (event, source) =>
			this.handleStoredEvent(event, source),
		);
		context.notifications.on('ownVoteCast', (vote) => {
			context.engine.mesh.publishOwnVote(context.groupId, vote);
			context.runInBackground(this.logOwnVotes());
		});
		this.views.start();
		for (const update of this.listInitialUpdates()) context.emitUpdate(update);
		if (context.hasAdminRole()) this.tallies.start();
		context.engine.mesh.addGroup(new MeshAdapter(this));
		// Both complete work that the previous run of the app may have left unfinished.
		context.runInBackground(this.receiver.acceptResolvedEvents());
		context.runInBackground(this.logOwnVotes());
	}

	async stop(): Promise<void> {
		this.relay?.stop();
		this.context.engine.mesh.removeGroup(this.context.groupId);
		await this.context.close();
	}

	/** The updates that bring a new subscriber to the current state. */
	listInitialUpdates(): EngineUpdate[] {
		return [
			{ type: 'groupChanged', group: this.views.buildGroupView() },
			{ type: 'connectivityChanged', connectivity: this.connectivity.buildView() },
			{ type: 'draftsChanged', groupId: this.context.groupId, drafts: this.drafts.listDrafts() },
			...this.views.buildPollViews().map((poll) => ({ type: 'pollChanged' as const, poll })),
			...this.tallies.listViews().map((tally) => ({ type: 'tallyChanged' as const, tally })),
		];
	}

	private handleStoredEvent(
		event: VerifiedEvent<ControlEventType | 'vote'>,
		source: EventSource,
	): void {
		const { context } = this;
		const isVote = event.type === 'vote';
		// A control event from the relay can be weeks old, and is no sign of a meeting.
		if (isVote || source !== 'relay') context.recordMeetingActivity();
		if (isVote ? source === 'pending' : source !== 'mesh') {
			context.engine.mesh.publishEvent(context.groupId, event);
		}

		if (isVote && source !== 'local' && this.ownVotes.isOwnVote(event)) {
			context.runInBackground(this.ownVotes.addVote(event).then(() => this.logOwnVotes()));
		}
		if (!isVote && context.hasAdminRole()) {
			this.tallies.start();
			context.runInBackground(this.logOwnVotes());
		}
	}

	/** Copies this phone's unconfirmed votes to the polls' logs. An admin then confirms its own. */
	private async logOwnVotes(): Promise<void> {
		const adminKey = this.context.hasAdminRole() ? this.context.getOwnAdminKey() : undefined;
		const votes = this.ownVotes.listUnconfirmedVotes(adminKey);
		for (const vote of votes) await this.receiver.storeEvent(vote, 'local');
		if (adminKey)
			await this.ownVotes.applyReceipt(adminKey, await this.votes.getVoteStatuses(votes));
	}
}
