import { createI18n, resolveLanguage } from '.';
import { english } from './resources/en';
import { traditionalChinese } from './resources/zh-Hant';

function listEntries(resource: object, prefix = ''): [string, string][] {
    return Object.entries(resource).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[prefix + key, value]]
            : listEntries(value, `${prefix}${key}.`),
    );
}

function getPlaceholdersByKey(resource: object) {
    return Object.fromEntries(
        listEntries(resource).map(([key, text]) => [key, text.match(/{{[^}]+}}/g)?.sort() ?? []]),
    );
}

// Hermes lacks Intl.PluralRules, so i18next also looks up `_one` keys in Chinese.
test('Traditional Chinese has every English key with the same placeholders', () => {
    expect(getPlaceholdersByKey(traditionalChinese)).toEqual(getPlaceholdersByKey(english));
});

test.each([
    [['zh-Hant-TW'], 'zh-Hant'],
    [['zh-HK'], 'zh-Hant'],
    [['zh-Hans-CN'], 'en'],
    [['de-DE', 'zh-TW'], 'zh-Hant'],
    [['en-GB', 'zh-TW'], 'en'],
    [[], 'en'],
])('resolves %j to %s', (languageTags, expectedLanguage) => {
    expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});

test('formats a count with a plural form and digit grouping', () => {
    expect(createI18n('en').t('common.noteCount', { count: 1200 })).toBe('1,200 notes');
});
