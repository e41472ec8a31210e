import { z } from 'zod';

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

/** In the gallery's order. `firestore.rules` lists the same types. */
export const widgetUnionSchema = z.discriminatedUnion('type', [
  lineSchema,
  barSchema,
  kpiSchema,
  tableSchema,
  imageSchema,
  summarySchema,
  pivotSchema,
  comboSchema,
  multiplesSchema,
  heatmapSchema,
  retentionSchema,
  scatterSchema,
  funnelSchema,
  waterfallSchema,
  textSchema,
]);

export const WIDGET_TYPES = widgetUnionSchema.options.map(({ shape }) => shape.type.value);
export type WidgetType = (typeof WIDGET_TYPES)[number];

export const WIDGET_TRAITS: Record<WidgetType, WidgetTraits> = {
  line: LINE_TRAITS,
  bar: BAR_TRAITS,
  kpi: KPI_TRAITS,
  summary: SUMMARY_TRAITS,
  pivot: SUMMARY_TRAITS,
  table: TABLE_TRAITS,
  image: IMAGE_TRAITS,
  combo: COMBO_TRAITS,
  multiples: MULTIPLES_TRAITS,
  heatmap: HEATMAP_TRAITS,
  retention: RETENTION_TRAITS,
  scatter: SCATTER_TRAITS,
  funnel: FUNNEL_TRAITS,
  waterfall: WATERFALL_TRAITS,
  text: IMAGE_TRAITS,
};

type WidgetQuery =
  | Query<'chart'>
  | Query<'rows'>
  | Query<'crosstab'>
  | Query<'scatter'>
  | Query<'waterfall'>
  | Query<'retention'>;
type DefinitionOf<Type extends WidgetType> = z.output<typeof widgetUnionSchema> & { type: Type };

/** Null for a type that reads no dataset. */
const QUERY_BUILDERS: { [Type in WidgetType]: ((definition: DefinitionOf<Type>) => WidgetQuery) | null } = {
  line: buildLineQuery,
  bar: buildBarQuery,
  kpi: buildKpiQuery,
  summary: buildCrosstabQuery,
  pivot: buildPivotQuery,
  table: buildTableQuery,
  image: null,
  combo: buildComboQuery,
  multiples: buildMultiplesQuery,
  heatmap: buildHeatmapQuery,
  retention: buildRetentionQuery,
  scatter: buildScatterQuery,
  funnel: buildFunnelQuery,
  waterfall: buildWaterfallQuery,
  text: null,
};

/**
 * The query that a widget draws. It holds only what the widget shows, so a reader of the widget may run it.
 * Throws a `DomainError` that names what the definition lacks.
 */
export function buildWidgetQuery<Type extends WidgetType>(definition: DefinitionOf<Type>): WidgetQuery {
  const type: Type = definition.type;
  const buildQuery = QUERY_BUILDERS[type];
  if (!buildQuery) throw new DomainError('widgetHasNoDataset');
  return buildQuery(definition);
}
