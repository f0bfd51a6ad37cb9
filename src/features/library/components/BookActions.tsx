import { useBook } from '../hooks/useBooks';

/** The controls above a book, on its own screen and in the tablet's second pane. */
export function BookActions({ bookId }: { bookId: string }) {
    const { data: book } = useBook(bookId);
    if (!book) return null;
    return <></>;
}
