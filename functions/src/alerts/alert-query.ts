import type { AlertSpan, AlertSubject } from '@core/alerts/alerts';
import type { AlertSource } from '@core/api/alerts';
import { findField } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { getWidgetMeasure } from '@core/metrics/measures';
import type { Filter } from '@core/queries/filters';
import { isPeriodFilter } from '@core/queries/period-filters';
import { resolveFilters } from '@core/queries/pinned-filters';
import type { Query } from '@core/queries/query';
import type { ChartResult } from '@core/queries/results';
import type { DateRange } from '@core/time/calendar';
import { buildWidgetQuery, showsMeasure, type WidgetDefinition } from '@core/widgets/widgets';

import type { DateField } from '../engine/charts/date-scope';
import { resolveDateField } from '../engine/query/plan-chart';
import type { DataSource } from '../queries/data-source';
import { executeQuery } from '../queries/execute-query';
import type { QueryContext } from '../queries/query-context';

/** A widget's number, detached from the period in which it was viewed. */
export interface AlertQuery {
  context: QueryContext;
  definition: WidgetDefinition;
  source: DataSource;
  span: AlertSpan;
  /** Null if there is none that the caller may filter by. */
  dateField: DateField | null;
  /** The widget's metric as a single value. */
  query: Query<'chart'>;
  /** The caller's, without those that `span` replaces. */
  filters: Filter[];
  /** The caller may see no period before the latest complete one. */
  hidesHistory: boolean;
}

function selectsDatesOf(dateField: DateField | null, { field, exclude }: Filter): boolean {
  return dateField !== null && !exclude && findField([dateField], field) !== undefined;
}

/** Throws unless the caller may read the widget, and it shows one metric in total or over time. */
export async function authorizeAlertQuery(
  { widgetId, filters, span }: AlertSource,
  context: QueryContext,
): Promise<AlertQuery> {
  const { definition, source } = await context.authorizeWidget({ widgetId });
  const widgetQuery = showsMeasure(definition) ? buildWidgetQuery(definition) : null;
  if (widgetQuery?.shape !== 'chart') throw new DomainError('alertUnsupported');
  const { datasetId, dimensions, metrics, comparison, window } = widgetQuery;
  const axisName = dimensions[0]?.field;
  if (axisName && findField(source.fields, axisName)?.type !== 'date')
    throw new DomainError('alertUnsupported');
  const widgetDate = resolveDateField(
    { ...widgetQuery, dateField: axisName ?? widgetQuery.dateField },
    source,
  );
  const dateField =
    widgetDate && findField(await source.getOpenFields(), widgetDate.name) ? widgetDate : null;

  // A widget's own "This month" never holds a complete month. A viewer may follow it into the month before
  // only if the widget compares with that.
  const isReplacedOwnRange = (filter: Filter) =>
    span !== null &&
    selectsDatesOf(dateField, filter) &&
    filter.relative?.unit === span.unit &&
    filter.relative.count === span.count &&
    (source.canBuild || comparison === 'previous-period');
  const ownFilters = widgetQuery.filters.filter((filter) => !isReplacedOwnRange(filter));
  const resolvedFilters = resolveFilters(filters, datasetId, source.renames, source.mainDate);
  return {
    context,
    definition,
    source,
    span,
    dateField,
    query: {
      shape: 'chart',
      datasetId,
      dimensions: [],
      metrics,
      filters: ownFilters,
      // Whoever may filter by the main date can move a window anywhere.
      window: span && dateField?.name === source.mainDate?.name ? undefined : window,
      comparison: 'none',
      pageIndex: 0,
    },
    filters: filters.filter(
      (filter, index) => !isPeriodFilter(filter) && !selectsDatesOf(dateField, resolvedFilters[index]!),
    ),
    hidesHistory: !source.canBuild && ownFilters.length < widgetQuery.filters.length,
  };
}

async function runQuery(
  { source, context }: AlertQuery,
  query: Query<'chart'>,
  filters: Filter[],
): Promise<ChartResult> {
  return { ...(await executeQuery(query, source, filters, context)), definitionHash: '' };
}

/** The metric by the span's unit, or without a span its total. Throws if that is not what the alert is about. */
export async function queryOverview(alertQuery: AlertQuery): Promise<ChartResult> {
  const { query, filters, span, dateField } = alertQuery;
  if (span && !dateField) throw new DomainError('alertNeedsDate');
  const dimensions = span && dateField ? [{ field: dateField.name, grain: span.unit }] : [];
  const result = await runQuery(alertQuery, { ...query, dimensions }, filters);
  if (result.notApplied.length > 0) throw new DomainError('alertFilterNotApplied');
  if (result.timeline && result.timeline.grain !== span?.unit) throw new DomainError('alertSpanTooShort');
  // Such a range starts out empty each time that it moves, which would read as a fall.
  const movingRange = result.applied.find(
    ({ field, relative, window, exclude }) =>
      (relative ?? window) && !exclude && field !== dimensions[0]?.field,
  );
  if (movingRange) throw new DomainError('alertMovingRange', { field: movingRange.field });
  return result;
}

export function queryRange(
  alertQuery: AlertQuery,
  { name }: DateField,
  { from, to }: DateRange,
): Promise<ChartResult> {
  const rangeFilter: Filter = { field: name, type: 'date', op: 'between', values: [from, to] };
  return runQuery(alertQuery, alertQuery.query, [...alertQuery.filters, rangeFilter]);
}

export function describeSubject({ definition }: AlertQuery, { format, metric }: ChartResult): AlertSubject {
  const { title, dimension, options } = definition;
  return {
    // A title such as "Trend" or "Year to date" names the view, not the number.
    title: dimension || options.window ? '' : title,
    measure: getWidgetMeasure(definition),
    format: options.format ?? format ?? { style: 'number' },
    goodDirection: options.goodDirection ?? metric?.goodDirection ?? 'up',
  };
}
