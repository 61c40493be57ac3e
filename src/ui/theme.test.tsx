import { Color } from 'three';

import { DARK_THEME, LIGHT_THEME, PLATE_COLORS } from './theme';

/** The relative luminance of WCAG 2. `Color` converts sRGB to linear components. */
function computeLuminance(hexColor) {
  const { r, g, b } = new Color(hexColor);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TOKEN_PAIRS = [
  ...['text', 'muted', 'accent', 'errorText', 'successText'].flatMap((text) => [
    [text, 'background'],
    [text, 'card'],
  ]),
  ['muted', 'border'],
  ['text', 'selected'],
  ['accent', 'accentTint'],
  ['errorText', 'errorTint'],
  ['muted', 'errorTint'],
  ['successText', 'successTint'],
];

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('text in the %s theme has a contrast of 4.5 on its surfaces', (_, theme) => {
  expect(
    TOKEN_PAIRS.filter(([text, surface]) => computeContrast(theme[text], theme[surface]) < 4.5),
  ).toEqual([]);
});

test.each(Object.entries(PLATE_COLORS))(
  'lettering on a %s plate has a contrast of 4.5',
  (_, { symbol, highlight, base }) => {
    expect(
      Math.min(computeContrast(symbol, highlight), computeContrast(symbol, base)),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
