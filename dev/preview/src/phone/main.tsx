import './reactNativeVersion';

import { App } from '@hallvote/mobile/src/App';
import { getI18n } from 'react-i18next';
import { serveScreenCaptures } from '../camera/screenCapture';
import { renderPage } from '../renderPage';
import { createPreviewServices } from '../services/createPreviewServices';
import { openSettingsStore } from '../settings/SettingsStore';
import { setFontScale } from './fontScale';
import './phone.css';
import { acquirePhoneLock } from './phoneLock';
import { SystemBars } from './SystemBars';

const phoneId = new URLSearchParams(location.search).get('id');
if (!phoneId) throw new Error('query parameter id is required, as in /phone?id=A');

document.body.className = 'waiting-for-lock';
await acquirePhoneLock(phoneId);
document.body.className = '';

const settingsStore = openSettingsStore(phoneId);
serveScreenCaptures(phoneId);
renderPage(
	<>
		<App services={createPreviewServices(phoneId, settingsStore)} />
		<SystemBars settingsStore={settingsStore} />
	</>,
);

globalThis.phoneAutomation = {
	updateSettings: (changes) => settingsStore.updateSettings(changes),
	setFontScale,
	async setLanguage(languageTag) {
		await getI18n().changeLanguage(languageTag);
	},
};
