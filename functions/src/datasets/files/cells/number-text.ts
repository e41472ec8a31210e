import { MAX_MAGNITUDE } from '@core/common/limits';

import { POWERS_OF_TEN } from '../../../engine/decimals';
import { INVALID_CELL, type ParsedCell } from './readings';
import { findCurrency, PERCENT_UNIT } from './units';

const MAX_PLAIN_WHOLE_DIGITS = 15;
const MAX_PLAIN_PLACES = 20;
const ZERO_CHAR_CODE = '0'.charCodeAt(0);
const DURATION = /^(-?)(\d{1,6}):([0-5]\d)(?::([0-5]\d))?$/;
/** CR or DR at either end; after an amount with cents also C or D, and the German H or S. */
const ENTRY_MARK =
  /(?<!\p{L})(?:[Cc][Rr]|[Dd][RrBb])\.?$|^[CD][Rr]\.? (?=.*[.,]\d\d$)|(?<=[.,]\d\d ?)[CDHS]$/u;
/** `12,-` and `12.–` are whole amounts, not negative ones. */
const DASH_FOR_CENTS = /(?<=\d[.,])--?(?!\s*\d)/;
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

/** `37:30` is 37.5 hours. NaN for any other text. */
export function parseDuration(text: string): number {
  const [, sign, hours, minutes, seconds = '0'] = DURATION.exec(text) ?? [];
  return ((sign ? -1 : 1) * (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds))) / 3600;
}

/** Reads `-12` and `12.5`, the form of most cells, several times as fast as a regular expression and `Number` do. */
function parsePlainNumber(text: string): ParsedCell | undefined {
  const start = text[0] === '-' ? 1 : 0;
  let pointIndex = text.length;
  let units = 0;
  for (let index = start; index < text.length; index++) {
    const digit = text.charCodeAt(index) - ZERO_CHAR_CODE;
    if (digit >= 0 && digit <= 9) units = 10 * units + digit;
    else if (text[index] === '.' && pointIndex === text.length) pointIndex = index;
    else return undefined;
  }
  if (pointIndex === start || pointIndex - start > MAX_PLAIN_WHOLE_DIGITS) return undefined;
  const signedUnits = start === 0 ? units : -units;
  if (pointIndex === text.length) return { readings: [signedUnits] };
  const places = text.length - pointIndex - 1;
  // Three decimals could be a group of thousands.
  if (places === 0 || places === 3 || places > MAX_PLAIN_PLACES) return undefined;
  // The quotient of two exact doubles is rounded once, as the text would be.
  const value = units <= Number.MAX_SAFE_INTEGER ? signedUnits / POWERS_OF_TEN[places]! : Number(text);
  return { readings: [value, NaN] };
}

/** Gives a text's value with a decimal point and with a decimal comma. */
export function parseNumberText(text: string): ParsedCell {
  const plainNumber = parsePlainNumber(text);
  if (plainNumber) return plainNumber;
  if (text.length > MAX_TEXT_LENGTH) return INVALID_CELL;
  if (text.includes(':')) return { readings: [parseDuration(text)] };

  // NFKC maps full-width digits and no-break spaces to ASCII.
  const normalized = text.normalize('NFKC').replace(/[−–—]/g, '-').replace(DASH_FOR_CENTS, '00');
  const currency = findCurrency(normalized);
  const entryMark = ENTRY_MARK.exec(normalized)?.[0];
  const signed = (entryMark ? normalized.replace(ENTRY_MARK, '') : normalized)
    .replace(currency?.sign ?? '', '')
    .replace(/\s*%(?=\)?$)|^%/, '')
    .trim();
  const unit = normalized.includes('%') ? PERCENT_UNIT : currency?.code;
  // The accounting format shows zero as a dash.
  if (currency && signed === '-') return { readings: [0], unit };

  const { positive, leading, trailing, bracketed } = SIGNED_MAGNITUDE.exec(signed)?.groups ?? {};
  const negative = leading ?? trailing ?? bracketed;
  const magnitude = negative ?? positive ?? signed;
  // Rejects a sign between digits, as in 12€50, and an amount with two signs, as in -5 DR.
  if (!normalized.includes(magnitude) || (entryMark && negative !== undefined)) return INVALID_CELL;

  const sign = negative === undefined ? 1 : -1;
  const exponentShift = unit === PERCENT_UNIT ? -2 : 0;
  const readings = [POINT_PATTERN, COMMA_PATTERN].map(
    (pattern) => sign * parseMagnitude(magnitude, pattern, exponentShift),
  );
  return entryMark
    ? { readings, unit, entry: /^[ch]/i.test(entryMark) ? 'credit' : 'debit' }
    : { readings, unit };
}
