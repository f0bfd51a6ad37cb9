import { useNavigation } from '@react-navigation/native';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PlusBadge } from '@/components/PlusBadge';
import { CompatibilityButton } from '@/features/import/components/CompatibilityButton';
import { useSubscriptionStatus } from '@/features/plus/hooks/useSubscriptionStatus';

import { WirelessLayout } from './WirelessLayout';

export function LockedView() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasLapsed = useSubscriptionStatus() === 'lapsed';
    return (
        <WirelessLayout badge={<PlusBadge />}>
            <EmptyState
                icon={Wifi}
                title={t('wireless.locked.title')}
                message={t(
                    hasLapsed ? 'wireless.failure.subscriptionRequired' : 'wireless.locked.message',
                )}
            >
                <Button
                    label={t(hasLapsed ? 'plus.subscribeAgain' : 'plus.see')}
                    onPress={() => navigation.navigate('Paywall', { feature: 'wireless' })}
                />
                <CompatibilityButton />
            </EmptyState>
        </WirelessLayout>
    );
}
