export const PAGE_IDS = ['export', 'setup', 'compatibility'] as const;
export type PageId = (typeof PAGE_IDS)[number];

/** Returns a relative URL, so that the site can be served from any path. */
export function getPageUrl(currentPageId: PageId, targetPageId: PageId): string {
    const rootUrl = currentPageId === 'export' ? './' : '../';
    return targetPageId === 'export' ? rootUrl : `${rootUrl}${targetPageId}/`;
}
