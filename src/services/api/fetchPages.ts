/** Yields pages in order. The next page downloads while the caller processes the current one. */
export async function* fetchPages<Page extends { hasMore: boolean }>(
    fetchPage: (previousPage: Page | null) => Promise<Page>,
): AsyncGenerator<Page> {
    let page = await fetchPage(null);
    while (page.hasMore) {
        const nextPage = fetchPage(page);
        // The rejection is awaited below, unless the caller stops iterating first.
        nextPage.catch(() => undefined);
        yield page;
        page = await nextPage;
    }
    yield page;
}
