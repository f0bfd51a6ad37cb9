import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookCover, COVER_WIDTHS } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { SkeletonCover, SkeletonGroup, SkeletonLine } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ShareButton } from '@/features/share/components/ShareButton';
import { getPassage, getSecondaryText } from '@/services/notes/noteText';
import { shadows, spacing } from '@/theme/tokens';
import type { NoteWithBook } from '@/types/library';

import { AnnotationLine } from './AnnotationLine';
import { ClampedPassage } from './ClampedPassage';
import { FavoriteButton } from './FavoriteButton';

const HEADER_HEIGHT = 92;
const COVER_POSITION_PROPS = {
    position: 'absolute',
    top: -(spacing.l + spacing.m),
    right: -spacing.s,
    style: { transform: [{ rotate: '8deg' }] },
} as const;

interface FeaturedCardProps {
    note: NoteWithBook;
    /** The accent line above the book's title. */
    label: string;
    /** A control opposite the favorite and share buttons. */
    action?: ReactNode;
}

export function FeaturedCard({ note, label, action }: FeaturedCardProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const annotation = getSecondaryText(note);
    return (
        <Card
            testID="featured-card"
            marginTop="m"
            padding="l"
            paddingBottom="m"
            gap="m"
            borderRadius="sheet"
            style={{ boxShadow: shadows.card }}
        >
            <Touchable
                onPress={() => navigation.navigate('Book', { bookId: note.bookId })}
                minHeight={HEADER_HEIGHT}
            >
                <Box style={{ paddingRight: COVER_WIDTHS.card + spacing.s }}>
                    <Text variant="label" color="accent" marginBottom="s">
                        {label}
                    </Text>
                    <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                        {note.book.title}
                    </Text>
                    <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                        {note.book.author}
                    </Text>
                </Box>
                <Box {...COVER_POSITION_PROPS}>
                    <BookCover book={note.book} size="card" hasShadow />
                </Box>
            </Touchable>
            <Touchable
                onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
                accessibilityHint={t('note.openHint')}
                gap="sm"
            >
                <ClampedPassage text={getPassage(note)} />
                {annotation && <AnnotationLine text={annotation} />}
            </Touchable>
            <Box flexDirection="row" alignItems="center" gap="s">
                <FavoriteButton note={note} />
                <ShareButton note={note} />
                <Box flex={1} flexDirection="row" justifyContent="flex-end">
                    {action}
                </Box>
            </Box>
        </Card>
    );
}

export function FeaturedCardSkeleton() {
    return (
        <SkeletonGroup>
            <Card marginTop="m" padding="l" gap="l" borderRadius="sheet">
                <Box height={HEADER_HEIGHT} gap="sm">
                    <SkeletonLine width="30%" />
                    <SkeletonLine width="50%" />
                    <Box {...COVER_POSITION_PROPS}>
                        <SkeletonCover size="card" />
                    </Box>
                </Box>
                <SkeletonLine width="100%" />
                <SkeletonLine width="92%" />
                <SkeletonLine width="96%" />
                <SkeletonLine width="60%" />
            </Card>
        </SkeletonGroup>
    );
}
