import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { ROUND_SIZE } from '@/services/review/reviewSchedule';

import { useReviewSummary } from '../hooks/useReviewQueries';
import { NothingDueRow } from './NothingDueRow';

const NOTES_PER_MINUTE = 4;

/** The review queue on Home. It is absent without an active item or without the subscription. */
export function DueCard() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const permissions = usePermissions();
    const { data: summary } = useReviewSummary();
    if (!permissions.review || !summary || summary.nextDueAt === null) return null;

    const { dueCount, nextDueAt } = summary;
    return (
        <Card marginTop="m" paddingVertical="xs">
            {dueCount === 0 ? (
                <NothingDueRow
                    nextDueAt={nextDueAt}
                    onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
                />
            ) : (
                <Row
                    icon={Repeat}
                    label={t('review.dueTitle', { count: dueCount })}
                    description={
                        dueCount > ROUND_SIZE
                            ? t('review.rounds', { size: ROUND_SIZE })
                            : t('review.duration', {
                                  count: Math.ceil(dueCount / NOTES_PER_MINUTE),
                              })
                    }
                    trailing={
                        <Button
                            shape="pill"
                            label={t('review.start')}
                            onPress={() => navigation.navigate('ReviewSession')}
                        />
                    }
                />
            )}
        </Card>
    );
}
