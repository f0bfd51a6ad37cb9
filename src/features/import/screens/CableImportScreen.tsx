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
import { importFromEReader } from '@/services/import/importFromEReader';
import type { ImportFailure } from '@/types/import';

import { CableHelpSheet } from '../components/CableHelpSheet';
import { CompatibilityButton } from '../components/CompatibilityButton';
import { ImportFlowView } from '../components/ImportFlowView';
import { useImportFlow } from '../hooks/useImportFlow';

export function CableImportScreen() {
    const { t } = useTranslation();
    const { eReaderPicker } = useServices();
    const [isHelpOpen, setIsHelpOpen] = useState(false);
    const flow = useImportFlow({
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

    function renderFailureActions({ kind }: ImportFailure) {
        return (
            <>
                <Button label={t('common.tryAgain')} onPress={flow.startImport} />
                {(kind === 'accessDenied' || kind === 'disconnected') && helpButton}
                {(kind === 'wrongDirectory' || kind === 'unsupportedEReader') && (
                    <CompatibilityButton />
                )}
            </>
        );
    }

    return (
        <>
            <ImportFlowView
                flow={flow}
                progressHint={t('import.progress.keepConnected')}
                renderFailureActions={renderFailureActions}
            >
                <ScrollScreen
                    bar={<NavigationBar />}
                    footer={
                        <>
                            <Button label={t('import.cable.choose')} onPress={flow.startImport} />
                            {helpButton}
                        </>
                    }
                >
                    <CableInstructions />
                </ScrollScreen>
            </ImportFlowView>
            <CableHelpSheet
                isOpen={isHelpOpen}
                onClose={() => setIsHelpOpen(false)}
                onRetry={flow.startImport}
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
