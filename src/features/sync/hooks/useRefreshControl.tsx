import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { showToast } from '@/components/toast';
import { useSession } from '@/features/account/hooks/useSession';
import { useSubscriptionStatus } from '@/features/plus/hooks/useSubscriptionStatus';
import { useLibrary } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { type CloudFailure, toCloudFailure } from '@/services/api/apiError';
import { getPermissions } from '@/services/entitlement/permissions';
import { refreshEntitlement, useEntitlementStore } from '@/stores/useEntitlementStore';
import { useConflictPromptStore } from '@/stores/useSyncStore';
import { useAppTheme } from '@/theme/theme';

import { useSyncAction } from './useSyncAction';
import { useSyncEngine } from './useSyncEngine';

/** Pull to refresh: syncs, then brings in wireless updates. Undefined if neither can apply. */
export function useRefreshControl() {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const services = useServices();
    const engine = useSyncEngine();
    const { account } = useSession();
    const { isReadOnly } = useLibrary();
    const subscriptionStatus = useSubscriptionStatus();
    const getAction = useSyncAction();

    const mayRefresh = () =>
        getPermissions(useEntitlementStore.getState(), services.clock.getTime()).wireless;

    function showFailure(failure: CloudFailure): void {
        const hasAction = failure === 'unauthenticated' || failure === 'subscriptionRequired';
        showToast(t(`sync.failure.${failure}`), hasAction ? getAction(failure) : undefined);
    }

    const { mutate, isPending } = useMutation({
        meta: { showsOwnError: true },
        async mutationFn() {
            if (!engine || !account) return;
            // The subscription may have been renewed on another device.
            if (!mayRefresh()) await refreshEntitlement(services);
            if (!mayRefresh()) return showFailure('subscriptionRequired');

            const outcome = await engine.syncNow();
            if (outcome?.state === 'failed') return showFailure(outcome.failure);
            if (outcome?.state === 'conflict') {
                return useConflictPromptStore.setState({ isDismissed: false });
            }
            const { run, movedFavoriteCount } = await engine.refreshWireless(account.id);
            if (run?.added) showToast(t('import.result.addedTitle', { count: run.added }));
            else if (movedFavoriteCount > 0) {
                showToast(t('wireless.favoritesMoved', { count: movedFavoriteCount }));
            }
        },
        onError: (error) => showFailure(toCloudFailure(error)),
    });

    if (!account || isReadOnly || subscriptionStatus === 'free') return undefined;
    return (
        <RefreshControl
            refreshing={isPending}
            onRefresh={() => mutate()}
            tintColor={colors.contentMuted}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
        />
    );
}
