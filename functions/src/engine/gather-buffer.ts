// Scans read the selected rows from one reused buffer, where a call gathers each column once. Allocating and
// collecting an array for each would add a tenth to their time.
import { getCapacity } from '../memory/capacity';
import { groupAll } from './dictionary';
import { isRowRange } from './kernels/filter-rows';
import { getRowBounds, takeCodes, takeIntegers, takeNumbers } from './kernels/take-rows';
import { getObjectId } from './memoize';
import type { Selection } from './selection';
import type { Grouping } from './table';

type ColumnArray = Uint32Array | Int32Array | Float64Array;

const WORD_BYTES = Float64Array.BYTES_PER_ELEMENT;

let buffer = new ArrayBuffer(0);
let usedBytes = 0;
let scanCacheId = -1;
/** By the ids of the rows and of the array that they were taken from. */
const gatheredArrays = new Map<string, ColumnArray>();

function alignBytes(byteCount: number): number {
  return Math.ceil(byteCount / WORD_BYTES) * WORD_BYTES;
}

/** Empties the buffer if another call used it last, or if it has fewer than `byteCount` bytes left. */
function reserveBytes({ scans }: Selection, byteCount: number): void {
  if (scanCacheId === getObjectId(scans) && usedBytes + byteCount <= buffer.byteLength) return;
  if (byteCount > buffer.byteLength) buffer = new ArrayBuffer(Math.max(byteCount, getCapacity().gatherBytes));
  scanCacheId = getObjectId(scans);
  usedBytes = 0;
  gatheredArrays.clear();
}

function takeEntries(source: ColumnArray, rows: Int32Array): ColumnArray {
  if (source instanceof Uint32Array)
    return takeCodes(source, rows, new Uint32Array(buffer, usedBytes, rows.length));
  if (source instanceof Int32Array)
    return takeIntegers(source, rows, new Int32Array(buffer, usedBytes, rows.length));
  return takeNumbers(source, rows, new Float64Array(buffer, usedBytes, rows.length));
}

function gatherEntries(source: ColumnArray, rows: Int32Array): ColumnArray {
  if (isRowRange(rows)) return source.subarray(...getRowBounds(rows));
  const key = `${getObjectId(rows)}:${getObjectId(source)}`;
  let gathered = gatheredArrays.get(key);
  if (!gathered) {
    gathered = takeEntries(source, rows);
    usedBytes += alignBytes(gathered.byteLength);
    gatheredArrays.set(key, gathered);
  }
  return gathered;
}

/** The groups and `values` of the selected rows. Use them at once, because the next call may overwrite them. */
export function gatherRows<Values extends Int32Array | Float64Array | null>(
  selection: Selection,
  { codes, groupCount }: Grouping,
  values: Values,
): { codes: Uint32Array; values: Values } {
  const { rows } = selection;
  // Room for both, so that gathering the values cannot overwrite the codes.
  if (!isRowRange(rows))
    reserveBytes(selection, alignBytes(rows.length * codes.BYTES_PER_ELEMENT) + rows.length * WORD_BYTES);
  return {
    codes: groupCount === 1 ? groupAll(rows.length).codes : (gatherEntries(codes, rows) as Uint32Array),
    values: (values && gatherEntries(values, rows)) as Values,
  };
}
