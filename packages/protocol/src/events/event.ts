import type { Hex } from '../encoding/bytes';
import type { Geofence } from '../geofence/geofence';
import type { PollDefinition, PollResult } from '../polls/poll';
import type { VotePayload } from '../polls/vote';
import type { VoteStatus } from '../polls/VoteCounter';

/** Signed by an admin and stored by every phone. Together they define the state of a group. */
export const CONTROL_EVENT_TYPES = [
	'group.update',
	'admin.add',
	'credential.update',
	'poll.upsert',
	'poll.state',
	'poll.result',
] as const;

/** The index of a type in this list is its code on the mesh, so the order is part of the format. */
export const EVENT_TYPES = [
	...CONTROL_EVENT_TYPES,
	'vote',
	'vote.receipt',
	'chat',
	'beacon',
] as const;

export type ControlEventType = (typeof CONTROL_EVENT_TYPES)[number];
export type EventType = (typeof EVENT_TYPES)[number];

export interface GroupSettings {
	version: number;
	name: string;
	createdAt: number;
	geofence: Geofence | null;
	/** SHA-256 of the encrypted icon on the relay. */
	iconHash: Hex | null;
}

/** The settings that an admin can change after the group is created. */
export const EDITABLE_SETTINGS = ['geofence', 'iconHash'] as const;

export type EditableSetting = (typeof EDITABLE_SETTINGS)[number];

export interface BeaconFlags {
	isCongested: boolean;
	isLargeGroup: boolean;
}

export interface EventPayloads {
	/** With `changedSetting`, only that setting applies. Without it, all of them do. */
	'group.update': GroupSettings & { changedSetting?: EditableSetting };
	'admin.add': { adminKey: Hex; timestamp: number };
	/** The salt keeps two batches of equal size from being one event. */
	'credential.update': { issuedCount: number; voidedKeyPrefixes: Hex[]; salt: Hex };
	'poll.upsert': PollDefinition;
	'poll.state': { pollId: string; status: 'open' | 'closed'; timestamp: number };
	'poll.result': PollResult;
	vote: VotePayload;
	/** Vote id prefixes (see `getVoteIdPrefix`), by the status that the signing admin gave them. */
	'vote.receipt': Record<VoteStatus, Hex[]>;
	chat: { text: string; timestamp: number };
	beacon: BeaconFlags & { sequenceNumber: number; timestamp: number };
}

/** An event as it is sent and stored. `body` is the nonce followed by the ciphertext. */
export interface Envelope {
	type: EventType;
	body: Uint8Array;
}

export interface SignedEventOf<Type extends EventType> {
	type: Type;
	authorKey: Hex;
	signature: Hex;
	payload: EventPayloads[Type];
	/** The MessagePack encoding of `payload`, exactly as its author wrote it. */
	payloadBytes: Uint8Array;
}

export interface VerifiedEventOf<Type extends EventType> extends SignedEventOf<Type> {
	id: string;
	envelope: Envelope;
}

/** The plaintext of an event, as a union discriminated by `type`. */
export type SignedEvent<Types extends EventType = EventType> = {
	[Type in Types]: SignedEventOf<Type>;
}[Types];

/** An event that decrypts and is correctly signed. Its author's authority is checked separately. */
export type VerifiedEvent<Types extends EventType = EventType> = {
	[Type in Types]: VerifiedEventOf<Type>;
}[Types];

export function isControlEvent<Event extends { type: EventType }>(
	event: Event,
): event is Event & { type: ControlEventType } {
	return (CONTROL_EVENT_TYPES as readonly EventType[]).includes(event.type);
}
