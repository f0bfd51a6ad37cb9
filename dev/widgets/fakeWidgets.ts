import type { WidgetEntry, Widgets } from '@/services/widgets/widgets';

/** Records what the app publishes. */
export function createFakeWidgets() {
    let timeline: readonly WidgetEntry[] = [];
    let coverUris = new Map<string, string>();
    const widgets: Widgets = {
        async publishCovers(coverHashes) {
            coverUris = new Map(coverHashes.map((hash) => [hash, `file:///widgets/${hash}.jpg`]));
            return coverUris;
        },
        setTimeline: (entries) => void (timeline = entries),
    };
    return {
        ...widgets,
        getTimeline: () => timeline,
        getCoverHashes: () => [...coverUris.keys()],
        /** The contents that the widgets show at `time` if the app is not opened again. */
        getContentsAt: (time: number) =>
            timeline.findLast(({ startsAt }) => startsAt <= time)?.contents,
    };
}
