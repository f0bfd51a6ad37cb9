import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMyLibrary } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { formatLocalDate } from '@/services/dailyPick/localDate';
import { getAccessEndTime } from '@/services/entitlement/permissions';
import { useEntitlementStore } from '@/stores/useEntitlementStore';
import { useRemindersStore } from '@/stores/useRemindersStore';

import { refreshSchedules } from './refreshSchedules';

/** Keeps the database free for the screens during a sync or a run of favorites. */
const LIBRARY_CHANGE_DELAY_MS = 500;

/** Runs `refreshSchedules` on open, and after each change to one of its inputs. */
export function ScheduleRefresher() {
    const services = useServices();
    const library = useMyLibrary();
    const { language } = useTranslation().i18n;
    const settings = useRemindersStore();
    const permissions = usePermissions();
    const accessEndTime = useEntitlementStore(getAccessEndTime);
    const now = useCurrentTime();
    const date = formatLocalDate(now);
    const utcOffset = new Date(now).getTimezoneOffset();

    useEffect(() => {
        void refreshSchedules(services);
    }, [services, language, settings, permissions, accessEndTime, date, utcOffset]);

    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined;

        function refreshNow() {
            clearTimeout(timer);
            timer = undefined;
            void refreshSchedules(services);
        }

        const unsubscribeFromLibrary = library.subscribe(() => {
            timer ??= setTimeout(refreshNow, LIBRARY_CHANGE_DELAY_MS);
        });
        // Timers stop in the background, so leaving the app runs a delayed refresh at once.
        const appStateSubscription = AppState.addEventListener('change', (state) => {
            if (state === 'active' || timer !== undefined) refreshNow();
        });
        return () => {
            clearTimeout(timer);
            unsubscribeFromLibrary();
            appStateSubscription.remove();
        };
    }, [services, library]);

    return null;
}
