import { useTranslation } from 'react-i18next';

import { Box } from './Box';
import { Card } from './Card';

const LINE_HEIGHT = 14;
const LINE_WIDTHS = ['100%', '92%', '60%'] as const;

/** Placeholder cards for content that is loading. */
export function Skeleton({ cardCount = 4 }: { cardCount?: number }) {
    const { t } = useTranslation();
    return (
        <Box accessible role="progressbar" aria-label={t('common.loading')} gap="sm" marginTop="s">
            {Array.from({ length: cardCount }, (_, index) => (
                <Card key={index} padding="l" gap="sm">
                    {LINE_WIDTHS.map((width) => (
                        <Box
                            key={width}
                            width={width}
                            height={LINE_HEIGHT}
                            borderRadius="full"
                            backgroundColor="surfaceMuted"
                        />
                    ))}
                </Card>
            ))}
        </Box>
    );
}
