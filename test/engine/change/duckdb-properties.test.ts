import { fsum } from 'd3-array';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { createDatasetArbitrary, FIELD_TYPES } from '../support/arbitraries';
import { createOracle, toConditionSql, toMeasureSql } from '../support/duckdb-oracle';
import { createTable } from '../support/run-widget';
import { runChange } from './run-change';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };

function createWidgets(...aggregations) {
  return fc
    .constantFrom(...aggregations)
    .map((aggregation) => ({ aggregation, measure: 'amount', options: { denominator: 'size' } }));
}

/** Rows alternate between the two periods. */
function explainRows(rows, widget) {
  return runChange(
    createTable(
      { ...FIELD_TYPES, period: 'number' },
      rows.map((row, index) => [...row, index % 2]),
    ),
    widget,
  );
}

function approximate(value, magnitude = Math.abs(value)) {
  return value === null ? null : expect.closeTo(value, 9 - Math.log10(magnitude + 1));
}

test('each contributor has the values that DuckDB computes over its rows', async () => {
  const oracle = await createOracle();
  onTestFinished(() => oracle.close());
  const widgets = createWidgets('sum', 'count', 'avg', 'ratio', 'min', 'max', 'median', 'distinct');
  const property = fc.asyncProperty(createDatasetArbitrary(), widgets, async ({ rows }, widget) => {
    await oracle.loadRows(rows);
    for (const { field, contributors } of explainRows(rows, widget).breakdowns) {
      const namedLabels = contributors.filter(({ otherCount }) => !otherCount).map(({ label }) => label);
      for (const { label, otherCount, previous, current } of contributors) {
        const filter = {
          field: field.name,
          op: 'in',
          values: otherCount ? namedLabels : [label],
          exclude: otherCount > 0,
        };
        const [expected] = await oracle.queryRows(`
          SELECT ${toMeasureSql(widget, 'rowid % 2 = 0')} AS previous, ${toMeasureSql(widget, 'rowid % 2 = 1')} AS current
          FROM facts WHERE ${toConditionSql([filter])}`);
        const emptyValue = widget.aggregation === 'sum' ? 0 : null;
        expect([previous, current]).toEqual(
          [expected.previous, expected.current].map((value) => approximate(value ?? emptyValue)),
        );
      }
    }
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('the contributions of every dimension add up to the change', () => {
  const property = fc.property(
    createDatasetArbitrary(),
    createWidgets('sum', 'count', 'avg', 'ratio'),
    ({ rows }, widget) => {
      const { change, breakdowns } = explainRows(rows, widget);
      fc.pre(change !== null);
      for (const { contributors } of breakdowns) {
        const contributions = contributors.map(({ contribution }) => contribution);
        expect(fsum(contributions)).toEqual(approximate(change, fsum(contributions, Math.abs)));
      }
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
