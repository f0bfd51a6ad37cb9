import { expect, type Page } from '@playwright/test';

import { BOOK_LAYOUTS, createKoboFixture } from '@dev/kobo/koboFixture';
import { writeKoboVolume } from '@dev/kobo/writeKoboVolume';

import {
    openSignedInPreview,
    openWireless,
    readLibrary,
    requestPairingCode,
} from '../support/cloud';
import { importDirectory } from '../support/import';
import { openPreview, pressControl } from '../support/preview';
import {
    acceptRisks,
    chooseArchive,
    expectCard,
    openSetupPage,
    readPickerVolume,
    submitCode,
    syncFromEReader,
    test,
    writeFiles,
    writePickerVolume,
} from '../support/setupPage';

const CHAPTER_FILES = [
    ['b.xhtml', 'One'],
    ['a.xhtml', '第二章'],
    ['c.xhtml', null],
] as const;

/** 4 books, one in each layout, with 10 notes each and one record of each skipped kind. */
function createFixture(coverJpeg: Uint8Array) {
    const fixture = createKoboFixture();
    for (const layout of BOOK_LAYOUTS) {
        const title = `Été "${layout}"`;
        const book = fixture.addBook({
            title,
            layout,
            files: CHAPTER_FILES,
            coverJpeg: layout === 'storeKepub' ? coverJpeg : undefined,
        });
        for (let index = 0; index < 10; index++) {
            book.addBookmark(` Passage ${index}\nof ${title} 📚 `, {
                fileIndex: index % CHAPTER_FILES.length,
                paragraph: 10 - index,
                columns: {
                    Annotation: index % 2 ? '畫線 \\ note' : null,
                    Color: index % 5,
                    StartOffset: index,
                    ChapterProgress: 1 / (index + 1),
                },
            });
        }
        book.addMarkup();
        book.addBookmark(null, { columns: { Type: 'dogear' } });
        book.addBookmark('Deleted on the eReader', { columns: { Hidden: 'true' } });
    }
    return fixture;
}

/** Drops the fields that say how and when a record was imported. */
async function readComparableRecords(page: Page) {
    const { books, notes } = await readLibrary(page);
    const compareIds = (first: { id: string }, second: { id: string }) =>
        first.id.localeCompare(second.id);
    return {
        books: books.map(({ updatedAt, ...book }) => book).sort(compareIds),
        notes: notes.map(({ source, importedAt, ...note }) => note).sort(compareIds),
    };
}

test('a volume paired on the setup page gives the app the records that Cable gives', async ({
    page,
    browser,
    setupSite,
}, testInfo) => {
    test.slow();
    const { backend } = setupSite;
    const volumeDirectory = testInfo.outputPath('KOBOeReader');
    const coverJpeg = await page.screenshot({
        type: 'jpeg',
        clip: { x: 0, y: 0, width: 60, height: 90 },
    });
    await writeKoboVolume(volumeDirectory, createFixture(coverJpeg));

    const code = await test.step('get a pairing code in the app', async () => {
        await openSignedInPreview(page, backend, (await backend.createSubscriber()).accountId);
        await openWireless(page);
        return requestPairingCode(page);
    });

    await test.step('set up the eReader', async () => {
        const setupPage = await browser.newPage();
        await openSetupPage(setupPage, setupSite.url);
        await writePickerVolume(setupPage);
        await pressControl(setupPage, 'Choose eReader');
        await acceptRisks(setupPage);
        await chooseArchive(setupPage);
        await submitCode(setupPage, code);
        await expectCard(setupPage, 'Your eReader is ready');
        await writeFiles(volumeDirectory, await readPickerVolume(setupPage));
        await setupPage.close();
        await expect(page.getByText('Waiting for the first sync')).toBeVisible();
    });

    await test.step('sync on the eReader', async () => {
        expect(await syncFromEReader(volumeDirectory)).toBe(
            'Sent the notes of 4 books.\nNow tap Refresh in the app.',
        );
        expect(await syncFromEReader(volumeDirectory)).toBe('No new notes since the last sync.');
    });

    await test.step('refresh in the app', async () => {
        await pressControl(page, 'Refresh');
        await expect(page.getByRole('heading', { name: '40 notes added' })).toBeVisible();
        await expect(page.getByText('4 skipped (handwritten)')).toBeVisible();
    });

    await test.step('compare with a cable import on another phone', async () => {
        const cablePage = await browser.newPage();
        await openPreview(cablePage);
        await pressControl(cablePage, 'Import my highlights');
        await importDirectory(cablePage, volumeDirectory);
        await expect(cablePage.getByRole('heading', { name: '40 notes added' })).toBeVisible();
        const cableRecords = await readComparableRecords(cablePage);
        await cablePage.close();

        expect(cableRecords.books.filter(({ coverHash }) => coverHash)).toHaveLength(1);
        expect(await readComparableRecords(page)).toEqual(cableRecords);
    });

    await test.step('the app shows the eReader’s cover', async () => {
        await pressControl(page, 'Open My Library');
        await expect(
            page.getByRole('button', { name: /storeKepub/ }).locator('img'),
        ).toHaveJSProperty('naturalWidth', 60);
    });
});
