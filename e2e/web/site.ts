import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PageId } from '../../web/frame/pages';

const WEB_DIRECTORY = path.resolve(__dirname, '../../web');
/** Not the root, which shows that the build works under any path. */
const BASE_PATH = '/pages/';

export interface Site {
    /** Ends with a slash. */
    url: string;
    stopSite(): Promise<void>;
}

/** Builds `pageIds` for release and serves them on an ephemeral port. */
export async function startSite(pageIds: readonly PageId[]): Promise<Site> {
    const { build, preview } = await import('vite');
    const outDir = await mkdtemp(path.join(tmpdir(), 'linekept-site-'));
    const input = pageIds.map((pageId) =>
        path.join(WEB_DIRECTORY, pageId === 'export' ? '' : pageId, 'index.html'),
    );
    await build({
        root: WEB_DIRECTORY,
        // A production build requires the uploader's ARM binary.
        mode: 'test',
        logLevel: 'error',
        build: { outDir },
        // An inline `input` would be appended to that of the configuration file.
        plugins: [{ name: 'select-pages', options: (options) => ({ ...options, input }) }],
    });
    const server = await preview({
        configFile: false,
        appType: 'mpa',
        base: BASE_PATH,
        build: { outDir },
        preview: { port: 0 },
    });
    const [url] = server.resolvedUrls?.local ?? [];
    if (!url) throw new Error('the preview server has no local URL');
    return {
        url,
        async stopSite() {
            await server.close();
            await rm(outDir, { recursive: true });
        },
    };
}
