import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { showToast } from '@/components/toast';
import { useSession } from '@/features/account/hooks/useSession';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import { refreshEntitlement, useEntitlementStore } from '@/stores/useEntitlementStore';
import { useSyncStore } from '@/stores/useSyncStore';

import { useSyncAction } from '../hooks/useSyncAction';
import { useSyncEngine } from '../hooks/useSyncEngine';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { ConflictSheet } from './ConflictSheet';

/** Runs the engine while sync is on, signed in and paid for. */
function useEngineLifecycle(): void {
    const { cloud } = useServices();
    const engine = useSyncEngine();
    const { account, isExpired } = useSession();
    const isEnabled = useSyncStore((state) => state.isEnabled);
    const shouldRun = usePermissions().sync && isEnabled && !isExpired;
    // A renewal restarts the engine, which may be backing off after a 402.
    const expiresAt = useEntitlementStore(({ entitlement }) => entitlement.expiresAt);

    // Unreadable credentials leave the user signed out.
    useEffect(() => void cloud?.session.loadAccount().catch(() => null), [cloud]);

    useEffect(() => {
        if (!engine || !account || !shouldRun) return;
        engine.startSync(account.id);
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') engine.resumeSync();
        });
        return () => {
            subscription.remove();
            engine.stopSync();
        };
    }, [engine, account, shouldRun, expiresAt]);
}

/** Tells the user once when sync pauses while the app is open. */
function useLapseNotice(isPaused: boolean): void {
    const { t } = useTranslation();
    const services = useServices();
    const getAction = useSyncAction();
    const wasPaused = useRef(isPaused);
    const handlePause = useEffectEvent(() => {
        void refreshEntitlement(services);
        showToast(t('sync.phase.subscriptionRequired'), getAction('subscriptionRequired'));
    });
    useEffect(() => {
        if (isPaused && !wasPaused.current) handlePause();
        wasPaused.current = isPaused;
    }, [isPaused]);
}

export function SyncMonitor() {
    const { phase, outcome } = useSyncStatus();
    useEngineLifecycle();
    useLapseNotice(phase === 'subscriptionRequired');
    return outcome?.state === 'conflict' ? <ConflictSheet conflict={outcome.conflict} /> : null;
}
