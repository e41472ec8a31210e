import { GRAINS } from '@core/time/calendar';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { anyMetric } from '../metrics/metric-arbitraries';
import { indexByLabels, setUpMetricOracle } from '../metrics/metric-oracle';
import { fieldNames } from '../support/arbitraries';
import { TEST_OPTIONS } from '../support/property-options';
import { createWidgetQuery, runQuery } from '../support/run-widget';

const { checkQueries, queryGroups, queryTotals } = setUpMetricOracle();

const COUNT = { measure: { field: null, aggregation: 'count' } };
const textFields = fc.constantFrom('category', 'segment');
const grains = fc.constantFrom(...GRAINS);

/** `metrics` stand in for the widget's measures. */
function createWidgets(type, metricCount, dimension, options = {}) {
  return fc.record({
    type: fc.constant(type),
    metrics: fc.array(anyMetric, { minLength: metricCount, maxLength: metricCount }),
    dimension,
    options: fc.record({ ...options, grain: grains, measures: fc.constant(Array(metricCount).fill(COUNT)) }),
  });
}

function runChart(table, { metrics, ...widget }, request) {
  const query = { ...createWidgetQuery(widget), metrics: metrics.map(({ formula }) => formula) };
  return runQuery(table, query, { ...request, pageIndex: 0 });
}

/** A chart shows only its first groups, so `expected` may hold more. */
function expectSubset(groups, expected) {
  const actual = [...indexByLabels(groups)];
  expect(actual).toEqual(actual.map(([key]) => [key, expected.get(key)]));
}

describe('against DuckDB', TEST_OPTIONS, () => {
  it('a combo has the same values for each of its metrics', () =>
    checkQueries(createWidgets('combo', 3, fieldNames), async (table, widget, request) => {
      const { groups, timeline } = runChart(table, widget, request);
      const expected = await queryGroups(
        [{ field: widget.dimension, grain: timeline?.grain }],
        widget.metrics,
        request,
      );
      // A date axis draws a sum whose condition no row meets as zero, where DuckDB has null.
      const blank = widget.dimension === 'day' ? expect.toBeOneOf([null, 0]) : null;
      expectSubset(
        groups
          .filter(({ other, rowCount }) => !other && rowCount > 0)
          .map(({ label, value, otherValues }) => ({ labels: [label], values: [value, ...otherValues] })),
        new Map(Array.from(expected, ([key, values]) => [key, values.map((value) => value ?? blank)])),
      );
    }));

  it('small multiples have the same values in each panel', () =>
    checkQueries(
      createWidgets('multiples', 1, fc.constant('day'), { splitBy: textFields }),
      async (table, widget, request) => {
        const { groups, timeline, split } = runChart(table, widget, request);
        const dimensions = [{ field: widget.options.splitBy }, { field: 'day', grain: timeline?.grain }];
        const points = split.series
          .filter(({ other }) => !other)
          .flatMap(({ label, values }) =>
            groups.flatMap((group, index) =>
              group.other ? [] : { labels: [label, group.label], values: [values[index]] },
            ),
          );
        const expected = await queryGroups(dimensions, widget.metrics, request);
        expectSubset(
          // A line draws a sum of no values as zero, where DuckDB has null.
          points.filter(({ labels, values }) => values[0] || expected.get(JSON.stringify(labels))?.[0]),
          expected,
        );
      },
    ));

  it('a heat map has the same cells', () => {
    const columnDimension = fc.record({ field: fieldNames, grain: grains });
    return checkQueries(
      createWidgets('heatmap', 1, fieldNames, { columnDimension }),
      async (table, widget, request) => {
        const { rows, dimensions, pivot } = runChart(table, widget, request);
        const cells = rows.flatMap((row) =>
          pivot.headers.map(({ label, other }, index) => ({
            ...row.cells[index],
            other,
            labels: [...row.labels, label],
          })),
        );
        const axes = [...dimensions, pivot.dimension].map(({ name, grain }) => ({ field: name, grain }));
        expectSubset(
          cells.filter(({ other, rowCount }) => !other && rowCount > 0),
          await queryGroups(axes, widget.metrics, request),
        );
      },
    );
  });

  it('a scatter has a point for each group with both values', () =>
    checkQueries(createWidgets('scatter', 2, textFields), async (table, widget, request) => {
      const { points, omittedCount } = runChart(table, widget, request);
      const groups = await queryGroups([{ field: widget.dimension }], widget.metrics, request);
      const expected = new Map([...groups].filter(([, values]) => !values.includes(null)));
      expect(indexByLabels(points.map(({ label, x, y }) => ({ labels: [label], values: [x, y] })))).toEqual(
        expected,
      );
      expect(omittedCount).toBe(groups.size - expected.size);
    }));

  it('a funnel of values has the same stages', () =>
    checkQueries(createWidgets('funnel', 1, textFields), async (table, widget, request) => {
      const { rows } = runChart(table, widget, request);
      expectSubset(rows, await queryGroups([{ field: widget.dimension }], widget.metrics, request));
    }));

  it('a funnel of measures has the same stages', () =>
    checkQueries(createWidgets('funnel', 3, fc.constant(null)), async (table, widget, request) => {
      expect(runChart(table, widget, request).total.values).toEqual(
        await queryTotals(widget.metrics, request.filters),
      );
    }));
});
