import type { ControlEventType, Hex, Poll, SignedEvent, Tally, Vote } from '@hallvote/protocol';

export interface ExportSourcePoll {
	poll: Poll;
	/** The count of `countedVotes`, with every write-in. */
	tally: Tally;
	countedVotes: Vote[];
	lateVotes: Vote[];
}

/** Everything that an export is written from. */
export interface ExportSource {
	group: { id: string; name: string; creatorKey: Hex };
	exportedAt: number;
	/** The signed admin events that prove each poll's wording, close and result. */
	proofEvents: SignedEvent<ControlEventType>[];
	polls: ExportSourcePoll[];
}
