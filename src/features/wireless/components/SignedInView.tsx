import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { Skeleton } from '@/components/Skeleton';
import { StepList } from '@/components/StepList';
import { ImportResultView } from '@/features/import/components/ImportResultView';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { usePlusGuard } from '@/features/plus/hooks/usePlusGuard';
import type { Cloud } from '@/services/account/cloud';

import { usePairings } from '../hooks/usePairings';
import { useWirelessRefresh } from '../hooks/useWirelessRefresh';
import { FailureBanner } from './FailureBanner';
import { LockedView } from './LockedView';
import { PairingRow } from './PairingRow';
import { SetupSteps } from './SetupSteps';
import { SetupView } from './SetupView';
import { WirelessLayout } from './WirelessLayout';

const UPDATE_STEP_NAMES = ['sync', 'check', 'refresh'] as const;

function UpdateSteps() {
    const { t } = useTranslation();
    const steps = UPDATE_STEP_NAMES.map((name) => ({
        title: t(`wireless.update.${name}.title`),
        description: t(`wireless.update.${name}.detail`),
    }));
    return <StepList label={t('wireless.update.label')} steps={steps} />;
}

export function SignedInView({ cloud, accountId }: { cloud: Cloud; accountId: string }) {
    const { t } = useTranslation();
    const api = useMemo(() => cloud.createApi(accountId), [cloud, accountId]);
    const isAllowed = usePermissions().wireless;
    const guardPlus = usePlusGuard();
    const { pairings, listFailure, refetch } = usePairings(api, accountId);
    const { startRefresh, resetRefresh, isRefreshing, run, refreshFailure } =
        useWirelessRefresh(accountId);
    // "Pair another" shows the setup steps until the number of eReaders changes from this one.
    const [setupPairingCount, setSetupPairingCount] = useState(0);
    if (setupPairingCount > 0 && pairings?.length !== setupPairingCount) setSetupPairingCount(0);

    if (run) return <ImportResultView run={run} onClose={resetRefresh} />;
    if (!isAllowed && pairings?.length === 0) return <LockedView />;

    const failure = isAllowed ? (refreshFailure ?? listFailure) : 'subscriptionRequired';
    function handleSignedIn(): void {
        resetRefresh();
        void refetch();
    }
    const refreshButtonProps = {
        label: t(isRefreshing ? 'wireless.refreshing' : 'wireless.refresh'),
        isLoading: isRefreshing,
        onPress: () => guardPlus('wireless', startRefresh),
    };

    if (isAllowed && pairings && pairings.length <= setupPairingCount) {
        const isFirstPairing = pairings.length === 0;
        // An account without a pairing can still have batches and favorites to bring in.
        const buttonProps = isFirstPairing
            ? refreshButtonProps
            : { label: t('common.cancel'), onPress: () => setSetupPairingCount(0) };
        return (
            <SetupView
                api={api}
                subtitle={t(isFirstPairing ? 'wireless.notPaired' : 'wireless.pairingAnother')}
                failure={failure}
                onSignedIn={handleSignedIn}
                secondaryButton={<Button variant="plain" {...buttonProps} />}
            />
        );
    }

    const footer = (
        <>
            <Button icon={RefreshCw} {...refreshButtonProps} />
            {isAllowed && pairings && (
                <Button
                    variant="plain"
                    label={t('wireless.pairAnother')}
                    onPress={() => setSetupPairingCount(pairings.length)}
                />
            )}
        </>
    );
    const isFirstSyncPending = pairings?.every(({ lastSyncAt }) => lastSyncAt === null);
    return (
        <WirelessLayout
            subtitle={pairings && t('wireless.pairedCount', { count: pairings.length })}
            footer={footer}
        >
            {failure && <FailureBanner failure={failure} onSignedIn={handleSignedIn} />}
            {!pairings && !listFailure && <Skeleton cardCount={2} />}
            {pairings && (
                <RowGroup>
                    {pairings.map((pairing) => (
                        <PairingRow key={pairing.id} api={api} pairing={pairing} />
                    ))}
                </RowGroup>
            )}
            {(pairings || listFailure) &&
                (isFirstSyncPending ? <SetupSteps doneCount={3} /> : <UpdateSteps />)}
        </WirelessLayout>
    );
}
