import { millisecondsInDay } from 'date-fns/constants';

import type { ScheduleContext } from '@/services/schedules/scheduleContext';
import { buildEntitlementCache } from '@dev/billing/presets';
import { createTestLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes, createTestId } from '@dev/testing/libraryFactories';
import { buildScheduleContext, formatLocalTime, parseLocalTime } from '@dev/testing/reminders';
import { setTimeZone } from '@dev/testing/timeZone';
import { createFakeWidgets } from '@dev/widgets/fakeWidgets';

import { updateWidgets } from './updateWidgets';
import { WIDGET_SIZES } from './widgets';

const UPGRADE_MESSAGE = 'This size is part of Linekept Plus. Open the app.';

beforeEach(() => setTimeZone('America/New_York'));

// Daylight saving starts on March 14.
async function publishTimeline(
    { book = buildBook(), notes = buildNotes(40) } = {},
    overrides: Partial<ScheduleContext> = {},
) {
    const library = await createTestLibrary({ books: [book], notes });
    const context = await buildScheduleContext(library, parseLocalTime('2027-03-12 15:30'));
    const widgets = createFakeWidgets();
    await updateWidgets({ ...context, ...overrides }, widgets);
    const getContentsAt = (localTime = '2027-03-12 15:30') =>
        widgets.getContentsAt(parseLocalTime(localTime))!;
    return { widgets, picks: context.picks, getContentsAt };
}

test('each planned pick starts at its local midnight', async () => {
    const { widgets, picks } = await publishTimeline();

    const entries = widgets
        .getTimeline()
        .map(({ startsAt, contents }) => [formatLocalTime(startsAt), contents.small.url]);

    expect(entries.slice(0, 8)).toEqual(
        picks.map(({ date, noteId }, index) => [
            `${date} ${index === 0 ? '15:30' : '00:00'}`,
            `linekept://note/${noteId}`,
        ]),
    );
});

test('the last pick stays after the planned days', async () => {
    const { getContentsAt, picks } = await publishTimeline();

    expect(getContentsAt('2027-06-01 12:00').small.url).toBe(`linekept://note/${picks[7]!.noteId}`);
});

test('a subscriber sees the pick in every size', async () => {
    const { getContentsAt, picks } = await publishTimeline();

    expect(WIDGET_SIZES.map((size) => getContentsAt()[size].url)).toEqual(
        Array(6).fill(`linekept://note/${picks[0]!.noteId}`),
    );
});

test.each(['free', 'lapsed'] as const)('a %s user sees the pick only in small', async (preset) => {
    const { getContentsAt } = await publishTimeline(
        {},
        { entitlement: buildEntitlementCache(preset, 0) },
    );

    expect(getContentsAt()).toMatchObject({
        small: { kind: 'note' },
        medium: { text: UPGRADE_MESSAGE, url: 'linekept://paywall' },
        large: { text: UPGRADE_MESSAGE },
        extraLarge: { text: UPGRADE_MESSAGE },
        lockScreen: { text: UPGRADE_MESSAGE },
        lockScreenInline: { text: 'Part of Linekept Plus' },
    });
});

test.each(['2027-03-18', '2027-05-01'])(
    'large sizes lapse by themselves when the grace period ends on %s',
    async (date) => {
        const expiresAt = parseLocalTime(`${date} 10:00`) - 3 * millisecondsInDay;
        const entitlement = {
            entitlement: { active: true, trial: false, expiresAt },
            checkedAt: 0,
        };

        const { getContentsAt } = await publishTimeline({}, { entitlement });

        expect(getContentsAt(`${date} 09:59`).large.kind).toBe('note');
        expect(getContentsAt(`${date} 10:00`).large.text).toBe(UPGRADE_MESSAGE);
    },
);

test('an empty library asks for an import', async () => {
    const { getContentsAt } = await publishTimeline({ notes: [] });

    expect(getContentsAt().small).toMatchObject({
        text: 'Import your highlights and one appears here each day.',
        url: 'linekept://home',
    });
});

test('large adds the annotation, the chapter and the cover', async () => {
    const coverHash = createTestId('cover');
    const notes = [buildNote({ annotation: 'So should I.' })];

    const { getContentsAt } = await publishTimeline({ book: buildBook({ coverHash }), notes });

    expect(getContentsAt()).toMatchObject({
        small: { annotation: '' },
        large: {
            annotation: 'So should I.',
            bookDetails: 'Mara Ellison · Chapter One',
            cover: { imageUri: `file:///widgets/${coverHash}.jpg` },
        },
    });
});

test('a long passage is cut at a word', async () => {
    const { getContentsAt } = await publishTimeline({
        notes: [buildNote({ highlight: 'tide '.repeat(400) })],
    });

    expect(getContentsAt().small.text).toBe(`${'tide '.repeat(12)}tide…`);
});

test('a note without highlight, author or chapter yields no null, which iOS cannot store', async () => {
    const notes = [buildNote({ highlight: '', annotation: 'Only mine.', chapter: null })];

    const { widgets, getContentsAt } = await publishTimeline({
        book: buildBook({ author: '' }),
        notes,
    });

    expect(getContentsAt().large).toMatchObject({ text: 'Only mine.', annotation: '' });
    expect(JSON.stringify(widgets.getTimeline(), (_key, value) => value ?? null)).not.toContain(
        'null',
    );
});

test.each([
    [10, 22],
    [30, 19],
])('large sets a passage of %i words at %i points', async (wordCount, fontSize) => {
    const notes = [buildNote({ highlight: 'tide '.repeat(wordCount) })];

    expect((await publishTimeline({ notes })).getContentsAt().large).toMatchObject({ fontSize });
});
