import { useTranslation } from 'react-i18next';

import { Box } from './Box';
import { Card } from './Card';

const LINE_HEIGHT = 14;

/** A placeholder for one line of text. */
export function SkeletonLine({ width }: { width: `${number}%` }) {
    return (
        <Box
            width={width}
            height={LINE_HEIGHT}
            borderRadius="full"
            backgroundColor="surfaceMuted"
        />
    );
}

/** Placeholder cards for content that is loading. */
export function Skeleton({ cardCount = 4 }: { cardCount?: number }) {
    const { t } = useTranslation();
    return (
        <Box accessible role="progressbar" aria-label={t('common.loading')} gap="sm" marginTop="s">
            {Array.from({ length: cardCount }, (_, index) => (
                <Card key={index} padding="l" gap="sm">
                    <SkeletonLine width="100%" />
                    <SkeletonLine width="92%" />
                    <SkeletonLine width="60%" />
                </Card>
            ))}
        </Box>
    );
}
