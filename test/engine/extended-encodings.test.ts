import { buildNumberColumn } from '@server/engine/build-column';
import { decodeFixedPoint, encodeFixedPoint } from '@server/engine/fixed-point';
import { recordPredecessor } from '@server/engine/memoize';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('an encoding that extends its predecessor’s stands for the column’s own values', () => {
  const valuesArbitrary = fc.array(fc.constantFrom(NaN, 1, -7, 0.25, 3e12), { maxLength: 4 });
  const property = fc.property(
    valuesArbitrary,
    valuesArbitrary,
    valuesArbitrary,
    (shared, removed, added) => {
      const [predecessor, column] = [removed, added].map((rest) => buildNumberColumn([...shared, ...rest]));
      encodeFixedPoint(predecessor);
      recordPredecessor(column, predecessor, shared.length);
      const { limbs, places } = encodeFixedPoint(column);
      const decoded = decodeFixedPoint({ limbs: limbs.map((limb) => Float64Array.from(limb)), places });
      expect(decoded).toEqual(column.values.map((value) => value || 0));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
