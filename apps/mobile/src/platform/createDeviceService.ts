import type { Logger } from '@hallvote/mesh';
import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking, Vibration } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { DeviceService } from '../providers/PlatformServices';

/** iOS ignores the duration. */
const VIBRATION_DURATION_MS = 60;

export function createDeviceService(logger: Logger): DeviceService {
	return {
		getPreferredLanguageTags: () => getLocales().map((locale) => locale.languageTag),
		readClipboardText: () => Clipboard.getString(),
		setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
		vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),

		observeDeepLinks(listener) {
			let isObserving = true;
			const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
			Linking.getInitialURL().then(
				(url) => {
					if (url && isObserving) listener(url);
				},
				(error) => logger.warn('getInitialURL failed', error),
			);
			return () => {
				isObserving = false;
				subscription.remove();
			};
		},
	};
}
