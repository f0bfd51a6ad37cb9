import type { Page } from '@playwright/test';

/** The part of React's node that leads from an element to the props of its `Text`. */
interface Fiber {
    type: unknown;
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Scales present and future text, and returns a function that undoes it. */
function scaleText(fontScale: number): () => void {
    let overrides: Animation[] = [];

    // react-native-web passes neither scaling prop on to the DOM.
    function readMaxScale(element: Element): number {
        const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
        let fiber = (entry?.[1] as Fiber | undefined)?.return;
        for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
            const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
            if (allowFontScaling === false) return 1;
            if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
        }
        const outerText = element.matches('span') && element.parentElement;
        return outerText ? readMaxScale(outerText) : Infinity;
    }

    function cancelOverrides() {
        overrides.forEach((override) => override.cancel());
    }

    function applyOverrides() {
        // A nested `Text` inherits its size, so every size is read with no override in effect.
        cancelOverrides();
        const styles = [...document.querySelectorAll('[dir="auto"], span, input')].map(
            (element) => {
                const scale = Math.min(fontScale, readMaxScale(element));
                const scaleLength = (length: string) =>
                    length === 'normal' ? length : `${parseFloat(length) * scale}px`;
                const { fontSize, lineHeight } = getComputedStyle(element);
                return {
                    element,
                    fontSize: scaleLength(fontSize),
                    lineHeight: scaleLength(lineHeight),
                };
            },
        );
        // A filled animation overrides a style without changing the attribute that React owns.
        overrides = styles.map(({ element, ...style }) =>
            element.animate(style, { fill: 'forwards' }),
        );
    }

    const observer = new MutationObserver(applyOverrides);
    observer.observe(document.body, { childList: true, subtree: true });
    applyOverrides();
    window.linekept.reportFontScale(fontScale);
    return () => {
        observer.disconnect();
        cancelOverrides();
        window.linekept.reportFontScale(1);
    };
}

/** Runs `action` with text scaled as by a phone's text size setting, which a browser lacks. */
export async function runWithFontScale(
    page: Page,
    fontScale: number,
    action: () => Promise<unknown>,
) {
    const restoreText = await page.evaluateHandle(scaleText, fontScale);
    await action();
    await restoreText.evaluate((restore) => restore());
}
