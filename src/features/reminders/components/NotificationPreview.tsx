import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { Wallpaper } from '@/features/widgets/components/Wallpaper';
import { getPassage } from '@/services/notes/noteText';
import { truncateText } from '@/services/schedules/truncateText';
import { sizes } from '@/theme/theme';
import type { NoteWithBook } from '@/types/library';

const PREVIEW_COLUMN_COUNT = 56;

/** A preview of the notification for `note`. */
export function NotificationPreview({ note }: { note: NoteWithBook }) {
    return (
        <Wallpaper>
            <Box
                width="100%"
                maxWidth={sizes.narrowColumn}
                flexDirection="row"
                alignItems="center"
                gap="sm"
                padding="sm"
                borderRadius="tile"
                backgroundColor="surfaceRaised"
            >
                <BookCover book={note.book} size="tiny" />
                <Box flex={1}>
                    <Text variant="captionStrong" numberOfLines={1}>
                        {note.book.title}
                    </Text>
                    <Text variant="caption" color="contentPrimary">
                        {truncateText(getPassage(note), PREVIEW_COLUMN_COUNT)}
                    </Text>
                </Box>
            </Box>
        </Wallpaper>
    );
}
