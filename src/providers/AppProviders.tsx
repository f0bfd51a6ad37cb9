import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/toast';
import { ServicesContext } from '@/hooks/useServices';
import { waitForStoreHydration } from '@/stores/createPersistedStore';
import { SERIF_BOLD_FONT, SERIF_FONT } from '@/theme/theme';
import type { AppServices } from '@/types/appServices';

import { AppThemeProvider } from './AppThemeProvider';
import { ErrorScreen } from './ErrorScreen';
import { LibraryProvider } from './LibraryProvider';
import { LocaleProvider } from './LocaleProvider';
import { QueryProvider } from './QueryProvider';

const FONTS = { [SERIF_FONT]: Literata_400Regular, [SERIF_BOLD_FONT]: Literata_600SemiBold };

function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
    const { t } = useTranslation();
    // After an error in the first screen, LibraryProvider's effect never runs.
    useEffect(() => {
        hideSplashScreen();
    }, []);
    return (
        <ErrorScreen
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            onRetry={resetErrorBoundary}
        />
    );
}

function useAreResourcesLoaded(): boolean {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const [areStoresHydrated, setAreStoresHydrated] = useState(false);
    useEffect(() => void waitForStoreHydration().then(() => setAreStoresHydrated(true)), []);
    return areStoresHydrated && (areFontsLoaded || fontError !== null);
}

export function AppProviders({
    services,
    children,
}: {
    services: AppServices;
    children: ReactNode;
}) {
    if (!useAreResourcesLoaded()) return null;
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ServicesContext value={services}>
                    <AppThemeProvider>
                        <LocaleProvider>
                            <ErrorBoundary FallbackComponent={RecoveryScreen}>
                                <QueryProvider>
                                    <LibraryProvider>{children}</LibraryProvider>
                                </QueryProvider>
                            </ErrorBoundary>
                            <ToastHost />
                        </LocaleProvider>
                    </AppThemeProvider>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
