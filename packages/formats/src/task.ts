import type { YieldControl } from '@hallvote/protocol';

/** How a long operation shares the JavaScript thread and reports its progress. */
export interface TaskControl {
	yieldControl: YieldControl;
	/** Receives the completed share of the operation, from 0 to 1. */
	onProgress?: (fraction: number) => void;
}

/** Returns a task whose whole progress is the range from `start` to `end` of `task`. */
export function createSubtask(task: TaskControl, start: number, end: number): TaskControl {
	return {
		yieldControl: task.yieldControl,
		onProgress: (fraction) => task.onProgress?.(start * (1 - fraction) + end * fraction),
	};
}

/** Calls `processSlice` on consecutive slices of `items`, and yields control before each. */
export async function forEachSlice<Item>(
	items: readonly Item[],
	sliceLength: number,
	task: TaskControl,
	processSlice: (slice: Item[], startIndex: number) => void | Promise<void>,
): Promise<void> {
	for (let startIndex = 0; startIndex < items.length; startIndex += sliceLength) {
		await task.yieldControl();
		const slice = items.slice(startIndex, startIndex + sliceLength);
		await processSlice(slice, startIndex);
		task.onProgress?.((startIndex + slice.length) / items.length);
	}
}
