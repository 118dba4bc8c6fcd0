import type { CancelTimer, Environment } from '../environment';
import type { Link } from '../link/Link';
import type { BleAdapter, ScanResult } from '../transport/BleAdapter';
import { CandidateTable } from './CandidateTable';
import { connectWithTimeout } from './connectWithTimeout';
import type { LinkTable } from './LinkTable';
import { addJitter } from './random';
import { ScanScheduler } from './ScanScheduler';

/** Scan results accumulate for this long, so that the first advertiser is not always selected. */
const UPDATE_DELAY_MS = 200;

/**
 * A phone that needs no link still connects this often, and keeps the link only if the peer
 * requires it. That is how a phone that cannot scan enters a room whose outbound slots are full.
 */
export const PROBE_INTERVAL_MS = 30_000;
/** A probe that has found no candidate within this time is skipped. */
const PROBE_SCAN_DURATION_MS = 4_000;

interface ConnectionAttempt {
	bleId: string;
	abort: () => void;
	/** Set during the handshake. */
	link?: Link;
}

/** The central role: scans while a link is needed, and connects to one candidate at a time. */
export class Connector {
	private readonly candidates: CandidateTable;
	private readonly scanScheduler: ScanScheduler;
	private attempt?: ConnectionAttempt;
	private cancelUpdateTimer?: CancelTimer;
	private probeTimeMs = 0;

	constructor(
		private readonly adapter: BleAdapter,
		private readonly environment: Environment,
		private readonly links: LinkTable,
	) {
		this.candidates = new CandidateTable(environment);
		this.scanScheduler = new ScanScheduler(adapter, environment, {
			onScanStart: () => this.candidates.handleScanStart(),
			onScanResult: (result) => {
				const isNew = this.candidates.addScanResult(result);
				if (isNew) this.scheduleUpdate();
			},
		});
	}

	/** Call it periodically while the radio is in use. */
	update(): void {
		const nowMs = this.environment.clock.getMonotonicTimeMs();
		if (nowMs >= this.probeTimeMs + PROBE_SCAN_DURATION_MS) this.postponeProbe();
		if (!this.links.isOutboundLinkNeeded() && nowMs < this.probeTimeMs) {
			this.scanScheduler.stopScan();
			return;
		}
		this.scanScheduler.requestScan();
		if (this.attempt) return;
		const candidate = this.candidates.selectCandidate((bleId, nodeId) =>
			this.links.isLinked(bleId, nodeId),
		);
		if (candidate) this.connectToCandidate(candidate);
	}

	/** Call it when any link is established or has closed. */
	handleLinkChange(link: Link): void {
		if (this.attempt?.link === link) this.finishAttempt(this.attempt);
		this.scheduleUpdate();
	}

	/** A phone that shared no group may share one now. */
	resetBackoff(): void {
		this.candidates.clearAttempts();
	}

	stop(): void {
		this.attempt?.abort();
		this.attempt = undefined;
		this.cancelUpdateTimer?.();
		this.cancelUpdateTimer = undefined;
		this.scanScheduler.stopScan();
	}

	private connectToCandidate({ bleId, rssi }: ScanResult): void {
		this.postponeProbe();
		const attempt: ConnectionAttempt = {
			bleId,
			abort: connectWithTimeout(this.adapter, this.environment.clock, bleId, (connection) => {
				if (connection) {
					attempt.link = this.links.createLink(connection, 'central', rssi);
					attempt.link.start();
				} else {
					this.finishAttempt(attempt);
					this.scheduleUpdate();
				}
			}),
		};
		this.attempt = attempt;
	}

	private finishAttempt({ bleId, link }: ConnectionAttempt): void {
		this.attempt = undefined;
		if (link?.isEstablished) this.candidates.recordSuccess(bleId, link.getPeerNodeId());
		else this.candidates.recordFailure(bleId, link?.getPeerNodeId());
	}

	private postponeProbe(): void {
		const { clock, random } = this.environment;
		this.probeTimeMs = clock.getMonotonicTimeMs() + addJitter(PROBE_INTERVAL_MS, random);
	}

	private scheduleUpdate(): void {
		const { clock, random } = this.environment;
		this.cancelUpdateTimer ??= clock.setTimer(addJitter(UPDATE_DELAY_MS, random), () => {
			this.cancelUpdateTimer = undefined;
			this.update();
		});
	}
}
