import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PageAddressCard } from '@/features/import/components/PageAddressCard';
import { useServices } from '@/hooks/useServices';
import type { Api } from '@/services/api/api';
import { type CloudFailure, toCloudFailure } from '@/services/api/apiError';

import { FailureBanner } from './FailureBanner';
import { type PairingCode, PairingCodeCard } from './PairingCodeCard';
import { SetupSteps } from './SetupSteps';
import { WirelessLayout } from './WirelessLayout';

interface SetupViewProps {
    api: Api;
    subtitle: string;
    failure: CloudFailure | null;
    onSignedIn: () => void;
    secondaryButton: ReactNode;
}

export function SetupView({ api, subtitle, failure, onSignedIn, secondaryButton }: SetupViewProps) {
    const { t } = useTranslation();
    const { clock, webUrl } = useServices();
    const setupUrl = webUrl && `${webUrl.replace(/\/$/, '')}/setup/`;
    const {
        mutate: createCode,
        reset,
        data: pairingCode,
        error,
        isPending,
    } = useMutation({
        meta: { showsOwnError: true },
        async mutationFn(): Promise<PairingCode> {
            const requestTime = clock.getTime();
            const { code, expiresAt, serverTime } = await api.createPairingCode();
            return { code, expiresAt: requestTime + expiresAt - serverTime };
        },
    });
    const shownFailure = failure ?? (error && toCloudFailure(error));

    function handleSignedIn(): void {
        reset();
        onSignedIn();
    }

    const footer = (
        <>
            <Button
                variant={pairingCode ? 'secondary' : 'primary'}
                label={t(pairingCode ? 'wireless.code.renew' : 'wireless.code.create')}
                isLoading={isPending}
                onPress={() => createCode()}
            />
            {secondaryButton}
        </>
    );
    return (
        <WirelessLayout subtitle={subtitle} footer={footer} contentKey={pairingCode?.code}>
            {shownFailure && <FailureBanner failure={shownFailure} onSignedIn={handleSignedIn} />}
            {pairingCode && <PairingCodeCard key={pairingCode.code} {...pairingCode} />}
            {!pairingCode && setupUrl && <PageAddressCard url={setupUrl} />}
            <SetupSteps doneCount={1} setupUrl={pairingCode && setupUrl} />
        </WirelessLayout>
    );
}
