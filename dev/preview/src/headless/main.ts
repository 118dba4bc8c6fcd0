import { openPhoneStorage } from '../services/storage';
import { openSettingsStore } from '../settings/SettingsStore';
import { startHeadlessPhone } from './HeadlessPhone';

globalThis.headlessAutomation = {
	startPhone(phoneId, settings) {
		const settingsStore = openSettingsStore(phoneId);
		settingsStore.updateSettings(settings);
		return startHeadlessPhone(phoneId, settingsStore, openPhoneStorage(phoneId, settingsStore));
	},
};
