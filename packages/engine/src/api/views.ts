import type { BluetoothState } from '@hallvote/mesh';
import type { Choice, Geofence, PollContent, Tally } from '@hallvote/protocol';

// Views are immutable and serialisable, and hold no secret and no voter hash.
// Their times are Unix milliseconds.

export interface AdminView {
	fingerprint: string;
	isCreator: boolean;
	isSelf: boolean;
	addedAt: number;
}

export interface GroupView {
	id: string;
	name: string;
	role: 'admin' | 'member';
	isRelayEnabled: boolean;
	joinedAt: number;
	/** A `data:` URI, once the icon is on this phone. */
	iconUri: string | null;
	geofence: Geofence | null;
	/** The creator first, then co-admins in the order in which they were added. */
	admins: AdminView[];
	/** What `verify-export` prints for this group. */
	creatorFingerprint: string;
	/** The fingerprint of the key in this phone's member code. */
	ownFingerprint: string;
	/** Null until an admin has issued voter credentials. */
	credentials: { validCount: number; voidedCount: number } | null;
	hasOwnCredential: boolean;
}

export interface DraftContent extends PollContent {
	isGeofenced: boolean;
	/** Applies only if credentials have been issued by the time that the poll opens. */
	requiresCredential: boolean;
}

/** A draft stays on the phone that wrote it. */
export interface DraftView extends DraftContent {
	id: string;
}

export type DeliveryState =
	| 'queued'
	| 'relayed'
	| 'seen'
	| 'counted'
	/** It is late. */
	| 'notCounted'
	/** A later vote with the same voter credential, from another phone, replaced it. */
	| 'superseded'
	/** The result is published, and its publisher's receipt has not arrived. */
	| 'unconfirmed';

export interface OwnVoteView {
	choice: Choice;
	delivery: DeliveryState;
	/** The number of neighbours that acknowledged the vote. */
	peerCount: number;
	/** If this vote is a late recast: the earlier choice that is confirmed as counted. */
	countedEarlierChoice: Choice | null;
}

export interface ResultView {
	tally: Tally;
	publishedAt: number;
}

export interface PollView extends PollContent {
	id: string;
	groupId: string;
	status: 'open' | 'closed';
	openedAt: number;
	closedAt: number | null;
	/** If false, warn before publishing: the opening admin's result takes precedence. */
	isOpenedBySelf: boolean;
	/** Voting needs a position if this is true and the group has a geofence. */
	isGeofenced: boolean;
	/** The valid credentials at opening, or null if the poll requires none. */
	credentialCount: number | null;
	/** `credentialTooNew`: the credential's issuer had issued none when the poll opened. */
	eligibility: 'eligible' | 'credentialMissing' | 'credentialVoided' | 'credentialTooNew';
	ownVote: OwnVoteView | null;
	result: ResultView | null;
}

/** The count on an admin's phone. Once a result is published, `tally` holds its counts. */
export interface TallyView {
	groupId: string;
	pollId: string;
	tally: Tally;
	lateVoteCount: number;
	/** When this phone last stored a vote for the poll, on its own clock. */
	lastVoteReceivedAt: number | null;
	/** New voters per minute of this phone's clock, oldest first. Minutes with none are omitted. */
	recentArrivals: { minuteStart: number; voterCount: number }[];
}

export interface ChatMessageView {
	id: string;
	groupId: string;
	authorShort: string;
	isOwn: boolean;
	text: string;
	/** On this phone's clock, because the author's clock can be wrong. */
	receivedAt: number;
}

export type RelayState = 'connected' | 'offline' | 'disabled';

export interface ConnectivityView {
	groupId: string;
	bluetooth: BluetoothState;
	isStalled: boolean;
	peers: { peerId: string; rssi: number }[];
	relay: RelayState;
	lastSyncAt: number | null;
}

export type EngineUpdate =
	| { type: 'groupChanged'; group: GroupView }
	| { type: 'groupRemoved'; groupId: string }
	| { type: 'draftsChanged'; groupId: string; drafts: DraftView[] }
	| { type: 'pollChanged'; poll: PollView }
	/** At most four times a second per poll. */
	| { type: 'tallyChanged'; tally: TallyView }
	| { type: 'connectivityChanged'; connectivity: ConnectivityView }
	/** Once per poll, after its `pollChanged`, when another admin's open poll first arrives. */
	| { type: 'pollOpened'; groupId: string; pollId: string }
	/** The credential that this phone holds is now known to be voided. */
	| { type: 'ownCredentialVoided' }
	/** The engine keeps no chat history. */
	| { type: 'chatMessageAdded'; message: ChatMessageView }
	/** While a meeting is active, the mesh and the relay keep running in the background. */
	| { type: 'meetingChanged'; isActive: boolean }
	/** A write that no user action was waiting for has failed. */
	| { type: 'storageFailed' };
