export type Formatters = ReturnType<typeof createFormatters>;

interface FormatterOptions {
    locale: string;
    /** The system's clock setting; null follows `locale`. */
    uses24HourClock: boolean | null;
}

export function createFormatters({ locale, uses24HourClock }: FormatterOptions) {
    // Built per call: an Intl.DateTimeFormat keeps the time zone in which it was constructed.
    const formatWith = (options: Intl.DateTimeFormatOptions) => (time: number | Date) =>
        new Date(time).toLocaleString(locale, options);
    const numberFormat = new Intl.NumberFormat(locale);
    const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? 'h23' : 'h12';
    return {
        locale,
        formatNumber: (value: number) => numberFormat.format(value),
        /** Dec 12, 2026 */
        formatDate: formatWith({ year: 'numeric', month: 'short', day: 'numeric' }),
        /** Dec 12 */
        formatMonthAndDay: formatWith({ month: 'short', day: 'numeric' }),
        /** Sunday, January 10 */
        formatWeekdayAndDate: formatWith({ weekday: 'long', month: 'long', day: 'numeric' }),
        /** 8:00 AM or 08:00 */
        formatTime: formatWith({ hour: 'numeric', minute: '2-digit', hourCycle }),
    };
}

/** Joins the non-empty parts of a line of metadata. */
export function joinDetails(...parts: (string | null | false | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}
