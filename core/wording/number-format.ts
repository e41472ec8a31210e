import { removeFloatResidue } from '../common/float-residue';
import type { Language } from '../common/languages';
import type { ValueFormat } from '../widgets/widgets';

import { roundHalfUp } from './round-half-up';

export const NO_VALUE = '–';
export const DEFAULT_CURRENCY = 'USD';

const MINUS_SIGN = '−';
const PLAIN_FORMAT: ValueFormat = { style: 'number' };
/** A double holds 15 exact decimal digits; any beyond them are residue. */
const EXACT_DIGIT_COUNT = 15;
const ROUNDED_DIGIT_COUNT = 3;
const MAX_FRACTION_DIGITS = 20;
/** A number with more decimal places than this was computed, not typed, and is shown rounded. */
export const MAX_TYPED_DECIMALS = 6;
/** Beyond two decimal places, a number shows at most this many significant digits and decimal places. */
const DETAIL_LIMITS = { digitCount: 6, currencyDigitCount: 4, decimalCount: 4 };
/** Magnitudes outside this range are written with an exponent. */
const MIN_PLAIN_MAGNITUDE = 1e-6;
const MAX_PLAIN_MAGNITUDE = 1e18;

/** Suffixes for 10³, 10⁶, 10⁹ and 10¹². Hermes has no `notation: 'compact'`. */
const COMPACT_SUFFIXES: Record<Language, string[]> = {
  en: ['k', 'M', 'B', 'T'],
  de: ['\u00a0Tsd.', '\u00a0Mio.', '\u00a0Mrd.', '\u00a0Bio.'],
  es: ['\u00a0mil', '\u00a0M', '\u00a0mil\u00a0M', '\u00a0B'],
};
const BYTE_UNITS = ['B', 'kB', 'MB', 'GB'];

const numberFormatCache = new Map<string, Intl.NumberFormat>();

function getNumberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = locale + JSON.stringify(options);
  const numberFormat = numberFormatCache.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormatCache.set(cacheKey, numberFormat);
  return numberFormat;
}

function roundToDigits(value: number, digitCount: number): number {
  return Number(value.toPrecision(digitCount));
}

/** The decimal places needed to show `digitCount` significant digits of `magnitude`. */
function countDecimals(magnitude: number, digitCount: number): number {
  if (magnitude === 0) return 0;
  const decimals = digitCount - 1 - Math.floor(Math.log10(magnitude));
  return Math.min(Math.max(decimals, 0), MAX_FRACTION_DIGITS);
}

function needsExponent(magnitude: number): boolean {
  return magnitude !== 0 && (magnitude < MIN_PLAIN_MAGNITUDE || magnitude >= MAX_PLAIN_MAGNITUDE);
}

interface DecimalRange {
  min: number;
  max: number;
}

export interface NumberFormat extends ValueFormat {
  /** The decimal places at which the value is exact. Without `decimals`, they are shown as far as they are readable. */
  exactDecimals?: number;
}

/** At least two decimal places and three significant digits. */
function countRoundedDecimals(magnitude: number): number {
  return Math.max(2, countDecimals(magnitude, ROUNDED_DIGIT_COUNT));
}

/** Enough for a rate of 1.0842 or a price of $3.459, but not for $83,829.3188. */
function countReadableDecimals(magnitude: number, { style }: ValueFormat): number {
  const digitCount = style === 'currency' ? DETAIL_LIMITS.currencyDigitCount : DETAIL_LIMITS.digitCount;
  const decimals = Math.min(countDecimals(magnitude, digitCount), DETAIL_LIMITS.decimalCount);
  return Math.max(decimals, countRoundedDecimals(magnitude));
}

function getExactDecimals(magnitude: number, format: NumberFormat): DecimalRange {
  const { style, decimals, exactDecimals } = format;
  if (decimals !== undefined) return { min: decimals, max: decimals };
  if (style === 'percent') return { min: 0, max: Math.max(1, countDecimals(magnitude * 100, 2)) };
  if (exactDecimals) {
    const min = style === 'currency' ? 2 : Math.min(exactDecimals, 2);
    return { min, max: Math.max(min, Math.min(exactDecimals, countReadableDecimals(magnitude, format))) };
  }
  const max = countRoundedDecimals(magnitude);
  const hasCents = style === 'currency' && !Number.isInteger(Number(magnitude.toFixed(max)));
  return { min: hasCents ? 2 : 0, max };
}

function getStyleOptions({ style, currency }: ValueFormat): Intl.NumberFormatOptions {
  if (style === 'percent') return { style };
  return style === 'currency' ? { style, currency: currency ?? DEFAULT_CURRENCY } : {};
}

/** Adds the sign to the formatted magnitude, unless the digits shown are all zero. */
function formatWithSign(value: number | null, formatMagnitude: (magnitude: number) => string): string {
  if (value === null || !Number.isFinite(value)) return NO_VALUE;
  const text = formatMagnitude(Math.abs(value));
  if (!/[1-9]/.test(text)) return text;
  return value < 0 ? MINUS_SIGN + text : text;
}

