import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { PagedList } from '@/components/PagedList';
import { PageHeader } from '@/components/PageHeader';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { joinDetails } from '@/i18n/formatters';
import type { ScreenProps } from '@/navigation/routes';

import { RemovedBookRow } from '../components/RemovedBookRow';
import { RemovedNoteCard } from '../components/RemovedNoteCard';
import { useRemovedBooks } from '../hooks/useRemoval';

export function RemovedScreen({ navigation }: ScreenProps<'Removed'>) {
    const { t } = useTranslation();
    const { data: books } = useRemovedBooks();
    const notesQuery = usePagedQuery(['removedNotes'], ({ removed }, cursor) =>
        removed.listNotes(cursor),
    );

    const header = (
        <>
            <PageHeader
                title={t('curation.removed.title')}
                subtitle={t('curation.removed.subtitle')}
            />
            {books && books.length > 0 && (
                <RowGroup label={t('curation.removed.books')}>
                    {books.map((book) => (
                        <RemovedBookRow
                            key={book.id}
                            book={book}
                            description={joinDetails(
                                book.author,
                                t('common.noteCount', { count: book.noteCount }),
                            )}
                        />
                    ))}
                </RowGroup>
            )}
            {Boolean(notesQuery.data?.length) && (
                <SectionLabel>{t('curation.removed.notes')}</SectionLabel>
            )}
        </>
    );
    const emptyState = books?.length === 0 && (
        <EmptyState
            icon={ArchiveRestore}
            title={t('curation.removed.emptyTitle')}
            message={t('curation.removed.emptyMessage')}
        >
            <Button
                variant="secondary"
                label={t('common.done')}
                onPress={() => navigation.goBack()}
            />
        </EmptyState>
    );
    return (
        <Screen>
            <NavigationBar />
            <PagedList
                query={notesQuery}
                getKey={(note) => note.id}
                header={header}
                emptyState={emptyState}
                renderItem={(note) => <RemovedNoteCard note={note} />}
            />
        </Screen>
    );
}
