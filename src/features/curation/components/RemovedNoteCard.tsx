import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MarkedText } from '@/components/MarkedText';
import { Text } from '@/components/Text';
import { AnnotationLine } from '@/features/note/components/AnnotationLine';
import { getPassage, getSecondaryText } from '@/services/notes/noteText';
import type { NoteWithBook } from '@/types/library';

import { useRemoval } from '../hooks/useRemoval';

export function RemovedNoteCard({ note }: { note: NoteWithBook }) {
    const { t } = useTranslation();
    const { restoreRecord } = useRemoval('note');
    const annotation = getSecondaryText(note);
    return (
        <Card padding="m" gap="s" marginBottom="sm">
            <MarkedText text={getPassage(note)} variant="passage" numberOfLines={4} />
            {annotation && <AnnotationLine text={annotation} />}
            <Box flexDirection="row" alignItems="center" gap="sm">
                <Text variant="small" flex={1} numberOfLines={2}>
                    {note.book.title}
                </Text>
                <Button
                    shape="pill"
                    variant="secondary"
                    label={t('curation.restore')}
                    onPress={() => restoreRecord(note.id)}
                />
            </Box>
        </Card>
    );
}
