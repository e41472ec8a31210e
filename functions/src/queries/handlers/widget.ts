import type { ParsedQueryRequest } from '@core/api/queries';
import { hasCalendarValues, hasCodeValues } from '@core/datasets/code-fields';
import { type Field, findField, getFieldKey } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import type { CrosstabDimension } from '@core/queries/crosstab';
import type { ChartDimension, Query } from '@core/queries/query';
import type { WidgetResult } from '@core/queries/results';
import { grainSchema } from '@core/time/calendar';
import { buildWidgetQuery, getDefinitionHash } from '@core/widgets/widgets';
import { assertNever } from '@server/engine/assert-never';

import { checkWidgetTarget } from '../../access/target-limits';
import { memoizeOn } from '../../engine/memoize';
import { profileField } from '../../engine/profile';
import { resolveDateField } from '../../engine/query/plan-chart';
import type { DataSource } from '../data-source';
import { executeQuery } from '../execute-query';
import { executeRowsQuery } from '../execute-rows-query';
import { buildMetricQuery } from '../metric-query';
import type { QueryContext } from '../query-context';
import {
  applyComparisonChoice,
  applyCrosstabChoice,
  applyWaterfallChoice,
  canChooseComparison,
  isComparingQuery,
} from './comparison-choice';

type WidgetRequest = ParsedQueryRequest<'widget'>;

/** A viewer gets one error for a closed and for a missing field, so it reveals no field's name. */
async function requireOpenField(source: DataSource, fieldName: string): Promise<Field> {
  const [field] = await source.getOpenFields([fieldName]);
  if (!field) throw new DomainError(source.canBuild ? 'fieldNotFound' : 'fieldNotOpen', { field: fieldName });
  return field;
}

/** Quantities are grouped in ranges. Ids are ranked one by one, and years run in their own order. */
async function createBreakdownDimension(field: Field, { loadTable }: DataSource): Promise<ChartDimension> {
  if (field.type !== 'number') return { field: field.name };
  const profile = profileField(await loadTable([field.name]), field);
  return { field: field.name, isBinned: !hasCodeValues(profile), isSequential: hasCalendarValues(profile) };
}

/** A chart of one of the query's metrics by the field `fieldName`. */
async function buildBreakdownQuery(
  query: Query,
  fieldName: string,
  { metricIndex, grain, pageIndex }: WidgetRequest,
  source: DataSource,
): Promise<Query<'chart'>> {
  const metricQuery = buildMetricQuery(query, metricIndex);
  const field = await requireOpenField(source, fieldName);
  const dimensions = [{ ...(await createBreakdownDimension(field, source)), grain: grain ?? undefined }];
  return { ...metricQuery, dimensions, pageIndex };
}

/** Another grain amounts to a breakdown by the date field, which must therefore be open. */
async function canChooseGrain(query: Query<'chart'>, source: DataSource): Promise<boolean> {
  const axisName = query.sparkline ? resolveDateField(query, source)?.name : query.dimensions[0]?.field;
  return !axisName || findField(await source.getOpenFields(), axisName) !== undefined;
}

/** The chart as the caller views it: at another grain or page. */
function applyChartView(
  query: Query<'chart'>,
  { grain, pageIndex, includesForecast }: WidgetRequest,
): Query<'chart'> {
  if (!grain) return { ...query, pageIndex, includesForecast };
  return {
    ...query,
    pageIndex,
    includesForecast,
    dimensions: query.dimensions.map((dimension, index) =>
      index === 0 ? { ...dimension, grain } : dimension,
    ),
    sparkline: query.sparkline && { ...query.sparkline, grain },
  };
}

/** The rows as the caller views them: on another page or in another order. */
async function applyRowsView(
  query: Query<'rows'>,
  { rowSort, pageIndex, rowOffset }: WidgetRequest,
  source: DataSource,
): Promise<Query<'rows'>> {
  if (!rowSort) return { ...query, pageIndex, rowOffset };
  // The order of rows reveals the ranking of the sort field, so the caller must be able to see that field.
  const shownNames = query.order ? [...query.columns, query.order.field] : query.columns;
  const isShown = shownNames.map(getFieldKey).includes(getFieldKey(rowSort.field));
  if (!isShown) await requireOpenField(source, rowSort.field);
  return { ...query, pageIndex, rowOffset, order: rowSort };
}

/** The crosstab as the caller views it. Any order is allowed, because it shows every number that can order it. */
function applyCrosstabView(
  query: Query<'crosstab'>,
  request: WidgetRequest,
  openFields: readonly Field[],
): Query<'crosstab'> {
  const { groupSort: order = query.order, pageIndex, parentKey, rowOffset } = request;
  const grain = grainSchema.safeParse(request.grain).data;
  const applyGrain = <Dimension extends CrosstabDimension>(dimension: Dimension) =>
    grain && findField(openFields, dimension.field) ? { ...dimension, grain } : dimension;
  const pivot = query.pivot && applyGrain(query.pivot);
  return {
    ...query,
    dimensions: query.dimensions.map(applyGrain),
    pivot,
    order,
    pageIndex,
    parentKey,
    rowOffset,
  };
}

export async function queryWidget(request: WidgetRequest, context: QueryContext): Promise<WidgetResult> {
  const { definition, source } = await context.authorizeWidget(request);
  const query = buildWidgetQuery(definition);
  const definitionHash = memoizeOn(definition, 'hash', () => getDefinitionHash(definition));
  if (request.breakdownBy) {
    const breakdown = await buildBreakdownQuery(query, request.breakdownBy, request, source);
    return { definitionHash, ...(await executeQuery(breakdown, source, request.filters, context)) };
  }
  const { comparison: choice } = request;
  const isChosen =
    choice !== undefined &&
    isComparingQuery(query) &&
    (await canChooseComparison(query, choice, source, { filters: request.filters, scans: context.scans }));
  const header = { definitionHash, ...(isChosen && { comparisonChoice: choice }) };
  switch (query.shape) {
    case 'chart': {
      const isGrainFixed = !(await canChooseGrain(query, source));
      const view = applyChartView(
        isChosen ? applyComparisonChoice(query, choice) : query,
        isGrainFixed ? { ...request, grain: undefined } : request,
      );
      const result = await executeQuery(view, source, request.filters, context);
      if (isGrainFixed && result.timeline)
        result.timeline = { ...result.timeline, grains: [result.timeline.grain] };
      return Object.assign(result, header, checkWidgetTarget(definition, source, result.applied));
    }
    case 'rows': {
      const view = await applyRowsView(query, request, source);
      const result = await executeRowsQuery(view, source, request.filters, context);
      // The public interface gives every widget a list of groups, which is empty for a table.
      return { definitionHash, groups: [], ...result };
    }
    case 'crosstab': {
      const view = applyCrosstabView(
        isChosen ? applyCrosstabChoice(query, choice) : query,
        request,
        await source.getOpenFields(),
      );
      return { ...header, ...(await executeQuery(view, source, request.filters, context)) };
    }
    case 'waterfall': {
      const view = isChosen ? applyWaterfallChoice(query, choice) : query;
      return { ...header, ...(await executeQuery(view, source, request.filters, context)) };
    }
    case 'scatter':
    case 'retention':
      return {
        definitionHash,
        ...(await executeQuery<typeof query.shape>(query, source, request.filters, context)),
      };
    default:
      return assertNever(query);
  }
}
