import { createTestLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import { findNoteOnThisDay } from './onThisDay';

const book = buildBook();
const getLocalTime = (date: string) => new Date(date).getTime();
const NOW = getLocalTime('2027-03-01T09:00');
const lastYearNote = buildNote({ createdAt: getLocalTime('2026-03-01T12:00') });

describe('findNoteOnThisDay', () => {
    it.each([
        ['2027-03-01T09:00', '2026-03-01T00:00', true],
        ['2027-03-01T09:00', '2015-03-01T23:59', true],
        ['2027-03-01T09:00', '2027-03-01T08:00', false],
        ['2027-03-01T09:00', '2026-03-02T00:00', false],
        ['2028-02-29T09:00', '2024-02-29T12:00', true],
        ['2028-02-29T09:00', '2027-03-01T12:00', false],
    ])('on %s, finds a note from %s: %s', async (now, createdAt, isFound) => {
        const note = buildNote({ createdAt: getLocalTime(createdAt) });
        const library = await createTestLibrary({ books: [book], notes: [note] });

        const foundNote = await findNoteOnThisDay(library, getLocalTime(now), '');

        expect(foundNote?.id).toBe(isFound ? note.id : undefined);
    });

    it('prefers a favorite', async () => {
        const notes = buildNotes(3, (index) => ({
            createdAt: getLocalTime(`${2024 + index}-03-01T12:00`),
            favorite: index === 1,
        }));
        const library = await createTestLibrary({ books: [book], notes });

        expect(await findNoteOnThisDay(library, NOW, '')).toMatchObject({ sourceNoteId: 'note-1' });
    });

    it('skips excludedNoteId', async () => {
        const library = await createTestLibrary({ books: [book], notes: [lastYearNote] });

        expect(await findNoteOnThisDay(library, NOW, lastYearNote.id)).toBeNull();
    });

    it('skips a book that is excluded from picks', async () => {
        const library = await createTestLibrary({ books: [book], notes: [lastYearNote] });

        await library.pickExclusions.setBookExcluded(book.id, true);

        expect(await findNoteOnThisDay(library, NOW, '')).toBeNull();
    });
});
