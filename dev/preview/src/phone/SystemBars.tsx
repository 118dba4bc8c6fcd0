import { type ReactElement, useSyncExternalStore } from 'react';
import { Icon } from '../Icon';
import type { SettingsStore } from '../settings/SettingsStore';

/** The status bar and the home indicator. The time is fixed, so that screenshots are comparable. */
export function SystemBars({ settingsStore }: { settingsStore: SettingsStore }): ReactElement {
	const settings = useSyncExternalStore(settingsStore.subscribe, settingsStore.getSettings);
	const bluetoothIcon = settings.isBluetoothOn ? 'bluetooth' : 'bluetooth-off';
	const networkIcon = settings.isNetworkOn ? 'signal-cellular-2' : 'airplane';
	return (
		<>
			{/* Chromium does not repaint a text mask when its text changes, so the key replaces it. */}
			<div key={bluetoothIcon + networkIcon} className="status-bar" aria-hidden>
				<time>7:42</time>
				<Icon name={bluetoothIcon} />
				<Icon name={networkIcon} />
				<Icon name="battery-80" />
			</div>
			<div className="home-indicator" />
		</>
	);
}
