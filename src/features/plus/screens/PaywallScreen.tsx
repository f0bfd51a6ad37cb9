import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Mark } from '@/components/MarkedText';
import { NavigationBar } from '@/components/NavigationBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { ScreenProps } from '@/navigation/routes';
import { isSubscribed } from '@/services/entitlement/permissions';
import { sizes } from '@/theme/theme';

import { BenefitList } from '../components/BenefitList';
import { Checkout } from '../components/Checkout';
import { useCheckout } from '../hooks/useCheckout';
import { usePendingAction } from '../hooks/usePendingAction';
import { useStatusDescription } from '../hooks/useStatusDescription';
import { useSubscriptionStatus } from '../hooks/useSubscriptionStatus';

function SubscriberFooter({ label, onPress }: { label: string; onPress: () => void }) {
    const { t } = useTranslation();
    const description = useStatusDescription();
    useAnnouncement(description);
    return (
        <>
            <Box role="alert" gap="xxs" marginBottom="xs">
                <Text variant="bodyStrong" color="positive" textAlign="center">
                    {description}
                </Text>
                <Text variant="small" textAlign="center">
                    {t('plus.afterLapse')}
                </Text>
            </Box>
            <Button label={label} onPress={onPress} />
        </>
    );
}

/** Offers the subscription, confirms a purchase, or shows a subscriber's status. */
export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>) {
    const { t } = useTranslation();
    const hasPlus = isSubscribed(useSubscriptionStatus());
    const [hadPlusOnOpen] = useState(hasPlus);
    const isNarrow = useIsNarrowWindow();
    // With large text, a fixed footer would leave no room for the benefits.
    const isLargeText = useIsLargeText();
    const isTablet = useIsTablet();
    // The footer remounts when the text size changes, which must not reset a purchase.
    const checkout = useCheckout();
    usePendingAction();

    const subscriberHeadline = hadPlusOnOpen ? 'member' : 'welcome';
    const headline = hasPlus ? subscriberHeadline : 'offer';
    const footer = hasPlus ? (
        <SubscriberFooter
            label={hadPlusOnOpen ? t('common.done') : t('plus.continue')}
            onPress={() => navigation.goBack()}
        />
    ) : (
        <Checkout checkout={checkout} />
    );
    return (
        <ScrollScreen
            bar={<NavigationBar dismissIcon="close" />}
            footer={!isLargeText && footer}
            contentKey={headline}
        >
            <Box
                flexGrow={1}
                justifyContent={isTablet ? 'center' : 'flex-start'}
                width="100%"
                maxWidth={isTablet ? sizes.narrowColumn : undefined}
                alignSelf="center"
                paddingHorizontal={isNarrow ? 'none' : 's'}
            >
                <Text variant="label" color="accent" marginBottom={isNarrow ? 'none' : 's'}>
                    {t('plus.name')}
                </Text>
                <Text
                    role="heading"
                    variant={isNarrow || isLargeText ? 'displaySmall' : 'display'}
                    maxFontSizeMultiplier={1.4}
                    marginBottom={isNarrow ? 'sm' : 'l'}
                >
                    {t(`plus.headline.${headline}.plain`)}
                    {'\n'}
                    <Mark>{t(`plus.headline.${headline}.marked`)}</Mark>
                </Text>
                <BenefitList firstFeature={route.params?.feature} />
            </Box>
            {isLargeText && (
                <Box gap="s" marginTop="l">
                    {footer}
                </Box>
            )}
        </ScrollScreen>
    );
}
