import { z } from 'zod';

import { MAX_DATASETS_PER_WORKSPACE, MAX_REQUESTS_PER_CALL } from '../common/limits';
import { idSchema } from '../common/primitives';
import { fieldNameSchema } from '../datasets/fields';
import type { SerializedError } from '../errors/domain-error';
import { measureSchema } from '../metrics/measures';
import { comparisonChoiceSchema } from '../queries/comparisons';
import { crosstabOrderSchema } from '../queries/crosstab';
import { filterListSchema } from '../queries/filters';
import { groupOrderSchema, MAX_DIMENSIONS, MAX_METRICS, rowSortSchema } from '../queries/query';
import type {
  ProfileResult,
  RenamesResult,
  RowsResult,
  SummaryResult,
  WidgetResult,
} from '../queries/results';
import { timeGrainSchema } from '../time/date-time';
import { sharedOptionsSchema } from '../widgets/shared-options';
import { widgetDefinitionSchema } from '../widgets/widgets';
import type { DatasetsResult, RestrictionsResult } from './access';
import { alertRequestSchema, type AlertResult } from './alerts';
import {
  changeRequestShape,
  type ChangeResult,
  formulaRequestSchema,
  type FormulaResult,
  formulaSchema,
} from './analysis';
import type { ContractTable } from './contract';
import { facetsRequestSchema, type FacetsResult, valuesRequestSchema, type ValuesResult } from './facets';
import { lookupRequestSchema, type LookupResult } from './fields';
import {
  catalogRequestSchema,
  type CatalogResult,
  definitionsRequestSchema,
  type DefinitionsResult,
  findingsRequestSchema,
  type FindingsResult,
} from './portal';

const callerFiltersSchema = filterListSchema.nullish().transform((filters) => filters ?? []);
const pageIndexSchema = z.int().min(0).default(0);
/** Picks one of a widget's measures. Default: the first. */
const metricIndexSchema = z.int().min(0).optional();

/** Exactly one of `widgetId` and `widget` is given. An unsaved `widget` is for analysts and admins. */
const widgetTargetSchema = z.object({
  widgetId: idSchema.optional(),
  widget: widgetDefinitionSchema.optional(),
  filters: callerFiltersSchema,
});

const pagingShape = {
  /** Table rows: 0 is the first 50. Periods: 0 is the latest, 1 the ones before them. */
  pageIndex: pageIndexSchema,
  rowSort: rowSortSchema.optional(),
  /** For exports: as many rows from this one as fit an answer, in place of a page of rows. */
  rowOffset: z.int().min(0).optional(),
};

/** What a widget shows. */
const widgetRequestSchema = widgetTargetSchema.extend({
  ...pagingShape,
  kind: z.literal('widget'),
  grain: timeGrainSchema.nullish(),
  /** In place of the comparison of a KPI, line or bar. */
  comparison: comparisonChoiceSchema.optional(),
  /** Default: true for a line with `forecastPeriods`, and false for a KPI. */
  includesForecast: z.boolean().optional(),
  /** Groups the metric at `metricIndex` by this field instead, without split, transform or comparison. */
  breakdownBy: fieldNameSchema.optional(),
  metricIndex: metricIndexSchema,
  /** The order of a summary table or pivot, in place of its own. */
  groupSort: crosstabOrderSchema.optional(),
  /** Pages through the inner groups of the outer group with this `getGroupKey`. */
  parentKey: z.string().optional(),
});

const changeRequestSchema = widgetTargetSchema
  .extend({ ...changeRequestShape, metricIndex: metricIndexSchema })
  .refine(({ current, previous }) => !current === !previous, 'current and previous must be given together');

/** A number of a dataset, apart from the caller's filters. Its own `filters` must all apply. */
const figureSchema = z.object({
  measure: measureSchema,
  filters: filterListSchema.default([]),
  window: sharedOptionsSchema.shape.window.optional(),
});
export type Figure = z.infer<typeof figureSchema>;

/** The rows behind a widget's numbers, or those of `datasetId`, with every field. Analysts and admins only. */
const rowsRequestSchema = widgetTargetSchema
  .extend({
    ...pagingShape,
    kind: z.literal('rows'),
    datasetId: idSchema.optional(),
    /** Lists only the rows behind this number, and adds its value. */
    figure: figureSchema.optional(),
  })
  .refine(({ datasetId, figure }) => !figure || datasetId, 'figure requires datasetId')
  .refine(
    ({ datasetId, widgetId, widget }) => !datasetId || (!widgetId && !widget),
    'datasetId excludes widgetId and widget',
  );

