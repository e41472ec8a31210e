import type { FieldType } from '@core/datasets/fields';

import type { Codes, Column, DateColumn, NumberColumn, TextColumn } from '../../engine/table';
import { allocateCodes, buildDateColumn, buildTextColumn } from '../../engine/build-column';

function getDictionarySize(column: TextColumn | DateColumn): number {
  return column.type === 'text' ? column.labels.length : column.days.length;
}

/** `merged` has one row per dictionary entry of `parts`, in order, so its codes translate theirs. */
function translateCodes(parts: readonly (TextColumn | DateColumn)[], merged: TextColumn | DateColumn): Codes {
  const rowCount = parts.reduce((count, part) => count + part.codes.length, 0);
  const codes = allocateCodes(getDictionarySize(merged), rowCount);
  let rowOffset = 0;
  let entryOffset = 0;
  for (const part of parts) {
    const partCodes = part.codes;
    const translation = merged.codes.subarray(entryOffset, entryOffset + getDictionarySize(part));
    if (translation.every((mergedCode, code) => mergedCode === code)) {
      codes.set(partCodes, rowOffset);
    } else {
      for (let i = 0; i < partCodes.length; i++) codes[rowOffset + i] = translation[partCodes[i]!]!;
    }
    rowOffset += partCodes.length;
    entryOffset += translation.length;
  }
  return codes;
}

function concatenateText(parts: readonly TextColumn[]): TextColumn {
  const merged = buildTextColumn(parts.flatMap((part) => part.labels));
  return { ...merged, codes: translateCodes(parts, merged) };
}

function concatenateDates(parts: readonly DateColumn[]): DateColumn {
  const merged = buildDateColumn(parts.flatMap((part) => [NaN, ...part.days.subarray(1)]));
  return { ...merged, codes: translateCodes(parts, merged) };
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
export function concatenateColumns(type: FieldType, parts: readonly Column[]): Column {
  switch (type) {
    case 'text':
      return concatenateText(parts.filter((part) => part.type === 'text'));
    case 'date':
      return concatenateDates(parts.filter((part) => part.type === 'date'));
    case 'number':
      return concatenateNumbers(parts.filter((part) => part.type === 'number'));
  }
}
