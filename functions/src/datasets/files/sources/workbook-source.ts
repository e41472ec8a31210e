import { DomainError } from '@core/errors/domain-error';
import type { EpochDay } from '@core/time/calendar';
import { CFB, type ParsingOptions, read, type WorkBook } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { z } from 'zod';

import { SERIAL_EPOCH_1900, SERIAL_EPOCH_1904 } from '../cells/date-text';
import type { RowSource, SourceList } from './row-source';
import { type SheetGrid, toRowSource } from './sheet-grid';
import { unpackWorkbook } from './workbook-archive';
import { convertCell, createFormatReader, getLocaleFormat } from './workbook-cells';
import { WorksheetReader } from './worksheet-xml';

const PARSING_OPTIONS: ParsingOptions = { dense: true, cellNF: true, cellText: false, cellHTML: false };
/** [MS-XLS] 2.4.345 Window1, whose sixth 16-bit field is the index of the active sheet. */
const WINDOW_RECORD = { type: 0x3d, activeSheetOffset: 10 };
const RECORD_HEADER_BYTES = 4;

/** SheetJS parses these properties of an XLSX file, but leaves them out of its types. */
const xlsxMetadataSchema = z.object({
  Workbook: z.object({
    Sheets: z.array(z.object({ id: z.string().default('') })),
    WBView: z.array(z.object({ activeTab: z.coerce.number() })),
    CalcPr: z.object({ fullCalcOnLoad: z.coerce.string().default('') }),
  }),
  Styles: z.object({ CellXf: z.array(z.object({ numFmtId: z.coerce.number().catch(0) })).default([]) }),
  SSF: z.record(z.string(), z.string().optional()),
});

function getSerialEpochDay(workbook: WorkBook): EpochDay {
  return workbook.Workbook?.WBProps?.date1904 ? SERIAL_EPOCH_1904 : SERIAL_EPOCH_1900;
}

/** `grids` is parallel to the workbook's sheets, and undefined for one that cannot be read. */
function listSources(workbook: WorkBook, grids: (SheetGrid | undefined)[], activeIndex = 0): SourceList {
  const sources: RowSource[] = [];
  const hiddenSources: RowSource[] = [];
  workbook.SheetNames.forEach((name, index) => {
    const grid = grids[index];
    // Another sheet must not be read in place of the active one.
    if (!grid && index === activeIndex) throw new Error(`Sheet ${index} cannot be parsed`);
    const isHidden = Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden);
    if (grid) (isHidden ? hiddenSources : sources).push(toRowSource(name, grid, getSerialEpochDay(workbook)));
  });
  return { sources, hiddenSources, activeSheet: workbook.SheetNames[activeIndex] };
}

function readXlsx(bytes: Buffer): SourceList {
  const { sheets, sharedStrings, metadata } = unpackWorkbook(bytes);
  // Repacked, so that SheetJS sees only the parts whose size has been checked.
  const archive = zipSync(Object.fromEntries(metadata), { level: 0 });
  const workbook = read(Buffer.from(archive.buffer), { sheets: [] });
  const { Workbook: settings, Styles: styles, SSF: formats } = xlsxMetadataSchema.parse(workbook);
  const patterns = styles.CellXf.map(({ numFmtId }) => formats[numFmtId] ?? getLocaleFormat(numFmtId));
  const applyFormat = createFormatReader(getSerialEpochDay(workbook));
  const reader = new WorksheetReader(sharedStrings, (value, style) => applyFormat(value, patterns[style]));
  const gridsById = new Map([...sheets].map(([id, part]) => [id, reader.readSheet(part)]));
  reader.clearPlaceholderResults(['1', 'true'].includes(settings.CalcPr.fullCalcOnLoad));

  const grids = settings.Sheets.map(({ id }) => {
    const grid = gridsById.get(id);
    // Sheets that share a part would multiply its cells beyond the limit.
    gridsById.delete(id);
    return grid;
  });
  return listSources(workbook, grids, settings.WBView[0]?.activeTab);
}

function convertSheets(workbook: WorkBook, activeIndex?: number): SourceList {
  const applyFormat = createFormatReader(getSerialEpochDay(workbook));
  const grids = workbook.SheetNames.map((name) => {
    const worksheet = workbook.Sheets[name];
    if (!worksheet) return undefined;
    const rows = worksheet['!type'] === 'chart' ? [] : (worksheet['!data'] ?? []);
    return {
      rows: rows.map((row) => Array.from(row, (cell) => convertCell(cell, applyFormat))),
      merges: worksheet['!merges'] ?? [],
    };
  });
  return listSources(workbook, grids, activeIndex);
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
    convertSheets(read(bytes, { ...PARSING_OPTIONS }), findActiveXlsSheet(bytes)),
  );
}

/** Many systems export an HTML table or Excel 2003 XML under the name `.xls`. `raw` keeps their text as text. */
export function openMarkup(text: string): SourceList {
  return refuseMalformed('XLS', () =>
    convertSheets(read(text.trimStart(), { ...PARSING_OPTIONS, type: 'string', raw: true })),
  );
}
