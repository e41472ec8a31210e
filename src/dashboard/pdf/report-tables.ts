import type { TFunction } from 'i18next';

import type { QueryRequest } from '@core/api/queries';
import { ROWS_PER_PAGE } from '@core/common/limits';
import type { CrosstabResult, CrosstabRow } from '@core/queries/crosstab';
import type { ResultHeader, RowsResult } from '@core/queries/results';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { formatRows } from '@/components/table/format-rows';
import type { Formatters } from '@/i18n/use-formatters';
import { fetchCrosstabChunk, fetchRowChunk } from '@/services/dataset-queries';

import { listNotes } from '../crosstab/crosstab-notes';
import { createCrosstabPresenter, listOuterRows } from '../crosstab/crosstab-presenter';
import { listNumberColumns } from '../crosstab/export-table';
import type { ReportTable } from './report';

interface TableWording {
  t: TFunction<'charts'>;
  formatters: Formatters;
}

/** About 50 pages. Of a longer table nobody reads the end, so it is cut short and says so. */
const ROW_LIMITS = { whole: 2_000, excerpt: ROWS_PER_PAGE };

/** Reads the rows to print, all from the version of the data that `header` names. */
async function readRows<Row>(
  header: ResultHeader,
  rowCount: number,
  readChunk: (rowOffset: number) => Promise<ResultHeader & { rows: Row[] }>,
): Promise<Row[]> {
  const printedCount = rowCount > ROW_LIMITS.whole ? ROW_LIMITS.excerpt : rowCount;
  let rows: Row[] = [];
  while (rows.length < printedCount) {
    const chunk = await readChunk(rows.length);
    if (
      chunk.datasetVersion !== header.datasetVersion ||
      chunk.rowCount !== header.rowCount ||
      chunk.rows.length === 0
    )
      throw new Error(`The table changed before rowOffset ${rows.length} was read`);
    rows = rows.concat(chunk.rows);
  }
  return rows.slice(0, printedCount);
}

function listExcerptNotes(shownCount: number, rowCount: number, { t }: TableWording): string[] {
  return shownCount < rowCount ? [t('dashboard.excerpt', { ns: 'sharing', shownCount, rowCount })] : [];
}

export async function readRowsTable(
  request: QueryRequest<'widget'>,
  result: RowsResult,
  wording: TableWording,
): Promise<ReportTable> {
  const { columns } = result.table;
  const rows = await readRows(result, result.rowCount, async (rowOffset) => {
    const { table, ...header } = rowOffset === 0 ? result : await fetchRowChunk(request, rowOffset);
    return { ...header, rows: table.rows };
  });
  return {
    columns: columns.map(({ name, type }) => ({ name, isNumeric: type === 'number' })),
    rows: formatRows(columns, rows, wording.formatters).map((texts) => ({
      cells: texts.map((text) => ({ text })),
    })),
    notes: listExcerptNotes(rows.length, result.rowCount, wording),
  };
}

function getLevel(
  { labels }: CrosstabRow,
  { dimensions }: CrosstabResult,
): ReportTable['rows'][number]['level'] {
  if (labels.length === 0) return 'total';
  if (dimensions.length === 1) return undefined;
  return labels.length === 1 ? 'subtotal' : 'inner';
}

/** Of a table that is too long, the outer groups say more than the inner groups of the first one. */
async function readCrosstabRows(
  request: QueryRequest<'widget'>,
  result: CrosstabResult,
): Promise<CrosstabRow[]> {
  if (result.rows.length === result.nestedGroupCount) return result.rows;
  if (result.nestedGroupCount > ROW_LIMITS.whole) return listOuterRows(result);
  return readRows(result, result.nestedGroupCount, (rowOffset) => fetchCrosstabChunk(request, rowOffset));
}

export async function readCrosstabTable(
  request: QueryRequest<'widget'>,
  { widget, result }: { widget: WidgetDefinition; result: CrosstabResult },
  wording: TableWording,
): Promise<ReportTable> {
  const rows = await readCrosstabRows(request, result);
  const presenter = createCrosstabPresenter(widget, { ...result, rows }, wording);
  const blocks = presenter.blocks.map((block) => ({ ...block, name: block.shortName }));
  const numberColumns = listNumberColumns({ ...presenter, blocks });
  // The headers of a pivot with one column name only its values.
  const measureNotes = result.pivot && presenter.columns.length === 1 ? [presenter.columns[0]!.name] : [];
  return {
    columns: [
      { name: result.dimensions.map(({ name }) => name).join(' / '), isNumeric: false },
      ...numberColumns.map(({ name }) => ({ name, isNumeric: true })),
    ],
    rows: [...rows, result.total].map((row) => ({
      level: getLevel(row, result),
      cells: [
        { text: presenter.listRowNames(row).at(-1)! },
        ...numberColumns.map(({ block, column }) => column.formatCell(block.getCell(row))),
      ],
    })),
    notes: [
      ...measureNotes,
      ...listNotes(presenter),
      ...listExcerptNotes(rows.length, result.nestedGroupCount, wording),
    ],
  };
}
