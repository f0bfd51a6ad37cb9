import { useTranslation } from 'react-i18next';

import { StepList } from '@/components/StepList';
import { useServices } from '@/hooks/useServices';

const STEP_NAMES = ['signIn', 'openPage', 'enterCode', 'sync'] as const;

export function useSetupUrl(): string | null {
    const { webUrl } = useServices();
    return webUrl && `${webUrl.replace(/\/$/, '')}/setup/`;
}

export function SetupSteps({ doneCount }: { doneCount: number }) {
    const { t } = useTranslation();
    const steps = STEP_NAMES.map((name, index) => ({
        title: t(`wireless.setup.${name}.title`),
        description: t(index < doneCount ? 'common.done' : `wireless.setup.${name}.detail`),
        isDone: index < doneCount,
    }));
    return <StepList label={t('wireless.setup.label')} steps={steps} />;
}
