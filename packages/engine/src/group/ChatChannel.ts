import { BoundedMap, type ReceiveResult, TokenBucket } from '@hallvote/mesh';
import {
	computeAuthorShort,
	countCodePoints,
	type Hex,
	MAX_CHAT_TEXT_LENGTH,
	sanitizeText,
	type VerifiedEvent,
} from '@hallvote/protocol';
import { EngineError } from '../api/EngineError';
import type { ConnectivityPublisher } from './ConnectivityPublisher';
import type { GroupContext } from './GroupContext';

const MIN_CHAT_INTERVAL_MS = 3_000;

/** Messages that were sent at the allowed rate can still arrive together. */
const AUTHOR_RATE_LIMITS = { capacity: 5, refillIntervalMs: MIN_CHAT_INTERVAL_MS };
const MEMORY_BOUNDS = { maxEntryCount: 2_000, maxAgeMs: 24 * 60 * 60 * 1_000 };

/** Chat is neither stored nor sent to the relay. */
export class ChatChannel {
	private readonly seenMessageIds: BoundedMap<string, true>;
	private readonly bucketsByAuthor: BoundedMap<Hex, TokenBucket>;
	private lastSendTimeMs = -Infinity;

	constructor(
		private readonly context: GroupContext,
		private readonly connectivity: ConnectivityPublisher,
	) {
		this.seenMessageIds = new BoundedMap(context.engine.clock, MEMORY_BOUNDS);
		this.bucketsByAuthor = new BoundedMap(context.engine.clock, MEMORY_BOUNDS);
	}

	getSendDelayMs(): number {
		const elapsedMs = this.context.engine.clock.getMonotonicTimeMs() - this.lastSendTimeMs;
		return Math.max(0, Math.ceil(MIN_CHAT_INTERVAL_MS - elapsedMs));
	}

	sendMessage(rawText: string): void {
		const { codec, engine, groupId, secrets } = this.context;
		const text = sanitizeText(rawText);
		const length = countCodePoints(text);
		if (length < 1 || length > MAX_CHAT_TEXT_LENGTH) {
			throw new EngineError(
				'chatTextInvalid',
				`text length is ${length}, expected 1 to ${MAX_CHAT_TEXT_LENGTH}`,
			);
		}
		if (this.connectivity.buildView().peers.length === 0) {
			throw new EngineError('chatNoPeers', `No peer is connected for groupId ${groupId}`);
		}
		const delayMs = this.getSendDelayMs();
		if (delayMs > 0)
			throw new EngineError('chatRateLimited', `The next message is allowed in ${delayMs} ms`);

		this.lastSendTimeMs = engine.clock.getMonotonicTimeMs();
		const timestamp = engine.clock.getUnixTimeMs();
		const event = codec.createEvent(secrets.chatKeyPair, 'chat', { text, timestamp });
		this.publishMessage(event);
		engine.mesh.publishEvent(groupId, event);
	}

	receiveMessage(event: VerifiedEvent<'chat'>): ReceiveResult {
		if (this.seenMessageIds.get(event.id)) return { status: 'duplicate', event };
		const bucket =
			this.bucketsByAuthor.get(event.authorKey) ??
			new TokenBucket(this.context.engine.clock, AUTHOR_RATE_LIMITS);
		this.bucketsByAuthor.set(event.authorKey, bucket);
		if (!bucket.takeTokens(1)) return { status: 'rejected', reason: 'rateLimited' };
		this.publishMessage(event);
		return { status: 'accepted', event };
	}

	private publishMessage({ id, authorKey, payload }: VerifiedEvent<'chat'>): void {
		const { engine, groupId, secrets } = this.context;
		this.seenMessageIds.set(id, true);
		this.context.recordMeetingActivity();
		this.context.emitUpdate({
			type: 'chatMessageAdded',
			message: {
				id,
				groupId,
				authorShort: computeAuthorShort(authorKey),
				isOwn: authorKey === secrets.chatKeyPair.publicKey,
				text: payload.text,
				receivedAt: engine.clock.getUnixTimeMs(),
			},
		});
	}
}
