// Each load gives a field a new column, whose leading rows are usually those of the previous one. A lineage gives
// equal leading rows equal ids, so that what was computed from them outlives the load.
import { hash } from 'node:crypto';

import { sort } from 'd3-array';

import { findRowIndex } from './kernels/filter-rows';
import { getObjectId, getOrEncode } from './memoize';
import { type Column, getRowCount } from './table';

/** The rows from `start` up to the exclusive `end`. */
export interface RowRange {
  start: number;
  end: number;
}

/** The rows that one load wrote, up to the next span. Columns that share `id` are equal up to any of these rows. */
interface Span {
  start: number;
  id: string;
}

/** A column, or the ascending rows that meet a condition. */
type RowData = Column | Int32Array;

/** A longer lineage starts again, which costs one rebuild of what depends on it. */
const MAX_SPAN_COUNT = 500;
/** Each block is at least this many times as long as the next, so their number is logarithmic. */
const MIN_BLOCK_RATIO = 2;

const lineages = new WeakMap<RowData, readonly Span[]>();

function createSpan(data: RowData, start: number): Span {
  return { start, id: String(getObjectId(data)) };
}

function getSpans(data: RowData): readonly Span[] {
  let spans = lineages.get(data);
  if (!spans) lineages.set(data, (spans = [createSpan(data, 0)]));
  return spans;
}

/** Two columns get the same id only if their first `rowCount` values are equal. `rowCount` must be positive. */
export function getPrefixId(data: RowData, rowCount: number): string {
  return getSpans(data).findLast(({ start }) => start < rowCount)!.id;
}

/** Records that the first `sharedRowCount` values of `column` are those of `predecessor`. */
export function recordPredecessor(column: Column, predecessor: Column, sharedRowCount: number): void {
  const sharedSpans = getSpans(predecessor).filter(({ start }) => start < sharedRowCount);
  if (sharedSpans.length < MAX_SPAN_COUNT)
    lineages.set(column, [...sharedSpans, createSpan(column, sharedRowCount)]);
}

function deriveSpans(name: string, inputs: readonly RowData[]): Span[] {
  const starts = new Set([0, ...inputs.flatMap(getSpans).map(({ start }) => start)]);
  return sort(starts).map((start) => {
    const inputIds = inputs.map((input) => getPrefixId(input, start + 1));
    return { start, id: hash('sha256', JSON.stringify([name, inputIds]), 'base64url') };
  });
}

/** Records that each row of `data` follows from that row of `inputs` alone, by the rule that `name` identifies. */
export function recordDerivation<Data extends RowData>(
  data: Data,
  name: string,
  inputs: readonly Column[],
): Data {
  lineages.set(data, deriveSpans(name, inputs));
  return data;
}

/** Records that `column` holds the values of `source` in the ascending `rows`. */
export function recordSubset(column: Column, source: Column, rows: Int32Array): Column {
  const spans = deriveSpans('subset', [source, rows]);
  lineages.set(
    column,
    spans.map(({ start, id }) => ({ start: findRowIndex(rows, start), id })),
  );
  return column;
}

export function getRangeLength({ start, end }: RowRange): number {
  return end - start;
}

/** Cuts the first `rowCount` rows where loads began. As in a log-structured merge tree, most loads change only short blocks. */
export function listBlocks(column: Column, rowCount: number): RowRange[] {
  const blocks: RowRange[] = [];
  const spans = getSpans(column);
  spans.forEach((span, index) => {
    const end = Math.min(spans[index + 1]?.start ?? rowCount, rowCount);
    let { start } = span;
    if (start >= end) return;
    while (blocks.length > 0 && getRangeLength(blocks.at(-1)!) < MIN_BLOCK_RATIO * (end - start)) {
      start = blocks.pop()!.start;
    }
    blocks.push({ start, end });
  });
  return blocks;
}

/** Applies `encode` to each block of `column`, unless it did so for an earlier version. `name` must identify `encode`. */
export function encodeBlocks<Encoding extends object>(
  name: string,
  column: Column,
  encode: (block: RowRange) => Encoding,
): Encoding[] {
  return listBlocks(column, getRowCount(column)).map((block) =>
    getOrEncode([name, block.start, block.end, getPrefixId(column, block.end)].join(), [], () =>
      encode(block),
    ),
  );
}
