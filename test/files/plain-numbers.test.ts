import { parseNumberText } from '@server/datasets/files/cells/number-text';
import fc from 'fast-check';
import { expect, it } from 'vitest';

it('reads a plain decimal as the double nearest to its text', () => {
  const decimals = fc.stringMatching(/^-?\d{1,15}(\.\d{1,20})?$/, { size: 'max' });
  const property = fc.property(decimals, (text) => {
    expect(parseNumberText(text).readings[0]).toBe(Number(text));
  });
  fc.assert(property, { seed: 1, numRuns: 2_000 });
});
