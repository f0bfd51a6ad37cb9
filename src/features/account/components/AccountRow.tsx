import { useMutation } from '@tanstack/react-query';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useServices';
import { refreshEntitlement } from '@/stores/useEntitlementStore';
import { useSyncStore } from '@/stores/useSyncStore';

import { useSession } from '../hooks/useSession';
import { useSignIn } from '../hooks/useSignIn';

function AccountDetails({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation();
    const services = useServices();
    const { account, isExpired } = useSession();
    const { signIn, isSigningIn } = useSignIn();
    const { mutate: signOut } = useMutation({
        async mutationFn() {
            onClose();
            useSyncStore.setState({ isEnabled: false });
            await services.cloud?.session.signOut();
            await refreshEntitlement(services);
        },
    });
    return (
        <>
            {account?.email && <Text variant="bodyStrong">{account.email}</Text>}
            <Text variant="caption">
                {t(isExpired ? 'account.expiredMessage' : 'account.signOutMessage')}
            </Text>
            {isExpired && (
                <Button
                    label={t('account.signInAgain')}
                    isLoading={isSigningIn}
                    onPress={() => signIn({ onSignedIn: onClose })}
                />
            )}
            <Button variant="secondary" label={t('account.signOut')} onPress={() => signOut()} />
        </>
    );
}

export function AccountRow() {
    const { t } = useTranslation();
    const { cloud } = useServices();
    const { account, isExpired } = useSession();
    const { signIn, isSigningIn } = useSignIn();
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);
    const label = t('account.title');
    if (!cloud) return <Row icon={CircleUser} label={label} description={t('sync.unavailable')} />;

    function getDescription(): string {
        if (!account) return t(isSigningIn ? 'account.signingIn' : 'account.signIn');
        return isExpired ? t('account.signInAgain') : (account.email ?? t('account.signedIn'));
    }
    return (
        <>
            <Row
                icon={CircleUser}
                label={label}
                description={getDescription()}
                onPress={() => (account ? setIsOpen(true) : signIn())}
            />
            <Sheet title={label} isOpen={isOpen} onClose={closeSheet}>
                <AccountDetails onClose={closeSheet} />
            </Sheet>
        </>
    );
}
