import { DomainError } from '@core/errors/domain-error';

import { findDecimalPlaces } from './build-column';
import { groupAll } from './dictionary';
import { type Expression, evaluateExpression, listInputs, mapInputs } from './formulas/expression';
import { removeResidue } from './formulas/operations';
import { createVector, type Vector } from './formulas/vectors';
import { mergeCounts } from './kernels/accumulate';
import type { Metric } from './metrics/metric';
import { aggregateTerm, getTermPlaces } from './metrics/terms';
import { countRows } from './scans';
import type { Selection } from './selection';
import type { Grouping, Table } from './table';
import { aggregateTarget } from './targets/aggregate-target';
import { getOwnRows } from './targets/extended-table';

/** Of one metric: its terms times its groups. A state takes 4 to about 30 bytes. */
const MAX_STATE_COUNT = 10_000_000;

/** A metric's state for each group. Totals, periods and Other merge states, never finished values. */
export interface Aggregate {
  rowCounts: Int32Array;
  /** One value per group; NaN where the metric has none. */
  computeValues: () => Float64Array;
  /** `target.codes` is indexed by this aggregate's groups. */
  merge: (target: Grouping) => Aggregate;
  /** What a formula is computed from. Under `where`, a term has fewer rows than the formula. */
  terms?: Aggregate[];
}

interface TermState {
  aggregate: Aggregate;
  /** Null for a target, whose decimal places depend on whether a group holds part of a period. */
  decimalPlaces: number | null;
}

function readTerm({ aggregate, decimalPlaces }: TermState): Vector {
  const values = aggregate.computeValues();
  return createVector(values, decimalPlaces ?? findDecimalPlaces(values));
}

/** Merges the terms one by one, and evaluates the formula only on their merged values. */
function combineTerms(expression: Expression<TermState>, rowCounts: Int32Array): Aggregate {
  return {
    rowCounts,
    terms: listInputs(expression).map(({ aggregate }) => aggregate),
    computeValues() {
      const values = removeResidue(evaluateExpression(expression, readTerm));
      // A formula without terms gives one constant.
      return values.length === 1 ? new Float64Array(rowCounts.length).fill(values[0]!) : values;
    },
    merge: (target) =>
      combineTerms(
        mapInputs(expression, (term) => ({ ...term, aggregate: term.aggregate.merge(target) })),
        mergeCounts(rowCounts, target),
      ),
  };
}

/** Accumulates `metric` over the selected rows of each group. `grouping.codes` is indexed by row. */
export function aggregateRows(
  table: Table,
  selection: Selection,
  grouping: Grouping,
  { expression }: Metric,
): Aggregate {
  const rows = { table, selection, grouping };
  const ownRows = getOwnRows(rows);
  const soleTerm = expression.kind === 'input' ? expression.input : null;
  if (soleTerm && soleTerm.name !== 'target' && soleTerm.restrictions.length === 0) {
    return aggregateTerm(ownRows, soleTerm);
  }
  if (listInputs(expression).length * grouping.groupCount > MAX_STATE_COUNT) {
    throw new DomainError('metricHasTooManyGroups');
  }
  const states = mapInputs(expression, (term): TermState =>
    term.name === 'target'
      ? { aggregate: aggregateTarget(rows, term), decimalPlaces: null }
      : { aggregate: aggregateTerm(ownRows, term), decimalPlaces: getTermPlaces(ownRows.table, term) },
  );
  return combineTerms(states, countRows(selection, ownRows.grouping));
}

/** Whether the metric reads no row of `group`: it has none, or none meets the metric's conditions. */
export function isGroupEmpty({ rowCounts, terms }: Aggregate, group: number): boolean {
  return terms ? terms.every((term) => term.rowCounts[group] === 0) : rowCounts[group] === 0;
}

/** Converts a computed value for a response: JSON has no NaN, infinity or negative zero. */
export function toResultValue(value: number): number | null {
  if (Number.isNaN(value)) return null;
  if (!Number.isFinite(value)) throw new DomainError('resultOutOfRange');
  return value === 0 ? 0 : value;
}

/** The metric over the rows of all groups together. */
export function computeTotal(aggregate: Aggregate): number | null {
  return toResultValue(aggregate.merge(groupAll(aggregate.rowCounts.length)).computeValues()[0]!);
}
