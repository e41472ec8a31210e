import { getGroupFilters } from '@/utils/group-filters';
import { range } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { fieldNames, OPTIONS } from '../support/arbitraries';
import { TEST_OPTIONS } from '../support/property-options';
import { runSummary, runWidget } from '../support/run-widget';
import { anyMetric } from './metric-arbitraries';
import { indexByLabels, setUpMetricOracle } from './metric-oracle';

const { checkQueries, queryGroups, queryTotals } = setUpMetricOracle();

describe('against DuckDB', TEST_OPTIONS, () => {
  it('pages through the same groups, subtotals and totals', () => {
    const queries = fc.record({
      dimensions: fc.array(fc.record({ field: fieldNames, grain: OPTIONS.grain }), {
        minLength: 1,
        maxLength: 3,
      }),
      metrics: fc.array(anyMetric, { minLength: 1, maxLength: 2 }),
    });
    return checkQueries(queries, async (table, { dimensions, metrics }, request) => {
      const query = { dimensions, metrics: metrics.map(({ formula }) => formula), includeSubtotals: true };
      const { groupCount, totals } = runSummary(table, query, request);
      const pages = range(groupCount / 50).map((pageIndex) =>
        runSummary(table, query, { ...request, pageIndex }),
      );
      const rows = pages.flatMap((page) => [...page.subtotals, ...page.rows]);

      expect(totals).toEqual(await queryTotals(metrics, request.filters));
      expect(indexByLabels(pages.flatMap((page) => page.rows)).size).toBe(groupCount);
      for (const depth of range(1, dimensions.length + 1)) {
        expect(indexByLabels(rows.filter(({ labels }) => labels.length === depth))).toEqual(
          await queryGroups(dimensions.slice(0, depth), metrics, request),
        );
      }
    });
  });

  it('charts any metric of the rows that a group, Other or a series opens', () => {
    const { topCount, grain, splitBy, isBinned } = OPTIONS;
    const options = fc.record({ topCount, grain, splitBy, isBinned });
    const widgets = fc.record({ metric: anyMetric, dimension: fieldNames, options });
    return checkQueries(widgets, async (table, { metric, ...widget }, request) => {
      const result = runWidget(table, { ...widget, formula: metric.formula }, request);
      const series = result.split?.series.at(-1);
      expect([result.total]).toEqual(await queryTotals([metric], request.filters));
      // The last two groups are Other and the blanks, if there are any.
      for (const group of result.groups.slice(-3)) {
        const filters = [...request.filters, ...getGroupFilters(result, group, series)];
        const [expected] = await queryTotals([metric], filters);
        const value = series ? series.values[result.groups.indexOf(group)] : group.value;
        // A period or bin without rows is charted as 0 if the metric is additive.
        expect(value).toEqual(expected ?? expect.toBeOneOf([null, 0]));
      }
    });
  });
});
