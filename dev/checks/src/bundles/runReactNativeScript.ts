import { resolvePackagePath } from '../paths';
import { runCommand } from '../runCommand';

/** A release bundle requires the setting. The checks never connect to it. */
const RELAY_URL = 'https://relay.invalid';

/** `scriptPath` is relative to the react-native package. Returns the standard output. */
export function runReactNativeScript(scriptPath: string, args: string[]): Promise<string> {
	return runCommand(process.execPath, [resolvePackagePath('react-native', scriptPath), ...args], {
		...process.env,
		HALLVOTE_RELAY_URL: RELAY_URL,
	});
}
