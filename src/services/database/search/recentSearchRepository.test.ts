import { createTestLibrary } from '@dev/testing/library';

async function listAfterSearching(texts: string[]) {
    const { recentSearches } = await createTestLibrary();
    for (const text of texts) await recentSearches.addSearch(text);
    return recentSearches.listSearches();
}

describe('recent searches', () => {
    it('keep the newest eight', async () => {
        expect(await listAfterSearching([...'abcdefghi'])).toEqual([...'ihgfedcb']);
    });

    it('move a repeated search to the front', async () => {
        expect(await listAfterSearching(['salt', 'tide', ' Salt '])).toEqual(['Salt', 'tide']);
    });

    it('ignore a text without a word', async () => {
        expect(await listAfterSearching(['', ' *? '])).toEqual([]);
    });
});
