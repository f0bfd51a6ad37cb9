import { screen } from '@testing-library/react-native';

import type { Note } from '@/types/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';
import { openTab, pressControl, renderApp } from '@dev/testing/renderApp';

const DATES = ['2024-05-01', '2026-03-02', '2026-03-02', '2026-07-09'];
const datedNotes = buildNotes(DATES.length, (index) => ({
    createdAt: new Date(`${DATES[index]}T12:00`).getTime(),
}));

async function openInsights(notes: Note[]) {
    await renderApp({ books: [buildBook()], notes });
    await openTab('Library');
    await pressControl('Insights');
}

test('gives each chart a text equivalent', async () => {
    await openInsights(datedNotes);

    expect(await screen.findByLabelText('March: 2 highlights')).toBeOnTheScreen();
    expect(screen.getByText('You highlighted on 2 days, most on Mar 2.')).toBeOnTheScreen();
    expect(screen.getByLabelText('The Salt Road: 3 highlights')).toBeOnTheScreen();
});

test('steps over a year without notes', async () => {
    await openInsights(datedNotes);

    await pressControl('Previous year');

    expect(await screen.findByText('2024')).toBeOnTheScreen();
    expect(screen.getByText('1 highlight in 1 book')).toBeOnTheScreen();
});

test('ranks authors', async () => {
    await openInsights(datedNotes);

    await pressControl('Authors', 'radio');

    expect(screen.getByLabelText('Mara Ellison: 3 highlights')).toBeOnTheScreen();
});

test('explains a library without dates', async () => {
    await openInsights([buildNote({ createdAt: 0 })]);

    expect(await screen.findByText('No dates to go by')).toBeOnTheScreen();
});
