import CopyCheck from 'lucide-react-native/icons/copy-check';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { PagedList } from '@/components/PagedList';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/navigation/routes';
import { listDuplicatePairs } from '@/services/duplicates/duplicatePairs';

import { DuplicatePairCard } from '../components/DuplicatePairCard';
import { useDuplicateActions, useDuplicateCounts } from '../hooks/useDuplicates';

export function DuplicatesScreen({ navigation }: ScreenProps<'Duplicates'>) {
    const { t } = useTranslation();
    const query = usePagedQuery(['duplicatePairs'], listDuplicatePairs);
    const { pairCount, bulkCount } = useDuplicateCounts();
    const { keepNewer, keepBoth } = useDuplicateActions();

    const header = (
        <>
            <PageHeader
                title={t('curation.duplicates.title')}
                subtitle={pairCount > 0 ? t('curation.duplicates.explanation') : undefined}
            />
            {pairCount > 1 && bulkCount > 0 && (
                <Box marginBottom="m">
                    <Button
                        label={t('curation.duplicates.keepAll', { count: bulkCount })}
                        isLoading={keepNewer.isPending}
                        onPress={() => keepNewer.mutate(undefined)}
                    />
                </Box>
            )}
        </>
    );
    const emptyState = (
        <EmptyState
            icon={CopyCheck}
            title={t('curation.duplicates.emptyTitle')}
            message={t('curation.duplicates.emptyMessage')}
        >
            <Button
                variant="secondary"
                label={t('common.done')}
                onPress={() => navigation.goBack()}
            />
        </EmptyState>
    );
    return (
        <Screen>
            <NavigationBar />
            <PagedList
                query={query}
                getKey={(pair) => pair.older.id}
                header={header}
                emptyState={emptyState}
                renderItem={(pair) => (
                    <DuplicatePairCard
                        pair={pair}
                        onKeepNewer={() => keepNewer.mutate(pair.older.id)}
                        onKeepBoth={() => keepBoth.mutate(pair.older.id)}
                    />
                )}
            />
        </Screen>
    );
}
