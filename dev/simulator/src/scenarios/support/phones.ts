import type { PhoneOptions } from '../../harness/Scenario';
import type { SimulatedPhone } from '../../harness/SimulatedPhone';
import type { Simulation } from '../../harness/Simulation';
import type { Point } from '../../radio';
import { waitUntil } from './script';

/** Beyond the radio range of every position in the hall. */
export const REMOTE_POSITION: Point = { x: 0, y: -1_000 };

/** The first phones after the creator. Positions are random, so they are a random sample. */
export function selectMembers<Phone>(phones: readonly Phone[], ratio: number): Phone[] {
	return phones.slice(1, 1 + Math.ceil(ratio * phones.length));
}

/** Also exempts the phones from churn, which would interfere with the scenario's own steps. */
export function overrideOptions(
	phones: readonly PhoneOptions[],
	overrides: Partial<PhoneOptions> = {},
): void {
	for (const phone of phones) Object.assign(phone, { hasChurn: false }, overrides);
}

export function countPhonesWithPoll(
	simulation: Simulation,
	phones: readonly SimulatedPhone[],
): number {
	return phones.filter((phone) => simulation.getPoll(phone)).length;
}

/** Resolves with the seconds that passed until all of `phones` that are not away had the poll. */
export function waitForPoll(
	simulation: Simulation,
	phones: readonly SimulatedPhone[],
): Promise<number> {
	return waitUntil(simulation, () =>
		phones.every((phone) => phone.isAway || simulation.getPoll(phone)),
	);
}

/** The number of the latest votes of `voters` that `holder` has stored. */
export async function countStoredVotes(
	{ castVotes, pollId }: Simulation,
	holder: SimulatedPhone,
	voters: readonly SimulatedPhone[],
): Promise<number> {
	const storedIds = new Set(await holder.meshGroup?.eventStore.listEventIds(pollId));
	return voters.flatMap((voter) => castVotes.get(voter) ?? []).filter(({ id }) => storedIds.has(id))
		.length;
}

export async function restartApp(phone: SimulatedPhone): Promise<void> {
	await phone.stopApp();
	await phone.startApp();
}
