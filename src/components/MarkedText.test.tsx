import { isRightToLeft } from './MarkedText';

test.each([
    ['أعد قراءتها', true],
    ['1. “שלום”', true],
    ['The word كتاب means book.', false],
    ['書頁', false],
    ['', false],
])('isRightToLeft(%j) is %s', (text, expected) => {
    expect(isRightToLeft(text)).toBe(expected);
});
