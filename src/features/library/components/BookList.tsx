import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { PageHeader } from '@/components/PageHeader';
import { PillGroup } from '@/components/PillGroup';
import { SkeletonCover, SkeletonGroup, SkeletonLine } from '@/components/Skeleton';
import { InsightsButton } from '@/features/insights/components/InsightsButton';
import { useOpenMyLibrary } from '@/features/sample/hooks/useOpenMyLibrary';
import { SearchButton } from '@/features/search/components/SearchButton';
import { useRefreshControl } from '@/features/sync/hooks/useRefreshControl';
import { useFormatters } from '@/hooks/useFormatters';
import { useLibrary } from '@/hooks/useLibrary';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { joinDetails } from '@/i18n/formatters';
import { useSettingsStore } from '@/stores/useSettingsStore';
import type { BookSummary } from '@/types/library';
import { BOOK_ORDERS } from '@/types/query';

import { useLibraryTotals } from '../hooks/useBooks';
import { BookRow } from './BookRow';
import { ImportPrompt } from './ImportPrompt';

const SKELETON_ROW_COUNT = 6;

function BookListSkeleton() {
    return (
        <SkeletonGroup gap="m" paddingTop="s">
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
                <Box key={index} flexDirection="row" alignItems="center" gap="m">
                    <SkeletonCover size="row" />
                    <Box flex={1} gap="sm">
                        <SkeletonLine width="70%" />
                        <SkeletonLine width="40%" />
                    </Box>
                </Box>
            ))}
        </SkeletonGroup>
    );
}

function BookListHeader() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openMyLibrary = useOpenMyLibrary();
    const { isReadOnly } = useLibrary();
    const bookOrder = useSettingsStore((settings) => settings.bookOrder);
    const { data: totals } = useLibraryTotals();
    const title = t(isReadOnly ? 'library.sampleTitle' : 'library.title');
    if (!totals?.bookCount) return <PageHeader title={title} />;

    const importButton = (
        <Button
            shape="pill"
            icon={Plus}
            label={t('library.import')}
            onPress={() => openMyLibrary('ChooseImport')}
        />
    );
    return (
        <Box marginBottom="s">
            <PageHeader
                title={title}
                subtitle={joinDetails(
                    t('common.bookCount', { count: totals.bookCount }),
                    t('common.noteCount', { count: totals.noteCount }),
                )}
                action={!isReadOnly && importButton}
            />
            <SearchButton onPress={() => navigation.navigate('Search')} />
            <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" marginTop="s">
                <PillGroup
                    label={t('library.sortBy')}
                    choices={BOOK_ORDERS.map((value) => ({
                        value,
                        label: t(`library.order.${value}`),
                    }))}
                    value={bookOrder}
                    onChange={(order) => useSettingsStore.setState({ bookOrder: order })}
                />
                <InsightsButton />
            </Box>
        </Box>
    );
}

interface BookListProps {
    query: PagedQuery<BookSummary>;
    selectedBookId?: string;
    onSelectBook: (bookId: string) => void;
}

export function BookList({ query, selectedBookId, onSelectBook }: BookListProps) {
    const { t } = useTranslation();
    const { formatRelativeDay } = useFormatters();
    const refreshControl = useRefreshControl();
    return (
        <PagedList
            refreshControl={refreshControl}
            query={query}
            getKey={(book) => book.id}
            header={<BookListHeader />}
            loadingState={<BookListSkeleton />}
            emptyState={<ImportPrompt title={t('library.empty')} />}
            renderItem={(book) => (
                <BookRow
                    book={book}
                    coverSize="row"
                    subtitle={book.author}
                    details={joinDetails(
                        t('common.noteCount', { count: book.noteCount }),
                        book.lastHighlightedAt > 0 && formatRelativeDay(book.lastHighlightedAt),
                    )}
                    isSelected={book.id === selectedBookId}
                    onPress={() => onSelectBook(book.id)}
                />
            )}
        />
    );
}
