import type { Page } from '@/types/query';

import type { SqlValue } from './sqlDatabase';

export const PAGE_SIZE = 50;

interface PageOptions<Row, Item> {
    toItem: (row: Row) => Item;
    /** The row's values of the ORDER BY columns, after which the next page starts. */
    getSortKey: (row: Row) => SqlValue[];
    pageSize?: number;
}

/** `rows` must come from a query with `LIMIT pageSize + 1`; the extra row signals a next page. */
export function createPage<Row, Item>(
    rows: Row[],
    { toItem, getSortKey, pageSize = PAGE_SIZE }: PageOptions<Row, Item>,
): Page<Item> {
    const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
    return {
        items: rows.slice(0, pageSize).map((row) => toItem(row)),
        nextCursor: lastRow === undefined ? null : JSON.stringify(getSortKey(lastRow)),
    };
}

/** Returns the sort key that `createPage` encoded, or no values for the first page. */
export function parseCursor(cursor: string | null): SqlValue[] {
    return cursor === null ? [] : (JSON.parse(cursor) as SqlValue[]);
}
