/** Design tokens, shared by the app's theme, the widgets and the desktop pages. */

export const lightColors = {
    surfaceBase: '#F5F0E6',
    surfaceRaised: '#FAF6EE',
    surfaceMuted: '#EDE8DC',
    outline: '#E0D9CC',
    contentPrimary: '#1C1917',
    contentSecondary: '#57534E',
    contentMuted: '#6B645E',
    action: '#44403C',
    onAction: '#FFFFFF',
    accent: '#9A4A1B',
    textHighlight: '#F3DE9A',
    positive: '#3F6B43',
    danger: '#B91C1C',
    /** Unselected tracks, placeholders and the bar of a highlight without a color. */
    neutral: '#C9C2B5',
    tabBarTint: '#F5F0E6D9',
    scrim: '#1C191780',
};

export type ColorTokens = typeof lightColors;

export const darkColors: ColorTokens = {
    surfaceBase: '#0C0A09',
    surfaceRaised: '#1C1917',
    surfaceMuted: '#292524',
    outline: '#292524',
    contentPrimary: '#F5F0E6',
    contentSecondary: '#B8B2AC',
    contentMuted: '#9C958F',
    action: '#E0D9CC',
    onAction: '#0C0A09',
    accent: '#E8A95B',
    textHighlight: '#54431A',
    positive: '#8FC795',
    danger: '#F87171',
    neutral: '#57534E',
    tabBarTint: '#0C0A09D9',
    scrim: '#000000A6',
};

export const highlightColors = {
    yellow: '#E3B93F',
    pink: '#DE8FA3',
    blue: '#7FAAD0',
    green: '#8DB77E',
};

/** Colors of the generated covers; `coverTitleColor` has 4.5:1 contrast on each background. */
export const coverPalettes = [
    { background: '#55634E', light: '#8E9B7D', dark: '#414C3C' },
    { background: '#99593A', light: '#C99470', dark: '#77452D' },
    { background: '#3F5465', light: '#7F99A9', dark: '#304150' },
    { background: '#6A4D5B', light: '#A78997', dark: '#513A46' },
    { background: '#86672B', light: '#D6BB7F', dark: '#684F20' },
    { background: '#4A4540', light: '#8B8279', dark: '#37332F' },
    { background: '#3D6260', light: '#83A8A1', dark: '#2E4B4A' },
    { background: '#7C4440', light: '#BC8A80', dark: '#603431' },
] as const;

export const coverTitleColor = '#FAF6EE';

export const spacing = { none: 0, xxs: 2, xs: 4, s: 8, sm: 12, m: 16, l: 24, xl: 32, xxl: 48 };

export const radii = { none: 0, cover: 4, card: 12, tile: 16, sheet: 24, full: 9999 };

export const shadows = {
    card: '0 10px 24px rgba(28, 25, 23, 0.08)',
    cover: '0 8px 16px rgba(28, 25, 23, 0.24)',
};
