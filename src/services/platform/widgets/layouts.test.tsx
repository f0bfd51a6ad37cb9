import { subDays } from 'date-fns/subDays';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';

import { updateWidgets } from '@/services/widgets/updateWidgets';
import type { WidgetSize } from '@/services/widgets/widgets';
import { darkColors, lightColors } from '@/theme/tokens';
import { buildEntitlementCache, type EntitlementPreset } from '@dev/billing/presets';
import { createMemoryCoverStore } from '@dev/node/memoryCoverStore';
import { createTestLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes, createTestId } from '@dev/testing/libraryFactories';
import { buildScheduleContext } from '@dev/testing/reminders';
import { createFakeWidgets } from '@dev/widgets/fakeWidgets';
import { renderLayout, type WidgetNode } from '@dev/widgets/widgetRuntime';

import { createExpoWidgets } from './expoWidgets';

// Keeps the props that a widget would show now, as the shared store does.
jest.mock('expo-widgets', () => ({
    createWidget: jest.fn((name, layout, initialProps) => ({
        name,
        layout,
        initialProps,
        props: initialProps,
        updateSnapshot(props: object) {
            this.props = props;
        },
        updateTimeline(entries: { props: object }[]) {
            this.props = entries[0]!.props;
        },
    })),
}));

/** Each size's widget name and family, and the node types that the native renderer knows. */
const PLATFORMS = {
    ios: {
        sizes: {
            small: ['DailyPickWidget', 'systemSmall'],
            medium: ['DailyPickWidget', 'systemMedium'],
            large: ['DailyPickWidget', 'systemLarge'],
            extraLarge: ['DailyPickWidget', 'systemExtraLarge'],
            lockScreen: ['DailyPickWidget', 'accessoryRectangular'],
            lockScreenInline: ['DailyPickWidget', 'accessoryInline'],
        },
        nodeType: /^(Text|Image|HStack|VStack|ZStack|Spacer|Rectangle)View$/,
    },
    android: {
        sizes: {
            small: ['SmallPickWidget'],
            medium: ['MediumPickWidget'],
            large: ['LargePickWidget'],
        },
        nodeType: /^(Text|Image|Row|Column|Box|Spacer)View$/,
    },
};
const platform = PLATFORMS[Platform.OS as keyof typeof PLATFORMS];
const sizes = Object.keys(platform.sizes) as WidgetSize[];

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

const note = buildNote({ highlight: 'The sea keeps time.', annotation: 'So should I.' });

async function publishTimeline({
    preset = 'subscriber' as EntitlementPreset,
    notes = [note],
    coverHash = null as string | null,
    now = Date.now(),
} = {}) {
    const library = await createTestLibrary({ books: [buildBook({ coverHash })], notes });
    const context = await buildScheduleContext(library, now);
    const { setTimeline } = createExpoWidgets(createMemoryCoverStore());
    await updateWidgets(
        { ...context, entitlement: buildEntitlementCache(preset, context.now) },
        { ...createFakeWidgets(), setTimeline },
    );
    return context.picks;
}

function renderSize(size: WidgetSize, { propsKey = 'props', environment = {} } = {}) {
    const [name, widgetFamily] = platform.sizes[size as 'small'];
    const widgets = jest.mocked(createWidget).mock.results.map(({ value }) => value);
    const widget = widgets.find((candidate) => candidate.name === name);
    return renderLayout(Platform.OS, {
        layout: widget.layout,
        props: widget[propsKey],
        environment: {
            widgetFamily,
            colorScheme: 'light',
            widgetContentMargins: {},
            ...environment,
        },
    });
}

const listTexts = (nodes: WidgetNode[]) => nodes.flatMap(({ props }) => props.text ?? []);
const getRootUrl = ([root]: WidgetNode[]) => root!.props.modifiers!.find(({ url }) => url)!.url;

describe.each(sizes)('the %s widget', (size) => {
    test('shows the passage and opens its note', async () => {
        await publishTimeline();

        const nodes = renderSize(size);

        expect(listTexts(nodes)).toContain('The sea keeps time.');
        expect(getRootUrl(nodes)).toBe(`linekept://note/${note.id}`);
    });

    test('uses only nodes that the native renderer knows', async () => {
        await publishTimeline();

        expect(renderSize(size).filter(({ type }) => !platform.nodeType.test(type))).toEqual([]);
    });

    test('has an empty state', async () => {
        await publishTimeline({ notes: [] });

        expect(listTexts(renderSize(size)).at(-1)).toMatch(/^Import your|^No highlights yet/);
    });

    test("asks for an import before the app's first launch", () => {
        const nodes = renderSize(size, { propsKey: 'initialProps' });

        expect(listTexts(nodes).at(-1)).toMatch(/^Import your highlights/);
    });
});

testOnAndroid("a widget that is redrawn two days later shows that day's pick", async () => {
    const now = subDays(Date.now(), 2).getTime();

    const picks = await publishTimeline({ notes: buildNotes(40), now });

    expect(getRootUrl(renderSize('small'))).toBe(`linekept://note/${picks[2]!.noteId}`);
});

test('the small widget is free', async () => {
    await publishTimeline({ preset: 'free' });

    expect(listTexts(renderSize('small'))).toEqual(['The sea keeps time.', 'The Salt Road']);
});

test.each(sizes.slice(1))('the %s widget shows a free user the upgrade message', async (size) => {
    await publishTimeline({ preset: 'free' });

    const nodes = renderSize(size);

    expect(listTexts(nodes).at(-1)).toContain('of Linekept Plus');
    expect(getRootUrl(nodes)).toBe('linekept://paywall');
});

test('the large widget adds the annotation and the chapter', async () => {
    await publishTimeline();

    expect(listTexts(renderSize('large')).slice(1)).toEqual([
        'The sea keeps time.',
        'So should I.',
        'The Salt Road',
        'Mara Ellison · Chapter One',
    ]);
});

test.each(['medium', 'large'] as const)("the %s widget shows the book's cover", async (size) => {
    const coverHash = createTestId('cover');
    await publishTimeline({ coverHash });

    const image = renderSize(size).find(({ type }) => type === 'ImageView');

    expect(JSON.stringify(image)).toContain(`file:///widgets/${coverHash}.jpg`);
});

test.each([
    ['light', lightColors],
    ['dark', darkColors],
])('the %s scheme colors the background and the passage', async (colorScheme, colors) => {
    await publishTimeline();

    const nodes = renderSize('small', { environment: { colorScheme } });

    const passage = nodes.find(({ props }) => props.text === note.highlight);
    expect(JSON.stringify(nodes[0]!.props.modifiers)).toContain(colors.surfaceRaised);
    expect(JSON.stringify(passage)).toContain(colors.contentPrimary);
});

test('the background needs no container, which iOS 16 lacks', async () => {
    await publishTimeline();

    const [root] = renderSize('small', { environment: { widgetContentMargins: undefined } });

    expect(root!.props.modifiers!.map(({ $type }) => $type)).toContain('background');
});
