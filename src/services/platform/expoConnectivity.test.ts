import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { expoConnectivity } from './expoConnectivity';

jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: jest.fn(),
}));

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false } as NetworkState;
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true } as NetworkState;
const CAPTIVE_WIFI = { ...WIFI, isInternetReachable: false };
const CELLULAR = { ...WIFI, type: 'CELLULAR' } as NetworkState;

function subscribeInState(initialState: NetworkState) {
    const listener = jest.fn();
    jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
    expoConnectivity.subscribeToReconnect(listener);
    return { listener, emitState: jest.mocked(addNetworkStateListener).mock.lastCall![0] };
}

it.each([
    ['a regained connection', 1, OFFLINE, [WIFI]],
    ['a lost and regained connection', 1, WIFI, [OFFLINE, WIFI]],
    ['a move to another network', 1, WIFI, [CELLULAR]],
    ['a network that gains internet access', 1, CAPTIVE_WIFI, [WIFI]],
    ['a lost connection', 0, WIFI, [OFFLINE]],
    ['an unchanged network', 0, WIFI, [WIFI, WIFI]],
])('reports %s %i times', async (_name, expectedCount, initialState, laterStates) => {
    const { listener, emitState } = subscribeInState(initialState);
    await getNetworkStateAsync();

    laterStates.forEach(emitState);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('does not report the state that iOS sends to a new subscriber', () => {
    const { listener, emitState } = subscribeInState(WIFI);

    emitState(WIFI);

    expect(listener).not.toHaveBeenCalled();
});
