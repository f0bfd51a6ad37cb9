import {
    Bookmark,
    Check,
    CircleSlash,
    Download,
    FileQuestionMark,
    FileText,
    Highlighter,
    PenTool,
    Trash2,
    TriangleAlert,
    type LucideIcon,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { createExportFileName } from '@/services/exportFile/exportFileName';
import { countSkipped } from '@/services/import/skippedCounts';
import { SKIPPED_TYPES, type SkippedType } from '@/types/import';

import { Button } from '../components/Button';
import { CardHeading } from '../components/CardHeading';
import { Notice } from '../components/Notice';
import { downloadBlob } from '../frame/browser';
import { BookList } from './BookList';
import { Counts } from './Counts';
import type { ExportResult } from './workerMessages';

const SKIPPED_ICONS: Record<SkippedType, LucideIcon> = {
    handwritten: PenTool,
    pdf: FileText,
    pageBookmark: Bookmark,
    deletedOnSource: Trash2,
    empty: CircleSlash,
    unsupported: FileQuestionMark,
    invalid: TriangleAlert,
};

interface ExportSummaryProps {
    result: ExportResult;
    isSaved: boolean;
    onSaved(): void;
    onReset(): void;
}

export function ExportSummary({ result, isSaved, onSaved, onReset }: ExportSummaryProps) {
    const { t } = useTranslation();
    const { file, exportedAt, books, noteCount, skippedByType, warnings } = result;
    const fileName = createExportFileName('Linekept', exportedAt, 'json');
    const skippedTypes = SKIPPED_TYPES.filter((type) => skippedByType[type]);

    function saveFile() {
        downloadBlob(file, fileName);
        onSaved();
    }

    return (
        <>
            {noteCount > 0 ? (
                <BookList books={books} />
            ) : (
                <CardHeading icon={Highlighter} title={t('exportPage.empty.title')}>
                    {t('exportPage.empty.message')}
                </CardHeading>
            )}
            <Counts
                bookCount={books.length}
                noteCount={noteCount}
                skippedCount={countSkipped(skippedByType)}
            />
            <div className="stack">
                {warnings.map((warning) => (
                    <Notice
                        key={warning}
                        icon={TriangleAlert}
                        tone="warning"
                        title={t('exportPage.result.warning')}
                    >
                        {t(`import.warning.${warning}`)}
                    </Notice>
                ))}
                {skippedTypes.map((type) => (
                    <Notice
                        key={type}
                        icon={SKIPPED_ICONS[type]}
                        title={t(`import.skipped.${type}`, { count: skippedByType[type] ?? 0 })}
                    >
                        {t(`import.skippedReason.${type}`)}
                    </Notice>
                ))}
                {isSaved && (
                    <Notice icon={Check} tone="positive" title={fileName}>
                        {t('exportPage.result.saved')}
                    </Notice>
                )}
            </div>
            <div className="stack">
                {noteCount > 0 && (
                    <Button
                        icon={Download}
                        variant={isSaved ? 'secondary' : 'primary'}
                        onClick={saveFile}
                    >
                        {t(isSaved ? 'exportPage.result.saveAgain' : 'exportPage.result.save')}
                    </Button>
                )}
                <Button variant={noteCount > 0 ? 'plain' : 'primary'} onClick={onReset}>
                    {t('exportPage.result.chooseAnother')}
                </Button>
            </div>
        </>
    );
}
