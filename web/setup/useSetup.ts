import { useState } from 'react';

import { SetupError, type SetupFailureKind } from './setupError';
import type { SetupFlow, SetupStep } from './setupFlow';

export interface Setup {
    step: SetupStep;
    /** Why the last action failed. The step stays, so the action can be repeated. */
    failure: SetupFailureKind | null;
    isBusy: boolean;
    showStep(step: SetupStep): void;
    runAction(action: (flow: SetupFlow) => Promise<SetupStep>): Promise<void>;
}

export function useSetup(flow: SetupFlow): Setup {
    const [step, setStep] = useState<SetupStep>({ kind: 'chooseVolume' });
    const [failure, setFailure] = useState<SetupFailureKind | null>(null);
    const [isBusy, setIsBusy] = useState(false);

    function showStep(nextStep: SetupStep) {
        setFailure(null);
        setStep(nextStep);
    }

    async function runAction(action: (flow: SetupFlow) => Promise<SetupStep>) {
        setFailure(null);
        setIsBusy(true);
        try {
            setStep(await action(flow));
        } catch (error) {
            if (!(error instanceof SetupError)) reportError(error);
            setFailure(error instanceof SetupError ? error.kind : 'unavailable');
        } finally {
            setIsBusy(false);
        }
    }

    return { step, failure, isBusy, showStep, runAction };
}
