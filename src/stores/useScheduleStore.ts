import type { Reminder } from '@/services/reminders/assignNotes';
import type { NotificationPermission } from '@/services/reminders/notifier';

import { createPersistedStore } from './createPersistedStore';

interface ScheduleState {
    /** Scheduled and recently fired, in time order. */
    reminders: Reminder[];
    permission: NotificationPermission | null;
    hasReminderError: boolean;
}

/** The outcome of the last `refreshSchedules`. */
export const useScheduleStore = createPersistedStore<ScheduleState>(
    { name: 'schedule', version: 1 },
    { reminders: [], permission: null, hasReminderError: false },
);
