import { createYieldControl } from '@hallvote/engine';
import type { TaskControl } from '@hallvote/formats';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../providers/ServicesProvider';

type Task = Required<TaskControl>;

export interface ProgressTask {
	/** Null while no task is running. */
	percent: number | null;
	/** Unmounting the component cancels `work`, and the result is then undefined. */
	runTask<Result>(work: (task: Task) => Promise<Result>): Promise<Result | undefined>;
}

/** Returns a task whose progress covers the range from `start` to `end` of `task`. */
export function createSubtask(task: Task, start: number, end: number): Task {
	return { ...task, onProgress: (fraction) => task.onProgress(start + fraction * (end - start)) };
}

/** Runs a long computation in time slices, and tracks its progress. */
export function useProgressTask(): ProgressTask {
	const { clock } = useServices().environment;
	const [percent, setPercent] = useState<number | null>(null);
	const isMountedRef = useRef(false);

	useEffect(() => {
		isMountedRef.current = true;
		return () => {
			isMountedRef.current = false;
		};
	}, []);

	function createTask(): Task {
		const yieldControl = createYieldControl(clock);
		return {
			yieldControl: async () => {
				if (!isMountedRef.current) throw new Error('Task cancelled: its component was unmounted');
				await yieldControl();
			},
			onProgress: (fraction) => setPercent(Math.floor(100 * fraction)),
		};
	}

	return {
		percent,
		runTask: async (work) => {
			setPercent(0);
			try {
				const result = await work(createTask());
				return isMountedRef.current ? result : undefined;
			} catch (error) {
				if (isMountedRef.current) throw error;
				return undefined;
			} finally {
				setPercent(null);
			}
		},
	};
}