/** `locale` is a regional variant of `language`, such as de-CH. */
export function createNumberFormatters(language: Language, locale: string = language) {
  const decimalMark = getNumberFormat(locale, {}).format(0.5).charAt(1);

  function formatDigits(magnitude: number, format: ValueFormat, decimals: DecimalRange, suffix = ''): string {
    const rounded = roundHalfUp(magnitude, format.style === 'percent' ? decimals.max + 2 : decimals.max);
    const text = getNumberFormat(locale, {
      ...getStyleOptions(format),
      minimumFractionDigits: decimals.min,
      maximumFractionDigits: decimals.max,
    }).format(rounded);
    // The suffix follows the last digit, before any trailing currency sign.
    return text.replace(/\d(?=\D*$)/, (lastDigit) => lastDigit + suffix);
  }

  function formatWithExponent(magnitude: number, format: ValueFormat): string {
    const scale = format.style === 'percent' ? 100 : 1;
    const [mantissa, exponent] = (magnitude * scale).toExponential(2).split('e');
    return formatDigits(Number(mantissa) / scale, format, { min: 0, max: 2 }, `E${Number(exponent)}`);
  }

  function formatExactMagnitude(magnitude: number, format: NumberFormat): string {
    if (format.decimals === undefined && needsExponent(magnitude))
      return formatWithExponent(magnitude, format);
    return formatDigits(magnitude, format, getExactDecimals(magnitude, format));
  }

  function formatCompactMagnitude(
    magnitude: number,
    format: ValueFormat,
    digitCount = ROUNDED_DIGIT_COUNT,
  ): string {
    if (format.style === 'percent') return formatExactMagnitude(magnitude, format);
    const rounded = roundToDigits(magnitude, digitCount);
    if (rounded < 1000) {
      // Rounding $12.34 to three digits would print $12.30.
      const keepsDecimals = format.decimals !== undefined || (format.style === 'currency' && rounded < 100);
      return formatExactMagnitude(keepsDecimals ? magnitude : rounded, format);
    }
    const power = Math.floor(Math.log10(rounded) / 3);
    const suffix = COMPACT_SUFFIXES[language][power - 1];
    if (suffix === undefined) return formatWithExponent(magnitude, format);
    return formatDigits(rounded / 1000 ** power, format, { min: 0, max: digitCount - 1 }, suffix);
  }

  function formatStoredMagnitude(magnitude: number): string {
    if (needsExponent(magnitude)) return formatWithExponent(magnitude, PLAIN_FORMAT);
    const isTyped = Number(magnitude.toFixed(MAX_TYPED_DECIMALS)) === magnitude;
    const max = isTyped
      ? countDecimals(magnitude, EXACT_DIGIT_COUNT)
      : countReadableDecimals(magnitude, PLAIN_FORMAT);
    return formatDigits(magnitude, PLAIN_FORMAT, { min: 0, max });
  }

  /** 402118 → "$402,118" */
  function formatValue(value: number | null, format: NumberFormat = PLAIN_FORMAT): string {
    return formatWithSign(value, (magnitude) => formatExactMagnitude(magnitude, format));
  }

  return {
    formatValue,

    /** 4012345 → "$4.01M". `digitCount` is the number of significant digits, 3 by default. */
    formatCompact: (value: number | null, format = PLAIN_FORMAT, digitCount?: number) =>
      formatWithSign(value, (magnitude) => formatCompactMagnitude(magnitude, format, digitCount)),

    /** An amount that was written in `format`, without its currency sign: "−341 mil US$" → "−341 mil" */
    removeCurrency: (text: string, format: ValueFormat): string =>
      text.replace(formatValue(0, { ...format, decimals: 0 }).replace('0', ''), ''),

    /** A stored number as it was typed, or rounded if it was computed: "1,234.56789", "0.7751" */
    formatNumber: (value: number | null) => formatWithSign(value, formatStoredMagnitude),

    /** With the decimal places that were typed, however `format` rounds: "95.55%" */
    formatThreshold: (value: number, format = PLAIN_FORMAT): string => {
      const typedValue = removeFloatResidue(format.style === 'percent' ? value * 100 : value);
      const decimals = Math.min(String(typedValue).split('.')[1]?.length ?? 0, MAX_TYPED_DECIMALS);
      return formatValue(value, { ...format, decimals });
    },

    /** An integer that names something, as a year or an order number does: "100013" */
    formatCode: (code: number) => formatWithSign(code, String),

    formatCount: (count: number) => formatValue(count, { style: 'number', decimals: 0 }),

    /** 0.141 → "14.1%" */
    formatPercent: (fraction: number | null, decimals?: number) =>
      formatValue(fraction, { style: 'percent', decimals }),

    formatBytes: (byteCount: number): string => {
      const power = Math.min(Math.floor(Math.log2(Math.max(byteCount, 1)) / 10), BYTE_UNITS.length - 1);
      const size = byteCount / 1024 ** power;
      const decimals = { min: 0, max: size < 10 ? 1 : 0 };
      return formatDigits(size, PLAIN_FORMAT, decimals, `\u00a0${BYTE_UNITS[power] ?? ''}`);
    },

    /** Text for an input, without grouping. `parseNumber` reads it back to the same value. */
    formatNumberInput: (value: number | null) =>
      value === null ? '' : String(value).replace('.', decimalMark),

    /** Returns null unless `text` is one number in the locale's notation. */
    parseNumber: (text: string) => parseTypedNumber(text, decimalMark),
  };
}

const POINT_NOTATION = /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+|(?=\.\d))(\.\d*)?(e[+-]?\d+)?$/i;

function swapSeparators(text: string): string {
  return text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
}

function parseTypedNumber(text: string, decimalMark: string): number | null {
  const compactText = text.replace(/[\s'’]/g, '').replace(MINUS_SIGN, '-');
  const localeText = decimalMark === ',' ? swapSeparators(compactText) : compactText;
  // A decimal keypad offers only the device region's mark, which may not be the language's.
  // A single mark that cannot be a thousands separator is therefore a decimal mark.
  const pointText = POINT_NOTATION.test(localeText) ? localeText : localeText.replace(',', '.');
  if (!POINT_NOTATION.test(pointText)) return null;
  const value = Number(pointText.replace(/,/g, ''));
  if (!Number.isFinite(value)) return null;
  return value === 0 ? 0 : value;
}
