import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Library } from '@/services/database/library';
import type { Book, Note } from '@/types/library';
import { createKoboFixture, type KoboFixture } from '@dev/kobo/koboFixture';
import { writeKoboVolume, type VolumeOptions } from '@dev/kobo/writeKoboVolume';
import { createNodeVolume } from '@dev/node/nodeVolume';

const temporaryDirectories: string[] = [];

afterEach(() => {
    for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
});

/** The directory is deleted after the current test. */
export function createTemporaryDirectory(): string {
    const directory = mkdtempSync(join(tmpdir(), 'linekept-test-'));
    temporaryDirectories.push(directory);
    return directory;
}

export async function createTestVolume(fixture: KoboFixture, options?: VolumeOptions) {
    const rootDirectory = createTemporaryDirectory();
    const cacheDirectory = createTemporaryDirectory();
    await writeKoboVolume(rootDirectory, fixture, options);
    return { ...createNodeVolume(rootDirectory, cacheDirectory), rootDirectory, cacheDirectory };
}

/** Three books with 40 text notes and 2 handwritten markups. */
export function createFortyNoteFixture(): KoboFixture {
    const fixture = createKoboFixture();
    const books = [
        fixture.addBook({ title: 'First', layout: 'sideloadedKepub' }),
        fixture.addBook({ title: 'Second', layout: 'epub' }),
        fixture.addBook({ title: 'Third', layout: 'storeKepub' }),
    ];
    for (let index = 0; index < 40; index += 1) {
        books[index % books.length]?.addBookmark(`Passage ${index}`, { paragraph: index + 1 });
    }
    books[0]?.addMarkup();
    books[2]?.addMarkup();
    return fixture;
}

/** Returns every stored record; the notes are in reading order within their book. */
export async function readBackupRecords(
    library: Library,
): Promise<{ books: Book[]; notes: Note[] }> {
    const [books, notes] = await Promise.all([
        library.records.listBooks({ kind: 'backup' }, null),
        library.records.listNotes({ kind: 'backup' }, null),
    ]);
    return { books: books.items, notes: notes.items };
}
