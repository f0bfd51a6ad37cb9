/** CJK characters and emoji: two columns wide, and a line can break before each. */
const WIDE_CHARACTER = /[\u2E80-\uD7AF\uF900-\uFAFF\uFF00-\uFF60\u{10000}-\u{10FFFF}]/u;
const TRAILING_SEPARATORS = /(?:[\s,;:.，、；：。—–-]|\u200D)+$/;

/** Joins the lines of `text`, and cuts it at a word with an ellipsis past `maxColumnCount`. */
export function truncateText(text: string, maxColumnCount: number): string {
    const line = text.replace(/\s+/g, ' ').trim();
    let columnCount = 0;
    let index = 0;
    let breakIndex = 0;
    for (const character of line) {
        const isWide = WIDE_CHARACTER.test(character);
        if (isWide || character === ' ') breakIndex = index;
        columnCount += isWide ? 2 : 1;
        if (columnCount > maxColumnCount) {
            // A word that fills half of the limit, as in a script without spaces, is cut inside.
            const endIndex = breakIndex > index / 2 ? breakIndex : index;
            return `${line.slice(0, endIndex).replace(TRAILING_SEPARATORS, '')}…`;
        }
        index += character.length;
    }
    return line;
}
