import { z } from 'zod';

import { MAX_CELL_LENGTH, MAX_FIELDS_PER_DATASET, MAX_VALUES_PER_FILTER } from '../common/limits';
import { idSchema } from '../common/primitives';
import { type CellValue, type Field, fieldNameSchema, fieldSchema, getFieldKey } from '../datasets/fields';
import { filterListSchema, type MetricReference, metricReferenceSchema } from '../queries/filters';
import type { DatasetStamp } from '../queries/results';
import { type DateRange, type Grain, isoDateSchema } from '../time/calendar';
import type { DatePresetName } from '../time/date-presets';

/** A text facet lists this many values. A field with no more than that is shown as chips. */
export const MAX_FACET_VALUES = 12;
export const VALUES_PER_PAGE = 50;
export const MAX_VALUE_PAGES = 40;
export const MAX_SEARCH_LENGTH = 100;
export const SUGGESTED_FIELD_COUNT = 10;

/** A dashboard or one of its datasets, a workspace's portal, or a whole dataset (analysts and admins only). */
const facetSourceSchema = z.union([
  z.strictObject({ dashboardId: idSchema, datasetId: idSchema.optional() }),
  z.strictObject({ workspaceId: idSchema }),
  z.strictObject({ datasetId: idSchema }),
]);
export type FacetSource = z.infer<typeof facetSourceSchema>;

/** `largest` and `smallest` go by the metric, or else by the row count. */
const valueOrderSchema = z.enum(['largest', 'smallest', 'name']);
export type ValueOrder = z.infer<typeof valueOrderSchema>;

const facetContextSchema = z.object({
  source: facetSourceSchema,
  /** Narrow every count. */
  filters: filterListSchema.default([]),
  /** The filters being edited. Each narrows the counts of all fields but its own. */
  selections: filterListSchema.default([]),
  /** Computed beside every count. `lead` is the first of the source's metrics, and `rows` is none. */
  metric: z.union([z.enum(['lead', 'rows']), metricReferenceSchema]).optional(),
  /** Default: the field's own order of values, and then `largest`. */
  order: valueOrderSchema.optional(),
});
export type FacetContext = z.infer<typeof facetContextSchema>;

const timelineZoomSchema = z.object({ field: fieldNameSchema, from: isoDateSchema, to: isoDateSchema });
export type TimelineZoom = z.infer<typeof timelineZoomSchema>;

/** The filterable fields of a source, counts for some of them, and the number of matching rows. */
export const facetsRequestSchema = facetContextSchema.extend({
  kind: z.literal('facets'),
  /** The fields to count. Unknown ones are skipped. */
  fields: z.array(fieldSchema).max(MAX_FIELDS_PER_DATASET).default([]),
  /** Also counts up to `SUGGESTED_FIELD_COUNT` of the first `fields` of the result, and those of `selections`. */
  includeSuggested: z.boolean().default(false),
  /** Lists the main dates of all datasets as one more field, `PERIOD_FIELD`, and suggests it in their place. */
  includePeriod: z.boolean().default(false),
  /** Limits the timeline of one date field to these days, and so refines its grain. */
  zoom: timelineZoomSchema.optional(),
});

/** One page of a field's values. */
export const valuesRequestSchema = facetContextSchema.extend({
  kind: z.literal('values'),
  field: fieldNameSchema,
  type: z.enum(['text', 'number']).default('text'),
  /** Lists only the values that pass the field's own selection. */
  onlySelected: z.boolean().default(false),
  /** Lists, on one page, the values that these texts spell: exactly, or else in another letter case. */
  entries: z.array(z.string().min(1).max(MAX_CELL_LENGTH)).max(MAX_VALUES_PER_FILTER).optional(),
  /** Matches anywhere in a value, regardless of letter case and accents. */
  search: z.string().max(MAX_SEARCH_LENGTH).default(''),
  pageIndex: z
    .int()
    .min(0)
    .max(MAX_VALUE_PAGES - 1)
    .default(0),
});

