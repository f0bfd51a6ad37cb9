import { ThemeProvider } from '@shopify/restyle';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';

import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { MarkedText } from '@/components/MarkedText';
import { Text } from '@/components/Text';
import { AnnotationLine } from '@/features/note/components/AnnotationLine';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { getPassage, getSecondaryText } from '@/services/notes/noteText';
import { darkTheme, lightTheme, sizes } from '@/theme/theme';
import type { NoteWithBook } from '@/types/library';

const MAX_LARGE_TEXT_LENGTH = 160;
const MAX_NARROW_LARGE_TEXT_LENGTH = 80;
/** Keeps the captured bitmap within the texture size of older phones. */
const MAX_LINE_COUNT = 36;

export const CARD_STYLES = ['ink', 'paper'] as const;
export type CardStyle = (typeof CARD_STYLES)[number];

interface ShareCardProps {
    note: NoteWithBook;
    cardStyle: CardStyle;
    includesAnnotation: boolean;
}

/** The shared image. Others read it, so it ignores this device's text size. */
export function ShareCard({ note, cardStyle, includesAnnotation }: ShareCardProps) {
    const { t } = useTranslation();
    const theme = cardStyle === 'ink' ? darkTheme : lightTheme;
    const { surfaceMuted, surfaceRaised, surfaceBase } = theme.colors;
    const isNarrow = useIsNarrowWindow();
    const maxLargeTextLength = isNarrow ? MAX_NARROW_LARGE_TEXT_LENGTH : MAX_LARGE_TEXT_LENGTH;
    const passage = getPassage(note);
    const annotation = includesAnnotation ? getSecondaryText(note) : null;
    return (
        <ThemeProvider theme={theme}>
            <LinearGradient
                colors={theme.isDark ? [surfaceMuted, surfaceRaised] : [surfaceBase, surfaceMuted]}
            >
                <Box padding="l" gap="m">
                    <MarkedText
                        text={passage}
                        variant={
                            passage.length > maxLargeTextLength ? 'passage' : 'passageFeatured'
                        }
                        numberOfLines={MAX_LINE_COUNT}
                        allowFontScaling={false}
                    />
                    {annotation && <AnnotationLine text={annotation} allowFontScaling={false} />}
                    <Box height={sizes.border} backgroundColor="neutral" opacity={0.6} />
                    <Box flexDirection="row" alignItems="center" gap="sm">
                        <BookCover book={note.book} size="tiny" />
                        <Box flex={1}>
                            <Text
                                allowFontScaling={false}
                                variant="captionStrong"
                                numberOfLines={2}
                            >
                                {note.book.title}
                            </Text>
                            <Text allowFontScaling={false} variant="small" numberOfLines={1}>
                                {note.book.author}
                            </Text>
                        </Box>
                        <Text allowFontScaling={false} variant="label">
                            {t('common.appName')}
                        </Text>
                    </Box>
                </Box>
            </LinearGradient>
        </ThemeProvider>
    );
}
