import { removeFloatResidue } from '@core/common/float-residue';
import { FIRST_DAY, formatIsoDate, LAST_DAY } from '@core/time/calendar';
import { formatIsoDateTime, SECONDS_PER_DAY } from '@core/time/date-time';

import type { Steps } from '../steps';
import { computeNumbers, computeTexts, readNumber, readText } from './map-rows';
import type { Operation, ValueType, Vector } from './vectors';

const SURROGATE = /[\uD800-\uDFFF]/;

/** By code point, so that an emoji is never cut in half. */
function toCharacters(text: string): string | string[] {
  return SURROGATE.test(text) ? Array.from(text) : text;
}

/** `count` characters from the zero-based `start`, which counts from the end if it is negative. */
function takeCharacters(text: string, start: number, count: number): string {
  if (!(count >= 1) || Number.isNaN(start)) return '';
  const part = toCharacters(text).slice(start).slice(0, count);
  return typeof part === 'string' ? part : part.join('');
}

/** Regardless of letter case and padding. A blank equals "". */
export function compareTexts(left: Vector, right: Vector, isEqualTrue: boolean): Steps<Vector> {
  const readKey = (texts: Vector, row: number) => readText(texts, row).trim().toLowerCase();
  return computeNumbers([left, right], (row) =>
    Number((readKey(left, row) === readKey(right, row)) === isEqualTrue),
  );
}

function defineTransform(name: string, transform: (text: string) => string): Operation {
  return {
    signatures: { text: 'text' },
    example: `${name}([product])`,
    evaluate: (texts) => computeTexts([texts], (row) => transform(readText(texts, row))),
  };
}

/** Like `=`, a search ignores letter case. */
function defineSearch(name: string, method: 'includes' | 'startsWith' | 'endsWith'): Operation {
  return {
    signatures: { 'text,text': 'condition' },
    example: `${name}([product], "bike")`,
    evaluate: (texts, parts) =>
      computeNumbers([texts, parts], (row) =>
        Number(readText(texts, row).toLowerCase()[method](readText(parts, row).toLowerCase())),
      ),
  };
}

function defineEnd(name: string, getStart: (count: number) => number): Operation {
  return {
    signatures: { 'text,number': 'text' },
    example: `${name}([postcode], 2)`,
    evaluate: (texts, counts) =>
      computeTexts([texts, counts], (row) => {
        const count = readNumber(counts, row);
        return takeCharacters(readText(texts, row), getStart(count), count);
      }),
  };
}

/** Takes any number of operands, which `bindCall` converts to text. */
export const CONCATENATION: Operation = {
  signatures: {},
  example: 'concat([city], ", ", [country])',
  evaluate: (...parts: Vector[]) =>
    computeTexts(parts, (row) => parts.map((part) => readText(part, row)).join('')),
};

export const TEXT_FUNCTIONS: Record<string, Operation> = {
  concat: CONCATENATION,
  upper: defineTransform('upper', (text) => text.toUpperCase()),
  lower: defineTransform('lower', (text) => text.toLowerCase()),
  trim: defineTransform('trim', (text) => text.trim().replace(/\s+/g, ' ')),
  left: defineEnd('left', () => 0),
  right: defineEnd('right', (count) => -count),
  mid: {
    signatures: { 'text,number,number': 'text' },
    example: 'mid([code], 3, 2)',
    evaluate: (texts, starts, counts) =>
      computeTexts([texts, starts, counts], (row) =>
        takeCharacters(
          readText(texts, row),
          Math.max(readNumber(starts, row) - 1, 0),
          readNumber(counts, row),
        ),
      ),
  },
  split: {
    signatures: { 'text,text,number': 'text' },
    example: 'split([email], "@", 2)',
    evaluate: (texts, separators, positions) =>
      computeTexts(
        [texts, separators, positions],
        (row) => readText(texts, row).split(readText(separators, row))[readNumber(positions, row) - 1] ?? '',
      ),
  },
  replace: {
    signatures: { 'text,text,text': 'text' },
    example: 'replace([product], "Ltd", "Limited")',
    evaluate: (texts, parts, replacements) =>
      computeTexts([texts, parts, replacements], (row) => {
        const [text, part] = [readText(texts, row), readText(parts, row)];
        return part === '' ? text : text.split(part).join(readText(replacements, row));
      }),
  },
  len: {
    signatures: { text: 'number' },
    example: 'len([comment])',
    evaluate: (texts) => computeNumbers([texts], (row) => toCharacters(readText(texts, row)).length),
  },
  contains: defineSearch('contains', 'includes'),
  startswith: defineSearch('startswith', 'startsWith'),
  endswith: defineSearch('endswith', 'endsWith'),
};

function defineConversion(type: ValueType, format: (value: number) => string): Operation {
  return {
    signatures: { [type]: 'text' },
    example: 'text([store number])',
    evaluate: (vector) => computeTexts([vector], (row) => format(readNumber(vector, row))),
  };
}

function isInCalendar(days: number): boolean {
  return days >= FIRST_DAY && days < LAST_DAY + 1;
}

/** The overloads of `text`. */
export const TEXT_CONVERSIONS: Operation[] = [
  defineConversion('number', (value) => (Number.isFinite(value) ? String(removeFloatResidue(value)) : '')),
  defineConversion('date', (day) => (isInCalendar(day) ? formatIsoDate(day) : '')),
  defineConversion('datetime', (time) =>
    isInCalendar(time / SECONDS_PER_DAY) ? formatIsoDateTime(time) : '',
  ),
  { signatures: { text: 'text' }, example: 'text([product])', evaluate: (texts) => texts },
];
