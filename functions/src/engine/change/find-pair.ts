import { decodeValue } from '../dictionary';
import { filterRows, type Selection } from '../selection';
import type { Steps } from '../steps';
import { getColumn } from '../table';
import { type ChangeQuery, mapPeriods } from './contributions';
import { findLeads, type Lead } from './find-leads';

/** Of the change within the outer group. */
const MIN_EXPLAINED_FRACTION = 0.7;
/** Of the rows of either part. A product is no pair with its own category. */
const MAX_ROW_SHARE = 0.7;
/** The outer group is the best of many, which a pair must allow for if that group is no cause by itself. */
const UNPROVEN_SEARCH_COUNT = 100;
const PROVEN_SEARCH_COUNT = 8;
/** With fewer randomly arriving rows in both periods together, a pair is too often a false positive. */
const MIN_RANDOM_ROW_COUNT = 16;

function countRows({ totals: { previous, current }, group }: Pick<Lead, 'totals' | 'group'>): number {
  return previous.rowCounts[group]! + current.rowCounts[group]!;
}

/** The group of another field that holds most of the first lead's change in far fewer rows than either has. */
export function* findPair(query: ChangeQuery, [outer, ...otherLeads]: readonly Lead[]): Steps<Lead | null> {
  if (!outer) return null;
  const column = getColumn(query.table, outer.field);
  const narrow = (selection: Selection) =>
    filterRows(selection, column, {
      op: 'in',
      values: [decodeValue(column, outer.group)],
      isExcluded: false,
    });
  const { leads } = yield* findLeads(
    {
      ...query,
      selections: mapPeriods(query.selections, narrow),
      references: query.references.map((chain) => chain.map(narrow)),
      history: query.history.map(narrow),
    },
    otherLeads.map(({ field }) => field),
    outer.isCause ? PROVEN_SEARCH_COUNT : UNPROVEN_SEARCH_COUNT,
  );
  const [inner] = leads;
  if (!inner?.isCause || inner.explainedFraction < MIN_EXPLAINED_FRACTION) return null;
  if (countRows(inner) < MIN_RANDOM_ROW_COUNT && !inner.hasFixedRows(inner.group)) return null;

  const { totals } = otherLeads.find(({ field }) => field === inner.field)!;
  const partRowCount = Math.min(countRows(outer), countRows({ totals, group: inner.group }));
  return countRows(inner) <= MAX_ROW_SHARE * partRowCount ? inner : null;
}
