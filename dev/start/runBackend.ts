import path from 'node:path';

import { startBackendServices } from '../backend/backendServices';
import { buildRustPrograms, runRustProgram } from '../backend/rustPrograms';
import {
    getDatabaseUrl,
    LOOPBACK_ADDRESS,
    REPOSITORY_DIRECTORY,
    WIRELESS_FAVORITES_PATH,
} from '../backend/settings';
import { backendHost, ports, urls } from './addresses';

/** Gives the `subscriber` login five favorites for its first wireless refresh. */
async function seedWirelessFavorites(): Promise<void> {
    const command = ['import-wireless-favorites', 'subscriber', WIRELESS_FAVORITES_PATH];
    try {
        await runRustProgram('linekept-server', command, { DATABASE_URL: getDatabaseUrl() });
    } catch (error) {
        if (!String(error).includes('already imported')) throw error;
    }
}

function reportError(error: Error): void {
    console.error(error.message);
}

async function runBackend(): Promise<void> {
    const pageUrls = [urls.app, urls.web];
    const services = await startBackendServices({
        host: backendHost,
        ports,
        dataDirectory: path.join(REPOSITORY_DIRECTORY, 'dev/.data'),
        databaseUrl: getDatabaseUrl(),
        allowedOrigins: pageUrls.flatMap((url) => [
            url,
            url.replace('localhost', LOOPBACK_ADDRESS),
        ]),
        logLine: console.log,
    });
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, () => services.stopPrograms().then(() => process.exit(0)));
    }
    console.log('Test logins, offered when the app signs in: subscriber, free, lapsed');
    console.log(`Mail inbox: ${services.inboxUrl}`);
    console.log('Building the server. The first build takes minutes; the app works meanwhile.');

    // Sign-in keeps working when the server cannot be built or cannot reach MySQL.
    await buildRustPrograms({ isQuiet: false })
        .then(() => services.startServer())
        .then(seedWirelessFavorites)
        .catch(reportError);
}

runBackend().catch((error: Error) => {
    reportError(error);
    process.exit(1);
});
