import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';

// Importing this file installs a mock of each library's native module, under the library's own
// JavaScript. Import it before the code under test.

jest.mock('react-native-nitro-modules', () => jest.requireActual('./mockNitroModules'));

/** Base64 contents by path. */
export const files = new Map<string, string>();
export const keychainEntries = new Map<string, string>();
export const databaseEntries = new Map<string, string>();

const eventMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

function listPathsWithin(path: string) {
	return [...files.keys()].filter((filePath) => `${filePath}/`.startsWith(`${path}/`));
}

export const nativeModules = {
	QuickBase64: {},
	ImagePicker: { launchImageLibrary: jest.fn() },
	ReactNativeFs: {
		...eventMethods,
		getConstants: () => ({ CachesDirectoryPath: '/cache', MainBundlePath: '/bundle' }),
		exists: async (path) => listPathsWithin(path).length > 0,
		mkdir: async () => undefined,
		readFile: jest.fn(async (path) => files.get(path)),
		readFileAssets: async (path) => files.get(`/assets/${path}`),
		stat: async (path) => ({ size: Buffer.byteLength(files.get(path)!, 'base64') }),
		unlink: async (path) => listPathsWithin(path).forEach((filePath) => files.delete(filePath)),
		writeFile: async (path, base64) => void files.set(path, base64),
	},
	ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
	RNAsyncStorage: {
		getKeys: async () => [...databaseEntries.keys()],
		getValues: async (_name, keys) =>
			keys.map((key) => ({ key, value: databaseEntries.get(key) ?? null })),
		setValues: async (_name, entries) =>
			entries.forEach(({ key, value }) => databaseEntries.set(key, value)),
		removeValues: async (_name, keys) => keys.forEach((key) => databaseEntries.delete(key)),
	},
	RNBackgroundActions: {
		...eventMethods,
		start: jest.fn(),
		stop: jest.fn(),
		updateNotification: jest.fn(),
	},
	RNCameraKitModule: {},
	RNCClipboard: { ...eventMethods, getString: jest.fn() },
	RNCGeolocation: {
		...eventMethods,
		setConfiguration: jest.fn(),
		getCurrentPosition: jest.fn(),
		startObserving: jest.fn(),
		stopObserving: jest.fn(),
	},
	RNCNetInfo: {
		...eventMethods,
		configure: jest.fn(),
		// As on iOS, the state says nothing of internet reachability.
		getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
	},
	RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
	RNGetRandomValues: { getRandomBase64: (length) => randomBytes(length).toString('base64') },
	RNKeychainManager: {
		getAllGenericPasswordServices: async () => [...keychainEntries.keys()],
		getGenericPasswordForOptions: async ({ service }) =>
			keychainEntries.has(service) && { service, password: keychainEntries.get(service) },
		setGenericPasswordForOptions: jest.fn(async ({ service }, _username, password) => {
			keychainEntries.set(service, password);
			return { service };
		}),
		resetGenericPasswordForOptions: async ({ service }) => keychainEntries.delete(service),
	},
	RNLocalize: { getLocales: () => [{ languageTag: 'en-US' }, { languageTag: 'es-MX' }] },
	RNMapsAirModule: {},
	RNPermissions: { check: jest.fn(async () => 'granted'), request: jest.fn(async () => 'granted') },
	RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
	SourceCode: { getConstants: () => ({ scriptURL: 'http://metro.invalid:8081/index.bundle' }) },
};

Object.assign(NativeModules, nativeModules);

afterEach(() => {
	[files, keychainEntries, databaseEntries].forEach((entries) => entries.clear());
	jest.clearAllMocks();
});
