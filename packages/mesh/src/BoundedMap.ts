import type { Clock } from './environment';

export interface MapBounds {
	maxEntryCount: number;
	maxAgeMs: number;
}

/** A map whose entries expire, and which evicts its oldest entry when it is full. */
export class BoundedMap<Key, Value> {
	private readonly entries = new Map<Key, { value: Value; expiryTimeMs: number }>();

	constructor(
		private readonly clock: Pick<Clock, 'getMonotonicTimeMs'>,
		private readonly bounds: MapBounds,
	) {}

	get(key: Key): Value | undefined {
		const entry = this.entries.get(key);
		return entry && entry.expiryTimeMs > this.clock.getMonotonicTimeMs() ? entry.value : undefined;
	}

	set(key: Key, value: Value): void {
		const timeMs = this.clock.getMonotonicTimeMs();
		// Deleting first keeps the entries in the order of their expiry.
		this.entries.delete(key);
		this.entries.set(key, { value, expiryTimeMs: timeMs + this.bounds.maxAgeMs });
		for (const [oldestKey, { expiryTimeMs }] of this.entries) {
			if (expiryTimeMs > timeMs && this.entries.size <= this.bounds.maxEntryCount) break;
			this.entries.delete(oldestKey);
		}
	}

	delete(key: Key): void {
		this.entries.delete(key);
	}

	listValues(): Value[] {
		const timeMs = this.clock.getMonotonicTimeMs();
		return Array.from(this.entries.values())
			.filter(({ expiryTimeMs }) => expiryTimeMs > timeMs)
			.map(({ value }) => value);
	}
}
