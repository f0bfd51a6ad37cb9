// The native build bundles the layouts with a resolver that follows only relative imports. That
// also rules out a default import, for which Babel imports a helper package.
import { appName } from '../../../i18n/resources/en/common.json';
import { empty as emptyText } from '../../../i18n/resources/en/widgets.json';
import { type ColorTokens, coverTitleColor, darkColors, lightColors } from '../../../theme/tokens';
import { formatLink } from '../../links/links';
import type { WidgetMessage } from '../../widgets/widgets';

function toPalette(colors: ColorTokens) {
    const { surfaceRaised, contentPrimary, contentSecondary, accent } = colors;
    return { surfaceRaised, contentPrimary, contentSecondary, accent, coverTitle: coverTitleColor };
}

/** A layout runs in a separate JavaScript runtime, so even its colors arrive as props. */
export const PALETTES = { light: toPalette(lightColors), dark: toPalette(darkColors) };

/** Shown by a widget that is added before the app's first launch. */
export const INITIAL_CONTENT: WidgetMessage = {
    kind: 'message',
    url: formatLink({ kind: 'home' }),
    label: appName,
    text: emptyText,
};
