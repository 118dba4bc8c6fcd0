const preset = require('@react-native/jest-preset');

/** Prefixes of the packages that are published as ES modules or JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGE_PREFIXES = [
	'@exodus',
	'@noble',
	'@react-native',
	'@react-navigation',
	'@reduxjs',
	'gifted-charts-core',
	'immer',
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
	fakeTimers: { enableGlobally: true },
	transform: {
		...preset.transform,
		'^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
		'\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
	},
	transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
};
