// Random requests of every kind. The property test replaces each `$name` by the id of what it has created.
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
};
export const LOOKUP_FIELD_NAMES = ['tier', 'weight'];
export const ALL_FIELD_NAMES = [...FIELD_NAMES, ...Object.keys(CALCULATED_FIELDS), ...LOOKUP_FIELD_NAMES];

const { constant, constantFrom, record } = fc;
const optional = (arbitrary) => fc.option(arbitrary, { freq: 2, nil: undefined });

const datasetId = constant('$dataset');
const widgetId = constantFrom('$widget0', '$widget1', '$widget2', '$widget3');
const anyField = constantFrom(...ALL_FIELD_NAMES);
const filters = requests.map((request) => request.filters);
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

const chartOptions = { ...OPTIONS, metric: optional(constant('Total')) };

/** The dashboard's widgets. Add new types here, and their index to `widgetId`. */
export const widgetLists = fc.tuple(
  createWidgetArbitrary({ type: constant('kpi'), datasetId }, chartOptions),
  createWidgetArbitrary({ type: constant('line'), datasetId, dimension: constant('day') }, chartOptions),
  createWidgetArbitrary({ type: constant('bar'), datasetId, dimension: anyField }, chartOptions),
  createWidgetArbitrary({ type: constant('table'), datasetId, dimension: fieldNames }, { rowSort }),
);

/** By kind: the arbitraries of a request's properties. */
export const REQUESTS = {
  widget: { widgetId, filters, pageIndex, grain: OPTIONS.grain, breakdownBy: optional(optional(anyField)) },
  query: { datasetId, dimensions, metrics, filters, pageIndex, includeSubtotals: fc.boolean() },
  rows: { widgetId, filters, pageIndex, rowSort },
  profile: { datasetId },
  change: { widgetId, filters, current: dateRange, previous: dateRange },
  formula: {
    datasetId,
    formula: constantFrom('[amount] / [size]', '[category]', 'days("2024-01-01", [day])'),
  },
  facets: { source, filters, selections: filters, includeSuggested: constant(true) },
  values: {
    source,
    filters,
    field: constantFrom('category', 'band', 'tier'),
    search: constantFrom('', 'no', '1'),
  },
  renames: inWorkspace,
  lookup: { datasetId, lookupDatasetId: constantFrom('$segments', '$budget'), field: optional(anyField) },
  datasets: inWorkspace,
};

/** These report the rules themselves, so only the second half of the property holds for them. */
export const RULE_REQUESTS = { restrictions: inWorkspace };

export function createRequestLists(propertiesByKind, countPerKind) {
  const lists = Object.entries(propertiesByKind).map(([kind, properties]) =>
    fc.array(record({ kind: constant(kind), ...properties }), {
      minLength: countPerKind,
      maxLength: countPerKind,
    }),
  );
  return fc.tuple(...lists);
}
