import { createInstance, type i18n } from 'i18next';

import { english } from './resources/en';
import { traditionalChinese } from './resources/zh-Hant';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof english };
    }
}

export const LANGUAGES = ['en', 'zh-Hant'] as const;
export type Language = (typeof LANGUAGES)[number];

const TRADITIONAL_CHINESE_TAG = /^zh-(Hant|TW|HK|MO)\b/i;

/** Returns the first supported language among BCP 47 `languageTags`, which are in priority order. */
export function resolveLanguage(languageTags: readonly string[]): Language {
    for (const languageTag of languageTags) {
        if (TRADITIONAL_CHINESE_TAG.test(languageTag)) return 'zh-Hant';
        if (/^en\b/i.test(languageTag)) return 'en';
    }
    return 'en';
}

export function createI18n(language: Language): i18n {
    const instance = createInstance();
    void instance.init({
        lng: language,
        fallbackLng: 'en',
        initAsync: false,
        resources: { en: { translation: english }, 'zh-Hant': { translation: traditionalChinese } },
        // React escapes text, and code that writes HTML escapes the translated string.
        interpolation: { escapeValue: false },
    });
    return instance;
}
