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
    { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
    { object: 'Array', property: 'fromAsync', message: 'Hermes does not implement it.' },
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
        object: 'Intl',
        property,
        message: 'Hermes does not implement it.',
    })),
];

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
        files: ['*.config.js', 'dev/*.config.js'],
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
            'no-restricted-globals': ['error', '__DEV__'],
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
