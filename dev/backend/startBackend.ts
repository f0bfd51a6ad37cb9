import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runRustProgram, type Environment } from './rustPrograms';
import { getDatabaseUrl, OIDC_CLIENT, REPOSITORY_DIRECTORY, S3_ENVIRONMENT } from './settings';
import { signIn } from './signIn';
import { buildClaims, type TestAccountClaims } from './testAccounts';
import type { BackendAddresses, ProcessCommand, ProcessOptions } from './testBackendProcess';

interface BackendOptions {
    /** Origins of the pages that call the API, such as `http://localhost:4173`. */
    allowedOrigins?: string[];
    /** Additional server settings, such as `MAX_NOTES_PER_ACCOUNT`. */
    serverEnvironment?: Environment;
}

interface Mail {
    to: { address: string }[];
    subject: string;
    text: string;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

function createTestDatabaseUrl(): string {
    const url = new URL(getDatabaseUrl());
    url.pathname = `linekept_test_${randomUUID().replaceAll('-', '')}`;
    return url.href;
}

function forkBackendProcess(options: ProcessOptions) {
    const child = fork(path.join(__dirname, 'testBackendProcess.ts'), [JSON.stringify(options)], {
        cwd: REPOSITORY_DIRECTORY,
        execArgv: ['--import', 'tsx'],
        stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    let errorOutput = '';
    child.stderr?.on('data', (chunk) => (errorOutput += chunk));
    const exited = once(child, 'exit');

    async function waitForReply(): Promise<BackendAddresses> {
        const reply = await Promise.race([once(child, 'message'), exited.then(() => null)]);
        if (!reply) throw new Error(`the test backend exited:\n${errorOutput}`);
        return reply[0];
    }

    return {
        waitForReply,
        async runCommand(command: ProcessCommand): Promise<void> {
            child.send(command);
            await waitForReply();
        },
        async stopBackend(): Promise<void> {
            if (child.connected) child.disconnect();
            await exited;
        },
    };
}

/**
 * Starts the real server with its own identity provider, inbox, S3 and database, all on free
 * loopback ports. `stop` removes them. The server is built first if it is out of date.
 */
export async function startBackend({
    allowedOrigins = [],
    serverEnvironment,
}: BackendOptions = {}) {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'linekept-backend-'));
    const databaseUrl = createTestDatabaseUrl();
    const child = forkBackendProcess({
        dataDirectory,
        databaseUrl,
        allowedOrigins,
        serverEnvironment,
    });
    const { apiUrl, issuer, inboxUrl } = await child.waitForReply();

    /** Tokens that are issued or refreshed afterwards carry the new claims. */
    async function setTestAccount(accountId: string, claims: TestAccountClaims): Promise<void> {
        const body = JSON.stringify(claims);
        const response = await fetch(`${issuer}/test-accounts/${accountId}`, {
            method: 'PUT',
            body,
        });
        if (!response.ok) throw new Error(`invalid test account id "${accountId}"`);
    }

    return {
        ...OIDC_CLIENT,
        apiUrl,
        issuer,
        inboxUrl,
        setTestAccount,
        signIn: (accountId: string) => signIn(issuer, accountId),

        /** Signs in to a new account, so that tests can share one backend. */
        async createSubscriber() {
            const accountId = `subscriber-${randomUUID()}`;
            const claims = buildClaims(accountId, 30);
            await setTestAccount(accountId, claims);
            return { accountId, email: claims.email, ...(await signIn(issuer, accountId)) };
        },

        async listMail(): Promise<Mail[]> {
            return (await fetch(`${inboxUrl}/api/email`)).json();
        },

        /** The objects of all accounts. */
        async listObjectKeys(): Promise<string[]> {
            const bucketDirectory = path.join(dataDirectory, 's3', S3_ENVIRONMENT.S3_BUCKET);
            const paths = await readdir(bucketDirectory, { recursive: true });
            // The top level holds one directory per account.
            return paths.filter((objectPath) => objectPath.includes(path.sep));
        },

        /** Runs a subcommand such as `import-wireless-favorites` on this backend's database. */
        runServerCommand: (commandArguments: string[]) =>
            runRustProgram('linekept-server', commandArguments, { DATABASE_URL: databaseUrl }),

        killServer: () => child.runCommand('killServer'),

        /** Kills the server if it is running, then starts it at the same address. */
        async restartServer(): Promise<void> {
            await child.runCommand('killServer');
            await child.runCommand('startServer');
        },

        stopBackend: child.stopBackend,
    };
}
