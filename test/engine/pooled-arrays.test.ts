import { allocateFloat64, allocateInt32, allocateUint32 } from '@server/engine/pooled-arrays';
import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';

function allocateArrays() {
  return range(0, 5_000, 101).flatMap((length) =>
    [allocateInt32, allocateFloat64, allocateUint32].map((allocate) => allocate(length)),
  );
}

describe('pooled arrays', () => {
  it('are zeroed after earlier ones were filled', () => {
    for (const array of allocateArrays()) array.fill(1);
    expect(allocateArrays().filter((array) => array.some((value) => value !== 0))).toEqual([]);
  });

  it('do not overlap', () => {
    const arrays = allocateArrays().map((array, index) => array.fill(index));
    expect(arrays.filter((array, index) => array.some((value) => value !== index))).toEqual([]);
  });
});
