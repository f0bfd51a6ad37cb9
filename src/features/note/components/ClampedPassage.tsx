import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Text } from '@/components/Text';

import { FeaturedPassage } from './FeaturedPassage';

const MAX_LINE_COUNT = 10;
/** More characters than `MAX_LINE_COUNT` lines hold at any width, so longer text is not laid out. */
const MAX_MEASURED_LENGTH = 2000;

/** Shows "Read all" when the passage is taller than its line limit. */
export function ClampedPassage({ text }: { text: string }) {
    const { t } = useTranslation();
    const [fullHeight, setFullHeight] = useState(0);
    const [clampedHeight, setClampedHeight] = useState(0);
    const measuredText = text.slice(0, MAX_MEASURED_LENGTH);
    return (
        <Box gap="s">
            <Box aria-hidden position="absolute" width="100%" height={0} overflow="hidden">
                <Box position="absolute" width="100%" opacity={0}>
                    <FeaturedPassage
                        text={measuredText}
                        variant="passageFeatured"
                        onLayout={({ nativeEvent }) => setFullHeight(nativeEvent.layout.height)}
                    />
                </Box>
            </Box>
            <FeaturedPassage
                text={measuredText}
                variant="passageFeatured"
                numberOfLines={MAX_LINE_COUNT}
                onLayout={({ nativeEvent }) => setClampedHeight(nativeEvent.layout.height)}
            />
            {clampedHeight > 0 && fullHeight > clampedHeight + 1 && (
                <Text variant="captionStrong" color="accent">
                    {t('note.readAll')}
                </Text>
            )}
        </Box>
    );
}
