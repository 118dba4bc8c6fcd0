import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PlatformServices } from '../providers/PlatformServices';
import { NativeBleAdapter } from './bluetooth/NativeBleAdapter';
import { getRelayUrl, isMapAvailable } from './buildSettings';
import { CameraScannerView } from './CameraScannerView';
import { createDeviceService } from './createDeviceService';
import { createRelayNetwork } from './createRelayNetwork';
import { createShareService } from './createShareService';
import { fileService } from './fileService';
import { GeofenceMapView } from './GeofenceMapView';
import { keychainStorage } from './keychainStorage';
import { locationService } from './location/locationService';
import { NativeBackgroundService } from './NativeBackgroundService';
import { NativePermissionService } from './NativePermissionService';
import { systemEnvironment } from './systemEnvironment';
import { verifyWithQuickCrypto } from './verifyWithQuickCrypto';

const DATABASE_NAME = 'hallvote';

/** Call it once per process. It shows no prompt and makes no network call. */
export function createPlatformServices(): PlatformServices {
	const { logger } = systemEnvironment;
	const permissions = new NativePermissionService(logger);
	const bleAdapter = new NativeBleAdapter(permissions, logger);
	return {
		environment: systemEnvironment,
		storage: createAsyncStorage(DATABASE_NAME),
		secureStorage: keychainStorage,
		verifier: verifyWithQuickCrypto,
		bleAdapter,
		observeScanBlocked: (listener) => bleAdapter.observeScanBlocked(listener),
		relayNetwork: createRelayNetwork(getRelayUrl()),
		permissions,
		location: locationService,
		files: fileService,
		sharing: createShareService(systemEnvironment),
		background: new NativeBackgroundService(permissions, logger),
		device: createDeviceService(logger),
		ScannerView: CameraScannerView,
		MapView: isMapAvailable() ? GeofenceMapView : null,
	};
}
