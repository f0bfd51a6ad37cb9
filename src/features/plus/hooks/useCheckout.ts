import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { playImpactHaptic } from '@/components/haptics';
import { useServices } from '@/hooks/useServices';
import { type BillingFailureKind, getBillingFailureKind } from '@/services/entitlement/billing';
import { saveEntitlement } from '@/stores/useEntitlementStore';

type CheckoutAction = 'purchase' | 'restore';
type CheckoutOutcome = 'active' | 'inactive' | BillingFailureKind;

/** Purchases or restores. `notice` says why the last attempt did not activate the subscription. */
export function useCheckout() {
    const { t } = useTranslation();
    const { billing, clock } = useServices();

    async function runAction(action: CheckoutAction): Promise<CheckoutOutcome> {
        try {
            const entitlement = await billing[action]();
            saveEntitlement(entitlement, clock);
            return entitlement.active ? 'active' : 'inactive';
        } catch (error) {
            return getBillingFailureKind(error);
        }
    }

    const { mutate, isPending, variables, data } = useMutation({
        mutationFn: runAction,
        onSuccess: (outcome) => {
            if (outcome === 'active') playImpactHaptic();
        },
    });

    function describeOutcome(action: CheckoutAction, outcome: CheckoutOutcome) {
        if (outcome === 'active') return null;
        const isError = outcome === 'failed' || outcome === 'offline';
        return { message: t(`plus.outcome.${action}.${outcome}`), isError };
    }

    return {
        purchase: () => mutate('purchase'),
        restore: () => mutate('restore'),
        pendingAction: isPending ? variables : null,
        notice: data ? describeOutcome(variables, data) : null,
    };
}
