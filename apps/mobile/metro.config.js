const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { BUILD_VARIABLE_NAMES } = require('./buildVariables');

const repositoryDirectory = path.resolve(__dirname, '../..');

/**
 * This package names its React Native variant both in `exports` and in its `react-native` field.
 * Metro would apply the field first, and then warn that the resulting path is not exported.
 */
function resolveRequest(context, moduleName, platform) {
	const mainFields = moduleName === '@exodus/bytes/utf16.js' ? [] : context.mainFields;
	return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
	watchFolders: ['node_modules', 'packages'].map((name) => path.join(repositoryDirectory, name)),
	resolver: { resolveRequest },
	// Otherwise Metro would reuse modules that were compiled with other values.
	cacheVersion: JSON.stringify(BUILD_VARIABLE_NAMES.map((name) => process.env[name])),
});
