import { millisecondsInHour } from 'date-fns/constants';
import { getLocales } from 'expo-localization';

import { createI18n, resolveLanguage } from '@/i18n';
import { type ReminderHistory, updateReminders } from '@/services/reminders/updateReminders';
import type { ScheduleContext } from '@/services/schedules/scheduleContext';
import { createSerialQueue } from '@/services/serialQueue';
import { updateWidgets } from '@/services/widgets/updateWidgets';
import { waitForStoreHydration } from '@/stores/createPersistedStore';
import { getDailyPickPlanner } from '@/stores/dailyPickPlanners';
import { refreshEntitlement, useEntitlementStore } from '@/stores/useEntitlementStore';
import { useRemindersStore } from '@/stores/useRemindersStore';
import { useScheduleStore } from '@/stores/useScheduleStore';
import { useSettingsStore } from '@/stores/useSettingsStore';
import type { AppServices } from '@/types/appServices';

/** How late Android may deliver an inexact alarm. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;

const enqueue = createSerialQueue();

const history: ReminderHistory = {
    getReminders: () => useScheduleStore.getState().reminders,
    setReminders: (reminders) => void useScheduleStore.setState({ reminders }),
};

/**
 * Brings picks, reminders and widgets up to date with My Library. Never rejects: it resolves to
 * whether everything succeeded, and a failure of reminders or widgets does not stop the other.
 */
export function refreshSchedules(
    services: AppServices,
    { keepsReminders = false } = {},
): Promise<boolean> {
    return enqueue(async () => {
        const context = loadContext(services);
        const results = await Promise.allSettled([
            context.then((loaded) => (keepsReminders ? null : refreshReminders(services, loaded))),
            context.then((loaded) => updateWidgets(loaded, services.widgets)),
        ]);
        const failures = results.filter((result) => result.status === 'rejected');
        failures.forEach(({ reason }) => console.warn('refreshSchedules failed:', reason));
        useScheduleStore.setState({ hasReminderError: results[0].status === 'rejected' });
        return failures.length === 0;
    });
}

/** The background task: also learns of a renewal or a lapse while the app stays closed. */
export async function refreshSchedulesInBackground(services: AppServices): Promise<boolean> {
    await waitForStoreHydration();
    const now = services.clock.getTime();
    const { active, expiresAt } = useEntitlementStore.getState().entitlement;
    if (active && expiresAt !== null && expiresAt <= now) await refreshEntitlement(services);

    // Rescheduling would cancel a reminder that is due but not delivered yet.
    const keepsReminders = history
        .getReminders()
        .some(({ fireAt }) => fireAt <= now && now < fireAt + MAX_DELIVERY_DELAY_MS);
    return refreshSchedules(services, { keepsReminders });
}

async function loadContext(services: AppServices): Promise<ScheduleContext> {
    const library = await services.getLibrary();
    const picks = await getDailyPickPlanner(library, services).refreshPicks();
    const { language } = useSettingsStore.getState();
    const languageTags =
        language === 'system' ? getLocales().map((locale) => locale.languageTag) : [language];
    return {
        library,
        picks,
        entitlement: useEntitlementStore.getState(),
        now: services.clock.getTime(),
        t: createI18n(resolveLanguage(languageTags)).t,
    };
}

async function refreshReminders({ notifier }: AppServices, context: ScheduleContext) {
    const permission = await notifier.getPermission();
    useScheduleStore.setState({ permission });
    const settings = useRemindersStore.getState();
    await updateReminders(context, { notifier, permission, settings, history });
}
