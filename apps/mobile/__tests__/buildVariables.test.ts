import { validateRelayUrl } from '../buildVariables';

it.each([
	[true, 'https://relay.example.org'],
	[false, 'http://localhost:8000'],
	[false, undefined],
])('with isRelease %s accepts %s', (isRelease, relayUrl) => {
	expect(() => validateRelayUrl(relayUrl, { isRelease })).not.toThrow();
});

it.each([
	[true, 'http://relay.example.org'],
	[true, 'https://'],
	[true, undefined],
	[false, 'localhost:8000'],
])('with isRelease %s rejects %s', (isRelease, relayUrl) => {
	expect(() => validateRelayUrl(relayUrl, { isRelease })).toThrow('HALLVOTE_RELAY_URL must be');
});
