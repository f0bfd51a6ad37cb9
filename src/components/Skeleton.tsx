import { useTranslation } from 'react-i18next';

import { COVER_ASPECT_RATIO, COVER_WIDTHS } from './BookCover';
import { Box, type BoxProps } from './Box';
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

export function SkeletonCover({ size }: { size: keyof typeof COVER_WIDTHS }) {
    return (
        <Box
            width={COVER_WIDTHS[size]}
            aspectRatio={COVER_ASPECT_RATIO}
            borderRadius="cover"
            backgroundColor="surfaceMuted"
        />
    );
}

/** Gives the placeholders in `children` one role and label for screen readers. */
export function SkeletonGroup(props: BoxProps) {
    const { t } = useTranslation();
    return <Box accessible role="progressbar" aria-label={t('common.loading')} {...props} />;
}

/** Placeholder cards for content that is loading. */
export function Skeleton({ cardCount = 4 }: { cardCount?: number }) {
    return (
        <SkeletonGroup gap="sm" marginTop="s">
            {Array.from({ length: cardCount }, (_, index) => (
                <Card key={index} padding="l" gap="sm">
                    <SkeletonLine width="100%" />
                    <SkeletonLine width="92%" />
                    <SkeletonLine width="60%" />
                </Card>
            ))}
        </SkeletonGroup>
    );
}
