import Papa from 'papaparse';

import type { CellValue } from '@core/datasets/fields';

import type { ByteSink, ExportColumn, SpreadsheetWriter } from './spreadsheet';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses text that has a line break, and a sign that follows spaces. */
const FORMULA_START = /^(?:[\t\r]|[\s"]*[=+\-@＝＋－＠])/;
/**
 * A spreadsheet that expects another separator, as German and Spanish Excel do, ignores our quotation marks.
 * It starts a new cell at that separator or at a line break inside our text.
 */
const EMBEDDED_FORMULA_START = /[;|\t\r\n](?=[\s"]*[=+\-@＝＋－＠])/g;

function formatCsvRow(row: readonly CellValue[]): string {
  const cells = row.map((cell) =>
    typeof cell === 'string' ? cell.replace(EMBEDDED_FORMULA_START, "$&'") : cell,
  );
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
