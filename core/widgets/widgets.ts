import { hash } from 'ohash';
import { z } from 'zod';

import { grainSchema } from '../time/calendar';
import { fieldNameSchema } from '../datasets/fields';
import { valueFormatSchema } from '../datasets/value-format';
import { filterListSchema } from '../queries/filters';
import { MAX_CAPTION_LENGTH, MAX_FIELDS_PER_DATASET, MAX_GROUPS, MAX_TITLE_LENGTH } from '../common/limits';
import { idSchema } from '../common/primitives';

export const WIDGET_TYPES = ['line', 'bar', 'kpi', 'table', 'image'] as const;
export type WidgetType = (typeof WIDGET_TYPES)[number];

/** `distinct` counts the different non-empty values; `ratio` is sum(measure) / sum(options.denominator). */
export const AGGREGATIONS = ['sum', 'count', 'avg', 'min', 'max', 'distinct', 'median', 'ratio'] as const;
export type Aggregation = (typeof AGGREGATIONS)[number];

/** Whether the values of disjoint groups add up to the value of their union. */
export function isAdditive({ aggregation }: { aggregation: Aggregation }): boolean {
  return aggregation === 'sum' || aggregation === 'count';
}

export type { ValueFormat } from '../datasets/value-format';

export const rowSortSchema = z.object({ field: fieldNameSchema, direction: z.enum(['asc', 'desc']) });
export type RowSort = z.infer<typeof rowSortSchema>;

const widgetOptionsSchema = z
  .object({
    format: valueFormatSchema,
    /** Default `largest`, but `label` for a line over numbers. `smallest` also keeps the smallest groups. */
    sort: z.enum(['largest', 'smallest', 'label']),
    /** Groups kept by name; the rest become Other, unless only one is left. */
    topCount: z
      .int()
      .min(1)
      .max(MAX_GROUPS - 1),
    /** Default: automatic. */
    grain: grainSchema,
    /** Default: `previous-period` for KPI and line, `none` for bar. */
    comparison: z.enum(['none', 'previous-period', 'previous-year']),
    /** The field that comparisons and sparklines use; default: a date dimension, else the first date field. */
    dateField: fieldNameSchema,
    target: z.number(),
    /** Default `up`. */
    goodDirection: z.enum(['up', 'down']),
    denominator: fieldNameSchema,
    /** Line and bar only. */
    transform: z.enum(['running-total', 'share-of-total']),
    /** Groups a number dimension in round bins, not by distinct value. */
    isBinned: z.boolean(),
    splitBy: fieldNameSchema,
    /** How the bars of a split are drawn; default `stacked`. */
    seriesLayout: z.enum(['stacked', 'grouped', 'percent']),
    /** A table's columns; default: its dimension and measure. */
    columns: z.array(fieldNameSchema).max(MAX_FIELDS_PER_DATASET),
    rowSort: rowSortSchema,
    caption: z.string().max(MAX_CAPTION_LENGTH),
  })
  .partial();
export type WidgetOptions = z.infer<typeof widgetOptionsSchema>;

export const widgetDefinitionSchema = z.object({
  type: z.enum(WIDGET_TYPES),
  title: z.string().max(MAX_TITLE_LENGTH).default(''),
  datasetId: idSchema.nullable().default(null),
  dimension: fieldNameSchema.nullable().default(null),
  measure: fieldNameSchema.nullable().default(null),
  aggregation: z
    .enum(AGGREGATIONS)
    .nullish()
    .transform((aggregation) => aggregation ?? 'count'),
  localFilters: filterListSchema.nullish().transform((filters) => filters ?? []),
  imageUrl: z.string().max(500).nullable().default(null),
  options: widgetOptionsSchema.default({}),
});
export type WidgetDefinition = z.infer<typeof widgetDefinitionSchema>;

/** `widgets/{dashboardId}_{slot}`. Slots 0–19 let the rules cap the count without a counter. */
export const widgetSchema = widgetDefinitionSchema.extend({
  id: idSchema,
  dashboardId: idSchema,
  /** Random and permanent. A slot is reused, so bookmarks and view state refer to this, never to `id`. */
  key: z.string().default(''),
  order: z.int(),
});
export type Widget = z.infer<typeof widgetSchema>;

export function getWidgetId(dashboardId: string, slot: number): string {
  return `${dashboardId}_${slot}`;
}

export function getDashboardIdOfWidget(widgetId: string): string | undefined {
  return /^(.+)_\d+$/.exec(widgetId)?.[1];
}

/** Equal on app and server for equal definitions, so a result can be matched with the widget it answers. */
export function getDefinitionHash(definition: WidgetDefinition): string {
  // Parsing drops the document's own fields and fixes key order; JSON drops undefined options.
  return hash(JSON.stringify(widgetDefinitionSchema.parse(definition)));
}

/** The fields that a definition names, in no particular order and possibly repeated. */
export function getWidgetFieldNames({
  dimension,
  measure,
  localFilters,
  options,
}: WidgetDefinition): string[] {
  return [
    dimension,
    measure,
    options.denominator,
    options.splitBy,
    options.dateField,
    ...(options.columns ?? []),
    ...localFilters.map((filter) => filter.field),
  ].filter((name) => typeof name === 'string');
}
