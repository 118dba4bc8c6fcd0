import {
	databaseEntries,
	keychainEntries,
	nativeModules,
} from '../src/platform/__tests__/nativeModules';
import { VirtualClock } from '@hallvote/mesh/test/VirtualClock';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry, AppState, Linking, NativeModules } from 'react-native';
import { MockBlePlxModule } from '../src/platform/__tests__/bluetooth/MockBlePlxModule';
import { MockPeripheralModule } from '../src/platform/__tests__/bluetooth/MockPeripheralModule';
import { MockRadio } from '../src/platform/__tests__/bluetooth/MockRadio';

// Metro loads this package's source, as its `react-native` field says. Jest ignores that field.
jest.mock('react-native-camera-kit', () => jest.requireActual('react-native-camera-kit/src'));

const radio = new MockRadio(new VirtualClock(0));
const peripheralModule = new MockPeripheralModule(radio, 'ios', 'ble-0');
const networkMocks = {
	fetch: jest.fn(() => new Promise(() => undefined)),
	WebSocket: jest.fn(() => ({ addEventListener: jest.fn(), close: jest.fn() })),
	XMLHttpRequest: jest.fn(),
};
let registeredName: string;
let Root: ComponentType;

beforeAll(() => {
	Object.assign(globalThis, networkMocks);
	NativeModules.BlePeripheral = peripheralModule;
	NativeModules.BlePlx = new MockBlePlxModule(radio, 'ios', 'ble-0');
	AppState.currentState = 'active';
	jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
	jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, provideComponent) => {
		registeredName = name;
		Root = provideComponent();
		return name;
	});
	jest.requireActual('../index');
});

function advanceTime(durationMs = 1_000) {
	return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp() {
	render(<Root />);
	await advanceTime();
}

async function quitApp() {
	screen.unmount();
	await advanceTime();
}

async function pressButton(name: string) {
	fireEvent.press(screen.getByRole('button', { name }));
	await advanceTime();
}

async function createGroup({ isRelayEnabled }: { isRelayEnabled: boolean }) {
	await pressButton('Create a group');
	fireEvent.changeText(screen.getByLabelText('Group name'), 'Board');
	if (!isRelayEnabled) fireEvent.press(screen.getByRole('switch', { name: /Use the relay/ }));
	await pressButton('Create group');
}

function listRequestedUrls() {
	return Object.values(networkMocks)
		.flatMap((networkMock) => networkMock.mock.calls)
		.map(([target]) => target?.url ?? target);
}

beforeEach(launchApp);

it('registers the component that the native projects start', () => {
	expect(registeredName).toBe('Hallvote');
});

it('opens on the empty groups screen without a permission prompt', () => {
	expect(screen.getByRole('button', { name: 'Scan to join' })).toBeOnTheScreen();
	expect(nativeModules.RNPermissions.request).not.toHaveBeenCalled();
});

it('advertises only once there is a group', async () => {
	const wasAdvertising = peripheralModule.isAdvertising;

	await createGroup({ isRelayEnabled: false });

	expect([wasAdvertising, peripheralModule.isAdvertising]).toEqual([false, true]);
});

it('restores a group from AsyncStorage and the keychain', async () => {
	await createGroup({ isRelayEnabled: false });

	await quitApp();
	await launchApp();

	expect(screen.getByText('Board')).toBeOnTheScreen();
});

it("removes a group's keys that outlived a reinstall", async () => {
	await createGroup({ isRelayEnabled: false });
	await quitApp();

	databaseEntries.clear();
	await launchApp();

	expect([...keychainEntries.keys()]).toEqual(['deviceSeed']);
});

it('makes no network call with only a relay-off group', async () => {
	await createGroup({ isRelayEnabled: false });

	await advanceTime(5 * 60_000);

	expect(listRequestedUrls()).toEqual([]);
});

it("calls only the relay on Metro's host with a relay-on group", async () => {
	await createGroup({ isRelayEnabled: true });

	const hosts = listRequestedUrls().map((url) => new URL(url).host);

	expect(new Set(hosts)).toEqual(new Set(['metro.invalid:8000']));
});
