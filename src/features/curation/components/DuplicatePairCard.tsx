import { useTranslation } from 'react-i18next';

import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MarkedText } from '@/components/MarkedText';
import { Text } from '@/components/Text';
import { AnnotationLine } from '@/features/note/components/AnnotationLine';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import type { DuplicatePair } from '@/services/duplicates/duplicatePairs';
import { getPassage, getSecondaryText } from '@/services/notes/noteText';
import type { TextRange } from '@/types/query';

/** Returns what `text` has before and after `otherText`, if it contains that. */
function findExtraRanges(text: string, otherText: string): TextRange[] {
    const start = text.indexOf(otherText);
    if (start < 0) return [];
    const before = text.slice(0, start).trimEnd();
    const after = text.slice(start + otherText.length).trimStart();
    return [
        { start: 0, end: before.length },
        { start: text.length - after.length, end: text.length },
    ].filter((range) => range.end > range.start);
}

function NoteVersion({ pair, version }: { pair: DuplicatePair; version: 'older' | 'newer' }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const isNewer = version === 'newer';
    const note = pair[version];
    const passage = getPassage(note);
    const annotation = getSecondaryText(note);
    return (
        <Box gap="xs">
            <Text variant="label" color={isNewer ? 'accent' : 'contentMuted'}>
                {joinDetails(
                    t(`curation.duplicates.${version}`),
                    note.createdAt > 0 && formatDate(note.createdAt),
                )}
            </Text>
            <MarkedText
                text={passage}
                ranges={findExtraRanges(passage, getPassage(isNewer ? pair.older : pair.newer))}
                variant="passage"
                color={isNewer ? 'contentPrimary' : 'contentSecondary'}
            />
            {annotation && <AnnotationLine text={annotation} />}
        </Box>
    );
}

interface DuplicatePairCardProps {
    pair: DuplicatePair;
    onKeepNewer: () => void;
    onKeepBoth: () => void;
}

export function DuplicatePairCard({ pair, onKeepNewer, onKeepBoth }: DuplicatePairCardProps) {
    const { t } = useTranslation();
    return (
        <Card testID="duplicate-pair" padding="m" gap="m" marginBottom="sm">
            <Box flexDirection="row" alignItems="center" gap="sm">
                <BookCover book={pair.newer.book} size="tiny" />
                <Text variant="captionStrong" flex={1} numberOfLines={2}>
                    {pair.newer.book.title}
                </Text>
            </Box>
            <NoteVersion pair={pair} version="older" />
            <NoteVersion pair={pair} version="newer" />
            {pair.needsOwnDecision && (
                <Text variant="caption" color="accent">
                    {t('curation.duplicates.ownDecision')}
                </Text>
            )}
            <Box flexDirection="row" justifyContent="flex-end" gap="s">
                <Button
                    shape="pill"
                    variant="plain"
                    label={t('curation.duplicates.keepBoth')}
                    onPress={onKeepBoth}
                />
                <Button
                    shape="pill"
                    variant="secondary"
                    label={t('curation.duplicates.keepNewer')}
                    onPress={onKeepNewer}
                />
            </Box>
        </Card>
    );
}
