import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EReaderIllustration } from '@/components/EReaderIllustration';
import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StepList } from '@/components/StepList';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { importFromEReader } from '@/services/import/importFromEReader';

import { CableHelpSheet } from '../components/CableHelpSheet';
import { CompatibilityButton } from '../components/CompatibilityButton';
import { ImportFailureView } from '../components/ImportFailureView';
import { ImportProgressView } from '../components/ImportProgressView';
import { ImportResultView } from '../components/ImportResultView';
import { useImportFlow } from '../hooks/useImportFlow';

export function CableImportScreen({ navigation }: ScreenProps<'CableImport'>) {
    const { t } = useTranslation();
    const { eReaderPicker } = useServices();
    const [isHelpOpen, setIsHelpOpen] = useState(false);
    const { state, startImport, cancelImport, resetFlow } = useImportFlow({
        pickSource: () => eReaderPicker.pickVolume(),
        importSource: importFromEReader,
        // iOS reports denied access as a dismissal, so every dismissal gets the help.
        onPickerDismissed: () => setIsHelpOpen(true),
    });
    const helpButton = (
        <Button
            variant="plain"
            label={t('import.help.title')}
            onPress={() => setIsHelpOpen(true)}
        />
    );

    function renderStep() {
        switch (state.step) {
            case 'idle':
                return (
                    <ScrollScreen
                        bar={<NavigationBar />}
                        footer={
                            <>
                                <Button label={t('import.cable.choose')} onPress={startImport} />
                                {helpButton}
                            </>
                        }
                    >
                        <CableInstructions />
                    </ScrollScreen>
                );
            case 'running':
                return (
                    <ImportProgressView
                        progress={state.progress}
                        hint={t('import.progress.keepConnected')}
                        isCancelling={state.isCancelling}
                        onCancel={cancelImport}
                    />
                );
            case 'done':
                return <ImportResultView run={state.run} onClose={() => navigation.goBack()} />;
            case 'failed': {
                const { kind } = state.failure;
                return (
                    <ImportFailureView failure={state.failure} onClose={resetFlow}>
                        <Button label={t('common.tryAgain')} onPress={startImport} />
                        {(kind === 'accessDenied' || kind === 'disconnected') && helpButton}
                        {(kind === 'wrongDirectory' || kind === 'unsupportedEReader') && (
                            <CompatibilityButton />
                        )}
                    </ImportFailureView>
                );
            }
        }
    }

    return (
        <>
            {renderStep()}
            <CableHelpSheet
                isOpen={isHelpOpen}
                onClose={() => setIsHelpOpen(false)}
                onRetry={startImport}
            />
        </>
    );
}

function CableInstructions() {
    const { t } = useTranslation();
    const pickerName = Platform.OS === 'android' ? 'android' : 'ios';
    return (
        <>
            <PageHeader title={t('import.source.cable')} subtitle={t('import.cable.subtitle')} />
            <Box alignItems="center" paddingVertical="m">
                <EReaderIllustration />
            </Box>
            <StepList
                steps={[
                    {
                        title: t('import.cable.plugIn.title'),
                        description: t('import.cable.plugIn.detail'),
                    },
                    {
                        title: t('import.cable.connect.title'),
                        description: t('import.cable.connect.detail'),
                    },
                    {
                        title: t('import.cable.pick.title'),
                        description: t(`import.cable.pick.${pickerName}`),
                    },
                ]}
            />
        </>
    );
}
