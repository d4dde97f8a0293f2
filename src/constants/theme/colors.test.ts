import { incidentClassColors, MARK_COLORS, type ColorName } from './colors';
import { getContrastRatio, getReadableTextColor } from './contrast';
import { themes } from './ThemeProvider';

const MINIMUM_TEXT_CONTRAST = 4.5;
const MINIMUM_OUTLINE_CONTRAST = 3;

const STATUS_COLORS = ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'] as const;
const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...STATUS_COLORS.flatMap((name): [ColorName, ColorName][] => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ['text', 'raised'],
  ['accent', 'accentTint'],
  ['onAccent', 'accent'],
  ['onFill', 'alarm'],
  ['onFill', 'testAlarm'],
  ['onFill', 'go'],
];

function expectReadable(text: string, background: string) {
  expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
}

test('black on white has the maximum contrast of 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([themes.light, themes.dark])('$scheme scheme', ({ colors, tones, avatarColors }) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (text, background) => {
    expectReadable(colors[text], colors[background]);
  });

  test.each(Object.entries(tones))('the %s tone is readable', (_name, tone) => {
    expectReadable(tone.text, tone.background);
  });

  test.each(avatarColors)('initials are readable on %s', (background) => {
    expectReadable(colors.text, background);
  });

  test('input outlines are visible on the background', () => {
    expect(getContrastRatio(colors.border, colors.background)).toBeGreaterThanOrEqual(
      MINIMUM_OUTLINE_CONTRAST,
    );
  });
});

test.each(Object.entries(incidentClassColors))('the %s tile is readable', (_name, tile) => {
  expectReadable(tile.text, tile.background);
});

test.each([...MARK_COLORS, '#777777', '#FFFF00'])('a mark colored %s is readable', (color) => {
  expectReadable(getReadableTextColor(color), color);
});
