import { relative, sep } from 'node:path';
import { REPOSITORY_DIRECTORY } from '../paths';

const DEVELOPMENT_DIRECTORY_NAMES = ['dev', 'e2e', 'test', '__tests__', 'fixtures'];

/** Whether the file at `absolutePath` is this repository's development or test code. */
export function isDevelopmentModule(absolutePath: string): boolean {
	const segments = relative(REPOSITORY_DIRECTORY, absolutePath).split(sep);
	return (
		!segments.includes('node_modules') &&
		segments.some((segment) => DEVELOPMENT_DIRECTORY_NAMES.includes(segment))
	);
}
