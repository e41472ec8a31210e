import { removeFloatResidue } from '@core/common/float-residue';
import type { CellValue } from '@core/datasets/fields';
import type { ColumnSum, FilePreview } from '@core/datasets/file-reading';
import { formatIsoDate } from '@core/time/calendar';
import { formatIsoDateTime, toEpochSecond } from '@core/time/date-time';
import { extent, fsum, range } from 'd3-array';

import type { ParsedColumn } from '../../engine/build-column';
import type { Table } from './layout/data-rows';
import type { ParsedRows } from './parsed-rows';
import { excerptRow, type QuestionLog } from './questions';
import type { TableReading } from './read-source';
import { isWithinRounding } from './totals/block';

const SAMPLE_ROW_COUNT = 10;
const LAST_ROW_COUNT = 3;

function getCellValue(column: ParsedColumn, rowIndex: number): CellValue {
  const value = column.values[rowIndex] ?? '';
  if (value === '' || Number.isNaN(value)) return null;
  if (column.type === 'datetime') return formatIsoDateTime(toEpochSecond(Number(value)));
  return column.type === 'date' ? formatIsoDate(Number(value)) : value;
}

export function listRows({ columns }: ParsedRows, startIndex: number, endIndex: number): CellValue[][] {
  return range(startIndex, endIndex).map((rowIndex) =>
    columns.map((column) => getCellValue(column, rowIndex)),
  );
}

function sumColumn(field: string, values: number[], fileTotal: number | undefined): ColumnSum {
  const sum = removeFloatResidue(fsum(values));
  if (fileTotal === undefined) return { field, sum, fileTotal: null };
  return {
    field,
    sum,
    fileTotal: { value: fileTotal, isMatching: isWithinRounding(fileTotal, sum, values.length) },
  };
}

/** The preview of a file that cannot be read until a question is answered. */
export function createEmptyPreview(log: QuestionLog): FilePreview {
  return {
    sheets: [],
    sheet: null,
    layout: null,
    fields: [],
    sampleRows: [],
    lastRows: [],
    rowCount: 0,
    sums: [],
    dateRanges: [],
    skippedColumns: [],
    questions: log.openQuestions,
    settledQuestions: log.settledQuestions,
  };
}

export function createPreview(
  { source, header }: Table,
  { fields, rows, fileTotals }: TableReading,
  log: QuestionLog,
): FilePreview {
  const { rowCount, skippedColumns } = rows;
  const sampleRowCount = Math.min(rowCount, SAMPLE_ROW_COUNT);
  const usedNames = new Set([...fields.map(({ name }) => name), ...skippedColumns]);
  const columns = header.names.filter((name, index) => header.titles[index] !== '' || usedNames.has(name));
  const preview: FilePreview = {
    ...createEmptyPreview(log),
    sheet: source.sheet,
    layout: {
      headerRow: header.rowNumber,
      header: header.kind,
      columns,
      leadingRows: source.leadingRows.map(excerptRow),
    },
    fields,
    sampleRows: listRows(rows, 0, sampleRowCount),
    lastRows: listRows(rows, Math.max(sampleRowCount, rowCount - LAST_ROW_COUNT), rowCount),
    rowCount,
    skippedColumns,
  };
  fields.forEach(({ name }, fieldIndex) => {
    const column = rows.columns[fieldIndex];
    if (!column || column.type === 'text') return;
    const [min, max] = extent(column.values);
    if (min === undefined) return;
    if (column.type === 'number') preview.sums.push(sumColumn(name, column.values, fileTotals.get(name)));
    else preview.dateRanges.push({ field: name, from: formatIsoDate(min), to: formatIsoDate(max) });
  });
  return preview;
}
