import { useTranslation } from 'react-i18next';

import { BookCover } from '@/components/BookCover';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import type { BookPreview } from '@/types/library';

import { useRemoval } from '../hooks/useRemoval';

export function RemovedBookRow({ book, description }: { book: BookPreview; description: string }) {
    const { t } = useTranslation();
    const { restoreRecord } = useRemoval('book');
    return (
        <Row
            leading={<BookCover book={book} size="small" />}
            label={book.title}
            description={description}
            trailing={
                <Button
                    shape="pill"
                    variant="secondary"
                    label={t('curation.restore')}
                    accessibilityLabel={t('curation.restoreNamed', { name: book.title })}
                    onPress={() => restoreRecord(book.id)}
                />
            }
        />
    );
}
