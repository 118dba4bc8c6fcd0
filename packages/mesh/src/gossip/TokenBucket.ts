import type { Clock } from '../environment';

export interface TokenBucketLimits {
	capacity: number;
	refillIntervalMs: number;
}

export class TokenBucket {
	private tokenCount: number;
	private refillTimeMs: number;

	constructor(
		private readonly clock: Clock,
		private readonly limits: TokenBucketLimits,
	) {
		this.tokenCount = limits.capacity;
		this.refillTimeMs = clock.getMonotonicTimeMs();
	}

	/** Returns false, and takes nothing, if the bucket holds fewer than `count` tokens. */
	takeTokens(count: number): boolean {
		const timeMs = this.clock.getMonotonicTimeMs();
		const refillCount = (timeMs - this.refillTimeMs) / this.limits.refillIntervalMs;
		this.tokenCount = Math.min(this.limits.capacity, this.tokenCount + refillCount);
		this.refillTimeMs = timeMs;
		if (this.tokenCount < count) return false;
		this.tokenCount -= count;
		return true;
	}
}
