import type { i18n } from 'i18next';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { createI18n, type LanguageCode } from '../i18n/createI18n';
import { LaunchScreen } from '../screens/startup/LaunchScreen';
import type { PlatformServices } from './PlatformServices';
import { useServices } from './ServicesProvider';

const LANGUAGE_STORAGE_KEY = 'settings/language';

/** Returns the language that the user chose in the app, or else the phone's languages. */
async function loadLanguageTags({
	storage,
	device,
	environment,
}: PlatformServices): Promise<string[]> {
	try {
		const storedCode = (await storage.getMany([LANGUAGE_STORAGE_KEY]))[LANGUAGE_STORAGE_KEY];
		if (storedCode) return [storedCode];
	} catch (error) {
		// The screen that reports unreadable storage needs a language too.
		environment.logger.warn(`Reading ${LANGUAGE_STORAGE_KEY} failed`, error);
	}
	return device.getPreferredLanguageTags();
}

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
	const services = useServices();
	const [instance, setInstance] = useState<i18n>();

	useEffect(() => {
		void loadLanguageTags(services).then((languageTags) => setInstance(createI18n(languageTags)));
	}, [services]);

	if (!instance) return <LaunchScreen />;
	return <I18nextProvider i18n={instance}>{children}</I18nextProvider>;
}

/** Returns a function that changes the language and stores the choice. */
export function useChangeLanguage(): (code: LanguageCode) => Promise<void> {
	const { storage } = useServices();
	const { i18n: instance } = useTranslation();

	return async (code) => {
		await instance.changeLanguage(code);
		await storage.setMany({ [LANGUAGE_STORAGE_KEY]: code });
	};
}
