import { AppState, Linking } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { NativePermissionService } from '../NativePermissionService';
import { setPlatform } from './setPlatform';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

let service: NativePermissionService;

/** Gives each permission `status`, or the status under the last segment of its name. */
function setStatuses(method, status: string, overrides = {}) {
	method.mockImplementation(async (permissions: string[]) =>
		Object.fromEntries(permissions.map((name) => [name, overrides[name.split('.')[2]] ?? status])),
	);
}

beforeEach(() => {
	service = new NativePermissionService({ warn: jest.fn() });
	setStatuses(checkMultiple, 'denied');
	setStatuses(requestMultiple, 'denied');
});

it.each([
	['android', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE']],
	['android', 30, ['ACCESS_FINE_LOCATION']],
	['ios', 18, ['BLUETOOTH']],
] as const)('requests Bluetooth on %s %d as %j', async (platform, version, expectedNames) => {
	setPlatform(platform, version);

	await service.requestPermission('bluetooth');

	expect(requestMultiple).toHaveBeenLastCalledWith(
		expectedNames.map((name) => `${platform}.permission.${name}`),
	);
});

it('denies Bluetooth while one of its permissions is missing', async () => {
	setPlatform('android');
	setStatuses(checkMultiple, 'granted', { BLUETOOTH_ADVERTISE: 'denied' });

	expect(await service.checkPermission('bluetooth')).toBe('denied');
});

it('grants location when only the approximate location is allowed', async () => {
	setPlatform('android');
	setStatuses(checkMultiple, 'granted', { ACCESS_FINE_LOCATION: 'denied' });

	expect(await service.checkPermission('location')).toBe('granted');
});

it('grants Bluetooth on iOS although the request ran with the radio off', async () => {
	setStatuses(requestMultiple, 'unavailable');
	setStatuses(checkMultiple, 'granted');

	expect(await service.requestPermission('bluetooth')).toBe('granted');
});

describe('after Android has blocked a request', () => {
	beforeEach(async () => {
		setPlatform('android');
		setStatuses(requestMultiple, 'blocked');
		await service.requestPermission('camera');
	});

	it('keeps reporting blocked', async () => {
		expect(await service.checkPermission('camera')).toBe('blocked');
	});

	it('reports a later grant', async () => {
		setStatuses(checkMultiple, 'granted');

		expect(await service.checkPermission('camera')).toBe('granted');
	});

	it('allows a new request after a visit to the settings', async () => {
		await service.openSettings('app');

		expect(await service.checkPermission('camera')).toBe('denied');
	});
});

it.each([
	['a request', () => service.requestPermission('bluetooth')],
	[
		'a return to the foreground',
		() => jest.mocked(AppState.addEventListener).mock.lastCall![1]('active'),
	],
])('tells an observer of a grant after %s', async (_name, trigger) => {
	const listener = jest.fn();
	service.observePermission('bluetooth', listener);
	setStatuses(checkMultiple, 'granted');

	await trigger();
	await jest.advanceTimersByTimeAsync(0);

	expect(listener.mock.calls.flat()).toEqual(['denied', 'granted']);
});

it("opens Android's Bluetooth settings", async () => {
	setPlatform('android');

	await service.openSettings('bluetooth');

	expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
});
