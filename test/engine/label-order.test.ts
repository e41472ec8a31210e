import { buildTextColumn } from '@server/engine/build-column';
import { compareAlphabetically } from '@server/engine/kernels/compare-labels';
import { presortLabels } from '@server/engine/kernels/presort-labels';
import { sortLabelCodes, sortLeadingLabelCodes } from '@server/engine/label-order';
import { runSteps } from '@server/engine/steps';
import { range } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const collator = new Intl.Collator('en', { numeric: true });

it('compares two labels exactly as the collator does', () => {
  const unit = fc.oneof(
    fc.constantFrom('0', '1', '9', '00', '7'.repeat(127)),
    fc.constantFrom('a', 'A', 'l', '·', 'ä', '\u0301', '\u0338', '٣', '²', '北', '🌾'),
    fc.nat(127).map((charCode) => String.fromCharCode(charCode)),
  );
  const text = fc.string({ unit, maxLength: 3 });
  const property = fc.property(text, text, text, (prefix, leftSuffix, rightSuffix) => {
    const labels = [prefix + leftSuffix, prefix + rightSuffix];
    return Math.sign(compareAlphabetically(...labels)) === collator.compare(...labels);
  });
  fc.assert(property, { seed: 1, numRuns: 10_000 });
});

it.each(['asc', 'desc'])('finds the leading labels in %s order as a full sort does', (direction) => {
  const column = buildTextColumn(range(70_000).map((index) => `Store ${(index * 7_919) % 70_001}`));
  const sortedCodes = direction === 'asc' ? sortLabelCodes(column) : sortLabelCodes(column).toReversed();
  expect(runSteps(sortLeadingLabelCodes(column, direction))).toEqual(sortedCodes.slice(0, 256));
});

it('sorts labels exactly as the collator alone does', () => {
  const units = fc.constantFrom('a', 'A', 'ä', 'z', '北', ' ', '_', '0', '1', '9');
  const property = fc.property(fc.array(fc.string({ unit: units }), { size: 'medium' }), (values) => {
    const column = buildTextColumn(values);
    expect(Array.from(sortLabelCodes(column), (code) => column.labels[code])).toEqual(
      column.labels.slice(1).sort(collator.compare),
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
