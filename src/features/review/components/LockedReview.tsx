import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PageHeader } from '@/components/PageHeader';
import { PlusBadge } from '@/components/PlusBadge';
import { useOpenMyLibrary } from '@/features/sample/hooks/useOpenMyLibrary';
import type { ReviewSummary } from '@/services/review/reviewRepository';

import { ReviewIntro } from './ReviewIntro';
import { ReviewList } from './ReviewList';

/** The Review tab without a subscription: an introduction, or the stored list after a lapse. */
export function LockedReview({ summary }: { summary: ReviewSummary }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openMyLibrary = useOpenMyLibrary();
    const openPaywall = () => navigation.navigate('Paywall', { feature: 'review' });
    const itemCount = summary.activeCount + summary.pausedCount;

    const header = (
        <>
            <PageHeader
                title={t('common.tabs.Review')}
                subtitle={itemCount > 0 ? t('common.noteCount', { count: itemCount }) : ''}
                action={<PlusBadge />}
            />
            {itemCount > 0 && (
                <Banner
                    message={t('review.lapsed.message')}
                    action={{ label: t('plus.subscribeAgain'), onPress: openPaywall }}
                />
            )}
        </>
    );
    const emptyState = (
        <ReviewIntro exampleStatus={t('review.dueNow')}>
            <Button label={t('plus.see')} onPress={openPaywall} />
            <Button
                variant="plain"
                icon={Bell}
                label={t('review.intro.freeReminder')}
                onPress={() => openMyLibrary('Reminders')}
            />
        </ReviewIntro>
    );
    return <ReviewList header={header} emptyState={emptyState} isReadOnly />;
}
