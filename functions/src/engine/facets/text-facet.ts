import { sum } from 'd3-array';

import {
  MAX_FACET_VALUES,
  type TextFacet,
  type ValueCount,
  VALUES_PER_PAGE,
  type ValuesResult,
} from '@core/api/facets';
import { foldSearchText } from '@core/common/search-text';

import { BLANK_CODE, getCodesByLabel, groupByValue } from '../dictionary';
import { listAllRows } from '../kernels/filter-rows';
import { sortRange } from '../kernels/sort-range';
import { countRows } from '../scans';
import type { TextColumn } from '../table';
import { createPositionComparator, getValuePositions } from '../value-order';
import { countDomain, type FieldRows } from './field-rows';
import { searchLabels } from '../label-search';

type TextRows = FieldRows<TextColumn>;

/** Row counts by label. The empty label is the blank. */
interface Tally {
  /** The entries to list, as indexes of the other arrays. */
  codes: Int32Array;
  labels: readonly string[];
  counts: Int32Array;
  /** The counts without filters. */
  domainCounts: Int32Array;
}

function tallyPart(part: TextRows, foldedSearch: string): Tally {
  const { column, selection } = part;
  const domain = countDomain(part);
  const isInDomain = (code: number) => domain.counts[code]! > 0;
  return {
    codes: foldedSearch === '' ? domain.codes : searchLabels(column, foldedSearch).filter(isInDomain),
    labels: column.labels,
    counts: countRows(selection, groupByValue(column)),
    domainCounts: domain.counts,
  };
}

function mergeTallies(tallies: readonly Tally[]): Tally {
  const capacity = sum(tallies, ({ codes }) => codes.length);
  const counts = new Int32Array(capacity);
  const domainCounts = new Int32Array(capacity);
  const mergedCodes = new Map<string, number>();
  for (const tally of tallies) {
    for (const code of tally.codes) {
      const label = tally.labels[code]!;
      const mergedCode = mergedCodes.get(label) ?? mergedCodes.size;
      mergedCodes.set(label, mergedCode);
      counts[mergedCode]! += tally.counts[code]!;
      domainCounts[mergedCode]! += tally.domainCounts[code]!;
    }
  }
  return { codes: listAllRows(mergedCodes.size), labels: [...mergedCodes.keys()], counts, domainCounts };
}

function tallyValues(parts: readonly TextRows[], search: string): Tally {
  const tallies = parts.map((part) => tallyPart(part, foldSearchText(search)));
  return tallies.length === 1 ? tallies[0]! : mergeTallies(tallies);
}

/** The entries from rank `start` up to `end`: in the field's own order, by descending score, and by label. */
function rankValues(
  parts: readonly TextRows[],
  { codes, labels, counts }: Tally,
  scores: Int32Array,
  start: number,
  end: number,
): ValueCount[] {
  const positions = parts.map(({ column }) => getValuePositions(column)).find(({ size }) => size > 0);
  const comparePositions = createPositionComparator(positions ?? new Map());
  const compare = (left: number, right: number) =>
    comparePositions(labels[left]!, labels[right]!) ||
    scores[right]! - scores[left]! ||
    (labels[left]! < labels[right]! ? -1 : Number(left !== right));
  return Array.from(sortRange(codes, compare, start, end), (code) => ({
    value: labels[code] === '' ? null : labels[code]!,
    count: counts[code]!,
  }));
}

function countValue(parts: readonly TextRows[], value: string | null): ValueCount {
  const count = sum(parts, (part) => {
    const code = value === null ? BLANK_CODE : getCodesByLabel(part.column).get(value);
    return code === undefined ? 0 : tallyPart(part, '').counts[code];
  });
  return { value, count };
}

export function computeTextFacet(
  name: string,
  parts: readonly TextRows[],
  pickedValues: readonly string[],
): TextFacet {
  const tally = tallyValues(parts, '');
  const valueCount = tally.codes.length;
  const hasBlanks = parts.some((part) => countDomain(part).counts[BLANK_CODE]! > 0);
  // Chips are ordered by their unfiltered counts, so that they keep their positions as filters change.
  const scores = valueCount <= MAX_FACET_VALUES ? tally.domainCounts : tally.counts;
  return {
    type: 'text',
    name,
    valueCount,
    values: rankValues(parts, tally, scores, 0, MAX_FACET_VALUES),
    pinnedValues: [...pickedValues, ...(hasBlanks ? [null] : [])].map((value) => countValue(parts, value)),
  };
}

export function searchValues(
  parts: readonly TextRows[],
  search: string,
  pageIndex: number,
): Pick<ValuesResult, 'values' | 'matchCount'> {
  const tally = tallyValues(parts, search);
  const start = pageIndex * VALUES_PER_PAGE;
  return {
    matchCount: tally.codes.length,
    values: rankValues(parts, tally, tally.counts, start, start + VALUES_PER_PAGE),
  };
}
