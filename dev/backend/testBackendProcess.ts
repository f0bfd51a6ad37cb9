/**
 * The child process behind `startBackend`. It is separate because Jest cannot load the ES modules
 * of the services, and so that it cleans up even when the test process is killed.
 */
import { once } from 'node:events';
import { rm } from 'node:fs/promises';

import { startBackendServices } from './backendServices';
import { buildRustPrograms, runRustProgram, type Environment } from './rustPrograms';
import { LOOPBACK_ADDRESS } from './settings';

export interface ProcessOptions {
    dataDirectory: string;
    databaseUrl: string;
    allowedOrigins: string[];
    serverEnvironment?: Environment;
}

export type ProcessCommand = 'killServer' | 'startServer';

export interface BackendAddresses {
    apiUrl: string;
    issuer: string;
    inboxUrl: string;
}

async function runTestBackend(options: ProcessOptions): Promise<void> {
    // The parent's disconnect ends this process, also after Ctrl-C.
    const disconnected = once(process, 'disconnect');
    process.on('SIGINT', () => {});

    await buildRustPrograms({ isQuiet: true });
    const services = await startBackendServices({
        ...options,
        host: LOOPBACK_ADDRESS,
        ports: { api: 0, issuer: 0, inbox: 0 },
        logLine: (line) => / (WARN|ERROR) /.test(line) && console.error(line),
    });
    try {
        const { issuer, inboxUrl } = services;
        const apiUrl = await services.startServer();
        const addresses: BackendAddresses = { apiUrl, issuer, inboxUrl };
        process.send?.(addresses);
        await new Promise((resolve, reject) => {
            disconnected.then(resolve);
            process.on('message', (command: ProcessCommand) => {
                services[command]().then(() => process.send?.(addresses), reject);
            });
        });
    } finally {
        await services.killServer();
        await services.stopPrograms();
        await rm(options.dataDirectory, { recursive: true, force: true });
    }
    await runRustProgram('examples/drop_database', [], { DATABASE_URL: options.databaseUrl });
}

runTestBackend(JSON.parse(process.argv[2] ?? '')).then(
    () => process.exit(0),
    (error: Error) => {
        console.error(error.message);
        process.exit(1);
    },
);
