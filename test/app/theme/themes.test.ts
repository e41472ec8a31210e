import { act, renderHook } from '@testing-library/react-native';
import { cross, min, range } from 'd3-array';

import { getStepColors } from '@/dashboard/charts/heat/heat-scale';
import { useAppearanceStore } from '@/theme/appearance-store';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';
import { useChosenTheme } from '@/theme/use-theme';

const MIN_TEXT_CONTRAST = 4.5;
/** In Oklab, where 0.02 is just noticeable. */
const MIN_COLOR_DISTANCE = 0.08;
/** Machado, Oliveira and Fernandes (2009), at full severity, in linear RGB. */
const VISION_MATRICES = {
  'normal vision': [1, 0, 0, 0, 1, 0, 0, 0, 1],
  protanopia: [0.152, 1.053, -0.205, 0.115, 0.786, 0.099, -0.004, -0.048, 1.052],
  deuteranopia: [0.367, 0.861, -0.228, 0.28, 0.673, 0.047, -0.012, 0.043, 0.969],
  tritanopia: [1.256, -0.077, -0.179, -0.078, 0.931, 0.148, 0.005, 0.691, 0.304],
};
const RGB_TO_LMS = [0.4122, 0.5363, 0.0514, 0.2119, 0.6807, 0.1074, 0.0883, 0.2817, 0.63];
const LMS_TO_OKLAB = [0.2105, 0.7936, -0.0041, 1.978, -2.4286, 0.4506, 0.0259, 0.7828, -0.8087];

function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function toLinear(value) {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function applyMatrix(matrix, [x, y, z]) {
  return [0, 3, 6].map((start) => matrix[start] * x + matrix[start + 1] * y + matrix[start + 2] * z);
}

function toOklab(hexColor, visionMatrix) {
  const seen = applyMatrix(visionMatrix, parseColor(hexColor).map(toLinear)).map((value) =>
    Math.min(Math.max(value, 0), 1),
  );
  return applyMatrix(LMS_TO_OKLAB, applyMatrix(RGB_TO_LMS, seen).map(Math.cbrt));
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map(toLinear);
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

describe.each(Object.entries({ light: LIGHT_THEME, dark: DARK_THEME }))('%s theme', (_name, theme) => {
  const { colors, accents, series } = theme;
  const surfacePairs = ['text', 'mutedText', 'brandText', 'dangerText', 'warningText'].flatMap((foreground) =>
    ['page', 'card', 'surface', 'input'].map((background) => [foreground, background]),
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

  test.each(range(-7, 8))('a number is readable on step %i of a heat map', (step) => {
    const { text, fill } = getStepColors(step, theme);
    expect(getContrast(text, fill, colors.card)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(VISION_MATRICES))(
    'the series and Other are distinct with %s',
    (_vision, matrix) => {
      const points = [...series, colors.chartMuted].map((color) => toOklab(color, matrix));
      const distances = cross(points, points, (first, second) =>
        first === second ? Infinity : Math.hypot(...first.map((value, axis) => value - second[axis])),
      );
      expect(min(distances)).toBeGreaterThanOrEqual(MIN_COLOR_DISTANCE);
    },
  );
});

test('a chosen appearance overrides the system’s', async () => {
  const { result } = renderHook(useChosenTheme);

  await act(async () => useAppearanceStore.getState().setAppearance('dark'));

  expect(result.current).toBe(DARK_THEME);
});
