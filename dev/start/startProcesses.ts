import { concurrently } from 'concurrently';

import { OIDC_CLIENT, REPOSITORY_DIRECTORY } from '../backend/settings';
import { ports, urls } from './addresses';

const { commands, result } = concurrently(
    [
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
            env: { EXPO_PUBLIC_API_URL: urls.api },
        },
        { name: 'server', command: 'node --import tsx dev/start/runBackend.ts' },
    ],
    { cwd: REPOSITORY_DIRECTORY, prefix: 'name', successCondition: 'command-app' },
);

// Expo reads Ctrl-C as a key, so no signal reaches the others. A failure of theirs leaves it running.
const [app, ...others] = commands;
app?.close.subscribe(() => others.forEach((command) => command.kill('SIGINT')));

result.catch(() => {
    process.exitCode = 1;
});
