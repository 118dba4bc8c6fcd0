type ReleaseLock = () => void;

/**
 * Waits until nothing else runs this phone: two engines must never share one storage. The browser
 * also releases the lock when the page unloads.
 */
export function acquirePhoneLock(phoneId: string): Promise<ReleaseLock> {
	return new Promise((resolve) => {
		void navigator.locks.request(
			phoneId,
			() => new Promise<void>((releaseLock) => resolve(releaseLock)),
		);
	});
}

export async function listRunningPhoneIds(): Promise<string[]> {
	const { held = [] } = await navigator.locks.query();
	return held.flatMap(({ name }) => name ?? []).sort();
}
