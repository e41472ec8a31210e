import type { Field } from '@core/datasets/fields';

import type { Aggregate } from '../aggregate';
import type { GroupedRows } from '../aggregations/aggregate-function';
import { scanCounts } from '../aggregations/states/counts';
import { getPairs } from '../composite-groupings';
import { BLANK_CODE, groupByValue } from '../dictionary';
import type { Formula } from '../formulas/compile-formula';
import { getFormulaColumn } from '../formulas/formula-columns';
import { mergeCounts } from '../kernels/accumulate';
import { mergeGroupings } from '../kernels/regroup-rows';
import { getColumn, type Grouping } from '../table';

/** Keeps the rows on each group's last date with data. */
export interface Closing {
  kind: 'closing';
  dateField: Field;
  /**
   * A row has data if it has a value for any of these; null stands for `count()`, to which every row is data.
   * All terms of one `closing` call share the list, so they close on the same date.
   */
  measures: (Formula | null)[];
}

/** Maps each pair on its group's last day to that group, and all other pairs to one extra group. */
function groupLastDays(dayCodes: Uint32Array, { codes: groups, groupCount }: Grouping): Grouping {
  // Date codes ascend with the date, from the blank on.
  const lastDayCodes = new Uint32Array(groupCount);
  groups.forEach((group, pair) => {
    lastDayCodes[group] = Math.max(lastDayCodes[group]!, dayCodes[pair]!);
  });
  const codes = groups.map((group, pair) =>
    dayCodes[pair] !== BLANK_CODE && dayCodes[pair] === lastDayCodes[group] ? group : groupCount,
  );
  return { codes, groupCount: groupCount + 1 };
}

/** Keeps a state for each pair of group and day, because merged groups may close on another day. */
export function aggregateClosing(
  { table, selection, grouping }: GroupedRows,
  { dateField, measures }: Closing,
  aggregateGroups: (grouping: Grouping) => Aggregate,
): Aggregate {
  const pairs = getPairs(grouping, groupByValue(getColumn(table, dateField)));
  const byPair = aggregateGroups(pairs.byRow);
  const valueCounts = measures.map(
    (measure) => scanCounts(selection, pairs.byRow, measure && getFormulaColumn(table, measure)).valueCounts,
  );
  const dayCodes = pairs.toInner.codes.map((dayCode, pair) =>
    valueCounts.some((counts) => counts[pair]! > 0) ? dayCode : BLANK_CODE,
  );

  function createClosing(toGroup: Grouping): Aggregate {
    return {
      rowCounts: mergeCounts(byPair.rowCounts, toGroup),
      computeValues: () =>
        byPair.merge(groupLastDays(dayCodes, toGroup)).computeValues().subarray(0, toGroup.groupCount),
      merge: (target) => createClosing(mergeGroupings(toGroup, target)),
    };
  }
  return createClosing(pairs.toOuter);
}
