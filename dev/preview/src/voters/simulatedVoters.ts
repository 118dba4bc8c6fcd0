import { EngineError, type PollView } from '@hallvote/engine';
import { InMemorySecureStorage, InMemoryStorage } from '@hallvote/engine/test/InMemoryStorage';
import { type Choice, getOptionId } from '@hallvote/protocol';
import { type HeadlessPhone, startHeadlessPhone } from '../headless/HeadlessPhone';
import { DEFAULT_SETTINGS, HALL_COORDINATE, SIMULATED_VOTERS_ID } from '../settings/PhoneSettings';
import { SettingsStore } from '../settings/SettingsStore';
import { SAMPLE_WRITE_INS } from './samplePolls';

const MAX_VOTE_DELAY_MS = 12_000;
const ABSTAIN_PROBABILITY = 0.06;
const WRITE_IN_PROBABILITY = 0.12;

/** Lower indexes are more likely, so that a tally has a leader. */
function pickSkewedIndex(length: number): number {
	return Math.floor(Math.random() ** 2 * length);
}

function pickChoice({ optionLabels, allowAbstain, allowWriteIn }: PollView): Choice {
	if (allowAbstain && Math.random() < ABSTAIN_PROBABILITY) return { kind: 'abstain', value: '' };
	const writeIn = SAMPLE_WRITE_INS[pickSkewedIndex(SAMPLE_WRITE_INS.length)];
	if (allowWriteIn && writeIn && Math.random() < WRITE_IN_PROBABILITY) {
		return { kind: 'writein', value: writeIn };
	}
	return { kind: 'option', value: getOptionId(pickSkewedIndex(optionLabels.length)) };
}

export async function castRandomVote({ engine }: HeadlessPhone, poll: PollView): Promise<void> {
	const position = { ...HALL_COORDINATE, accuracyMeters: 10 };
	try {
		await engine.castVote(poll.groupId, poll.id, pickChoice(poll), position);
	} catch (error) {
		// The poll can be closed by now, require a credential, or be geofenced away from the hall.
		if (!(error instanceof EngineError)) throw error;
	}
}

/** Votes in each poll that opens from now on, after a random delay. */
export function enableAutomaticVoting(voter: HeadlessPhone): void {
	voter.engine.subscribe((update) => {
		const poll = update.type === 'pollOpened' && voter.state.polls[update.pollId];
		if (poll) setTimeout(() => castRandomVote(voter, poll), Math.random() * MAX_VOTE_DELAY_MS);
	});
}

/** A simulated voter has no network, and its storage lasts until the page is closed. */
async function startVoter(inviteLink: string): Promise<HeadlessPhone> {
	const voter = await startHeadlessPhone(
		`${SIMULATED_VOTERS_ID}/${crypto.randomUUID()}`,
		new SettingsStore({ ...DEFAULT_SETTINGS, isNetworkOn: false }),
		{ storage: new InMemoryStorage(), secureStorage: new InMemorySecureStorage() },
	);
	await voter.engine.joinGroup(inviteLink);
	return voter;
}

export function startVoters(inviteLink: string, voterCount: number): Promise<HeadlessPhone[]> {
	return Promise.all(Array.from({ length: voterCount }, () => startVoter(inviteLink)));
}
