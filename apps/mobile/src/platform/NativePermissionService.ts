import type { Logger } from '@hallvote/mesh';
import { AppState, Linking, Platform } from 'react-native';
import {
	checkMultiple,
	type Permission,
	PERMISSIONS,
	requestMultiple,
} from 'react-native-permissions';
import type {
	PermissionName,
	PermissionService,
	PermissionStatus,
} from '../providers/PlatformServices';

const ANDROID_12_API_LEVEL = 31;

const ANDROID_SETTINGS_ACTIONS = {
	bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
	location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export interface PermissionObserver {
	/** Reports the status now and whenever it may have changed, for the life of the process. */
	observePermission(name: PermissionName, listener: (status: PermissionStatus) => void): void;
}

function getSystemPermissions(): Record<PermissionName, Permission[]> {
	const { ANDROID, IOS } = PERMISSIONS;
	if (Platform.OS !== 'android') {
		return {
			bluetooth: [IOS.BLUETOOTH],
			camera: [IOS.CAMERA],
			location: [IOS.LOCATION_WHEN_IN_USE],
		};
	}
	return {
		bluetooth:
			Platform.Version >= ANDROID_12_API_LEVEL
				? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT, ANDROID.BLUETOOTH_ADVERTISE]
				: [ANDROID.ACCESS_FINE_LOCATION],
		camera: [ANDROID.CAMERA],
		// Android 12 ignores a request for the fine location without the coarse one.
		location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
	};
}

export class NativePermissionService implements PermissionService, PermissionObserver {
	/** Android reports `blocked` only as the result of a request, never of a check. */
	private readonly blockedNames = new Set<PermissionName>();
	private readonly observers: (() => void)[] = [];

	constructor(private readonly logger: Logger) {
		AppState.addEventListener('change', (appState) => {
			if (appState === 'active') this.notifyObservers();
		});
	}

	async checkPermission(name: PermissionName): Promise<PermissionStatus> {
		const statuses = Object.values(await checkMultiple(getSystemPermissions()[name]));
		// The location service reports an approximate location as such.
		const isGranted =
			name === 'location'
				? statuses.includes('granted')
				: statuses.every((status) => status === 'granted');
		if (isGranted) return 'granted';
		if (statuses.includes('unavailable')) return 'unavailable';
		return statuses.includes('blocked') || this.blockedNames.has(name) ? 'blocked' : 'denied';
	}

	async requestPermission(name: PermissionName): Promise<PermissionStatus> {
		const statuses = Object.values(await requestMultiple(getSystemPermissions()[name]));
		if (statuses.includes('blocked')) this.blockedNames.add(name);
		else this.blockedNames.delete(name);
		this.notifyObservers();
		// On iOS a granted Bluetooth request returns `unavailable` while the radio is off.
		return this.checkPermission(name);
	}

	async openSettings(page: 'app' | 'bluetooth' | 'location'): Promise<void> {
		if (Platform.OS === 'android' && page !== 'app') {
			await Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]);
			return;
		}
		// The user can choose "Ask every time" there, which makes a permission requestable again.
		this.blockedNames.clear();
		await Linking.openSettings();
	}

	observePermission(name: PermissionName, listener: (status: PermissionStatus) => void): void {
		const reportStatus = (): void => {
			this.checkPermission(name)
				.then(listener)
				.catch((error) => this.logger.warn(`Observing the ${name} permission failed`, error));
		};
		this.observers.push(reportStatus);
		reportStatus();
	}

	private notifyObservers(): void {
		this.observers.forEach((reportStatus) => reportStatus());
	}
}
