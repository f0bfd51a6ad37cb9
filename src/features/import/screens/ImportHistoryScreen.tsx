import { FlashList } from '@shopify/flash-list';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';
import type { ImportRun } from '@/types/import';

import { ImportRunDetails } from '../components/ImportRunDetails';
import { ImportRunRow } from '../components/ImportRunRow';
import { useImportRuns } from '../hooks/useImportRuns';

export function ImportHistoryScreen({ navigation }: ScreenProps<'ImportHistory'>) {
    const { t } = useTranslation();
    const { formatDate, formatTime } = useFormatters();
    const bottomInset = useBottomInset();
    const runsQuery = useImportRuns();
    // The run outlives `isOpen`, so that the sheet keeps its content while it closes.
    const [sheet, setSheet] = useState<{ run: ImportRun; isOpen: boolean } | null>(null);

    const emptyState = (
        <EmptyState
            icon={Clock}
            title={t('import.history.emptyTitle')}
            message={t('import.history.emptyMessage')}
        >
            <Button
                label={t('import.history.start')}
                onPress={() => navigation.popTo('ChooseImport')}
            />
        </EmptyState>
    );

    return (
        <Screen>
            <NavigationBar />
            <FlashList
                data={runsQuery.data ?? []}
                keyExtractor={(run) => run.id}
                renderItem={({ item: run }) => (
                    <Column paddingBottom="s">
                        <ImportRunRow
                            run={run}
                            onPress={
                                run.status === 'done'
                                    ? () => setSheet({ run, isOpen: true })
                                    : undefined
                            }
                        />
                    </Column>
                )}
                ListHeaderComponent={
                    <Column>
                        <PageHeader
                            title={t('import.history.title')}
                            subtitle={t('import.history.subtitle')}
                        />
                    </Column>
                }
                ListEmptyComponent={
                    <Column>
                        <QueryView query={runsQuery}>{() => emptyState}</QueryView>
                    </Column>
                }
                contentContainerStyle={{ paddingBottom: bottomInset + spacing.l }}
            />
            {sheet && (
                <Sheet
                    isOpen={sheet.isOpen}
                    onClose={() => setSheet({ ...sheet, isOpen: false })}
                    title={sheet.run.eReaderModel ?? t(`import.source.${sheet.run.source}`)}
                >
                    <Text variant="caption">
                        {joinDetails(
                            formatDate(sheet.run.startedAt),
                            formatTime(sheet.run.startedAt),
                            t('common.bookCount', { count: sheet.run.bookCount }),
                        )}
                    </Text>
                    <ImportRunDetails run={sheet.run} />
                </Sheet>
            )}
        </Screen>
    );
}
