import { screen } from '@testing-library/react-native';

import { createImportRun } from '@/services/import/importRun';
import type { ImportRun } from '@/types/import';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function openHistory(overrides: Partial<ImportRun>) {
    const { library, services } = await renderApp();
    const run = createImportRun('cable', services.clock.getTime());
    await library.importRuns.saveRun({ ...run, ...overrides });
    await pressControl('Import my highlights');
    await pressControl(/Today by cable/);
    await screen.findByText('Import history');
}

test.each<[Partial<ImportRun>, string]>([
    [{ status: 'done', added: 12, updated: 1 }, '12 added · 1 updated'],
    [{ status: 'done' }, 'Nothing new'],
    [{ status: 'failed', failureKind: 'storageFull' }, 'Not enough storage'],
    [{ status: 'running' }, 'Interrupted'],
])('describes %j as "%s"', async (overrides, expectedText) => {
    await openHistory(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('opens the details of a completed import', async () => {
    await openHistory({ status: 'done', skippedByType: { pdf: 3 } });

    await pressControl(/Today by cable/);

    expect(await screen.findByText('3 skipped (PDF)')).toBeOnTheScreen();
});
