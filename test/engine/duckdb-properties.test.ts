import { getGroupFilters, getRunningTotalFilters } from '@/utils/group-filters';
import { createScanCache } from '@server/engine/memoize';
import { profileField } from '@server/engine/profile';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  createDatasetArbitrary,
  createWidgetArbitrary,
  dateRanges,
  FIELD_NAMES,
  FIELD_TYPES,
  fieldNames,
  loadInParts,
  OPTIONS,
  requests,
} from './support/arbitraries';
import { createOracle, toConditionSql, toMeasureSql, toPeriodSql } from './support/duckdb-oracle';
import { RUN_OPTIONS, TEST_OPTIONS } from './support/property-options';
import { filterBetween, runWidget } from './support/run-widget';

const WIDGETS_PER_DATASET = 10;
const anyChart = createWidgetArbitrary(
  { type: fc.constantFrom('bar', 'line'), dimension: fieldNames },
  OPTIONS,
);

let oracle;

beforeAll(async () => {
  oracle = await createOracle();
});

afterAll(() => oracle.close());

/** Runs generated widgets on each generated dataset, which DuckDB holds too. */
function checkWidgets(widgets, checkResult, datasets = createDatasetArbitrary()) {
  const queries = fc.record({ widget: widgets, request: requests, sampleIndex: fc.nat() });
  const queryLists = fc.array(queries, { minLength: WIDGETS_PER_DATASET, maxLength: WIDGETS_PER_DATASET });
  const property = fc.asyncProperty(datasets, queryLists, async (dataset, queryList) => {
    await oracle.loadRows(dataset.rows);
    const table = loadInParts(dataset);
    for (const query of queryList) {
      const filters = [...query.request.filters, ...query.widget.localFilters];
      const result = runWidget(table, query.widget, query.request);
      await checkResult({ ...query, result, table, filters, where: toConditionSql(filters) }).catch(
        (cause) => {
          throw new Error(`The results differ for ${JSON.stringify(query)}`, { cause });
        },
      );
    }
  });
  return fc.assert(property, RUN_OPTIONS);
}

/** DuckDB divides rounded operands, so a quotient may differ in its last digit. All else must be equal. */
function matchValue({ aggregation }, expected) {
  if (expected === null) return null;
  if (expected === 0 || !['avg', 'ratio'].includes(aggregation)) return expected + 0;
  return expect.closeTo(expected, 14 - Math.log10(Math.abs(expected)));
}

function toCell(fieldName, value) {
  return value !== null && FIELD_TYPES[fieldName] === 'number' ? Number(value) : value;
}

function summarizeGroup({ label, value, rowCount }) {
  return { label, value, rowCount };
}

/** The measure and the row count under each list of filters. */
async function queryCells(widget, filterLists) {
  const cells = filterLists
    .map(toConditionSql)
    .map(
      (condition) =>
        `{value: ${toMeasureSql(widget, condition)}, rowCount: (count(*) FILTER (${condition}))::INT}`,
    );
  const [row] = await oracle.queryRows(`SELECT [${cells.join()}] AS cells FROM facts`);
  return row.cells;
}

