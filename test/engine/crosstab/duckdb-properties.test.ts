import { range, sort } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { anyMetric } from '../metrics/metric-arbitraries';
import { indexByLabels, setUpMetricOracle } from '../metrics/metric-oracle';
import { fieldNames, OPTIONS } from '../support/arbitraries';
import { TEST_OPTIONS } from '../support/property-options';
import { runCrosstab } from './run-crosstab';

const { checkQueries, queryGroups, queryTotals } = setUpMetricOracle();

const anyDimension = fc.record({ field: fieldNames, grain: OPTIONS.grain });
const QUERY_PARTS = {
  dimensions: fc.array(anyDimension, { minLength: 1, maxLength: 2 }),
  metrics: fc.array(anyMetric, { minLength: 1, maxLength: 2 }),
};

function runWithFormulas(table, { metrics, ...query }, request) {
  return runCrosstab(table, { ...query, metrics: metrics.map(({ formula }) => formula) }, request);
}

/** A wide pivot takes several chunks. */
function readAllChunks(table, query, request) {
  const readChunk = (rowOffset) => runWithFormulas(table, { ...query, rowOffset }, request);
  const result = readChunk(0);
  const laterOffsets = range(result.rows.length, result.nestedGroupCount, result.rows.length);
  return { ...result, rows: result.rows.concat(laterOffsets.flatMap((offset) => readChunk(offset).rows)) };
}

/** With the grain that the engine chose. */
function toOracleDimension({ name, grain }) {
  return { field: name, grain };
}

function listRowsAtDepth(rows, depth) {
  return rows.filter(({ labels }) => labels.length === depth);
}

describe('against DuckDB', TEST_OPTIONS, () => {
  it('a summary table has the same groups, subtotals and total', () =>
    checkQueries(fc.record(QUERY_PARTS), async (table, query, request) => {
      const { rows, total, dimensions } = readAllChunks(table, query, request);
      expect(total.values).toEqual(await queryTotals(query.metrics, request.filters));
      for (let depth = 1; depth <= dimensions.length; depth++) {
        expect(indexByLabels(listRowsAtDepth(rows, depth))).toEqual(
          await queryGroups(dimensions.slice(0, depth).map(toOracleDimension), query.metrics, request),
        );
      }
    }));

  it('a pivot has the same cells, subtotals and column totals', () => {
    const pivots = anyDimension.map((dimension) => ({ ...dimension, maxHeaderCount: Infinity }));
    return checkQueries(fc.record({ ...QUERY_PARTS, pivot: pivots }), async (table, query, request) => {
      const { rows, total, dimensions, pivot } = readAllChunks(table, query, request);
      for (let depth = 0; depth <= dimensions.length; depth++) {
        const cells = listRowsAtDepth([total, ...rows], depth).flatMap(({ labels, cells }) =>
          cells.map((cell, index) => ({ ...cell, labels: [...labels, pivot.headers[index].label] })),
        );
        const cellDimensions = [...dimensions.slice(0, depth), pivot.dimension].map(toOracleDimension);
        expect(indexByLabels(cells.filter(({ rowCount }) => rowCount > 0))).toEqual(
          await queryGroups(cellDimensions, query.metrics, request),
        );
      }
    });
  });

  it('the pages of a sorted table hold every group once, in order', () => {
    const orders = fc.record({ columnIndex: fc.constant(0), direction: fc.constantFrom('asc', 'desc') });
    return checkQueries(fc.record({ ...QUERY_PARTS, order: orders }), async (table, query, request) => {
      const readPage = (pageIndex) => runWithFormulas(table, query, { ...request, pageIndex });
      const { groupCount, dimensions } = readPage(0);
      const rows = Array.from({ length: Math.ceil(groupCount / 50) }, (_page, index) =>
        listRowsAtDepth(readPage(index).rows, 1),
      ).flat();
      const values = rows.map((row) => row.values[0]);
      const sign = query.order.direction === 'asc' ? 1 : -1;
      expect(indexByLabels(rows)).toEqual(
        await queryGroups([toOracleDimension(dimensions[0])], query.metrics, request),
      );
      expect(values).toEqual(sort(values, (value) => (value === null ? Infinity : sign * value)));
    });
  });
});
