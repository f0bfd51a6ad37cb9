import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookCover } from './BookCover';
import type { ExportedBook } from './workerMessages';

const COVER_COUNT = 6;

export function BookList({ books }: { books: readonly ExportedBook[] }) {
    const { t } = useTranslation();
    // The rows are mounted on demand, since an eReader can hold thousands of books.
    const [isOpen, setIsOpen] = useState(false);
    const label = t('exportPage.result.showBooks', { count: books.length });

    return (
        <div>
            <div className="cover-row" aria-hidden>
                {books.slice(0, COVER_COUNT).map((book) => (
                    <BookCover key={book.id} book={book} />
                ))}
            </div>
            <details onToggle={(event) => setIsOpen(event.currentTarget.open)}>
                <summary>{label}</summary>
                {isOpen && (
                    <ul className="row-group book-list" aria-label={label} tabIndex={0}>
                        {books.map(({ id, title, author, noteCount }) => (
                            <li key={id} className="row">
                                <div>
                                    <strong dir="auto">{title}</strong>
                                    <p>
                                        <bdi>{author}</bdi>
                                    </p>
                                </div>
                                <p>{t('common.noteCount', { count: noteCount })}</p>
                            </li>
                        ))}
                    </ul>
                )}
            </details>
        </div>
    );
}
