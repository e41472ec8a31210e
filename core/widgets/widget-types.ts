import type { z } from 'zod';

import { DomainError } from '../errors/domain-error';
import type { Query } from '../queries/query';
import { buildCrosstabQuery } from './crosstab-options';
import type { WidgetTraits } from './type-contract';
import { BAR_TRAITS, barSchema, buildBarQuery } from './types/bar';
import { buildComboQuery, COMBO_TRAITS, comboSchema } from './types/combo';
import { buildFunnelQuery, FUNNEL_TRAITS, funnelSchema } from './types/funnel';
import { buildHeatmapQuery, HEATMAP_TRAITS, heatmapSchema } from './types/heatmap';
import { IMAGE_TRAITS, imageSchema } from './types/image';
import { buildKpiQuery, KPI_TRAITS, kpiSchema } from './types/kpi';
import { buildLineQuery, LINE_TRAITS, lineSchema } from './types/line';
import { buildMultiplesQuery, MULTIPLES_TRAITS, multiplesSchema } from './types/multiples';
import { buildPivotQuery, pivotSchema } from './types/pivot';
import { buildRetentionQuery, RETENTION_TRAITS, retentionSchema } from './types/retention';
import { buildScatterQuery, SCATTER_TRAITS, scatterSchema } from './types/scatter';
import { SUMMARY_TRAITS, summarySchema } from './types/summary';
import { buildTableQuery, TABLE_TRAITS, tableSchema } from './types/table';
import { textSchema } from './types/text';
import { buildWaterfallQuery, WATERFALL_TRAITS, waterfallSchema } from './types/waterfall';

type WidgetQuery =
  | Query<'chart'>
  | Query<'rows'>
  | Query<'crosstab'>
  | Query<'scatter'>
  | Query<'waterfall'>
  | Query<'retention'>;

/** `buildQuery` is null for a type that reads no dataset. */
function defineType<Schema extends z.ZodType>(
  schema: Schema,
  traits: WidgetTraits,
  buildQuery: ((definition: z.output<Schema>) => WidgetQuery) | null,
) {
  return { schema, traits, buildQuery };
}

/**
 * In the gallery's order. `firestore.rules` lists the same types. They are functions, so that the app evaluates a
 * type's file, which builds its schema, only when it meets the type.
 */
const TYPE_LOADERS = {
  line: () => defineType(lineSchema, LINE_TRAITS, buildLineQuery),
  bar: () => defineType(barSchema, BAR_TRAITS, buildBarQuery),
  kpi: () => defineType(kpiSchema, KPI_TRAITS, buildKpiQuery),
  table: () => defineType(tableSchema, TABLE_TRAITS, buildTableQuery),
  image: () => defineType(imageSchema, IMAGE_TRAITS, null),
  summary: () => defineType(summarySchema, SUMMARY_TRAITS, buildCrosstabQuery),
  pivot: () => defineType(pivotSchema, SUMMARY_TRAITS, buildPivotQuery),
  combo: () => defineType(comboSchema, COMBO_TRAITS, buildComboQuery),
  multiples: () => defineType(multiplesSchema, MULTIPLES_TRAITS, buildMultiplesQuery),
  heatmap: () => defineType(heatmapSchema, HEATMAP_TRAITS, buildHeatmapQuery),
  retention: () => defineType(retentionSchema, RETENTION_TRAITS, buildRetentionQuery),
  scatter: () => defineType(scatterSchema, SCATTER_TRAITS, buildScatterQuery),
  funnel: () => defineType(funnelSchema, FUNNEL_TRAITS, buildFunnelQuery),
  waterfall: () => defineType(waterfallSchema, WATERFALL_TRAITS, buildWaterfallQuery),
  text: () => defineType(textSchema, IMAGE_TRAITS, null),
};

export type WidgetType = keyof typeof TYPE_LOADERS;
export const WIDGET_TYPES = Object.keys(TYPE_LOADERS) as WidgetType[];

export type TypeSchema = ReturnType<(typeof TYPE_LOADERS)[WidgetType]>['schema'];

export function getTypeSchema(type: WidgetType): TypeSchema {
  return TYPE_LOADERS[type]().schema;
}

export function getWidgetTraits(type: WidgetType): WidgetTraits {
  return TYPE_LOADERS[type]().traits;
}

/**
 * The query that a widget draws. It holds only what the widget shows, so a reader of the widget may run it.
 * Throws a `DomainError` that names what the definition lacks.
 */
export function buildWidgetQuery(definition: z.output<TypeSchema>): WidgetQuery {
  const { buildQuery } = TYPE_LOADERS[definition.type]();
  if (!buildQuery) throw new DomainError('widgetHasNoDataset');
  // `defineType` has checked that the builder takes the definitions of its own type.
  return buildQuery(definition as never);
}
