// react-native-gesture-handler calls getUIRuntimeHolder on import, and the JavaScript build of
// react-native-worklets throws from it.
jest.mock('react-native-worklets', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-worklets'),
    getUIRuntimeHolder: () => ({}),
}));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///cache/card.png' }));
// The preset's native module lacks performHapticsAsync.
jest.mock('expo-haptics');
