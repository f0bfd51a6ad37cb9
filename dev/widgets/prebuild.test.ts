import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { renderLayout } from './widgetRuntime';

const TOOL_TIMEOUT_MS = 300_000;
const ANDROID_MAIN = 'android/app/src/main';

let projectDirectory: string;

function runNode(scriptArguments: string[], cwd: string) {
    const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    return promisify(execFile)(process.execPath, scriptArguments, {
        cwd,
        env: { ...env, NODE_ENV: 'production' },
    });
}

function readOutput(path: string): string {
    return readFileSync(join(projectDirectory, path), 'utf8');
}

// Prebuild only writes project files, so it needs neither platform's SDK.
beforeAll(async () => {
    projectDirectory = mkdtempSync(join(tmpdir(), 'linekept-prebuild-'));
    for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
        cpSync(path, join(projectDirectory, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
    await runNode([require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], projectDirectory);
}, TOOL_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
    test('has one widget with the home-screen and lock-screen families', () => {
        expect(readOutput('ios/ExpoWidgetsTarget/DailyPickWidget.swift')).toContain(
            '[.systemSmall, .systemMedium, .systemLarge, .systemExtraLarge, .accessoryRectangular, .accessoryInline]',
        );
        expect(readOutput('ios/ExpoWidgetsTarget/index.swift').match(/\w+PickWidget/g)).toEqual([
            'DailyPickWidget',
        ]);
    });

    test.each(['Linekept', 'ExpoWidgetsTarget'])('puts %s in the app group', (target) => {
        expect(readOutput(`ios/${target}/${target}.entitlements`)).toContain('group.app.linekept');
    });

    test('has no push entitlement', () => {
        expect(readOutput('ios/Linekept/Linekept.entitlements')).not.toContain('aps-environment');
    });

    test.each([
        ['background processing', /<string>processing<\/string>/],
        ['the task identifier', /BGTaskSchedulerPermittedIdentifiers/],
        ['the link scheme', /<string>linekept<\/string>/],
        ['the usage string that Save Image needs', /NSPhotoLibraryAddUsageDescription/],
        ['settings as part of backups', /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/],
    ])('declares %s', (_name, pattern) => {
        expect(readOutput('ios/Linekept/Info.plist')).toMatch(pattern);
    });
});

describe('the Android project', () => {
    test.each([
        ['Small', 2, 2],
        ['Medium', 4, 2],
        ['Large', 4, 4],
    ])('has a %s widget of %i by %i cells', (size, width, height) => {
        const info = readOutput(
            `${ANDROID_MAIN}/res/xml/${size.toLowerCase()}_pick_widget_info.xml`,
        );

        expect(info).toContain(`targetCellWidth="${width}"`);
        expect(info).toContain(`targetCellHeight="${height}"`);
        expect(readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(
            `${size}PickWidgetProvider`,
        );
    });

    test.each([
        'android.permission.SCHEDULE_EXACT_ALARM',
        '@drawable/notification_icon',
        'android:scheme="linekept"',
    ])('declares %s', (declaration) => {
        expect(readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(declaration);
    });

    test.each(['small', 'medium', 'large'])('redraws the %s widget hourly', (size) => {
        expect(readOutput(`${ANDROID_MAIN}/res/xml/${size}_pick_widget_info.xml`)).toContain(
            'updatePeriodMillis="3600000"',
        );
    });

    test("translates every widget's name and description", () => {
        const listStringNames = (path: string) =>
            readOutput(`${ANDROID_MAIN}/res/${path}`).match(/(?<=<string name=")\w+/g);

        expect(listStringNames('values-b+zh+Hant/strings.xml')).toEqual(
            listStringNames('values/expo_widgets.xml'),
        );
    });

    test('asks for no permission that the app does not use', () => {
        const manifest = readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`);

        const permissions = manifest
            .match(/<uses-permission [^>]*>/g)!
            .filter((element) => !element.includes('tools:node="remove"'))
            .map((element) => element.match(/permission\.(\w+)/)![1]);

        expect(permissions).toEqual(['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
    });

    // The rules of the expo-secure-store plugin would back up shared preferences only.
    test('leaves the library in backups', () => {
        const manifest = readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`);

        expect(manifest).toContain('android:allowBackup="true"');
        expect(manifest).not.toMatch(/fullBackupContent|dataExtractionRules/);
    });
});

// The native build runs this script, which fails if a layout module and app.json name other widgets.
test.each([
    ['ios', 'ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json', ['DailyPickWidget']],
    [
        'android',
        `${ANDROID_MAIN}/expo-widgets-layout-registry.config.json`,
        ['SmallPickWidget', 'MediumPickWidget', 'LargePickWidget'],
    ],
])(
    'the %s build can embed the layouts with their initial text',
    async (platform, configPath, widgetNames) => {
        const script = 'node_modules/expo-widgets/scripts/build-layout-registry.mjs';
        const paths = ['registry.json', configPath].map((path) => join(projectDirectory, path));

        await runNode([script, '.', platform, ...paths], '.');

        const { widgets } = JSON.parse(readOutput('registry.json'));
        expect(Object.keys(widgets)).toEqual(widgetNames);
        const { layout, initialProps } = widgets[widgetNames[0]!];
        const nodes = renderLayout(platform, { layout, props: initialProps, environment: {} });
        expect(nodes.at(-1)!.props.text).toMatch(/^Import your highlights/);
    },
    TOOL_TIMEOUT_MS,
);
