import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import PenTool from 'lucide-react-native/icons/pen-tool';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { StatisticRow } from '@/components/StatisticRow';
import { countSkipped } from '@/services/import/skippedCounts';
import { SKIPPED_TYPES, type ImportRun, type SkippedType } from '@/types/import';

const SKIPPED_TYPE_ICONS: Record<SkippedType, LucideIcon> = {
    handwritten: PenTool,
    pdf: FileText,
    pageBookmark: Bookmark,
    deletedOnSource: Trash,
    empty: SquareDashed,
    unsupported: Ban,
    invalid: FileX,
};

/** The counts of a completed run, then its warnings and what it skipped. */
export function ImportRunDetails({ run }: { run: ImportRun }) {
    const { t } = useTranslation();
    const { added, updated, skippedByType, warnings } = run;
    const skippedCount = countSkipped(skippedByType);
    return (
        <Box gap="sm">
            <StatisticRow
                statistics={[
                    { label: t('import.result.added'), value: added },
                    { label: t('import.result.updated'), value: updated },
                    { label: t('import.result.skipped'), value: skippedCount },
                ]}
            />
            {skippedCount + warnings.length > 0 && (
                <RowGroup>
                    {warnings.length > 0 && (
                        <Row
                            icon={TriangleAlert}
                            iconColor="accent"
                            label={t('import.result.warningCount', { count: warnings.length })}
                            description={warnings
                                .map((warning) => t(`import.warning.${warning}`))
                                .join('\n')}
                        />
                    )}
                    {SKIPPED_TYPES.filter((type) => skippedByType[type]).map((type) => (
                        <Row
                            key={type}
                            icon={SKIPPED_TYPE_ICONS[type]}
                            label={t(`import.skipped.${type}`, { count: skippedByType[type] ?? 0 })}
                            description={t(`import.skippedReason.${type}`)}
                        />
                    ))}
                </RowGroup>
            )}
        </Box>
    );
}
