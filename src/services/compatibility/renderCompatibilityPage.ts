import type { Language } from '@/i18n';
import { radii, spacing, type ColorTokens } from '@/theme/tokens';

import { renderCompatibilityBody } from './renderCompatibilityBody';

interface PageOptions {
    language: Language;
    colors: ColorTokens;
    /** Multiplies every font size. */
    fontScale: number;
}

function renderStyles(colors: ColorTokens, fontScale: number): string {
    return `
html { font: ${100 * fontScale}%/1.4 system-ui, sans-serif; -webkit-text-size-adjust: none; }
body { margin: 0; background: ${colors.surfaceBase}; color: ${colors.contentSecondary}; }
main { max-width: 588px; margin: 0 auto; padding: 0 ${spacing.m}px ${spacing.xl}px; overflow-wrap: break-word; }
h1, h2, tbody th { color: ${colors.contentPrimary}; }
h1 { margin: ${spacing.s}px 0; font-size: min(2rem, 42px); font-weight: 800; line-height: 1.25; letter-spacing: -0.02em; }
h2 { margin: ${spacing.l}px 0 0; font-size: 1.125rem; }
p, ul { margin: ${spacing.s}px 0; }
ul { padding-left: ${spacing.l}px; }
table { width: 100%; margin-top: ${spacing.m}px; border: 1px solid ${colors.outline}; border-radius: ${radii.card}px;
    border-spacing: 0; background: ${colors.surfaceRaised}; font-size: min(0.875rem, 21px); table-layout: fixed; }
th, td { padding: ${spacing.sm}px ${spacing.xs}px; text-align: center; }
th:first-child { width: 44%; padding-left: ${spacing.m}px; text-align: start; }
th { font-weight: 600; }
thead, small { color: ${colors.contentMuted}; font-size: min(0.75rem, 18px); }
tbody th, td { border-top: 1px solid ${colors.outline}; }
strong { color: ${colors.positive}; }`;
}

/** Returns a document that needs no network and runs no script. */
export function renderCompatibilityPage({ language, colors, fontScale }: PageOptions): string {
    return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Linekept</title>
<style>${renderStyles(colors, fontScale)}</style>
</head>
<body><main>${renderCompatibilityBody(language)}</main></body>
</html>`;
}
