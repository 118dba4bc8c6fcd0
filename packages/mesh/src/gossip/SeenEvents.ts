import { type Envelope, NONCE_BYTES, toHex, type VerifiedEvent } from '@hallvote/protocol';
import { BoundedMap } from '../BoundedMap';
import type { Clock } from '../environment';

export const SEEN_EVENT_BOUNDS = { maxEntryCount: 10_000, maxAgeMs: 24 * 60 * 60 * 1_000 };

/** Copies of one event arrive within seconds of each other, and bodies are larger than ids. */
const SEEN_ENVELOPE_BOUNDS = { maxEntryCount: 1_000, maxAgeMs: 60_000 };

function getNonce({ body }: Envelope): string {
	return toHex(body.subarray(0, NONCE_BYTES));
}

/** The verified events that this phone has already handled. */
export class SeenEvents {
	private readonly eventIds: BoundedMap<string, true>;
	private readonly envelopesByNonce: BoundedMap<string, Envelope>;

	constructor(clock: Clock) {
		this.eventIds = new BoundedMap(clock, SEEN_EVENT_BOUNDS);
		this.envelopesByNonce = new BoundedMap(clock, SEEN_ENVELOPE_BOUNDS);
	}

	/**
	 * Recognises an exact copy without decrypting it. It compares the whole body, because a member
	 * can give a different event the same nonce and authentication tag.
	 */
	hasEnvelope(envelope: Envelope): boolean {
		const seen = this.envelopesByNonce.get(getNonce(envelope));
		return (
			seen?.type === envelope.type &&
			seen.body.length === envelope.body.length &&
			seen.body.every((byte, index) => byte === envelope.body[index])
		);
	}

	/** Returns false if the event's id has been seen before, in any envelope. */
	addEvent({ id, envelope }: VerifiedEvent): boolean {
		this.envelopesByNonce.set(getNonce(envelope), envelope);
		if (this.eventIds.get(id)) return false;
		this.eventIds.set(id, true);
		return true;
	}
}
