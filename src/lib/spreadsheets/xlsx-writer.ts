// Streams a workbook. SheetJS and write-excel-file hold every cell in memory, which a phone cannot afford.
import { max, range } from 'd3-array';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { CellValue } from '@core/datasets/fields';
import { parseIsoDateTime, SECONDS_PER_DAY } from '@core/time/date-time';

import { areCodeValues } from '@core/datasets/code-values';

import {
  type ByteSink,
  type ExportColumn,
  type ExportTable,
  MAX_XLSX_ROWS,
  type SpreadsheetWriter,
} from './spreadsheet';
import { createFixedParts, escapeText, PART_PATHS, startPart, STYLE_INDEXES } from './xlsx-parts';

const DATE_CELL = /^\d{4}-\d{2}-\d{2}( \d{2}:\d{2}:\d{2})?$/;
/** Excel counts a 29 February 1900 and has no earlier year, so dates before this one stay text. */
const FIRST_SERIAL_DATE = '1900-03-01';
const SERIAL_OF_UNIX_EPOCH = 25_569;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** In characters. The least width fits a date, which Excel would otherwise show as ####. */
const COLUMN_WIDTH = { min: 12, max: 50, padding: 2, formatPadding: 10 };
const SAMPLE_ROW_COUNT = 500;
const STRINGS_PER_WRITE = 5_000;

export interface WorkbookTexts {
  dataSheetName: string;
  notesSheetName: string;
  /** The lines of the second sheet, of which the first is its heading. */
  notes: string[];
}

function getColumnLetters(index: number): string {
  const prefix = index < LETTERS.length ? '' : getColumnLetters(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

/** Null is the General format. */
function getNumberFormat({ name, format }: ExportColumn, sampleCells: readonly CellValue[]): string | null {
  // General would show a long id as 1.23E+11.
  if (!format) return areCodeValues(name, sampleCells) ? '0' : null;
  const formatZero = (defaultDecimals: number) => (0).toFixed(format.decimals ?? defaultDecimals);
  if (format.style === 'percent') return `${formatZero(1)}%`;
  if (format.style === 'currency') return `#,##${formatZero(2)}\\ [$${format.currency ?? 'USD'}]`;
  return format.decimals === undefined ? null : `#,##${formatZero(0)}`;
}

function getColumnWidth({ name, format }: ExportColumn, sampleCells: readonly CellValue[]): number {
  const cellLength = max(sampleCells, (cell) => String(cell ?? '').length) ?? 0;
  const length = Math.max(name.length, cellLength + (format ? COLUMN_WIDTH.formatPadding : 0));
  return Math.min(Math.max(length + COLUMN_WIDTH.padding, COLUMN_WIDTH.min), COLUMN_WIDTH.max);
}

function startDataSheet(widths: readonly number[]): string {
  const columns = widths.map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const frozenHeader = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
  return [
    startPart('worksheet'),
    `<sheetViews><sheetView workbookViewId="0">${frozenHeader}</sheetView></sheetViews>`,
    `<cols>${columns.join('')}</cols><sheetData>`,
  ].join('');
}

/** Text is written as a shared string, which no spreadsheet evaluates. `stringIndexes` collects them in order. */
function createRowFormatter(columns: readonly ExportColumn[], stringIndexes: Map<string, number>) {
  const columnLetters = columns.map((_column, index) => getColumnLetters(index));

  function formatCell(cell: CellValue, columnIndex: number, rowNumber: number): string {
    if (cell === null) return '';
    const start = `<c r="${columnLetters[columnIndex]}${rowNumber}"`;
    if (typeof cell === 'number')
      return `${start} s="${STYLE_INDEXES.firstColumn + columnIndex}"><v>${cell}</v></c>`;
    const isHeader = rowNumber === 1;
    if (
      !isHeader &&
      columns[columnIndex]?.type === 'date' &&
      DATE_CELL.test(cell) &&
      cell >= FIRST_SERIAL_DATE
    ) {
      const serial = parseIsoDateTime(cell) / SECONDS_PER_DAY + SERIAL_OF_UNIX_EPOCH;
      return `${start} s="${STYLE_INDEXES[cell.includes(' ') ? 'dateTime' : 'date']}"><v>${serial}</v></c>`;
    }
    const stringIndex = stringIndexes.get(cell) ?? stringIndexes.size;
    stringIndexes.set(cell, stringIndex);
    return `${start} s="${isHeader ? STYLE_INDEXES.header : STYLE_INDEXES.text}" t="s"><v>${stringIndex}</v></c>`;
  }

  return (rows: readonly CellValue[][], firstRowNumber: number): string =>
    rows
      .map((row, index) => {
        const rowNumber = firstRowNumber + index;
        const cells = row.map((cell, columnIndex) => formatCell(cell, columnIndex, rowNumber));
        return `<row r="${rowNumber}">${cells.join('')}</row>`;
      })
      .join('');
}

function createArchive(sink: ByteSink) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    sink(bytes);
  });

  function openPart(path: string) {
    // Compression takes most of the time, and higher levels shrink a sheet by little.
    const entry = new ZipDeflate(path, { level: 1 });
    zip.add(entry);
    return {
      write: (xml: string) => entry.push(strToU8(xml)),
      end: (xml: string) => entry.push(strToU8(xml), true),
    };
  }

  return { openPart, end: () => zip.end() };
}

