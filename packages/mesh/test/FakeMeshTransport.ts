import type { Clock, Unsubscribe } from '../src/environment';
import type {
	MeshTransport,
	OutboundMessage,
	Peer,
	TransportEvent,
	TransportGroup,
	TransportState,
} from '../src/transport/MeshTransport';

const FAKE_LINK_LATENCY_MS = 10;
const FAKE_RSSI = -60;

type Listener = (event: TransportEvent) => void | Promise<void>;

/** Both ends share one object. */
interface FakeLink {
	peerId: string;
	central: FakeMeshTransport;
	/** Empty while either end is stopped. */
	groupIds: string[];
	unacknowledgedMessages: Set<OutboundMessage>;
}

let nextLinkNumber = 1;

/** One phone in an in-memory network whose links a test connects and cuts. */
export class FakeMeshTransport implements MeshTransport {
	/** Everything that was passed to `send`, with the phone that it was addressed to. */
	readonly sentMessages: { receiver?: FakeMeshTransport; message: OutboundMessage }[] = [];
	linkReplacementCount = 0;
	/** An outgoing message for which this returns true is written, and then lost without a trace. */
	shouldLoseMessage: (message: OutboundMessage) => boolean = () => false;

	private readonly links = new Map<FakeMeshTransport, FakeLink>();
	private readonly listeners = new Set<Listener>();
	private transportState: TransportState = { bluetooth: 'on', isStalled: false };
	private groupIds: string[] = [];
	private isStarted = false;

	constructor(private readonly clock: Clock) {}

	/** The link is open whenever both ends are started and have a group in common. */
	connect(remote: FakeMeshTransport): void {
		if (this.links.has(remote)) return;
		const link: FakeLink = {
			peerId: '',
			central: this,
			groupIds: [],
			unacknowledgedMessages: new Set(),
		};
		this.links.set(remote, link);
		remote.links.set(this, link);
		this.updateLinks();
	}

	/** Messages in flight are dropped. */
	disconnect(remote: FakeMeshTransport): void {
		const link = this.links.get(remote);
		this.links.delete(remote);
		remote.links.delete(this);
		if (link) this.setLinkGroups(remote, link, []);
	}

	setState(state: TransportState): void {
		this.transportState = state;
		void this.emitEvent({ type: 'stateChanged' });
	}

	start(): void {
		this.isStarted = true;
		this.updateLinks();
	}

	stop(): void {
		this.isStarted = false;
		this.updateLinks();
	}

	setGroups(groups: readonly TransportGroup[]): void {
		this.groupIds = groups.map(({ groupId }) => groupId);
		this.updateLinks();
	}

	send(peerId: string, message: OutboundMessage): void {
		const { groupId, payload, isObsolete, onStatus } = message;
		const [receiver, link] =
			Array.from(this.links).find(
				([, link]) => link.peerId === peerId && link.groupIds.includes(groupId),
			) ?? [];
		this.sentMessages.push({ receiver, message });
		if (!receiver || !link || isObsolete?.()) return onStatus?.('dropped');
		link.unacknowledgedMessages.add(message);
		onStatus?.('written');
		if (this.shouldLoseMessage(message)) return;

		this.clock.setTimer(FAKE_LINK_LATENCY_MS, async () => {
			if (!link.unacknowledgedMessages.has(message)) return;
			await receiver
				.emitEvent({ type: 'message', peerId, groupId, payload })
				.catch(() => this.disconnect(receiver));
			if (link.unacknowledgedMessages.delete(message)) onStatus?.('acknowledged');
		});
	}

	onEvent(listener: Listener): Unsubscribe {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	peers(): readonly Peer[] {
		return Array.from(this.links.values())
			.filter(({ groupIds }) => groupIds.length > 0)
			.map(({ peerId, groupIds, central }) => ({
				peerId,
				groupIds,
				rssi: FAKE_RSSI,
				isOutbound: central === this,
			}));
	}

	state(): TransportState {
		return this.transportState;
	}

	replaceOutboundLink(): void {
		this.linkReplacementCount++;
	}

	private updateLinks(): void {
		for (const [remote, link] of this.links) {
			const commonIds = this.groupIds.filter((groupId) => remote.groupIds.includes(groupId));
			this.setLinkGroups(remote, link, this.isStarted && remote.isStarted ? commonIds : []);
		}
	}

	private setLinkGroups(remote: FakeMeshTransport, link: FakeLink, groupIds: string[]): void {
		const previousIds = link.groupIds;
		if (previousIds.length === 0) link.peerId = `link-${nextLinkNumber++}`;
		link.groupIds = groupIds;
		for (const message of link.unacknowledgedMessages) {
			if (groupIds.includes(message.groupId)) continue;
			link.unacknowledgedMessages.delete(message);
			message.onStatus?.('dropped');
		}
		const { peerId } = link;
		for (const end of [this, remote]) {
			for (const groupId of previousIds.filter((id) => !groupIds.includes(id))) {
				void end.emitEvent({ type: 'peerDisconnected', peerId, groupId });
			}
			for (const groupId of groupIds.filter((id) => !previousIds.includes(id))) {
				void end.emitEvent({ type: 'peerConnected', peerId, groupId });
			}
		}
	}

	private async emitEvent(event: TransportEvent): Promise<void> {
		await Promise.all(Array.from(this.listeners, (listener) => listener(event)));
	}
}
