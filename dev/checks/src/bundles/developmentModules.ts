import { sep } from 'node:path';

const DEVELOPMENT_DIRECTORY_NAMES = ['dev', 'e2e', 'test', '__tests__', 'fixtures'];

/** Whether `path`, relative to the repository, is our development or test code. */
export function isDevelopmentModule(path: string): boolean {
	const segments = path.split(sep);
	return (
		!segments.includes('node_modules') &&
		segments.some((segment) => DEVELOPMENT_DIRECTORY_NAMES.includes(segment))
	);
}
