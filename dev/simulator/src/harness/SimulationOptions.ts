import type { Choice } from '@hallvote/protocol';
import type { PolicyName } from '../baselines/policies';
import type { RadioProfileName } from '../radio';
import type { Scenario } from './Scenario';

/** A poll's options, and one choice per voter. */
export interface Ballots {
	optionLabels: string[];
	choices: Choice[];
}

export interface SimulationOptions {
	deviceCount: number;
	seed: number;
	profile: RadioProfileName;
	policy: PolicyName;
	/** The time limit of each poll, from its opening. */
	maxSeconds: number;
	/** Polls are held one after another. */
	pollCount: number;
	/** The side of the square hall. By default there is one phone per square metre. */
	areaMeters?: number;
	scenario?: Scenario;
	/** The first phones cast these, and no phone leaves. */
	ballots?: Ballots;
	/** Closes the last poll, publishes its result and returns the admin's export. */
	shouldExport?: boolean;
	onProgress?(message: string): void;
}

export const DEFAULT_OPTIONS = {
	profile: 'nominal',
	policy: 'hallvote',
	maxSeconds: 300,
	pollCount: 1,
} satisfies Partial<SimulationOptions>;

export type SimulationRequest = Omit<SimulationOptions, keyof typeof DEFAULT_OPTIONS> &
	Partial<SimulationOptions>;
