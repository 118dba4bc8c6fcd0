import type { Hex } from '../encoding/bytes';
import type { CredentialPolicy } from '../identity/voterCredential';

export const POLL_SALT_BYTES = 8;
export const MAJORITY_RULES = ['plurality', 'simpleMajority', 'twoThirds'] as const;

export type MajorityRule = (typeof MAJORITY_RULES)[number];

/** The part of a poll that an admin writes or imports. */
export interface PollContent {
	title: string;
	optionLabels: string[];
	allowWriteIn: boolean;
	allowAbstain: boolean;
	majorityRule: MajorityRule;
	/** The minimum number of voters, abstentions included. */
	quorum: number | null;
}

/** The payload of `poll.upsert`. The poll id is its hash. */
export interface PollDefinition extends PollContent {
	salt: Hex;
	/** The `group.update` version that a phone needs to check the geofence. Null if none applies. */
	geofenceVersion: number | null;
	/** Null if every member may vote. */
	credentialPolicy: CredentialPolicy | null;
}

export interface WriteInCount {
	text: string;
	count: number;
}

export interface Tally {
	/** In the order of `optionLabels`. */
	optionCounts: number[];
	/** Most frequent first. In a published result, at most `MAX_RESULT_WRITE_IN_COUNT`. */
	writeIns: WriteInCount[];
	/** All write-in votes, whether or not `writeIns` lists them. */
	writeInCount: number;
	abstainCount: number;
	voterCount: number;
}

/** The payload of `poll.result`. */
export interface PollResult {
	pollId: string;
	closedAt: number;
	publishedAt: number;
	tally: Tally;
	/** SHA-256 of the counted votes' signatures, sorted and concatenated. */
	votesHash: Hex;
}

/** An opened poll. Its times are Unix milliseconds on the clock of the admin `openedBy`. */
export interface Poll {
	id: string;
	definition: PollDefinition;
	openedBy: Hex;
	openedAt: number;
	closedAt: number | null;
	result: (PollResult & { publishedBy: Hex }) | null;
}

/** Option ids are positional, because the poll id already commits to the labels and their order. */
export function getOptionId(optionIndex: number): string {
	return `option-${optionIndex + 1}`;
}

/** Returns -1 if `optionId` is malformed. */
export function getOptionIndex(optionId: string): number {
	return Number(/^option-([1-9]\d?)$/.exec(optionId)?.[1] ?? 0) - 1;
}
