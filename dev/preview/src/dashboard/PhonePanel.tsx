import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { Icon, type IconName } from '../Icon';
import { clearPhoneStorage } from '../services/storage';
import { openSettingsStore } from '../settings/SettingsStore';
import './phonePanel.css';
import { PhoneSettingsForm } from './PhoneSettingsForm';

const TOGGLES = [
	{ key: 'isBluetoothOn', label: 'Bluetooth', icon: 'bluetooth' },
	{ key: 'isNetworkOn', label: 'Network', icon: 'wifi' },
	{ key: 'isStorageFull', label: 'Storage full', icon: 'database-alert-outline' },
] as const;

interface IconButtonProps {
	label: string;
	icon: IconName;
	isPressed?: boolean;
	onClick(): void;
}

function IconButton({ label, icon, isPressed, onClick }: IconButtonProps): ReactElement {
	return (
		<button title={label} aria-pressed={isPressed} onClick={onClick}>
			<Icon name={icon} />
		</button>
	);
}

interface PhonePanelProps {
	phoneId: string;
	otherPhoneIds: string[];
	isRunning: boolean;
}

export function PhonePanel({ phoneId, otherPhoneIds, isRunning }: PhonePanelProps): ReactElement {
	const settingsStore = openSettingsStore(phoneId);
	const settings = useSyncExternalStore(settingsStore.subscribe, settingsStore.getSettings);
	const [launchCount, setLaunchCount] = useState(0);
	const [isErasing, setIsErasing] = useState(false);
	const title = `Phone ${phoneId}`;

	async function eraseAppData(): Promise<void> {
		if (!confirm(`Erase the groups, votes and keys on ${title}?`)) return;
		setIsErasing(true);
		await clearPhoneStorage(phoneId);
		setIsErasing(false);
	}

	return (
		<section className="phone-panel" aria-label={title}>
			<header>
				<h2>{title}</h2>
				{TOGGLES.map(({ key, label, icon }) => (
					<IconButton
						key={key}
						label={label}
						icon={icon}
						isPressed={settings[key]}
						onClick={() => settingsStore.updateSettings({ [key]: !settings[key] })}
					/>
				))}
				<IconButton
					label="Restart the app"
					icon="restart"
					onClick={() => setLaunchCount(launchCount + 1)}
				/>
				<IconButton label="Erase app data" icon="trash-can-outline" onClick={eraseAppData} />
			</header>
			<div className="phone-frame">
				{isRunning && !isErasing ? (
					<iframe key={launchCount} title={title} src={`/phone?id=${phoneId}`} />
				) : (
					<progress aria-label="Loading" />
				)}
			</div>
			<PhoneSettingsForm phoneId={phoneId} otherPhoneIds={otherPhoneIds} settings={settings} />
		</section>
	);
}
