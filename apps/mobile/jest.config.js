const preset = require('@react-native/jest-preset');

/** Prefixes of the packages that are published as ES modules or JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGE_PREFIXES = [
	'@dr.pogodin',
	'@exodus',
	'@noble',
	'@react-native',
	'@react-navigation',
	'@reduxjs',
	'@sayem314',
	'gifted-charts-core',
	'immer',
	'nanoevents',
	'react-native',
	'react-redux',
	'robust-predicates',
	'tinyqueue',
	'uuid',
];

module.exports = {
	displayName: 'mobile',
	preset: '@react-native/jest-preset',
	testMatch: ['<rootDir>/**/__tests__/**/*.test.{ts,tsx}'],
	setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
	// VirtualClock waits for promises with the real setImmediate.
	fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate'] },
	transform: {
		...preset.transform,
		'^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
		'\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
	},
	transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
};
