import { Languages } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '@/i18n';

import { saveLanguage } from './language';

const NATIVE_NAMES: Record<Language, string> = { en: 'English', 'zh-Hant': '繁體中文' };

export function LanguageSelect() {
    const { t, i18n } = useTranslation();

    function changeLanguage(language: string) {
        saveLanguage(language);
        void i18n.changeLanguage(language);
    }

    return (
        <div className="language-select">
            <Languages size={16} aria-hidden />
            <select
                aria-label={t('exportPage.frame.language')}
                value={i18n.language}
                onChange={(event) => changeLanguage(event.target.value)}
            >
                {LANGUAGES.map((language) => (
                    <option key={language} value={language} lang={language}>
                        {NATIVE_NAMES[language]}
                    </option>
                ))}
            </select>
        </div>
    );
}
