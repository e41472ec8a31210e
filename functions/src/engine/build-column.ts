import type { FieldType } from '@core/datasets/fields';
import { type EpochSecond, getSecondOfDay, SECONDS_PER_DAY, toEpochSecond } from '@core/time/date-time';

import { rankNumbers } from './kernels/rank-numbers';
import type { Codes, Column, DateColumn, NumberColumn, TextColumn } from './table';

/** The blank is the empty string or NaN. Dates are epoch days, and a time of day is their fraction. */
export type ParsedColumn =
  { type: 'text'; values: string[] } | { type: Exclude<FieldType, 'text'>; values: number[] };

/** 10^22 is the largest power of ten that a double holds exactly. */
const MAX_EXACT_DECIMAL_PLACES = 22;

/** The narrowest array that can index a dictionary of `dictionarySize` entries. */
export function allocateCodes(dictionarySize: number, rowCount: number): Codes {
  if (dictionarySize <= 2 ** 8) return new Uint8Array(rowCount);
  return dictionarySize <= 2 ** 16 ? new Uint16Array(rowCount) : new Uint32Array(rowCount);
}

/** The entries are the blank, then the values in order of first occurrence. */
function encodeDictionary(values: readonly string[]) {
  const codeByValue = new Map([['', 0]]);
  const wideCodes = new Uint32Array(values.length);
  for (let row = 0; row < values.length; row++) {
    const value = values[row]!;
    let code = codeByValue.get(value);
    if (code === undefined) {
      code = codeByValue.size;
      codeByValue.set(value, code);
    }
    wideCodes[row] = code;
  }
  const codes = allocateCodes(codeByValue.size, values.length);
  codes.set(wideCodes);
  return { codes, entries: [...codeByValue.keys()] };
}

export function buildTextColumn(values: readonly string[]): TextColumn {
  const { codes, entries } = encodeDictionary(values);
  // UTF-8 stores every unpaired surrogate as U+FFFD, which would leave equal labels under different codes.
  if (!entries.every((label) => label.isWellFormed())) {
    return buildTextColumn(values.map((value) => value.toWellFormed()));
  }
  return { type: 'text', codes, labels: entries };
}

export function buildDateColumn(values: ArrayLike<number>): DateColumn {
  const { codes: wideCodes, sortedValues } = rankNumbers(new Float64Array(values));
  const codes = allocateCodes(sortedValues.length, values.length);
  codes.set(wideCodes);
  // The blank's NaN becomes 0.
  return { type: 'date', codes, days: new Int32Array(sortedValues) };
}

export function buildDateTimeColumn(times: ArrayLike<EpochSecond>): DateColumn {
  const days = new Float64Array(times.length);
  const seconds = new Int32Array(times.length);
  for (let row = 0; row < times.length; row++) {
    days[row] = Math.floor(times[row]! / SECONDS_PER_DAY);
    seconds[row] = getSecondOfDay(times[row]!);
  }
  return { ...buildDateColumn(days), seconds };
}

function countDecimalPlaces(value: number): number {
  const [mantissa = '', exponent] = value.toExponential().split('e');
  const [, fraction = ''] = mantissa.split('.');
  return fraction.length - Number(exponent);
}

/** The most decimal places of any of `values`, up to `maxPlaces`. */
export function findDecimalPlaces(values: Float64Array, maxPlaces = Infinity): number {
  let decimalPlaces = 0;
  let scale = 1;
  for (let row = 0; row < values.length && decimalPlaces < maxPlaces; row++) {
    const value = values[row]!;
    // Formatting is slow, so it is skipped for a value that the places found so far already express.
    if (Number.isNaN(value) || Math.round(value * scale) / scale === value) continue;
    decimalPlaces = Math.max(decimalPlaces, countDecimalPlaces(value));
    scale = 10 ** Math.min(decimalPlaces, MAX_EXACT_DECIMAL_PLACES);
  }
  return Math.min(decimalPlaces, maxPlaces);
}

export function buildNumberColumn(numbers: readonly number[]): NumberColumn {
  const values = new Float64Array(numbers);
  return { type: 'number', values, decimalPlaces: findDecimalPlaces(values) };
}

export function buildColumn(parsed: ParsedColumn): Column {
  switch (parsed.type) {
    case 'text':
      return buildTextColumn(parsed.values);
    case 'number':
      return buildNumberColumn(parsed.values);
    case 'date':
      return buildDateColumn(parsed.values);
    case 'datetime':
      return buildDateTimeColumn(parsed.values.map(toEpochSecond));
  }
}
