import { useTranslation } from 'react-i18next';

import { PageHeader } from '@/components/PageHeader';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { usePermissions } from '@/features/plus/hooks/usePermissions';

import { LockedReview } from '../components/LockedReview';
import { SubscriberReview } from '../components/SubscriberReview';
import { useReviewSummary } from '../hooks/useReviewQueries';

export function ReviewScreen() {
    const { t } = useTranslation();
    const permissions = usePermissions();
    const summaryQuery = useReviewSummary();
    const summary = summaryQuery.data;

    if (!summary) {
        return (
            <ScrollScreen>
                <PageHeader title={t('common.tabs.Review')} />
                <QueryView query={summaryQuery}>{() => null}</QueryView>
            </ScrollScreen>
        );
    }
    return (
        <Screen>
            {permissions.review ? (
                <SubscriberReview summary={summary} />
            ) : (
                <LockedReview summary={summary} />
            )}
        </Screen>
    );
}
