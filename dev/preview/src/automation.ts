import type { HeadlessPhone } from './headless/HeadlessPhone';
import type { PhoneSettings } from './settings/PhoneSettings';

/** What phone.html offers to Playwright. */
export interface PhoneAutomation {
	updateSettings(changes: Partial<PhoneSettings>): void;
	setFontScale(fontScale: number): void;
	setLanguage(languageTag: string): Promise<void>;
}

/** What headless.html offers to Playwright. */
export interface HeadlessAutomation {
	/** Runs an engine on the storage and settings that `/phone?id=<phoneId>` uses. */
	startPhone(phoneId: string, settings: Partial<PhoneSettings>): Promise<HeadlessPhone>;
}

declare global {
	var phoneAutomation: PhoneAutomation;
	var headlessAutomation: HeadlessAutomation;
}
