import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { isRightToLeft, MarkedText } from '@/components/MarkedText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import {
    createExcerpt,
    findMatchRanges,
    MAX_EXCERPT_LENGTH,
} from '@/services/database/search/matchRanges';
import { getPassage, getSecondaryText } from '@/services/notes/noteText';
import type { NoteWithBook } from '@/types/library';
import type { SearchQuery, SearchScope } from '@/types/query';

import { AnnotationLine } from './AnnotationLine';
import { FavoriteButton } from './FavoriteButton';

const COLOR_BAR_WIDTH = 3;
/** Characters shown before a search match. A title and an author each have only one line. */
const ONE_LINE_CONTEXT_LENGTH = 10;
const PASSAGE_CONTEXT_LENGTH = 40;

interface NoteCardProps {
    note: NoteWithBook;
    /** Adds the book and the chapter, for a list that spans books. */
    showsBook?: boolean;
    /** Marks this query's matches and shows an excerpt around the first. */
    searchQuery?: SearchQuery;
    offersUndo?: boolean;
}

function markField(text: string, field: SearchScope, query: SearchQuery | undefined) {
    if (!query || (query.scope !== 'all' && query.scope !== field)) {
        return { text: text.slice(0, MAX_EXCERPT_LENGTH) };
    }
    const isOneLine = field === 'title' || field === 'author';
    const contextLength = isOneLine ? ONE_LINE_CONTEXT_LENGTH : PASSAGE_CONTEXT_LENGTH;
    const excerpt = createExcerpt(text, query.text, contextLength);
    return { text: excerpt, ranges: findMatchRanges(excerpt, query.text) };
}

export const NoteCard = memo(function NoteCard({
    note,
    showsBook = false,
    searchQuery,
    offersUndo,
}: NoteCardProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const passage = getPassage(note);
    const annotation = getSecondaryText(note);
    const barColor = note.color === null || note.color === 'gray' ? 'neutral' : note.color;
    return (
        <Card testID="note-card" marginBottom="sm">
            <Touchable
                onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
                accessibilityHint={t('note.openHint')}
                padding="m"
                paddingBottom="none"
                gap="sm"
            >
                {showsBook && (
                    <Box flexDirection="row" alignItems="center" gap="sm">
                        <BookCover book={note.book} size="tiny" />
                        <Box flex={1} alignItems="flex-start">
                            <MarkedText
                                {...markField(note.book.title, 'title', searchQuery)}
                                variant="captionStrong"
                                numberOfLines={1}
                                maxWidth="100%"
                            />
                            <MarkedText
                                {...markField(note.book.author, 'author', searchQuery)}
                                variant="small"
                                numberOfLines={1}
                                maxWidth="100%"
                            />
                        </Box>
                    </Box>
                )}
                <Box flexDirection={isRightToLeft(passage) ? 'row-reverse' : 'row'} gap="sm">
                    <Box width={COLOR_BAR_WIDTH} backgroundColor={barColor} />
                    <MarkedText
                        {...markField(passage, note.highlight ? 'highlight' : 'note', searchQuery)}
                        variant="passage"
                        numberOfLines={8}
                        flex={1}
                    />
                </Box>
                {annotation && <AnnotationLine {...markField(annotation, 'note', searchQuery)} />}
            </Touchable>
            <Box flexDirection="row" alignItems="center" paddingLeft="m" paddingRight="xs">
                <Text variant="small" flex={1} paddingVertical="s" numberOfLines={2}>
                    {joinDetails(
                        showsBook && note.chapter,
                        note.createdAt > 0 && formatDate(note.createdAt),
                    )}
                </Text>
                <FavoriteButton note={note} variant="plain" offersUndo={offersUndo} />
            </Box>
        </Card>
    );
});
