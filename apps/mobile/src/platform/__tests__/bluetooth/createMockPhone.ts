import type { PermissionObserver } from '../../NativePermissionService';
import type { NativeBleAdapter } from '../../bluetooth/NativeBleAdapter';
import { MockBlePlxModule } from './MockBlePlxModule';
import { MockPeripheralModule } from './MockPeripheralModule';
import type { MockRadio, PlatformName } from './MockRadio';

const GRANTED_PERMISSIONS: PermissionObserver = {
	observePermission: (_name, listener) => listener('granted'),
};

/** The shipped adapter and ble-plx's own JavaScript, over this phone's mock native modules. */
export function createMockPhone(
	radio: MockRadio,
	platform: PlatformName,
	permissions = GRANTED_PERMISSIONS,
) {
	const bleId = `ble-${radio.peripherals.size}`;
	const centralModule = new MockBlePlxModule(radio, platform, bleId);
	const peripheralModule = new MockPeripheralModule(radio, platform, bleId);
	const logger = { warn: jest.fn() };

	// BleManager is a singleton, so each phone needs its own module registry.
	jest.resetModules();
	jest.doMock('react-native', () => ({
		Platform: { OS: platform },
		NativeModules: { BlePlx: centralModule },
		NativeEventEmitter: jest.fn((nativeModule) => nativeModule.events),
		TurboModuleRegistry: { getEnforcing: () => peripheralModule },
	}));
	const exports = jest.requireActual('../../bluetooth/NativeBleAdapter');
	const adapter: NativeBleAdapter = new exports.NativeBleAdapter(permissions, logger);

	function setPowered(isPowered: boolean) {
		centralModule.adapterState = isPowered ? 'PoweredOn' : 'PoweredOff';
		centralModule.events.emit('StateChangeEvent', centralModule.adapterState);
		if (isPowered) return;
		peripheralModule.handlePowerOff();
		for (const link of radio.links) {
			if (link.central.bleId === bleId || link.peripheral.bleId === bleId) radio.disconnect(link);
		}
	}

	return { adapter, bleId, centralModule, peripheralModule, logger, setPowered };
}
