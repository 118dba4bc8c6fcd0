import { ATT_HEADER_BYTES, HOP_LATENCY_MS } from './radioModel';
import type { RadioNetwork } from './RadioNetwork';
import type { SimulatedBleAdapter } from './SimulatedBleAdapter';
import { SimulatedConnection } from './SimulatedConnection';
import { ThroughputLimit } from './ThroughputLimit';

/** The radio connection between two phones. It times frames by the limits of the radio model. */
export class RadioLink {
	readonly maxFrameLength: number;
	readonly centralConnection: SimulatedConnection;
	readonly peripheralConnection: SimulatedConnection;

	private readonly throughput: ThroughputLimit;
	private isConnected = true;
	private lastDeliveryTimeMs = 0;

	constructor(
		private readonly network: RadioNetwork,
		central: SimulatedBleAdapter,
		peripheral: SimulatedBleAdapter,
	) {
		this.maxFrameLength = Math.min(central.mtu, peripheral.mtu) - ATT_HEADER_BYTES;
		this.throughput = new ThroughputLimit(network.profile.linkBytesPerSecond);
		this.centralConnection = new SimulatedConnection(this, central, peripheral.bleId);
		// A phone's address as a central need not be the one that it advertises.
		this.peripheralConnection = new SimulatedConnection(
			this,
			peripheral,
			`${central.bleId}-central`,
		);
	}

	getPeerConnection(connection: SimulatedConnection): SimulatedConnection {
		return connection === this.centralConnection
			? this.peripheralConnection
			: this.centralConnection;
	}

	transmitFrame(source: SimulatedConnection, frame: Uint8Array, onSent: () => void): void {
		const { clock } = this.network;
		const destination = this.getPeerConnection(source);
		const nowMs = clock.getMonotonicTimeMs();
		const endTimeMs = Math.max(
			this.throughput.reserveBytes(nowMs, frame.length),
			source.adapter.throughput.reserveBytes(nowMs, frame.length),
			destination.adapter.throughput.reserveBytes(nowMs, frame.length),
			this.network.getCellThroughput(source.adapter.position).reserveBytes(nowMs, frame.length),
		);
		source.adapter.bytesSent += frame.length;
		// Rounding down gains no throughput, because each limit keeps the exact time.
		clock.setTimer(Math.floor(endTimeMs - nowMs), onSent);

		const deliveryDelayMs = Math.ceil(endTimeMs - nowMs) + HOP_LATENCY_MS;
		this.lastDeliveryTimeMs = Math.max(this.lastDeliveryTimeMs, nowMs + deliveryDelayMs);
		clock.setTimer(deliveryDelayMs, () => {
			if (!this.isConnected) return;
			destination.adapter.bytesReceived += frame.length;
			destination.deliverEvent(frame);
		});
	}

	/** An orderly close by one side, which the other side learns of after the frames in flight. */
	closeFrom(source: SimulatedConnection): void {
		const { clock } = this.network;
		if (source === this.peripheralConnection && source.adapter.faults.isPeripheralCloseIgnored) {
			return;
		}
		const delayMs = Math.max(HOP_LATENCY_MS, this.lastDeliveryTimeMs - clock.getMonotonicTimeMs());
		clock.setTimer(delayMs, () => {
			if (this.isConnected) this.getPeerConnection(source).deliverEvent('close');
			this.isConnected = false;
		});
	}

	/** Loses the frames in flight, and notifies both sides. */
	disconnect(): void {
		if (!this.isConnected) return;
		this.isConnected = false;
		this.network.clock.setTimer(HOP_LATENCY_MS, () => {
			this.centralConnection.deliverEvent('close');
			this.peripheralConnection.deliverEvent('close');
		});
	}

	/** Loses every frame from now on, and notifies neither side. */
	disconnectSilently(): void {
		this.isConnected = false;
	}
}
