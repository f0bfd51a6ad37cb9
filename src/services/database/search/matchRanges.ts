import type { TextRange } from '@/types/query';

import { foldText, parseQueryPhrases, splitTokens } from './normalizeText';

/** One character with what normalization composes into it: marks, jamo and half-width voicing. */
const CHARACTER_CLUSTERS = /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

/** Characters shown before the first match, and the offset up to which a text is shown whole. */
const EXCERPT_CONTEXT_LENGTH = 40;
const MAX_VISIBLE_MATCH_OFFSET = 80;

interface MappedText {
    /** The normalized text, with a space before each token. */
    normalizedText: string;
    /** For each code unit of `normalizedText`, the part of the original text that produced it. */
    sourceRanges: TextRange[];
}

function mapNormalizedText(text: string): MappedText {
    const outputByCluster = new Map<string, string>();
    const codeUnits = [' '];
    const sourceRanges: TextRange[] = [{ start: 0, end: 0 }];

    for (const { 0: cluster, index: start } of text.matchAll(CHARACTER_CLUSTERS)) {
        const output = outputByCluster.get(cluster) ?? normalizeCluster(cluster);
        outputByCluster.set(cluster, output);
        for (const codeUnit of output.split('')) {
            if (codeUnit !== ' ' || codeUnits.at(-1) !== ' ') {
                codeUnits.push(codeUnit);
                sourceRanges.push({ start, end: start + cluster.length });
            }
        }
    }
    return { normalizedText: codeUnits.join(''), sourceRanges };
}

/** Unlike `normalizeText`, keeps a separator at either end as a space. */
function normalizeCluster(cluster: string): string {
    return splitTokens(`x${foldText(cluster)}x`)
        .join(' ')
        .slice(1, -1);
}

/** Returns the parts of `text` that match a word of `queryText`, sorted and without overlaps. */
export function findMatchRanges(text: string, queryText: string): TextRange[] {
    const phrases = parseQueryPhrases(queryText);
    if (phrases.length === 0) {
        return [];
    }
    const { normalizedText, sourceRanges } = mapNormalizedText(text);
    const ranges: TextRange[] = [];
    for (const phrase of phrases) {
        let spaceIndex = normalizedText.indexOf(` ${phrase}`);
        while (spaceIndex >= 0) {
            const first = sourceRanges[spaceIndex + 1];
            const last = sourceRanges[spaceIndex + phrase.length];
            if (first && last) {
                ranges.push({ start: first.start, end: last.end });
            }
            spaceIndex = normalizedText.indexOf(` ${phrase}`, spaceIndex + 1);
        }
    }
    return mergeRanges(ranges);
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
    const mergedRanges: TextRange[] = [];
    for (const range of ranges.sort((left, right) => left.start - right.start)) {
        const previous = mergedRanges.at(-1);
        if (previous && range.start <= previous.end) {
            previous.end = Math.max(previous.end, range.end);
        } else {
            mergedRanges.push(range);
        }
    }
    return mergedRanges;
}

/** Shortens the start of `text` so that its first match is visible in a few lines. */
export function createExcerpt(text: string, queryText: string): string {
    const [firstMatch] = findMatchRanges(text, queryText);
    if (!firstMatch || firstMatch.start <= MAX_VISIBLE_MATCH_OFFSET) {
        return text;
    }
    const context = Array.from(text.slice(0, firstMatch.start))
        .slice(-EXCERPT_CONTEXT_LENGTH)
        .join('');
    // Text without spaces, such as Chinese, can start at any character.
    const wholeWords = context.replace(/^\S*\s+/, '');
    return `…${wholeWords}${text.slice(firstMatch.start)}`;
}
