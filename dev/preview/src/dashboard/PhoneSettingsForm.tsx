import type { PermissionStatus } from '@hallvote/mobile/src/providers/PlatformServices';
import type { ReactElement } from 'react';
import { selectFile } from '../services/files';
import { createLocation, type PhoneSettings, SIMULATED_VOTERS_ID } from '../settings/PhoneSettings';
import { openSettingsStore } from '../settings/SettingsStore';

const LOCATION_OPTIONS: Record<string, PhoneSettings['location']> = {
	'In the hall': createLocation(0),
	'1 km away': createLocation(1_000),
	'Inaccurate fix': createLocation(400, 600),
	'Approximate only': { status: 'approximateOnly' },
	'Switched off': { status: 'servicesDisabled' },
	'No fix': { status: 'noFix' },
	'Still searching': null,
};

const PERMISSION_OPTIONS: Record<string, PermissionStatus> = {
	Allowed: 'granted',
	Ask: 'denied',
	Blocked: 'blocked',
	'No hardware': 'unavailable',
};

function setInRange(phoneId: string, otherId: string, isInRange: boolean): void {
	const settingsStore = openSettingsStore(phoneId);
	const ids = settingsStore.getSettings().outOfRangeIds.filter((id) => id !== otherId);
	settingsStore.updateSettings({ outOfRangeIds: isInRange ? ids : [...ids, otherId] });
}

/** For a QR code that no phone shows, such as a screenshot of a voter credential's slip. */
async function pointCameraAtImage(phoneId: string): Promise<void> {
	const file = await selectFile('image/*');
	if (!file) return;
	const reader = new FileReader();
	reader.onload = () =>
		openSettingsStore(phoneId).updateSettings({
			cameraTarget: { imageUrl: String(reader.result) },
		});
	reader.readAsDataURL(file);
}

interface PhoneSettingsFormProps {
	phoneId: string;
	otherPhoneIds: string[];
	settings: PhoneSettings;
}

export function PhoneSettingsForm(props: PhoneSettingsFormProps): ReactElement {
	const { phoneId, otherPhoneIds, settings } = props;
	const { cameraTarget } = settings;
	const cameraOptions = {
		Nothing: null,
		...Object.fromEntries(otherPhoneIds.map((id) => [`Phone ${id}`, { phoneId: id }])),
		...(cameraTarget && 'imageUrl' in cameraTarget && { 'An image': cameraTarget }),
	};

	function renderSelect<Key extends keyof PhoneSettings>(
		label: string,
		key: Key,
		options: Record<string, PhoneSettings[Key]>,
	): ReactElement {
		return (
			<label className="setting">
				{label}
				<select
					value={JSON.stringify(settings[key])}
					onChange={({ target }) =>
						openSettingsStore(phoneId).updateSettings({ [key]: JSON.parse(target.value) })
					}
				>
					{Object.entries(options).map(([optionLabel, value]) => (
						<option key={optionLabel} value={JSON.stringify(value)} label={optionLabel} />
					))}
				</select>
			</label>
		);
	}

	function renderRangeToggle(otherId: string): ReactElement {
		const isInRange = !settings.outOfRangeIds.includes(otherId);
		function toggleRange(): void {
			setInRange(phoneId, otherId, !isInRange);
			setInRange(otherId, phoneId, !isInRange);
		}
		return (
			<button key={otherId} aria-pressed={isInRange} onClick={toggleRange}>
				{otherId}
			</button>
		);
	}

	return (
		<div className="phone-settings">
			{renderSelect('Camera points at', 'cameraTarget', cameraOptions)}
			<div className="setting" role="group" aria-label="In range of">
				In range of
				<div className="range-toggles">
					{[...otherPhoneIds, SIMULATED_VOTERS_ID].map(renderRangeToggle)}
				</div>
			</div>
			{renderSelect('Location', 'location', LOCATION_OPTIONS)}
			{renderSelect('Bluetooth permission', 'bluetoothPermission', PERMISSION_OPTIONS)}
			{renderSelect('Camera permission', 'cameraPermission', PERMISSION_OPTIONS)}
			{renderSelect('Location permission', 'locationPermission', PERMISSION_OPTIONS)}
			<div className="setting">
				Scan an image file
				<button onClick={() => pointCameraAtImage(phoneId)}>Choose…</button>
			</div>
		</div>
	);
}
