import type { ChangeResult } from '@core/api/analysis';
import type { ParsedQueryRequest } from '@core/api/queries';
import { findField } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import type { Query } from '@core/queries/query';
import type { DateRange } from '@core/time/calendar';
import { buildWidgetQuery, getDefinitionHash } from '@core/widgets/widgets';

import { listAppliedFilters } from '../../engine/applied-filters';
import { explainPeriods } from '../../engine/change/explain-periods';
import { isExplanatory, listCandidateFields } from '../../engine/change/explanatory-fields';
import { getAdmittedDays, listWholeDays } from '../../engine/charts/date-scope';
import { compileMetric } from '../../engine/metrics/compile-metric';
import { compileOwnFilters, type Predicate } from '../../engine/predicates';
import { resolveDateField } from '../../engine/query/plan-chart';
import { planQuery, type QueryData } from '../../engine/query/plan-query';
import { containsRange, parseDayRange } from '../../engine/ranges';
import { selectRows } from '../../engine/selection';
import { getColumn, hasType, requireField } from '../../engine/table';
import { runInTimeSlices } from '../../platform/time-slices';
import { alignChangeTargets } from '../change-targets';
import type { DataSource } from '../data-source';
import { bindFilters } from '../execute-query';
import { loadProfiles } from '../load-profiles';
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

  let widgetData: QueryData<'chart'> | undefined;
  /** A viewer stays within the widget's own dates, or the earlier period that the widget itself compares. */
  const isRangeAllowed = (range: DateRange) => {
    const ownDays = listWholeDays(ownPredicates.filter(isDateRange), dateField);
    if (source.canBuild || containsRange(ownDays, parseDayRange(range))) return true;
    widgetData ??= widgetPlan.execute(table, context.scans);
    const { comparison } = widgetData;
    if (comparison?.dateField !== dateField.name) return false;
    return comparison.previous.from <= range.from && range.to <= comparison.previous.to;
  };

  const ranges = { previous: request.previous, current: request.current };
  if (!Object.values(ranges).every(isRangeAllowed)) throw new DomainError('changeOutsideWidget');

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
      selection: selectRows(table, otherPredicates, context.scans),
      ranges,
      cutsAlike: request.cutsAlike,
      fields: aligned.fields,
    }),
  );
  return {
    ...header,
    ...aligned.stamp,
    applied: listAppliedFilters(otherPredicates),
    ...explanation,
    dateField: dateField.name,
  };
}

export async function queryChange(request: ChangeRequest, context: QueryContext): Promise<ChangeResult> {
  const { definition, source } = await context.authorizeWidget(request);
  const query = buildWidgetQuery(definition);
  if (query.shape !== 'chart') {
    throw new DomainError('invalidInput', { detail: 'A change requires a widget that shows a metric' });
  }
  const explanation = await explainQueryChange(query, source, request, context);
  return { ...explanation, definitionHash: getDefinitionHash(definition) };
}
