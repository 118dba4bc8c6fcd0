export interface Service {
	stop(): Promise<void>;
}

/** A service could not start. The message names the cause and the fix. */
export class StartupError extends Error {
	override readonly name = 'StartupError';
}
