import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Box } from '@/components/Box';
import { Screen } from '@/components/Screen';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { sizes } from '@/theme/theme';

import { BookActions } from '../components/BookActions';
import { BookList } from '../components/BookList';
import { BookNotes } from '../components/BookNotes';
import { useBooks } from '../hooks/useBooks';

export function LibraryScreen() {
    const navigation = useNavigation();
    const isTablet = useIsTablet();
    const query = useBooks(useSettingsStore((settings) => settings.bookOrder));
    const [selectedBookId, setSelectedBookId] = useState<string>();
    const selectedBook = query.data?.find(({ id }) => id === selectedBookId) ?? query.data?.[0];

    if (!isTablet || !selectedBook) {
        return (
            <Screen>
                <BookList
                    query={query}
                    onSelectBook={(bookId) => navigation.navigate('Book', { bookId })}
                />
            </Screen>
        );
    }
    return (
        <Screen>
            <Box flex={1} flexDirection="row">
                <Box
                    width={sizes.listPane}
                    maxWidth="48%"
                    borderRightWidth={sizes.border}
                    borderColor="outline"
                >
                    <BookList
                        query={query}
                        selectedBookId={selectedBook.id}
                        onSelectBook={setSelectedBookId}
                    />
                </Box>
                <Box key={selectedBook.id} flex={1}>
                    <BookNotes
                        bookId={selectedBook.id}
                        actions={<BookActions bookId={selectedBook.id} />}
                    />
                </Box>
            </Box>
        </Screen>
    );
}
