import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { SkeletonLine } from '@/components/Skeleton';
import { Text } from '@/components/Text';

import type { OfferState } from '../hooks/useOffer';

/** The price and renewal terms, or the reason that there are none. */
export function OfferTerms({ offerState }: { offerState: OfferState }) {
    const { t } = useTranslation();

    if (offerState.kind === 'loading') {
        return (
            <Box aria-hidden alignItems="center" gap="s" paddingVertical="xxs">
                <SkeletonLine width="60%" />
                <SkeletonLine width="80%" />
            </Box>
        );
    }

    if (offerState.kind !== 'available') {
        return (
            <Box gap="xxs">
                <Text variant="bodyStrong" textAlign="center">
                    {t(`plus.offer.${offerState.kind}.title`)}
                </Text>
                <Text variant="small" textAlign="center">
                    {t(`plus.offer.${offerState.kind}.message`)}
                </Text>
            </Box>
        );
    }

    const { price, isTrialEligible } = offerState.offer;
    return (
        <Box gap="xxs">
            <Text textAlign="center">
                <Text variant="bodyStrong">
                    {isTrialEligible ? t('plus.offer.trial') : t('plus.offer.price', { price })}
                </Text>
                {isTrialEligible && t('plus.offer.priceAfterTrial', { price })}
            </Text>
            <Text variant="small" textAlign="center">
                {t('plus.offer.renewal')}
            </Text>
        </Box>
    );
}
