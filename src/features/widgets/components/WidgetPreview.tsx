import { useTranslation } from 'react-i18next';

import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Text, type TextProps } from '@/components/Text';
import { buildWidgetContent } from '@/services/widgets/widgetContent';
import type { WidgetNote } from '@/services/widgets/widgets';
import { SERIF_FONT } from '@/theme/theme';
import type { BookPreview, NoteWithBook } from '@/types/library';

import { Wallpaper } from './Wallpaper';

/** In points, as on a 6.1-inch iPhone. */
const DIMENSIONS = {
    small: { maxWidth: 158, minHeight: 158 },
    medium: { maxWidth: 338, minHeight: 158 },
    large: { maxWidth: 338, minHeight: 320 },
    lockScreen: { maxWidth: 172, minHeight: 72 },
};
const WALLPAPER_MIN_HEIGHT = 206;
const LINE_HEIGHT_RATIO = 1.35;

export type PreviewSize = keyof typeof DIMENSIONS;

interface NoteLayoutProps {
    size: PreviewSize;
    content: WidgetNote;
    book: BookPreview;
}

/** The preview has a fixed size, so its text ignores the font scale. */
function PreviewText(props: TextProps) {
    return <Text allowFontScaling={false} {...props} />;
}

function BookLine({ content, book }: NoteLayoutProps) {
    return (
        <Box flexDirection="row" alignItems="center" gap="sm">
            <BookCover book={book} size="tiny" />
            <Box flex={1}>
                <PreviewText variant="smallStrong" numberOfLines={1}>
                    {content.bookTitle}
                </PreviewText>
                <PreviewText variant="small" color="contentSecondary" numberOfLines={1}>
                    {content.bookDetails}
                </PreviewText>
            </Box>
        </Box>
    );
}

function NoteLayout(props: NoteLayoutProps) {
    const { size, content, book } = props;
    const isLarge = size === 'large';
    return (
        <Box flexGrow={1} flexDirection="row" gap="m">
            {size === 'medium' && (
                <Box justifyContent="center">
                    <BookCover book={book} size="row" />
                </Box>
            )}
            <Box flex={1} justifyContent="space-between" gap="s">
                <Box gap="s">
                    {isLarge && (
                        <PreviewText variant="label" color="accent">
                            {content.label}
                        </PreviewText>
                    )}
                    <PreviewText
                        fontFamily={SERIF_FONT}
                        fontSize={content.fontSize}
                        lineHeight={content.fontSize * LINE_HEIGHT_RATIO}
                    >
                        {content.text}
                    </PreviewText>
                    {content.annotation ? (
                        <PreviewText variant="caption">{content.annotation}</PreviewText>
                    ) : null}
                </Box>
                {isLarge ? (
                    <BookLine {...props} />
                ) : (
                    <PreviewText variant="smallStrong" color="accent" numberOfLines={1}>
                        {content.bookTitle}
                    </PreviewText>
                )}
            </Box>
        </Box>
    );
}

/** A preview of the widget as a subscriber sees it, with the text that the real one receives. */
export function WidgetPreview({ size, note }: { size: PreviewSize; note: NoteWithBook | null }) {
    const { t } = useTranslation();
    const content = buildWidgetContent(size, { note, allowsEverySize: true }, t);
    const sizeProps = { width: '100%', ...DIMENSIONS[size] } as const;
    return (
        <Wallpaper minHeight={WALLPAPER_MIN_HEIGHT}>
            {size === 'lockScreen' ? (
                <Box {...sizeProps} justifyContent="center">
                    <PreviewText variant="caption" fontFamily={SERIF_FONT} color="coverTitle">
                        {content.text}
                    </PreviewText>
                </Box>
            ) : (
                <Box
                    {...sizeProps}
                    gap="s"
                    padding="m"
                    borderRadius="sheet"
                    backgroundColor="surfaceRaised"
                >
                    {note && content.kind === 'note' ? (
                        <NoteLayout size={size} content={content} book={note.book} />
                    ) : (
                        <>
                            <PreviewText variant="label" color="accent">
                                {content.label}
                            </PreviewText>
                            <PreviewText
                                variant="caption"
                                fontFamily={SERIF_FONT}
                                color="contentPrimary"
                            >
                                {content.text}
                            </PreviewText>
                        </>
                    )}
                </Box>
            )}
        </Wallpaper>
    );
}
