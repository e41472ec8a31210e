import { act, renderHook } from '@testing-library/react-native';

import { useAppearanceStore } from '@/theme/appearance-store';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

const MIN_TEXT_CONTRAST = 4.5;

function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A translucent `background` is blended over `backdrop`. */
function getContrast(foreground, background, backdrop = background) {
  const backgroundChannels = parseColor(background);
  const alpha = backgroundChannels[3] ?? 1;
  const blended = parseColor(backdrop).map(
    (value, index) => value * (1 - alpha) + backgroundChannels[index] * alpha,
  );
  const luminances = [parseColor(foreground), blended].map((channels) => getLuminance(channels) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries({ light: LIGHT_THEME, dark: DARK_THEME }))(
  '%s theme',
  (_name, { colors, accents }) => {
    const surfacePairs = ['text', 'mutedText', 'brandText', 'dangerText', 'warningText'].flatMap(
      (foreground) => ['page', 'card', 'surface', 'input'].map((background) => [foreground, background]),
    );

    test.each([
      ...surfacePairs,
      ['mutedText', 'fill'],
      ['brandText', 'brandTint'],
      ['dangerText', 'dangerTint'],
      ['warningText', 'warningTint'],
      ['onSolid', 'brand'],
      ['onSolid', 'danger'],
    ])('%s is readable on %s', (foreground, background) => {
      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test.each(Object.entries(accents))('%s text is readable on its tint', (_accent, { text, tint }) => {
      expect(getContrast(text, tint, colors.card)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  },
);

test('a chosen appearance overrides the system’s', async () => {
  const { result } = renderHook(useTheme);

  await act(async () => useAppearanceStore.getState().setAppearance('dark'));

  expect(result.current).toBe(DARK_THEME);
});
