import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { getSubscriptionStatus } from '@/services/entitlement/permissions';
import { useEntitlementStore } from '@/stores/useEntitlementStore';

/** One line about the subscription, such as "Free trial until Feb 10, 2027". */
export function useStatusDescription(): string {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const time = useCurrentTime();
    const cache = useEntitlementStore();
    const status = getSubscriptionStatus(cache, time);
    const { expiresAt } = cache.entitlement;

    if (status === 'free') return t('plus.status.free');
    // The date is left out where it would contradict the status: in the grace period, and after a
    // refund.
    const hasExpired = expiresAt !== null && expiresAt <= Math.max(time, cache.checkedAt);
    if (expiresAt === null || hasExpired !== (status === 'lapsed')) {
        return t(`plus.status.${status === 'lapsed' ? 'lapsed' : 'active'}WithoutDate`);
    }
    return t(`plus.status.${status}`, { date: formatDate(expiresAt) });
}
