import { Check, Menu, RotateCw, Smartphone, Unplug } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardHeading } from '../../components/CardHeading';
import type { InstallationPlan } from '../setupFlow';
import type { Setup } from '../useSetup';
import { CardActions, RestartButton } from './CardActions';
import { DetailList, type Detail } from './DetailList';

interface PlanCardProps {
    setup: Setup;
    plan: InstallationPlan;
}

/** What the user does once the files are on the eReader. */
export function useFirstSyncDetails({ archive, eReader }: InstallationPlan): Detail[] {
    const { t } = useTranslation();
    const willRestart = archive !== null || eReader.pendingArchive !== null;
    return [
        {
            icon: Unplug,
            ...t(`setupPage.installed.${willRestart ? 'ejectAndRestart' : 'eject'}`, {
                returnObjects: true,
            }),
        },
        { icon: Menu, ...t('setupPage.installed.sync', { returnObjects: true }) },
        { icon: Smartphone, ...t('setupPage.installed.refresh', { returnObjects: true }) },
    ];
}

export function InstalledCard({ setup, plan }: PlanCardProps) {
    const { t } = useTranslation();
    const details = useFirstSyncDetails(plan);
    return (
        <>
            <CardHeading icon={Check} tone="positive" title={t('setupPage.installed.title')}>
                {t('setupPage.installed.message')}
            </CardHeading>
            <DetailList details={details} />
            <p className="caption">{t('setupPage.installed.repairHint')}</p>
            <RestartButton setup={setup} />
        </>
    );
}

export function WriteFailedCard({ setup, plan }: PlanCardProps) {
    const { t } = useTranslation();
    return (
        <>
            <CardHeading icon={Unplug} tone="danger" title={t('setupPage.writeFailed.title')}>
                {t('setupPage.writeFailed.message')}
            </CardHeading>
            <CardActions failure={setup.failure}>
                <Button
                    icon={RotateCw}
                    onClick={() => setup.runAction((flow) => flow.retryWrite(plan))}
                >
                    {t('setupPage.writeFailed.retry')}
                </Button>
                <RestartButton setup={setup} />
            </CardActions>
        </>
    );
}
