import type { Clock, MeshTransport, RandomSource } from '@hallvote/mesh';
import type { Point, SimulatedBleAdapter } from '../radio';
import type { Simulation } from './Simulation';

export interface PhoneOptions {
	position: Point;
	mtu?: number;
	/** True for the creator, at index 0, and for each co-admin. */
	isAdmin: boolean;
	/** From the opening of a poll. A phone that lacks the poll then waits for it. Null: no vote. */
	voteDelayMs: number | null;
	/** Whether the phone may leave and return at random. */
	hasChurn: boolean;
	configureAdapter?(adapter: SimulatedBleAdapter): void;
	wrapClock?(clock: Clock): Clock;
	wrapTransport?(transport: MeshTransport): MeshTransport;
}

/** Changes a simulation. The hooks are called in this order. */
export interface Scenario {
	/** Mutates the options before any phone exists. */
	configurePhones?(phones: PhoneOptions[], random: RandomSource): void;
	/** Called once the links have settled. It may advance the clock. */
	beforePoll?(simulation: Simulation): Promise<void>;
	onPollOpened?(simulation: Simulation): void;
	/** A poll ends once this holds and the votes have arrived, or at the time limit. */
	isComplete?(simulation: Simulation): boolean;
	getMetrics?(simulation: Simulation): Record<string, number | null>;
}
