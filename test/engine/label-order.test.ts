import { buildTextColumn } from '@server/engine/build-column';
import { presortLabels } from '@server/engine/kernels/presort-labels';
import { compareAlphabetically, sortLabelCodes } from '@server/engine/label-order';
import { runSteps } from '@server/engine/steps';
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

it('presorts by base letters and by the value of numbers', () => {
  const expected = [
    '',
    '_x',
    'Äpfel',
    'birne',
    'Store 2',
    'store 009',
    'Store 10',
    `Store ${'9'.repeat(60)}`,
    'Север',
  ];
  const labels = expected.toReversed();
  expect(Array.from(runSteps(presortLabels(labels)), (index) => labels[index])).toEqual(expected);
});
