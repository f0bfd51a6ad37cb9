import type { ConcurrentlyCommandInput } from 'concurrently';

import { OIDC_CLIENT, REPOSITORY_DIRECTORY } from '../backend/settings';
import { ports, urls } from './addresses';

const processes: ConcurrentlyCommandInput[] = [
    {
        name: 'app',
        command: `expo start dev --web --dev-client --port ${ports.app}`,
        // Expo needs the terminal for its QR code and keyboard shortcuts.
        raw: true,
        env: {
            EXPO_PUBLIC_WEB_URL: urls.web,
            EXPO_PUBLIC_API_URL: urls.api,
            EXPO_PUBLIC_OIDC_ISSUER: urls.issuer,
            EXPO_PUBLIC_OIDC_CLIENT_ID: OIDC_CLIENT.clientId,
            EXPO_PUBLIC_OIDC_SCOPES: OIDC_CLIENT.scopes,
            EXPO_PUBLIC_OIDC_AUDIENCE: OIDC_CLIENT.audience,
        },
    },
    {
        name: 'web',
        command: `vite web --port ${ports.web} --strictPort --clearScreen false`,
        // Vite warns that its config imports .ts files, but the app's design tokens must be one.
        env: { EXPO_PUBLIC_API_URL: urls.api, VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
    },
    { name: 'server', command: 'node --import tsx dev/start/runBackend.ts' },
];

/** The app keeps running when another process fails, and the others stop when the app does. */
async function startProcesses(): Promise<void> {
    // concurrently works only as an ES module, and this file is loaded as CommonJS.
    const { concurrently } = await import('concurrently');
    const { commands, result } = concurrently(processes, {
        cwd: REPOSITORY_DIRECTORY,
        prefix: 'name',
        successCondition: 'command-app',
    });

    // Expo reads Ctrl-C as a key, so no signal reaches the others.
    const [app, ...others] = commands;
    app?.close.subscribe(() => others.forEach((command) => command.kill('SIGINT')));
    process.exitCode = await result.then(
        () => 0,
        () => 1,
    );
}

void startProcesses();
