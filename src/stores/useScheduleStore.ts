import { z } from 'zod';

import type { Reminder } from '@/services/reminders/assignNotes';
import type { NotificationPermission } from '@/services/reminders/notifier';
import { REMINDER_SOURCES } from '@/services/reminders/reminderSettings';

import { createPersistedStore } from './createPersistedStore';

interface ScheduleState {
    /** Scheduled and recently fired, in time order. */
    reminders: Reminder[];
    permission: NotificationPermission | null;
    hasReminderError: boolean;
}

const schema = z.object({
    reminders: z.array(
        z.object({
            id: z.string(),
            fireAt: z.number(),
            source: z.enum(REMINDER_SOURCES),
            noteId: z.string(),
        }),
    ),
    permission: z.enum(['undetermined', 'denied', 'inexact', 'granted']).nullable(),
    hasReminderError: z.boolean(),
});

/** The outcome of the last `refreshSchedules`. */
export const useScheduleStore = createPersistedStore<ScheduleState>(
    { name: 'schedule', version: 1, schema },
    { reminders: [], permission: null, hasReminderError: false },
);
