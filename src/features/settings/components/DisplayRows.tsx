import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { SelectionRow } from '@/components/SelectionRow';
import { LANGUAGES } from '@/i18n';
import { APPEARANCES, useSettingsStore } from '@/stores/useSettingsStore';

export function AppearanceRow() {
    const { t } = useTranslation();
    return (
        <SelectionRow
            icon={SunMoon}
            label={t('settings.appearance')}
            choices={APPEARANCES.map((value) => ({
                value,
                label: t(`settings.appearances.${value}`),
            }))}
            value={useSettingsStore((settings) => settings.appearance)}
            onChange={(appearance) => useSettingsStore.setState({ appearance })}
        />
    );
}

export function LanguageRow() {
    const { t } = useTranslation();
    return (
        <SelectionRow
            icon={Languages}
            label={t('settings.language')}
            choices={(['system', ...LANGUAGES] as const).map((value) => ({
                value,
                label: t(`settings.languages.${value}`),
            }))}
            value={useSettingsStore((settings) => settings.language)}
            onChange={(language) => useSettingsStore.setState({ language })}
        />
    );
}
