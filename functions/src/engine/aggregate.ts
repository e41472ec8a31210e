import { assertNever } from '@core/common/assert-never';
import { DomainError } from '@core/errors/domain-error';

import { aggregateDistinct, aggregateMedian } from './aggregations/holistic';
import {
  aggregateAverage,
  aggregateCount,
  aggregateExtreme,
  aggregateRatio,
  aggregateSum,
} from './aggregations/algebraic';
import { groupAll } from './dictionary';
import type { Measure } from './measure';
import type { Selection } from './selection';
import { getColumn, type Grouping, type Table } from './table';

/** A measure's state for each group. Totals, periods and Other merge states, never finished values. */
export interface Aggregate {
  rowCounts: Int32Array;
  /** One value per group; NaN where the measure has none. */
  computeValues: () => Float64Array;
  /** `target.codes` is indexed by this aggregate's groups. */
  merge: (target: Grouping) => Aggregate;
}

/** Accumulates `measure` over the selected rows of each group. `grouping.codes` is indexed by row. */
export function aggregateRows(
  table: Table,
  selection: Selection,
  grouping: Grouping,
  measure: Measure,
): Aggregate {
  switch (measure.aggregation) {
    case 'count':
      return aggregateCount(selection, grouping, measure.field && getColumn(table, measure.field));
    case 'sum':
      return aggregateSum(selection, grouping, getColumn(table, measure.field));
    case 'avg':
      return aggregateAverage(selection, grouping, getColumn(table, measure.field));
    case 'min':
    case 'max':
      return aggregateExtreme(selection, grouping, getColumn(table, measure.field), measure.aggregation);
    case 'distinct':
      return aggregateDistinct(selection, grouping, getColumn(table, measure.field));
    case 'median':
      return aggregateMedian(selection, grouping, getColumn(table, measure.field));
    case 'ratio': {
      const denominator = getColumn(table, measure.denominator);
      return aggregateRatio(selection, grouping, getColumn(table, measure.field), denominator);
    }
    default:
      return assertNever(measure);
  }
}

/** Converts a computed value for a response: JSON has no NaN, infinity or negative zero. */
export function toResultValue(value: number): number | null {
  if (Number.isNaN(value)) return null;
  if (!Number.isFinite(value)) throw new DomainError('resultOutOfRange');
  return value === 0 ? 0 : value;
}

/** The measure over the rows of all groups together. */
export function computeTotal(aggregate: Aggregate): number | null {
  return toResultValue(aggregate.merge(groupAll(aggregate.rowCounts.length)).computeValues()[0]!);
}
