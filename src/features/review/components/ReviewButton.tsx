import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Box } from '@/components/Box';
import { Button, MAX_COMPACT_FONT_SCALE } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { Note } from '@/types/library';

import { useAddToReview } from '../hooks/useAddToReview';
import { useItemActions } from '../hooks/useItemActions';
import { useReviewItem } from '../hooks/useReviewQueries';

/** The widths that the button needs at a font scale of 1. With less, it shows only its icon. */
const FULL_LABEL_WIDTH = 160;
const SHORT_LABEL_WIDTH = 124;

interface ReviewButtonProps {
    note: Note;
    /** The button fills the row's free space, and is aligned to this edge of it. */
    alignment: 'flex-start' | 'flex-end';
    /** During a review round the label is "Pause", because every note there is in review. */
    isInSession?: boolean;
}

/** Adds `note` to review, and from then on pauses and resumes it. */
export function ReviewButton({ note, alignment, isInSession = false }: ReviewButtonProps) {
    const { t } = useTranslation();
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
    const [availableWidth, setAvailableWidth] = useState(Infinity);
    const { data: item, isPending } = useReviewItem(note.id);
    const addToReview = useAddToReview();
    const { toggleState } = useItemActions();

    function getAppearance() {
        if (!item) {
            const isWide = availableWidth >= FULL_LABEL_WIDTH * fontScale;
            const label = isWide ? t('review.add') : t('review.addShort');
            return { icon: Repeat, label, accessibilityLabel: t('review.add') };
        }
        if (item.state === 'paused') {
            return {
                icon: Play,
                label: t('review.resume'),
                accessibilityLabel: t('review.resumeInReview'),
            };
        }
        if (isInSession)
            return { icon: Pause, label: t('review.pause'), accessibilityLabel: t('review.pause') };
        return {
            icon: Pause,
            label: t('review.inReview'),
            accessibilityLabel: t('review.pauseInReview'),
        };
    }

    const { icon, label, accessibilityLabel } = getAppearance();
    const onPress = () =>
        item ? toggleState(item) : addToReview({ kind: 'note', noteId: note.id });
    const button =
        availableWidth >= SHORT_LABEL_WIDTH * fontScale ? (
            <Button
                shape="pill"
                variant="secondary"
                icon={icon}
                label={label}
                accessibilityLabel={accessibilityLabel}
                onPress={onPress}
            />
        ) : (
            <IconButton icon={icon} label={accessibilityLabel} onPress={onPress} />
        );
    return (
        <Box
            flex={1}
            flexDirection="row"
            justifyContent={alignment}
            onLayout={({ nativeEvent: { layout } }) => setAvailableWidth(layout.width)}
        >
            {!isPending && button}
        </Box>
    );
}
