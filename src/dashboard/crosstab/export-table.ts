import type { CellValue } from '@core/datasets/fields';
import type { CrosstabRow } from '@core/queries/crosstab';

import type { ExportTable } from '@/lib/spreadsheets/spreadsheet';

import { removeCellResidue } from '../charts/chart-export';
import type { CrosstabPresenter } from './crosstab-presenter';

/** One for each column of each block, in the table's order. */
export function listNumberColumns({ blocks, columns }: CrosstabPresenter) {
  return blocks.flatMap((block) =>
    columns.map((column) => ({
      block,
      column,
      name:
        block.name && columns.length === 1
          ? block.name
          : [block.name, column.name].filter(Boolean).join(': '),
    })),
  );
}

/** Dates stay ISO text and numbers stay numbers, so that a spreadsheet can sort and chart them. */
function listLabelCells({ result, listRowNames, t }: CrosstabPresenter, row: CrosstabRow): CellValue[] {
  return result.dimensions.map(({ type }, depth) => {
    const label = row.labels[depth];
    if (label === undefined) return depth === row.labels.length ? t('total', { ns: 'crosstabs' }) : null;
    if (label === null) return listRowNames(row)[depth]!;
    return type === 'number' ? Number(label) : label;
  });
}

/** `rows` for a spreadsheet. A subtotal says "Total" in place of an inner group's label. */
export function toExportTable(presenter: CrosstabPresenter, rows: readonly CrosstabRow[]): ExportTable {
  const { result, t } = presenter;
  const numberColumns = listNumberColumns(presenter);
  const hasPeriodRows = result.dimensions.some(({ grain }) => grain);
  return {
    columns: [
      ...result.dimensions.map(({ name, type }) => ({ name, type })),
      ...numberColumns.map(({ name, column }) => ({ name, format: column.format })),
      ...(hasPeriodRows ? [{ name: t('details.partial') }] : []),
    ],
    rows: rows.map((row) => [
      ...listLabelCells(presenter, row),
      ...numberColumns.map(({ block, column }) =>
        removeCellResidue(block.getCell(row).values[column.index] ?? null),
      ),
      ...(hasPeriodRows ? [row.partial ? 1 : 0] : []),
    ]),
  };
}
