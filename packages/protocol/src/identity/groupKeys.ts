import { sha256 } from '@noble/hashes/sha2.js';
import { deriveKey } from '../crypto/hashing';
import { concatBytes, fromHex, type Hex, toHex } from '../encoding/bytes';
import { formatUuidV8 } from '../encoding/uuid';

/** The values that are fixed when a group is created. The group id commits to all three. */
export interface GroupParameters {
	inviteKey: Hex;
	creatorKey: Hex;
	isRelayEnabled: boolean;
}

export interface GroupKeys {
	groupId: string;
	/** Encrypts event bodies and the icon. */
	inviteKey: Uint8Array;
	/** The bearer token for the relay. Its hash is the group id. */
	relayToken: Hex;
	/** Proves membership in the Bluetooth handshake. The relay cannot derive it. */
	linkKey: Uint8Array;
}

export function deriveGroupKeys(parameters: GroupParameters): GroupKeys {
	const inviteKey = fromHex(parameters.inviteKey);
	const relayFlag = Uint8Array.of(parameters.isRelayEnabled ? 1 : 0);
	const salt = concatBytes(fromHex(parameters.creatorKey), relayFlag);
	const relayToken = deriveKey(inviteKey, salt, 'relay-token');
	return {
		groupId: formatUuidV8(sha256(relayToken)),
		inviteKey,
		relayToken: toHex(relayToken),
		linkKey: deriveKey(inviteKey, salt, 'link-key'),
	};
}
