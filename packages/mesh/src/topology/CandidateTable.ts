import type { Hex } from '@hallvote/protocol';
import { BoundedMap } from '../BoundedMap';
import type { Environment } from '../environment';
import type { ScanResult } from '../transport/BleAdapter';
import { preferItems } from './preferItems';
import { addJitter, selectRandomItem } from './random';

export const RSSI_FLOOR_DBM = -90;
export const MAX_CANDIDATE_COUNT = 128;
const ATTEMPT_BOUNDS = { maxEntryCount: MAX_CANDIDATE_COUNT, maxAgeMs: Infinity };

// The first retry is prompt, because a phone may have only one neighbour.
const INITIAL_BACKOFF_MS = 100;
const BACKOFF_FACTOR = 4;
export const MAX_BACKOFF_MS = 30_000;

interface AttemptRecord {
	failureCount: number;
	retryTimeMs: number;
	nodeId: Hex | undefined;
}

/** The advertisers of the latest scan, and the outcome of earlier connections to each. */
export class CandidateTable {
	private scanResults = new Map<string, ScanResult>();
	private previousScanResults = this.scanResults;
	private attempts: BoundedMap<string, AttemptRecord>;

	constructor(private readonly environment: Environment) {
		this.attempts = new BoundedMap(environment.clock, ATTEMPT_BOUNDS);
	}

	/** Returns whether the result added a candidate. */
	addScanResult(result: ScanResult): boolean {
		const previousCount = this.scanResults.size;
		if (previousCount < MAX_CANDIDATE_COUNT) this.scanResults.set(result.bleId, result);
		return this.scanResults.size > previousCount;
	}

	handleScanStart(): void {
		this.previousScanResults = this.scanResults;
		this.scanResults = new Map();
	}

	clearAttempts(): void {
		this.attempts = new BoundedMap(this.environment.clock, ATTEMPT_BOUNDS);
	}

	recordSuccess(bleId: string, nodeId: Hex | undefined): void {
		this.attempts.set(bleId, { failureCount: 0, retryTimeMs: 0, nodeId });
	}

	recordFailure(bleId: string, nodeId: Hex | undefined): void {
		const { clock, random } = this.environment;
		const previous = this.attempts.get(bleId);
		const failureCount = previous?.failureCount ?? 0;
		const backoffMs = Math.min(INITIAL_BACKOFF_MS * BACKOFF_FACTOR ** failureCount, MAX_BACKOFF_MS);
		this.attempts.set(bleId, {
			failureCount: failureCount + 1,
			retryTimeMs: clock.getMonotonicTimeMs() + addJitter(backoffMs, random),
			nodeId: nodeId ?? previous?.nodeId,
		});
	}

	/**
	 * Selects at random, because the strongest signals are the nearest phones, whose links would
	 * cross a hall in many short hops.
	 */
	selectCandidate(isExcluded: (bleId: string, nodeId?: Hex) => boolean): ScanResult | undefined {
		const nowMs = this.environment.clock.getMonotonicTimeMs();
		const candidates = Array.from(this.scanResults.values()).filter(({ bleId }) => {
			const attempt = this.attempts.get(bleId);
			return (!attempt || attempt.retryTimeMs <= nowMs) && !isExcluded(bleId, attempt?.nodeId);
		});
		const strongCandidates = preferItems(candidates, ({ rssi }) => rssi >= RSSI_FLOOR_DBM);
		// A phone that has just come into range is the most likely to need a link.
		const newCandidates = preferItems(
			strongCandidates,
			({ bleId }) => !this.previousScanResults.has(bleId),
		);
		return selectRandomItem(newCandidates, this.environment.random);
	}
}
