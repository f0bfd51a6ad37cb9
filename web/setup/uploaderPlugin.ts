import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Plugin } from 'vite';

import { UPLOADER_ASSET_PATHS } from './uploaderAssets';

/** Paths in the site, by the name that `npm run build:uploader` gives the file. */
const SITE_PATH_BY_FILE_NAME = {
    uploader: `setup/${UPLOADER_ASSET_PATHS.executable}`,
    LICENSES: `setup/${UPLOADER_ASSET_PATHS.licenses}`,
};
const ELF_MAGIC = '\x7fELF';
const ELF_MACHINE_OFFSET = 18;
const ELF_MACHINE_ARM = 40;

function isArmExecutable(path: string): boolean {
    if (!existsSync(path)) return false;
    const bytes = readFileSync(path);
    return (
        bytes.toString('latin1', 0, ELF_MAGIC.length) === ELF_MAGIC &&
        bytes[ELF_MACHINE_OFFSET] === ELF_MACHINE_ARM
    );
}

/**
 * Serves the files in `uploaderDirectory` beside the setup page, and copies them into a build.
 * In `production` mode a build of that page fails without the ARM binary; other modes take what
 * is there.
 */
export function createUploaderPlugin(uploaderDirectory: string): Plugin {
    let isReleaseBuild = false;
    const listFiles = () =>
        Object.entries(SITE_PATH_BY_FILE_NAME)
            .map(([name, sitePath]) => ({ sourcePath: join(uploaderDirectory, name), sitePath }))
            .filter(({ sourcePath }) => existsSync(sourcePath));

    return {
        name: 'linekept-uploader',
        configResolved({ command, mode }) {
            isReleaseBuild = command === 'build' && mode === 'production';
        },
        transformIndexHtml(_html, { path }) {
            if (!isReleaseBuild || path !== '/setup/index.html') return;
            const isComplete = listFiles().length === Object.keys(SITE_PATH_BY_FILE_NAME).length;
            if (!isComplete || !isArmExecutable(join(uploaderDirectory, 'uploader'))) {
                throw new Error(
                    `${uploaderDirectory} has no ARM build of the uploader. ` +
                        'Run "npm run build:uploader"; see docs/wireless.md.',
                );
            }
        },
        configureServer({ middlewares }) {
            middlewares.use((request, response, next) => {
                const file = listFiles().find(({ sitePath }) => request.url === `/${sitePath}`);
                if (!file) return next();
                response.setHeader('Content-Type', 'application/octet-stream');
                response.end(readFileSync(file.sourcePath));
            });
        },
        generateBundle() {
            for (const { sourcePath, sitePath } of listFiles()) {
                this.emitFile({
                    type: 'asset',
                    fileName: sitePath,
                    source: readFileSync(sourcePath),
                });
            }
        },
    };
}
