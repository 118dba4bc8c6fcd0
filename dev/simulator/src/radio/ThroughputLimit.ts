/** A resource that transmits bytes at a fixed rate, first come, first served. */
export class ThroughputLimit {
	private idleTimeMs = 0;

	constructor(private readonly bytesPerSecond: number) {}

	/** Returns the time at which the last of `byteCount` bytes has passed. */
	reserveBytes(nowMs: number, byteCount: number): number {
		this.idleTimeMs = Math.max(nowMs, this.idleTimeMs) + (byteCount * 1_000) / this.bytesPerSecond;
		return this.idleTimeMs;
	}
}
