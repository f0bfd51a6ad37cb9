import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { CoverFan } from '@/components/CoverFan';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { ReviewSummary } from '@/services/review/reviewRepository';
import { ROUND_SIZE } from '@/services/review/reviewSchedule';
import type { NoteWithBook } from '@/types/library';

import { useFormatDueTime } from '../hooks/useFormatDueTime';

interface RoundEndProps {
    shownNotes: NoteWithBook[];
    summary: ReviewSummary;
    onNextRound: () => void;
}

export function RoundEnd({ shownNotes, summary, onNextRound }: RoundEndProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const formatDueTime = useFormatDueTime();
    const { dueCount, nextDueAt } = summary;
    const hasNextRound = dueCount > 0;
    const books = [...new Map(shownNotes.map(({ book }) => [book.id, book])).values()];

    const messageLines = [
        shownNotes.length > 0
            ? t('review.session.reread', { count: shownNotes.length })
            : t('review.nothingDue'),
        hasNextRound
            ? t('review.session.remaining', { count: dueCount })
            : nextDueAt !== null && t('review.nextDue', { time: formatDueTime(nextDueAt) }),
    ];
    const footer = (
        <>
            {hasNextRound && (
                <Button
                    label={t('review.session.nextRound', {
                        number: Math.min(dueCount, ROUND_SIZE),
                    })}
                    onPress={onNextRound}
                />
            )}
            <Button
                variant={hasNextRound ? 'secondary' : 'primary'}
                label={t('common.done')}
                onPress={() => navigation.goBack()}
            />
        </>
    );
    return (
        <ScrollScreen bar={<NavigationBar dismissIcon="close" />} footer={footer}>
            <Box flexGrow={1} justifyContent="center">
                <EmptyState
                    icon={Check}
                    illustration={books.length > 0 ? <CoverFan books={books} /> : undefined}
                    title={t(`review.session.${hasNextRound ? 'roundDone' : 'caughtUp'}`)}
                    message={messageLines.filter(Boolean).join('\n')}
                />
            </Box>
        </ScrollScreen>
    );
}
