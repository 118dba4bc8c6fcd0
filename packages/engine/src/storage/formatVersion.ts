import type { KeyValueStorage } from '../api/dependencies';
import { EngineError } from '../api/EngineError';
import { runStorageOperation } from './storageError';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = '1';

/** Refuses storage that a later release wrote, which this one could damage. */
export async function checkFormatVersion(storage: KeyValueStorage): Promise<void> {
	const entries = await runStorageOperation('getMany', () => storage.getMany([FORMAT_VERSION_KEY]));
	const storedVersion = entries[FORMAT_VERSION_KEY] ?? FORMAT_VERSION;
	if (storedVersion !== FORMAT_VERSION) {
		throw new EngineError(
			'storageVersionUnsupported',
			`formatVersion is ${storedVersion}, expected ${FORMAT_VERSION}`,
		);
	}
}

export function writeFormatVersion(storage: KeyValueStorage): Promise<void> {
	return runStorageOperation('setMany', () =>
		storage.setMany({ [FORMAT_VERSION_KEY]: FORMAT_VERSION }),
	);
}
