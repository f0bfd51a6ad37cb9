const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const testFiles = ['**/*.test.{ts,tsx}'];
const releaseSources = ['./index.ts', './App.tsx', './src'];

const importZones = [
    { target: [...releaseSources, './web'], from: './dev', message: 'Only tests import dev/.' },
    { target: releaseSources, from: './web' },
    {
        target: [
            './src/services',
            './src/components',
            './src/hooks',
            './src/stores',
            './src/theme',
        ],
        from: './src/features',
        message: 'Features use shared code, never the reverse.',
    },
    {
        target: './src/services',
        from: ['./src/components', './src/hooks', './src/navigation', './src/stores'],
        message: 'Services do not depend on the UI.',
    },
    {
        target: './src/features/**',
        from: './src/features/*/screens/**',
        message: 'Only navigation imports a screen.',
    },
    {
        target: './web',
        from: './src',
        except: ['./services', './types', './i18n', './theme/tokens.ts'],
        message: 'web/ imports only services, types, translations and design tokens.',
    },
    { target: './web', from: './src/services/platform' },
];

const apisMissingFromHermes = [
    ...[
        'toSorted',
        'getOrInsert',
        'getOrInsertComputed',
        'toBase64',
        'toHex',
        'formatRange',
        'formatRangeToParts',
    ].map((property) => ({ property })),
    ...[
        'Array.fromAsync',
        'Intl.DisplayNames',
        'Intl.DurationFormat',
        'Intl.ListFormat',
        'Intl.Locale',
        'Intl.PluralRules',
        'Intl.RelativeTimeFormat',
        'Intl.Segmenter',
        'Intl.supportedValuesOf',
        'JSON.rawJSON',
        'RegExp.escape',
        'Uint8Array.fromBase64',
        'Uint8Array.fromHex',
    ].map((name) => {
        const [object, property] = name.split('.');
        return { object, property };
    }),
].map((api) => ({ ...api, message: 'Hermes does not implement it.' }));

const barrelImports = [
    { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
    { name: 'date-fns', message: 'Import date-fns/<function>.' },
].map((entry) => ({ ...entry, allowTypeImports: true }));

module.exports = defineConfig([
    {
        ignores: [
            '**/dist/',
            '**/.expo/',
            'ios/',
            'android/',
            'dev/public/sqlite/',
            'server/',
            'uploader/',
            '**/*.generated.ts',
        ],
    },
    expoConfig,
    { settings: { 'import/resolver': { typescript: true } } },
    {
        files: ['**/*.{ts,tsx}'],
        rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
        files: ['*.config.js', 'dev/*.config.js', 'plugins/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['index.ts', 'App.tsx', 'src/**', 'web/**'],
        ignores: testFiles,
        rules: {
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { zones: importZones }],
        },
    },
    {
        files: ['index.ts', 'App.tsx', 'src/**'],
        ignores: testFiles,
        rules: {
            'no-restricted-properties': ['error', ...apisMissingFromHermes],
            'no-restricted-globals': ['error', '__DEV__', 'crypto', 'Temporal'],
            // Metro does not tree-shake, so a barrel import bundles the whole package.
            'no-restricted-imports': ['error', { paths: barrelImports }],
        },
    },
    {
        files: ['src/services/**'],
        ignores: ['src/services/platform/**', ...testFiles],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    paths: barrelImports,
                    patterns: [
                        {
                            regex: '^(react($|-)|@react-|expo($|-)|@expo/|node:|@/services/platform)',
                            message: 'Only services/platform depends on a runtime.',
                        },
                    ],
                },
            ],
        },
    },
    {
        // Playwright names the callback of a fixture `use`, which is not the React hook.
        files: ['e2e/**'],
        rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
]);
