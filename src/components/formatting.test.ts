import { createI18n } from '../i18n/i18n';
import { createFormatters, formatDuration } from './formatting';

function getFormatters(languageTag, units) {
  return createFormatters(createI18n(languageTag).t, languageTag, units);
}

test.each([
  ['en', 'kmh', 0.6, '60 cm'],
  ['en', 'kmh', 1.25, '1.25 m'],
  ['de', 'kmh', 1.25, '1,25 m'],
  ['en', 'mph', 0.28, '11 in'],
  ['en', 'mph', 0.61, '2 ft'],
  ['en', 'mph', 0.7, '2 ft 4 in'],
])('in %s with %s, %d m reads "%s"', (languageTag, units, lengthM, expectedText) => {
  expect(getFormatters(languageTag, units).formatLength(lengthM).replaceAll('\u00A0', ' ')).toBe(
    expectedText,
  );
});

test.each([
  [20, 'Straight'],
  [180, '½ left'],
  [-360, '1 right'],
  [450, '1¼ left'],
])('%d° of steering reads "%s"', (angleDeg, expectedText) => {
  expect(getFormatters('en', 'kmh').formatSteering(angleDeg)).toBe(expectedText);
});

test('40 km/h reads as 25 mph', () => {
  expect(getFormatters('en', 'mph').formatSpeed(40)).toBe('25');
});

test('a duration reads as minutes and whole seconds', () => {
  expect(formatDuration(65.9)).toBe('1:05');
});
