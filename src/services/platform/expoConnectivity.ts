import { addNetworkStateListener } from 'expo-network';

import type { Connectivity } from '@/services/api/connectivity';

export const expoConnectivity: Connectivity = {
    subscribeToReconnect(listener) {
        const subscription = addNetworkStateListener(({ isConnected }) => {
            if (isConnected) listener();
        });
        return () => subscription.remove();
    },
};