/** The rows of `sample` only decide the columns' widths and formats; they are not written. */
export function createXlsxWriter(
  sample: ExportTable,
  texts: WorkbookTexts,
  sink: ByteSink,
): SpreadsheetWriter {
  const { columns } = sample;
  const sampleRows = sample.rows.slice(0, SAMPLE_ROW_COUNT);
  const getSampleCells = (index: number) => sampleRows.map((row) => row[index] ?? null);
  const stringIndexes = new Map<string, number>();
  const formatRows = createRowFormatter(columns, stringIndexes);
  const archive = createArchive(sink);

  const fixedParts = createFixedParts(
    [texts.dataSheetName, texts.notesSheetName],
    columns.map((column, index) => getNumberFormat(column, getSampleCells(index))),
  );
  for (const [path, xml] of Object.entries(fixedParts)) archive.openPart(path).end(xml);

  const formatNotes = createRowFormatter([{ name: texts.notesSheetName }], stringIndexes);
  const noteRows = formatNotes(
    texts.notes.map((note) => [note]),
    1,
  );
  archive
    .openPart(PART_PATHS.notesSheet)
    .end(`${startPart('worksheet')}<sheetData>${noteRows}</sheetData></worksheet>`);

  const dataSheet = archive.openPart(PART_PATHS.dataSheet);
  dataSheet.write(
    startDataSheet(columns.map((column, index) => getColumnWidth(column, getSampleCells(index)))),
  );
  dataSheet.write(formatRows([columns.map(({ name }) => name)], 1));
  let rowCount = 0;

  return {
    addRows(rows) {
      if (rowCount + rows.length > MAX_XLSX_ROWS)
        throw new RangeError(`A worksheet holds at most ${MAX_XLSX_ROWS} data rows`);
      dataSheet.write(formatRows(rows, rowCount + 2));
      rowCount += rows.length;
    },
    finish() {
      dataSheet.end('</sheetData></worksheet>');
      const strings = [...stringIndexes.keys()];
      const stringsPart = archive.openPart(PART_PATHS.sharedStrings);
      stringsPart.write(startPart('sst'));
      for (const start of range(0, strings.length, STRINGS_PER_WRITE)) {
        const items = strings
          .slice(start, start + STRINGS_PER_WRITE)
          .map((text) => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`);
        stringsPart.write(items.join(''));
      }
      stringsPart.end('</sst>');
      archive.end();
    },
  };
}
