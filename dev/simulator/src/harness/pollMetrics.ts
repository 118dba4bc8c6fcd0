import { encodeMeshMessage } from '@hallvote/mesh/src/group/meshMessage';
import { MESSAGE_HEADER_BYTES } from '@hallvote/mesh/src/link/message';
import { getOptionId, type VerifiedEvent } from '@hallvote/protocol';
import { CASTING_PERIOD_MS } from './hall';
import type { PollObserver } from './PollObserver';
import type { Simulation } from './Simulation';
import { getQuantile, toFiniteOrNull } from './statistics';

const MAX_ROUTE_ID = 0xffffffff;

/** Times are simulated seconds from the opening of the poll, and null if it was not reached. */
export interface PollMetrics {
	/** The share of the phones present at the end that have the poll. */
	coverageRatio: number;
	castVoteCount: number;
	tallyVoteCount: number;
	/** The votes that the admin lacks although their authors stayed. */
	missingVoteCount: number;
	pollP99Seconds: number | null;
	tallyP99Seconds: number | null;
	/** The longer of the casting period and the time that the admin's radio needs for the votes. */
	lowerBoundSeconds: number;
	receiptP95Seconds: number | null;
	/** Per phone, until `tallyP99Seconds` or else the end. */
	medianBytesSent: number;
	maxBytesSent: number;
	expectedOptionCounts: number[];
	optionCounts: number[];
	/** The admin's vote count at each whole second. */
	tallyVoteCountBySecond: number[];
}

/** The size of a routed vote on a link. */
function getWireByteCount({ envelope }: VerifiedEvent<'vote'>): number {
	const header = { kind: 'routedVote', routeId: MAX_ROUTE_ID, hopCount: 1, backlog: 0 } as const;
	return MESSAGE_HEADER_BYTES + encodeMeshMessage({ ...header, body: envelope.body }).length;
}

function getLowerBoundSeconds({ castVotes, profile }: Simulation): number {
	const byteCount = [...castVotes.values()].reduce((sum, vote) => sum + getWireByteCount(vote), 0);
	const transferMs = Math.round((1_000 * byteCount) / profile.phoneBytesPerSecond);
	return Math.max(CASTING_PERIOD_MS, transferMs) / 1_000;
}

export async function computePollMetrics(
	simulation: Simulation,
	observer: PollObserver,
): Promise<PollMetrics> {
	const { castVotes, optionLabels } = simulation;
	const { tallySamples } = observer;
	const presentPhones = simulation.phones.filter((phone) => phone.isPresent());
	const remainingPhones = observer.listRemainingPhones();
	const pollTimes = remainingPhones.map(({ pollSeconds }) => pollSeconds);
	const remainingVoters = remainingPhones.filter(
		({ phone }) => castVotes.has(phone) || phone.options.voteDelayMs !== null,
	);
	const receiptTimes = remainingVoters.map(({ receiptSeconds }) => receiptSeconds);
	// Votes that were still to be cast at the time limit count as not having arrived.
	const voterCount = new Set([...castVotes.keys(), ...remainingVoters.map(({ phone }) => phone)])
		.size;
	const p99Sample = tallySamples.find(({ voteCount }) => voteCount / voterCount >= 0.99);
	const { medianBytesSent, maxBytesSent } = p99Sample ?? observer.createTallySample();
	const castValues = [...castVotes.values()].map(({ payload }) => payload.value);

	return {
		coverageRatio:
			presentPhones.filter((phone) => simulation.getPoll(phone)).length / presentPhones.length,
		castVoteCount: castVotes.size + simulation.uncountedVoteCount,
		tallyVoteCount: observer.getTallyVoteCount(),
		missingVoteCount: await observer.countMissingVotes(),
		pollP99Seconds: toFiniteOrNull(getQuantile(pollTimes, 0.99)),
		tallyP99Seconds: p99Sample?.seconds ?? null,
		lowerBoundSeconds: getLowerBoundSeconds(simulation),
		receiptP95Seconds: toFiniteOrNull(getQuantile(receiptTimes, 0.95)),
		medianBytesSent,
		maxBytesSent,
		expectedOptionCounts: optionLabels.map(
			(_, index) => castValues.filter((value) => value === getOptionId(index)).length,
		),
		optionCounts: simulation.getTally()?.optionCounts ?? [],
		tallyVoteCountBySecond: Array.from(
			{ length: Math.ceil(observer.getElapsedSeconds()) + 1 },
			(_, second) => tallySamples.filter(({ seconds }) => seconds <= second).at(-1)?.voteCount ?? 0,
		),
	};
}
