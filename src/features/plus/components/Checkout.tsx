import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button, type ButtonProps } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { useCheckout } from '../hooks/useCheckout';
import { useOffer } from '../hooks/useOffer';
import { OfferTerms } from './OfferTerms';

function Notice({ message, isError }: { message: string; isError: boolean }) {
    useAnnouncement(message);
    const color = isError ? 'danger' : 'contentSecondary';
    return (
        <Box
            role="alert"
            flexDirection="row"
            alignItems="center"
            gap="s"
            padding="sm"
            borderRadius="card"
            backgroundColor="surfaceMuted"
        >
            <Icon icon={isError ? CircleAlert : Info} color={color} />
            <Text variant="caption" color={color} flex={1}>
                {message}
            </Text>
        </Box>
    );
}

/** The paywall's footer: the offer, purchase, restore and the outcome of the last attempt. */
export function Checkout({ checkout }: { checkout: ReturnType<typeof useCheckout> }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { offerState, isFetching, refetchOffer } = useOffer();
    const { purchase, restore, pendingAction, notice } = checkout;

    const restoreButton: ButtonProps = {
        label: t('plus.restore'),
        onPress: restore,
        isLoading: pendingAction === 'restore',
        isDisabled: pendingAction === 'purchase',
    };

    function getPrimaryButton(): ButtonProps {
        switch (offerState.kind) {
            case 'available':
                return {
                    label: offerState.offer.isTrialEligible
                        ? t('plus.offer.startTrial')
                        : t('plus.offer.subscribe'),
                    onPress: purchase,
                    isLoading: pendingAction === 'purchase',
                    isDisabled: pendingAction === 'restore',
                };
            case 'none':
                return restoreButton;
            case 'loading':
                return { label: t('plus.offer.loading'), onPress: refetchOffer, isLoading: true };
            case 'offline':
            case 'failed':
                return {
                    label: t('common.tryAgain'),
                    onPress: refetchOffer,
                    isLoading: isFetching,
                };
        }
    }

    return (
        <>
            {notice && <Notice {...notice} />}
            <OfferTerms offerState={offerState} />
            <Box marginTop="xs">
                <Button {...getPrimaryButton()} />
                <Box flexDirection="row" flexWrap="wrap" justifyContent="center" marginTop="xs">
                    {offerState.kind !== 'none' && <Button variant="plain" {...restoreButton} />}
                    <Button
                        variant="plain"
                        label={t('plus.privacy.title')}
                        onPress={() => navigation.navigate('Privacy')}
                    />
                </Box>
            </Box>
        </>
    );
}
