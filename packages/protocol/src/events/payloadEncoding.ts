import { sha256 } from '@noble/hashes/sha2.js';
import { decodeMessagePack, encodeMessagePack } from '../encoding/schemas';
import { formatUuidV8 } from '../encoding/uuid';
import {
	adminAddCodec,
	beaconCodec,
	chatCodec,
	credentialUpdateCodec,
	groupUpdateCodec,
} from './codecs/groupCodecs';
import type { PayloadCodec } from './codecs/PayloadCodec';
import { pollResultCodec, pollStateCodec, pollUpsertCodec } from './codecs/pollCodecs';
import { voteCodec, voteReceiptCodec } from './codecs/voteCodecs';
import type { EventPayloads, EventType, SignedEvent } from './event';

const CODECS: { [Type in EventType]: PayloadCodec<Type> } = {
	'group.update': groupUpdateCodec,
	'admin.add': adminAddCodec,
	'credential.update': credentialUpdateCodec,
	'poll.upsert': pollUpsertCodec,
	'poll.state': pollStateCodec,
	'poll.result': pollResultCodec,
	vote: voteCodec,
	'vote.receipt': voteReceiptCodec,
	chat: chatCodec,
	beacon: beaconCodec,
};

export function encodePayload<Type extends EventType>(
	type: Type,
	payload: EventPayloads[Type],
): Uint8Array {
	return encodeMessagePack(CODECS[type].toFields(payload));
}

/** Returns undefined if `payloadBytes` is not a well-formed payload of `type`. */
export function decodePayload<Type extends EventType>(
	type: Type,
	payloadBytes: Uint8Array,
): EventPayloads[Type] | undefined {
	return decodeMessagePack(CODECS[type].schema, payloadBytes);
}

/** The id is a hash of the definition, so a poll's wording cannot change under its votes. */
export function computePollId(event: SignedEvent<'poll.upsert'>): string {
	return formatUuidV8(sha256(event.payloadBytes));
}