/** Any metrics by any dimensions. Analysts and admins only. */
const summaryRequestSchema = z
  .object({
    kind: z.literal('query'),
    datasetId: idSchema,
    dimensions: z
      .array(z.object({ field: fieldNameSchema, grain: timeGrainSchema.optional() }))
      .max(MAX_DIMENSIONS, `A query has at most ${MAX_DIMENSIONS} dimensions`)
      .default([]),
    metrics: z.array(formulaSchema).max(MAX_METRICS, `A query has at most ${MAX_METRICS} metrics`),
    filters: callerFiltersSchema,
    order: groupOrderSchema.optional(),
    includeSubtotals: z.boolean().default(false),
    pageIndex: pageIndexSchema,
  })
  .refine(
    ({ order, dimensions, metrics }) =>
      !order || order.index < (order.by === 'metric' ? metrics : dimensions).length,
    { path: ['order', 'index'], message: 'The query has no dimension or metric at this index' },
  );

/** Statistics of each field of a dataset. Analysts and admins only. */
const profileRequestSchema = z.object({ kind: z.literal('profile'), datasetId: idSchema });

/** The current names of renamed fields, which the app needs to read stored references. For any member. */
const renamesRequestSchema = z.object({
  kind: z.literal('renames'),
  workspaceId: idSchema,
  datasetIds: z.array(idSchema).max(MAX_DATASETS_PER_WORKSPACE),
});

/** What row rules hide from the caller. For any member. */
const restrictionsRequestSchema = renamesRequestSchema.extend({ kind: z.literal('restrictions') });

/** Stands in for dataset documents that row rules close to the caller. Analysts and admins only. */
const datasetsRequestSchema = renamesRequestSchema.extend({ kind: z.literal('datasets') });

/** Any request may name a member in `viewAs`. It then gets no more than that member would. Analysts and admins only. */
export const viewAsSchema = z.object({ viewAs: idSchema.nullish() });

/** The server reads a request without `kind` as `widget`. */
export const queryRequestSchema = z.discriminatedUnion('kind', [
  widgetRequestSchema,
  summaryRequestSchema,
  rowsRequestSchema,
  profileRequestSchema,
  changeRequestSchema,
  formulaRequestSchema,
  facetsRequestSchema,
  valuesRequestSchema,
  renamesRequestSchema,
  lookupRequestSchema,
  restrictionsRequestSchema,
  datasetsRequestSchema,
  alertRequestSchema,
  findingsRequestSchema,
  catalogRequestSchema,
  definitionsRequestSchema,
]);

export const queryBatchSchema = z.object({
  requests: z
    .array(z.unknown())
    .max(MAX_REQUESTS_PER_CALL, `A call has at most ${MAX_REQUESTS_PER_CALL} requests`),
});

export interface QueryResults {
  widget: WidgetResult;
  query: SummaryResult;
  rows: RowsResult;
  profile: ProfileResult;
  change: ChangeResult;
  formula: FormulaResult;
  facets: FacetsResult;
  values: ValuesResult;
  renames: RenamesResult;
  lookup: LookupResult;
  restrictions: RestrictionsResult;
  datasets: DatasetsResult;
  alert: AlertResult;
  findings: FindingsResult;
  catalog: CatalogResult;
  definitions: DefinitionsResult;
}

export type QueryKind = keyof QueryResults;
export type QueryRequest<Kind extends QueryKind = QueryKind> = z.input<typeof queryRequestSchema> & {
  kind: Kind;
};
export type ParsedQueryRequest<Kind extends QueryKind> = Extract<
  z.output<typeof queryRequestSchema>,
  { kind: Kind }
>;
export type QueryOutcome = QueryResults[QueryKind] | { error: SerializedError };

export const QUERY_CALLABLES = {
  /** One request, or `{requests}`. The requests of a batch are validated, and fail, one by one. */
  aggregate: {
    input: z.looseObject({}),
    output: z.custom<QueryResults[QueryKind] | { results: QueryOutcome[] }>(),
  },
} satisfies ContractTable;
