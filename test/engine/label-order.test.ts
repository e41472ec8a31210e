import { buildTextColumn } from '@server/engine/build-column';
import { compareAlphabetically, sortLabelCodes } from '@server/engine/label-order';
import fc from 'fast-check';
import { expect, it } from 'vitest';

it('sorts labels exactly as the collator alone does', () => {
  const units = fc.constantFrom('a', 'A', 'ä', 'z', '北', ' ', '_', '0', '1', '9');
  const property = fc.property(fc.array(fc.string({ unit: units }), { size: 'medium' }), (values) => {
    const column = buildTextColumn(values);
    expect(Array.from(sortLabelCodes(column), (code) => column.labels[code])).toEqual(
      column.labels.slice(1).sort(compareAlphabetically),
    );
  });
  fc.assert(property, { seed: 1 });
});
