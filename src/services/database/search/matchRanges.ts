import type { TextRange } from '@/types/query';

import { foldText, parseQueryPhrases, splitTokens } from './normalizeText';

/** One character with what normalization composes into it: marks, jamo and half-width voicing. */
const CHARACTER_CLUSTERS = /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

/** A passage can hold 1 MB, which takes seconds to map. An excerpt looks no further than this. */
const MAX_MATCH_OFFSET = 10_000;
/** More than a list row shows. */
export const MAX_EXCERPT_LENGTH = 1_000;

/** Grows with the distinct characters that were shown, which are a few thousand at most. */
const outputByCluster = new Map<string, string>();

interface MappedText {
    /** The normalized text, with a space before each token. */
    normalizedText: string;
    /** For each code unit of `normalizedText`, the part of the original text that produced it. */
    sourceRanges: TextRange[];
}

function mapNormalizedText(text: string): MappedText {
    let normalizedText = ' ';
    let endsWithSpace = true;
    let start = 0;
    const sourceRanges: TextRange[] = [{ start: 0, end: 0 }];

    for (const cluster of text.match(CHARACTER_CLUSTERS) ?? []) {
        const range = { start, end: start + cluster.length };
        const output = outputByCluster.get(cluster) ?? normalizeCluster(cluster);
        for (let index = 0; index < output.length; index += 1) {
            if (endsWithSpace && output[index] === ' ') continue;
            endsWithSpace = output[index] === ' ';
            normalizedText += output[index];
            sourceRanges.push(range);
        }
        start = range.end;
    }
    return { normalizedText, sourceRanges };
}

/** Unlike `normalizeText`, keeps a separator at either end as a space. Caches its result. */
function normalizeCluster(cluster: string): string {
    const output = splitTokens(`x${foldText(cluster)}x`)
        .join(' ')
        .slice(1, -1);
    outputByCluster.set(cluster, output);
    return output;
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

/**
 * Returns a part of `text` that starts about `contextLength` characters before the first match, or
 * at the start of `text` when that is at most twice as far.
 */
export function createExcerpt(text: string, queryText: string, contextLength: number): string {
    const [firstMatch] = findMatchRanges(text.slice(0, MAX_MATCH_OFFSET), queryText);
    if (!firstMatch || firstMatch.start <= 2 * contextLength) {
        return text.slice(0, MAX_EXCERPT_LENGTH);
    }
    const context = Array.from(text.slice(0, firstMatch.start)).slice(-contextLength).join('');
    // Text without spaces, such as Chinese, can start at any character.
    const wholeWords = context.replace(/^\S*\s+/, '');
    return `…${wholeWords}${text.slice(firstMatch.start)}`.slice(0, MAX_EXCERPT_LENGTH);
}
