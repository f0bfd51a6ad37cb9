import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/hooks/useServices';
import { getPermissions, type PlusFeature } from '@/services/entitlement/permissions';
import { useEntitlementStore } from '@/stores/useEntitlementStore';
import { usePaywallStore } from '@/stores/usePaywallStore';

/**
 * Returns a function that runs `action` if `feature` is allowed. Otherwise it opens the paywall,
 * which runs `action` when it closes with an active subscription.
 */
export function usePlusGuard(): (feature: PlusFeature, action: () => void) => void {
    const navigation = useNavigation();
    const { clock } = useServices();
    return (feature, action) => {
        if (getPermissions(useEntitlementStore.getState(), clock.getTime())[feature]) {
            action();
        } else {
            usePaywallStore.setState({ pendingAction: action });
            navigation.navigate('Paywall', { feature });
        }
    };
}
