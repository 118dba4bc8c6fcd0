import { nativeModules } from './nativeModules';
import { check, requestLocationAccuracy } from 'react-native-permissions';
import { locationService } from '../locationService';
import { setPlatform } from './setPlatform';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

/** An accuracy in metres, an error, or no answer. */
type ProviderAnswer = number | keyof typeof ERROR_CODES | undefined;

function setProviders(answers: { satellite?: ProviderAnswer; network?: ProviderAnswer }) {
	nativeModules.RNCGeolocation.getCurrentPosition.mockImplementation((options, onFix, onError) => {
		const answer = options.enableHighAccuracy ? answers.satellite : answers.network;
		if (typeof answer === 'number')
			onFix({ coords: { latitude: 40, longitude: -3, accuracy: answer } });
		else if (answer) onError({ ...ERROR_CODES, code: ERROR_CODES[answer] });
	});
}

it('returns an accurate network position without waiting for satellites', async () => {
	setProviders({ network: 25 });

	expect(await locationService.getCurrentPosition()).toEqual({
		status: 'located',
		position: { latitude: 40, longitude: -3, accuracyMeters: 25 },
	});
});

it.each([
	[{ satellite: 900, network: 300 }, 300],
	[{ satellite: 300, network: 900 }, 300],
	[{ satellite: 'TIMEOUT', network: 900 }, 900],
] as const)('chooses the most accurate of %j', async (answers, accuracyMeters) => {
	setProviders(answers);

	expect(await locationService.getCurrentPosition()).toMatchObject({
		position: { accuracyMeters },
	});
});

it.each([
	['android', 'TIMEOUT', 'noFix'],
	['android', 'POSITION_UNAVAILABLE', 'servicesDisabled'],
	['ios', 'POSITION_UNAVAILABLE', 'noFix'],
	['ios', 'PERMISSION_DENIED', 'servicesDisabled'],
] as const)('on %s reports %s as %s', async (platform, errorName, status) => {
	setPlatform(platform);
	setProviders({ satellite: errorName, network: errorName });

	expect(await locationService.getCurrentPosition()).toEqual({ status });
});

it('reports approximateOnly when Android withholds the fine location', async () => {
	setPlatform('android');
	jest.mocked(check).mockResolvedValueOnce('denied');

	expect(await locationService.getCurrentPosition()).toEqual({ status: 'approximateOnly' });
});

it('reports approximateOnly when iOS keeps the accuracy reduced', async () => {
	jest.mocked(requestLocationAccuracy).mockResolvedValueOnce('reduced');

	expect(await locationService.getCurrentPosition()).toEqual({ status: 'approximateOnly' });
});
