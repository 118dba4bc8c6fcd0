import type { Clock, ScanResult } from '@hallvote/mesh';
import { createSeededRandom, type SeededRandom } from '@hallvote/protocol/test/seededRandom';
import {
	CELL_BYTES_PER_SECOND,
	CELL_SIZE_METERS,
	computeRssi,
	DEFAULT_MTU_BYTES,
	getDistanceMeters,
	MAX_SCAN_REPORT_RESULT_COUNT,
	type Point,
	type RadioProfile,
} from './radioModel';
import { SimulatedBleAdapter } from './SimulatedBleAdapter';
import { SpatialGrid } from './SpatialGrid';
import { ThroughputLimit } from './ThroughputLimit';

export interface RadioNetworkOptions {
	clock: Clock;
	profile: RadioProfile;
	seed: number | string;
}

export interface AdapterOptions {
	position: Point;
	mtu?: number;
}

/** The space and the spectrum that all simulated phones share. */
export class RadioNetwork {
	readonly clock: Clock;
	readonly profile: RadioProfile;
	readonly random: SeededRandom;

	private readonly adaptersByBleId = new Map<string, SimulatedBleAdapter>();
	private readonly adapterGrid: SpatialGrid<SimulatedBleAdapter[]>;
	private readonly spectrumGrid = new SpatialGrid(
		CELL_SIZE_METERS,
		() => new ThroughputLimit(CELL_BYTES_PER_SECOND),
	);

	constructor({ clock, profile, seed }: RadioNetworkOptions) {
		this.clock = clock;
		this.profile = profile;
		this.random = createSeededRandom(`radio ${seed}`);
		this.adapterGrid = new SpatialGrid(profile.rangeMeters, () => []);
	}

	createAdapter({ position, mtu = DEFAULT_MTU_BYTES }: AdapterOptions): SimulatedBleAdapter {
		const adapter = new SimulatedBleAdapter(
			this,
			`ble-${this.adaptersByBleId.size}`,
			mtu,
			position,
		);
		this.adaptersByBleId.set(adapter.bleId, adapter);
		this.adapterGrid.getCell(position).push(adapter);
		return adapter;
	}

	/** The number of connection handles that apps hold. A working link has two. */
	getOpenConnectionCount(): number {
		const adapters = Array.from(this.adaptersByBleId.values());
		return adapters.reduce((count, adapter) => count + adapter.connections.size, 0);
	}

	getAdapter(bleId: string): SimulatedBleAdapter | undefined {
		return this.adaptersByBleId.get(bleId);
	}

	getCellThroughput(position: Point): ThroughputLimit {
		return this.spectrumGrid.getCell(position);
	}

	isInRange(left: SimulatedBleAdapter, right: SimulatedBleAdapter): boolean {
		return getDistanceMeters(left.position, right.position) <= this.profile.rangeMeters;
	}

	reindexAdapter(adapter: SimulatedBleAdapter, previousPosition: Point): void {
		const previousCell = this.adapterGrid.getCell(previousPosition);
		previousCell.splice(previousCell.indexOf(adapter), 1);
		this.adapterGrid.getCell(adapter.position).push(adapter);
	}

	/** Draws uniformly, without replacement, from the advertisers in range of `scanner`. */
	sampleAdvertisers(scanner: SimulatedBleAdapter): ScanResult[] {
		const cells = this.adapterGrid.listSurroundingCells(scanner.position);
		// `concat` copies in bulk, and is many times faster than `flat`.
		const remainingAdapters = ([] as SimulatedBleAdapter[]).concat(...cells);
		const results: ScanResult[] = [];
		while (results.length < MAX_SCAN_REPORT_RESULT_COUNT) {
			const adapter = this.removeRandomItem(remainingAdapters);
			if (!adapter) break;
			if (!this.isDiscoverable(adapter, scanner)) continue;
			const distanceMeters = getDistanceMeters(scanner.position, adapter.position);
			const rssi = computeRssi(distanceMeters, this.profile.rangeMeters);
			results.push({ bleId: adapter.bleId, rssi });
		}
		return results;
	}

	private isDiscoverable(adapter: SimulatedBleAdapter, scanner: SimulatedBleAdapter): boolean {
		return (
			adapter !== scanner &&
			adapter.isAdvertising &&
			this.isInRange(scanner, adapter) &&
			!scanner.faults.isAdvertiserHidden?.(adapter.bleId)
		);
	}

	private removeRandomItem<Item>(items: Item[]): Item | undefined {
		const index = Math.floor(this.random.getFraction() * items.length);
		const item = items[index];
		const lastItem = items.pop();
		if (lastItem && index < items.length) items[index] = lastItem;
		return item;
	}
}
