import { screen } from '@testing-library/react-native';

import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

async function openFavorites() {
    await renderApp({
        books: [buildBook()],
        notes: [
            buildNote({
                sourceNoteId: '1',
                highlight: 'Loved.',
                favorite: true,
                favoriteChangedAt: 1,
            }),
            buildNote({ sourceNoteId: '2', highlight: 'Ordinary.' }),
        ],
    });
    await openTab('Favorites');
    await screen.findByTestId('note-card');
}

test('lists only favorites', async () => {
    await openFavorites();

    expect(screen.getByTestId('note-card')).toHaveTextContent(/Loved\./);
});

test('Undo restores a removed favorite', async () => {
    await openFavorites();
    await pressControl('Remove from favorites');
    await screen.findByText('No favorites yet');

    await pressControl('Undo');

    expect(await screen.findByTestId('note-card')).toHaveTextContent(/Loved\./);
});
