/** Draws the icons and splash images in assets/: a marked line of text on paper. */
import { chromium } from '@playwright/test';

import { darkColors, highlightColors, lightColors } from '@/theme/tokens';

import { findChromium } from '../e2e/support/chromium';

const SIZE = 1024;

interface Artwork {
    lineColor: string;
    /** Without it, the marked line is cut out of the marker. */
    markedLineColor?: string;
    markerColor: string;
    background?: string;
    scale: number;
}

function drawSvg({ lineColor, markedLineColor, markerColor, background, scale }: Artwork): string {
    const drawLine = (y: number, width: number, fill: string) =>
        `<rect x="-270" y="${y - 27}" width="${width}" height="54" rx="27" fill="${fill}"/>`;
    return `<svg viewBox="-512 -512 1024 1024" style="display:block;background:${background ?? 'none'}">
        <mask id="marker"><rect x="-512" y="-512" width="1024" height="1024" fill="white"/>
        ${markedLineColor ? '' : drawLine(0, 540, 'black')}</mask>
        <g transform="scale(${scale})">
        <path d="M-322-72L346-96L324 76L-346 96Z" fill="${markerColor}" stroke="${markerColor}"
            stroke-width="24" stroke-linejoin="round" mask="url(#marker)"/>
        ${drawLine(-200, 480, lineColor)}${drawLine(200, 320, lineColor)}
        ${markedLineColor ? drawLine(0, 540, markedLineColor) : ''}</g></svg>`;
}

const colored = {
    lineColor: lightColors.neutral,
    markedLineColor: lightColors.contentPrimary,
    markerColor: highlightColors.yellow,
};
const monochrome = { lineColor: 'white', markerColor: 'white' };

const ARTWORK_BY_NAME: Record<string, Artwork> = {
    icon: { ...colored, background: lightColors.surfaceBase, scale: 1.05 },
    'adaptive-icon': { ...colored, scale: 0.7 },
    'monochrome-icon': { ...monochrome, scale: 0.7 },
    'notification-icon': { ...monochrome, scale: 1.3 },
    splash: { ...colored, scale: 1 },
    'splash-dark': { ...colored, lineColor: darkColors.neutral, scale: 1 },
};

async function renderIcons(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
    for (const [name, artwork] of Object.entries(ARTWORK_BY_NAME)) {
        await page.setContent(`<body style="margin:0">${drawSvg(artwork)}</body>`);
        await page.screenshot({ path: `assets/${name}.png`, omitBackground: !artwork.background });
    }
    await browser.close();
}

void renderIcons();
