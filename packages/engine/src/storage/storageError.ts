import { EngineError } from '../api/EngineError';

/** Converts any failure of `operation` to an `EngineError` with the code `storageFailed`. */
export async function runStorageOperation<Result>(
	operationName: string,
	operation: () => Promise<Result>,
): Promise<Result> {
	try {
		return await operation();
	} catch (cause) {
		throw new EngineError('storageFailed', `Storage operation ${operationName} failed`, { cause });
	}
}
