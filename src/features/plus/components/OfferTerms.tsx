import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';

import type { OfferState } from '../hooks/useOffer';

const PLACEHOLDER_HEIGHT = 14;
const PLACEHOLDER_WIDTHS = ['60%', '80%'] as const;

/** The price and renewal terms, or the reason that there are none. */
export function OfferTerms({ offerState }: { offerState: OfferState }) {
    const { t } = useTranslation();

    if (offerState.kind === 'loading') {
        return (
            <Box aria-hidden alignItems="center" gap="s" paddingVertical="xxs">
                {PLACEHOLDER_WIDTHS.map((width) => (
                    <Box
                        key={width}
                        width={width}
                        height={PLACEHOLDER_HEIGHT}
                        borderRadius="full"
                        backgroundColor="surfaceMuted"
                    />
                ))}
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
