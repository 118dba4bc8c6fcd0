import { Scheduler } from '@hallvote/mesh';
import {
	type ControlEventType,
	deriveGroupKeys,
	EnvelopeCodec,
	type EventPayloads,
	type EventType,
	type GroupKeys,
	GroupState,
	type Hex,
	type Invite,
	type Poll,
	type VerifiedEvent,
	type VerifiedEventOf,
	type YieldControl,
} from '@hallvote/protocol';
import { createNanoEvents } from 'nanoevents';
import type { EngineDependencies } from '../api/dependencies';
import { EngineError } from '../api/EngineError';
import type { EngineUpdate } from '../api/views';
import { EventLog, type EventLogOptions, type LogHeader } from '../storage/EventLog';
import type { GroupStorage } from '../storage/GroupStorage';
import type { GroupSecrets } from '../storage/Keychain';
import type { OpenTable, RecordTable } from '../storage/RecordTable';

/** What every group on this phone shares. */
export interface EngineContext extends EngineDependencies {
	yieldControl: YieldControl;
	emitUpdate(update: EngineUpdate): void;
	/** Starts or extends the period in which the app keeps running in the background. */
	recordMeetingActivity(): void;
}

/** The part of a membership that is not secret. */
export interface Membership {
	creatorKey: Hex;
	isRelayEnabled: boolean;
	inviteName: string;
	joinedAt: number;
}

/** `pending`: the event arrived earlier, and its missing dependency has now arrived too. */
export type EventSource = 'local' | 'mesh' | 'relay' | 'pending';

export interface GroupNotifications {
	/** A new control event or vote has been stored and applied. */
	eventStored(event: VerifiedEvent<ControlEventType | 'vote'>, source: EventSource): void;
	/** Something that the group's view shows has changed. */
	groupChanged(): void;
	/** A control event has changed an opened poll. */
	pollChanged(poll: Poll): void;
	ownVoteCast(vote: VerifiedEvent<'vote'>): void;
	ownVoteChanged(pollId: string): void;
	unroutedVoteAdded(): void;
}

/** The keys, state and storage that the parts of one group share. */
export class GroupContext {
	readonly groupId: string;
	readonly keys: GroupKeys;
	readonly codec: EnvelopeCodec;
	readonly state: GroupState;
	/** `close` cancels its timers. */
	readonly scheduler: Scheduler;
	readonly notifications = createNanoEvents<GroupNotifications>();
	private readonly logHeaders: RecordTable<LogHeader>;
	private isClosed = false;

	constructor(
		readonly engine: EngineContext,
		readonly membership: Membership,
		public secrets: GroupSecrets,
		readonly storage: GroupStorage,
		readonly openTable: OpenTable,
	) {
		this.keys = deriveGroupKeys({ ...membership, inviteKey: secrets.inviteKey });
		this.groupId = this.keys.groupId;
		this.codec =
			engine.createCodec?.(this.keys) ?? new EnvelopeCodec(this.keys, engine.random.getBytes);
		this.state = new GroupState(membership.creatorKey);
		this.scheduler = new Scheduler(engine);
		this.logHeaders = openTable('logHeader');
	}

	getOwnAdminKey(): Hex {
		return this.secrets.adminKeyPair.publicKey;
	}

	hasAdminRole(): boolean {
		return this.state.isAdmin(this.getOwnAdminKey());
	}

	getName(): string {
		return this.state.getSettings()?.name ?? this.membership.inviteName;
	}

	getInvite(): Invite {
		const { creatorKey, isRelayEnabled } = this.membership;
		const { inviteKey } = this.secrets;
		return {
			groupId: this.groupId,
			inviteKey,
			creatorKey,
			isRelayEnabled,
			name: this.getName(),
			credential: null,
		};
	}

	requirePoll(pollId: string): Poll {
		const poll = this.state.getPoll(pollId);
		if (!poll) throw new EngineError('pollNotFound', `pollId ${pollId} is unknown`);
		return poll;
	}

	createAdminEvent<Type extends EventType>(
		type: Type,
		payload: EventPayloads[Type],
	): VerifiedEventOf<Type> {
		return this.codec.createEvent(this.secrets.adminKeyPair, type, payload);
	}

	openLog<Type extends EventType>(
		logId: string,
		onAppended: EventLogOptions<Type>['onAppended'],
	): EventLog<Type> {
		const { yieldControl } = this.engine;
		return new EventLog({
			logId,
			storage: this.storage,
			headers: this.logHeaders,
			yieldControl,
			onAppended,
		});
	}

	/** Reports the failure of `task`, which no user action is waiting for. */
	runInBackground(task: Promise<unknown>): void {
		task.catch((error: unknown) => this.reportError(error));
	}

	reportError(error: unknown): void {
		if (this.isClosed) return;
		this.engine.logger.warn('A background task failed', error);
		if (error instanceof EngineError && error.code === 'storageFailed') {
			this.engine.emitUpdate({ type: 'storageFailed' });
		}
	}

	emitUpdate(update: EngineUpdate): void {
		if (!this.isClosed) this.engine.emitUpdate(update);
	}

	recordMeetingActivity(): void {
		if (!this.isClosed) this.engine.recordMeetingActivity();
	}

	async close(): Promise<void> {
		this.isClosed = true;
		this.notifications.events = {};
		this.scheduler.stop();
		await this.storage.close();
	}
}
