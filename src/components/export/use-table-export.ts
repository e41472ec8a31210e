import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResultHeader } from '@core/queries/results';

import { useWorkspace } from '@/contexts/workspace-context';
import { useResultDescription } from '@/hooks/use-result-description';
import { useShare } from '@/hooks/use-share';
import type { ExportTable, SpreadsheetFormat } from '@/lib/spreadsheets/spreadsheet';
import { showToast } from '@/lib/toast';
import { fetchRowChunk, type RowsRequest } from '@/services/dataset-queries';
import { type ExportProgress, shareTable, type TableChunk } from '@/services/table-export';

/** A table made from a result on the device, all rows that a request selects, or rows read in chunks. */
export type TableSource =
  | { kind: 'result'; result: ResultHeader; getTable: () => ExportTable }
  | { kind: 'rows'; request: RowsRequest; rowCount: number }
  | { kind: 'chunks'; readChunk: (rowOffset: number) => Promise<TableChunk>; rowCount: number };

async function readChunk(source: TableSource, rowOffset: number): Promise<TableChunk> {
  if (source.kind === 'chunks') return source.readChunk(rowOffset);
  if (source.kind === 'result') {
    const table = source.getTable();
    return { ...table, header: source.result, rowCount: table.rows.length };
  }
  const { table, ...header } = await fetchRowChunk(source.request, rowOffset);
  return { ...table, header, rowCount: header.rowCount };
}

/** Shares `source` as a spreadsheet. Unmounting cancels an export in progress. */
export function useTableExport(title: string, source: TableSource) {
  const { t } = useTranslation('sharing');
  const { timeZone } = useWorkspace().workspace;
  const describeResult = useResultDescription();
  const [progress, setProgress] = useState<ExportProgress>();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function describeFile(header: ResultHeader) {
    const { restriction, filters, period, notApplied, dataTime } = describeResult(header);
    return {
      // A CSV file has no notes, and a long title loses its end.
      title: [restriction, title].filter(Boolean).join(' '),
      period,
      dataSheetName: t('dataSheet'),
      notesSheetName: t('aboutSheet'),
      notes: [title, filters, notApplied, dataTime].filter((note) => note !== null),
    };
  }

  const mutation = useShare(async (format: SpreadsheetFormat) => {
    controllerRef.current = new AbortController();
    setProgress(undefined);
    const outcome = await shareTable({
      format,
      timeZone,
      readChunk: (rowOffset) => readChunk(source, rowOffset),
      describeFile,
      onProgress: setProgress,
      signal: controllerRef.current.signal,
    });
    if (outcome === 'dataChanged') showToast(t('dataChanging'), { tone: 'error' });
  });

  return {
    /** The format of the export in progress. */
    pendingFormat: mutation.isPending ? mutation.variables : undefined,
    progress,
    start: mutation.mutate,
    cancel: () => {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
