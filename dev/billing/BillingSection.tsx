import { Button } from '@/components/Button';
import type { AppServices } from '@/types/appServices';

import { ChoiceSection, MenuSection } from '../menu/MenuSection';
import { applyEntitlementPreset, BILLING_OUTCOMES, useFakeBillingStore } from './fakeBilling';
import { ENTITLEMENT_PRESETS } from './presets';

export function BillingSection({ services }: { services: AppServices }) {
    return (
        <>
            <MenuSection title="Subscription">
                {ENTITLEMENT_PRESETS.map((preset) => (
                    <Button
                        key={preset}
                        shape="pill"
                        variant="secondary"
                        label={preset}
                        onPress={() => applyEntitlementPreset(preset, services)}
                    />
                ))}
            </MenuSection>
            <ChoiceSection
                title="Purchase outcome"
                values={BILLING_OUTCOMES}
                value={useFakeBillingStore((state) => state.outcome)}
                onChange={(outcome) => useFakeBillingStore.setState({ outcome })}
            />
        </>
    );
}
