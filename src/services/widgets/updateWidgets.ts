import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { formatLocalDate } from '@/services/dailyPick/localDate';
import { getAccessEndTime, getPermissions } from '@/services/entitlement/permissions';
import type { ScheduleContext } from '@/services/schedules/scheduleContext';

import { buildWidgetContent } from './widgetContent';
import { WIDGET_SIZES, type WidgetEntry, type Widgets } from './widgets';

/** Publishes one entry for now, one for each planned pick's midnight and one for the lapse. */
export async function updateWidgets(
    { library, picks, entitlement, now, t }: ScheduleContext,
    widgets: Widgets,
): Promise<void> {
    const notes = await library.notes.getNotes(picks.map((pick) => pick.noteId));
    const coverHashes = new Set(notes.flatMap((note) => note.book.coverHash ?? []));
    const coverUris = await widgets.publishCovers([...coverHashes]);

    function buildEntry(startsAt: number): WidgetEntry {
        // After the last planned day, the last pick stays.
        const pick = picks.findLast(({ date }) => date <= formatLocalDate(startsAt));
        const note = notes.find(({ id }) => id === pick?.noteId) ?? null;
        const state = {
            note,
            coverUri: coverUris.get(note?.book.coverHash ?? ''),
            allowsEverySize: getPermissions(entitlement, startsAt).widgets,
        };
        const contents = WIDGET_SIZES.map((size) => [size, buildWidgetContent(size, state, t)]);
        return { startsAt, contents: Object.fromEntries(contents) };
    }

    const midnights = picks.map((_, dayOffset) => startOfDay(addDays(now, dayOffset)).getTime());
    const changeTimes = [...new Set([...midnights, getAccessEndTime(entitlement) ?? now])]
        .filter((time) => time > now)
        .sort((first, second) => first - second);
    widgets.setTimeline([buildEntry(now), ...changeTimes.map(buildEntry)]);
}
