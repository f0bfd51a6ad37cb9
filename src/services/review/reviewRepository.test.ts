import { millisecondsInDay } from 'date-fns/constants';

import { collectPages, createTestClock, createTestLibrary, getIds } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';

import { createReviewRepository, type ReviewEntry } from './reviewRepository';

const NOW = createTestClock().getTime();
const NEXT_YEAR = NOW + 365 * millisecondsInDay;

const book = buildBook();
const otherBook = buildBook({ sourceBookId: 'other' });
const first = buildNote({ sourceNoteId: 'first', locationKey: '1' });
const second = buildNote({ sourceNoteId: 'second', locationKey: '2', favorite: true });
const otherFavorite = buildNote({ bookId: otherBook.id, favorite: true });

async function setUpReview(notes = [second, first, otherFavorite]) {
    const clock = createTestClock();
    const library = await createTestLibrary({ books: [book, otherBook], notes, clock });
    return { clock, library, review: createReviewRepository(library) };
}

async function setUpBookInReview(notes?: Parameters<typeof setUpReview>[0]) {
    const context = await setUpReview(notes);
    await context.review.addNotes({ kind: 'book', bookId: book.id });
    const listDueIds = async (time = NOW, skipsExcludedBooks = false) =>
        getNoteIds(await context.review.listDueEntries({ time, limit: 10, skipsExcludedBooks }));
    return { ...context, listDueIds };
}

function getNoteIds(entries: ReviewEntry[]): string[] {
    return entries.map((entry) => entry.note.id);
}

test('a new item is due at once', async () => {
    const { review } = await setUpReview();

    await review.addNotes({ kind: 'note', noteId: first.id });

    expect(await review.getItem(first.id)).toEqual({
        noteId: first.id,
        state: 'active',
        addedAt: NOW,
        nextDueAt: NOW,
        intervalDays: 1,
        timesShown: 0,
    });
});

test('a whole book is due in reading order', async () => {
    const { listDueIds } = await setUpBookInReview();

    expect(await listDueIds()).toEqual([first.id, second.id]);
});

test('adding favorites spans books and resolves to the added ids', async () => {
    const { review } = await setUpReview();

    expect(await review.addNotes({ kind: 'favorites' })).toEqual([second.id, otherFavorite.id]);
});

test('adding a note again keeps its schedule and state', async () => {
    const { review } = await setUpBookInReview();
    await review.markShown(second.id);
    await review.setState(second.id, 'paused');
    const storedItem = await review.getItem(second.id);

    expect(await review.addNotes({ kind: 'favorites' })).toEqual([otherFavorite.id]);
    expect(await review.getItem(second.id)).toEqual(storedItem);
});

test('showing a note twice doubles its interval once', async () => {
    const { review } = await setUpBookInReview();

    await Promise.all([review.markShown(first.id), review.markShown(first.id)]);

    expect(await review.getItem(first.id)).toMatchObject({
        nextDueAt: NOW + millisecondsInDay,
        intervalDays: 2,
        timesShown: 1,
    });
});

test('showing a note that is not in review adds nothing', async () => {
    const { review } = await setUpReview();

    await review.markShown(first.id);

    expect(await review.getItem(first.id)).toBeNull();
});

test('the most overdue note comes first', async () => {
    const { review, listDueIds } = await setUpBookInReview();

    await review.markShown(first.id);

    expect(await listDueIds(NEXT_YEAR)).toEqual([second.id, first.id]);
});

test('a paused item is never due', async () => {
    const { review, listDueIds } = await setUpBookInReview();

    await review.setState(first.id, 'paused');

    expect(await listDueIds(NEXT_YEAR)).toEqual([second.id]);
});

test('showing a paused note leaves its schedule', async () => {
    const { review } = await setUpBookInReview();
    await review.setState(first.id, 'paused');

    await review.markShown(first.id);

    expect(await review.getItem(first.id)).toMatchObject({ nextDueAt: NOW, timesShown: 0 });
});

test('the summary counts paused items apart and ignores their due time', async () => {
    const { review } = await setUpBookInReview();
    await review.setState(first.id, 'paused');
    await review.markShown(second.id);

    expect(await review.getSummary(NOW)).toEqual({
        activeCount: 1,
        pausedCount: 1,
        dueCount: 0,
        nextDueAt: NOW + millisecondsInDay,
    });
});

test('a removed note leaves review, and returns when it is restored', async () => {
    const { library, review, listDueIds } = await setUpBookInReview();

    await library.notes.setRemoved(first.id, true);
    expect(await listDueIds()).toEqual([second.id]);
    expect(await review.getSummary(NOW)).toMatchObject({ activeCount: 1, dueCount: 1 });

    await library.notes.setRemoved(first.id, false);
    expect(await listDueIds()).toEqual([first.id, second.id]);
});

test('the notes of a removed book leave review', async () => {
    const { library, review, listDueIds } = await setUpBookInReview();

    await library.books.setRemoved(book.id, true);

    expect(await listDueIds()).toEqual([]);
    expect(await review.getSummary(NOW)).toMatchObject({ activeCount: 0, nextDueAt: null });
});

test('an excluded book stays in review, but not in its reminders', async () => {
    const { library, listDueIds } = await setUpBookInReview();

    await library.pickExclusions.setBookExcluded(book.id, true);

    expect(await listDueIds(NOW, false)).toEqual([first.id, second.id]);
    expect(await listDueIds(NOW, true)).toEqual([]);
});

test('restoreItem puts back the schedule of a removed item', async () => {
    const { review } = await setUpBookInReview();
    await review.markShown(first.id);
    const item = await review.getItem(first.id);

    await review.removeItems([first.id]);
    expect(await review.getItem(first.id)).toBeNull();

    await review.restoreItem(item!);
    expect(await review.getItem(first.id)).toEqual(item);
});

test('restoreItem stores nothing after the library is deleted', async () => {
    const { library, review } = await setUpBookInReview();
    const item = await review.getItem(first.id);
    await library.clearData();

    await review.restoreItem(item!);

    expect(await review.getSummary(NOW)).toMatchObject({ activeCount: 0 });
});

test('pages list every active item once, then the paused ones', async () => {
    const notes = buildNotes(120);
    const { review } = await setUpBookInReview(notes);
    const pausedIds = getIds(notes.slice(0, 60));
    for (const noteId of pausedIds) await review.setState(noteId, 'paused');

    expect(getNoteIds(await collectPages(review.listEntries))).toEqual([
        ...getIds(notes.slice(60)),
        ...pausedIds,
    ]);
});
