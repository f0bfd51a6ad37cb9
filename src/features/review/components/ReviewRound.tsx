import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { playSelectionHaptic } from '@/components/haptics';
import { NavigationBar } from '@/components/NavigationBar';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/ScrollScreen';

import { useReviewRound } from '../hooks/useReviewRound';
import { RoundEnd } from './RoundEnd';
import { SessionCard } from './SessionCard';

export function ReviewRound({ onNextRound }: { onNextRound: () => void }) {
    const { t } = useTranslation();
    const { stepQuery, shownNotes, showNextCard } = useReviewRound();
    const step = stepQuery.data;

    if (!step) {
        return (
            <ScrollScreen bar={<NavigationBar dismissIcon="close" />}>
                <QueryView query={stepQuery}>{() => null}</QueryView>
            </ScrollScreen>
        );
    }
    if (step.kind === 'end') {
        return (
            <RoundEnd shownNotes={shownNotes} summary={step.summary} onNextRound={onNextRound} />
        );
    }

    const { entry, cardNumber, cardCount } = step;
    const hasNextCard = cardNumber < cardCount;
    const bar = (
        <>
            <NavigationBar
                dismissIcon="close"
                title={t('review.session.position', { number: cardNumber, total: cardCount })}
            />
            <Column paddingVertical="xs">
                <ProgressBar
                    label={t('review.session.progress')}
                    fraction={cardNumber / cardCount}
                />
            </Column>
        </>
    );
    const footer = (
        <Button
            label={hasNextCard ? t('review.session.next') : t('review.session.finish')}
            onPress={() => {
                playSelectionHaptic();
                showNextCard();
            }}
        />
    );
    return (
        <ScrollScreen bar={bar} footer={footer} contentKey={entry.note.id}>
            <Box flexGrow={1} justifyContent="center" paddingTop="m">
                <SessionCard entry={entry} hasNextCard={hasNextCard} />
            </Box>
        </ScrollScreen>
    );
}
