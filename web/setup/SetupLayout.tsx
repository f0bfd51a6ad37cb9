import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepList } from '../components/StepList';
import { TaskLayout } from '../components/TaskLayout';
import type { SetupStep } from './setupFlow';

const INSTALL_STAGES = ['connect', 'review', 'pair', 'sync'] as const;
const MANAGE_STAGES = ['connect', 'manage', 'eject'] as const;

type Stage = (typeof INSTALL_STAGES | typeof MANAGE_STAGES)[number];

const STAGE_BY_STEP_KIND: Record<SetupStep['kind'], Stage> = {
    chooseVolume: 'connect',
    chooseZipVolume: 'connect',
    ineligible: 'connect',
    consent: 'review',
    chooseArchive: 'review',
    enterCode: 'pair',
    writeFailed: 'pair',
    installed: 'sync',
    zipReady: 'sync',
    manage: 'manage',
    confirmUninstall: 'manage',
    uninstalled: 'eject',
};

export function SetupLayout({ step, children }: { step: SetupStep; children: ReactNode }) {
    const { t } = useTranslation();
    const currentStage = STAGE_BY_STEP_KIND[step.kind];
    const isInstalling = INSTALL_STAGES.some((stage) => stage === currentStage);
    const stages: readonly Stage[] = isInstalling ? INSTALL_STAGES : MANAGE_STAGES;

    function getDetail(stage: Stage): string {
        if (stage !== 'connect' || !('eReader' in step))
            return t(`setupPage.stages.${stage}.detail`);
        const { model, device } = step.eReader;
        return t('setupPage.eReaderSummary', {
            model: model ?? t('setupPage.unknownModel'),
            firmware: device.firmware,
        });
    }

    const steps = stages.map((stage) => ({
        title: t(`setupPage.stages.${stage}.title`),
        detail: getDetail(stage),
    }));
    return (
        <TaskLayout
            title={t('setupPage.title')}
            markedTitle={t('setupPage.markedTitle')}
            description={t('setupPage.description')}
            steps={<StepList steps={steps} currentIndex={stages.indexOf(currentStage)} />}
        >
            {children}
        </TaskLayout>
    );
}
