// A zone map holds the lowest and the highest code of each run of rows, by which a filter skips whole runs.
import { findRowIndex } from './kernels/filter-rows';
import { getOrEncode } from './memoize';

export const ROWS_PER_ZONE = 8_192;

/** A zone that spans over half of the `codeCount` codes is seldom skipped, so it is read no further and spans all. */
function createZoneMap(
  codes: Uint32Array,
  codeCount: number,
): { minCodes: Uint32Array; maxCodes: Uint32Array } {
  const minCodes = new Uint32Array(Math.ceil(codes.length / ROWS_PER_ZONE));
  const maxCodes = new Uint32Array(minCodes.length);
  const maxSpan = codeCount >> 1;
  for (let zone = 0; zone < minCodes.length; zone++) {
    let row = zone * ROWS_PER_ZONE;
    let min = codes[row]!;
    let max = min;
    for (const end = Math.min(row + ROWS_PER_ZONE, codes.length); row < end && max - min <= maxSpan; row++) {
      const code = codes[row]!;
      if (code < min) min = code;
      else if (code > max) max = code;
    }
    const isWide = max - min > maxSpan;
    minCodes[zone] = isWide ? 0 : min;
    maxCodes[zone] = isWide ? codeCount : max;
  }
  return { minCodes, maxCodes };
}

function concatenateRows(parts: readonly Int32Array[]): Int32Array {
  if (parts.length === 1) return parts[0]!;
  const rows = new Int32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    rows.set(part, offset);
    offset += part.length;
  }
  return rows;
}

/** The ascending `rows` without those of the zones in which no code can have a 1 in `mask`. */
export function skipZones(rows: Int32Array, codes: Uint32Array, mask: Uint8Array): Int32Array {
  if (rows.length <= ROWS_PER_ZONE) return rows;
  const { minCodes, maxCodes } = getOrEncode('zone-map', [codes], () => createZoneMap(codes, mask.length));
  const [firstCode, lastCode] = [mask.indexOf(1), mask.lastIndexOf(1)];
  const canMatch = (zone: number) => minCodes[zone]! <= lastCode && maxCodes[zone]! >= firstCode;
  const parts: Int32Array[] = [];
  for (let zone = 0; zone < minCodes.length; zone++) {
    if (!canMatch(zone)) continue;
    const start = findRowIndex(rows, zone * ROWS_PER_ZONE);
    while (zone < minCodes.length && canMatch(zone)) zone++;
    parts.push(rows.subarray(start, findRowIndex(rows, zone * ROWS_PER_ZONE, start)));
  }
  return concatenateRows(parts);
}
