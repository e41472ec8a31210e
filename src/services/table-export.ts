import { hashKey } from '@tanstack/react-query';
import { range } from 'd3-array';

import type { ResultHeader } from '@core/queries/results';
import { addZoneSuffix } from '@core/time/header-zone';

import { createCsvWriter } from '@/lib/spreadsheets/csv-writer';
import type { ByteSink, ExportTable, SpreadsheetFormat } from '@/lib/spreadsheets/spreadsheet';
import type { WorkbookTexts } from '@/lib/spreadsheets/xlsx-writer';

import { createSharedFile } from './shared-files';

/** An export starts again when a load arrives between two of its chunks. */
const MAX_ATTEMPTS = 3;
/** The screen is redrawn after this many cells. */
const CELLS_PER_STEP = 25_000;

/** Consecutive rows of a table. */
export interface TableChunk extends ExportTable {
  /** Equal in all chunks of one version of the table. */
  header: ResultHeader;
  /** Of the whole table. */
  rowCount: number;
}

export interface ExportProgress {
  writtenCount: number;
  rowCount: number;
}

interface TableExport {
  format: SpreadsheetFormat;
  /** The workspace's zone, in which the table's times are. */
  timeZone: string;
  /** Resolves to at least one row, unless `rowOffset` is past the last. */
  readChunk: (rowOffset: number) => Promise<TableChunk>;
  describeFile: (header: ResultHeader) => WorkbookTexts & { title: string; period: string | null };
  onProgress: (progress: ExportProgress) => void;
  signal: AbortSignal;
}

type ExportOutcome = 'shared' | 'cancelled' | 'dataChanged';

/** The workbook writer is imported on first use, which keeps it and its compressor out of the app's start. */
async function loadWriterFactory(format: SpreadsheetFormat) {
  if (format === 'xlsx') return (await import('@/lib/spreadsheets/xlsx-writer')).createXlsxWriter;
  return ({ columns }: ExportTable, _texts: WorkbookTexts, sink: ByteSink) => createCsvWriter(columns, sink);
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

async function attemptExport({
  format,
  timeZone,
  readChunk,
  describeFile,
  onProgress,
  signal,
}: TableExport): Promise<ExportOutcome> {
  const [firstChunk, createWriter] = await Promise.all([readChunk(0), loadWriterFactory(format)]);
  if (signal.aborted) return 'cancelled';
  const { header, rowCount } = firstChunk;
  const columns = firstChunk.columns.map((column) =>
    column.hasTime ? { ...column, name: addZoneSuffix(column.name, timeZone) } : column,
  );
  const { title, period, ...texts } = describeFile(header);
  const file = createSharedFile({ title, period, extension: format });
  const writer = createWriter({ ...firstChunk, columns }, texts, file.append);
  const rowsPerStep = Math.ceil(CELLS_PER_STEP / columns.length);

  let writtenCount = 0;
  while (writtenCount < rowCount) {
    const chunk = writtenCount === 0 ? firstChunk : await readChunk(writtenCount);
    if (hashKey([chunk.header]) !== hashKey([header])) return 'dataChanged';
    for (const start of range(0, chunk.rows.length, rowsPerStep)) {
      await yieldToEventLoop();
      if (signal.aborted) return 'cancelled';
      const rows = chunk.rows.slice(start, start + rowsPerStep);
      writer.addRows(rows);
      writtenCount += rows.length;
      onProgress({ writtenCount, rowCount });
    }
  }
  writer.finish();
  await file.share();
  return 'shared';
}

/** Writes every row of one version of a table to a file, and shares it. */
export async function shareTable(tableExport: TableExport): Promise<ExportOutcome> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    const outcome = await attemptExport(tableExport);
    if (outcome !== 'dataChanged') return outcome;
  }
  return 'dataChanged';
}
