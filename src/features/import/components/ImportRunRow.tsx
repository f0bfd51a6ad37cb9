import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import type { ImportRun } from '@/types/import';

function describeOutcome(
    { status, failureKind, added, updated, warnings }: ImportRun,
    t: TFunction,
) {
    if (failureKind) return t(`import.failure.${failureKind}.title`);
    if (status === 'running') return t('import.history.interrupted');
    return joinDetails(
        added + updated === 0 && t('import.history.nothingNew'),
        added > 0 && t('import.history.added', { count: added }),
        updated > 0 && t('import.history.updated', { count: updated }),
        warnings.length > 0 && t('import.result.warningCount', { count: warnings.length }),
    );
}

export function ImportRunRow({ run, onPress }: { run: ImportRun; onPress?: () => void }) {
    const { t } = useTranslation();
    const { formatRelativeDay } = useFormatters();
    const isDone = run.status === 'done';
    return (
        <Card>
            <Row
                leading={
                    <Icon
                        icon={isDone ? CircleCheck : CircleAlert}
                        color={isDone ? 'positive' : 'contentMuted'}
                    />
                }
                label={t(`import.history.when.${run.source}`, {
                    date: formatRelativeDay(run.startedAt),
                })}
                description={describeOutcome(run, t)}
                onPress={onPress}
            />
        </Card>
    );
}
