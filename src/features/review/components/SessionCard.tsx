import { useMutation } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { FeaturedCard } from '@/features/note/components/FeaturedCard';
import { useNoteDetail } from '@/features/note/hooks/useNoteDetail';
import { useLibrary } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { createReviewRepository, type ReviewEntry } from '@/services/review/reviewRepository';
import { getLastShownTime } from '@/services/review/reviewSchedule';
import { spacing } from '@/theme/tokens';

import { useReviewItem } from '../hooks/useReviewQueries';
import { ReviewButton } from './ReviewButton';

const FADE_IN = FadeIn.duration(200);

interface SessionCardProps {
    /** Read before `markShown` advanced its schedule. */
    entry: ReviewEntry;
    hasNextCard: boolean;
}

/** Displays a due note, and marks it as shown. */
export function SessionCard({ entry: { item, note: initialNote }, hasNextCard }: SessionCardProps) {
    const { t } = useTranslation();
    const { clock } = useServices();
    const note = useNoteDetail(item.noteId).data?.note ?? initialNote;
    const isPaused = useReviewItem(item.noteId).data?.state === 'paused';
    const { mutate: markShown } = useMutation({
        mutationFn: createReviewRepository(useLibrary()).markShown,
    });
    useEffect(() => markShown(item.noteId), [markShown, item.noteId]);

    function describeLastReview(): string {
        const lastShownAt = getLastShownTime(item);
        if (lastShownAt === null) return t('review.session.firstTime');
        const dayCount = differenceInCalendarDays(clock.getTime(), lastShownAt);
        return t('review.session.lastSeen', { count: dayCount });
    }

    function describeNextReview(): string {
        if (isPaused) return t('review.session.paused');
        if (item.intervalDays === 1) return t('review.session.returnsTomorrow');
        return t('review.session.returns', { days: item.intervalDays });
    }

    return (
        <Animated.View entering={FADE_IN}>
            <Box paddingBottom="m">
                {hasNextCard && (
                    <Card
                        position="absolute"
                        left={spacing.m}
                        right={spacing.m}
                        bottom={0}
                        height="50%"
                        backgroundColor="surfaceBase"
                        borderRadius="sheet"
                    />
                )}
                <FeaturedCard
                    note={note}
                    label={describeLastReview()}
                    action={<ReviewButton note={note} alignment="flex-end" isInSession />}
                />
            </Box>
            <Text variant="caption" textAlign="center" marginTop="m">
                {describeNextReview()}
            </Text>
        </Animated.View>
    );
}
