import { millisecondsInDay } from 'date-fns/constants';

import { formatLink } from '@/services/links/links';
import { getPassage } from '@/services/notes/noteText';
import type { ScheduleContext } from '@/services/schedules/scheduleContext';
import { truncateText } from '@/services/schedules/truncateText';

import { assignNotes, type Reminder } from './assignNotes';
import {
    canNotify,
    type LocalNotification,
    type NotificationPermission,
    type Notifier,
} from './notifier';
import { MAX_DELAY_DAY_COUNT, planOccurrences } from './planOccurrences';
import type { ReminderSettings } from './reminderSettings';

const MAX_TITLE_COLUMN_COUNT = 60;
const MAX_BODY_COLUMN_COUNT = 600;

/** Outlasts every later plan that could contain the same occurrence, in any time zone. */
const FIRED_RETENTION_MS = (MAX_DELAY_DAY_COUNT + 2) * millisecondsInDay;

/** Holds the scheduled and the recently fired reminders, in time order. */
export interface ReminderHistory {
    getReminders(): readonly Reminder[];
    setReminders(reminders: Reminder[]): void;
}

interface ReminderUpdate {
    notifier: Pick<Notifier, 'schedule' | 'cancelAll'>;
    permission: NotificationPermission;
    settings: ReminderSettings;
    history: ReminderHistory;
}

/** Replaces the pending notifications. An occurrence that has fired is never scheduled again. */
export async function updateReminders(
    context: ScheduleContext,
    { notifier, permission, settings, history }: ReminderUpdate,
): Promise<void> {
    const { library, picks, entitlement, now } = context;
    const firedReminders = history
        .getReminders()
        .filter(({ fireAt }) => now - FIRED_RETENTION_MS < fireAt && fireAt <= now);
    const occurrences = canNotify(permission)
        ? planOccurrences(settings, entitlement, now).filter(({ id }) =>
              firedReminders.every((fired) => fired.id !== id),
          )
        : [];
    const reminders = await assignNotes({ library, picks, occurrences, firedReminders });
    const notifications = await buildNotifications(context, reminders);

    await notifier.cancelAll();
    // Recorded first: if `schedule` fails partway, the accepted notifications still fire.
    history.setReminders([...firedReminders, ...reminders]);
    await notifier.schedule(notifications);
}

async function buildNotifications(
    { library, t }: ScheduleContext,
    reminders: readonly Reminder[],
): Promise<LocalNotification[]> {
    const notes = await library.notes.getNotes(reminders.map((reminder) => reminder.noteId));
    return reminders.flatMap(({ id, fireAt, source, noteId }, index) => {
        const note = notes.find((candidate) => candidate.id === noteId);
        if (!note) return [];
        const isLast = index === reminders.length - 1;
        return {
            id,
            fireAt,
            title: isLast
                ? t('reminders.lastNotificationTitle')
                : truncateText(note.book.title, MAX_TITLE_COLUMN_COUNT),
            body: truncateText(getPassage(note), MAX_BODY_COLUMN_COUNT),
            url: formatLink({ kind: source === 'review' ? 'review' : 'note', noteId }),
        };
    });
}
