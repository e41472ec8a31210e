import type { ChangeResult } from '@core/api/analysis';
import type { ParsedQueryRequest } from '@core/api/queries';
import { type DateRange, parseIsoDate } from '@core/time/calendar';
import { DomainError } from '@core/errors/domain-error';
import { findField } from '@core/datasets/fields';
import { buildWidgetQuery, getDefinitionHash } from '@core/widgets/widgets';

import { explainChange } from '../../engine/change/explain-change';
import { pickExplanatoryFields } from '../../engine/change/explanatory-fields';
import { compileMetric } from '../../engine/metrics/compile-metric';
import { compileOwnFilters, type Predicate } from '../../engine/predicates';
import { selectRows } from '../../engine/selection';
import { getAdmittedDays } from '../../engine/charts/date-scope';
import { resolveDateField } from '../../engine/query/plan-chart';
import { planQuery, type QueryData } from '../../engine/query/plan-query';
import { bindFilters } from '../execute-query';
import type { QueryContext } from '../query-context';

function admitsRange(predicate: Predicate, range: DateRange): boolean {
  return getAdmittedDays(predicate).some(
    ({ from, to }) => from <= parseIsoDate(range.from) && parseIsoDate(range.to) <= to,
  );
}

export async function queryChange(
  request: ParsedQueryRequest<'change'>,
  context: QueryContext,
): Promise<ChangeResult> {
  const { definition, source } = await context.authorizeWidget(request);
  const query = buildWidgetQuery(definition);
  if (query.shape !== 'chart') {
    throw new DomainError('invalidInput', { detail: 'A change requires a widget that shows a metric' });
  }
  const openFields = await source.getOpenFields();
  const dateFieldName = request.dateField ?? resolveDateField(query, source)?.name ?? '';
  const dateField = findField(openFields, dateFieldName);
  if (dateField?.type !== 'date') throw new DomainError('changeNeedsDateField');

  const { predicates, header } = await bindFilters(source, request.filters);
  const ownPredicates = compileOwnFilters(query.filters, source.fields, source.calendar);
  const widgetPlan = planQuery<'chart'>(query, source, predicates);
  const textFields = openFields.filter(({ type }) => type === 'text');
  const table = await source.loadTable([
    ...widgetPlan.fieldNames,
    ...[dateField, ...textFields].map(({ name }) => name),
  ]);

  const isDateRange = (predicate: Predicate) =>
    predicate.field.name === dateField.name &&
    !predicate.isExcluded &&
    getAdmittedDays(predicate).length === 1;

  let widgetData: QueryData<'chart'> | undefined;
  /** A viewer stays within the widget's own dates, or the earlier period that the widget itself compares. */
  const isRangeAllowed = (range: DateRange) => {
    if (
      source.canBuild ||
      ownPredicates.filter(isDateRange).every((predicate) => admitsRange(predicate, range))
    )
      return true;
    widgetData ??= widgetPlan.execute(table, context.scans);
    const { comparison } = widgetData;
    if (comparison?.dateField !== dateField.name) return false;
    return comparison.previous.from <= range.from && range.to <= comparison.previous.to;
  };

  const selectPeriod = (range: DateRange) => {
    if (!isRangeAllowed(range)) throw new DomainError('changeOutsideWidget');
    const inRange: Predicate = {
      field: dateField,
      op: 'between',
      values: [range.from, range.to],
      isExcluded: false,
    };
    const otherPredicates = [...predicates, ...ownPredicates].filter((predicate) => !isDateRange(predicate));
    return selectRows(table, [...otherPredicates, inRange], context.scans);
  };

  const selections = { previous: selectPeriod(request.previous), current: selectPeriod(request.current) };
  const dimensions = pickExplanatoryFields(table, textFields);
  const { totals, ...explanation } = explainChange(
    { table, selections, metric: compileMetric(query.metrics[0], source) },
    dimensions,
  );
  return {
    ...header,
    ...explanation,
    definitionHash: getDefinitionHash(definition),
    rowCount: selections.current.rows.length,
    dateField: dateField.name,
    previous: { ...request.previous, value: totals.previous },
    current: { ...request.current, value: totals.current },
  };
}
