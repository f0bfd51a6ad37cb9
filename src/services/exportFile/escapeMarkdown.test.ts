import * as fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { escapeParagraphs, escapeSingleLine } from './escapeMarkdown';

const markdownIt = new MarkdownIt({ html: true });
const { escapeHtml } = markdownIt.utils;

const SYNTAX_FRAGMENTS = [
    ...'\\`*_[]()<>#|~$^&=%+-:.!; \n\t',
    ...[
        '```',
        '---',
        '===',
        '1.',
        '2)',
        '    ',
        '\n\n',
        '\r\n',
        '<b>',
        '&amp;',
        '&#35;',
        ':-:',
        'a',
        '字',
    ],
];
const syntaxText = fc
    .array(fc.constantFrom(...SYNTAX_FRAGMENTS), { maxLength: 12, size: 'max' })
    .map((fragments) => fragments.join('').trim())
    .filter(Boolean);

it('renders any text as paragraphs of the same characters', () => {
    const property = fc.property(syntaxText, (text) => {
        const trimmedText = text.replace(/[ \t\r]*\n[ \t]*/g, '\n');
        const paragraphs = escapeHtml(trimmedText).split(/\n{2,}/);
        const expectedHtml = paragraphs
            .map((paragraph) => `<p>${paragraph.replaceAll('\n', '<br>\n')}</p>\n`)
            .join('');

        expect(markdownIt.render(escapeParagraphs(text).join('\n'))).toBe(expectedHtml);
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
});

it('renders any text as one heading of the same characters', () => {
    const property = fc.property(syntaxText, (text) => {
        const expectedHtml = `<h1>${escapeHtml(text.replace(/\r?\n/g, ' '))}</h1>\n`;

        expect(markdownIt.render(`# ${escapeSingleLine(text)}`)).toBe(expectedHtml);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
});

it.each([
    ['[[link]]', '\\[\\[link\\]\\]'],
    ['a #tag', 'a \\#tag'],
    ['a ==mark==', 'a \\=\\=mark\\=\\='],
    ['%%comment%%', '\\%\\%comment\\%\\%'],
    ['$5 or $6', '\\$5 or \\$6'],
    ['end ^block', 'end \\^block'],
])('escapes the Obsidian syntax %s', (text, expectedText) => {
    expect(escapeSingleLine(text)).toBe(expectedText);
});

it('leaves ordinary punctuation readable', () => {
    const text = '3.5% (or so) - “salt & pepper”, x = 1: yes!';

    expect(escapeSingleLine(text)).toBe(text);
});
