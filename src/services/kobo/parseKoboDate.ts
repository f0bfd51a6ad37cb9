const DATE_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:\.(\d{1,3})\d*)?(Z|[+-]\d\d:\d\d)?$/;
const MAX_TIME = Date.UTC(9999, 11, 31);

/**
 * Returns UTC milliseconds, or 0 when `text` is not a date after the Unix epoch. A value without a
 * zone is UTC, whereas `Date.parse` would read it as local time.
 */
export function parseKoboDate(text: string): number {
    const match = DATE_TIME.exec(text);
    if (!match) return 0;
    const milliseconds = (match[3] ?? '').padEnd(3, '0');
    const time = Date.parse(`${match[1]}T${match[2]}.${milliseconds}${match[4] ?? 'Z'}`);
    return time > 0 && time <= MAX_TIME ? time : 0;
}
