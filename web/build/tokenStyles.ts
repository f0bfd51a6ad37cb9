import {
    coverTitleColor,
    darkColors,
    lightColors,
    radii,
    shadows,
    spacing,
} from '../../src/theme/tokens';

function declareVariables(prefix: string, tokens: Record<string, string | number>): string {
    return Object.entries(tokens)
        .map(([name, value]) => {
            const kebabCaseName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
            return `--${prefix}-${kebabCaseName}:${typeof value === 'number' ? `${value}px` : value};`;
        })
        .join('');
}

/** Declares each design token as a CSS variable: `surfaceBase` is `--color-surface-base`. */
export function renderTokenStyles(): string {
    const variables = [
        declareVariables('color', { ...lightColors, coverTitle: coverTitleColor }),
        declareVariables('space', spacing),
        declareVariables('radius', radii),
        declareVariables('shadow', shadows),
    ].join('');
    const darkVariables = declareVariables('color', darkColors);
    return `:root{${variables}}@media (prefers-color-scheme:dark){:root{${darkVariables}}}`;
}

/** A marked line of text on paper. */
export function renderIconSvg(): string {
    const { surfaceBase, textHighlight, contentPrimary } = lightColors;
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">
        <rect width="32" height="32" rx="7" fill="${surfaceBase}"/>
        <rect x="4" y="12" width="24" height="8" rx="2" fill="${textHighlight}"/>
        <path d="M8 8h16M8 16h16M8 24h10" stroke="${contentPrimary}" stroke-width="2.5" stroke-linecap="round"/>
    </svg>`;
}
