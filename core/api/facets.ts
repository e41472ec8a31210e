import { z } from 'zod';

import type { DateRange } from '../time/calendar';
import type { DatePresetName } from '../time/date-presets';
import { type Field, fieldNameSchema, fieldSchema, getFieldKey } from '../datasets/fields';
import { filterListSchema } from '../queries/filters';
import { MAX_FIELDS_PER_DATASET } from '../common/limits';
import { idSchema } from '../common/primitives';
import type { DatasetStamp } from '../queries/results';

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

const facetContextSchema = z.object({
  source: facetSourceSchema,
  /** Narrow every count. */
  filters: filterListSchema.default([]),
  /** The filters being edited. Each narrows the counts of all fields but its own. */
  selections: filterListSchema.default([]),
});
export type FacetContext = z.infer<typeof facetContextSchema>;

/** The filterable fields of a source, counts for some of them, and the number of matching rows. */
export const facetsRequestSchema = facetContextSchema.extend({
  kind: z.literal('facets'),
  /** The fields to count. Unknown ones are skipped. */
  fields: z.array(fieldSchema).max(MAX_FIELDS_PER_DATASET).default([]),
  /** Also counts the first `SUGGESTED_FIELD_COUNT` of the result's `fields`, and those of `selections`. */
  includeSuggested: z.boolean().default(false),
});

/** One page of a text field's values, most frequent first. */
export const valuesRequestSchema = facetContextSchema.extend({
  kind: z.literal('values'),
  field: fieldNameSchema,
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
}

export interface ValueCount {
  /** Null for blanks. */
  value: string | null;
  count: number;
}

export interface TextFacet {
  type: 'text';
  name: string;
  /** Distinct values regardless of filters; blanks count as one. */
  valueCount: number;
  /** Every value, in an order that filters do not change; or, over `MAX_FACET_VALUES`, the most frequent. */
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

export interface DateFacet {
  type: 'date';
  name: string;
  /** The first and last date regardless of filters; null when every cell is blank. */
  extent: DateRange | null;
  presetCounts: Record<DatePresetName, number>;
}

export type Facet = TextFacet | NumberFacet | DateFacet;

interface SourceResult {
  datasets: DatasetStamp[];
}

export interface FacetsResult extends SourceResult {
  /** The fields that the source's widgets use come first. */
  fields: FilterableField[];
  /** In the order of `fields`. */
  facets: Facet[];
  /** Rows that pass `filters` and `selections`, in the datasets that have all their fields. Null if none has. */
  rowCount: number | null;
}

export interface ValuesResult extends SourceResult {
  values: ValueCount[];
  /** Values that match the search, on all pages. */
  matchCount: number;
}

/** Fields of different datasets are one filterable field when their names and types agree. */
export function getFacetKey({ name, type }: Field): string {
  return `${type}:${getFieldKey(name)}`;
}

export function findFacet<T extends Field>(facets: readonly T[], field: Field): T | undefined {
  const key = getFacetKey(field);
  return facets.find((facet) => getFacetKey(facet) === key);
}
