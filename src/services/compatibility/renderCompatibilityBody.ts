import { createI18n, type Language } from '@/i18n';

const EREADER_GROUPS = [
    { name: 'recentKobo', hasCable: true, hasWireless: true },
    { name: 'newFirmware', hasCable: true, hasWireless: false },
    { name: 'olderKobo', hasCable: true, hasWireless: false },
    { name: 'recentTolino', hasCable: true, hasWireless: false },
    { name: 'others', hasCable: false, hasWireless: false },
] as const;

/** For display only: the server decides whether an eReader is eligible. */
const WIRELESS_MODELS = [
    'Clara HD, Clara 2E, Clara BW, Clara Colour',
    'Libra H2O, Libra 2, Libra Colour',
    'Elipsa, Elipsa 2E',
    'Forma, Nia, Sage',
    'Aura Edition 2 (v2), Aura H2O Edition 2 (v2)',
];

function renderElement(tagName: string, text: string, attributes = ''): string {
    const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    return `<${tagName}${attributes}>${escapedText}</${tagName}>`;
}

function renderSection(title: string, ...paragraphs: string[]): string {
    return renderElement('h2', title) + paragraphs.map((text) => renderElement('p', text)).join('');
}

/** Returns unstyled HTML, which the app's WebView and the desktop site each wrap in a page. */
export function renderCompatibilityBody(language: Language): string {
    const t = createI18n(language).getFixedT(language, null, 'compatibility');
    const renderSupport = (isSupported: boolean) =>
        isSupported
            ? `<td>${renderElement('strong', t('table.yes'))}</td>`
            : renderElement('td', t('table.no'));
    const headerCells = [t('table.eReader'), t('table.cableAndFile'), t('table.wireless')].map(
        (text) => renderElement('th', text, ' scope="col"'),
    );
    const rows = EREADER_GROUPS.map(({ name, hasCable, hasWireless }) => {
        const nameCell = renderElement('th', t(`table.${name}`), ' scope="row"');
        return `<tr>${nameCell}${renderSupport(hasCable)}${renderSupport(hasWireless)}</tr>`;
    });

    return [
        renderElement('h1', t('title')),
        renderElement('p', t('introduction')),
        `<table><thead><tr>${headerCells.join('')}</tr></thead>`,
        `<tbody>${rows.join('')}</tbody></table>`,
        renderSection(t('cable.title'), t('cable.models'), t('cable.needs')),
        renderSection(t('file.title'), t('file.needs')),
        renderSection(t('wireless.title'), t('wireless.needs')),
        `<ul>${WIRELESS_MODELS.map((models) => renderElement('li', models)).join('')}</ul>`,
        renderElement('p', t('wireless.check')),
        renderSection(t('firmware.title'), t('firmware.steps')),
        renderSection(t('content.title'), t('content.included'), t('content.excluded')),
        renderSection(
            t('tested.title'),
            t('tested.data'),
            t('tested.models'),
            t('tested.hardware'),
        ),
        `<p>${renderElement('small', t('trademarks'))}</p>`,
    ].join('\n');
}
