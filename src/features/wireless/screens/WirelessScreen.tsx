import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useSession } from '@/features/account/hooks/useSession';
import { useSignIn } from '@/features/account/hooks/useSignIn';
import { CompatibilityButton } from '@/features/import/components/CompatibilityButton';
import { useSubscriptionStatus } from '@/features/plus/hooks/useSubscriptionStatus';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

import { LockedView } from '../components/LockedView';
import { SetupSteps } from '../components/SetupSteps';
import { SignedInView } from '../components/SignedInView';
import { WirelessLayout } from '../components/WirelessLayout';

function SignedOutView() {
    const { t } = useTranslation();
    const { signIn, isSigningIn } = useSignIn();
    const footer = (
        <>
            <Button label={t('account.signIn')} isLoading={isSigningIn} onPress={() => signIn()} />
            <CompatibilityButton />
        </>
    );
    return (
        <WirelessLayout subtitle={t('wireless.signedOut')} footer={footer}>
            <Text color="contentSecondary">{t('wireless.summary')}</Text>
            <SetupSteps doneCount={0} />
        </WirelessLayout>
    );
}

export function WirelessScreen({ navigation }: ScreenProps<'Wireless'>) {
    const { t } = useTranslation();
    const { cloud } = useServices();
    const { account } = useSession();
    const status = useSubscriptionStatus();

    if (!cloud) {
        return (
            <WirelessLayout>
                <EmptyState
                    icon={WifiOff}
                    title={t('sync.unavailable')}
                    message={t('wireless.unavailable')}
                >
                    <Button label={t('wireless.otherImport')} onPress={() => navigation.goBack()} />
                </EmptyState>
            </WirelessLayout>
        );
    }
    // After a lapse, the user can still see and unpair the account's eReaders.
    if (status === 'free' || (status === 'lapsed' && !account)) return <LockedView />;
    if (!account) return <SignedOutView />;
    return <SignedInView key={account.id} cloud={cloud} accountId={account.id} />;
}
