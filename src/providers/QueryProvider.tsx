import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { subscribeToSaveFailures } from '@/stores/createPersistedStore';

declare module '@tanstack/react-query' {
    interface Register {
        /** With `showsOwnError`, a failed mutation does not show the default toast. */
        mutationMeta: { showsOwnError?: boolean };
    }
}

// Most queries read SQLite: they run offline, and stay fresh until the library reports a change.
const defaultOptions = {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
} as const;

export function QueryProvider({ children }: { children: ReactNode }) {
    const { t } = useTranslation();
    const [mutationCache] = useState(() => new MutationCache());
    const [queryClient] = useState(() => new QueryClient({ defaultOptions, mutationCache }));

    useEffect(
        () =>
            mutationCache.subscribe((event) => {
                const hasFailed = event.type === 'updated' && event.action.type === 'error';
                if (hasFailed && !event.mutation.meta?.showsOwnError) {
                    showToast(t('common.saveError'));
                }
            }),
        [mutationCache, t],
    );

    useEffect(() => subscribeToSaveFailures(() => showToast(t('common.saveError'))), [t]);

    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
