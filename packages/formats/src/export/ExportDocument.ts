import type {
	Choice,
	ControlEventType,
	Hex,
	MajorityRule,
	Outcome,
	WriteInCount,
} from '@hallvote/protocol';

export const EXPORT_FORMAT_VERSION = 1;

// Fields whose names end in `At` are ISO 8601 times in UTC.

export interface ExportedPoll {
	id: string;
	title: string;
	status: 'provisional' | 'published';
	options: { id: string; label: string; count: number }[];
	writeIns: WriteInCount[];
	abstainCount: number;
	voterCount: number;
	lateVoteCount: number;
	outcome: Outcome['kind'];
	/** The option or write-in that has the required majority. */
	winner: string | null;
	majorityRule: MajorityRule;
	majorityBase: 'votesWithoutAbstentions';
	majorityBaseCount: number;
	quorum: number | null;
	/** The valid voter credentials at opening, or null if the poll requires none. */
	credentialCount: number | null;
	/** `voterCount` as a percentage of `credentialCount`. */
	turnoutPercent: number | null;
	allowWriteIn: boolean;
	allowAbstain: boolean;
	openedAt: string;
	closedAt: string | null;
	publishedAt: string | null;
}

export interface ExportedVote extends Choice {
	pollId: string;
	voterHash: Hex;
	seq: number;
	ts: number;
	sig: Hex;
	pubKey: Hex;
	status: 'counted' | 'late';
	/** The issuer's signature over `pubKey`, in a poll that requires a voter credential. */
	credentialSig: Hex | null;
}

export interface ExportedAdminEvent {
	type: ControlEventType;
	pubKey: Hex;
	sig: Hex;
	payload: Hex;
}

/** The JSON export. The CSV and Excel exports hold the same values as tables. */
export interface ExportDocument {
	formatVersion: typeof EXPORT_FORMAT_VERSION;
	exportedAt: string;
	group: { id: string; name: string; creatorKey: Hex; creatorFingerprint: string };
	polls: ExportedPoll[];
	adminEvents: ExportedAdminEvent[];
	votes: ExportedVote[];
}
