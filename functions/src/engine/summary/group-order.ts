import type { GroupOrder } from '@core/queries/query';

import type { Aggregate } from '../aggregate';
import { BLANK_CODE } from '../dictionary';
import type { Comparator } from '../kernels/sort-range';
import { getLabelRanks } from '../label-order';
import type { Column } from '../table';
import { isChronological } from '../time-columns';
import { hasValueOrder } from '../value-order';
import { computeLevelValues, type Level } from './levels';

const SIGNS = { asc: 1, desc: -1 };

type LabelledGroups = Pick<Level, 'column' | 'valueCodes'>;

/** Whether the groups of `column` are by default in the order of their labels, not of their values. */
export function hasOwnOrder(column: Column): boolean {
  return isChronological(column) || hasValueOrder(column);
}

/** Blanks come last in both directions. */
export function compareByLabel(
  { column, valueCodes }: LabelledGroups,
  direction: GroupOrder['direction'],
): Comparator {
  // The codes of dates and numbers are in order already.
  const ranks = column.type === 'text' ? getLabelRanks(column) : null;
  const getScore = (code: number) =>
    code === BLANK_CODE ? Infinity : SIGNS[direction] * (ranks ? ranks[code]! : code);
  return (left, right) => getScore(valueCodes[left]!) - getScore(valueCodes[right]!);
}

/** Groups without a value come last in both directions. Labels break ties. */
export function compareByValue(
  level: LabelledGroups,
  values: Float64Array,
  direction: GroupOrder['direction'],
): Comparator {
  const scores = values.map((value) => (Number.isNaN(value) ? Infinity : SIGNS[direction] * value));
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
    if (!sortAggregate || (order?.by !== 'metric' && hasOwnOrder(level.column)))
      return compareByLabel(level, 'asc');
    const values = computeLevelValues(sortAggregate, levels, level);
    return compareByValue(level, values, order?.by === 'metric' ? order.direction : 'desc');
  });
  return (left, right) => {
    for (let index = 0; index < levels.length; index++) {
      const { codes } = levels[index]!.groups;
      if (codes[left] !== codes[right]) return comparators[index]!(codes[left]!, codes[right]!);
    }
    return 0;
  };
}
