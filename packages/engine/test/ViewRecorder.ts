import type {
	ChatMessageView,
	ConnectivityView,
	DraftView,
	Engine,
	EngineUpdate,
	GroupView,
	PollView,
	TallyView,
} from '../src';

/** Holds the latest views of one engine, as the app's store does. */
export class ViewRecorder {
	readonly groups = new Map<string, GroupView>();
	readonly drafts = new Map<string, DraftView[]>();
	readonly connectivity = new Map<string, ConnectivityView>();
	readonly polls = new Map<string, PollView>();
	readonly tallies = new Map<string, TallyView>();
	readonly chatMessages: ChatMessageView[] = [];
	readonly announcedPollIds: string[] = [];
	isMeetingActive = false;
	credentialVoidingCount = 0;
	storageFailureCount = 0;

	constructor(engine: Engine) {
		engine.subscribe((update) => this.applyUpdate(update));
	}

	private applyUpdate(update: EngineUpdate): void {
		switch (update.type) {
			case 'groupChanged':
				this.groups.set(update.group.id, update.group);
				break;
			case 'groupRemoved':
				this.groups.delete(update.groupId);
				break;
			case 'draftsChanged':
				this.drafts.set(update.groupId, update.drafts);
				break;
			case 'connectivityChanged':
				this.connectivity.set(update.connectivity.groupId, update.connectivity);
				break;
			case 'pollChanged':
				this.polls.set(update.poll.id, update.poll);
				break;
			case 'tallyChanged':
				this.tallies.set(update.tally.pollId, update.tally);
				break;
			case 'chatMessageAdded':
				this.chatMessages.push(update.message);
				break;
			case 'pollOpened':
				this.announcedPollIds.push(update.pollId);
				break;
			case 'ownCredentialVoided':
				this.credentialVoidingCount++;
				break;
			case 'meetingChanged':
				this.isMeetingActive = update.isActive;
				break;
			case 'storageFailed':
				this.storageFailureCount++;
		}
	}
}
