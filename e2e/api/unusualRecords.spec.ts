import { MAX_PASSAGE_BYTES } from '@/services/import/limits';
import { UNUSUAL_FIXTURES } from '@dev/kobo/unusualFixtures';
import { pairEReaderWithAccount } from '@dev/testing/eReaderUploads';
import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { connectToBackend } from '@dev/testing/syncDevice';

import { expect, test } from '../support/cloud';

/** JSON writes each of these characters as six bytes. */
const ESCAPED_PASSAGE = '\u0001'.repeat(MAX_PASSAGE_BYTES - 1_000);

for (const [name, { books }] of Object.entries(UNUSUAL_FIXTURES)) {
    test(`a wireless update with ${name} syncs to a second phone`, async ({ backend }) => {
        const { accountId } = await backend.createSubscriber();
        const phone = await connectToBackend(backend, accountId);
        const secondPhone = await connectToBackend(backend, accountId);
        const api = phone.cloud.createApi(accountId);
        await (await pairEReaderWithAccount(backend.apiUrl, api)).uploadBooks(books);

        const { run } = await phone.refreshWireless();
        await phone.runSync();
        await secondPhone.runSync();

        expect(run?.added).toBe(1);
        expect(await secondPhone.readRecords()).toEqual(await phone.readRecords());
    });
}

test('notes that exceed the body limit together are all pushed', async ({ backend }) => {
    const { accountId } = await backend.createSubscriber();
    const notes = ['first', 'second'].map((sourceNoteId) =>
        buildNote({ sourceNoteId, highlight: ESCAPED_PASSAGE, annotation: ESCAPED_PASSAGE }),
    );
    const phone = await connectToBackend(backend, accountId, { books: [buildBook()], notes });

    expect(await phone.runSync()).toMatchObject({ state: 'synced', rejectedCount: 0 });
});
