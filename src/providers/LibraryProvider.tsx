import { useQuery, useQueryClient } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { MyLibraryContext } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';

import { ErrorScreen } from './ErrorScreen';

/** Opens My Library behind the splash screen, and refetches its queries after each change. */
export function LibraryProvider({ children }: { children: ReactNode }) {
    const { t } = useTranslation();
    const { getLibrary } = useServices();
    const queryClient = useQueryClient();
    const {
        data: library,
        isFetched,
        refetch,
    } = useQuery({ queryKey: ['openLibrary'], queryFn: getLibrary, structuralSharing: false });

    useEffect(() => {
        if (isFetched) hideSplashScreen();
    }, [isFetched]);

    useEffect(
        () =>
            library?.subscribe(() => {
                const queryKey = [library.id];
                // Invalidation does not restart a first load, which may have read the old rows.
                void queryClient.cancelQueries({
                    queryKey,
                    predicate: ({ state }) => state.data === undefined,
                });
                void queryClient.invalidateQueries({ queryKey });
            }),
        [library, queryClient],
    );

    if (library) return <MyLibraryContext value={library}>{children}</MyLibraryContext>;
    if (!isFetched) return null;
    return (
        <ErrorScreen
            title={t('common.openError.title')}
            message={t('common.openError.message')}
            onRetry={refetch}
        />
    );
}
