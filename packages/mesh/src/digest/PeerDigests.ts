import type { GroupContext } from '../group/GroupContext';
import type { MeshMessage } from '../group/meshMessage';
import { CONTROL_LOG_ID } from '../MeshGroup';
import type { SendPriority } from '../transport/MeshTransport';
import type { RangeIndex } from './RangeIndex';
import { Reconciler, type ReconcilerMessage } from './Reconciler';

export const DIGEST_INTERVAL_MS = 30_000;

/** A reply takes the lowest priority so that it arrives after the events that it follows. */
function getPriority(message: ReconcilerMessage): SendPriority {
	const isVote = message.kind === 'event' && message.envelope.type === 'vote';
	const isReply = message.kind === 'digest' && message.isReply;
	return isVote || isReply ? 'gossipedVote' : 'control';
}

/** Reconciles control events with every neighbour, and in a small group recent votes too. */
export class PeerDigests {
	private readonly reconcilers = new Map<string, Reconciler>();

	constructor(
		private readonly context: GroupContext,
		private readonly rangeIndex: RangeIndex,
		private readonly intervalMs = DIGEST_INTERVAL_MS,
	) {
		this.scheduleDigest(Math.ceil(intervalMs * context.random.getFraction()));
	}

	addPeer(peerId: string): void {
		const { clock, group, peers } = this.context;
		const reconciler = new Reconciler(this.rangeIndex, clock, {
			sendMessage: (message) =>
				peers.sendMessage(peerId, message, { priority: getPriority(message) }),
			isLogShared: (logId) => logId === CONTROL_LOG_ID || !group.isLargeGroup(),
		});
		this.reconcilers.set(peerId, reconciler);
		this.sendDigest(reconciler);
	}

	removePeer(peerId: string): void {
		this.reconcilers.delete(peerId);
	}

	broadcastDigest(): void {
		for (const reconciler of this.reconcilers.values()) this.sendDigest(reconciler);
	}

	/** Lets every neighbour fill its gaps, and fills this phone's own. */
	resynchronize(): void {
		for (const reconciler of this.reconcilers.values()) {
			this.sendDigest(reconciler);
			this.context.scheduler.runTask(() => reconciler.pullLogs(this.listLogIds()));
		}
	}

	async handleMessage(peerId: string, message: MeshMessage<'digest' | 'request'>): Promise<void> {
		await this.reconcilers.get(peerId)?.handleMessage(message);
		if (message.kind === 'digest') this.context.group.reportSync();
	}

	private sendDigest(reconciler: Reconciler): void {
		this.context.scheduler.runTask(() => reconciler.sendDigest(this.listLogIds()));
	}

	private listLogIds(): string[] {
		return [CONTROL_LOG_ID, ...this.context.group.eventStore.listPollIds('recent')];
	}

	private scheduleDigest(delayMs: number): void {
		this.context.scheduler.setTimer(delayMs, () => {
			this.scheduleDigest(this.intervalMs);
			this.broadcastDigest();
		});
	}
}
