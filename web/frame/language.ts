import { LANGUAGES, resolveLanguage, type Language } from '@/i18n';

const STORAGE_KEY = 'linekept.language';

/** Returns the language that the user last chose, or else the browser's. */
export function loadLanguage(): Language {
    try {
        const storedValue = localStorage.getItem(STORAGE_KEY);
        const storedLanguage = LANGUAGES.find((language) => language === storedValue);
        if (storedLanguage) return storedLanguage;
    } catch {
        // localStorage throws when the user blocks site data.
    }
    return resolveLanguage(navigator.languages);
}

export function saveLanguage(language: string): void {
    try {
        localStorage.setItem(STORAGE_KEY, language);
    } catch {
        // With site data blocked, the choice lasts until the page is closed.
    }
}
