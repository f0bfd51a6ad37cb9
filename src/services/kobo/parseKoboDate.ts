const DATE_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:\.(\d{1,3})\d*)?(Z|[+-]\d\d:\d\d)?$/;
const MAX_TIME = Date.UTC(9999, 11, 31);

/**
 * Returns UTC milliseconds, or 0 when `text` is not a date after the Unix epoch. A value without a
 * zone is UTC, whereas `Date.parse` would read it as local time.
 */
export function parseKoboDate(text: string): number {
    const time = parseUsualFormat(text) || parseAnyFormat(text);
    return time > 0 && time <= MAX_TIME ? time : 0;
}

/** Covers nearly every row without a regular expression, which is slow where there is no JIT. */
function parseUsualFormat(text: string): number {
    if (text[10] !== 'T') return Number.NaN;
    if (text.length === 20 && text[19] === 'Z') return Date.parse(text);
    return text.length === 23 && text[19] === '.' ? Date.parse(`${text}Z`) : Number.NaN;
}

function parseAnyFormat(text: string): number {
    const match = DATE_TIME.exec(text);
    if (!match) return Number.NaN;
    const milliseconds = (match[3] ?? '').padEnd(3, '0');
    return Date.parse(`${match[1]}T${match[2]}.${milliseconds}${match[4] ?? 'Z'}`);
}
