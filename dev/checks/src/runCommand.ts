import { execFile } from 'node:child_process';
import { APP_DIRECTORY } from './paths';

const MAX_OUTPUT_BYTES = 64_000_000;

/** Runs `executable` in the app's directory and returns its standard output. */
export function runCommand(executable: string, args: string[], env = process.env): Promise<string> {
	return new Promise((resolve, reject) => {
		const options = { cwd: APP_DIRECTORY, env, maxBuffer: MAX_OUTPUT_BYTES };
		execFile(executable, args, options, (error, stdout) => {
			// error.message contains the command and its standard error.
			if (error) reject(new Error(`${error.message}\n${stdout}`));
			else resolve(stdout);
		});
	});
}
