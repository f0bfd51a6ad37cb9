import { useTranslation } from 'react-i18next';

import { StepList } from '@/components/StepList';

const STEP_NAMES = ['signIn', 'openPage', 'enterCode', 'sync'] as const;

interface SetupStepsProps {
    doneCount: number;
    /** Shown in the step that opens the setup page. */
    setupUrl?: string | null;
}

export function SetupSteps({ doneCount, setupUrl }: SetupStepsProps) {
    const { t } = useTranslation();
    const getDetail = (name: (typeof STEP_NAMES)[number]) =>
        (name === 'openPage' && setupUrl) || t(`wireless.setup.${name}.detail`);
    const steps = STEP_NAMES.map((name, index) => ({
        title: t(`wireless.setup.${name}.title`),
        description: index < doneCount ? t('common.done') : getDetail(name),
        isDone: index < doneCount,
    }));
    return <StepList label={t('wireless.setup.label')} steps={steps} />;
}
