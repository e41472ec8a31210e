import type { Field } from '@core/datasets/fields';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import { range } from 'd3-array';

import { groupByValue } from '../dictionary';
import { getNumberColumn } from '../formulas/formula-columns';
import { listRowTerms } from '../metrics/metric';
import { scanExtremes } from '../scans';
import type { Selection } from '../selection';
import { getColumn, type Grouping } from '../table';
import {
  type ChangeQuery,
  computeGroupTotals,
  computeRowShares,
  type GroupTotals,
  mapPeriods,
} from './contributions';
import type { FieldEvidence } from './score-groups';
import type { FieldHistory } from './usual-movement';

export interface Candidate extends FieldEvidence {
  field: Field;
  /** Those with rows in either compared period. */
  groups: number[];
}

/** Tests whether `group` has the same share of the rows in every period, as with one row per store and day. */
function createFixedRowsTest({ totals, references }: FieldHistory): (group: number) => boolean {
  const { previous, current } = totals;
  const periods = [current, ...references.flat()];
  return (group) =>
    periods.every(
      ({ rowCounts, totalRowCount }) =>
        rowCounts[group]! * previous.totalRowCount === previous.rowCounts[group]! * totalRowCount,
    );
}

function computeLargestRowChanges(query: ChangeQuery, grouping: Grouping): Float64Array {
  const { expression } = query.metric;
  const [term] = expression.kind === 'input' ? listRowTerms(expression) : [];
  const measure = term && AGGREGATION_TRAITS[term.name].precision !== 'integer' ? term.operands[0] : null;
  if (!measure) return new Float64Array(grouping.groupCount);

  const { previous, current } = mapPeriods(query.selections, (selection) => {
    const { min, max } = scanExtremes(selection, grouping, getNumberColumn(query.table, measure));
    return max.map((largest, group) => Math.max(largest, -min[group]!, 0) || 0);
  });
  return current.map((size, group) => Math.abs(size - previous[group]!));
}

/** Null if fewer than two groups of `field` have rows. */
export function gatherEvidence(query: ChangeQuery, field: Field): Candidate | null {
  const grouping = groupByValue(getColumn(query.table, field));
  // The references, the history and the previous period mostly are the same selections.
  const totalsByIdentity = new Map<object, GroupTotals>();
  function getTotals(selection: Selection): GroupTotals {
    const groupTotals =
      totalsByIdentity.get(selection.identity) ?? computeGroupTotals(query, selection, grouping);
    totalsByIdentity.set(selection.identity, groupTotals);
    return groupTotals;
  }
  const totals = mapPeriods(query.selections, getTotals);
  const rowShares = computeRowShares(totals);
  const groups = range(grouping.groupCount).filter((group) => rowShares[group]! > 0);
  if (groups.length < 2) return null;
  const history: FieldHistory = {
    totals,
    references: query.references.map((chain) => chain.map(getTotals)),
    history: query.history.map(getTotals),
    lengthRatio: query.lengthRatio,
  };
  return {
    field,
    groups,
    ...history,
    hasFixedRows: createFixedRowsTest(history),
    largestRowChanges: computeLargestRowChanges(query, grouping),
  };
}
