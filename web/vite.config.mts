import { fileURLToPath } from 'node:url';
import { defineConfig, loadEnv } from 'vite';

import { createHeadPlugin } from './build/headPlugin';
import { createUploaderPlugin } from './setup/uploaderPlugin';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const API_URL_VARIABLE = 'EXPO_PUBLIC_API_URL';

export default defineConfig(({ mode }) => {
    const envDir = resolvePath('..');
    const apiUrl = loadEnv(mode, envDir, API_URL_VARIABLE)[API_URL_VARIABLE];
    const uploaderDirectory = process.env.UPLOADER_DIRECTORY ?? resolvePath('../uploader/dist');

    return {
        appType: 'mpa',
        // Relative asset URLs let the build be served from any path.
        base: './',
        envDir,
        envPrefix: API_URL_VARIABLE,
        plugins: [createHeadPlugin(apiUrl), createUploaderPlugin(uploaderDirectory)],
        resolve: { alias: { '@': resolvePath('../src') } },
        oxc: { jsx: { runtime: 'automatic' } },
        server: { port: 5173, strictPort: true },
        // Only the worker imports these, so the dependency scan misses them and reloads the page later.
        optimizeDeps: { include: ['@sqlite.org/sqlite-wasm', 'base64-js'] },
        worker: { format: 'es' },
        build: {
            rolldownOptions: {
                // lucide-react's "use client" matters only to React Server Components.
                checks: { moduleLevelDirective: false },
                input: ['index.html', 'setup/index.html', 'compatibility/index.html'].map(
                    resolvePath,
                ),
            },
        },
    };
});
