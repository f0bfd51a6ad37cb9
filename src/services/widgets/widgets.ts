export const WIDGET_SIZES = [
    'small',
    'medium',
    'large',
    'extraLarge',
    'lockScreen',
    'lockScreenInline',
] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

// iOS stores content as a property list, which has no null: absent text is an empty string.

export interface WidgetMessage {
    kind: 'message';
    url: string;
    label: string;
    text: string;
}

export interface WidgetNote {
    kind: 'note';
    url: string;
    label: string;
    /** The passage, cut to fit `lineCount` lines at `fontSize`. */
    text: string;
    fontSize: number;
    lineCount: number;
    annotation: string;
    bookTitle: string;
    /** Author and chapter. */
    bookDetails: string;
    /** With an empty `imageUri`, the layout draws a cover in the two colors. */
    cover: { imageUri: string; background: string; band: string };
}

export type WidgetContent = WidgetMessage | WidgetNote;

export interface WidgetEntry {
    startsAt: number;
    contents: Record<WidgetSize, WidgetContent>;
}

export interface Widgets {
    /**
     * Makes exactly these covers readable by the widgets, and resolves to their URIs by hash. A
     * cover that a widget cannot show is omitted.
     */
    publishCovers(coverHashes: readonly string[]): Promise<Map<string, string>>;
    /** `entries` is in time order and its first is current. */
    setTimeline(entries: readonly [WidgetEntry, ...WidgetEntry[]]): void;
}
