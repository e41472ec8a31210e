// Random requests of every kind. The property test replaces each `$name` by the id of what it has created.
import { createPeriodFilter } from '@core/queries/period-filters';
import { CALCULATIONS } from '@core/queries/crosstab';
import { anyMetric } from '@test/engine/metrics/metric-arbitraries';
import {
  createWidgetArbitrary,
  dateRanges,
  FIELD_NAMES,
  fieldNames,
  OPTIONS,
  requests,
} from '@test/engine/support/arbitraries';
import fc from 'fast-check';

export const CALCULATED_FIELDS = {
  product: '[amount] * [size]',
  band: 'if([size] > 1, [category], "small")',
  cohort: 'first([day], [category])',
};
export const LOOKUP_FIELD_NAMES = ['tier', 'weight'];
export const ALL_FIELD_NAMES = [...FIELD_NAMES, ...Object.keys(CALCULATED_FIELDS), ...LOOKUP_FIELD_NAMES];

const { constant, constantFrom, record } = fc;
const optional = (arbitrary) => fc.option(arbitrary, { freq: 2, nil: undefined });

const datasetId = constant('$dataset');
const anyField = constantFrom(...ALL_FIELD_NAMES);
const TOP_CATEGORIES = {
  field: 'category',
  op: 'metric',
  values: [],
  condition: { kind: 'top', value: 2, metric: { measure: { metric: 'Total' } } },
};
const filters = fc.oneof(
  { weight: 3, arbitrary: requests.map((request) => request.filters) },
  dateRanges.map(([from, to]) => [createPeriodFilter({ from, to })]),
  constantFrom([TOP_CATEGORIES], [{ field: 'category', op: 'contains', values: ['or'] }]),
);
const pageIndex = constantFrom(0, 0, 1);
const rowSort = optional(record({ field: anyField, direction: constantFrom('asc', 'desc') }));
const dateRange = dateRanges.map(([from, to]) => ({ from, to }));
const source = constantFrom(
  { dashboardId: '$dashboard' },
  { workspaceId: '$workspace' },
  { datasetId: '$dataset' },
);
const dimensions = fc.uniqueArray(record({ field: anyField, grain: OPTIONS.grain }), {
  maxLength: 3,
  selector: ({ field }) => field,
});
const metrics = fc.array(
  fc.oneof(anyMetric, constantFrom('[Total]', 'target([Total])')).map((metric) => metric.formula ?? metric),
  { maxLength: 3 },
);
const inWorkspace = { workspaceId: constant('$workspace'), datasetIds: constant(['$dataset']) };

const chartOptions = {
  ...OPTIONS,
  metric: optional(constant('Total')),
  window: constantFrom(undefined, undefined, { unit: 'month', count: 3 }),
};

const crosstabOptions = {
  measures: constant([{ measure: { metric: 'Total' }, calculations: [...CALCULATIONS] }]),
  innerDimension: optional(record({ field: anyField })),
};

const measurePair = constant([
  { measure: { metric: 'Total' } },
  { measure: { field: 'size', aggregation: 'avg' } },
]);

/** By type: the arbitraries of a widget's properties, and of its options. The dashboard has one of each. */
export const WIDGETS = {
  kpi: [{}, chartOptions],
  line: [{ dimension: constant('day') }, { ...chartOptions, forecastPeriods: optional(constant(3)) }],
  bar: [{ dimension: anyField }, chartOptions],
  summary: [{ dimension: anyField }, crosstabOptions],
  pivot: [{ dimension: anyField }, { ...crosstabOptions, columnDimension: record({ field: anyField }) }],
  table: [{ dimension: fieldNames }, { rowSort }],
  combo: [{ dimension: anyField }, { measures: measurePair, forecastPeriods: optional(constant(3)) }],
  multiples: [{ dimension: constant('day') }, { splitBy: constantFrom('category', 'tier') }],
  heatmap: [{ dimension: anyField }, { columnDimension: record({ field: anyField }) }],
  retention: [{ dimension: constant('day') }, { customerField: anyField }],
  scatter: [{ dimension: anyField }, { measures: measurePair }],
  funnel: [{ dimension: constantFrom('category', null) }, { measures: measurePair }],
  waterfall: [
    { dimension: constantFrom('category', 'tier') },
    { metric: constant('Total'), base: constantFrom('previous-period', 'target') },
  ],
};

const sheetMetric = optional(constant('lead'));
const metricFilter = constantFrom('top', 'bottom', 'above', 'inactive').map((kind) => ({
  field: 'category',
  op: 'metric',
  values: [],
  condition: { kind, value: 2, metric: { measure: { metric: 'Total' } } },
}));
const selections = fc.tuple(filters, fc.array(metricFilter, { maxLength: 1 })).map((lists) => lists.flat());

export const widgetLists = fc.tuple(
  ...Object.entries(WIDGETS).map(([type, [properties, options]]) =>
    createWidgetArbitrary({ type: constant(type), datasetId, ...properties }, options),
  ),
);
const widgetId = constantFrom(...Object.keys(WIDGETS).map((_type, index) => `$widget${index}`));

/** By kind: the arbitraries of a request's properties. */
export const REQUESTS = {
  widget: { widgetId, filters, pageIndex, grain: OPTIONS.grain, breakdownBy: optional(optional(anyField)) },
  rows: { widgetId, filters, pageIndex, rowSort, rowOffset: optional(fc.nat(3)) },
  query: { datasetId, dimensions, metrics, filters: selections, pageIndex, includeSubtotals: fc.boolean() },
  profile: { datasetId },
  change: { widgetId, filters, current: dateRange, previous: dateRange },
  formula: {
    datasetId,
    formula: constantFrom('[amount] / [size]', '[category]', 'days("2024-01-01", [day])'),
  },
  facets: {
    source,
    filters,
    selections,
    metric: sheetMetric,
    includeSuggested: constant(true),
    includePeriod: fc.boolean(),
  },
  values: {
    source,
    filters,
    field: constantFrom('category', 'band', 'tier'),
    search: constantFrom('', 'no', '1'),
    selections,
    metric: sheetMetric,
    onlySelected: fc.boolean(),
    entries: optional(constant(['NORTH', 'Other', 'small'])),
  },
  renames: inWorkspace,
  lookup: { datasetId, lookupDatasetId: constantFrom('$segments', '$budget'), field: optional(anyField) },
  datasets: inWorkspace,
  catalog: { workspaceId: inWorkspace.workspaceId },
  alert: {
    widgetId: constantFrom('$widget0', '$widget1'),
    filters,
    span: optional(record({ unit: constantFrom('day', 'week', 'month'), count: constantFrom(1, 3) })),
  },
  findings: { workspaceId: inWorkspace.workspaceId, filters },
};

/** These report the rules or the stored widgets themselves, so only the second half of the property holds for them. */
export const RULE_REQUESTS = {
  restrictions: inWorkspace,
  definitions: { dashboardId: constant('$dashboard') },
};

export function createRequestLists(propertiesByKind, countPerKind) {
  const lists = Object.entries(propertiesByKind).map(([kind, properties]) =>
    fc.array(record({ kind: constant(kind), ...properties }), {
      minLength: countPerKind,
      maxLength: countPerKind,
    }),
  );
  return fc.tuple(...lists);
}
