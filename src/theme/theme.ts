import { createTheme, useTheme } from '@shopify/restyle';

import {
    coverTitleColor,
    darkColors,
    highlightColors,
    lightColors,
    radii,
    spacing,
} from './tokens';

export const SERIF_FONT = 'Literata_400Regular';
export const SERIF_BOLD_FONT = 'Literata_600SemiBold';

export const sizes = {
    touchTarget: 44,
    button: 52,
    /** The widest that a column of text gets. */
    column: 620,
    /** The width of content that is centered in a column, such as an empty state or a toast. */
    narrowColumn: 420,
    /** Below this window width, large headlines and shared rows wrap. */
    narrowBreakpoint: 360,
    /** From this window width, the tab bar is a rail and Library has two panes. */
    tabletBreakpoint: 768,
    rail: 96,
    listPane: 390,
    border: 1,
};

const fixedColors = { ...highlightColors, coverTitle: coverTitleColor, transparent: 'transparent' };

export const lightTheme = createTheme({
    colors: { ...lightColors, ...fixedColors },
    // `outset` cancels a padding of `s`, so that a pressed or selected row extends past the margin.
    spacing: { ...spacing, outset: -spacing.s },
    borderRadii: radii,
    textVariants: {
        defaults: { fontSize: 16, lineHeight: 22, color: 'contentPrimary' },
        pageTitle: { fontSize: 32, lineHeight: 40, fontWeight: '800', letterSpacing: -0.8 },
        display: { fontFamily: SERIF_FONT, fontSize: 32, lineHeight: 44 },
        // The line is as tall as a `Mark`, which would otherwise cover the descenders above it.
        displaySmall: { fontFamily: SERIF_BOLD_FONT, fontSize: 24, lineHeight: 36 },
        headline: { fontFamily: SERIF_BOLD_FONT, fontSize: 24, lineHeight: 32 },
        headlineSmall: { fontFamily: SERIF_BOLD_FONT, fontSize: 18, lineHeight: 24 },
        statistic: { fontFamily: SERIF_BOLD_FONT, fontSize: 30, lineHeight: 38 },
        passageDetail: { fontFamily: SERIF_FONT, fontSize: 26, lineHeight: 40 },
        passageFeatured: { fontFamily: SERIF_FONT, fontSize: 23, lineHeight: 36 },
        passageLong: { fontFamily: SERIF_FONT, fontSize: 18, lineHeight: 28 },
        passage: { fontFamily: SERIF_FONT, fontSize: 17, lineHeight: 26 },
        title: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
        bodyStrong: { fontWeight: '600' },
        bodyMedium: { fontWeight: '500' },
        body: {},
        captionStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
        caption: { fontSize: 14, lineHeight: 20, color: 'contentSecondary' },
        smallStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
        small: { fontSize: 12, lineHeight: 16, color: 'contentMuted' },
        label: {
            fontSize: 12,
            lineHeight: 16,
            fontWeight: '600',
            letterSpacing: 1,
            textTransform: 'uppercase',
            color: 'contentSecondary',
        },
    },
    isDark: false as boolean,
});

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];
export type TextVariant = Exclude<keyof Theme['textVariants'], 'defaults'>;

export const darkTheme: Theme = {
    ...lightTheme,
    colors: { ...darkColors, ...fixedColors },
    isDark: true,
};

export function useAppTheme(): Theme {
    return useTheme<Theme>();
}
