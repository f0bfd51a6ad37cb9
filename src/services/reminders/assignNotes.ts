import { startOfDay } from 'date-fns/startOfDay';

import { formatLocalDate } from '@/services/dailyPick/localDate';
import { createSeededRandom } from '@/services/dailyPick/seededRandom';
import { selectNoteId } from '@/services/dailyPick/selectNoteId';
import type { Library } from '@/services/database/library';
import { MAX_REMINDER_SLOTS } from '@/services/entitlement/permissions';
import { createReviewRepository } from '@/services/review/reviewRepository';
import type { DailyPick } from '@/types/library';

import { MAX_DELAY_DAY_COUNT, type Occurrence } from './planOccurrences';

const MAX_REMINDERS_PER_DAY = MAX_REMINDER_SLOTS * (1 + MAX_DELAY_DAY_COUNT);

export interface Reminder extends Occurrence {
    noteId: string;
}

interface NoteAssignment {
    library: Library;
    picks: readonly DailyPick[];
    /** In time order. */
    occurrences: readonly Occurrence[];
    firedReminders: readonly Reminder[];
}

/** Gives each occurrence a note from its source, and omits those whose source has none. */
export async function assignNotes({
    library,
    picks,
    occurrences,
    firedReminders,
}: NoteAssignment): Promise<Reminder[]> {
    const dueEntries = await listDueEntries(library, occurrences);

    /** `sameDay` holds the earlier reminders of the occurrence's local date. */
    async function chooseNoteId({ id, fireAt, source }: Occurrence, sameDay: readonly Reminder[]) {
        const usedNoteIds = sameDay.map((reminder) => reminder.noteId);
        if (source === 'review') {
            return dueEntries.find(
                ({ item, note }) => item.nextDueAt <= fireAt && !usedNoteIds.includes(note.id),
            )?.note.id;
        }

        const date = formatLocalDate(fireAt);
        const pickNoteId = picks.find((pick) => pick.date === date)?.noteId;
        if (source === 'all' && sameDay.every((reminder) => reminder.source !== 'all')) {
            return pickNoteId;
        }

        const selectExcept = (excludedNoteIds: string[]) =>
            selectNoteId(library, { source, excludedNoteIds, random: createSeededRandom(id) });
        // A source with fewer notes than slots repeats one instead of staying silent.
        return (
            (await selectExcept(pickNoteId ? [...usedNoteIds, pickNoteId] : usedNoteIds)) ??
            (await selectExcept([]))
        );
    }

    const reminders: Reminder[] = [];
    for (const occurrence of occurrences) {
        const dayStart = startOfDay(occurrence.fireAt).getTime();
        const sameDay = [...firedReminders, ...reminders].filter(
            ({ fireAt }) => fireAt >= dayStart,
        );
        const noteId = await chooseNoteId(occurrence, sameDay);
        if (noteId) reminders.push({ ...occurrence, noteId });
    }
    return reminders;
}

async function listDueEntries(library: Library, occurrences: readonly Occurrence[]) {
    const lastOccurrence = occurrences.findLast(({ source }) => source === 'review');
    if (!lastOccurrence) return [];
    return createReviewRepository(library).listDueEntries({
        time: lastOccurrence.fireAt,
        limit: MAX_REMINDERS_PER_DAY,
        skipsExcludedBooks: true,
    });
}
