import path from 'node:path';

import { startIdentityProvider } from './identityProvider';
import { startMailInbox } from './mailInbox';
import { startRustProgram, type Environment, type RunningProgram } from './rustPrograms';
import { OIDC_CLIENT, S3_ENVIRONMENT } from './settings';

interface BackendOptions {
    /** For the server and the identity provider. Mail and S3 always listen on loopback. */
    host: string;
    /** 0 selects a free port. */
    ports: { api: number; issuer: number; inbox: number };
    dataDirectory: string;
    databaseUrl: string;
    allowedOrigins: string[];
    serverEnvironment?: Environment;
    logLine(line: string): void;
}

/**
 * Starts the identity provider and the inbox, which live as long as this process. S3 and the
 * server start separately, because they have to be built first.
 */
export async function startBackendServices(options: BackendOptions) {
    const { host, ports, dataDirectory, allowedOrigins, logLine } = options;
    const issuer = await startIdentityProvider(host, ports.issuer);
    const inbox = await startMailInbox(ports.inbox, path.join(dataDirectory, 'mail'));
    let s3: RunningProgram | undefined;
    let server: RunningProgram | undefined;

    return {
        issuer,
        inboxUrl: inbox.inboxUrl,

        /** Returns the API's URL, which stays the same across restarts. */
        async startServer(): Promise<string> {
            const s3Arguments = [path.join(dataDirectory, 's3')];
            s3 ??= await startRustProgram(
                'examples/local_s3',
                s3Arguments,
                S3_ENVIRONMENT,
                () => {},
            );
            const environment = {
                LISTEN_ADDRESS: server?.address ?? `${host}:${ports.api}`,
                DATABASE_URL: options.databaseUrl,
                OIDC_ISSUER: issuer,
                OIDC_AUDIENCE: OIDC_CLIENT.audience,
                S3_ENDPOINT: `http://${s3.address}`,
                ...S3_ENVIRONMENT,
                SMTP_URL: inbox.smtpUrl,
                MAIL_FROM: 'Linekept <notices@linekept.test>',
                // `startRustProgram` reads the address from a text log line at level info.
                LOG_FORMAT: 'text',
                LOG_LEVEL: 'info',
                ...(allowedOrigins.length > 0 && { CORS_ALLOWED_ORIGINS: allowedOrigins.join() }),
                ...options.serverEnvironment,
            };
            server = await startRustProgram('linekept-server', ['serve'], environment, logLine);
            return `http://${server.address}`;
        },

        async killServer(): Promise<void> {
            await server?.stopProgram('SIGKILL');
        },

        async stopPrograms(): Promise<void> {
            await server?.stopProgram('SIGTERM');
            await s3?.stopProgram('SIGTERM');
        },
    };
}
