import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { BookOrder } from '@/types/query';

export function useBooks(order: BookOrder) {
    return usePagedQuery(['books', order], ({ books }, cursor) =>
        books.listBooks({ order, cursor }),
    );
}

export function useLibraryTotals() {
    return useLibraryQuery(['totals'], ({ books }) => books.getTotals());
}

export function useBook(bookId: string) {
    return useLibraryQuery(['book', bookId], ({ books }) => books.getBook(bookId));
}
