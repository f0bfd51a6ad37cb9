import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppNavigation } from '@/navigation/AppNavigation';
import { AppProviders } from '@/providers/AppProviders';
import type { AppServices } from '@/types/appServices';

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
    return (
        <AppProviders services={services}>
            <AppNavigation />
        </AppProviders>
    );
}
