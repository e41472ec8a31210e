import { accumulateExtremes, accumulateRowCounts, accumulateSums } from '@server/engine/kernels/accumulate';
import { findRunExtremes, measureRuns, sumRuns } from '@server/engine/kernels/runs';
import { bisectRight } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const sortedInputs = fc
  .array(fc.record({ code: fc.nat(5), value: fc.integer(), isSelected: fc.boolean() }), {
    maxLength: 200,
    size: 'max',
  })
  .map((cells) => ({
    rows: Int32Array.from(cells.flatMap(({ isSelected }, row) => (isSelected ? [row] : []))),
    grouping: { codes: Uint32Array.from(cells, ({ code }) => code).sort(), groupCount: 6 },
    values: Float64Array.from(cells, ({ value }) => value),
  }));

it.each([
  ['counts', (_rows, runLengths) => runLengths, accumulateRowCounts],
  ['sums', sumRuns, accumulateSums],
  ['extremes', findRunExtremes, accumulateExtremes],
])('finds the same %s in runs as row by row', (_name, scanRuns, scanRows) => {
  const property = fc.property(sortedInputs, ({ rows, grouping, values }) => {
    const runEnds = new Int32Array(grouping.groupCount).map((_zero, code) =>
      bisectRight(grouping.codes, code),
    );
    expect(scanRuns(rows, measureRuns(rows, runEnds), values)).toEqual(scanRows(rows, grouping, values));
  });
  fc.assert(property, { seed: 1 });
});
