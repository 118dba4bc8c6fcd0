import type {
	PermissionName,
	PermissionService,
	PermissionStatus,
} from '@hallvote/mobile/src/providers/PlatformServices';
import { DEFAULT_SETTINGS, type PhoneSettings } from '../settings/PhoneSettings';
import type { SettingsStore } from '../settings/SettingsStore';
import { showSystemDialog } from './systemDialog';

const SETTINGS_PAGES = {
	app: {
		message: 'Settings: turn on all permissions for Hallvote?',
		changes: {
			bluetoothPermission: 'granted',
			cameraPermission: 'granted',
			locationPermission: 'granted',
		},
	},
	bluetooth: { message: 'Settings: turn on Bluetooth?', changes: { isBluetoothOn: true } },
	location: {
		message: 'Settings: turn on precise location?',
		changes: { location: DEFAULT_SETTINGS.location },
	},
} satisfies Record<string, { message: string; changes: Partial<PhoneSettings> }>;

export function createPermissionService(settingsStore: SettingsStore): PermissionService {
	async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
		return settingsStore.getSettings()[`${name}Permission`];
	}

	// On a phone, permissions change outside the app, which then returns to the foreground.
	// react-native-web derives AppState from this event.
	settingsStore.observeValue(
		({ bluetoothPermission, cameraPermission, locationPermission }) =>
			[bluetoothPermission, cameraPermission, locationPermission].join(),
		() => document.dispatchEvent(new Event('visibilitychange')),
	);

	return {
		checkPermission,
		async requestPermission(name) {
			if ((await checkPermission(name)) === 'denied') {
				const isAllowed = await showSystemDialog({
					message: `Give Hallvote the ${name} permission?`,
					confirmLabel: 'Allow',
					cancelLabel: 'Don’t allow',
				});
				settingsStore.updateSettings({ [`${name}Permission`]: isAllowed ? 'granted' : 'blocked' });
			}
			return checkPermission(name);
		},
		async openSettings(page) {
			const { message, changes } = SETTINGS_PAGES[page];
			if (await showSystemDialog({ message, confirmLabel: 'Turn on', cancelLabel: 'Back' })) {
				settingsStore.updateSettings(changes);
			}
		},
	};
}
