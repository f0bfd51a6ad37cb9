import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { EmptyState } from '@/components/EmptyState';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { createSeededRandom } from '@/services/dailyPick/seededRandom';
import { selectNoteId } from '@/services/dailyPick/selectNoteId';
import type { Library } from '@/services/database/library';
import { getPassage } from '@/services/notes/noteText';
import { shadows, spacing } from '@/theme/tokens';

import { PassageCard } from './PassageCard';

const FRONT_CARD_STYLE = { transform: [{ rotate: '-1.5deg' }], boxShadow: shadows.card };
const BACK_CARD_STYLE = { transform: [{ rotate: '2deg' }] };

async function readExampleNote(library: Library) {
    const random = createSeededRandom('reviewIntro');
    const noteId = await selectNoteId(library, { source: 'all', random });
    return noteId === null ? null : library.notes.getNote(noteId);
}

/** One of the user's own notes, as it would look in the review list. */
function ExampleCards({ status }: { status: string }) {
    const { t } = useTranslation();
    const { data: note } = useLibraryQuery(['reviewExample'], readExampleNote);
    return (
        <Box aria-hidden width="100%" paddingBottom="xxl">
            <PassageCard
                passage=""
                bookTitle={t('review.intro.exampleBook')}
                status={t('review.intro.exampleDue')}
                isDue={false}
                position="absolute"
                top={spacing.xxl}
                bottom={0}
                left={0}
                right={0}
                backgroundColor="surfaceBase"
                style={BACK_CARD_STYLE}
            />
            <PassageCard
                passage={note ? getPassage(note) : t('review.intro.example')}
                bookTitle={note?.book.title ?? t('common.appName')}
                status={status}
                isDue
                style={FRONT_CARD_STYLE}
            />
        </Box>
    );
}

interface ReviewIntroProps {
    /** Takes the position of the due time on the example card. */
    exampleStatus: string;
    /** The next actions. */
    children: ReactNode;
}

/** Explains review while the list is empty. */
export function ReviewIntro({ exampleStatus, children }: ReviewIntroProps) {
    const { t } = useTranslation();
    const isLargeText = useIsLargeText();
    return (
        <EmptyState
            icon={Repeat}
            illustration={isLargeText ? undefined : <ExampleCards status={exampleStatus} />}
            title={t('review.intro.title')}
            message={t('review.intro.message')}
        >
            {children}
        </EmptyState>
    );
}
