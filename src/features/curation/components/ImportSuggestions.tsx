import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { ImportRun } from '@/types/import';

import { useDuplicateCounts } from '../hooks/useDuplicates';
import { useRemovedBooks } from '../hooks/useRemoval';
import { RemovedBookRow } from './RemovedBookRow';

/** Lists the duplicates, and the removed books to which `run` added notes. */
export function ImportSuggestions({ run }: { run: ImportRun }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { pairCount } = useDuplicateCounts();
    const { data: removedBooks = [] } = useRemovedBooks();
    const books = removedBooks.filter(({ id }) => run.removedBookIds.includes(id));
    if (pairCount + books.length === 0) return null;
    return (
        <Box marginTop="m">
            <RowGroup>
                {pairCount > 0 && (
                    <Row
                        icon={Copy}
                        label={t('curation.duplicates.found', { count: pairCount })}
                        description={t('curation.duplicates.foundHint')}
                        onPress={() => navigation.navigate('Duplicates')}
                    />
                )}
                {books.map((book) => (
                    <RemovedBookRow
                        key={book.id}
                        book={book}
                        description={t('curation.removed.hasNewNotes')}
                    />
                ))}
            </RowGroup>
        </Box>
    );
}
