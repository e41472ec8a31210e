import { LANGUAGES } from '@core/common/languages';
import { createNumberFormatters } from '@core/wording/number-format';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const english = createNumberFormatters('en');
const german = createNumberFormatters('de');
const DOLLARS = { style: 'currency', currency: 'USD' };
const EUROS = { style: 'currency', currency: 'EUR' };
const PERCENT = { style: 'percent' };

describe('formatValue', () => {
  test.each([
    [402118, DOLLARS, '$402,118'],
    [12.5, DOLLARS, '$12.50'],
    [0.1 + 0.2, undefined, '0.3'],
    [1234.5678, undefined, '1,234.57'],
    [0.000123456, undefined, '0.000123'],
    [-8.5, undefined, '−8.5'],
    [0.9123, PERCENT, '91.2%'],
    [0.00004, PERCENT, '0.004%'],
    [5, { style: 'number', decimals: 2 }, '5.00'],
    [1.5e-9, undefined, '1.5E-9'],
    [1.234e300, undefined, '1.23E300'],
  ])('writes %d with %j as %s', (value, format, expected) => {
    expect(english.formatValue(value, format)).toBe(expected);
  });

  test.each([null, NaN, Infinity])('writes %s as a dash', (value) => {
    expect(english.formatValue(value)).toBe('–');
  });

  test.each([-0, -0.001])('gives no sign to %d when it rounds to zero', (value) => {
    expect(english.formatValue(value, { style: 'number', decimals: 1 })).toBe('0.0');
  });
});

describe('formatCompact', () => {
  test.each([
    [4_012_345, DOLLARS, '$4.01M'],
    [400_000, undefined, '400k'],
    [1000, undefined, '1k'],
    [999.6, undefined, '1k'],
    [999_950, undefined, '1M'],
    [182.37, DOLLARS, '$182'],
    [12.34, DOLLARS, '$12.34'],
    [-9000, DOLLARS, '−$9k'],
    [2.5e12, undefined, '2.5T'],
    [1e15, undefined, '1E15'],
    [0, undefined, '0'],
  ])('writes %d with %j as %s', (value, format, expected) => {
    expect(english.formatCompact(value, format)).toBe(expected);
  });

  test('tells close values apart when given more digits', () => {
    expect(english.formatCompact(1_002_000, undefined, 4)).toBe('1.002M');
  });

  test('puts the suffix before a trailing currency sign', () => {
    expect(german.formatCompact(4_012_345, EUROS)).toBe('4,01\u00a0Mio.\u00a0€');
  });
});

test.each([
  [-93_000, '−$93k'],
  [0, '$0'],
])('formatCompact writes %d as %s', (value, expected) => {
  expect(english.formatCompact(value, DOLLARS)).toBe(expected);
});

test.each([
  [1234.56789, '1,234.56789'],
  [0.775070290534208, '0.7751'],
  [1234 + 1 / 3, '1,234.33'],
  [0.00001 / 3, '0.00000333'],
])('formatNumber writes %d as %s', (value, expected) => {
  expect(english.formatNumber(value)).toBe(expected);
});

test.each([
  [0, '0\u00a0B'],
  [1536, '1.5\u00a0kB'],
  [200 * 1024 ** 2, '200\u00a0MB'],
])('formatBytes writes %d as %s', (byteCount, expected) => {
  expect(english.formatBytes(byteCount)).toBe(expected);
});

describe('parseNumber', () => {
  test.each([
    ['en', '1,250', 1250],
    ['de', '1,250', 1.25],
    ['de', '1.204,50', 1204.5],
    ['en', ' −.5 ', -0.5],
    ['en', '-0', 0],
    ['en', '1 000', 1000],
  ])('in %s reads %j as %d', (language, text, expected) => {
    expect(createNumberFormatters(language).parseNumber(text)).toBe(expected);
  });

  test.each([
    ['en', '12,5', 12.5],
    ['de', '0.125', 0.125],
  ])('in %s takes the other decimal mark in %j, which cannot be grouping', (language, text, expected) => {
    expect(createNumberFormatters(language).parseNumber(text)).toBe(expected);
  });

  test.each(['', '-', '.', 'ten', '1.2.3', '1,23,4', '0x10', '1e999', '1.204,50'])('refuses %j', (text) => {
    expect(english.parseNumber(text)).toBeNull();
  });

  test.each(LANGUAGES)('in %s reads back any value of formatNumberInput', (language) => {
    const { parseNumber, formatNumberInput } = createNumberFormatters(language);
    fc.assert(
      fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), (value) => {
        expect(parseNumber(formatNumberInput(value))).toBe(value + 0);
      }),
      { seed: 1 },
    );
  });
});

describe('with the number formatter of iOS, which rounds ties to even', () => {
  function createIosFormatters() {
    class HalfEvenFormat extends Intl.NumberFormat {
      constructor(locale, options) {
        super(locale, { ...options, roundingMode: 'halfEven' });
      }
    }
    vi.stubGlobal('Intl', { NumberFormat: HalfEvenFormat });
    onTestFinished(() => vi.unstubAllGlobals());
    // Formats are cached by locale, so this one is used by no other test.
    return createNumberFormatters('en', 'en-US-x-ios');
  }

  test.each([
    [2.5, { style: 'number', decimals: 0 }, '3'],
    [-2.5, { style: 'number', decimals: 0 }, '−3'],
    [1.005, DOLLARS, '$1.01'],
    [10.125, DOLLARS, '$10.13'],
    [0.0625, PERCENT, '6.3%'],
  ])('%d with %j is still %s', (value, format, expected) => {
    expect(createIosFormatters().formatValue(value, format)).toBe(expected);
  });
});
