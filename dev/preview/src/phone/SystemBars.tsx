import { type ReactElement, useSyncExternalStore } from 'react';
import { Icon } from '../Icon';
import type { SettingsStore } from '../settings/SettingsStore';

/** The status bar and the home indicator. The time is fixed, so that screenshots are comparable. */
export function SystemBars({ settingsStore }: { settingsStore: SettingsStore }): ReactElement {
	const settings = useSyncExternalStore(settingsStore.subscribe, settingsStore.getSettings);
	return (
		<>
			<div className="status-bar" aria-hidden>
				<time>7:42</time>
				<Icon name={settings.isBluetoothOn ? 'bluetooth' : 'bluetooth-off'} />
				<Icon name={settings.isNetworkOn ? 'signal-cellular-2' : 'airplane'} />
				<Icon name="battery-80" />
			</div>
			<div className="home-indicator" />
		</>
	);
}
