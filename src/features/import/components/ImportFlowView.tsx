import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ImportFailure } from '@/types/import';

import type { ImportFlow } from '../hooks/useImportFlow';
import { ImportFailureView } from './ImportFailureView';
import { ImportProgressView } from './ImportProgressView';
import { ImportResultView } from './ImportResultView';

interface ImportFlowViewProps {
    flow: ImportFlow;
    progressHint: string;
    renderFailureActions: (failure: ImportFailure) => ReactNode;
    /** The screen before an import starts. */
    children: ReactNode;
}

export function ImportFlowView({
    flow: { state, cancelImport, resetFlow },
    progressHint,
    renderFailureActions,
    children,
}: ImportFlowViewProps) {
    const navigation = useNavigation();
    switch (state.step) {
        case 'idle':
            return children;
        case 'running':
            return (
                <ImportProgressView
                    progress={state.progress}
                    hint={progressHint}
                    isCancelling={state.isCancelling}
                    onCancel={cancelImport}
                />
            );
        case 'done':
            return <ImportResultView run={state.run} onClose={() => navigation.goBack()} />;
        case 'failed':
            return (
                <ImportFailureView failure={state.failure} onClose={resetFlow}>
                    {renderFailureActions(state.failure)}
                </ImportFailureView>
            );
    }
}
