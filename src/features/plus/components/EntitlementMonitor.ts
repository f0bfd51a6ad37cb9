import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { refreshEntitlement, useEntitlementStore } from '@/stores/useEntitlementStore';

const RETRY_INTERVAL_MS = millisecondsInMinute;

/** A month does not fit the 32-bit delay of `setTimeout`. */
const MAX_DELAY_MS = millisecondsInDay;

/** Refreshes the entitlement when the app opens, at `expiresAt`, and after that until the period changes. */
export function EntitlementMonitor() {
    const services = useServices();
    const expiresAt = useEntitlementStore(({ entitlement }) =>
        entitlement.active ? entitlement.expiresAt : null,
    );

    useEffect(() => {
        void refreshEntitlement(services);
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') void refreshEntitlement(services);
        });
        return () => subscription.remove();
    }, [services]);

    useEffect(() => {
        if (expiresAt === null) return;
        let timer: ReturnType<typeof setTimeout>;
        const scheduleRefresh = () => {
            const remainingMs = expiresAt - services.clock.getTime();
            timer = setTimeout(
                () => {
                    void refreshEntitlement(services);
                    scheduleRefresh();
                },
                remainingMs > 0 ? Math.min(remainingMs, MAX_DELAY_MS) : RETRY_INTERVAL_MS,
            );
        };
        scheduleRefresh();
        return () => clearTimeout(timer);
    }, [expiresAt, services]);

    return null;
}
