import type { Choice } from '@hallvote/protocol';
import { TEST_POLL_CONTENT } from '@hallvote/protocol/test/TestGroup';
import { POLICIES } from '../baselines/policies';
import { computePollMetrics, type PollMetrics } from './pollMetrics';
import { type PhoneRecord, PollObserver } from './PollObserver';
import type { SimulatedPhone } from './SimulatedPhone';
import type { Simulation } from './Simulation';

/** The resolution of every reported time. */
const SAMPLE_INTERVAL_MS = 100;

/** How long a run waits for another vote when only those of absent authors are missing. */
const ABSENT_VOTE_TIMEOUT_SECONDS = 15;

async function openPoll(simulation: Simulation): Promise<string> {
	const { admin, groupId, optionLabels } = simulation;
	const draft = {
		...TEST_POLL_CONTENT,
		optionLabels,
		isGeofenced: false,
		requiresCredential: true,
	};
	const [draftId = ''] = await admin.engine.createDrafts(groupId, [draft]);
	return admin.engine.openPoll(groupId, draftId);
}

/** A phone that is away at its time does not vote. One that lacks the poll votes once it arrives. */
function scheduleVote(
	simulation: Simulation,
	phone: SimulatedPhone,
	delayMs: number,
	choice?: Choice,
): void {
	const { pollId } = simulation;
	simulation.schedule(delayMs, async () => {
		const poll = simulation.getPoll(phone);
		if (phone.isAway || pollId !== simulation.pollId || poll?.status === 'closed') return;
		if (poll && phone.isRunning()) await simulation.castVote(phone, choice);
		else scheduleVote(simulation, phone, SAMPLE_INTERVAL_MS, choice);
	});
}

function isPhoneFinished(simulation: Simulation, record: PhoneRecord): boolean {
	if (record.phone.options.voteDelayMs === null) return true;
	const { hasReceipts } = POLICIES[simulation.options.policy];
	return hasReceipts ? record.receiptSeconds < Infinity : simulation.castVotes.has(record.phone);
}

async function isPollComplete(simulation: Simulation, observer: PollObserver): Promise<boolean> {
	const { castVotes, options, phones } = simulation;
	const voteCount = observer.getTallyVoteCount();
	const idleSeconds = observer.getElapsedSeconds() - (observer.tallySamples.at(-1)?.seconds ?? 0);
	return (
		(voteCount === castVotes.size || idleSeconds >= ABSENT_VOTE_TIMEOUT_SECONDS) &&
		observer.listRemainingPhones().every((record) => isPhoneFinished(simulation, record)) &&
		phones
			.filter((phone) => phone.options.isAdmin)
			.every(
				(admin) => admin.isRunning() && simulation.getTally(admin)?.voterCount === voteCount,
			) &&
		(options.scenario?.isComplete?.(simulation) ?? true) &&
		(await observer.countMissingVotes()) === 0
	);
}

/** Opens a poll, casts the votes, and runs until they have arrived or the time limit is reached. */
export async function runPoll(simulation: Simulation): Promise<PollMetrics> {
	const { ballots, maxSeconds, onProgress, scenario } = simulation.options;
	const observer = new PollObserver(simulation);
	simulation.castVotes.clear();
	simulation.uncountedVoteCount = 0;
	simulation.pollId = await simulation.waitFor(openPoll(simulation));
	simulation.phones.forEach((phone, index) => {
		const { voteDelayMs } = phone.options;
		if (voteDelayMs !== null) scheduleVote(simulation, phone, voteDelayMs, ballots?.choices[index]);
	});
	scenario?.onPollOpened?.(simulation);

	do {
		await simulation.advanceTime(SAMPLE_INTERVAL_MS);
		observer.recordState();
		onProgress?.(
			`Poll, ${observer.getElapsedSeconds().toFixed(1)} s: ` +
				`${simulation.castVotes.size} votes cast, ${observer.getTallyVoteCount()} at the admin`,
		);
	} while (
		observer.getElapsedSeconds() < maxSeconds &&
		!(await isPollComplete(simulation, observer))
	);
	return computePollMetrics(simulation, observer);
}
