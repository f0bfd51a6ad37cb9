import { expect, type Page, type TestInfo } from '@playwright/test';

import { createKoboFixture } from '@dev/kobo/koboFixture';
import { writeKoboVolume } from '@dev/kobo/writeKoboVolume';

import { importDirectory } from './import';
import { pressControl } from './preview';

const RESIZED_HIGHLIGHTS = [
    [
        'The ferry left before the fog had lifted.',
        'The ferry left before the fog had lifted. Nobody on the quay thought it unusual.',
    ],
    [
        'She kept the timetable for years. A promise is easier to trust once it is printed.',
        'A promise is easier to trust once it is printed.',
    ],
] as const;

/** Imports one book from Choose Import. In the `resized` state, its highlights have new ids. */
export async function importFerryBook(page: Page, testInfo: TestInfo, state: 'first' | 'resized') {
    const fixture = createKoboFixture();
    const book = fixture.addBook({ title: 'The Early Ferry' });
    RESIZED_HIGHLIGHTS.forEach(([firstText, resizedText], index) =>
        book.addBookmark(state === 'first' ? firstText : resizedText, {
            columns: { BookmarkID: `${state}-${index}` },
        }),
    );
    await writeKoboVolume(testInfo.outputPath(state), fixture);
    await importDirectory(page, testInfo.outputPath(state));
}

/** Waits for the sheet to arrive: clicking a row that is still off screen scrolls the whole app. */
export async function openMoreMenu(page: Page) {
    await pressControl(page, 'More');
    await expect(page.getByRole('button', { name: /^Remove (note|book)/ })).toBeInViewport({
        ratio: 1,
    });
}

/** Removes the note or the book on screen. */
export async function removeFromMenu(page: Page, kind: 'note' | 'book') {
    await openMoreMenu(page);
    await pressControl(page, new RegExp(`^Remove ${kind}`));
}
