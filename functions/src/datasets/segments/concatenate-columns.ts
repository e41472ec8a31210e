import type { FieldType } from '@core/datasets/fields';

import { allocateCodes, buildDateColumn, buildTextColumn } from '../../engine/build-column';
import { getDictionarySize } from '../../engine/dictionary';
import { runSteps, type Steps } from '../../engine/steps';
import type { Codes, Column, DateColumn, NumberColumn, TextColumn } from '../../engine/table';
import { listRowRange } from './column-values';

/** On one array type, because a loop that is compiled for codes of several widths is slower than two copies. */
function translateInPlace(codes: Int32Array, translation: Int32Array): Int32Array {
  for (let i = 0; i < codes.length; i++) codes[i] = translation[codes[i]!]!;
  return codes;
}

/** `translations` has, for each of `parts`, the new code of each of its codes. */
function translateCodes(
  parts: readonly (TextColumn | DateColumn)[],
  translations: readonly Int32Array[],
  dictionarySize: number,
): Codes {
  const rowCount = parts.reduce((count, part) => count + part.codes.length, 0);
  const codes = allocateCodes(dictionarySize, rowCount);
  let buffer = new Int32Array(0);
  let rowOffset = 0;
  for (const [partIndex, { codes: partCodes }] of parts.entries()) {
    const translation = translations[partIndex]!;
    if (translation.every((newCode, code) => newCode === code)) {
      codes.set(partCodes, rowOffset);
    } else {
      if (buffer.length < partCodes.length) buffer = new Int32Array(partCodes.length);
      buffer.set(partCodes);
      codes.set(translateInPlace(buffer.subarray(0, partCodes.length), translation), rowOffset);
    }
    rowOffset += partCodes.length;
  }
  return codes;
}

/** The first part may have millions of labels, so only those of the later parts are put in a map. */
function* concatenateText([first = buildTextColumn([]), ...later]: readonly TextColumn[]): Steps<TextColumn> {
  const codeByLabel = new Map<string, number | null>();
  for (const part of later) {
    for (const label of part.labels) codeByLabel.set(label, null);
    yield;
  }
  first.labels.forEach((label, code) => {
    if (codeByLabel.has(label)) codeByLabel.set(label, code);
  });
  const labels = first.labels.slice();
  for (const [label, code] of codeByLabel) if (code === null) codeByLabel.set(label, labels.push(label) - 1);

  const translations = [
    listRowRange(0, first.labels.length),
    ...later.map((part) => Int32Array.from(part.labels, (label) => codeByLabel.get(label)!)),
  ];
  return { type: 'text', labels, codes: translateCodes([first, ...later], translations, labels.length) };
}

function concatenateDates(parts: readonly DateColumn[]): DateColumn {
  // One row for each dictionary entry of `parts`, so its codes translate theirs.
  const { codes, days } = buildDateColumn(parts.flatMap((part) => [NaN, ...part.days.subarray(1)]));
  let offset = 0;
  const translations = parts.map(
    (part) => new Int32Array(codes.subarray(offset, (offset += getDictionarySize(part)))),
  );
  return { type: 'date', days, codes: translateCodes(parts, translations, days.length) };
}

function concatenateDateTimes(parts: readonly DateColumn[]): DateColumn {
  const column = concatenateDates(parts);
  const seconds = new Int32Array(column.codes.length);
  let rowOffset = 0;
  for (const part of parts) {
    seconds.set(part.seconds ?? [], rowOffset);
    rowOffset += part.codes.length;
  }
  return { ...column, seconds };
}

function concatenateNumbers(parts: readonly NumberColumn[]): NumberColumn {
  const values = new Float64Array(parts.reduce((count, part) => count + part.values.length, 0));
  let rowOffset = 0;
  for (const part of parts) {
    values.set(part.values, rowOffset);
    rowOffset += part.values.length;
  }
  return { type: 'number', values, decimalPlaces: Math.max(0, ...parts.map((part) => part.decimalPlaces)) };
}

/** Joins the parts of one field into the column that a single load of all their rows would give. */
export function* concatenateInSteps(type: FieldType, parts: readonly Column[]): Steps<Column> {
  switch (type) {
    case 'text':
      return yield* concatenateText(parts.filter((part) => part.type === 'text'));
    case 'date':
      return concatenateDates(parts.filter((part) => part.type === 'date'));
    case 'datetime':
      return concatenateDateTimes(parts.filter((part) => part.type === 'date'));
    case 'number':
      return concatenateNumbers(parts.filter((part) => part.type === 'number'));
  }
}

export function concatenateColumns(type: FieldType, parts: readonly Column[]): Column {
  return runSteps(concatenateInSteps(type, parts));
}
