import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { usePlusGuard } from '@/features/plus/hooks/usePlusGuard';

import { ReviewRound } from '../components/ReviewRound';

export function ReviewSessionScreen() {
    const { t } = useTranslation();
    const permissions = usePermissions();
    const guardPlus = usePlusGuard();
    const [roundIndex, setRoundIndex] = useState(0);

    // After a lapse the round stays stopped until the user is back on this screen. Otherwise a
    // purchase would mark the next card as shown behind the paywall.
    const [isStopped, setIsStopped] = useState(false);
    if (!permissions.review && !isStopped) setIsStopped(true);

    if (!isStopped) {
        return <ReviewRound key={roundIndex} onNextRound={() => setRoundIndex(roundIndex + 1)} />;
    }
    return (
        <ScrollScreen bar={<NavigationBar dismissIcon="close" />}>
            <EmptyState
                icon={Lock}
                title={t('review.lapsed.title')}
                message={t('review.lapsed.message')}
            >
                <Button
                    label={permissions.review ? t('plus.continue') : t('plus.subscribeAgain')}
                    onPress={() => guardPlus('review', () => setIsStopped(false))}
                />
            </EmptyState>
        </ScrollScreen>
    );
}
