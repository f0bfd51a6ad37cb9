import { formatLink, parseLink } from './links';

test.each([
    ['linekept://note/abc', { kind: 'note', noteId: 'abc' }],
    ['linekept:///note/abc/?from=widget', { kind: 'note', noteId: 'abc' }],
    ['linekept://review/abc', { kind: 'review', noteId: 'abc' }],
    ['linekept://paywall', { kind: 'paywall' }],
    ['linekept://home', { kind: 'home' }],
    ['linekept://note/', null],
    ['linekept://sign-in?code=1', null],
    ['https://example.test/note/abc', null],
])('parses %s', (url, expectedLink) => {
    expect(parseLink(url)).toEqual(expectedLink);
});

test('formats a note link', () => {
    expect(formatLink({ kind: 'note', noteId: 'abc' })).toBe('linekept://note/abc');
});
