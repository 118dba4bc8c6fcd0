const { BUILD_VARIABLE_NAMES, validateRelayUrl } = require('./buildVariables');

module.exports = (api) => {
	validateRelayUrl(process.env.HALLVOTE_RELAY_URL, { isRelease: api.env('production') });
	return {
		presets: ['module:@react-native/babel-preset'],
		plugins: [['transform-inline-environment-variables', { include: BUILD_VARIABLE_NAMES }]],
	};
};
