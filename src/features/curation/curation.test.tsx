import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { buildCurationRecords } from '@dev/testing/curationRecords';
import { createTestClock } from '@dev/testing/library';
import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

const records = buildCurationRecords(createTestClock().getTime());

async function openBook(title: RegExp) {
    const app = await renderApp(records);
    await openTab('Library');
    await pressControl(title);
    return app;
}

test('removing a book leaves its screen and offers Undo', async () => {
    await openBook(/^Crossings/);
    await pressControl('More');
    await pressControl(/^Remove book/);
    await screen.findByText('1 book · 2 notes');

    await pressControl('Undo');

    expect(await screen.findByText('2 books · 3 notes')).toBeOnTheScreen();
});

test('a removal that fails is reported and keeps the book open', async () => {
    const { library } = await openBook(/^Crossings/);
    await library.database.executeScript('PRAGMA query_only = ON');

    await pressControl('More');
    await pressControl(/^Remove book/);

    expect(await screen.findByText(/That didn’t go through/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

test('Removed restores a note', async () => {
    const note = buildNote({ deleted: true, deletedChangedAt: 1 });
    const { library } = await renderApp({ books: [buildBook()], notes: [note] });
    await openTab('Settings');
    await pressControl('Removed');

    await pressControl('Restore');

    await screen.findByText('Nothing removed');
    expect(await library.notes.getNote(note.id)).toMatchObject({ deleted: false });
});

test('"Has my note" hides the other notes of a book', async () => {
    await openBook(/^Pear Country/);
    await screen.findByRole('button', { name: /^Windfall/ });

    await pressControl('Has my note', 'checkbox');

    await waitFor(() => expect(screen.getAllByTestId('note-card')).toHaveLength(1));
    expect(screen.getByTestId('note-card')).toHaveTextContent(/A graft takes/);
});

test('a filter without matches offers to clear itself', async () => {
    await openBook(/^Pear Country/);
    await pressControl('Blue', 'checkbox');

    await pressControl('Clear filter');

    await waitFor(() => expect(screen.getAllByTestId('note-card')).toHaveLength(2));
});

test('Home explains that every note is left out of picks', async () => {
    await renderApp({ books: [buildBook()], notes: [buildNote({ highlight: 'petrichor' })] });
    await openTab('Settings');
    await pressControl('What gets picked');

    await pressControl('Skip very short highlights', 'switch');

    await pressControl('Back');
    await openTab('Home');
    expect(await screen.findByText('Nothing to pick from')).toBeOnTheScreen();
});

test('Show another returns to the same pick', async () => {
    await renderApp(records);
    const getCard = () => within(screen.getByTestId('featured-card'));
    const pick = records.notes.find(({ highlight }) => getCard().queryByText(highlight))!;
    await pressControl('Show another');
    await waitFor(() => expect(getCard().queryByText(pick.highlight)).toBeNull());

    await pressControl('Back to Today’s pick');

    expect(await getCard().findByText(pick.highlight)).toBeOnTheScreen();
});

test('Show another says so when there is no other note', async () => {
    await renderApp({ books: [buildBook()], notes: [buildNote()] });

    await pressControl('Show another');

    expect(await screen.findByText('There’s no other note to show yet.')).toBeOnTheScreen();
});

test('a submitted search is offered again', async () => {
    await renderApp(records);
    await pressControl('Search');
    await userEvent.type(screen.getByRole('searchbox'), 'fruit', { submitEditing: true });

    await pressControl('Clear search');

    expect(await screen.findByRole('button', { name: 'fruit' })).toBeOnTheScreen();
});
