import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PagedList } from '@/components/PagedList';
import { SectionLabel } from '@/components/SectionLabel';
import { useServices } from '@/hooks/useServices';
import { getPassage } from '@/services/notes/noteText';
import type { ReviewEntry } from '@/services/review/reviewRepository';
import { isReviewDue, type ReviewItem } from '@/services/review/reviewSchedule';

import { useFormatDueTime } from '../hooks/useFormatDueTime';
import { useItemActions } from '../hooks/useItemActions';
import { useReviewEntries } from '../hooks/useReviewQueries';
import { PassageCard } from './PassageCard';
import { type SwipeAction, SwipeRow } from './SwipeRow';

interface ReviewListProps {
    header: ReactNode;
    emptyState: ReactNode;
    /** After a lapse, rows have no actions and none is due. */
    isReadOnly: boolean;
}

export function ReviewList({ header, emptyState, isReadOnly }: ReviewListProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clock } = useServices();
    const query = useReviewEntries();
    const formatDueTime = useFormatDueTime();
    const { toggleState, removeItem } = useItemActions();
    const openRowRef = useRef<SwipeableMethods>(null);
    const sectionLabels = {
        active: isReadOnly ? t('review.lapsed.section') : t('review.state.active'),
        paused: t('review.state.paused'),
    };

    function getActions(item: ReviewItem): SwipeAction[] {
        if (isReadOnly) return [];
        const toggleAction =
            item.state === 'active'
                ? { label: t('review.pause'), icon: Pause }
                : { label: t('review.resume'), icon: Play };
        return [
            { ...toggleAction, onPress: () => toggleState(item) },
            {
                label: t('review.remove'),
                icon: Trash,
                isDestructive: true,
                onPress: () => removeItem(item),
            },
        ];
    }

    function describeSchedule(item: ReviewItem) {
        if (item.state === 'paused') return { status: t('review.state.paused'), isDue: false };
        if (isReadOnly) return { status: t('review.lapsed.status'), isDue: false };
        const isDue = isReviewDue(item, clock.getTime());
        return { status: isDue ? t('review.dueNow') : formatDueTime(item.nextDueAt), isDue };
    }

    function renderEntry({ item, note }: ReviewEntry, previousEntry: ReviewEntry | undefined) {
        return (
            <>
                {item.state !== previousEntry?.item.state && (
                    <SectionLabel>{sectionLabels[item.state]}</SectionLabel>
                )}
                {/* The list recycles rows, and the key keeps one from inheriting an open swipe. */}
                <SwipeRow
                    key={`${note.id}:${item.state}:${isReadOnly}`}
                    actions={getActions(item)}
                    openRowRef={openRowRef}
                    accessibilityHint={t('note.openHint')}
                    onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
                >
                    <PassageCard
                        passage={getPassage(note)}
                        bookTitle={note.book.title}
                        {...describeSchedule(item)}
                    />
                </SwipeRow>
            </>
        );
    }

    return (
        <PagedList
            query={query}
            getKey={({ note }) => note.id}
            header={header}
            emptyState={emptyState}
            renderItem={renderEntry}
        />
    );
}
