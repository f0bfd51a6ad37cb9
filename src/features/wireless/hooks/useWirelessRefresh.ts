import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useSyncEngine } from '@/features/sync/hooks/useSyncEngine';
import { useServices } from '@/hooks/useServices';
import { isApiError, toCloudFailure } from '@/services/api/apiError';
import type { WirelessResult } from '@/services/wireless/refreshWireless';
import { refreshEntitlement } from '@/stores/useEntitlementStore';

import { PAIRINGS_QUERY_KEY } from './usePairings';

const MAX_RETRY_COUNT = 2;

/** While offline it retries with backoff, and again when the network returns. */
export function useWirelessRefresh(accountId: string) {
    const { t } = useTranslation();
    const services = useServices();
    const queryClient = useQueryClient();
    const engine = useSyncEngine();

    function announceResult({ run, movedFavoriteCount: count, pairings }: WirelessResult): void {
        if (count > 0) showToast(t('wireless.favoritesMoved', { count }));
        else if (!run) showToast(t(`wireless.${pairings.length > 0 ? 'nothingNew' : 'unpaired'}`));
    }

    const { mutate, reset, data, error, failureReason, isPending } = useMutation({
        meta: { showsOwnError: true },
        mutationFn: async () => engine?.refreshWireless(accountId),
        retry: (retryCount, cause) => retryCount < MAX_RETRY_COUNT && isApiError(cause, 'offline'),
        onSuccess(result) {
            if (result) announceResult(result);
            void queryClient.invalidateQueries({ queryKey: PAIRINGS_QUERY_KEY });
        },
        onError(cause) {
            if (isApiError(cause, 'subscriptionRequired')) void refreshEntitlement(services);
        },
    });

    const isOffline = isApiError(error, 'offline');
    useEffect(
        () => (isOffline ? services.connectivity.subscribeToReconnect(mutate) : undefined),
        [isOffline, services, mutate],
    );

    return {
        startRefresh: () => mutate(),
        resetRefresh: reset,
        isRefreshing: isPending,
        run: data?.run ?? null,
        refreshFailure: failureReason && toCloudFailure(failureReason),
    };
}
