const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { BUILD_VARIABLE_NAMES } = require('./buildVariables');

const repositoryDirectory = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
	watchFolders: ['node_modules', 'packages'].map((name) => path.join(repositoryDirectory, name)),
	// Otherwise Metro would reuse modules that were compiled with other values.
	cacheVersion: JSON.stringify(BUILD_VARIABLE_NAMES.map((name) => process.env[name])),
});
