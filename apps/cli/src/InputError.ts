/** The input cannot be processed. The command prints `message` without a stack trace. */
export class InputError extends Error {
	override readonly name = 'InputError';
}
