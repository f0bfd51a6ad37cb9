/**
 * Inline syntax of CommonMark and GitHub, and Obsidian's #tag, $math$, ^block, ==mark== and
 * %%comment%%. `&`, `=` and `%` are common in prose, so they are escaped only where they are syntax.
 */
const INLINE_SYNTAX = /[\\`*_[\]<#|~$^]|&(?=#?\w+;)|={2,}|%{2,}/g;

/** At the start of a line: a quote, list item, rule, heading underline or table delimiter. */
const BLOCK_SYNTAX = /^(?:[>+=:-]|(\d+)[.)](?!\S))/;

const LINE_BREAK = /\r\n?|[\n\u2028\u2029]/;

function escapeLine(line: string): string {
    // Indentation would start a code block.
    return line
        .trim()
        .replace(INLINE_SYNTAX, (syntax) => syntax.replace(/./g, '\\$&'))
        .replace(BLOCK_SYNTAX, (syntax, digits = '') => `${digits}\\${syntax.slice(-1)}`);
}

/** Escapes `text` for a heading or emphasis, which cannot span lines. */
export function escapeSingleLine(text: string): string {
    return escapeLine(text.split(LINE_BREAK).join(' '));
}

/** Escapes `text` as paragraphs that keep its line breaks, and returns their lines. */
export function escapeParagraphs(text: string): string[] {
    const lines = text.split(LINE_BREAK).map(escapeLine);
    // Two trailing spaces are a hard line break.
    return lines.map((line, index) => (line && lines[index + 1] ? `${line}  ` : line));
}
