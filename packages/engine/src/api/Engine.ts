import type { ExportSource } from '@hallvote/formats';
import type { Unsubscribe } from '@hallvote/mesh';
import {
	type Choice,
	ENCRYPTION_OVERHEAD_BYTES,
	type Geofence,
	MAX_ENCRYPTED_ICON_BYTES,
	type Position,
} from '@hallvote/protocol';
import type { DraftContent, EngineUpdate } from './views';

export const MAX_ICON_BYTES: number = MAX_ENCRYPTED_ICON_BYTES - ENCRYPTION_OVERHEAD_BYTES;

/** Receives the completed share of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface CreateGroupOptions {
	name: string;
	isRelayEnabled: boolean;
	/** A JPEG or PNG file of at most `MAX_ICON_BYTES`. It requires the relay. */
	icon?: Uint8Array;
}

export interface JoinResult {
	groupId: string;
	outcome: 'joined' | 'alreadyJoined' | 'credentialAdded' | 'credentialVoided';
}

/** Credentials that exist only in memory, and do not count toward turnout until they are recorded. */
export interface CredentialBatch {
	/** One `hallvote://join` link per credential. */
	links: string[];
	/** Publishes the size of the batch. Call it before any link leaves the phone. Idempotent. */
	recordIssuance(): Promise<void>;
}

/**
 * The use cases of one phone. A method resolves after its change is stored and its updates are
 * emitted, and fails with an `EngineError` if it changed nothing.
 */
export interface Engine {
	/** Emits the current state to `listener` synchronously, and then every change. */
	subscribe(listener: (update: EngineUpdate) => void): Unsubscribe;
	/** The engine starts in the foreground. Returning to the foreground resynchronises. */
	setForeground(isForeground: boolean): void;
	/** Stops the mesh, the relay and every timer, and waits for outstanding writes. */
	stop(): Promise<void>;

	/** Returns the group id. */
	createGroup(options: CreateGroupOptions): Promise<string>;
	/**
	 * Takes an invite or a voter credential link. If this phone holds a different credential, fails
	 * with `credentialAlreadyHeld` unless `replaceCredential` is set. A credential that is known to be
	 * voided never replaces another.
	 */
	joinGroup(link: string, options?: { replaceCredential: boolean }): Promise<JoinResult>;
	leaveGroup(groupId: string): Promise<void>;
	getInviteLink(groupId: string): string;
	getMemberCode(groupId: string): string;

	/** `position` is required in a geofenced poll. It is neither stored nor sent. */
	castVote(groupId: string, pollId: string, choice: Choice, position?: Position): Promise<void>;
	sendChatMessage(groupId: string, text: string): void;
	/** The time until `sendChatMessage` stops failing with `chatRateLimited`, or 0. */
	getChatDelayMs(groupId: string): number;

	// The remaining methods require the admin role.

	setGroupIcon(groupId: string, icon: Uint8Array | null): Promise<void>;
	setGeofence(groupId: string, geofence: Geofence | null): Promise<void>;
	/** Throws what `addAdmin` would. Returns the fingerprint to show in the confirmation. */
	validateMemberCode(groupId: string, memberCode: string): string;
	addAdmin(groupId: string, memberCode: string): Promise<void>;

	/** Creates all of the drafts, in order, or none. Returns their ids. */
	createDrafts(groupId: string, contents: readonly DraftContent[]): Promise<string[]>;
	updateDraft(groupId: string, draftId: string, content: DraftContent): Promise<void>;
	deleteDraft(groupId: string, draftId: string): Promise<void>;
	/** Replaces the draft with an open poll. Returns the poll id, which differs from `draftId`. */
	openPoll(groupId: string, draftId: string): Promise<string>;
	closePoll(groupId: string, pollId: string): Promise<void>;
	publishResult(groupId: string, pollId: string): Promise<void>;
	getExportSource(
		groupId: string,
		pollIds: readonly string[],
		onProgress?: ProgressListener,
	): Promise<ExportSource>;

	createCredentialBatch(
		groupId: string,
		credentialCount: number,
		onProgress?: ProgressListener,
	): Promise<CredentialBatch>;
	/** Voids the credential in `link` for the polls that open from now on. */
	voidCredential(groupId: string, link: string): Promise<void>;
}
