import { EngineError, type EngineErrorCode } from '@hallvote/engine';

/** Returns the key of the message for `error` in the `errors` namespace. */
export function getErrorKey(error: unknown): EngineErrorCode | 'unexpected' {
	return error instanceof EngineError ? error.code : 'unexpected';
}
