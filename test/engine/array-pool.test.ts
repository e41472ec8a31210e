import { allocateArray } from '@server/engine/kernels/array-pool';
import fc from 'fast-check';
import { expect, it } from 'vitest';

it('hands out zeros, whatever was written to earlier arrays', () => {
  const allocations = fc.array(fc.tuple(fc.constantFrom(Int32Array, Float64Array), fc.nat(2_500)));
  const property = fc.property(allocations, (requests) => {
    for (const [ArrayType, length] of requests) {
      const array = allocateArray(ArrayType, length);
      expect(array.filter((value) => value === 0)).toHaveLength(length);
      array.fill(-1);
    }
  });
  fc.assert(property, { seed: 1 });
});
