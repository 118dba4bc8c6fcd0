import type { TaskControl } from '../src';

export const UNINTERRUPTED_TASK: TaskControl = { yieldControl: async () => {} };

/** Records how an operation yields control and reports progress. */
export class RecordingTask implements TaskControl {
	readonly fractions: number[] = [];
	yieldCount = 0;

	readonly yieldControl = async (): Promise<void> => {
		this.yieldCount++;
	};

	readonly onProgress = (fraction: number): void => {
		this.fractions.push(fraction);
	};
}
