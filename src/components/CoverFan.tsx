import type { BookPreview } from '@/types/library';

import { BookCover, COVER_WIDTHS } from './BookCover';
import { Box } from './Box';

interface CoverFanProps {
    /** The first is in front; the second and third are rotated behind it. */
    books: readonly BookPreview[];
    size?: 'card' | 'shelf' | 'hero';
}

export function CoverFan({ books: [frontBook, ...backBooks], size = 'shelf' }: CoverFanProps) {
    const offset = COVER_WIDTHS[size] * 0.62;
    return (
        <Box alignItems="center" paddingVertical="s">
            {backBooks.slice(0, 2).map((book, index) => {
                const direction = index === 0 ? -1 : 1;
                const transform = [
                    { translateX: direction * offset },
                    { translateY: offset * 0.25 },
                    { rotate: `${direction * 10}deg` },
                    { scale: 0.86 },
                ];
                return (
                    <Box key={book.id} position="absolute" style={{ transform }}>
                        <BookCover book={book} size={size} />
                    </Box>
                );
            })}
            {frontBook && <BookCover book={frontBook} size={size} hasShadow />}
        </Box>
    );
}
