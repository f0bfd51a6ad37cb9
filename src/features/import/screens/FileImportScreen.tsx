import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StepList } from '@/components/StepList';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { importExportFile } from '@/services/exportFile/importExportFile';
import { ImportError } from '@/services/import/importError';

import { CompatibilityButton } from '../components/CompatibilityButton';
import { ImportFailureView } from '../components/ImportFailureView';
import { ImportProgressView } from '../components/ImportProgressView';
import { ImportResultView } from '../components/ImportResultView';
import { PageAddressCard } from '../components/PageAddressCard';
import { useImportFlow } from '../hooks/useImportFlow';

const STEP_NAMES = ['open', 'save', 'move'] as const;

export function FileImportScreen({ navigation }: ScreenProps<'FileImport'>) {
    const { t } = useTranslation();
    const { files, webUrl } = useServices();
    const { state, startImport, cancelImport, resetFlow } = useImportFlow({
        pickSource: () =>
            files.pickFile().catch((cause: unknown) => {
                throw new ImportError('unreadableFile', { cause });
            }),
        importSource: importExportFile,
    });

    switch (state.step) {
        case 'idle':
            return (
                <ScrollScreen
                    bar={<NavigationBar />}
                    footer={
                        <>
                            <Button label={t('import.file.choose')} onPress={startImport} />
                            <CompatibilityButton />
                        </>
                    }
                >
                    <PageHeader
                        title={t('import.source.file')}
                        subtitle={t('import.file.subtitle')}
                    />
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
            );
        case 'running':
            return (
                <ImportProgressView
                    progress={state.progress}
                    hint={t('import.progress.keepOpen')}
                    isCancelling={state.isCancelling}
                    onCancel={cancelImport}
                />
            );
        case 'done':
            return <ImportResultView run={state.run} onClose={() => navigation.goBack()} />;
        case 'failed':
            return (
                <ImportFailureView failure={state.failure} onClose={resetFlow}>
                    <Button label={t('import.file.chooseAgain')} onPress={startImport} />
                    <Button
                        variant="plain"
                        label={t('import.file.showSteps')}
                        onPress={resetFlow}
                    />
                </ImportFailureView>
            );
    }
}
