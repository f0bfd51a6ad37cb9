import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';

import { SheetHost } from '@/components/SheetHost';
import { EntitlementMonitor } from '@/features/plus/components/EntitlementMonitor';
import { SampleBannerLayout } from '@/features/sample/components/SampleBannerLayout';
import { ScheduleRefresher } from '@/features/schedules/ScheduleRefresher';
import { SyncMonitor } from '@/features/sync/components/SyncMonitor';
import { useAppTheme } from '@/theme/theme';

import { IncomingLinkHandler } from './IncomingLinkHandler';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
    const { colors, isDark } = useAppTheme();
    const [isReady, setIsReady] = useState(false);
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.surfaceBase } };
    return (
        <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
            <SheetHost>
                <SampleBannerLayout>
                    <RootNavigator />
                </SampleBannerLayout>
                <EntitlementMonitor />
                <ScheduleRefresher />
                <SyncMonitor />
                {isReady && <IncomingLinkHandler />}
            </SheetHost>
        </NavigationContainer>
    );
}
