import { useRef, useState } from 'react';
import { useSnackbar } from '../providers/SnackbarProvider';

export type Action = () => void | Promise<unknown>;

interface AsyncAction {
	run(): void;
	isPending: boolean;
}

/** Ignores `run` while the promise of `action` is pending, and shows a failure in the snackbar. */
export function useAsyncAction(action: Action): AsyncAction {
	const { showError } = useSnackbar();
	const [isPending, setIsPending] = useState(false);
	// Two taps can arrive before the next render, so the state alone is no guard.
	const isPendingRef = useRef(false);

	async function runExclusively(): Promise<void> {
		if (isPendingRef.current) return;
		const result = action();
		if (result === undefined) return;
		isPendingRef.current = true;
		setIsPending(true);
		try {
			await result;
		} finally {
			isPendingRef.current = false;
			setIsPending(false);
		}
	}

	return { run: () => void runExclusively().catch(showError), isPending };
}
