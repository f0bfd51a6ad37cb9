import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { CoverFan } from '@/components/CoverFan';
import { EReaderIllustration } from '@/components/EReaderIllustration';
import { ProgressBar } from '@/components/ProgressBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StatisticRow } from '@/components/StatisticRow';
import { Text } from '@/components/Text';
import type { ImportProgress } from '@/types/import';

/** The height of the taller illustration, so that the text stays still when they change. */
const ILLUSTRATION_HEIGHT = 176;

interface ImportProgressViewProps {
    /** Null until the first book is read. */
    progress: ImportProgress | null;
    hint: string;
    isCancelling: boolean;
    onCancel: () => void;
}

export function ImportProgressView({
    progress,
    hint,
    isCancelling,
    onCancel,
}: ImportProgressViewProps) {
    const { t } = useTranslation();
    // Auto-lock would suspend the app in the middle of a long import.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const books = progress?.previewBooks.toReversed() ?? [];
    return (
        <ScrollScreen
            footer={
                <Button
                    variant="plain"
                    label={t(isCancelling ? 'import.progress.cancelling' : 'common.cancel')}
                    isDisabled={isCancelling}
                    onPress={onCancel}
                />
            }
        >
            <Box flexGrow={1} justifyContent="center" gap="l" paddingVertical="l">
                <Box height={ILLUSTRATION_HEIGHT} alignItems="center" justifyContent="center">
                    {books.length > 0 ? <CoverFan books={books} /> : <EReaderIllustration />}
                </Box>
                <Box gap="xs">
                    <Text
                        role="heading"
                        variant="headline"
                        textAlign="center"
                        maxFontSizeMultiplier={1.6}
                    >
                        {t('import.progress.title')}
                    </Text>
                    <Text variant="caption" textAlign="center" numberOfLines={1}>
                        {books[0]?.title ?? t('import.progress.preparing')}
                    </Text>
                </Box>
                <Box paddingHorizontal="l">
                    <ProgressBar
                        label={t('import.progress.title')}
                        fraction={progress?.fraction ?? 0}
                    />
                </Box>
                <Box gap="sm">
                    <StatisticRow
                        statistics={[
                            { label: t('import.progress.books'), value: progress?.bookCount ?? 0 },
                            { label: t('import.progress.notes'), value: progress?.noteCount ?? 0 },
                            {
                                label: t('import.result.skipped'),
                                value: progress?.skippedCount ?? 0,
                            },
                        ]}
                    />
                    <Text variant="caption" textAlign="center">
                        {hint}
                    </Text>
                </Box>
            </Box>
        </ScrollScreen>
    );
}
