import type { CrosstabCell, CrosstabRow } from '@core/queries/crosstab';
import { range } from 'd3-array';

import { mergeCounts } from '../kernels/accumulate';
import { type CellSet, createTotalSet, crossWithPivot } from './cell-sets';
import type { ColumnReader, ColumnValues } from './column-plans';
import { countLeafRows, type Cube, isPartialPeriod } from './cube';
import type { Pivot } from './pivot';

/** The rows of one level, filled column by column. */
interface RowBatch {
  addColumn: (readColumn: ColumnReader) => void;
  listRows: () => CrosstabRow[];
}

function createCellBatch(cube: Cube, set: CellSet, totals: CellSet) {
  const rowCounts = mergeCounts(countLeafRows(cube, cube.query.selection), set.byCell);
  const columns: ColumnValues[] = [];
  return {
    addColumn: (readColumn: ColumnReader) => columns.push(readColumn(set, totals)),
    getCell(index: number): CrosstabCell {
      const cell: CrosstabCell = {
        rowCount: rowCounts[index]!,
        values: columns.map(({ values }) => values[index] ?? null),
      };
      if (columns.some(({ operands }) => operands))
        cell.operands = columns.map(({ operands }) => operands?.[index] ?? null);
      return cell;
    },
  };
}

/** One row for each cell of `set`. */
export function createRowBatch(cube: Cube, set: CellSet, pivot: Pivot | null): RowBatch {
  const totals = createTotalSet(cube);
  const rowTotals = createCellBatch(cube, set, totals);
  const pivotCells =
    pivot && createCellBatch(cube, crossWithPivot(set, pivot), crossWithPivot(totals, pivot));

  function createRow(index: number): CrosstabRow {
    const labels = set.dimensions.map((dimension) => dimension.getLabel(set.getCode(dimension, index)));
    const row: CrosstabRow = { labels, ...rowTotals.getCell(index) };
    const dimension = set.dimensions.at(-1);
    if (dimension && isPartialPeriod(dimension, labels.at(-1) ?? null)) row.partial = true;
    if (pivotCells)
      row.cells = pivot.headers.map((_header, code) =>
        pivotCells.getCell(index * pivot.byValue.groupCount + code),
      );
    return row;
  }

  return {
    addColumn(readColumn) {
      if (set.cellCount === 0) return;
      rowTotals.addColumn(readColumn);
      pivotCells?.addColumn(readColumn);
    },
    listRows: () => range(set.cellCount).map(createRow),
  };
}
