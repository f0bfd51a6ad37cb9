import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import type { Api } from '@/services/api/api';
import { isApiError, toCloudFailure } from '@/services/api/apiError';

/** The setup page and the eReader change the list while the user watches it. */
const POLL_INTERVAL_MS = 4_000;

export const PAIRINGS_QUERY_KEY = ['pairings'];

export function usePairings(api: Api, accountId: string) {
    const { data, error, refetch } = useQuery({
        queryKey: [...PAIRINGS_QUERY_KEY, accountId],
        queryFn: async () => (await api.fetchPairings()).pairings,
        staleTime: 0,
        refetchInterval: ({ state }) =>
            !isApiError(state.error, 'unauthenticated') && POLL_INTERVAL_MS,
    });
    // A query without data clears its error during each refetch, which would flicker.
    const [lastError, setLastError] = useState(error);
    if (error && error !== lastError) setLastError(error);
    const listError = data ? error : lastError;
    return { pairings: data, listFailure: listError && toCloudFailure(listError), refetch };
}

export function useUnpair(api: Api, onSettled: () => void) {
    const { t } = useTranslation();
    const queryClient = useQueryClient();
    return useMutation({
        meta: { showsOwnError: true },
        async mutationFn(pairingId: string) {
            await api.deletePairing(pairingId);
            await queryClient.invalidateQueries({ queryKey: PAIRINGS_QUERY_KEY });
        },
        onSuccess: () => showToast(t('wireless.unpair.done')),
        onError: (error) => showToast(t(`sync.failure.${toCloudFailure(error)}`)),
        onSettled,
    });
}
