import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Box } from '@/components/Box';
import { useSignIn } from '@/features/account/hooks/useSignIn';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CloudFailure } from '@/services/api/apiError';

interface FailureBannerProps {
    failure: CloudFailure;
    onSignedIn: () => void;
}

export function FailureBanner({ failure, onSignedIn }: FailureBannerProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { signIn } = useSignIn();
    const message = t(`wireless.failure.${failure}`);
    useAnnouncement(message);
    const actionByFailure = {
        offline: undefined,
        unexpected: undefined,
        unauthenticated: {
            label: t('account.signIn'),
            onPress: () => signIn({ isForced: true, onSignedIn }),
        },
        subscriptionRequired: {
            label: t('plus.subscribeAgain'),
            onPress: () => navigation.navigate('Paywall', { feature: 'wireless' }),
        },
    };
    return (
        <Box role="alert" marginBottom="m">
            <Banner message={message} action={actionByFailure[failure]} />
        </Box>
    );
}
