import { execFile } from 'node:child_process';
import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_DIRECTORY } from '@dev/backend/settings';
import { startBackend, type Backend } from '@dev/backend/startBackend';

export const WEB_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'web');
const UPLOADER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'uploader');

export interface SetupSite {
    /** Of the setup page. */
    url: string;
    backend: Backend;
    stopSite(): Promise<void>;
}

/** Writes the files of `npm run build:uploader` to `outputDirectory`, built for this computer. */
async function buildHostUploader(outputDirectory: string): Promise<void> {
    await promisify(execFile)('cargo', ['build', '--locked'], { cwd: UPLOADER_DIRECTORY });
    const targetDirectory = path.resolve(
        UPLOADER_DIRECTORY,
        process.env.CARGO_TARGET_DIR ?? 'target',
    );
    await mkdir(outputDirectory, { recursive: true });
    await copyFile(
        path.join(targetDirectory, 'debug/uploader'),
        path.join(outputDirectory, 'uploader'),
    );
    await copyFile(path.join(UPLOADER_DIRECTORY, 'NOTICE'), path.join(outputDirectory, 'LICENSES'));
}

/** Sets process environment variables, which is how the Vite configuration gets its settings. */
export async function runWithEnvironment<Result>(
    variables: Record<string, string>,
    action: () => Promise<Result>,
): Promise<Result> {
    const originalEnvironment = { ...process.env };
    Object.assign(process.env, variables);
    try {
        return await action();
    } finally {
        for (const name of Object.keys(process.env)) {
            if (!(name in originalEnvironment)) delete process.env[name];
        }
        Object.assign(process.env, originalEnvironment);
    }
}

/** Starts the real server, and a build of web/ that calls it and installs the host's uploader. */
export async function startSetupSite(otherAllowedOrigins: string[] = []): Promise<SetupSite> {
    const { build, preview } = await import('vite');
    const directory = await mkdtemp(path.join(tmpdir(), 'linekept-setup-'));
    const outDir = path.join(directory, 'site');
    await mkdir(outDir);

    // The site listens before it is built: the server needs its origin, and the build the server's.
    const server = await preview({
        configFile: false,
        appType: 'mpa',
        build: { outDir },
        preview: { port: 0 },
    });
    const { origin } = new URL(server.resolvedUrls?.local[0] ?? '');
    const backend = await startBackend({ allowedOrigins: [origin, ...otherAllowedOrigins] });
    await buildHostUploader(directory);
    await runWithEnvironment(
        { EXPO_PUBLIC_API_URL: backend.apiUrl, UPLOADER_DIRECTORY: directory },
        () => build({ root: WEB_DIRECTORY, mode: 'test', logLevel: 'error', build: { outDir } }),
    );

    return {
        url: `${origin}/setup/`,
        backend,
        async stopSite() {
            await server.close();
            await backend.stopBackend();
            await rm(directory, { recursive: true });
        },
    };
}
