import { de } from './de';
import { en } from './en';
import { es } from './es';
import { resolveLanguageTag } from './i18n';
import { ja } from './ja';

function listPlaceholders(node) {
  if (typeof node === 'string') return [...new Set(node.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, listPlaceholders(child)]),
  );
}

test.each(Object.entries({ ja, es, de }))(
  '%s has the placeholders of the English text',
  (_, translation) => {
    expect(listPlaceholders(translation)).toEqual(listPlaceholders(en));
  },
);

test.each([
  { locale: 'system', deviceTags: ['fr-CH', 'de-CH'], expectedTag: 'de-CH' },
  { locale: 'system', deviceTags: ['ko-KR'], expectedTag: 'en' },
  { locale: 'es', deviceTags: ['en-US', 'es-MX'], expectedTag: 'es-MX' },
  { locale: 'ja', deviceTags: ['en-US'], expectedTag: 'ja' },
])(
  'locale $locale on a device with $deviceTags resolves to $expectedTag',
  ({ locale, deviceTags, expectedTag }) => {
    expect(resolveLanguageTag(locale, deviceTags)).toBe(expectedTag);
  },
);
