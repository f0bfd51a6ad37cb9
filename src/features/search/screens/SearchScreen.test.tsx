import { fireEvent, screen } from '@testing-library/react-native';

import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function searchFor(text: string) {
    await renderApp({
        books: [buildBook({ title: 'Moors', author: 'Brontë' })],
        notes: [buildNote({ highlight: 'A naïve café.', annotation: 'Remember this.' })],
    });
    await pressControl('Search');
    await fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

test('marks the match in the original spelling', async () => {
    await searchFor('CAFE');

    expect(await screen.findByTestId('mark')).toHaveTextContent('café');
});

test('lists a matching book above its notes', async () => {
    await searchFor('bronte');

    expect(await screen.findByText('Brontë · 1 note')).toBeOnTheScreen();
    expect(await screen.findByText('A naïve café.')).toBeOnTheScreen();
});

test('a scope excludes matches in other fields', async () => {
    await searchFor('remember');

    await pressControl('Highlight', 'radio');

    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('clearing the text returns to the prompt', async () => {
    await searchFor('cafe');

    await pressControl('Clear search');

    expect(await screen.findByText('Find that line again')).toBeOnTheScreen();
});
