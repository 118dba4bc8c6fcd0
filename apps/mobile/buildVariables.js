/** The environment variables that are compiled into the JavaScript bundle. */
const BUILD_VARIABLE_NAMES = ['HALLVOTE_RELAY_URL', 'HALLVOTE_ANDROID_MAPS_API_KEY'];

/** Throws unless `relayUrl` suits the build. Only a debug build can omit it or use http. */
function validateRelayUrl(relayUrl, { isRelease }) {
	if (!relayUrl && !isRelease) return;
	const prefixes = isRelease ? ['https://'] : ['https://', 'http://'];
	if (URL.canParse(relayUrl) && prefixes.some((prefix) => relayUrl.startsWith(prefix))) return;
	throw new Error(
		`HALLVOTE_RELAY_URL must be a URL that starts with ${prefixes.join(' or ')}, ` +
			`but is ${JSON.stringify(relayUrl)}. See docs/building.md.`,
	);
}

module.exports = { BUILD_VARIABLE_NAMES, validateRelayUrl };
