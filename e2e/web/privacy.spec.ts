import { expect } from '@playwright/test';

import { dropPaths, saveExportFile, test } from './exportPage';

const STATIC_FILE_PATH = /^(assets\/[\w-]+\.(js|css|ttf))?$/;

test('requests only its own static files during an export', async ({
    page,
    context,
    site,
    writeVolume,
}) => {
    const requests: { method: string; url: string; body: string | null }[] = [];
    context.on('request', (request) => {
        requests.push({ method: request.method(), url: request.url(), body: request.postData() });
    });
    await page.goto(site.url);
    await dropPaths(page, [await writeVolume()]);
    await saveExportFile(page);

    const networkRequests = requests.filter(({ url }) => !/^(blob|data):/.test(url));
    expect(networkRequests.map(({ url }) => url)).toContainEqual(
        expect.stringContaining('exportWorker'),
    );
    for (const { method, url, body } of networkRequests) {
        expect({ method, body, path: url.replace(site.url, '') }).toEqual({
            method: 'GET',
            body: null,
            path: expect.stringMatching(STATIC_FILE_PATH),
        });
    }
});

for (const pagePath of ['', 'compatibility/']) {
    test(`the policy of /${pagePath} blocks a request to its own server`, async ({
        page,
        site,
    }) => {
        await page.goto(site.url + pagePath);

        const violatedDirective = await page.evaluate(
            (url) =>
                new Promise((resolve) => {
                    document.addEventListener('securitypolicyviolation', (event) =>
                        resolve(event.effectiveDirective),
                    );
                    fetch(url, { method: 'POST', body: 'note' }).then(
                        () => resolve(null),
                        () => {},
                    );
                }),
            site.url,
        );

        expect(violatedDirective).toBe('connect-src');
    });
}

test('the policy applies inside the worker too', async ({ page, context, site, writeVolume }) => {
    // The worker's code is replaced by a request to the site's server, and reports its outcome.
    await context.route('**/exportWorker*', (route) =>
        route.fulfill({
            contentType: 'text/javascript',
            body: `
                self.addEventListener('securitypolicyviolation', (event) => console.log('outcome', event.effectiveDirective));
                fetch('${site.url}').then(() => console.log('outcome sent'), () => {});`,
        }),
    );
    await page.goto(site.url);
    const message = page.waitForEvent('console', (entry) => entry.text().startsWith('outcome'));

    await dropPaths(page, [await writeVolume()]);

    expect((await message).text()).toBe('outcome connect-src');
});