describe('against DuckDB', TEST_OPTIONS, () => {
  it('ranks the same groups and computes the same Other', () => {
    const widgets = createWidgetArbitrary(
      { dimension: fc.constantFrom('category', 'category', 'segment', 'amount') },
      { topCount: OPTIONS.topCount, sort: fc.constantFrom('largest', 'smallest') },
    );
    return checkWidgets(widgets, async ({ result, widget, where }) => {
      const {
        dimension,
        options: { topCount = 49, sort },
      } = widget;
      const expected = await oracle.queryRows(`
        WITH selected AS (FROM facts WHERE ${where}),
        ranked AS (
          SELECT ${dimension} AS key, count(*) OVER () AS groupCount, row_number() OVER (
            ORDER BY ${toMeasureSql(widget)} ${sort === 'largest' ? 'DESC' : 'ASC'} NULLS LAST, ${dimension} NULLS LAST
          ) AS rank
          FROM selected GROUP BY key)
        SELECT least(rank, ${topCount + 1}) AS position,
          if(rank > ${topCount} AND groupCount > ${topCount + 1}, 'Other', key::VARCHAR) AS label,
          ${toMeasureSql(widget)} AS value, count(*)::INT AS rowCount
        FROM selected JOIN ranked ON key IS NOT DISTINCT FROM ${dimension}
        GROUP BY ALL ORDER BY position`);
      expect(result.groups.map(summarizeGroup)).toEqual(
        expected.map(({ label, value, rowCount }) => ({
          label: label === 'Other' ? label : (toCell(dimension, label)?.toString() ?? null),
          value: matchValue(widget, value),
          rowCount,
        })),
      );
    });
  });

  it('charts the same periods', () => {
    const widgets = createWidgetArbitrary(
      { type: fc.constantFrom('line', 'bar'), dimension: fc.constant('day') },
      { grain: OPTIONS.grain },
    );
    return checkWidgets(widgets, async ({ result: { groups, timeline }, widget, request, where }) => {
      const periods = groups.filter(({ label, other }) => label !== null && !other).map(summarizeGroup);
      const pageFilters = timeline ? [filterBetween('day', timeline.range.from, timeline.range.to)] : [];
      const expected = await oracle.queryRows(`
        SELECT ${toPeriodSql(timeline?.grain ?? 'day', request)}::VARCHAR AS label,
          ${toMeasureSql(widget)} AS value, count(*)::INT AS rowCount
        FROM facts WHERE ${where} AND day IS NOT NULL AND ${toConditionSql(pageFilters)}
        GROUP BY label ORDER BY label`);
      expect(periods.filter(({ rowCount }) => rowCount > 0)).toEqual(
        expected.map((row) => ({ ...row, value: matchValue(widget, row.value) })),
      );
      const emptyValue = ['sum', 'count', 'distinct'].includes(widget.aggregation) ? 0 : null;
      expect(periods.filter(({ rowCount, value }) => rowCount === 0 && value !== emptyValue)).toEqual([]);
    });
  });

  it('shows for each group and series the aggregation over the rows that it opens', () =>
    checkWidgets(
      anyChart,
      async ({ result, table, widget, request, filters, sampleIndex }) => {
        const { groups, split } = result;
        const { transform } = widget.options;
        const getFilters = transform === 'running-total' ? getRunningTotalFilters : getGroupFilters;
        const series = split?.series[sampleIndex % split.series.length];
        // The last two groups are Other and the blanks, if there are any.
        const cells = groups.flatMap((group, index) =>
          index === sampleIndex % groups.length || index >= groups.length - 2
            ? { value: series ? series.values[index] : group.value, drill: getFilters(result, group, series) }
            : [],
        );
        const [whole, ...expected] = await queryCells(widget, [
          filters,
          ...cells.map(({ drill }) => [...filters, ...drill]),
        ]);

        expect(result).toMatchObject({ total: matchValue(widget, whole.value), rowCount: whole.rowCount });
        expect(sum(groups, ({ rowCount }) => rowCount)).toBe(whole.rowCount);
        expect(groups.length).toBeLessThanOrEqual(50);
        const isEmptyZero =
          widget.aggregation === 'sum' &&
          (widget.dimension === 'day' ||
            (FIELD_TYPES[widget.dimension] === 'number' && widget.options.isBinned));
        cells.forEach(({ value, drill }, index) => {
          const { rowCount } = expected[index];
          const rawValue = rowCount === 0 && isEmptyZero ? 0 : expected[index].value;
          const share = rawValue === null || !whole.value ? null : rawValue / whole.value;
          expect(value).toEqual(matchValue(widget, transform === 'share-of-total' ? share : rawValue));
          expect(
            runWidget(table, widget, { ...request, filters: [...request.filters, ...drill] }).rowCount,
          ).toBe(rowCount);
        });
      },
      fc.oneof(createDatasetArbitrary(), createDatasetArbitrary({ hasStrayDates: true })),
    ));

  it('compares the values of the ranges that it names', () => {
    expect.hasAssertions();
    const comparingWidgets = createWidgetArbitrary(
      { type: fc.constantFrom('kpi', 'bar'), dimension: fc.constant('segment') },
      {
        comparison: fc.constantFrom('previous-period', 'previous-period', 'previous-year'),
        topCount: OPTIONS.topCount,
      },
    );
    const widgets = fc
      .tuple(comparingWidgets, fc.array(dateRanges, { maxLength: 1 }))
      .map(([widget, ranges]) => ({
        ...widget,
        localFilters: ranges.map((range) => filterBetween('day', ...range)),
      }));
    return checkWidgets(widgets, async ({ result, widget, filters, sampleIndex }) => {
      const { comparison, groups } = result;
      if (!comparison || groups.length === 0) return;
      const group = groups[sampleIndex % groups.length];
      const otherFilters = [
        ...filters.filter(({ field }) => field !== 'day'),
        ...getGroupFilters(result, group),
      ];
      const ranges = [comparison.current, comparison.previous];
      const expected = await queryCells(
        widget,
        ranges.map(({ from, to }) => [...otherFilters, filterBetween('day', from, to)]),
      );
      const values =
        widget.type === 'kpi' ? ranges.map(({ value }) => value) : [group.current, group.previous];
      expect(values).toEqual(
        expected.map(({ value, rowCount }) =>
          rowCount === 0 && widget.aggregation === 'sum' ? 0 : matchValue(widget, value),
        ),
      );
    });
  });

  it('pages the same rows', () => {
    const rowSorts = fc.record({
      field: fc.constantFrom('segment', 'day', 'amount'),
      direction: fc.constantFrom('asc', 'desc'),
    });
    const widgets = createWidgetArbitrary(
      { type: fc.constant('table') },
      { columns: fc.constant(FIELD_NAMES), rowSort: fc.option(rowSorts, { nil: undefined }) },
    );
    return checkWidgets(
      widgets,
      async ({
        result: { table: page },
        widget: {
          options: { rowSort },
        },
        where,
      }) => {
        const order = rowSort ? `${rowSort.field} ${rowSort.direction} NULLS LAST, rowid` : 'rowid';
        const expected = await oracle.queryRows(
          `FROM facts WHERE ${where} ORDER BY ${order} LIMIT 50 OFFSET ${50 * page.pageIndex}`,
        );
        expect(page.rows).toEqual(expected.map((row) => FIELD_NAMES.map((name) => toCell(name, row[name]))));
      },
    );
  });

  it('profiles a field alike', () => {
    const property = fc.asyncProperty(createDatasetArbitrary(), fieldNames, async (dataset, name) => {
      await oracle.loadRows(dataset.rows);
      const [{ min, max, ...counts }] = await oracle.queryRows(`
        SELECT count(${name})::INT AS valueCount, count(*)::INT - valueCount AS blankCount,
          count(DISTINCT ${name})::INT AS distinctCount, min(${name}) AS min, max(${name}) AS max
        FROM facts`);
      const type = FIELD_TYPES[name];
      const bounds =
        type === 'text' ? { min: null, max: null } : { min: toCell(name, min), max: toCell(name, max) };
      expect(profileField(loadInParts(dataset), { name, type })).toMatchObject({ ...counts, ...bounds });
    });
    return fc.assert(property, RUN_OPTIONS);
  });
});

it('gives the same results whether or not widgets share their scans', TEST_OPTIONS, () => {
  const dashboards = fc.array(anyChart, { minLength: 2, maxLength: 8 });
  const property = fc.property(
    createDatasetArbitrary(),
    dashboards,
    requests,
    (dataset, widgets, request) => {
      const table = loadInParts(dataset);
      const scans = createScanCache();
      expect(widgets.map((widget) => runWidget(table, widget, { ...request, scans }))).toEqual(
        widgets.map((widget) => runWidget(table, widget, request)),
      );
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
