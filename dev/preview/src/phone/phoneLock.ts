const LOCK_PREFIX = 'phone/';

/** Resolves once no other page runs this phone: two engines must never share one storage. */
export function acquirePhoneLock(phoneId: string): Promise<void> {
	return new Promise((resolve) => {
		void navigator.locks.request(LOCK_PREFIX + phoneId, () => {
			resolve();
			// The browser releases the lock when the page unloads.
			return new Promise(() => {});
		});
	});
}

export async function listRunningPhoneIds(): Promise<string[]> {
	const { held = [] } = await navigator.locks.query();
	return held.map(({ name = '' }) => name.slice(LOCK_PREFIX.length)).sort();
}
