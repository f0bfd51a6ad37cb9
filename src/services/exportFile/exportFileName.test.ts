import { createExportFileName } from './exportFileName';

const time = new Date(2027, 0, 10, 12).getTime();

it.each([
    ['Salt', 'Salt 2027-01-10.md'],
    ['Either/Or: a "fragment"?', 'Either Or a fragment 2027-01-10.md'],
    ['../../secret', 'secret 2027-01-10.md'],
    ['???', 'Linekept 2027-01-10.md'],
    ['紅樓夢', '紅樓夢 2027-01-10.md'],
])('names the export of %p', (subject, expectedName) => {
    expect(createExportFileName(subject, time, 'markdown')).toBe(expectedName);
});

it('shortens a long subject between code points, to at most 255 bytes', () => {
    const name = createExportFileName('📚'.repeat(200), time, 'json');

    expect(name).toMatch(/^(📚)+ 2027-01-10\.json$/u);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
