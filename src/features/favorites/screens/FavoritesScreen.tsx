import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { useLibraryTotals } from '@/features/library/hooks/useBooks';
import { NoteCard } from '@/features/note/components/NoteCard';
import { usePagedQuery } from '@/hooks/usePagedQuery';

export function FavoritesScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const favoriteCount = useLibraryTotals().data?.favoriteCount ?? 0;
    const query = usePagedQuery(['favorites'], ({ notes }, cursor) =>
        notes.listFavorites({ cursor }),
    );

    const header = (
        <PageHeader
            title={t('common.tabs.Favorites')}
            subtitle={favoriteCount > 0 ? t('common.noteCount', { count: favoriteCount }) : ''}
        />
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
                emptyState={emptyState}
                renderItem={(note) => <NoteCard note={note} showsBook offersUndo />}
            />
        </Screen>
    );
}
