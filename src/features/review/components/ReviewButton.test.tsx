import { screen } from '@testing-library/react-native';

import { createReviewRepository } from '@/services/review/reviewRepository';
import { presetEntitlement } from '@dev/testing/entitlement';
import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const note = buildNote({ highlight: 'The sea keeps time.' });

async function renderHome() {
    const { library } = await renderApp({ books: [buildBook()], notes: [note] });
    return { getItem: () => createReviewRepository(library).getItem(note.id) };
}

beforeEach(() => presetEntitlement('subscriber'));

test('adding the pick shows "In review" and the due count on Home', async () => {
    await renderHome();

    await pressControl('Add to review');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(await screen.findByText('1 note to review')).toBeOnTheScreen();
});

test('Undo takes the added note out of review', async () => {
    const { getItem } = await renderHome();
    await pressControl('Add to review');
    await screen.findByText('In review');

    await pressControl('Undo');

    await screen.findByRole('button', { name: 'Add to review' });
    expect(await getItem()).toBeNull();
});

test('Note Detail adds, pauses and resumes a note', async () => {
    const { getItem } = await renderHome();
    await pressControl(/The sea keeps time/);
    await screen.findByText('1 of 1');
    await pressControl('Add to review');

    await pressControl('In review. Pause');
    await screen.findByRole('button', { name: 'Resume review' });
    expect(await getItem()).toMatchObject({ state: 'paused' });

    await pressControl('Resume review');
    await screen.findByRole('button', { name: 'In review. Pause' });
    expect(await getItem()).toMatchObject({ state: 'active', timesShown: 0 });
});

test.each(['free', 'subscriber'] as const)('the sample is read-only for %s', async (preset) => {
    presetEntitlement(preset);
    await renderApp();
    await pressControl('Explore the sample library');

    await pressControl('Add to review');

    expect(await screen.findByText(/^The sample library is read-only/)).toBeOnTheScreen();
});
