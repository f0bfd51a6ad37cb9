import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { PageHeader } from '@/components/PageHeader';
import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useOpenMyLibrary } from '@/features/sample/hooks/useOpenMyLibrary';

import { HeatMap } from '../components/HeatMap';
import { MonthChart } from '../components/MonthChart';
import { Rankings } from '../components/Rankings';
import { YearStepper } from '../components/YearStepper';
import { useYearInsights } from '../hooks/useYearInsights';

function NoInsights() {
    const { t } = useTranslation();
    const openMyLibrary = useOpenMyLibrary();
    return (
        <EmptyState
            icon={ChartColumn}
            title={t('insights.empty.title')}
            message={t('insights.empty.message')}
        >
            <Button
                variant="secondary"
                label={t('insights.empty.action')}
                onPress={() => openMyLibrary('ChooseImport')}
            />
        </EmptyState>
    );
}

export function InsightsScreen() {
    const { t } = useTranslation();
    const [selectedYear, setSelectedYear] = useState<number>();
    const query = useYearInsights(selectedYear);
    const summary =
        query.data &&
        t('insights.summary', {
            highlights: t('insights.highlightCount', { count: query.data.noteCount }),
            books: t('common.bookCount', { count: query.data.bookCount }),
        });
    return (
        <ScrollScreen bar={<NavigationBar />}>
            <PageHeader
                title={t('insights.title')}
                subtitle={summary ?? undefined}
                action={
                    query.data && <YearStepper insights={query.data} onChange={setSelectedYear} />
                }
            />
            <QueryView query={query}>
                {(insights) =>
                    insights ? (
                        <Box gap="sm">
                            <MonthChart insights={insights} />
                            <HeatMap insights={insights} />
                            <Rankings insights={insights} />
                        </Box>
                    ) : (
                        <NoInsights />
                    )
                }
            </QueryView>
        </ScrollScreen>
    );
}
