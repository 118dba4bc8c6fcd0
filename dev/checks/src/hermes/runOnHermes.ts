import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { APP_DIRECTORY, HERMES_BINARY_DIRECTORY, resolvePackagePath } from '../paths';
import { runCommand } from '../runCommand';
import { withTemporaryDirectory } from '../withTemporaryDirectory';
import { bundleForHermes } from './bundleForHermes';

const RESULT_PREFIX = 'hermes-result:';
const HOST_GLOBALS_FILE = fileURLToPath(new URL('hostGlobals.js', import.meta.url));
const POLYFILL_FILE = join(APP_DIRECTORY, 'src/platform/polyfills/textDecoder.ts');

function createLauncherSource(entryFile: string): string {
	// The VM ignores an unhandled rejection, but exits with a failure status if a task throws.
	return `
		import ${JSON.stringify(HOST_GLOBALS_FILE)};
		import ${JSON.stringify(POLYFILL_FILE)};
		import main from ${JSON.stringify(resolve(entryFile))};

		Promise.resolve().then(main).then(
			(result) => print('${RESULT_PREFIX}' + JSON.stringify(result ?? null)),
			(error) => setTimeout(() => { throw error; }),
		);`;
}

/**
 * Calls the default export of `entryFile` on the standalone Hermes VM, with the app's polyfills.
 * Returns its result, which must be JSON. The function must leave no timer running.
 */
export function runOnHermes<Result>(entryFile: string): Promise<Result> {
	return withTemporaryDirectory(async (directory) => {
		const launcherFile = join(directory, 'launcher.js');
		const bundleFile = join(directory, 'bundle.js');
		await writeFile(launcherFile, createLauncherSource(entryFile));
		await writeFile(bundleFile, await bundleForHermes(launcherFile));

		const hermesFile = resolvePackagePath('hermes-engine-cli', HERMES_BINARY_DIRECTORY, 'hermes');
		const stdout = await runCommand(hermesFile, ['-O', '-w', '-Xmicrotask-queue', bundleFile]);

		const lines = stdout.trimEnd().split('\n');
		const resultLine = lines.find((line) => line.startsWith(RESULT_PREFIX));
		lines.filter((line) => line !== resultLine).forEach((line) => console.log(line));
		if (!resultLine) throw new Error(`The promise returned by ${entryFile} never settled`);
		return JSON.parse(resultLine.slice(RESULT_PREFIX.length)) as Result;
	});
}
