import {
	type Envelope,
	EnvelopeCodec,
	type EnvelopeError,
	type GetRandomBytes,
	type GroupKeys,
	type SignatureVerifier,
	toBase64,
	type VerifiedEvent,
} from '@hallvote/protocol';

export type EnvelopeCache = Map<string, Promise<VerifiedEvent | EnvelopeError>>;

/**
 * Lets the phones of one group decrypt and verify each envelope once between them. The key is the
 * whole envelope, so an altered copy is still rejected.
 */
export class CachingEnvelopeCodec extends EnvelopeCodec {
	constructor(
		groupKeys: GroupKeys,
		getRandomBytes: GetRandomBytes,
		private readonly cache: EnvelopeCache,
	) {
		super(groupKeys, getRandomBytes);
	}

	override verifyEnvelope(
		verifier: SignatureVerifier,
		envelope: Envelope,
	): Promise<VerifiedEvent | EnvelopeError> {
		const cacheKey = `${envelope.type} ${toBase64(envelope.body)}`;
		const result = this.cache.get(cacheKey) ?? super.verifyEnvelope(verifier, envelope);
		this.cache.set(cacheKey, result);
		return result;
	}
}
