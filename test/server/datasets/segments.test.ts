import { decodeColumn, encodeColumn } from '@server/datasets/segments/column-codec';
import { computeStatistics, mayShareValues } from '@server/datasets/segments/column-statistics';
import { takeRows } from '@server/datasets/segments/column-values';
import { concatenateColumns } from '@server/datasets/segments/concatenate-columns';
import { MAX_RUN_BYTES } from '@server/datasets/segments/manifest';
import { splitIntoRuns } from '@server/datasets/segments/stage-runs';
import { buildColumn } from '@server/engine/build-column';
import { range } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 200 };

describe.each([
  [
    'text',
    fc.oneof(
      fc.constantFrom('', 'a', '__proto__', '\ud800', '\udc00', '\ufeffa'),
      fc.string({ unit: 'binary' }),
    ),
  ],
  [
    'number',
    fc.oneof(
      fc.double({ noDefaultInfinity: true }),
      fc.integer().map((cents) => cents / 100),
      fc.constant(NaN),
    ),
  ],
  ['date', fc.option(fc.integer({ min: -20, max: 20 }), { nil: NaN })],
])('a %s column', (type, valueArbitrary) => {
  test('is unchanged by encoding and decoding', async () => {
    const property = fc.asyncProperty(fc.array(valueArbitrary), async (values) => {
      const column = buildColumn({ type, values });
      expect(await decodeColumn(await encodeColumn(column))).toEqual(column);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reduced to some rows equals the column of a load of those', () => {
    const property = fc.property(
      fc.array(valueArbitrary, { minLength: 1 }),
      fc.array(fc.nat()),
      (values, picks) => {
        const rows = picks.map((pick) => pick % values.length);
        expect(takeRows(buildColumn({ type, values }), Int32Array.from(rows))).toEqual(
          buildColumn({ type, values: rows.map((row) => values[row]) }),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('has bounds that never rule out one of its values', () => {
    const property = fc.property(valueArbitrary, fc.array(valueArbitrary), (value, others) => {
      const [single, all] = [[value], [...others, value]].map((values) =>
        computeStatistics(buildColumn({ type, values })),
      );
      expect(mayShareValues(single, all)).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('joined from parts equals the column of one load', () => {
    const property = fc.property(fc.array(fc.array(valueArbitrary)), (loads) => {
      const parts = loads.map((values) => buildColumn({ type, values }));
      expect(concatenateColumns(type, parts)).toEqual(buildColumn({ type, values: loads.flat() }));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([255, 256, 65_535, 65_536])(
  'codes are wide enough for %i labels and the blank',
  async (labelCount) => {
    const labels = range(labelCount).map(String);
    const parts = [labels.slice(0, 200), labels.slice(200)].map((values) =>
      buildColumn({ type: 'text', values }),
    );
    const column = await decodeColumn(await encodeColumn(concatenateColumns('text', parts)));
    expect(Array.from(column.codes, (code) => column.labels[code])).toEqual(labels);
  },
);

test.each([
  { values: [1, 1200, NaN], expected: 0 },
  { values: [1.1, -3.25, 2.5], expected: 2 },
  { values: [1e21, 1.5e-7], expected: 8 },
])('$values have $expected decimal places', ({ values, expected }) => {
  expect(buildColumn({ type: 'number', values }).decimalPlaces).toBe(expected);
});

test.each([
  ['narrow rows evenly', 200_000, 8, [50_000, 50_000, 50_000, 50_000]],
  ['wide rows by their bytes', 600, MAX_RUN_BYTES / 256, [256, 256, 88]],
])('a load divides %s into runs', (_label, rowCount, bytesPerRow, expected) => {
  expect(splitIntoRuns(new Int32Array(rowCount).fill(bytesPerRow))).toEqual(expected);
});

test('damaged bytes are rejected', async () => {
  const bytes = await encodeColumn(buildColumn({ type: 'number', values: range(100) }));
  bytes[bytes.length - 20] ^= 1;
  await expect(decodeColumn(bytes)).rejects.toThrow();
});
