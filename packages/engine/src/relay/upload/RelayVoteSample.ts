import { type Envelope, toBase64 } from '@hallvote/protocol';
import type { ConnectionContext } from '../ConnectionContext';
import { decodeEnvelope } from '../transport/wireFormat';

/** About 500 votes. Without a bound, each of 10,000 members could download 10,000 votes. */
const MAX_SAMPLE_BYTES = 80_000;

/**
 * The first votes that the relay stored after the latest control event. They are the ones that
 * gossip has carried to the most phones, each of which would otherwise upload them.
 */
export class RelayVoteSample {
	private readonly bodies = new Set<string>();
	private byteCount = 0;
	private startCursor = 0;
	private since = 0;

	constructor(private readonly connection: ConnectionContext) {}

	async downloadNewVotes(): Promise<void> {
		const { api, progress } = this.connection;
		const controlCursor = progress.record.cursors.control.since;
		if (controlCursor !== this.startCursor) this.restartAt(controlCursor);
		if (this.byteCount >= MAX_SAMPLE_BYTES) return;

		const { events, nextSince } = await api.getEvents(['vote'], this.since);
		this.since = nextSince;
		for (const { body } of events.flatMap((event) => decodeEnvelope(event, ['vote']) ?? [])) {
			this.bodies.add(toBase64(body));
			this.byteCount += body.length;
		}
	}

	hasEnvelope({ body }: Envelope): boolean {
		return this.bodies.has(toBase64(body));
	}

	private restartAt(cursor: number): void {
		this.bodies.clear();
		this.byteCount = 0;
		this.startCursor = cursor;
		this.since = cursor;
	}
}
