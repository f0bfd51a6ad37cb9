import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '@/services/api/connectivity';

function hasNetworkChanged(previous: NetworkState, current: NetworkState): boolean {
    return (
        previous.type !== current.type ||
        previous.isConnected !== current.isConnected ||
        previous.isInternetReachable !== current.isInternetReachable
    );
}

export const expoConnectivity: Connectivity = {
    // The library also emits an unchanged state: on iOS to a new subscriber, and on Android
    // whenever a capability such as the bandwidth changes.
    subscribeToReconnect(listener) {
        let lastState: NetworkState | undefined;
        getNetworkStateAsync().then(
            (state) => (lastState ??= state),
            (error: unknown) => console.warn('getNetworkStateAsync failed:', error),
        );
        const subscription = addNetworkStateListener((state) => {
            const previousState = lastState ?? state;
            lastState = state;
            if (state.isConnected && hasNetworkChanged(previousState, state)) listener();
        });
        return () => subscription.remove();
    },
};
