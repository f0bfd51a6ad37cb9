import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/PageHeader';
import { Text } from '@/components/Text';
import { useLibraryTotals } from '@/features/library/hooks/useBooks';
import { useOpenMyLibrary } from '@/features/sample/hooks/useOpenMyLibrary';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { joinDetails } from '@/i18n/formatters';
import type { ReviewSummary } from '@/services/review/reviewRepository';
import { ROUND_SIZE } from '@/services/review/reviewSchedule';

import { AddNotesSheet } from './AddNotesSheet';
import { NothingDueRow } from './NothingDueRow';
import { ReviewIntro } from './ReviewIntro';
import { ReviewList } from './ReviewList';

function QueueStatus({ summary: { dueCount, nextDueAt } }: { summary: ReviewSummary }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (nextDueAt === null) return null;
    return (
        <Box gap="s">
            {dueCount > 0 ? (
                <Button
                    label={t('review.startCount', { count: Math.min(dueCount, ROUND_SIZE) })}
                    onPress={() => navigation.navigate('ReviewSession')}
                />
            ) : (
                <Card>
                    <NothingDueRow nextDueAt={nextDueAt} />
                </Card>
            )}
            <Text variant="small" textAlign="center">
                {t('review.swipeHint')}
            </Text>
        </Box>
    );
}

/** The Review tab with an active subscription. */
export function SubscriberReview({ summary }: { summary: ReviewSummary }) {
    const { t } = useTranslation();
    const openMyLibrary = useOpenMyLibrary();
    const guardWrite = useWriteGuard();
    const isLibraryEmpty = useLibraryTotals().data?.noteCount === 0;
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const openSheet = () => guardWrite(() => setIsSheetOpen(true));
    const { dueCount, activeCount, pausedCount } = summary;

    const header = (
        <>
            <PageHeader
                title={t('common.tabs.Review')}
                subtitle={joinDetails(
                    dueCount > 0 && t('review.dueCount', { number: dueCount }),
                    activeCount > 0 && t('review.activeCount', { number: activeCount }),
                    pausedCount > 0 && t('review.pausedCount', { number: pausedCount }),
                )}
                action={
                    <Box flexDirection="row" gap="s">
                        {activeCount + pausedCount > 0 && (
                            <IconButton
                                icon={Plus}
                                label={t('review.addNotes')}
                                onPress={openSheet}
                            />
                        )}
                        <IconButton
                            icon={Bell}
                            label={t('review.reminders')}
                            onPress={() => openMyLibrary('Reminders')}
                        />
                    </Box>
                }
            />
            <QueueStatus summary={summary} />
        </>
    );
    const emptyState = (
        <ReviewIntro exampleStatus={t('review.intro.exampleStatus')}>
            {isLibraryEmpty ? (
                <Button
                    label={t('onboarding.import')}
                    onPress={() => openMyLibrary('ChooseImport')}
                />
            ) : (
                <Button label={t('review.addNotes')} onPress={openSheet} />
            )}
        </ReviewIntro>
    );
    return (
        <>
            <ReviewList header={header} emptyState={emptyState} isReadOnly={false} />
            <AddNotesSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
        </>
    );
}
