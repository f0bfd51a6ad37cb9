import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getPermissions, type Permissions } from '@/services/entitlement/permissions';
import { useEntitlementStore } from '@/stores/useEntitlementStore';

export function usePermissions(): Permissions {
    const time = useCurrentTime();
    return useEntitlementStore((cache) => getPermissions(cache, time));
}
