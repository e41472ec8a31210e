import { sort } from 'd3-array';

import { getFieldKey } from '@core/datasets/fields';
import { isChangeCalculation } from '@core/queries/crosstab';

import type { ChangeScope } from '../widget-actions';
import { type CellPosition, getCellFilters } from './cell-details';
import type { CrosstabPresenter } from './crosstab-presenter';

/**
 * The change that What changed explains for a number: the one in its own column, or in another column of its metric,
 * or else the one that a KPI would show. Undefined if the cell has none.
 */
export function findCellChange(
  { widget, result, columns }: CrosstabPresenter,
  { row, block, column }: CellPosition,
): ChangeScope | undefined {
  const dateDimensions = result.dimensions.concat(result.pivot?.dimension ?? []).filter(({ grain }) => grain);
  const dateField = dateDimensions[0]?.name ?? result.periodField;
  if (!dateField) return undefined;

  const cell = block.getCell(row);
  const [changeColumn] = sort(
    columns.filter(
      (other) => other.metricIndex === column.metricIndex && isChangeCalculation(other.calculation),
    ),
    (other) => other !== column,
  );
  if (changeColumn) {
    const operands = cell.operands?.[changeColumn.index];
    return operands ? { dateField, ranges: operands.ranges ?? changeColumn.comparison } : undefined;
  }

  const hasBase = getCellFilters(result, row, block.header)
    .filter(({ field }) => dateDimensions.some(({ name }) => name === field))
    .every(({ field, values }) => field === dateField && values[0] !== null);
  // A viewer may not read beyond the dates that the author fixed.
  const isConfined =
    result.openFields !== undefined &&
    widget.localFilters.some(({ field }) => getFieldKey(field) === getFieldKey(dateField));
  return cell.rowCount > 0 && hasBase && !isConfined ? { dateField } : undefined;
}
