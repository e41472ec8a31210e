import type { FieldType } from '@core/datasets/fields';
import { SECONDS_PER_DAY } from '@core/time/date-time';

import { allocateCodes, buildTextColumn, findDecimalPlaces } from '../../engine/build-column';
import { getDictionarySize } from '../../engine/dictionary';
import { takeNumbers } from '../../engine/kernels/take-rows';
import type { Codes, Column, DateColumn, TextColumn } from '../../engine/table';
import { readTime } from '../../engine/time-columns';

/** A cell as it is compared: text, a number, an epoch day with its time as a fraction, or null for the blank. */
export type ValueReader = (row: number) => string | number | null;

export function createValueReader(column: Column): ValueReader {
  switch (column.type) {
    case 'text':
      return (row) => column.labels[column.codes[row]!] || null;
    case 'date':
      return (row) => (column.codes[row] === 0 ? null : readTime(column, row) / SECONDS_PER_DAY);
    case 'number':
      return (row) => (Number.isNaN(column.values[row]) ? null : column.values[row]!);
  }
}

/** As `createValueReader`, but a date is read without its time. */
export function createDayReader(column: Column): ValueReader {
  return createValueReader(column.type === 'date' ? { ...column, seconds: undefined } : column);
}

export function createBlankColumn(type: FieldType, rowCount: number): Column {
  switch (type) {
    case 'text':
      return { type, codes: new Uint8Array(rowCount), labels: [''] };
    case 'date':
      return { type, codes: new Uint8Array(rowCount), days: Int32Array.of(0) };
    case 'datetime':
      return {
        type: 'date',
        codes: new Uint8Array(rowCount),
        days: Int32Array.of(0),
        seconds: new Int32Array(rowCount),
      };
    case 'number':
      return { type, values: new Float64Array(rowCount).fill(NaN), decimalPlaces: 0 };
  }
}

export function createConstantColumn(label: string, rowCount: number): TextColumn {
  const column = buildTextColumn([label]);
  return { ...column, codes: new Uint8Array(rowCount).fill(column.codes[0]!) };
}

/** The row indexes from `start` up to the exclusive `end`. */
export function listRowRange(start: number, end: number): Int32Array {
  const rows = new Int32Array(end - start);
  for (let index = 0; index < rows.length; index++) rows[index] = start + index;
  return rows;
}

/** The blank's code and then each code that `rows` use, in order of first occurrence. */
function listUsedCodes(codes: Codes, dictionarySize: number, rows: Int32Array): number[] {
  const isUsed = new Uint8Array(dictionarySize).fill(1, 0, 1);
  const usedCodes = [0];
  for (let index = 0; index < rows.length && usedCodes.length < dictionarySize; index++) {
    const code = codes[rows[index]!]!;
    if (!isUsed[code]) usedCodes.push(code);
    isUsed[code] = 1;
  }
  return usedCodes;
}

/** The codes of `rows` as indexes into `usedCodes`. */
function renumberCodes(codes: Codes, dictionarySize: number, rows: Int32Array, usedCodes: number[]): Codes {
  const newCodeByCode = new Uint32Array(dictionarySize);
  usedCodes.forEach((code, newCode) => (newCodeByCode[code] = newCode));
  const newCodes = allocateCodes(usedCodes.length, rows.length);
  for (let index = 0; index < rows.length; index++) newCodes[index] = newCodeByCode[codes[rows[index]!]!]!;
  return newCodes;
}

/** The column that a load of only `rows`, in that order, would give. */
export function takeRows(column: Column, rows: Int32Array): Column {
  switch (column.type) {
    case 'text': {
      const { codes, labels } = column;
      const usedCodes = listUsedCodes(codes, labels.length, rows);
      return {
        type: 'text',
        codes: renumberCodes(codes, labels.length, rows, usedCodes),
        labels: usedCodes.map((code) => labels[code]!),
      };
    }
    case 'date': {
      const { codes, days, seconds } = column;
      const usedCodes = listUsedCodes(codes, days.length, rows).sort((left, right) => left - right);
      return {
        type: 'date',
        codes: renumberCodes(codes, days.length, rows, usedCodes),
        days: Int32Array.from(usedCodes, (code) => days[code]!),
        ...(seconds && { seconds: rows.map((row) => seconds[row]!) }),
      };
    }
    case 'number': {
      const taken = takeNumbers(column.values, rows);
      // A view would keep all rows alive, beyond what a cache counts for it.
      const values = taken.buffer === column.values.buffer ? taken.slice() : taken;
      return { type: 'number', values, decimalPlaces: findDecimalPlaces(values, column.decimalPlaces) };
    }
  }
}

/** As `takeRows` for the first `rowCount` rows, but without copying them if their codes can stay. */
export function takeLeadingRows(column: TextColumn | DateColumn, rowCount: number): Column {
  const codes = column.codes.subarray(0, rowCount);
  const isUsed = new Uint8Array(getDictionarySize(column)).fill(1, 0, 1);
  for (let row = 0; row < rowCount; row++) isUsed[codes[row]!] = 1;
  const size = isUsed.lastIndexOf(1) + 1;
  if (isUsed.subarray(0, size).includes(0)) return takeRows(column, listRowRange(0, rowCount));
  if (column.type === 'text') return { type: 'text', codes, labels: column.labels.slice(0, size) };
  const seconds = column.seconds?.subarray(0, rowCount);
  return { type: 'date', codes, days: column.days.subarray(0, size), ...(seconds && { seconds }) };
}
