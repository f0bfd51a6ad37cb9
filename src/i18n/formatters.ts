export type Formatters = ReturnType<typeof createFormatters>;

interface FormatterOptions {
    locale: string;
    /** The system's clock setting; null follows `locale`. */
    uses24HourClock: boolean | null;
}

const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** Keeps `text` on one line, which would otherwise break at a space or beside a Chinese character. */
function preventLineBreaks(text: string): string {
    return text
        .replace(/\s/g, NO_BREAK_SPACE)
        .replace(/[\u4E00-\u9FFF](?=.)|.(?=[\u4E00-\u9FFF])/g, `$&${WORD_JOINER}`);
}

export function createFormatters({ locale, uses24HourClock }: FormatterOptions) {
    // Built per call: an Intl.DateTimeFormat keeps the time zone in which it was constructed.
    const createDateFormatter = (options: Intl.DateTimeFormatOptions) => (time: number | Date) =>
        preventLineBreaks(new Date(time).toLocaleString(locale, options));
    const numberFormat = new Intl.NumberFormat(locale);
    const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? 'h23' : 'h12';
    return {
        locale,
        formatNumber: (value: number) => numberFormat.format(value),
        /** Dec 12, 2026 */
        formatDate: createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' }),
        /** Dec 12 */
        formatMonthAndDay: createDateFormatter({ month: 'short', day: 'numeric' }),
        /** Sunday, January 10; long enough that it may need to wrap. */
        formatWeekdayAndDate: (time: number) =>
            new Date(time).toLocaleString(locale, {
                weekday: 'long',
                month: 'long',
                day: 'numeric',
            }),
        /** 8:00 AM or 08:00 */
        formatTime: createDateFormatter({ hour: 'numeric', minute: '2-digit', hourCycle }),
    };
}

/** Joins the non-empty parts of a line of metadata. */
export function joinDetails(...parts: (string | null | false | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}
