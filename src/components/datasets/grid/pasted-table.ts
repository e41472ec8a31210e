import { parse } from 'papaparse';

import { type Field, type FieldType, getFieldKey } from '@core/datasets/fields';

import type { CellParser } from './cell-parser';
import { type GridRow, isFilledRow } from './grid-rows';

/** Leading zeros and very long digit runs mark codes, which a number would corrupt. */
const CODE_PATTERN = /^\s*(0\d|\d{16})/;

/** Spreadsheets copy cells as tab-separated text, with quotes around cells that hold a line break. */
export function splitPastedText(text: string): GridRow[] {
  const { data, errors } = parse<string[]>(text, { delimiter: '\t' });
  // They leave other cells unquoted, even one that starts with a quotation mark.
  const rows = errors.length === 0 ? data : parse<string[]>(text, { delimiter: '\t', fastMode: true }).data;
  return rows.filter(isFilledRow);
}

/** Puts cells in field order: by name if the first row is a header, otherwise by position. */
export function alignPastedRows(pastedRows: GridRow[], fields: Field[]) {
  const firstRowKeys = (pastedRows[0] ?? []).map(getFieldKey);
  const namedIndexes = fields.map((field) => firstRowKeys.indexOf(getFieldKey(field.name)));
  const namedCount = namedIndexes.filter((index) => index !== -1).length;
  const hasHeader = namedCount > Math.min(fields.length, firstRowKeys.length) / 2;

  const sourceIndexes = hasHeader ? namedIndexes : fields.map((_field, index) => index);
  const dataRows = hasHeader ? pastedRows.slice(1) : pastedRows;
  const filledIndexes = new Set(
    dataRows.flatMap((row) => row.flatMap((text, index) => (text.trim() ? index : []))),
  );
  return {
    rows: dataRows.map((row) => sourceIndexes.map((index) => row[index] ?? '')),
    skippedColumnCount: [...filledIndexes].filter((index) => !sourceIndexes.includes(index)).length,
  };
}

function guessFieldType(texts: string[], parseCell: CellParser): FieldType {
  const filledTexts = texts.filter((text) => text.trim() !== '');
  if (filledTexts.length === 0) return 'text';
  if (filledTexts.every((text) => parseCell(text, 'date') !== undefined)) return 'date';
  const isNumber = (text: string) => !CODE_PATTERN.test(text) && parseCell(text, 'number') !== undefined;
  return filledTexts.every(isNumber) ? 'number' : 'text';
}

/** Names a field after each cell of the first row and guesses its type from the rows below. */
export function guessPastedFields([header = [], ...rows]: GridRow[], parseCell: CellParser) {
  const columnCount = Math.max(header.length, ...rows.map((row) => row.length));
  const fields = Array.from({ length: columnCount }, (_field, columnIndex) => {
    const texts = rows.map((row) => row[columnIndex] ?? '');
    return { name: header[columnIndex]?.trim() ?? '', type: guessFieldType(texts, parseCell) };
  });
  return { fields, rows };
}
