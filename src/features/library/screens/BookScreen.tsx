import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';

import { BookActions } from '../components/BookActions';
import { BookNotes } from '../components/BookNotes';

export function BookScreen({ route }: ScreenProps<'Book'>) {
    const { bookId } = route.params;
    return (
        <Screen>
            <NavigationBar>
                <BookActions bookId={bookId} />
            </NavigationBar>
            <BookNotes key={bookId} bookId={bookId} />
        </Screen>
    );
}
