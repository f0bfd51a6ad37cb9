import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { type Billing, getBillingFailureKind, type Offer } from '@/services/entitlement/billing';

const OFFLINE_RETRY_INTERVAL_MS = 5000;

export type OfferState =
    { kind: 'available'; offer: Offer } | { kind: 'loading' | 'none' | 'offline' | 'failed' };

// A failure is returned as data, so that its message stays on screen during a retry.
async function fetchOfferState(billing: Billing): Promise<OfferState> {
    try {
        const offer = await billing.getOffer();
        return offer ? { kind: 'available', offer } : { kind: 'none' };
    } catch (error) {
        return { kind: getBillingFailureKind(error) === 'offline' ? 'offline' : 'failed' };
    }
}

/** Asks for the offer on every mount, because a purchase changes trial eligibility. */
export function useOffer() {
    const { billing } = useServices();
    const { data, isFetching, refetch } = useQuery({
        queryKey: ['offer'],
        queryFn: () => fetchOfferState(billing),
        gcTime: 0,
        refetchInterval: ({ state }) => state.data?.kind === 'offline' && OFFLINE_RETRY_INTERVAL_MS,
    });
    const offerState: OfferState = data ?? { kind: 'loading' };
    return { offerState, isFetching, refetchOffer: () => void refetch() };
}
