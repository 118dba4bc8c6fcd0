import type { RandomSource } from '@hallvote/mesh';
import type { PhoneOptions } from './Scenario';
import type { SimulationOptions } from './SimulationOptions';

export const CASTING_PERIOD_MS = 20_000;

/** Puts the creator at the middle of one wall, and everyone else at random positions. */
export function createPhoneOptions(
	{ deviceCount, areaMeters = Math.sqrt(deviceCount), ballots }: SimulationOptions,
	random: RandomSource,
): PhoneOptions[] {
	const voterCount = ballots?.choices.length ?? deviceCount;
	return Array.from({ length: deviceCount }, (_, index) => {
		const isAdmin = index === 0;
		const position = isAdmin
			? { x: areaMeters / 2, y: 0 }
			: { x: areaMeters * random.getFraction(), y: areaMeters * random.getFraction() };
		const voteDelayMs = Math.floor(CASTING_PERIOD_MS * random.getFraction());
		return {
			position,
			isAdmin,
			voteDelayMs: index < voterCount ? voteDelayMs : null,
			hasChurn: !isAdmin && !ballots,
		};
	});
}
