import { darkColors } from '@/theme/tokens';

import { renderCompatibilityPage } from './renderCompatibilityPage';

const OPTIONS = { language: 'en', colors: darkColors, fontScale: 1 } as const;

it.each([
    ['en', '<h1>Which eReaders work?</h1>'],
    ['zh-Hant', '<h1>支援哪些電子書閱讀器？</h1>'],
] as const)('renders in %s', (language, expectedHeading) => {
    const html = renderCompatibilityPage({ ...OPTIONS, language });

    expect(html).toContain(`<html lang="${language}">`);
    expect(html).toContain(expectedHeading);
});

it('loads no resource and runs no script', () => {
    expect(renderCompatibilityPage(OPTIONS)).not.toMatch(/<script|src=|href=|url\(/);
});

it('follows the theme and the font scale', () => {
    const html = renderCompatibilityPage({ ...OPTIONS, fontScale: 2 });

    expect(html).toContain(`background: ${darkColors.surfaceBase}`);
    expect(html).toContain('font: 200%');
});
