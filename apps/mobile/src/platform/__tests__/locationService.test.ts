import { nativeModules } from './nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { check, requestLocationAccuracy } from 'react-native-permissions';
import { LOCATION_TIMEOUT_MS, locationService } from '../location/locationService';
import { setPlatform } from './setPlatform';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { RNCGeolocation } = nativeModules;
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

function createFix(accuracy: number, ageMs = 0) {
	return { coords: { latitude: 40, longitude: -3, accuracy }, timestamp: Date.now() - ageMs };
}

function createError(name: keyof typeof ERROR_CODES) {
	return { ...ERROR_CODES, code: ERROR_CODES[name] };
}

describe('on Android', () => {
	/** An accuracy in metres, an error, or no response. */
	type ProviderResponse = number | keyof typeof ERROR_CODES | undefined;

	function setProviders(responses: { satellite?: ProviderResponse; network?: ProviderResponse }) {
		RNCGeolocation.getCurrentPosition.mockImplementation((options, onFix, onError) => {
			const response = options.enableHighAccuracy ? responses.satellite : responses.network;
			if (typeof response === 'number') onFix(createFix(response));
			else if (response) onError(createError(response));
		});
	}

	beforeEach(() => setPlatform('android'));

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
	] as const)('chooses the most accurate of %j', async (responses, accuracyMeters) => {
		setProviders(responses);

		expect(await locationService.getCurrentPosition()).toMatchObject({
			position: { accuracyMeters },
		});
	});

	it.each([
		['TIMEOUT', 'noFix'],
		['POSITION_UNAVAILABLE', 'servicesDisabled'],
	] as const)('reports %s as %s', async (errorName, status) => {
		setProviders({ satellite: errorName, network: errorName });

		expect(await locationService.getCurrentPosition()).toEqual({ status });
	});

	it('reports approximateOnly without the fine location permission', async () => {
		jest.mocked(check).mockResolvedValueOnce('denied');

		expect(await locationService.getCurrentPosition()).toEqual({ status: 'approximateOnly' });
	});
});

describe('on iOS', () => {
	/** Emits each fix or error in turn, and then advances the time by `delayMs`. */
	async function getPositionFromEvents(events: object[], delayMs = 0) {
		const resultPromise = locationService.getCurrentPosition();
		await jest.advanceTimersByTimeAsync(0);
		for (const event of events) {
			DeviceEventEmitter.emit('code' in event ? 'geolocationError' : 'geolocationDidChange', event);
		}
		await jest.advanceTimersByTimeAsync(delayMs);
		return resultPromise;
	}

	it.each([
		['a cached fix', () => createFix(5, 60_000)],
		['a coarse fix', () => createFix(1_400)],
		['an invalid fix', () => createFix(-1)],
		['a transient error', () => createError('POSITION_UNAVAILABLE')],
	])('waits for an accurate fix after %s', async (_description, createFirstEvent) => {
		const result = await getPositionFromEvents([createFirstEvent(), createFix(30)]);

		expect(result).toMatchObject({ position: { accuracyMeters: 30 } });
	});

	it('returns the most accurate coarse fix at the timeout', async () => {
		const fixes = [createFix(900), createFix(300), createFix(600)];

		const result = await getPositionFromEvents(fixes, LOCATION_TIMEOUT_MS);

		expect(result).toMatchObject({ position: { accuracyMeters: 300 } });
	});

	it('reports noFix at the timeout if there was no fix', async () => {
		expect(await getPositionFromEvents([], LOCATION_TIMEOUT_MS)).toEqual({ status: 'noFix' });
	});

	it('reports PERMISSION_DENIED as servicesDisabled', async () => {
		const result = await getPositionFromEvents([createError('PERMISSION_DENIED')]);

		expect(result).toEqual({ status: 'servicesDisabled' });
	});

	it('stops the location updates once it has a result', async () => {
		await getPositionFromEvents([createFix(30)]);

		expect(RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
	});

	it('gives concurrent calls the same result', async () => {
		const firstResultPromise = locationService.getCurrentPosition();

		const secondResult = await getPositionFromEvents([createFix(30)]);

		expect(await firstResultPromise).toBe(secondResult);
	});

	it('reports approximateOnly when the accuracy stays reduced', async () => {
		jest.mocked(requestLocationAccuracy).mockResolvedValueOnce('reduced');

		expect(await locationService.getCurrentPosition()).toEqual({ status: 'approximateOnly' });
	});
});
