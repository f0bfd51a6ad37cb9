import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getSubscriptionStatus, type SubscriptionStatus } from '@/services/entitlement/permissions';
import { useEntitlementStore } from '@/stores/useEntitlementStore';

export function useSubscriptionStatus(): SubscriptionStatus {
    const time = useCurrentTime();
    return useEntitlementStore((cache) => getSubscriptionStatus(cache, time));
}
