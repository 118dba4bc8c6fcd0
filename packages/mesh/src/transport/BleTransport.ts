import type { CancelTimer, Environment, Unsubscribe } from '../environment';
import type { LocalNode } from '../link/Handshake';
import type { Link } from '../link/Link';
import { NODE_ID_BYTES } from '../link/membershipProof';
import { MAX_GROUP_COUNT, MAX_MESSAGE_BYTES } from '../link/message';
import { Advertiser } from '../topology/Advertiser';
import { Connector } from '../topology/Connector';
import { LinkTable } from '../topology/LinkTable';
import type { BleAdapter, BluetoothState } from './BleAdapter';
import type {
	MeshTransport,
	OutboundMessage,
	Peer,
	TransportEvent,
	TransportGroup,
	TransportState,
} from './MeshTransport';
import { PeerRegistry } from './PeerRegistry';
import { StallDetector } from './StallDetector';

/** One timer drives heartbeats, timeouts, the advertisement and the scan. */
export const MAINTENANCE_INTERVAL_MS = 2_000;

type TransportListener = (event: TransportEvent) => void | Promise<void>;

/** The radio is in use while the transport is started, Bluetooth is on and there is a group. */
export function createBleTransport(adapter: BleAdapter, environment: Environment): MeshTransport {
	return new BleTransport(adapter, environment);
}

class BleTransport implements MeshTransport {
	private readonly localNode: LocalNode;
	private readonly links: LinkTable;
	private readonly connector: Connector;
	private readonly advertiser: Advertiser;
	private readonly stallDetector: StallDetector;
	private readonly peerRegistry = new PeerRegistry();
	private listeners: readonly TransportListener[] = [];
	private bluetoothState: BluetoothState = 'unknown';
	private publishedState: TransportState = { bluetooth: 'unknown', isStalled: false };
	private isRadioActive = false;
	private unsubscribeFromAdapter?: Unsubscribe;
	private cancelMaintenanceTimer?: CancelTimer;

	constructor(
		private readonly adapter: BleAdapter,
		private readonly environment: Environment,
	) {
		this.localNode = { nodeId: environment.random.getBytes(NODE_ID_BYTES), groups: [] };
		this.links = new LinkTable(this.localNode, environment, {
			onLinkChange: (link) => this.handleLinkChange(link),
			onMessage: (link, groupId, payload) => this.deliverMessage(link, groupId, payload),
		});
		this.connector = new Connector(adapter, environment, this.links);
		this.advertiser = new Advertiser(adapter, environment, (connection) =>
			this.links.acceptConnection(connection),
		);
		this.stallDetector = new StallDetector(environment.clock);
	}

	start(): void {
		this.unsubscribeFromAdapter ??= this.adapter.observeState((bluetoothState) => {
			this.bluetoothState = bluetoothState;
			this.updateRadio();
		});
	}

	stop(): void {
		this.unsubscribeFromAdapter?.();
		this.unsubscribeFromAdapter = undefined;
		this.bluetoothState = 'unknown';
		this.updateRadio();
		this.stallDetector.reset();
	}

	setGroups(groups: readonly TransportGroup[]): void {
		if (groups.length > MAX_GROUP_COUNT) {
			this.environment.logger.warn(
				`groupCount ${groups.length} exceeds MAX_GROUP_COUNT ${MAX_GROUP_COUNT}; ignoring the first groups`,
			);
		}
		this.localNode.groups = groups.slice(-MAX_GROUP_COUNT);
		this.connector.resetBackoff();
		this.links.announceGroups();
		this.updateRadio();
		if (groups.length === 0) this.stallDetector.reset();
	}

	send(peerId: string, message: OutboundMessage): void {
		if (message.payload.length > MAX_MESSAGE_BYTES) {
			throw new RangeError(
				`payload.length ${message.payload.length} exceeds MAX_MESSAGE_BYTES ${MAX_MESSAGE_BYTES}`,
			);
		}
		const link = this.peerRegistry.getLink(peerId);
		if (link) link.sendMessage(message);
		else message.onStatus?.('dropped');
	}

	onEvent(listener: TransportListener): Unsubscribe {
		this.listeners = [...this.listeners, listener];
		return () => {
			this.listeners = this.listeners.filter((otherListener) => otherListener !== listener);
		};
	}

	peers(): readonly Peer[] {
		return this.peerRegistry.listPeers();
	}

	state(): TransportState {
		return this.publishedState;
	}

	replaceOutboundLink(): void {
		this.links.requestReplacement();
	}

	private updateRadio(): void {
		const wasRadioActive = this.isRadioActive;
		this.isRadioActive = this.bluetoothState === 'on' && this.localNode.groups.length > 0;
		if (this.isRadioActive && !wasRadioActive) this.runMaintenance();
		if (!this.isRadioActive && wasRadioActive) this.releaseRadio();
		this.publishState();
	}

	private runMaintenance(): void {
		this.cancelMaintenanceTimer = this.environment.clock.setTimer(MAINTENANCE_INTERVAL_MS, () =>
			this.runMaintenance(),
		);
		this.advertiser.requestAdvertising();
		this.connector.update();
		this.links.checkTimeouts();
		this.publishState();
	}

	private releaseRadio(): void {
		this.cancelMaintenanceTimer?.();
		this.connector.stop();
		this.links.destroyLinks();
		this.advertiser.stop();
	}

	private handleLinkChange(link: Link): void {
		if (this.isRadioActive) this.connector.handleLinkChange(link);
		for (const event of this.peerRegistry.updateLink(link)) this.emitEvent(event);
		this.publishState();
	}

	private publishState(): void {
		const bluetooth = this.bluetoothState;
		const isStalled = this.stallDetector.detectStall(this.isRadioActive, this.peers().length);
		const previousState = this.publishedState;
		if (bluetooth === previousState.bluetooth && isStalled === previousState.isStalled) return;
		this.publishedState = { bluetooth, isStalled };
		this.emitEvent({ type: 'stateChanged' });
	}

	private deliverMessage(link: Link, groupId: string, payload: Uint8Array): void | Promise<void> {
		const peerId = this.peerRegistry.getPeerId(link);
		if (peerId) return this.callListeners({ type: 'message', peerId, groupId, payload });
	}

	private emitEvent(event: TransportEvent): void {
		this.callListeners(event).catch((error: unknown) =>
			this.environment.logger.warn(`A listener for ${event.type} failed`, error),
		);
	}

	private async callListeners(event: TransportEvent): Promise<void> {
		await Promise.all(this.listeners.map((listener) => listener(event)));
	}
}
