import { DomainError } from '@core/errors/domain-error';
import type { EpochDay } from '@core/time/calendar';
import {
  type CellObject,
  CFB,
  type ParsingOptions,
  type Range,
  read,
  type WorkBook,
  type WorkSheet,
} from '@e965/xlsx';
import { zipSync } from 'fflate';
import { z } from 'zod';

import { SERIAL_EPOCH_1900, SERIAL_EPOCH_1904 } from '../cells/date-text';
import { isYear } from '../cells/period-text';
import { isFilled, LEADING_ROW_COUNT, type RawRow, type RowSource, type SourceList } from './row-source';
import { unpackWorkbook } from './workbook-archive';
import { createCellConverter } from './workbook-cells';

type SheetRow = (CellObject | undefined)[];

/** Stubs are the cells without a value, among them the formulas that were never calculated. */
const PARSING_OPTIONS: ParsingOptions = {
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  sheetStubs: true,
};
/** [MS-XLS] 2.4.345 Window1, whose sixth 16-bit field is the index of the active sheet. */
const WINDOW_RECORD = { type: 0x3d, activeSheetOffset: 10 };
const RECORD_HEADER_BYTES = 4;

/** SheetJS parses an XLSX file's views and calculation settings, but leaves them out of its types. */
const workbookViewsSchema = z.object({ WBView: z.array(z.object({ activeTab: z.coerce.number() })) });
const recalculationSchema = z.object({ CalcPr: z.object({ fullCalcOnLoad: z.enum(['1', 'true']) }) });

function getRows(worksheet: WorkSheet): (SheetRow | undefined)[] {
  return worksheet['!data'] ?? [];
}

function hasContent(cell: CellObject | undefined): boolean {
  return cell !== undefined && (cell.t !== 'z' || cell.f !== undefined);
}

/**
 * A label that is merged over several rows belongs to each of them. An amount belongs to the group once, so a
 * number is repeated only as a year or in the first column.
 */
function fillMergedRows(
  rows: (SheetRow | undefined)[],
  merges: Range[],
  isLabel: (cell: CellObject) => boolean,
): void {
  for (const { s: start, e: end } of merges) {
    const firstRow = rows[start.r] ?? [];
    const cell = firstRow[start.c];
    if (!cell || !(isLabel(cell) || firstRow.findIndex(hasContent) === start.c)) continue;
    for (const row of rows.slice(start.r + 1, end.r + 1)) {
      if (row?.some(hasContent)) row[start.c] = cell;
    }
  }
}

function toRowSource(sheet: string, worksheet: WorkSheet, serialEpochDay: EpochDay): RowSource {
  const rows = getRows(worksheet);
  const convertCell = createCellConverter(serialEpochDay);
  const merges = (worksheet['!merges'] ?? []).toSorted((left, right) => left.s.c - right.s.c);
  fillMergedRows(rows, merges, (cell) => typeof convertCell(cell) === 'string' || isYear(String(cell.v)));

  const rawRows: RawRow[] = [];
  let columnCount = 0;
  rows.forEach((row = [], rowIndex) => {
    const cells = [...row.slice(0, row.findLastIndex(hasContent) + 1)].map(convertCell);
    columnCount = Math.max(columnCount, cells.length);
    if (cells.some(isFilled)) rawRows.push({ rowNumber: rowIndex + 1, cells });
    // Releases the cell objects, which take several times the memory of their values.
    rows[rowIndex] = undefined;
  });

  return {
    sheet,
    serialEpochDay,
    columnCount,
    leadingRows: rawRows.slice(0, LEADING_ROW_COUNT),
    impliesDecimalPoint: false,
    forEachRow: (visit) => rawRows.forEach((row) => visit(row)),
  };
}

