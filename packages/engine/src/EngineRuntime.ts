import type { Unsubscribe } from '@hallvote/mesh';
import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';
import type { EngineDependencies } from './api/dependencies';
import type { EngineUpdate } from './api/views';
import { GroupRegistry } from './group/GroupRegistry';
import { MeetingMonitor } from './MeetingMonitor';
import { createYieldControl } from './yieldControl';

/** Delivers updates, and runs the transports only while the app is open or a meeting is active. */
export class EngineRuntime {
	readonly groups: GroupRegistry;
	private readonly emitter = createNanoEvents<{ update(update: EngineUpdate): void }>();
	private readonly membershipMutex = new Mutex();
	private readonly meeting: MeetingMonitor;
	private isForeground = true;
	/** Set exactly while the transports are running. */
	private unsubscribeFromMesh?: Unsubscribe;

	constructor(private readonly dependencies: EngineDependencies) {
		this.meeting = new MeetingMonitor(dependencies.clock, () => {
			this.updateTransports();
			this.emitter.emit('update', this.getMeetingUpdate());
		});
		this.groups = new GroupRegistry({
			...dependencies,
			yieldControl: createYieldControl(dependencies.clock),
			emitUpdate: (update) => this.emitter.emit('update', update),
			recordMeetingActivity: () => this.meeting.recordActivity(),
		});
	}

	subscribe(listener: (update: EngineUpdate) => void): Unsubscribe {
		const groupUpdates = this.groups
			.listSessions()
			.flatMap((session) => session.listInitialUpdates());
		for (const update of [...groupUpdates, this.getMeetingUpdate()]) listener(update);
		return this.emitter.on('update', listener);
	}

	setForeground(isForeground: boolean): void {
		if (isForeground === this.isForeground) return;
		this.isForeground = isForeground;
		if (isForeground && this.unsubscribeFromMesh) {
			this.dependencies.mesh.resynchronize();
			for (const { relay } of this.groups.listSessions()) relay?.reconnect();
		}
		this.updateTransports();
	}

	/** Runs `operation`, which may add or remove groups, after any earlier one has finished. */
	changeMembership<Result>(operation: () => Promise<Result>): Promise<Result> {
		return this.membershipMutex.runExclusive(async () => {
			const result = await operation();
			if (this.groups.listSessions().length === 0) this.meeting.endMeeting();
			this.updateTransports();
			return result;
		});
	}

	async stop(): Promise<void> {
		await this.membershipMutex.waitForUnlock();
		this.isForeground = false;
		this.meeting.endMeeting();
		this.updateTransports();
		await Promise.all(this.groups.listSessions().map((session) => session.stop()));
	}

	private getMeetingUpdate(): EngineUpdate {
		return { type: 'meetingChanged', isActive: this.meeting.isActive() };
	}

	private updateTransports(): void {
		const { mesh } = this.dependencies;
		const hasGroups = this.groups.listSessions().length > 0;
		const shouldRun = hasGroups && (this.isForeground || this.meeting.isActive());
		if (shouldRun && !this.unsubscribeFromMesh) {
			this.unsubscribeFromMesh = mesh.onStatusChange(() => this.handleMeshStatusChange());
			mesh.start();
		} else if (!shouldRun && this.unsubscribeFromMesh) {
			mesh.stop();
			this.unsubscribeFromMesh();
			this.unsubscribeFromMesh = undefined;
		}
		for (const { relay } of this.groups.listSessions()) {
			if (shouldRun) relay?.start();
			else relay?.stop();
		}
	}

	private handleMeshStatusChange(): void {
		for (const session of this.groups.listSessions()) session.connectivity.publishView();
		const hasPeers = this.dependencies.mesh.getStatus().peers.length > 0;
		if (hasPeers && this.isForeground) this.meeting.recordActivity();
	}
}
