const FIRST_YEAR = 1980;
/** More than the 32 entries of the cache. */
const YEAR_COUNT = 50;

/**
 * Makes `Date` follow a change of the device's time zone. Hermes caches UTC offsets for the life of
 * the process (`lib/VM/JSLib/DateCache.cpp`), and React Native never resets that cache. Reading the
 * offsets of distant dates evicts every entry.
 */
export function clearTimeZoneCache(): void {
    for (let year = FIRST_YEAR; year < FIRST_YEAR + YEAR_COUNT; year++) {
        new Date(Date.UTC(year, 0)).getTimezoneOffset();
    }
}
