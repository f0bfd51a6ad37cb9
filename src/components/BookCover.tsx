import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useServices } from '@/hooks/useServices';
import { COVER_VIEW_BOX, generateCover } from '@/services/covers/generatedCover';
import { useCoverDownloadStore } from '@/stores/useCoverDownloadStore';
import { SERIF_BOLD_FONT } from '@/theme/theme';
import { coverTitleColor, shadows } from '@/theme/tokens';
import type { BookPreview } from '@/types/library';

import { Box } from './Box';
import { Text } from './Text';

export const COVER_WIDTHS = { tiny: 26, small: 36, row: 56, card: 84, shelf: 96, hero: 148 };
export const COVER_ASPECT_RATIO = 2 / 3;

interface BookCoverProps {
    book: BookPreview;
    size: keyof typeof COVER_WIDTHS;
    hasShadow?: boolean;
}

/** The generated cover, under the book's own cover image where there is one. */
export function BookCover({ book, size, hasShadow = false }: BookCoverProps) {
    const { coverStore } = useServices();
    const isDownloaded = useCoverDownloadStore((covers) => covers[book.coverHash ?? '']);
    const { background, shapes } = generateCover(book.id);
    const width = COVER_WIDTHS[size];
    const fontSize = width * 0.135;
    return (
        <Box
            aria-hidden
            width={width}
            height={width / COVER_ASPECT_RATIO}
            borderRadius="cover"
            style={{
                backgroundColor: background,
                boxShadow: hasShadow ? shadows.cover : undefined,
            }}
        >
            <Box flex={1} borderRadius="cover" overflow="hidden">
                <Svg viewBox={COVER_VIEW_BOX} style={StyleSheet.absoluteFill}>
                    {shapes.map(({ path, fill, opacity }) => (
                        <Path key={path} d={path} fill={fill} opacity={opacity} />
                    ))}
                    <Rect x={3} width={2} height="100%" fill={coverTitleColor} opacity={0.14} />
                </Svg>
                {width >= COVER_WIDTHS.row && (
                    <Text
                        color="coverTitle"
                        fontFamily={SERIF_BOLD_FONT}
                        fontSize={fontSize}
                        lineHeight={fontSize * 1.25}
                        numberOfLines={4}
                        allowFontScaling={false}
                        style={{
                            padding: width * 0.11,
                            paddingRight: width * 0.06,
                            paddingBottom: 0,
                        }}
                    >
                        {book.title}
                    </Text>
                )}
                {book.coverHash && (
                    <Image
                        key={String(isDownloaded)}
                        source={coverStore.getUri(book.coverHash)}
                        recyclingKey={book.coverHash}
                        contentFit="cover"
                        style={StyleSheet.absoluteFill}
                    />
                )}
            </Box>
        </Box>
    );
}
