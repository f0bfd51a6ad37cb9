import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const BUILT_PREVIEW_PORT = 8091;
const builtPreviewUrl = `http://localhost:${BUILT_PREVIEW_PORT}`;

// PREVIEW_URL names a running preview. Without it, the output of `build:preview` is served.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
    outputDir: process.env.TEST_OUTPUT_DIRECTORY ?? 'test-results',
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        baseURL: previewUrl ?? builtPreviewUrl,
        locale: 'en-US',
        timezoneId: 'Europe/London',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: 'app', testDir: 'e2e/app', use: { viewport: { width: 390, height: 844 } } },
        { name: 'web', testDir: 'e2e/web' },
        { name: 'api', testDir: 'e2e/api' },
        { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    ],
    webServer: previewUrl
        ? undefined
        : {
              command: `vite preview dev --port ${BUILT_PREVIEW_PORT} --strictPort`,
              url: builtPreviewUrl,
          },
});
