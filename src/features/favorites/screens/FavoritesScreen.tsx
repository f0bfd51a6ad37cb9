import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import {
    FilterBar,
    isFilterActive,
    NoFilterMatches,
} from '@/features/curation/components/FilterBar';
import { ExportButton } from '@/features/export/components/ExportButton';
import { useLibraryTotals } from '@/features/library/hooks/useBooks';
import { NoteCard } from '@/features/note/components/NoteCard';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { NoteFilter } from '@/types/query';

export function FavoritesScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const favoriteCount = useLibraryTotals().data?.favoriteCount ?? 0;
    const [filter, setFilter] = useState<NoteFilter>({});
    const query = usePagedQuery(['favorites', filter], ({ notes }, cursor) =>
        notes.listFavorites({ filter, cursor }),
    );

    const header = (
        <>
            <PageHeader
                title={t('common.tabs.Favorites')}
                subtitle={favoriteCount > 0 ? t('common.noteCount', { count: favoriteCount }) : ''}
                action={favoriteCount > 0 && <ExportButton initialScope="favorites" />}
            />
            {favoriteCount > 0 && (
                <Box marginBottom="sm">
                    <FilterBar filter={filter} onChange={setFilter} />
                </Box>
            )}
        </>
    );
    const emptyState = (
        <EmptyState
            icon={Heart}
            title={t('library.noFavorites.title')}
            message={t('library.noFavorites.message')}
        >
            <Button
                variant="secondary"
                label={t('library.noFavorites.action')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
            />
        </EmptyState>
    );
    return (
        <Screen>
            <PagedList
                query={query}
                getKey={(note) => note.id}
                header={header}
                emptyState={
                    favoriteCount > 0 && isFilterActive(filter) ? (
                        <NoFilterMatches onClear={() => setFilter({})} />
                    ) : (
                        emptyState
                    )
                }
                renderItem={(note) => <NoteCard note={note} showsBook offersUndo />}
            />
        </Screen>
    );
}
