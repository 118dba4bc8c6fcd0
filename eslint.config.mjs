import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEVELOPMENT_IMPORTS = {
	group: [
		'**/dev/**',
		'**/test/**',
		'@hallvote/*/test',
		'@hallvote/fake-relay',
		'@hallvote/preview',
		'@hallvote/simulator',
	],
	message: 'Shipped code must not import development or test code.',
};

const PLATFORM_IMPORTS = {
	group: ['node:*', 'react', 'react-native', 'react-native-*', '@react-native*/**'],
	message: 'This package is platform-free. Take the capability as a parameter.',
};

const DEVICE_LIBRARY_IMPORTS = {
	group: [
		'@dr.pogodin/react-native-fs',
		'@hallvote/ble-peripheral',
		'@react-native-async-storage/*',
		'@react-native-clipboard/*',
		'@react-native-community/*',
		'@react-native-documents/*',
		'@sayem314/react-native-keep-awake',
		'react-native-background-actions',
		'react-native-ble-plx',
		'react-native-camera-kit',
		'react-native-image-picker',
		'react-native-keychain',
		'react-native-localize',
		'react-native-maps',
		'react-native-permissions',
		'react-native-quick-crypto',
		'react-native-share',
	],
	message: 'Only src/platform imports device libraries. Use PlatformServices.',
};

function restrictImports(directory, patterns) {
	return {
		files: [`${directory}/**`],
		ignores: ['**/__tests__/**'],
		rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
	};
}

/** Ordered from the lowest layer to the highest. A package imports only lower layers. */
const LAYERS = ['protocol', 'mesh', 'formats', 'engine', 'ble-peripheral', 'cli', 'mobile'];

function restrictPlatformFreePackage(packageName) {
	const higherLayers = LAYERS.slice(LAYERS.indexOf(packageName) + 1);
	return restrictImports(`packages/${packageName}/src`, [
		PLATFORM_IMPORTS,
		{
			group: higherLayers.map((layer) => `@hallvote/${layer}`),
			message: `@hallvote/${packageName} must not import a higher layer.`,
		},
	]);
}

export default defineConfig(
	globalIgnores(['server', '**/build', '**/Pods', '**/*.generated.ts', '**/test-results']),
	js.configs.recommended,
	{
		files: ['**/*.{js,mjs,cjs}'],
		languageOptions: { globals: { ...globals.node, ...globals.jest } },
	},
	{ files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
	{
		files: ['**/*.{ts,tsx}'],
		ignores: ['**/__tests__/**', 'e2e/**'],
		rules: {
			eqeqeq: 'error',
			'@typescript-eslint/consistent-type-imports': 'error',
			'@typescript-eslint/no-non-null-assertion': 'error',
			'@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
		},
	},
	{
		files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
		ignores: ['**/__tests__/**'],
		languageOptions: { parserOptions: { projectService: true } },
		rules: { '@typescript-eslint/no-floating-promises': 'error' },
	},
	{
		files: ['{apps/mobile,dev/preview}/**/*.{ts,tsx}'],
		plugins: { 'react-hooks': reactHooks },
		rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
	},
	['protocol', 'mesh', 'formats', 'engine'].map(restrictPlatformFreePackage),
	restrictImports('packages/ble-peripheral/src', []),
	restrictImports('apps/cli/src', []),
	restrictImports('apps/mobile/src', [DEVICE_LIBRARY_IMPORTS]),
	restrictImports('apps/mobile/src/platform', []),
);
