import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/PageHeader';
import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/ScrollScreen';
import { AnotherNoteSwitcher } from '@/features/curation/components/AnotherNoteSwitcher';
import { NoPickState } from '@/features/curation/components/NoPickState';
import { OnThisDay } from '@/features/insights/components/OnThisDay';
import { ImportPrompt } from '@/features/library/components/ImportPrompt';
import { FeaturedCard, FeaturedCardSkeleton } from '@/features/note/components/FeaturedCard';
import { ReminderOffer } from '@/features/reminders/components/ReminderOffer';
import { DueCard } from '@/features/review/components/DueCard';
import { ReviewButton } from '@/features/review/components/ReviewButton';
import { SyncNotice } from '@/features/sync/components/SyncNotice';
import { useRefreshControl } from '@/features/sync/hooks/useRefreshControl';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';

import { RecentBooks } from '../components/RecentBooks';
import { useDailyPick } from '../hooks/useDailyPick';

export function HomeScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatWeekdayAndDate } = useFormatters();
    const now = useCurrentTime();
    const pickQuery = useDailyPick(now);
    const refreshControl = useRefreshControl();

    const searchButton = (
        <IconButton
            icon={Search}
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
        />
    );
    return (
        <ScrollScreen refreshControl={refreshControl}>
            <PageHeader
                title={t('common.today')}
                subtitle={formatWeekdayAndDate(now)}
                action={pickQuery.data && searchButton}
            />
            <SyncNotice />
            <QueryView query={pickQuery} loadingState={<FeaturedCardSkeleton />}>
                {(note) =>
                    note ? (
                        <>
                            <AnotherNoteSwitcher
                                key={note.id}
                                pick={note}
                                renderCard={(shownNote, label) => (
                                    <FeaturedCard
                                        note={shownNote}
                                        label={label}
                                        action={
                                            <ReviewButton note={shownNote} alignment="flex-end" />
                                        }
                                    />
                                )}
                            />
                            <DueCard />
                            <OnThisDay now={now} pickId={note.id} />
                            <RecentBooks />
                            <ReminderOffer note={note} />
                        </>
                    ) : (
                        <NoPickState>
                            <ImportPrompt title={t('home.empty')} />
                        </NoPickState>
                    )
                }
            </QueryView>
        </ScrollScreen>
    );
}
