import { importFromEReader } from '@/services/import/importFromEReader';
import { createKoboFixture } from '@dev/kobo/koboFixture';
import { createTestVolume, readBackupRecords } from '@dev/testing/eReader';
import { createImportServices } from '@dev/testing/importServices';

import { createReviewRepository } from './reviewRepository';

function createVolume(text: string, DateModified: string) {
    const fixture = createKoboFixture();
    fixture.addBook().addBookmark(text, { columns: { DateModified } });
    return createTestVolume(fixture);
}

test('a re-import updates the text of a note and keeps its favorite and review item', async () => {
    const services = await createImportServices();
    const { library } = services;
    const review = createReviewRepository(library);
    await importFromEReader(services, await createVolume('Original', '2026-03-01T10:00:00Z'));
    const noteId = (await readBackupRecords(library)).notes[0]!.id;
    await library.notes.setFavorite(noteId, true);
    await review.addNotes({ kind: 'note', noteId });
    await review.markShown(noteId);
    const storedItem = await review.getItem(noteId);

    const run = await importFromEReader(
        services,
        await createVolume('Edited', '2026-04-01T10:00:00Z'),
    );

    expect(run).toMatchObject({ added: 0, updated: 1 });
    expect((await review.listEntries(null)).items).toEqual([
        {
            item: { ...storedItem, timesShown: 1 },
            note: expect.objectContaining({ id: noteId, highlight: 'Edited', favorite: true }),
        },
    ]);
});
