import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs axe on the current state of the page, in light and in dark. */
export async function expectAccessible(page: Page): Promise<void> {
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
        const { violations } = await new AxeBuilder({ page }).analyze();
        const failures = violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
        );
        expect(failures).toEqual([]);
    }
}
