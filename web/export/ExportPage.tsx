import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StepList } from '../components/StepList';
import { TaskLayout } from '../components/TaskLayout';
import { UnsupportedBrowser } from '../components/UnsupportedBrowser';
import { isBrowserSupported } from '../frame/browser';
import { ExportSummary } from './ExportSummary';
import { ReadingProgress } from './ReadingProgress';
import { SourceChooser } from './SourceChooser';
import { useVolumeExport } from './useVolumeExport';
import { useWindowDrop } from './useWindowDrop';
import type { ExportResult } from './workerMessages';

export function ExportPage() {
    const { t } = useTranslation();
    const volumeExport = useVolumeExport();
    const { state, exportDrop, resetExport } = volumeExport;
    const isDragging = useWindowDrop((dataTransfer) => {
        if (isBrowserSupported()) void exportDrop(dataTransfer);
    });
    const [savedResult, setSavedResult] = useState<ExportResult | null>(null);

    const result = state.status === 'done' ? state.result : null;
    const isSaved = result !== null && result === savedResult;
    const isConnected = result !== null || state.status === 'reading';
    const completedSteps = [isConnected, Boolean(result?.noteCount), isSaved];

    const steps = [
        {
            title: t('exportPage.steps.connect.title'),
            detail: t(isConnected ? 'exportPage.frame.done' : 'exportPage.steps.connect.detail'),
        },
        {
            title: t('exportPage.steps.choose.title'),
            detail: result?.eReaderModel ?? t('exportPage.steps.choose.detail'),
        },
        { title: t('exportPage.steps.save.title'), detail: t('exportPage.steps.save.detail') },
    ];

    function renderCard() {
        if (!isBrowserSupported()) return <UnsupportedBrowser />;
        if (state.status === 'reading') {
            return <ReadingProgress progress={state.progress} onCancel={resetExport} />;
        }
        if (!result) return <SourceChooser volumeExport={volumeExport} />;
        return (
            <ExportSummary
                result={result}
                isSaved={isSaved}
                onSaved={() => setSavedResult(result)}
                onReset={resetExport}
            />
        );
    }

    return (
        <div data-dragging={isDragging}>
            <TaskLayout
                title={t('exportPage.title')}
                markedTitle={t('exportPage.markedTitle')}
                description={t('exportPage.description')}
                steps={
                    <StepList steps={steps} currentIndex={completedSteps.filter(Boolean).length} />
                }
            >
                {renderCard()}
            </TaskLayout>
            <p role="status" className="visually-hidden">
                {state.status === 'reading' && t('exportPage.reading.status')}
                {result && t('exportPage.result.status', { count: result.noteCount })}
            </p>
        </div>
    );
}
