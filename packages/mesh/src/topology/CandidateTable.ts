import type { Hex } from '@hallvote/protocol';
import type { Environment } from '../environment';
import type { ScanResult } from '../transport/BleAdapter';
import { addJitter, selectRandomItem } from './random';

export const RSSI_FLOOR_DBM = -90;
export const MAX_CANDIDATE_COUNT = 128;
const INITIAL_BACKOFF_MS = 100;
const BACKOFF_FACTOR = 4;
export const MAX_BACKOFF_MS = 30_000;

interface AttemptRecord {
	failureCount: number;
	retryTimeMs: number;
	nodeId: Hex | undefined;
}

/** Sets `key` as the newest entry, and deletes the oldest one beyond `MAX_CANDIDATE_COUNT`. */
function setBoundedEntry<Value>(map: Map<string, Value>, key: string, value: Value): void {
	map.delete(key);
	map.set(key, value);
	if (map.size <= MAX_CANDIDATE_COUNT) return;
	const oldestKey = map.keys().next().value;
	if (oldestKey !== undefined) map.delete(oldestKey);
}

/** The advertisers of the latest scan, and the outcome of earlier connections to each. */
export class CandidateTable {
	private readonly scanResults = new Map<string, ScanResult>();
	private readonly attempts = new Map<string, AttemptRecord>();

	constructor(private readonly environment: Environment) {}

	/** Returns whether the advertiser is new in this scan. */
	addScanResult(result: ScanResult): boolean {
		const isNew = !this.scanResults.has(result.bleId);
		setBoundedEntry(this.scanResults, result.bleId, result);
		return isNew;
	}

	clearScanResults(): void {
		this.scanResults.clear();
	}

	clearAttempts(): void {
		this.attempts.clear();
	}

	recordSuccess(bleId: string, nodeId: Hex | undefined): void {
		setBoundedEntry(this.attempts, bleId, { failureCount: 0, retryTimeMs: 0, nodeId });
	}

	recordFailure(bleId: string, nodeId: Hex | undefined): void {
		const { clock, random } = this.environment;
		const previous = this.attempts.get(bleId);
		const failureCount = (previous?.failureCount ?? 0) + 1;
		const backoffMs = Math.min(
			INITIAL_BACKOFF_MS * BACKOFF_FACTOR ** (failureCount - 1),
			MAX_BACKOFF_MS,
		);
		setBoundedEntry(this.attempts, bleId, {
			failureCount,
			retryTimeMs: clock.getMonotonicTimeMs() + addJitter(backoffMs, random),
			nodeId: nodeId ?? previous?.nodeId,
		});
	}

	/**
	 * Selects at random, because the strongest signals are the nearest phones, whose links would
	 * cross a hall in many short hops. A signal below the floor is used only if there is no other.
	 */
	selectCandidate(isExcluded: (bleId: string, nodeId?: Hex) => boolean): ScanResult | undefined {
		const nowMs = this.environment.clock.getMonotonicTimeMs();
		const candidates = Array.from(this.scanResults.values()).filter(({ bleId }) => {
			const attempt = this.attempts.get(bleId);
			return (!attempt || attempt.retryTimeMs <= nowMs) && !isExcluded(bleId, attempt?.nodeId);
		});
		const strongCandidates = candidates.filter(({ rssi }) => rssi >= RSSI_FLOOR_DBM);
		const pool = strongCandidates.length > 0 ? strongCandidates : candidates;
		return selectRandomItem(pool, this.environment.random);
	}
}
