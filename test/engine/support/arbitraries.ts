import { formatIsoDate, GRAINS, parseIsoDate, WEEK_STARTS } from '@core/time/calendar';
import { concatenateColumns } from '@server/datasets/segments/concatenate-columns';
import { range, sort } from 'd3-array';
import fc from 'fast-check';

import { createTable } from './run-widget';

export const FIELD_TYPES = {
  category: 'text',
  segment: 'text',
  day: 'date',
  amount: 'number',
  size: 'number',
};
export const FIELD_NAMES = Object.keys(FIELD_TYPES);

const WORDS = [
  'North',
  'north',
  'Other',
  '(blank)',
  '__proto__',
  "O'Neil",
  'Süd',
  'Север',
  '北',
  'شمال',
  '🌾',
  '0',
];
const LAST_DAY = parseIsoDate('2024-03-10');

const withBlanks = (arbitrary) => fc.option(arbitrary, { freq: 8 });
const optional = (arbitrary) => fc.option(arbitrary, { freq: 2, nil: undefined });
const formatCategory = (index) => WORDS[index % WORDS.length] + (index < WORDS.length ? '' : index);
const createDays = (span) => fc.nat(span).map((age) => formatIsoDate(LAST_DAY - age));

const segments = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f', 'g');
const sizes = fc.integer({ min: -6, max: 12 }).map((halves) => halves / 2);
const cents = fc.integer({ min: -100_000, max: 1_000_000 }).map((units) => units / 100);
/** A few of these exceed the integers that a double holds. */
const hugeCents = fc.bigInt(-(10n ** 15n), 10n ** 15n).map((units) => Number(`${units}e-2`));
const strayDays = fc.constantFrom('9999-12-31', '1900-01-01', '2099-01-01');

function createRows({ rowCount, categoryCount, days, amounts }) {
  const row = fc.tuple(
    withBlanks(fc.nat(categoryCount - 1)),
    ...[segments, days, amounts, sizes].map(withBlanks),
  );
  // The first rows use each category once, so that there are exactly as many groups as intended.
  return fc.array(row, { minLength: rowCount, maxLength: rowCount }).map((rows) =>
    rows.map(([category, ...cells], index) => {
      const categoryIndex = index < categoryCount ? index : category;
      return [categoryIndex === null ? null : formatCategory(categoryIndex), ...cells];
    }),
  );
}

/** `{rows, loadSize}` with the fields of `FIELD_TYPES`. */
export function createDatasetArbitrary({ hasStrayDates = false } = {}) {
  const addStrays = (days) => (hasStrayDates ? fc.oneof({ weight: 30, arbitrary: days }, strayDays) : days);
  const shapes = fc.record({
    rowCount: fc.oneof(fc.nat(8), fc.integer({ min: 49, max: 51 }), fc.nat(150), fc.constant(150)),
    categoryCount: fc.constantFrom(1, 3, 12, 49, 50, 51, 150),
    days: fc.constantFrom(3, 49, 60, 400, 3_000).map(createDays).map(addStrays),
    amounts: fc.constantFrom(sizes, cents, hugeCents),
  });
  const rows = shapes.chain(createRows);
  // Rows in date order are read through views instead of copies.
  const rowsByDate = rows.map((unsorted) => sort(unsorted, ([, , day]) => day ?? ''));
  return fc.record({ rows: fc.oneof(rows, rowsByDate), loadSize: fc.constantFrom(150, 40, 3) });
}

/** Builds the columns as storage does: one part per load, concatenated. */
export function loadInParts({ rows, loadSize }) {
  const parts = range(0, rows.length, loadSize).map((start) =>
    createTable(FIELD_TYPES, rows.slice(start, start + loadSize)),
  );
  const { fields } = createTable(FIELD_TYPES, []);
  const columns = fields.map(({ name, type }) => [
    name,
    concatenateColumns(
      type,
      parts.map((part) => part.columns.get(name)),
    ),
  ]);
  return { rowCount: rows.length, fields, columns: new Map(columns) };
}

function createFilterArbitrary(field, operands) {
  const sortBounds = ([from, to]) => (from !== null && to !== null && from > to ? [to, from] : [from, to]);
  const operand = fc.option(operands, { freq: 4 });
  const conditions = fc.oneof(
    fc.record({ op: fc.constant('eq'), values: fc.tuple(operand) }),
    fc.record({ op: fc.constant('in'), values: fc.array(operand, { maxLength: 8 }) }),
    {
      weight: 2,
      arbitrary: fc.record({
        op: fc.constant('between'),
        values: fc.tuple(operand, operand).map(sortBounds),
      }),
    },
  );
  return fc.tuple(conditions, fc.boolean()).map(([condition, exclude]) => ({ field, ...condition, exclude }));
}

const filterLists = fc.array(
  fc.oneof(
    createFilterArbitrary('category', fc.nat(20).map(formatCategory)),
    createFilterArbitrary('segment', segments),
    createFilterArbitrary('day', fc.oneof(createDays(70), createDays(800))),
    createFilterArbitrary('amount', fc.oneof(sizes, cents)),
    createFilterArbitrary('size', sizes),
  ),
  { maxLength: 2 },
);
const sparseFilterLists = fc.oneof(fc.constant([]), filterLists);

export const fieldNames = fc.constantFrom(...FIELD_NAMES);
export const dateRanges = fc.tuple(createDays(70), createDays(70)).map((days) => days.sort());

export const requests = fc.record({
  filters: sparseFilterLists,
  weekStart: fc.constantFrom(...WEEK_STARTS),
  fiscalYearStartMonth: fc.integer({ min: 1, max: 12 }),
  pageIndex: fc.constantFrom(0, 0, 1, 2),
});

const measures = fc.oneof(
  fc.record({ aggregation: fc.constant('count'), measure: fc.option(fieldNames) }),
  fc.record({ aggregation: fc.constant('distinct'), measure: fieldNames }),
  {
    weight: 6,
    arbitrary: fc.record({
      aggregation: fc.constantFrom('sum', 'avg', 'min', 'max', 'median', 'ratio'),
      measure: fc.constantFrom('amount', 'size'),
    }),
  },
);

export const OPTIONS = {
  topCount: optional(fc.integer({ min: 1, max: 12 })),
  grain: optional(fc.constantFrom(...GRAINS)),
  transform: optional(fc.constantFrom('running-total', 'share-of-total')),
  splitBy: optional(fieldNames),
  isBinned: fc.boolean(),
  sort: fc.constantFrom('largest', 'smallest', 'label'),
  comparison: fc.constantFrom('none', 'previous-period', 'previous-year'),
};

/** A widget of any measure and local filters. `properties` and `options` hold further arbitraries. */
export function createWidgetArbitrary(properties, options = {}) {
  const widgets = fc.record({
    ...properties,
    localFilters: sparseFilterLists,
    options: fc.record({ ...options, denominator: fc.constantFrom('size', 'amount') }),
  });
  return fc.tuple(measures, widgets).map(([measure, widget]) => ({ ...measure, ...widget }));
}
