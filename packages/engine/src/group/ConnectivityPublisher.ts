import type { ConnectivityView, RelayState } from '../api/views';
import type { GroupContext } from './GroupContext';

/** Combines the states of the mesh and the relay into one group's connectivity view. */
export class ConnectivityPublisher {
	private relayState: RelayState;
	private lastSyncAt: number | null = null;

	constructor(private readonly context: GroupContext) {
		this.relayState = context.membership.isRelayEnabled ? 'offline' : 'disabled';
	}

	setRelayState(relayState: RelayState): void {
		if (relayState === this.relayState) return;
		this.relayState = relayState;
		this.publishView();
	}

	recordSync(): void {
		this.lastSyncAt = this.context.engine.clock.getUnixTimeMs();
		this.publishView();
	}

	buildView(): ConnectivityView {
		const { engine, groupId } = this.context;
		const { bluetooth, isStalled, peers } = engine.mesh.getStatus();
		return {
			groupId,
			bluetooth,
			isStalled,
			peers: peers
				.filter((peer) => peer.groupIds.includes(groupId))
				.map(({ peerId, rssi }) => ({ peerId, rssi })),
			relay: this.relayState,
			lastSyncAt: this.lastSyncAt,
		};
	}

	publishView(): void {
		this.context.emitUpdate({ type: 'connectivityChanged', connectivity: this.buildView() });
	}
}
