import { normalize } from 'node:path';
import { isDevelopmentModule } from '../developmentModules';

it.each([
	['dev/relay/src/index.ts', true],
	['packages/mesh/test/VirtualClock.ts', true],
	['apps/mobile/src/platform/__tests__/nativeModules.ts', true],
	['packages/mesh/src/index.ts', false],
	['node_modules/library/dev/index.js', false],
])('classifies %s as development code: %s', (path, expected) => {
	expect(isDevelopmentModule(normalize(path))).toBe(expected);
});
