/** Han, kana and Hangul: scripts in which every character is indexed as its own token. */
const CJK_CHARACTER =
    '[\\u3005-\\u3007\\u3041-\\u30ff\\u31f0-\\u31ff\\u3400-\\u9fff\\uac00-\\ud7a3\\uf900-\\ufaff\\u{20000}-\\u{323af}]';

const CJK_TOKEN = new RegExp(`^${CJK_CHARACTER}$`, 'u');
const CJK_RUNS = new RegExp(`${CJK_CHARACTER}+`, 'gu');
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/u;

/** Accents, the soft hyphen, zero-width joiners and variation selectors. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\ufe00-\ufe0f]|[\u00ad\u200c\u200d\u2060]/g;

/** Letters that NFKD does not decompose. */
const FOLDED_LETTERS: Record<string, string> = {
    ß: 'ss',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    æ: 'ae',
    œ: 'oe',
    ς: 'σ',
};

/** Currency signs and emoji. SQLite's tokenizer takes those added after Unicode 6.1 for letters. */
const RECENT_SYMBOLS = '\\u20a0-\\u20cf\\u2b00-\\u2bff\\u{1f000}-\\u{1faff}';

const REPLACED_CHARACTERS = new RegExp(
    `[${Object.keys(FOLDED_LETTERS).join('')}${RECENT_SYMBOLS}]`,
    'gu',
);

/** ASCII, common punctuation, and the accented Latin letters that the tokenizer folds by itself. */
const SIMPLE_TEXT = /^[\t\n\r -~\u00a0¡«»¿À-ÅÇ-ÏÑ-ÖÙ-Ýà-åç-ïñ-öù-ý\u2010-\u2016\u2018-\u2026]*$/;

/** Removes case and accents, and puts spaces around each CJK character, in texts and queries. */
export function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_CHARACTERS, '')
        .normalize('NFC')
        .replace(REPLACED_CHARACTERS, (character) => FOLDED_LETTERS[character] ?? ' ')
        .replace(CJK_RUNS, (run) => ` ${[...run].join(' ')} `);
}

export function splitTokens(foldedText: string): string[] {
    return foldedText.split(SEPARATORS).filter((token) => token !== '');
}

export function isCjkToken(token: string): boolean {
    return CJK_TOKEN.test(token);
}

/** Returns the tokens of `text`, separated by single spaces. */
export function normalizeText(text: string): string {
    return splitTokens(foldText(text)).join(' ');
}

/** False when SQLite's tokenizer reads the same tokens from `text` as from `foldText(text)`. */
export function needsFolding(text: string): boolean {
    return !SIMPLE_TEXT.test(text);
}

/** Returns one normalized phrase for each typed word that contains a letter or a digit. */
export function parseQueryPhrases(queryText: string): string[] {
    const phrases = queryText.split(/\s+/).map(normalizeText);
    return [...new Set(phrases)].filter((phrase) => phrase !== '');
}
