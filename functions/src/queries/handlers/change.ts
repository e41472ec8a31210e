import type { ChangeResult } from '@core/api/analysis';
import type { ParsedQueryRequest } from '@core/api/queries';
import { findField } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { CHANGE_CALCULATIONS } from '@core/queries/crosstab';
import type { Query } from '@core/queries/query';
import type { DateRange } from '@core/time/calendar';
import { buildWidgetQuery, getDefinitionHash } from '@core/widgets/widgets';

import { listAppliedFilters } from '../../engine/applied-filters';
import { explainPeriods } from '../../engine/change/explain-periods';
import { isExplanatory, listCandidateFields } from '../../engine/change/explanatory-fields';
import { getAdmittedDays, listWholeDays } from '../../engine/charts/date-scope';
import { compileMetric } from '../../engine/metrics/compile-metric';
import { describeResultMetric } from '../../engine/metrics/metric';
import { compileOwnFilters, type Predicate } from '../../engine/predicates';
import { resolveDateField } from '../../engine/query/plan-chart';
import { planQuery } from '../../engine/query/plan-query';
import { containsRange, parseDayRange } from '../../engine/ranges';
import { selectRows } from '../../engine/selection';
import { getColumn, hasType, requireField } from '../../engine/table';
import { runInTimeSlices } from '../../platform/time-slices';
import { alignChangeTargets } from '../change-targets';
import type { DataSource } from '../data-source';
import { bindFilters } from '../execute-query';
import { loadProfiles } from '../load-profiles';
import { buildMetricQuery } from '../metric-query';
import type { QueryContext } from '../query-context';

type ChangeRequest = ParsedQueryRequest<'change'>;

/** Explains the change in the metric of `query`, which must be authorised already, by the caller's open fields. */
export async function explainQueryChange(
  query: Query<'chart'>,
  source: DataSource,
  request: Omit<ChangeRequest, 'kind'>,
  context: QueryContext,
): Promise<Omit<ChangeResult, 'definitionHash'>> {
  const openFields = await source.getOpenFields();
  const dateFieldName = request.dateField ?? resolveDateField(query, source)?.name ?? '';
  const dateField = findField(openFields, dateFieldName);
  if (!dateField || !hasType(dateField, 'date')) throw new DomainError('changeNeedsDateField');

  const { boundQuery, predicates, header } = await bindFilters(query, source, request.filters, context.scans);
  const ownPredicates = compileOwnFilters(boundQuery.filters, source.fields, source.calendar);
  const widgetPlan = planQuery<'chart'>(boundQuery, source, predicates);
  const metric = compileMetric(query.metrics[0], source);
  const candidateFields = (await loadProfiles(source, listCandidateFields(openFields, metric)))
    .filter(isExplanatory)
    .map(({ name }) => requireField(openFields, name));
  const table = await source.loadTable([
    ...widgetPlan.fieldNames,
    ...[dateField, ...candidateFields].map(({ name }) => name),
  ]);

  const isDateRange = (predicate: Predicate) =>
    predicate.field.name === dateField.name &&
    !predicate.isExcluded &&
    getAdmittedDays(predicate).length === 1;

  const computeComparisons = (chartQuery: Query<'chart'>) => {
    const data = planQuery<'chart'>(chartQuery, source, predicates).execute(table, context.scans);
    return [data.comparison, data.yearComparison].filter((comparison) => comparison !== undefined);
  };
  /** A viewer stays within the widget's own dates, or an earlier period that the widget itself compares. */
  const isRangeAllowed = (range: DateRange) => {
    const ownDays = listWholeDays(ownPredicates.filter(isDateRange), dateField);
    if (source.canBuild || containsRange(ownDays, parseDayRange(range))) return true;
    return computeComparisons(boundQuery)
      .filter((comparison) => comparison.dateField === dateField.name)
      .some(({ previous }) => previous.from <= range.from && range.to <= previous.to);
  };

  const { previous, current } = request;
  const [ranges] =
    previous && current
      ? [{ previous, current }]
      : computeComparisons({
          ...buildMetricQuery(boundQuery),
          dateField: dateField.name,
          comparison: 'previous-period',
        });
  if (!ranges) throw new DomainError('changeNeedsBase');
  if (![ranges.previous, ranges.current].every(isRangeAllowed)) throw new DomainError('changeOutsideWidget');

  const otherPredicates = widgetPlan.predicates.filter((predicate) => !isDateRange(predicate));
  const aligned = await alignChangeTargets(source, {
    table,
    metric,
    dateField,
    predicates: otherPredicates,
    fields: candidateFields,
  });
  const explanation = await runInTimeSlices(
    explainPeriods({
      table: aligned.table,
      metric,
      calendar: source.calendar,
      dateColumn: getColumn(aligned.table, dateField),
      selection: selectRows(aligned.table, otherPredicates, context.scans),
      ranges,
      cutsAlike: request.cutsAlike,
      fields: aligned.fields,
    }),
  );
  return {
    ...header,
    ...aligned.stamp,
    applied: listAppliedFilters(otherPredicates),
    metric: describeResultMetric(table, metric),
    ...explanation,
    ...(candidateFields.length > 0 && aligned.fields.length === 0 && { hasIndivisibleTarget: true }),
    dateField: dateField.name,
  };
}

/** One metric of a widget's query, with the comparisons that the widget shows for it. */
function buildChangeQuery(
  query: ReturnType<typeof buildWidgetQuery>,
  source: DataSource,
  metricIndex = 0,
): Query<'chart'> {
  const metricQuery = buildMetricQuery(query, metricIndex);
  if (query.shape === 'chart') return { ...query, metrics: metricQuery.metrics };
  if (query.shape !== 'crosstab') return metricQuery;
  const bases = CHANGE_CALCULATIONS.filter((base) =>
    query.columns.some((column) => column.metricIndex === metricIndex && column.calculation === base),
  );
  const dateDimension = query.dimensions
    .concat(query.pivot ?? [])
    .find(({ field }) => findField(source.fields, field)?.type === 'date');
  return {
    ...metricQuery,
    dateField: dateDimension?.field,
    comparison: bases[0] ?? 'none',
    addsPreviousYear: bases.length > 1,
  };
}

export async function queryChange(request: ChangeRequest, context: QueryContext): Promise<ChangeResult> {
  const { definition, source } = await context.authorizeWidget(request);
  const query = buildChangeQuery(buildWidgetQuery(definition), source, request.metricIndex);
  const explanation = await explainQueryChange(query, source, request, context);
  return { ...explanation, definitionHash: getDefinitionHash(definition) };
}
