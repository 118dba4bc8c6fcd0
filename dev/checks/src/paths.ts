import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY: string = fileURLToPath(new URL('../../..', import.meta.url));
export const APP_DIRECTORY: string = join(REPOSITORY_DIRECTORY, 'apps/mobile');

const HERMES_BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
	darwin: 'osx-bin',
	win32: 'win64-bin',
};

/** The subdirectory in which the Hermes packages keep this operating system's executables. */
export const HERMES_BINARY_DIRECTORY: string =
	HERMES_BINARY_DIRECTORIES[process.platform] ?? 'linux64-bin';

export function resolvePackagePath(packageName: string, ...pathSegments: string[]): string {
	const manifestFile = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
	return join(dirname(manifestFile), ...pathSegments);
}
