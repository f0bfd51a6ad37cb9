const esModulePackages = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    '@gorhom/bottom-sheet',
    'react-error-boundary',
    'fast-check',
    'pure-rand',
];

const sharedConfig = {
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/web'],
    modulePathIgnorePatterns: ['<rootDir>/(dev|web)/dist/'],
    transformIgnorePatterns: [
        `/node_modules/(?!(${esModulePackages.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
};

const pathAliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };

/** `*.test.ts`: logic without React Native. */
const nodeProject = {
    ...sharedConfig,
    displayName: 'node',
    testMatch: ['**/*.test.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    moduleNameMapper: pathAliases,
};

/** `*.test.tsx`: components and platform modules, once for each platform. */
const nativeProjects = ['ios', 'android'].map((platform) => ({
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
        '<rootDir>/dev/testing/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpComponentTests.ts'],
    moduleNameMapper: {
        ...pathAliases,
        // The entry that Metro uses. Worklets in the CommonJS build capture all of react-native.
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
        // The react-native export condition selects .mjs files, which the preset does not transform.
        '^lucide-react-native/icons/(.*)$':
            '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
}));

module.exports = {
    projects: [nodeProject, ...nativeProjects],
    testTimeout: 60_000,
    // On two cores the default is no worker at all, and one process then runs every test.
    maxWorkers: '100%',
    // Each component test file leaves its modules in memory, which slows the worker and its exit.
    workerIdleMemoryLimit: '1GB',
    workerGracefulExitTimeout: 5_000,
};
