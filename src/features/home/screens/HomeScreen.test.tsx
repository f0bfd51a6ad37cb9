import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildBook, buildNote, createTestId } from '@dev/testing/libraryFactories';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const book = buildBook({ title: 'Tides', author: 'Ana Reis' });
const note = buildNote({ highlight: 'The sea keeps time.', annotation: 'So should I.' });
const records = { books: [book], notes: [note] };

test('prompts for an import when the library is empty', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Import my highlights' })).toBeVisible();
});

test.each(['Ana Reis', 'The sea keeps time.', 'So should I.'])(
    'the pick shows "%s"',
    async (text) => {
        await renderApp(records);

        expect(screen.getByText(text)).toBeVisible();
    },
);

test('favoriting the pick stores the favorite', async () => {
    const { library } = await renderApp(records);

    await pressControl('Add to favorites');

    await screen.findByRole('button', { name: 'Remove from favorites' });
    expect(await library.notes.getNote(note.id)).toMatchObject({ favorite: true });
});

test('a failed favorite write is reported and reverted', async () => {
    const { library } = await renderApp(records);
    await library.database.executeScript('PRAGMA query_only = ON');

    await pressControl('Add to favorites');

    expect(await screen.findByText(/That didn’t go through/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Add to favorites' })).toBeVisible();
});

test('a recently highlighted cover opens its book', async () => {
    await renderApp(records);

    await pressControl(/^Tides$/);

    expect(await screen.findByRole('heading', { name: 'Tides' })).toBeOnTheScreen();
});

test('a tablet shows one row of six recent covers', async () => {
    Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });
    const books = Array.from({ length: 7 }, (_, index) =>
        buildBook({ id: createTestId(`book ${index}`), title: `Volume ${index}` }),
    );
    const notes = books.map(({ id }) => buildNote({ bookId: id, sourceNoteId: id }));

    await renderApp({ books, notes });

    expect(await screen.findAllByRole('button', { name: /^Volume \d$/ })).toHaveLength(6);
});
