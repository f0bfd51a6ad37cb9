/* eslint-disable no-empty-pattern -- Playwright requires a destructuring pattern in each fixture. */
import { test as base, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createFakeJpeg, createKoboFixture, type KoboFixture } from '@dev/kobo/koboFixture';
import { writeKoboVolume, type VolumeOptions } from '@dev/kobo/writeKoboVolume';

import { startSite, type Site } from './site';

interface TestFixtures {
    /** Writes an eReader volume and resolves to its directory. */
    writeVolume(fixture?: KoboFixture, options?: VolumeOptions): Promise<string>;
}

export const test = base.extend<TestFixtures, { site: Site }>({
    site: [
        async ({}, use) => {
            const site = await startSite(['export', 'compatibility']);
            await use(site);
            await site.stopSite();
        },
        { scope: 'worker', timeout: 120_000 },
    ],
    writeVolume: ({}, use, testInfo) =>
        use(async (fixture = createThreeBookFixture(), options = {}) => {
            const directory = testInfo.outputPath('KOBOeReader');
            await writeKoboVolume(directory, fixture, options);
            return directory;
        }),
});

/** 3 books with covers, 40 notes and 2 handwritten markups. */
export function createThreeBookFixture(): KoboFixture {
    const fixture = createKoboFixture();
    const books = [
        { title: 'Été à Lisbonne', layout: 'sideloadedKepub', noteCount: 20 },
        { title: '山居筆記', layout: 'epub', noteCount: 15 },
        { title: '<b>Harbor</b> & Tide', layout: 'storeKepub', noteCount: 5 },
    ] as const;
    for (const { title, layout, noteCount } of books) {
        const book = fixture.addBook({ title, layout, coverJpeg: createFakeJpeg(title) });
        for (let paragraph = 1; paragraph <= noteCount; paragraph++) {
            const columns = paragraph === 1 ? { Type: 'note', Annotation: 'say "no"' } : undefined;
            book.addBookmark(`Passage ${paragraph}\nof ${title} 📚`, { paragraph, columns });
        }
        if (layout !== 'epub') book.addMarkup();
    }
    return fixture;
}

/** Drags files or a directory from the file system onto the page. */
export async function dropPaths(page: Page, paths: string[]): Promise<void> {
    await page.getByRole('heading', { level: 1 }).waitFor();
    const session = await page.context().newCDPSession(page);
    const data = { items: [], files: paths, dragOperationsMask: 1 };
    for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
        await session.send('Input.dispatchDragEvent', { type, x: 300, y: 300, data });
    }
}

/** Clicks the button `name` and resolves to the file that it downloads. */
export async function downloadFile(page: Page, name: string | RegExp) {
    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name }).click();
    const download = await downloadEvent;
    const path = await download.path();
    return { name: download.suggestedFilename(), path, text: await readFile(path, 'utf8') };
}

export const saveExportFile = (page: Page) => downloadFile(page, 'Save export file');

/** Parses an export file and drops the times at which the eReader was read. */
export function parseWithoutReadTimes(text: string) {
    const readTimeKeys = ['exportedAt', 'importedAt', 'updatedAt'];
    return JSON.parse(text, (key, value) => (readTimeKeys.includes(key) ? undefined : value));
}
