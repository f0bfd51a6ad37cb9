import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Box } from '@/components/Box';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useServices } from '@/hooks/useServices';
import { resolveLanguage } from '@/i18n';
import { renderCompatibilityPage } from '@/services/compatibility/renderCompatibilityPage';
import { useAppTheme } from '@/theme/theme';

export function CompatibilityScreen() {
    const { t, i18n } = useTranslation();
    const { HtmlView } = useServices();
    const { colors } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const bottomInset = useBottomInset();
    const language = resolveLanguage([i18n.language]);
    const html = useMemo(
        () => renderCompatibilityPage({ language, colors, fontScale }),
        [language, colors, fontScale],
    );
    return (
        <Screen>
            <NavigationBar />
            <Box flex={1} style={{ paddingBottom: bottomInset }}>
                <HtmlView html={html} label={t('compatibility.title')} />
            </Box>
        </Screen>
    );
}
