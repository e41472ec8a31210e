import { range } from 'd3-array';

/** Palette indexes by series key. */
export type ColorIndexes = ReadonlyMap<string, number>;

/**
 * A distinct index for each of `seriesKeys`, as far as `colorCount` allows. A series keeps its index in `known`
 * unless an earlier entry has the same one; any other prefers an index that no known series has.
 */
export function assignColorIndexes(
  seriesKeys: readonly string[],
  known: ColorIndexes,
  colorCount: number,
): ColorIndexes {
  const assigned = new Map<string, number>();
  const freeIndexes = new Set(range(colorCount));
  for (const [key, index] of known) {
    if (seriesKeys.includes(key) && freeIndexes.delete(index)) assigned.set(key, index);
  }

  const knownIndexes = new Set(known.values());
  for (const key of seriesKeys.filter((seriesKey) => !assigned.has(seriesKey))) {
    const candidates = [...freeIndexes];
    const index =
      candidates.find((free) => !knownIndexes.has(free)) ?? candidates[0] ?? assigned.size % colorCount;
    freeIndexes.delete(index);
    assigned.set(key, index);
  }
  return assigned;
}
