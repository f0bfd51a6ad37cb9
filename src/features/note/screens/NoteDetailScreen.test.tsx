import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createFakeLinks } from '@dev/links/fakeLinks';
import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const books = [buildBook({ title: 'Tides', author: 'Ana Reis' })];
const firstNote = buildNote({ sourceNoteId: '1', locationKey: '1', highlight: 'First line.' });
const lastNote = buildNote({ sourceNoteId: '2', locationKey: '2', highlight: 'Last line.' });

function launchFromLink(noteId: string) {
    const links = createFakeLinks(`linekept://note/${noteId}`);
    return renderApp({ books, notes: [firstNote, lastNote], services: { links } });
}

test('a launch link opens its note', async () => {
    await launchFromLink(lastNote.id);

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('a link to an unknown note says that it is missing', async () => {
    await launchFromLink('unknown');

    expect(await screen.findByText('This note isn’t in your library')).toBeOnTheScreen();
});

test('Next shows the following note of the book', async () => {
    await launchFromLink(firstNote.id);

    await pressControl('Next note');

    expect(await screen.findByText('Last line.')).toBeOnTheScreen();
});

test('Previous is disabled on the first note', async () => {
    await launchFromLink(firstNote.id);

    expect(await screen.findByRole('button', { name: 'Previous note' })).toBeDisabled();
});

test('Copy puts the passage and its source on the clipboard', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await launchFromLink(firstNote.id);

    await pressControl('Copy');

    expect(setString).toHaveBeenCalledWith('“First line.”\n— Ana Reis, Tides');
});
