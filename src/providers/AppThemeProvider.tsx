import { ThemeProvider } from '@shopify/restyle';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { darkTheme, lightTheme } from '@/theme/theme';

export function AppThemeProvider({ children }: { children: ReactNode }) {
    const { setNativeColorScheme } = useServices();
    const systemScheme = useColorScheme();
    const appearance = useSettingsStore((settings) => settings.appearance);
    const scheme = appearance === 'system' ? systemScheme : appearance;
    const theme = scheme === 'dark' ? darkTheme : lightTheme;

    useEffect(
        () => setNativeColorScheme(appearance === 'system' ? 'auto' : appearance),
        [appearance, setNativeColorScheme],
    );
    // The root view shows during rotation and behind modal screens.
    useEffect(() => void setBackgroundColorAsync(theme.colors.surfaceBase), [theme]);

    return (
        <ThemeProvider theme={theme}>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            {children}
        </ThemeProvider>
    );
}
