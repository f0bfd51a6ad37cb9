import { Box, type BoxProps } from '@/components/Box';
import { Card } from '@/components/Card';
import { MarkedText } from '@/components/MarkedText';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const MAX_LINE_COUNT = 4;
/** More characters than `MAX_LINE_COUNT` lines hold, so longer text is not laid out. */
const MAX_TEXT_LENGTH = 500;

interface PassageCardProps extends BoxProps {
    passage: string;
    bookTitle: string;
    status: string;
    isDue: boolean;
}

export function PassageCard({ passage, bookTitle, status, isDue, ...boxProps }: PassageCardProps) {
    const isLargeText = useIsLargeText();
    return (
        <Card padding="m" gap="s" justifyContent="space-between" {...boxProps}>
            <MarkedText
                text={passage.slice(0, MAX_TEXT_LENGTH)}
                variant="passage"
                numberOfLines={MAX_LINE_COUNT}
            />
            <Box
                flexDirection={isLargeText ? 'column' : 'row'}
                justifyContent="space-between"
                columnGap="m"
            >
                <Text variant="small" flexShrink={1} numberOfLines={1}>
                    {bookTitle}
                </Text>
                <Text
                    variant={isDue ? 'smallStrong' : 'small'}
                    color={isDue ? 'accent' : 'contentMuted'}
                    flexShrink={0}
                >
                    {status}
                </Text>
            </Box>
        </Card>
    );
}
