import { createFormatters } from './formatters';

const afternoon = new Date(2027, 0, 10, 14, 5);

test.each([
    ['en-US', '2:05\u00A0PM'],
    ['zh-Hant-TW', '下\u2060午\u20602:05'],
])('a time in %s has no line break opportunity', (locale, expectedText) => {
    const { formatTime } = createFormatters({ locale, uses24HourClock: false });

    expect(formatTime(afternoon)).toBe(expectedText);
});

test("the system's 24-hour setting overrides the locale", () => {
    const { formatTime } = createFormatters({ locale: 'en-US', uses24HourClock: true });

    expect(formatTime(afternoon)).toBe('14:05');
});
