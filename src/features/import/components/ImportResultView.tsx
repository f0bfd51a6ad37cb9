import type { TFunction } from 'i18next';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { CoverFan } from '@/components/CoverFan';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { NavigationBar } from '@/components/NavigationBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { ImportSuggestions } from '@/features/curation/components/ImportSuggestions';
import { useOpenMyLibrary } from '@/features/sample/hooks/useOpenMyLibrary';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsTablet } from '@/hooks/useIsTablet';
import { countSkipped } from '@/services/import/skippedCounts';
import type { ImportRun } from '@/types/import';

import { ImportRunDetails } from './ImportRunDetails';

function describeResult(run: ImportRun, t: TFunction): { title: string; message: string } {
    if (run.noteCount === 0) {
        const hasSkipped = countSkipped(run.skippedByType) > 0;
        return {
            title: t('import.result.emptyTitle'),
            message: t(`import.result.${hasSkipped ? 'onlySkippedMessage' : 'emptyMessage'}`),
        };
    }
    if (run.added + run.updated === 0) {
        return {
            title: t('import.result.unchangedTitle'),
            message: t('import.result.unchangedMessage', { count: run.noteCount }),
        };
    }
    return {
        title:
            run.added > 0
                ? t('import.result.addedTitle', { count: run.added })
                : t('import.result.updatedTitle', { count: run.updated }),
        message: run.eReaderModel
            ? t('import.result.fromModel', { count: run.bookCount, model: run.eReaderModel })
            : t('import.result.fromBooks', { count: run.bookCount }),
    };
}

/** The whole screen after a completed import from any source. */
export function ImportResultView({ run, onClose }: { run: ImportRun; onClose: () => void }) {
    const { t } = useTranslation();
    const isLargeText = useIsLargeText();
    const isTablet = useIsTablet();
    const openMyLibrary = useOpenMyLibrary();
    const { title, message } = describeResult(run, t);
    useAnnouncement(title);
    const hasDetails = run.noteCount + countSkipped(run.skippedByType) + run.warnings.length > 0;

    const footer =
        run.noteCount === 0 ? (
            <Button label={t('common.done')} onPress={onClose} />
        ) : (
            <>
                <Button
                    label={t('import.result.seePick')}
                    onPress={() => openMyLibrary('Tabs', { screen: 'Home' })}
                />
                <Button
                    variant="plain"
                    label={t('import.result.openLibrary')}
                    onPress={() => openMyLibrary('Tabs', { screen: 'Library' })}
                />
            </>
        );

    return (
        <ScrollScreen
            bar={<NavigationBar dismissIcon="close" onDismiss={onClose} />}
            footer={footer}
        >
            <Box flexGrow={1} justifyContent={hasDetails && !isTablet ? 'flex-start' : 'center'}>
                <Box alignItems="center" marginBottom="m">
                    {run.previewBooks.length > 0 ? (
                        <CoverFan books={run.previewBooks.toReversed()} />
                    ) : (
                        <IconTile icon={Highlighter} size="extraLarge" />
                    )}
                </Box>
                <Text
                    role="heading"
                    variant="headline"
                    textAlign="center"
                    maxFontSizeMultiplier={1.6}
                >
                    {title}
                </Text>
                <Text variant="caption" textAlign="center" marginTop="xs">
                    {message}
                </Text>
                {run.source === 'cable' && (
                    <Box
                        flexDirection="row"
                        alignItems="center"
                        justifyContent="center"
                        gap="s"
                        marginTop="s"
                    >
                        {!isLargeText && <Icon icon={Unplug} size="small" color="positive" />}
                        <Text
                            variant="captionStrong"
                            color="positive"
                            flexShrink={1}
                            textAlign="center"
                        >
                            {t('import.result.unplug')}
                        </Text>
                    </Box>
                )}
                <ImportSuggestions run={run} />
                {hasDetails && (
                    <Box marginTop="m">
                        <ImportRunDetails run={run} />
                    </Box>
                )}
            </Box>
        </ScrollScreen>
    );
}
