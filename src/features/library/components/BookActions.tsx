import { BookMenu } from '@/features/curation/components/BookMenu';
import { ExportButton } from '@/features/export/components/ExportButton';

import { useBook } from '../hooks/useBooks';

/** The controls above a book, on its own screen and in the tablet's second pane. */
export function BookActions({ bookId }: { bookId: string }) {
    const { data: book } = useBook(bookId);
    if (!book) return null;
    return (
        <>
            <ExportButton initialScope={book} />
            <BookMenu book={book} />
        </>
    );
}
