import type { TestPhone } from '@hallvote/engine/test/TestPhone';
import type { BleAdapter, Clock } from '@hallvote/mesh';
import { createSeededRandom } from '@hallvote/protocol/test/seededRandom';
import { verifySynchronously } from '@hallvote/protocol/test/synchronousVerifier';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { View } from 'react-native';
import type {
	LocationResult,
	PermissionName,
	PermissionStatus,
	PickFileResult,
	PlatformServices,
	SharedFile,
} from '../src/providers/PlatformServices';

const FONT_PATH = join(__dirname, '../assets/fonts/Inter-SemiBold.ttf');

/** A test sets what the device answers, and reads what the app asked of it. */
export class FakeDevice {
	permissionStatuses: Record<PermissionName, PermissionStatus> = {
		bluetooth: 'granted',
		camera: 'granted',
		location: 'granted',
	};
	/** The status that a permission prompt ends with. */
	promptAnswer: PermissionStatus = 'granted';
	locationResult: LocationResult | Promise<LocationResult> = { status: 'noFix' };
	pickedFile: PickFileResult = { status: 'cancelled' };
	pickedIcon: Uint8Array | undefined;
	shareResult: 'shared' | 'cancelled' | Promise<never> = 'shared';
	clipboardText = '';
	launchUrl: string | undefined;
	languageTags = ['en-GB'];
	isScanBlocked = false;
	MapView: PlatformServices['MapView'] = null;

	readonly promptedPermissions: PermissionName[] = [];
	readonly openedSettingsPages: string[] = [];
	readonly sharedFiles: SharedFile[] = [];
	readonly sharedTexts: string[] = [];
	readonly deepLinkListeners = new Set<(url: string) => void>();
	fixCount = 0;
	vibrationCount = 0;
	isKeptAwake = false;
	isBackgroundTaskRunning = false;

	createServices(phone: TestPhone, clock: Clock): PlatformServices {
		return {
			environment: { clock, random: createSeededRandom('app'), logger: { warn: jest.fn() } },
			storage: phone.storage,
			secureStorage: phone.secureStorage,
			verifier: verifySynchronously,
			relayNetwork: phone.relayNetwork,
			// Unused, because the phone's engine already runs on a fake transport.
			bleAdapter: {} as BleAdapter,
			observeScanBlocked: (listener) => {
				listener(this.isScanBlocked);
				return () => undefined;
			},
			permissions: {
				checkPermission: async (name) => this.permissionStatuses[name],
				requestPermission: async (name) => this.requestPermission(name),
				openSettings: async (page) => void this.openedSettingsPages.push(page),
			},
			location: {
				getCurrentPosition: async () => {
					this.fixCount++;
					return this.locationResult;
				},
			},
			files: {
				pickFile: async () => this.pickedFile,
				pickIcon: async () => this.pickedIcon,
				readFontFile: async () => new Uint8Array(readFileSync(FONT_PATH)),
			},
			sharing: {
				shareFile: async (file) => {
					this.sharedFiles.push(file);
					return this.shareResult;
				},
				shareText: async (text) => void this.sharedTexts.push(text),
			},
			background: {
				startTask: async () => void (this.isBackgroundTaskRunning = true),
				stopTask: async () => void (this.isBackgroundTaskRunning = false),
			},
			device: {
				getPreferredLanguageTags: () => this.languageTags,
				readClipboardText: async () => this.clipboardText,
				setKeepAwake: (isEnabled) => void (this.isKeptAwake = isEnabled),
				vibrate: () => void this.vibrationCount++,
				observeDeepLinks: (listener) => {
					if (this.launchUrl) listener(this.launchUrl);
					this.deepLinkListeners.add(listener);
					return () => void this.deepLinkListeners.delete(listener);
				},
			},
			ScannerView: (scannerProps) => <View testID="camera" {...scannerProps} />,
			MapView: this.MapView,
		};
	}

	private requestPermission(name: PermissionName): PermissionStatus {
		if (this.permissionStatuses[name] === 'denied') {
			this.promptedPermissions.push(name);
			this.permissionStatuses[name] = this.promptAnswer;
		}
		return this.permissionStatuses[name];
	}
}
