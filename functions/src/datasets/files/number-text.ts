import { MAX_MAGNITUDE } from '@core/common/limits';

import { INVALID_READINGS, type Readings } from './readings';

const PLAIN_INTEGER = /^-?\d{1,15}$/;
/** Any count of decimals but three, which could be a group of thousands. */
const PLAIN_DECIMAL = /^-?\d{1,15}\.(?:\d{1,2}|\d{4,20})$/;
const CURRENCY = /[A-Z]{0,2}\p{Sc}|USD|EUR|GBP|CHF|JPY|CNY|INR|CAD|AUD|NZD|MXN|BRL|SEK|NOK|DKK|PLN|CZK|ZAR/u;
const SIGNED_MAGNITUDE =
  /^(?:\+\s*(?<positive>.+)|-\s*(?<leading>.+)|(?<trailing>.+?)\s*-|\(\s*(?<bracketed>.+?)\s*\))$/;
const MAX_TEXT_LENGTH = 60;

/** Thousands come in threes, or in India's twos before the last three. */
function createMagnitudePattern(decimalMark: string, thousandsMark: string): RegExp {
  const separator = `[${thousandsMark} '’]`;
  const grouped = `[1-9]\\d{0,2}(?:${separator}\\d{3})+|[1-9]\\d?(?:${separator}\\d{2})+${separator}\\d{3}`;
  return new RegExp(`^(?=.?\\d)(\\d*|${grouped})(?:[${decimalMark}](\\d*))?(?:[eE]([+-]?\\d{1,3}))?$`);
}

const POINT_PATTERN = createMagnitudePattern('.', ',');
const COMMA_PATTERN = createMagnitudePattern(',', '.');

function parseMagnitude(text: string, pattern: RegExp, exponentShift: number): number {
  const match = pattern.exec(text);
  if (!match) return NaN;
  const [, integerPart = '', fraction, exponent] = match;
  // Shifting the exponent in text, not dividing, makes 8.2% exactly 0.082.
  const value = Number(
    `0${integerPart.replace(/\D/g, '')}.${fraction ?? ''}0e${Number(exponent ?? 0) + exponentShift}`,
  );
  const limit = exponent === undefined ? Number.MAX_SAFE_INTEGER : MAX_MAGNITUDE;
  return value <= limit ? value : NaN;
}

/**
 * Returns a parser for one column, giving a text's value with a decimal point and with a decimal comma.
 * An amount in a second currency has no reading, because it cannot be added to the first.
 */
export function createNumberParser(): (text: string) => Readings {
  let columnCurrency: string | undefined;
  return (text) => {
    if (PLAIN_INTEGER.test(text)) return [Number(text), Number(text)];
    if (PLAIN_DECIMAL.test(text)) return [Number(text), NaN];
    if (text.length > MAX_TEXT_LENGTH) return INVALID_READINGS;

    // NFKC maps full-width digits and no-break spaces to ASCII.
    const normalized = text.normalize('NFKC').replace(/[−–]/, '-');
    const currency = CURRENCY.exec(normalized)?.[0];
    const signed = normalized
      .replace(CURRENCY, '')
      .replace(/\s*%(?=\)?$)|^%/, '')
      .trim();
    const { positive, leading, trailing, bracketed } = SIGNED_MAGNITUDE.exec(signed)?.groups ?? {};
    const negative = leading ?? trailing ?? bracketed;
    const magnitude = negative ?? positive ?? signed;
    const sign = negative === undefined ? 1 : -1;
    const exponentShift = normalized.includes('%') ? -2 : 0;
    const readings: Readings = [
      sign * parseMagnitude(magnitude, POINT_PATTERN, exponentShift),
      sign * parseMagnitude(magnitude, COMMA_PATTERN, exponentShift),
    ];

    if (currency === undefined || readings.every(Number.isNaN)) return readings;
    columnCurrency ??= currency;
    // The second test rejects a symbol between digits, as in 12€50.
    return currency === columnCurrency && normalized.includes(magnitude) ? readings : INVALID_READINGS;
  };
}