function listSources(workbook: WorkBook, activeIndex = 0): SourceList {
  const serialEpochDay = workbook.Workbook?.WBProps?.date1904 ? SERIAL_EPOCH_1904 : SERIAL_EPOCH_1900;
  const activeSheet = workbook.SheetNames[activeIndex];
  const sources: RowSource[] = [];
  const hiddenSources: RowSource[] = [];
  workbook.SheetNames.forEach((name, index) => {
    const worksheet = workbook.Sheets[name];
    // SheetJS leaves out a sheet that it cannot parse, and another must not be read in its place.
    if (!worksheet && name === activeSheet) throw new Error(`Sheet ${index} cannot be parsed`);
    if (!worksheet || worksheet['!type'] === 'chart') return;
    const isHidden = Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden);
    (isHidden ? hiddenSources : sources).push(toRowSource(name, worksheet, serialEpochDay));
  });
  return { sources, hiddenSources, activeSheet };
}

/** Some programs store zero as the result of every formula, and ask Excel to calculate when it opens the file. */
function clearPlaceholderResults(workbook: WorkBook): void {
  if (!recalculationSchema.safeParse(workbook.Workbook).success) return;
  const formulaCells = Object.values(workbook.Sheets)
    .flatMap(getRows)
    .flatMap((row = []) => row.filter((cell): cell is CellObject => cell?.f !== undefined));
  if (formulaCells.every((cell) => !cell.v)) for (const cell of formulaCells) cell.t = 'z';
}

function readXlsx(bytes: Buffer): SourceList {
  const { parts, hasFormulas } = unpackWorkbook(bytes);
  // Repacked, so that SheetJS sees only the parts whose size has been checked.
  const archive = zipSync(Object.fromEntries(parts), { level: 0 });
  const workbook = read(Buffer.from(archive.buffer), { ...PARSING_OPTIONS, cellFormula: hasFormulas });
  if (hasFormulas) clearPlaceholderResults(workbook);
  return listSources(workbook, workbookViewsSchema.safeParse(workbook.Workbook).data?.WBView[0]?.activeTab);
}

/** SheetJS does not report an XLS file's active sheet. */
function findActiveXlsSheet(bytes: Buffer): number | undefined {
  const container = CFB as {
    read(bytes: Buffer, options: { type: 'buffer' }): unknown;
    find(file: unknown, path: string): { content: Uint8Array } | null;
  };
  const records = Buffer.from(
    container.find(container.read(bytes, { type: 'buffer' }), 'Workbook')?.content ?? [],
  );
  for (let offset = 0; offset + RECORD_HEADER_BYTES <= records.length;) {
    const dataOffset = offset + RECORD_HEADER_BYTES;
    if (records.readUInt16LE(offset) === WINDOW_RECORD.type) {
      return records.readUInt16LE(dataOffset + WINDOW_RECORD.activeSheetOffset);
    }
    offset = dataOffset + records.readUInt16LE(offset + 2);
  }
  return undefined;
}

function refuseMalformed(format: string, readSources: () => SourceList): SourceList {
  try {
    return readSources();
  } catch (error) {
    if (error instanceof DomainError) throw error;
    const isEncrypted = error instanceof Error && /password|encrypt/i.test(error.message);
    throw isEncrypted ? new DomainError('fileEncrypted') : new DomainError('fileMalformed', { format });
  }
}

export function openXlsx(bytes: Buffer): SourceList {
  return refuseMalformed('XLSX', () => readXlsx(bytes));
}

export function openXls(bytes: Buffer): SourceList {
  return refuseMalformed('XLS', () =>
    listSources(read(bytes, { ...PARSING_OPTIONS }), findActiveXlsSheet(bytes)),
  );
}

/** Many systems export an HTML table or Excel 2003 XML under the name `.xls`. `raw` keeps their text as text. */
export function openMarkup(text: string): SourceList {
  return refuseMalformed('XLS', () =>
    listSources(read(text.trimStart(), { ...PARSING_OPTIONS, type: 'string', raw: true })),
  );
}
