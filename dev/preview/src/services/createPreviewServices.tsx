import { systemEnvironment } from '@hallvote/mobile/src/platform/systemEnvironment';
import type {
	DeviceService,
	LocationService,
	PlatformServices,
} from '@hallvote/mobile/src/providers/PlatformServices';
import { verifyWithNoble } from '@hallvote/protocol/test/nobleVerifier';
import waitUntil from 'p-wait-for';
import { FakeScannerView } from '../camera/FakeScannerView';
import { FakeBleAdapter } from '../radio/FakeBleAdapter';
import type { SettingsStore } from '../settings/SettingsStore';
import { FakeMapView } from './FakeMapView';
import { fileService, shareService } from './files';
import { createPermissionService } from './permissions';
import { createRelayNetwork } from './relayNetwork';
import { openPhoneStorage } from './storage';

const VIBRATION_DURATION_MS = 240;

const deviceService: DeviceService = {
	getPreferredLanguageTags: () => [...navigator.languages],
	readClipboardText: () => navigator.clipboard.readText(),
	setKeepAwake() {},
	vibrate() {
		const translate = ['0', '-3px', '3px', '-3px', '3px', '0'];
		window.frameElement?.animate({ translate }, VIBRATION_DURATION_MS);
	},
	/** A link is opened by setting the page's URL fragment to it. */
	observeDeepLinks(listener) {
		function consumeFragment(): void {
			const link = location.hash.slice(1);
			history.replaceState(null, '', location.search);
			if (link) listener(link);
		}
		consumeFragment();
		addEventListener('hashchange', consumeFragment);
		return () => removeEventListener('hashchange', consumeFragment);
	},
};

function createLocationService(settingsStore: SettingsStore): LocationService {
	return {
		getCurrentPosition: () =>
			waitUntil(() => {
				const { location } = settingsStore.getSettings();
				return location !== null && waitUntil.resolveWith(location);
			}),
	};
}

export function createPreviewServices(
	phoneId: string,
	settingsStore: SettingsStore,
): PlatformServices {
	const bleAdapter = new FakeBleAdapter(phoneId, settingsStore);
	addEventListener('pagehide', () => bleAdapter.dispose());

	return {
		...openPhoneStorage(phoneId, settingsStore),
		environment: systemEnvironment,
		verifier: verifyWithNoble,
		bleAdapter,
		relayNetwork: createRelayNetwork(settingsStore),
		permissions: createPermissionService(settingsStore),
		location: createLocationService(settingsStore),
		files: fileService,
		sharing: shareService,
		background: { async startTask() {}, async stopTask() {} },
		device: deviceService,
		ScannerView: (props) => <FakeScannerView {...props} settingsStore={settingsStore} />,
		MapView: FakeMapView,
	};
}
