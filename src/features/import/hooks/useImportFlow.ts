import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useMyLibrary } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { toImportFailure } from '@/services/import/importError';
import type { ImportOptions, ImportServices } from '@/services/import/runImport';
import type { ImportFailure, ImportProgress, ImportRun } from '@/types/import';

/** Progress arrives once per book, which can be hundreds of times a second. */
const PROGRESS_INTERVAL_MS = 200;

type ImportFlowState =
    | { step: 'idle' }
    | { step: 'running'; progress: ImportProgress | null; isCancelling: boolean }
    | { step: 'done'; run: ImportRun }
    | { step: 'failed'; failure: ImportFailure };

export type ImportFlow = ReturnType<typeof useImportFlow>;

interface ImportFlowOptions<Source> {
    /** Resolves to null when the user dismisses the picker. */
    pickSource: () => Promise<Source | null>;
    importSource: (
        services: ImportServices,
        source: Source,
        options: ImportOptions,
    ) => Promise<ImportRun>;
    onPickerDismissed?: () => void;
}

/** Runs one import at a time, from the system picker to its result or failure. */
export function useImportFlow<Source>({
    pickSource,
    importSource,
    onPickerDismissed,
}: ImportFlowOptions<Source>) {
    const { t } = useTranslation();
    const { coverStore, hasher, clock } = useServices();
    const library = useMyLibrary();
    const [state, setState] = useState<ImportFlowState>({ step: 'idle' });
    const activeController = useRef<AbortController | null>(null);

    function cancelImport(): void {
        activeController.current?.abort();
        setState((current) =>
            current.step === 'running' ? { ...current, isCancelling: true } : current,
        );
    }

    usePreventRemove(state.step === 'running', cancelImport);
    useEffect(() => () => activeController.current?.abort(), []);

    async function pickAndImport(signal: AbortSignal): Promise<void> {
        const source = await pickSource();
        if (source === null) return onPickerDismissed?.();

        setState({ step: 'running', progress: null, isCancelling: false });
        let lastReportTime = -Infinity;
        function onProgress(progress: ImportProgress): void {
            if (performance.now() - lastReportTime < PROGRESS_INTERVAL_MS) return;
            lastReportTime = performance.now();
            setState({ step: 'running', progress, isCancelling: signal.aborted });
        }
        const services = { library, coverStore, hasher, clock };
        setState({
            step: 'done',
            run: await importSource(services, source, { signal, onProgress }),
        });
    }

    async function startImport(): Promise<void> {
        if (activeController.current) return;
        activeController.current = new AbortController();
        await pickAndImport(activeController.current.signal).catch((error: unknown) => {
            const failure = toImportFailure(error);
            const isCancelled = failure.kind === 'cancelled';
            if (isCancelled) showToast(t('import.progress.cancelled'));
            setState(isCancelled ? { step: 'idle' } : { step: 'failed', failure });
        });
        activeController.current = null;
    }

    return { state, startImport, cancelImport, resetFlow: () => setState({ step: 'idle' }) };
}
