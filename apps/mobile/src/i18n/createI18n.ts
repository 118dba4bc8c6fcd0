import { createInstance, type i18n } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as english from './locales/en';
import * as spanish from './locales/es';

declare module 'i18next' {
	interface CustomTypeOptions {
		defaultNS: 'common';
		resources: typeof english;
	}
}

/** Each name is in its own language, so that a person can find theirs. */
export const LANGUAGES = [
	{ code: 'en', name: 'English' },
	{ code: 'es', name: 'Español' },
] as const;

export type LanguageCode = (typeof LANGUAGES)[number]['code'];

const DEFAULT_LANGUAGE: LanguageCode = 'en';

function isLanguageCode(text: string | undefined): text is LanguageCode {
	return LANGUAGES.some(({ code }) => code === text);
}

/** The built-in formatter caches an `Intl.NumberFormat` per value, without a limit. */
function createNumberFormatter(): (value: number, language?: string) => string {
	const formatsByLanguage: Record<string, Intl.NumberFormat> = {};
	return (value, language = DEFAULT_LANGUAGE) => {
		formatsByLanguage[language] ??= new Intl.NumberFormat(language);
		return formatsByLanguage[language].format(value);
	};
}

/** Starts in the first supported language of `languageTags`, which are BCP 47 tags. */
export function createI18n(languageTags: readonly string[]): i18n {
	const instance = createInstance();
	void instance.use(initReactI18next).init({
		resources: { en: { ...english }, es: { ...spanish } },
		lng: languageTags.map((tag) => tag.split('-')[0]).find(isLanguageCode) ?? DEFAULT_LANGUAGE,
		fallbackLng: DEFAULT_LANGUAGE,
		defaultNS: 'common',
		initAsync: false,
		// React Native renders text, not HTML.
		interpolation: { escapeValue: false },
	});
	instance.services.formatter?.add('number', createNumberFormatter());
	return instance;
}
