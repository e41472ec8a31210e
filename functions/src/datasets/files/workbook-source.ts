import { DomainError } from '@core/errors/domain-error';
import { MAX_FILE_BYTES } from '@core/common/limits';
import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import readWorkbook, { type Sheet } from 'read-excel-file/universal';

import {
  createContentSizeError,
  isFilled,
  LEADING_ROW_COUNT,
  MAX_CELLS_PER_FILE,
  type RawCell,
  type RowSource,
} from './row-source';

/** Excel keeps 15 significant digits; any beyond them are binary residue of a formula. */
const EXCEL_PRECISION = 15;
const FIRST_EXCEL_YEAR = 1900;

/** An entry is inflated into a buffer of its declared size, so the declared sizes bound the memory. */
function unpackXmlParts(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_FILE_BYTES) throw createContentSizeError(MAX_FILE_BYTES);
      return true;
    },
  });
}

function getColumnNumber(letters: string): number {
  return Array.from(letters).reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The parser pads a sheet to a full rectangle, so one far-off value can cost gigabytes. */
function countSpannedCells(xml: string): number {
  let lastRowNumber = 0;
  for (const [, rowNumber] of xml.matchAll(/[<:]row\s(?:[^<>]{0,300}\s)?r=["'](\d+)/g)) {
    lastRowNumber = Math.max(lastRowNumber, Number(rowNumber));
  }
  const filledColumns = new Set<string>();
  for (const [, letters = '', rowNumber] of xml.matchAll(/\sr=["']([A-Z]+)(\d+)["'][^<>/]{0,300}>/g)) {
    filledColumns.add(letters);
    lastRowNumber = Math.max(lastRowNumber, Number(rowNumber));
  }
  return (
    lastRowNumber * [...filledColumns].reduce((last, letters) => Math.max(last, getColumnNumber(letters)), 1)
  );
}

/**
 * Rewrites two things that the parser would misread without notice: the 1904 date flag spelt `true`, which
 * it ignores, and error cells such as #DIV/0!, which it blanks.
 */
function normalizeWorkbook(bytes: Uint8Array): Uint8Array {
  const parts = unpackXmlParts(bytes);
  let cellCount = 0;
  for (const [name, content] of Object.entries(parts)) {
    if (name.endsWith('sharedStrings.xml')) continue;
    const xml = strFromU8(content);
    cellCount += countSpannedCells(xml);
    if (cellCount > MAX_CELLS_PER_FILE)
      throw new DomainError('fileTooManyCells', { limit: MAX_CELLS_PER_FILE });
    const normalizedXml = xml
      .replace(/\sdate1904=["']true["'](?=[^<]*>)/, ' date1904="1"')
      .replace(/\st=["']e["'](?=[^<>]{0,300}>)/g, ' t="str"');
    if (normalizedXml !== xml) parts[name] = strToU8(normalizedXml);
  }
  return zipSync(parts, { level: 0 });
}

function toRawCell(value: unknown): RawCell {
  if (typeof value === 'string') return value;
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (typeof value === 'number')
    return Number.isInteger(value) ? value : Number(value.toPrecision(EXCEL_PRECISION));
  if (!(value instanceof Date)) return '';
  // A serial date is a fraction of days, so midnight can arrive as 23:59:59.999.
  const date = new Date(Math.round(value.getTime() / 1000) * 1000);
  const isTimeOfDay = !(date.getUTCFullYear() >= FIRST_EXCEL_YEAR);
  return isTimeOfDay ? date.toISOString().slice(11, 19) : date;
}

function toRowSource({ sheet, data }: Sheet): RowSource {
  const rows = data
    .map((values, index) => ({ rowNumber: index + 1, cells: values.map(toRawCell) }))
    .filter((row) => row.cells.some(isFilled));
  return {
    sheet,
    leadingRows: rows.slice(0, LEADING_ROW_COUNT),
    impliesDecimalPoint: false,
    forEachRow: (visit) => {
      for (const row of rows) visit(row);
    },
  };
}

/** One source per sheet of an XLSX file. */
export async function openWorkbook(bytes: Uint8Array): Promise<RowSource[]> {
  try {
    return (await readWorkbook(normalizeWorkbook(bytes))).map(toRowSource);
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError('fileMalformed', { format: 'XLSX' });
  }
}
