import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { getSubscriptionStatus, isSubscribed } from '@/services/entitlement/permissions';
import { useEntitlementStore } from '@/stores/useEntitlementStore';
import { usePaywallStore } from '@/stores/usePaywallStore';

/**
 * Settles the action that `usePlusGuard` deferred when the paywall unmounts, however it was closed:
 * runs it with an active subscription, and discards it without one.
 */
export function usePendingAction(): void {
    const { clock } = useServices();
    useEffect(
        () => () => {
            const { pendingAction } = usePaywallStore.getState();
            usePaywallStore.setState({ pendingAction: null });
            const status = getSubscriptionStatus(useEntitlementStore.getState(), clock.getTime());
            if (isSubscribed(status)) pendingAction?.();
        },
        [clock],
    );
}
