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
	/** Each cell lists the adapters in it and in the eight cells around it, in no order. */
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
		this.indexAdapter(adapter);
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
		for (const cell of this.adapterGrid.listSurroundingCells(previousPosition)) {
			cell.splice(cell.indexOf(adapter), 1);
		}
		this.indexAdapter(adapter);
	}

	/** Draws uniformly, without replacement, from the advertisers in range of `scanner`. */
	sampleAdvertisers(scanner: SimulatedBleAdapter): ScanResult[] {
		const results: ScanResult[] = [];
		for (const adapter of this.shuffleLazily(this.adapterGrid.getCell(scanner.position))) {
			if (!this.isDiscoverable(adapter, scanner)) continue;
			const distanceMeters = getDistanceMeters(scanner.position, adapter.position);
			const rssi = computeRssi(distanceMeters, this.profile.rangeMeters);
			results.push({ bleId: adapter.bleId, rssi });
			if (results.length === MAX_SCAN_REPORT_RESULT_COUNT) break;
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

	private indexAdapter(adapter: SimulatedBleAdapter): void {
		for (const cell of this.adapterGrid.listSurroundingCells(adapter.position)) cell.push(adapter);
	}

	/** A Fisher-Yates shuffle in place, which goes only as far as the caller reads. */
	private *shuffleLazily<Item>(items: Item[]): Generator<Item> {
		for (let index = 0; index < items.length; index++) {
			const swapIndex = index + Math.floor(this.random.getFraction() * (items.length - index));
			const item = items[swapIndex] as Item;
			items[swapIndex] = items[index] as Item;
			items[index] = item;
			yield item;
		}
	}
}
