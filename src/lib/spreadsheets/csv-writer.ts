import Papa from 'papaparse';

import { escapeEmbeddedFormulas, FORMULA_START } from '@core/common/formula-escapes';
import type { CellValue } from '@core/datasets/fields';

import type { ByteSink, ExportColumn, SpreadsheetWriter } from './spreadsheet';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function formatCsvRow(row: readonly CellValue[]): string {
  const cells = row.map((cell) => (typeof cell === 'string' ? escapeEmbeddedFormulas(cell) : cell));
  // Read as one cell, `-1,5+A1` is a formula in German Excel, and `-1,"5+A1"` is not.
  const startsWithSign = typeof row[0] === 'number' && row[0] < 0;
  return Papa.unparse([cells], {
    escapeFormulae: FORMULA_START,
    quotes: (cell) => startsWithSign && typeof cell === 'string',
  });
}

/** Text and headers that a spreadsheet would run get an apostrophe. Numbers never do. */
export function createCsvWriter(columns: readonly ExportColumn[], sink: ByteSink): SpreadsheetWriter {
  const writeText = (text: string) => sink(new TextEncoder().encode(text));
  writeText(BYTE_ORDER_MARK + formatCsvRow(columns.map(({ name }) => name)));
  return {
    addRows: (rows) => writeText(rows.map((row) => `\r\n${formatCsvRow(row)}`).join('')),
    finish: () => undefined,
  };
}
