import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StepList } from '@/components/StepList';
import { useServices } from '@/hooks/useServices';
import { importExportFile } from '@/services/exportFile/importExportFile';
import { ImportError } from '@/services/import/importError';

import { CompatibilityButton } from '../components/CompatibilityButton';
import { ImportFlowView } from '../components/ImportFlowView';
import { PageAddressCard } from '../components/PageAddressCard';
import { useImportFlow } from '../hooks/useImportFlow';

const STEP_NAMES = ['open', 'save', 'move'] as const;

export function FileImportScreen() {
    const { t } = useTranslation();
    const { files, webUrl } = useServices();
    const flow = useImportFlow({
        pickSource: () =>
            files.pickFile().catch((cause: unknown) => {
                throw new ImportError('unreadableFile', { cause });
            }),
        importSource: importExportFile,
    });

    return (
        <ImportFlowView
            flow={flow}
            progressHint={t('import.progress.keepOpen')}
            renderFailureActions={() => (
                <>
                    <Button label={t('import.file.chooseAgain')} onPress={flow.startImport} />
                    <Button
                        variant="plain"
                        label={t('import.file.showSteps')}
                        onPress={flow.resetFlow}
                    />
                </>
            )}
        >
            <ScrollScreen
                bar={<NavigationBar />}
                footer={
                    <>
                        <Button label={t('import.file.choose')} onPress={flow.startImport} />
                        <CompatibilityButton />
                    </>
                }
            >
                <PageHeader title={t('import.source.file')} subtitle={t('import.file.subtitle')} />
                <Box gap="m">
                    {webUrl !== null && <PageAddressCard url={webUrl} />}
                    <StepList
                        steps={STEP_NAMES.map((name) => ({
                            title: t(`import.file.${name}.title`),
                            description: t(`import.file.${name}.detail`),
                        }))}
                    />
                </Box>
            </ScrollScreen>
        </ImportFlowView>
    );
}
