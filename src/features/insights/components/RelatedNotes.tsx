import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { SectionLabel } from '@/components/SectionLabel';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { findRelatedNotes } from '@/services/insights/relatedNotes';
import type { Note } from '@/types/library';

import { PassageLink } from './PassageLink';

export function RelatedNotes({ note }: { note: Note }) {
    const { t } = useTranslation();
    const { data: relatedNotes } = useLibraryQuery(
        ['relatedNotes', note.id, note.importedAt],
        (library) => findRelatedNotes(library, note),
    );
    if (!relatedNotes?.length) return null;
    return (
        <Box paddingHorizontal="s">
            <SectionLabel>{t('insights.related')}</SectionLabel>
            <Box gap="sm">
                {relatedNotes.map((relatedNote) => (
                    <PassageLink
                        key={relatedNote.id}
                        note={relatedNote}
                        details={relatedNote.book.title}
                    />
                ))}
            </Box>
        </Box>
    );
}
