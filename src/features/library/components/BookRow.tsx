import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { MarkedText } from '@/components/MarkedText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { BookPreview } from '@/types/library';
import type { TextRange } from '@/types/query';

interface BookRowProps {
    book: BookPreview;
    coverSize: 'small' | 'row';
    subtitle: string;
    details?: string;
    titleRanges?: TextRange[];
    subtitleRanges?: TextRange[];
    isSelected?: boolean;
    onPress: () => void;
}

export function BookRow({
    book,
    coverSize,
    subtitle,
    details,
    titleRanges,
    subtitleRanges,
    isSelected = false,
    onPress,
}: BookRowProps) {
    return (
        <Touchable
            onPress={onPress}
            aria-selected={isSelected}
            flexDirection="row"
            alignItems="center"
            gap="m"
            padding="s"
            marginHorizontal="outset"
            borderRadius="card"
            backgroundColor={isSelected ? 'surfaceMuted' : 'transparent'}
        >
            <BookCover book={book} size={coverSize} />
            <Box flex={1} alignItems="flex-start">
                <MarkedText
                    text={book.title}
                    ranges={titleRanges}
                    variant="bodyStrong"
                    numberOfLines={2}
                />
                {subtitle !== '' && (
                    <MarkedText
                        text={subtitle}
                        ranges={subtitleRanges}
                        variant="caption"
                        numberOfLines={2}
                    />
                )}
                {details && (
                    <Text variant="small" marginTop="xs">
                        {details}
                    </Text>
                )}
            </Box>
            <Icon icon={ChevronRight} color="contentMuted" />
        </Touchable>
    );
}
