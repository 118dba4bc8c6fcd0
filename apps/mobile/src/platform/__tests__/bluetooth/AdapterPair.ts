import type { BleAdapter, BleConnection } from '@hallvote/mesh';
import { VirtualClock } from '@hallvote/mesh/test/VirtualClock';

/** Longer than any one operation of either radio. */
const MAX_OPERATION_DURATION_MS = 3_000;

export interface TestPhone {
	adapter: BleAdapter;
	bleId: string;
}

/** Records a connection's frames as arrays, and its closure as 'close'. */
export function recordEvents(connection: BleConnection) {
	const events: (number[] | 'close')[] = [];
	connection.setListener({
		onFrame: (frame) => events.push([...frame]),
		onClose: () => events.push('close'),
	});
	return events;
}

/** Two phones in range of each other. */
export class AdapterPair<Phone extends TestPhone> {
	readonly clock = new VirtualClock(0);
	readonly inboundConnections: BleConnection[] = [];
	readonly central: Phone;
	readonly peripheral: Phone;

	constructor(createPhones: (clock: VirtualClock) => [Phone, Phone]) {
		[this.central, this.peripheral] = createPhones(this.clock);
	}

	/** Advances the clock until every operation has finished, and then returns `promise`. */
	async runUntilIdle<Result>(promise?: Promise<Result>) {
		promise?.catch(() => undefined);
		await this.clock.advanceTime(MAX_OPERATION_DURATION_MS);
		return promise as Promise<Result>;
	}

	async startAdvertising() {
		const { adapter } = this.peripheral;
		await adapter.openServer((connection) => this.inboundConnections.push(connection));
		await adapter.startAdvertising();
	}

	async scanForIds() {
		const bleIds = new Set<string>();
		await this.runUntilIdle(this.central.adapter.startScan(({ bleId }) => bleIds.add(bleId)));
		return [...bleIds];
	}

	async connect() {
		const outbound = await this.runUntilIdle(this.central.adapter.connect(this.peripheral.bleId));
		return { outbound, inbound: this.inboundConnections.at(-1)! };
	}
}
