import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildBook, buildNote, createTestId } from '@dev/testing/libraryFactories';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

const olderBook = buildBook({ id: createTestId('older'), title: 'Apples' });
const newerBook = buildBook({ id: createTestId('newer'), title: 'Zebras' });
const records = {
    books: [olderBook, newerBook],
    notes: [
        { bookId: olderBook.id, locationKey: '2', highlight: 'Second', chapter: 'Fall' },
        { bookId: olderBook.id, locationKey: '1', highlight: 'First', chapter: 'Spring' },
        { bookId: newerBook.id, highlight: 'Stripes', createdAt: Date.UTC(2027, 0, 1) },
    ].map((note) => buildNote({ sourceNoteId: note.highlight, ...note })),
};

async function openLibraryTab() {
    await renderApp(records);
    await openTab('Library');
    await screen.findByText('2 books · 3 notes');
}

function expectTextOrder(expectedTexts: string[]) {
    const pattern = new RegExp(`^(${expectedTexts.join('|')})$`);
    return waitFor(() => {
        const texts = screen.getAllByText(pattern).map((element) => element.children.join(''));
        expect(texts).toEqual(expectedTexts);
    });
}

test('lists the most recently highlighted book first', async () => {
    await openLibraryTab();

    await expectTextOrder(['Zebras', 'Apples']);
});

test('a book lists its notes in reading order under their chapters', async () => {
    await openLibraryTab();

    await pressControl(/Apples/);

    await expectTextOrder(['Spring', 'First', 'Fall', 'Second']);
});

test('a tablet shows the selected book beside the list', async () => {
    Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });
    await openLibraryTab();

    await pressControl(/Apples/);

    expect(await screen.findByRole('heading', { name: 'Apples' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'My Library' })).toBeOnTheScreen();
});

test('"Try again" on a book reloads its header as well as its notes', async () => {
    const { library } = await renderApp(records);
    await openTab('Library');
    jest.spyOn(library.books, 'getBook').mockRejectedValueOnce(new Error('disk I/O error'));
    jest.spyOn(library.notes, 'listByBook').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressControl(/Apples/);

    await pressControl('Try again');

    expect(await screen.findByRole('heading', { name: 'Apples' })).toBeOnTheScreen();
    expect(await screen.findByText('First')).toBeOnTheScreen();
});
