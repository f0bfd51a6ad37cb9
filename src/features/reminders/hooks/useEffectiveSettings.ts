import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { getEffectiveSettings, type ReminderSettings } from '@/services/reminders/reminderSettings';
import { useRemindersStore } from '@/stores/useRemindersStore';

export function useEffectiveSettings(): ReminderSettings {
    return getEffectiveSettings(useRemindersStore(), usePermissions());
}
