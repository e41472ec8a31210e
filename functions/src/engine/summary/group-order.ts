import type { GroupOrder } from '@core/queries/query';

import type { Aggregate } from '../aggregate';
import { BLANK_CODE } from '../dictionary';
import type { Comparator } from '../kernels/sort-range';
import { getLabelRanks } from '../label-order';
import { isChronological } from '../time-columns';
import { hasValueOrder } from '../value-order';
import type { Level } from './levels';

const SIGNS = { asc: 1, desc: -1 };

/** Blanks come last in both directions. */
function compareByLabel({ column, valueCodes }: Level, direction: GroupOrder['direction']): Comparator {
  // The codes of dates and numbers are in order already.
  const ranks = column.type === 'text' ? getLabelRanks(column) : null;
  const getScore = (code: number) =>
    code === BLANK_CODE ? Infinity : SIGNS[direction] * (ranks ? ranks[code]! : code);
  return (left, right) => getScore(valueCodes[left]!) - getScore(valueCodes[right]!);
}

/** Groups without a value come last in both directions. Labels break ties. */
function compareByValue(level: Level, aggregate: Aggregate, direction: GroupOrder['direction']): Comparator {
  const scores = aggregate
    .merge(level.groups)
    .computeValues()
    .map((value) => (Number.isNaN(value) ? Infinity : SIGNS[direction] * value));
  const breakTie = compareByLabel(level, 'asc');
  return (left, right) =>
    scores[left] === scores[right] ? breakTie(left, right) : scores[left]! - scores[right]!;
}

/**
 * Orders the groups of the last level so that those of one outer group stay together: each level is ordered by
 * its own labels or subtotals. `sortAggregate` is the metric that `order` names, or else the first one.
 */
export function createGroupComparator(
  levels: readonly Level[],
  order: GroupOrder | undefined,
  sortAggregate: Aggregate | undefined,
): Comparator {
  const comparators = levels.map((level, index) => {
    if (order?.by === 'dimension' && order.index === index) return compareByLabel(level, order.direction);
    if (sortAggregate && order?.by === 'metric') return compareByValue(level, sortAggregate, order.direction);
    if (sortAggregate && !isChronological(level.column) && !hasValueOrder(level.column))
      return compareByValue(level, sortAggregate, 'desc');
    return compareByLabel(level, 'asc');
  });
  return (left, right) => {
    for (let index = 0; index < levels.length; index++) {
      const { codes } = levels[index]!.groups;
      if (codes[left] !== codes[right]) return comparators[index]!(codes[left]!, codes[right]!);
    }
    return 0;
  };
}
