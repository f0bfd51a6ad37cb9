import { WifiOff } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CardHeading } from '../components/CardHeading';
import { ArchiveCard } from './cards/ArchiveCard';
import { ChooseVolumeCard, ChooseZipVolumeCard } from './cards/ChooseVolumeCard';
import { CodeCard } from './cards/CodeCard';
import { ConsentCard } from './cards/ConsentCard';
import { IneligibleCard } from './cards/IneligibleCard';
import { InstalledCard, WriteFailedCard } from './cards/InstalledCard';
import { ManageCard } from './cards/ManageCard';
import { ConfirmUninstallCard, UninstalledCard } from './cards/UninstallCard';
import { ZipCard } from './cards/ZipCard';
import type { SetupFlow } from './setupFlow';
import { SetupLayout } from './SetupLayout';
import { useSetup, type Setup } from './useSetup';

function renderCard(setup: Setup) {
    const { step } = setup;
    switch (step.kind) {
        case 'chooseVolume':
            return <ChooseVolumeCard setup={setup} />;
        case 'chooseZipVolume':
            return <ChooseZipVolumeCard setup={setup} />;
        case 'ineligible':
            return <IneligibleCard setup={setup} eReader={step.eReader} reason={step.reason} />;
        case 'consent':
            return <ConsentCard setup={setup} eReader={step.eReader} />;
        case 'chooseArchive':
            return <ArchiveCard setup={setup} plan={step} />;
        case 'enterCode':
            return <CodeCard setup={setup} plan={step} />;
        case 'writeFailed':
            return <WriteFailedCard setup={setup} plan={step} />;
        case 'installed':
            return <InstalledCard setup={setup} plan={step} />;
        case 'zipReady':
            return <ZipCard setup={setup} plan={step} zip={step.zip} />;
        case 'manage':
            return <ManageCard setup={setup} eReader={step.eReader} />;
        case 'confirmUninstall':
            return <ConfirmUninstallCard setup={setup} eReader={step.eReader} />;
        case 'uninstalled':
            return <UninstalledCard setup={setup} result={step} />;
    }
}

export function SetupPage({ flow }: { flow: SetupFlow }) {
    const { t } = useTranslation();
    const setup = useSetup(flow);
    const { step, isBusy } = setup;
    const cardRef = useRef<HTMLFieldSetElement>(null);
    const initialStepRef = useRef(step);

    // An action disables or removes the control that had the focus.
    useEffect(() => {
        const hasLostFocus = !isBusy && document.activeElement === document.body;
        if (hasLostFocus && step !== initialStepRef.current) cardRef.current?.focus();
    }, [step, isBusy]);

    return (
        <SetupLayout step={step}>
            <fieldset
                ref={cardRef}
                className="setup-card"
                tabIndex={-1}
                disabled={isBusy}
                aria-label={t('setupPage.currentStep')}
            >
                {renderCard(setup)}
            </fieldset>
            <div className="setup-progress" role="status">
                {isBusy && (
                    <>
                        <progress aria-hidden />
                        <p className="caption">{t('setupPage.busy')}</p>
                    </>
                )}
            </div>
        </SetupLayout>
    );
}

/** For a site that was built without the server's address. */
export function UnconfiguredSetupPage() {
    const { t } = useTranslation();
    return (
        <SetupLayout step={{ kind: 'chooseVolume' }}>
            <CardHeading icon={WifiOff} title={t('setupPage.unconfigured.title')}>
                {t('setupPage.unconfigured.message')}
            </CardHeading>
        </SetupLayout>
    );
}
