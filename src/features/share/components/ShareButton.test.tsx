import { screen } from '@testing-library/react-native';

import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function openShareSheet() {
    const { services } = await renderApp({
        books: [buildBook({ title: 'Tides', author: 'Ana Reis' })],
        notes: [buildNote({ highlight: 'A line.', annotation: 'Private.' })],
    });
    await pressControl('Share');
    return services.files;
}

test('shares text without the annotation by default', async () => {
    const shareText = jest.spyOn(await openShareSheet(), 'shareText');

    await pressControl('Share text');

    expect(shareText).toHaveBeenCalledWith('“A line.”\n— Ana Reis, Tides');
});

test('shares the annotation when it is switched on', async () => {
    const shareText = jest.spyOn(await openShareSheet(), 'shareText');

    await pressControl('Include my note', 'switch');
    await pressControl('Share text');

    expect(shareText).toHaveBeenCalledWith('“A line.”\n— Ana Reis, Tides\n\nPrivate.');
});

test('shares the captured card as a PNG file', async () => {
    const shareFile = jest.spyOn(await openShareSheet(), 'shareFile').mockResolvedValue();

    await pressControl('Share image');

    expect(shareFile).toHaveBeenCalledWith({
        uri: 'file:///cache/card.png',
        name: 'Linekept.png',
        format: 'png',
    });
});

test('reports a failure of the share sheet', async () => {
    jest.spyOn(await openShareSheet(), 'shareText').mockRejectedValue(new Error('unavailable'));

    await pressControl('Share text');

    expect(await screen.findByText(/Couldn’t share that/)).toBeOnTheScreen();
});
