import type { CrosstabCell, CrosstabResult, CrosstabRow, PivotHeader } from '@core/queries/crosstab';
import type { Filter } from '@core/queries/filters';

import { createLabelFilter } from '@/utils/group-filters';

import { getRangeName, getRangeNames } from '@core/wording/range-names';
import { getTargetNoun } from '@core/wording/target-wording';
import type { ValueAction, ValueDetails } from '../details/value-details';
import type { ColumnPresenter } from './column-presenter';
import type { Block, CrosstabPresenter } from './crosstab-presenter';

/** One number of a table. */
export interface CellPosition {
  row: CrosstabRow;
  block: Block;
  column: ColumnPresenter;
}

/** The drill filters that, added to those of the request, select exactly the rows behind a cell. */
export function getCellFilters(
  { dimensions, pivot }: Pick<CrosstabResult, 'dimensions' | 'pivot'>,
  { labels }: CrosstabRow,
  header?: PivotHeader,
): Filter[] {
  const rowFilters = labels.map((label, depth) => createLabelFilter(dimensions[depth]!, { label }, []));
  return pivot && header
    ? [...rowFilters, createLabelFilter(pivot.dimension, header, pivot.headers)]
    : rowFilters;
}

export function getCellName({ listRowNames }: CrosstabPresenter, row: CrosstabRow, block: Block): string {
  const isGrandTotal = row.labels.length === 0 && !block.header;
  return [...listRowNames(row), ...(block.name && !isGrandTotal ? [block.name] : [])].join(', ');
}

/** The two values behind a change or a variance, each under the name of what it covers. */
function listOperandRows(
  { result, formatters, t }: CrosstabPresenter,
  column: ColumnPresenter,
  cell: CrosstabCell,
): ValueDetails['rows'] {
  const { index, comparison, target, elapsedRange, formatOperand } = column;
  const operands = cell.operands?.[index];
  if (!operands) return [];
  const ranges = operands.ranges ?? comparison;
  const actualRange = elapsedRange ?? (target?.hasUncoveredRows ? target.range : undefined);
  const names = ranges
    ? getRangeNames(ranges, result.today, formatters)
    : {
        current: actualRange
          ? t('actualWithin', { ns: 'crosstabs', range: getRangeName(actualRange, result.today, formatters) })
          : t('actual', { ns: 'crosstabs' }),
        previous: getTargetNoun({ t, result: { target } }),
      };
  return [
    { label: names.current, valueText: formatOperand(operands.current) },
    { label: names.previous, valueText: formatOperand(operands.base) },
  ];
}

/** The tapped `column` leads, and the cell's other numbers follow. */
export function describeCell(
  presenter: CrosstabPresenter,
  { row, block, column }: CellPosition,
  actions: ValueAction[],
): ValueDetails {
  const { columns, formatters, t } = presenter;
  const cell = block.getCell(row);
  const cellName = getCellName(presenter, row, block);
  const otherRows = columns
    .filter((other) => other !== column)
    .map(({ name, formatCell }) => ({ label: name, valueText: formatCell(cell, 'exact').text }));
  return {
    title: `${cellName} · ${column.name}`,
    valueText: column.formatCell(cell, 'exact').text,
    rows: [
      ...listOperandRows(presenter, column, cell),
      ...otherRows,
      { label: t('measures.rows'), valueText: formatters.formatCount(cell.rowCount) },
    ],
    actions,
  };
}
