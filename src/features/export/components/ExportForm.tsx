import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { PillGroup } from '@/components/PillGroup';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { EXPORT_FORMATS, type ExportFormat } from '@/services/exportFile/exportFileName';
import { toRecordScope, type ExportScope } from '@/services/exportFile/writeLibraryExport';
import { toImportFailure } from '@/services/import/importError';
import type { BookPreview } from '@/types/library';

import { useExport } from '../hooks/useExport';
import { BookChooser } from './BookChooser';
import { FormatTile } from './FormatTile';

const SCOPE_KINDS = ['all', 'book', 'favorites'] as const;

/** What the sheet selects when it opens. */
export type InitialExportScope = 'all' | 'favorites' | BookPreview;

interface ExportFormProps {
    initialScope: InitialExportScope;
    onShared: () => void;
}

export function ExportForm({ initialScope, onShared }: ExportFormProps) {
    const { t } = useTranslation();
    const isBookScope = typeof initialScope === 'object';
    const [format, setFormat] = useState<ExportFormat>('markdown');
    const [scopeKind, setScopeKind] = useState<ExportScope['kind']>(
        isBookScope ? 'book' : initialScope,
    );
    const [chosenBook, setChosenBook] = useState(isBookScope ? initialScope : null);
    const [isChoosingBook, setIsChoosingBook] = useState(false);
    const exportMutation = useExport();

    const { data: recentBook = null } = useLibraryQuery(['exportRecentBook'], async (library) => {
        const { items } = await library.books.listBooks({ order: 'recent', cursor: null });
        return items[0] ?? null;
    });
    const book = chosenBook ?? recentBook;
    const scope: ExportScope =
        scopeKind === 'book' ? { kind: 'book', bookId: book?.id ?? '' } : { kind: scopeKind };
    const recordScope = toRecordScope(format, scope);
    const { data: noteCount } = useLibraryQuery(['exportNoteCount', recordScope], (library) =>
        library.records.countNotes(recordScope),
    );

    function startExport() {
        const subject =
            scopeKind === 'book' ? (book?.title ?? '') : t(`export.fileName.${scopeKind}`);
        exportMutation.mutate({ format, scope, subject }, { onSuccess: onShared });
    }

    function getHint() {
        if (noteCount === 0)
            return t(`export.empty.${scopeKind === 'favorites' ? scopeKind : 'all'}`);
        return recordScope.kind === 'backup' ? t('export.backupHint') : null;
    }

    const hint = getHint();
    const isStorageFull = toImportFailure(exportMutation.error).kind === 'storageFull';

    return (
        <>
            <Box
                role="radiogroup"
                aria-label={t('export.formatLabel')}
                flexDirection="row"
                flexWrap="wrap"
                gap="sm"
            >
                {EXPORT_FORMATS.map((choice) => (
                    <FormatTile
                        key={choice}
                        format={choice}
                        isSelected={choice === format}
                        onPress={() => setFormat(choice)}
                    />
                ))}
            </Box>
            <PillGroup
                label={t('export.scopeLabel')}
                choices={SCOPE_KINDS.map((value) => ({ value, label: t(`export.scope.${value}`) }))}
                value={scopeKind}
                onChange={setScopeKind}
            />
            {scopeKind === 'book' && book && (
                <RowGroup>
                    <Row
                        leading={<BookCover book={book} size="tiny" />}
                        label={book.title}
                        value={t('export.changeBook')}
                        onPress={() => setIsChoosingBook(true)}
                    />
                </RowGroup>
            )}
            {hint && <Text variant="caption">{hint}</Text>}
            {exportMutation.isError && (
                <ErrorText>
                    {t(isStorageFull ? 'export.failure.storageFull' : 'export.failure.unexpected')}
                </ErrorText>
            )}
            <Button
                icon={Share}
                label={noteCount ? t('export.action', { count: noteCount }) : t('export.title')}
                isDisabled={noteCount === 0}
                isLoading={exportMutation.isPending}
                onPress={startExport}
            />
            <Sheet
                title={t('export.chooseBook')}
                isOpen={isChoosingBook}
                onClose={() => setIsChoosingBook(false)}
            >
                <BookChooser
                    onSelect={(selectedBook) => {
                        setChosenBook(selectedBook);
                        setIsChoosingBook(false);
                    }}
                />
            </Sheet>
        </>
    );
}
