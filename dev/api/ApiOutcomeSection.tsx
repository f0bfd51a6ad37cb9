import { create } from 'zustand';

import type { Transport } from '@/services/api/transport';

import { ChoiceSection } from '../menu/MenuSection';
import { API_OUTCOMES, type ApiOutcome, withApiOutcome } from './apiOutcome';

const useApiOutcomeStore = create<{ outcome: ApiOutcome }>(() => ({ outcome: 'normal' }));

export function withMenuOutcome(transport: Transport): Transport {
    return withApiOutcome(transport, () => useApiOutcomeStore.getState().outcome);
}

export function ApiOutcomeSection() {
    return (
        <ChoiceSection
            title="API outcome"
            values={API_OUTCOMES}
            value={useApiOutcomeStore((state) => state.outcome)}
            onChange={(outcome) => useApiOutcomeStore.setState({ outcome })}
        />
    );
}
