import { computeSha256, deriveKey } from '../crypto/hashing';
import { createKeyPair, type KeyPair } from '../crypto/keyPair';
import { concatBytes, fromHex, type Hex } from '../encoding/bytes';
import { parseUuid } from '../encoding/uuid';
import type { GroupKeys } from './groupKeys';

const AUTHOR_SHORT_LENGTH = 6;
const FINGERPRINT_LENGTH = 24;

/** Deterministic, so that a phone that leaves and rejoins is the same voter. */
export function deriveVoterKeyPair(deviceSeed: Hex, groupKeys: GroupKeys): KeyPair {
	const salt = concatBytes(groupKeys.inviteKey, parseUuid(groupKeys.groupId));
	return createKeyPair(deriveKey(fromHex(deviceSeed), salt, 'voter-key'));
}

export function computeVoterHash(groupId: string, voterKey: Hex): Hex {
	return computeSha256(concatBytes(parseUuid(groupId), fromHex(voterKey)));
}

/** The tag beside a chat message. `chatKey` is unrelated to the author's voter key. */
export function computeAuthorShort(chatKey: Hex): string {
	return computeSha256(fromHex(chatKey)).slice(0, AUTHOR_SHORT_LENGTH);
}

/** The first 96 bits of the key's SHA-256, in upper-case blocks of four for reading aloud. */
export function formatKeyFingerprint(publicKey: Hex): string {
	const digits = computeSha256(fromHex(publicKey)).slice(0, FINGERPRINT_LENGTH).toUpperCase();
	return digits.replace(/.{4}/g, '$& ').trim();
}