export interface FilterableField extends Field {
  /** How many of the source's datasets a filter on this field applies to. */
  datasetCount: number;
  /** With `metrics`: those datasets. */
  datasetIds?: string[];
  /** With `includePeriod`: a period applies to this field in some dataset. */
  isMainDate?: true;
}

export interface Figures {
  count: number;
  /** Absent if no metric was computed, or its dataset lacks the field. */
  metricValue?: number | null;
}

export interface ValueCount extends Figures {
  /** Null for blanks. */
  value: CellValue;
}

export interface TextFacet {
  type: 'text';
  name: string;
  /** Distinct values regardless of filters; blanks count as one. */
  valueCount: number;
  /** Nearly every row has a value of its own. */
  isIdentifier?: true;
  /** The first `MAX_FACET_VALUES` in the request's order. */
  values: ValueCount[];
  /** The values of this field's selection, then the blank if there are blanks. */
  pinnedValues: ValueCount[];
}

/** Equal bins with round edges. The first and last bin also hold the outliers beyond them. */
export interface HistogramScale {
  start: number;
  binWidth: number;
  binCount: number;
}

export interface NumberFacet {
  type: 'number';
  name: string;
  decimalPlaces: number;
  /** Null when every cell is blank. Only `counts` depends on the filters. */
  histogram: (HistogramScale & { min: number; max: number; counts: number[] }) | null;
}

export interface FacetTimeline {
  grain: Grain;
  /** Whether the dates are dense enough for a finer grain. */
  canZoom: boolean;
  /** Consecutive, in date order. */
  periods: (DateRange & Figures)[];
}

export interface DateFacet {
  type: 'date';
  name: string;
  /** The first and last date regardless of filters; null when every cell is blank. */
  extent: DateRange | null;
  presetCounts: Record<DatePresetName, number>;
  /** Present for an additive metric. */
  presetMetricValues?: Record<DatePresetName, number | null>;
  /** Over the dates that `filters` admit, without stray ones. Null if there are none. */
  timeline: FacetTimeline | null;
}

export type Facet = TextFacet | NumberFacet | DateFacet;

/** A metric that the caller may show beside the counts, and filter by. */
export interface MetricChoice {
  reference: MetricReference;
  /** Whether the main date of its dataset is open to the caller, as `inactive` requires. */
  hasMainDate: boolean;
}

export interface FacetMetric {
  reference: MetricReference;
  isAdditive: boolean;
}

export interface MetricPreview extends FacetMetric {
  /** Its value under `filters` and `selections`. */
  total: number | null;
  /** The value of an additive metric under the date selections alone. Absent if there are no other selections. */
  baseTotal?: number | null;
  /** The rows of its dataset that `total` is computed from. */
  rowCount: number;
  /** The fields of the filters that its dataset skips. */
  notApplied: string[];
}

interface SourceResult {
  datasets: DatasetStamp[];
}

export interface FacetsResult extends SourceResult {
  /** The fields that the source's widgets use come first, and identifiers last. */
  fields: FilterableField[];
  /** How many of the first `fields` are counted by `includeSuggested`. */
  suggestedCount: number;
  /** In the order of `fields`. */
  facets: Facet[];
  /** Rows that pass `filters` and `selections`, in the datasets that have all their fields. Null if none has. */
  rowCount: number | null;
  /** Present if the request names any `metric`. The portal has none. */
  metrics?: MetricChoice[];
  /** Absent if the requested metric is not available to the caller. */
  metric?: MetricPreview;
}

export interface ValuesResult extends SourceResult {
  values: ValueCount[];
  /** Values that match the search, on all pages. */
  matchCount: number;
  /** Those of the request's `entries` that spell no value. */
  notFound?: string[];
  metric?: FacetMetric;
}

/** Fields of different datasets are one filterable field when their names and types agree. */
export function getFacetKey({ name, type }: Field): string {
  return `${type}:${getFieldKey(name)}`;
}

export function findFacet<T extends Field>(facets: readonly T[], field: Field): T | undefined {
  const key = getFacetKey(field);
  return facets.find((facet) => getFacetKey(facet) === key);
}
