import { useCalendars, useLocales } from 'expo-localization';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FormattersContext } from '@/hooks/useFormatters';
import { createI18n, resolveLanguage } from '@/i18n';
import { createFormatters } from '@/i18n/formatters';
import { useSettingsStore } from '@/stores/useSettingsStore';

export function LocaleProvider({ children }: { children: ReactNode }) {
    const systemLocales = useLocales();
    const [{ uses24hourClock }] = useCalendars();
    const setting = useSettingsStore((settings) => settings.language);
    const language =
        setting === 'system'
            ? resolveLanguage(systemLocales.map(({ languageTag }) => languageTag))
            : setting;
    const locale = [language, systemLocales[0].regionCode].filter(Boolean).join('-');

    const i18n = useMemo(() => createI18n(language), [language]);
    const formatters = useMemo(
        () => createFormatters({ locale, uses24HourClock: uses24hourClock }),
        [locale, uses24hourClock],
    );
    return (
        <I18nextProvider i18n={i18n}>
            <FormattersContext value={formatters}>{children}</FormattersContext>
        </I18nextProvider>
    );
}
