import { coverPalettes } from '@/theme/tokens';

/** The coordinate system of each shape's `path`. */
export const COVER_VIEW_BOX = '0 0 100 150';

interface GeneratedCover {
    background: string;
    shapes: { path: string; fill: string; opacity: number }[];
}

const PATTERNS: { light: string; dark: string }[] = [
    { light: 'M6 118a44 44 0 1 1 88 0a44 44 0 1 1-88 0Z', dark: 'M0 118H100V150H0Z' },
    { light: 'M0 100a50 50 0 0 1 50 50H0Z', dark: 'M50 100a50 50 0 0 1 50 50H50Z' },
    { light: 'M0 96H100V110H0ZM0 116H100V130H0Z', dark: 'M0 116H100V150H0Z' },
    { light: 'M100 84V150H0Z', dark: 'M0 108L68 150H0Z' },
];

/** Derives a cover from the hex digits of `bookId`, so a book looks the same on every device. */
export function generateCover(bookId: string): GeneratedCover {
    const paletteIndex = parseInt(bookId.slice(0, 2), 16) % coverPalettes.length;
    const patternIndex = parseInt(bookId.slice(2, 4), 16) % PATTERNS.length;
    const palette = coverPalettes[paletteIndex] ?? coverPalettes[0];
    const pattern = PATTERNS[patternIndex];
    return {
        background: palette.background,
        shapes: pattern
            ? [
                  { path: pattern.light, fill: palette.light, opacity: 1 },
                  { path: pattern.dark, fill: palette.dark, opacity: 0.6 },
              ]
            : [],
    };
}
