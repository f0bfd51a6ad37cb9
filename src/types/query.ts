import type { HighlightColor } from './library';

export interface Page<Item> {
    items: Item[];
    /** Opaque; null on the last page. */
    nextCursor: string | null;
}

export const BOOK_ORDERS = ['recent', 'title'] as const;
export type BookOrder = (typeof BOOK_ORDERS)[number];

export const SEARCH_SCOPES = ['all', 'title', 'author', 'highlight', 'note'] as const;
export type SearchScope = (typeof SEARCH_SCOPES)[number];

/** An absent field does not restrict the result. */
export interface NoteFilter {
    color?: HighlightColor;
    hasAnnotation?: boolean;
}

export interface SearchQuery {
    text: string;
    scope: SearchScope;
    filter?: NoteFilter;
}

/** UTF-16 offsets into a string; `end` is exclusive. */
export interface TextRange {
    start: number;
    end: number;
}
