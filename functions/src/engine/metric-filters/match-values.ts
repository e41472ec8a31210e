import type { CellValue, Field } from '@core/datasets/fields';
import type { MetricCondition } from '@core/queries/filters';
import { getMetricKey } from '@core/queries/metric-filters';
import { assertNever } from '@server/engine/assert-never';
import { ascending, range } from 'd3-array';

import { aggregateRows } from '../aggregate';
import { FIRST_VALUE_CODE, getSortedValues, groupByValue } from '../dictionary';
import { sortRange } from '../kernels/sort-range';
import { getObjectId } from '../memoize';
import type { Metric } from '../metrics/metric';
import type { Predicate } from '../predicates';
import { countRows } from '../scans';
import { filterRows, type Selection, shareScan } from '../selection';
import { type Column, getColumn, type Table } from '../table';

export interface ValueTest {
  /** A text or a number. */
  field: Field;
  condition: MetricCondition;
  metric: Metric;
  /** For `inactive`: selects the rows of the last days. */
  recentDays: Predicate | null;
}

/** The `count` codes with the highest `direction * values`. Of equal ones, the lower label or number wins. */
function rankCodes(
  codes: readonly number[],
  column: Column,
  values: Float64Array,
  { count, direction }: { count: number; direction: 1 | -1 },
): number[] {
  const compareLabels = (left: number, right: number) =>
    column.type === 'text' ? ascending(column.labels[left], column.labels[right]) : left - right;
  const compare = (left: number, right: number) =>
    direction * (values[right]! - values[left]!) || compareLabels(left, right);
  return [...sortRange(new Int32Array(codes), compare, 0, count)];
}

function findMatchingCodes(table: Table, selection: Selection, test: ValueTest): number[] {
  const { field, metric, recentDays } = test;
  const { kind, value } = test.condition;
  const column = getColumn(table, field);
  const byValue = groupByValue(column);
  const rowCounts = countRows(selection, byValue);
  const codes = range(FIRST_VALUE_CODE, rowCounts.length).filter((code) => rowCounts[code]! > 0);
  if (kind === 'inactive') {
    const recentRows = filterRows(selection, getColumn(table, recentDays!.field), recentDays!);
    const recentCounts = countRows(recentRows, byValue);
    return codes.filter((code) => recentCounts[code] === 0);
  }

  const values = aggregateRows(table, selection, byValue, metric).computeValues();
  const valuedCodes = codes.filter((code) => !Number.isNaN(values[code]));
  switch (kind) {
    case 'top':
      return rankCodes(valuedCodes, column, values, { count: value, direction: 1 });
    case 'bottom':
      return rankCodes(valuedCodes, column, values, { count: value, direction: -1 });
    case 'above':
      return valuedCodes.filter((code) => values[code]! > value);
    case 'below':
      return valuedCodes.filter((code) => values[code]! < value);
    default:
      return assertNever(kind);
  }
}

/** The values of a field that have rows in `selection` and pass `test`. The blank never does. */
export function findMatchingValues(table: Table, selection: Selection, test: ValueTest): CellValue[] {
  const { kind, value, metric } = test.condition;
  const column = getColumn(table, test.field);
  const key = JSON.stringify(['matching-values', getObjectId(column), kind, value, getMetricKey(metric)]);
  return shareScan(selection, key, () => {
    const valuesByCode = column.type === 'text' ? column.labels : getSortedValues(column);
    return findMatchingCodes(table, selection, test).map((code) => valuesByCode[code]!);
  });
}
