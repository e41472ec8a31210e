import { sum } from 'd3-array';

import type { ValueCount, ValueOrder } from '@core/api/facets';

import { toResultValue } from '../aggregate';
import { BLANK_CODE, getSortedValues, groupByValue } from '../dictionary';
import { compareAlphabetically } from '../kernels/compare-labels';
import { filterByMask, listAllRows } from '../kernels/filter-rows';
import { type Comparator, sortRange } from '../kernels/sort-range';
import { getObjectId, memoizeByColumn } from '../memoize';
import { countRows } from '../scans';
import { narrowSelection } from '../selection';
import type { NumberColumn, TextColumn } from '../table';
import { createPositionComparator, getValuePositions } from '../value-order';
import { countSelectedCodes, type FieldRows } from './field-rows';
import { findKeptTotals, keepTotals, type Totals } from './kept-totals';

export type ValueRows = FieldRows<TextColumn | NumberColumn>;

/** Figures by label. The empty label is the blank. */
export interface Tally extends Totals {
  /** The entries to list, as indexes of the other arrays. */
  codes: Int32Array;
  labels: readonly string[];
  /** By label: the field's own order of values. Empty if it has none. */
  positions: ReadonlyMap<string, number>;
}

/** A group's states cost about as much as this many rows of a filter's pass. */
const ROWS_PER_GROUP = 4;

const labelNumbers = memoizeByColumn((column: NumberColumn): TextColumn => ({
  type: 'text',
  codes: groupByValue(column).codes,
  labels: Array.from(getSortedValues(column), (value, code) => (code === BLANK_CODE ? '' : String(value))),
}));

/** Numbers are listed as the labels of their digits, under the codes of `groupByValue`. */
export function toTextColumn(column: TextColumn | NumberColumn): TextColumn {
  return column.type === 'text' ? column : labelNumbers(column);
}

/** Aggregates only the rows of `codes`, into one group each. */
function tallyFewValues({ column, selection, metric }: ValueRows, codes: Int32Array): Tally {
  const textColumn = toTextColumn(column);
  const { codes: rowCodes, groupCount } = groupByValue(column);
  const mask = new Uint8Array(groupCount);
  const groupsByCode = new Uint32Array(groupCount);
  const labels: string[] = [];
  for (let group = 0; group < codes.length; group++) {
    const code = codes[group]!;
    mask[code] = 1;
    groupsByCode[code] = group;
    labels.push(textColumn.labels[code]!);
  }
  const matches = narrowSelection(selection, `codes:${getObjectId(codes)}`, (candidates) =>
    filterByMask(candidates, rowCodes, mask),
  );
  const grouping = { codes: new Uint32Array(rowCodes.length), groupCount: Math.max(1, codes.length) };
  const { rows } = matches;
  for (let i = 0; i < rows.length; i++) grouping.codes[rows[i]!] = groupsByCode[rowCodes[rows[i]!]!]!;
  return {
    codes: listAllRows(codes.length),
    labels,
    counts: countRows(matches, grouping),
    metricValues: metric?.aggregate(matches, grouping).computeValues(),
    positions: getValuePositions(textColumn),
  };
}

function computeTotals(part: ValueRows): Totals {
  return {
    counts: countSelectedCodes({ ...part, column: toTextColumn(part.column) }),
    metricValues: part.metric?.aggregate(part.selection, groupByValue(part.column)).computeValues(),
  };
}

/** The figures of the values with the ascending `codes`. */
export function tallyValues(part: ValueRows, codes: Int32Array, totals = computeTotals(part)): Tally {
  const column = toTextColumn(part.column);
  return { codes, labels: column.labels, positions: getValuePositions(column), ...totals };
}

/**
 * As `tallyValues`, for a field's list. Its totals are kept, so that searching, paging and sorting it read no row.
 * A search that finds none kept reads only the rows of its matches.
 */
export function tallyKeptValues(part: ValueRows, codes: Int32Array): Tally {
  const key = part.getTotalsKey();
  const totals = findKeptTotals(key);
  if (totals) return tallyValues(part, codes, totals);
  const column = toTextColumn(part.column);
  const unlistedCount = column.labels.length - codes.length;
  if (part.metric && unlistedCount * ROWS_PER_GROUP > column.codes.length) return tallyFewValues(part, codes);
  return tallyValues(part, codes, keepTotals(key, computeTotals(part)));
}

/** Adds up the figures of equal labels in several datasets. */
export function mergeTallies(tallies: readonly Tally[]): Tally {
  if (tallies.length === 1) return tallies[0]!;
  const capacity = sum(tallies, ({ codes }) => codes.length);
  const counts = new Int32Array(capacity);
  const hasMetric = tallies.some((tally) => tally.metricValues);
  const metricValues = hasMetric ? new Float64Array(capacity).fill(NaN) : undefined;
  const mergedCodes = new Map<string, number>();
  for (const tally of tallies) {
    for (const code of tally.codes) {
      const label = tally.labels[code]!;
      if (!mergedCodes.has(label)) mergedCodes.set(label, mergedCodes.size);
      const mergedCode = mergedCodes.get(label)!;
      counts[mergedCode]! += tally.counts[code]!;
      if (metricValues && tally.metricValues) metricValues[mergedCode] = tally.metricValues[code]!;
    }
  }
  const { positions } = tallies.find((tally) => tally.positions.size > 0) ?? tallies[0]!;
  return {
    codes: listAllRows(mergedCodes.size),
    labels: [...mergedCodes.keys()],
    counts,
    metricValues,
    positions,
  };
}

/** Values without a metric come last in either direction. Equal ones go by label. */
function createFigureComparator({ labels, counts, metricValues }: Tally, direction: 1 | -1): Comparator {
  const compareLabels: Comparator = (left, right) =>
    labels[left]! < labels[right]! ? -1 : Number(left !== right);
  if (!metricValues)
    return (left, right) => direction * (counts[right]! - counts[left]!) || compareLabels(left, right);
  // The difference is NaN, and so falsy, if either has no metric.
  return (left, right) =>
    direction * (metricValues[right]! - metricValues[left]!) ||
    Number(Number.isNaN(metricValues[left])) - Number(Number.isNaN(metricValues[right])) ||
    compareLabels(left, right);
}

function createComparator(tally: Tally, order: ValueOrder | undefined): Comparator {
  const { labels, positions } = tally;
  const compareFigures = createFigureComparator(tally, order === 'smallest' ? -1 : 1);
  if (order !== 'name' && (order || positions.size === 0)) return compareFigures;
  const comparePositions = createPositionComparator(positions);
  return (left, right) =>
    comparePositions(labels[left]!, labels[right]!) ||
    (order ? compareAlphabetically(labels[left]!, labels[right]!) : 0) ||
    compareFigures(left, right);
}

export function readEntry({ labels, counts, metricValues }: Tally, code: number): ValueCount {
  return {
    value: labels[code] === '' ? null : labels[code]!,
    count: counts[code]!,
    ...(metricValues && { metricValue: toResultValue(metricValues[code]!) }),
  };
}

/** The entries from rank `start` up to `end`. */
export function rankValues(
  tally: Tally,
  order: ValueOrder | undefined,
  start: number,
  end: number,
): ValueCount[] {
  return Array.from(sortRange(tally.codes, createComparator(tally, order), start, end), (code) =>
    readEntry(tally, code),
  );
}
