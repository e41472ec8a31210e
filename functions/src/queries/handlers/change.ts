import type { ChangeResult } from '@core/api/analysis';
import type { ParsedQueryRequest } from '@core/api/queries';
import { type DateRange, parseIsoDate } from '@core/time/calendar';
import { DomainError } from '@core/errors/domain-error';
import { findField } from '@core/datasets/fields';

import { explainChange } from '../../engine/change/explain-change';
import { pickExplanatoryFields } from '../../engine/change/explanatory-fields';
import { resolveMeasure } from '../../engine/measure';
import { compileLocalFilters, type Predicate } from '../../engine/predicates';
import { selectRows } from '../../engine/selection';
import { getAdmittedDays } from '../../engine/charts/date-scope';
import { planWidget, resolveDateField, type WidgetData } from '../../engine/charts/plan-widget';
import type { QueryContext } from '../query-context';
import { bindFilters } from './widget';

function admitsRange(predicate: Predicate, range: DateRange): boolean {
  return getAdmittedDays(predicate).some(
    ({ from, to }) => from <= parseIsoDate(range.from) && parseIsoDate(range.to) <= to,
  );
}

export async function queryChange(
  request: ParsedQueryRequest<'change'>,
  context: QueryContext,
): Promise<ChangeResult> {
  const widget = await context.authorizeWidget(request);
  const { definition, source } = widget;
  const { fields, calendar } = source;
  // A table publishes its columns, which need not include its measure.
  if (definition.type === 'table') {
    throw new DomainError('invalidInput', { detail: 'A change needs a KPI, line or bar widget' });
  }
  const openFields = await source.getOpenFields();
  const dateFieldName = request.dateField ?? resolveDateField(definition, fields)?.name ?? '';
  const dateField = findField(openFields, dateFieldName);
  if (dateField?.type !== 'date') throw new DomainError('changeNeedsDateField');

  const { predicates, header } = await bindFilters(widget, request.filters);
  const localPredicates = compileLocalFilters(definition.localFilters, fields, calendar);
  const widgetPlan = planWidget({ definition, fields, predicates, calendar, pageIndex: 0 });
  const textFields = openFields.filter(({ type }) => type === 'text');
  const table = await source.loadTable([
    ...widgetPlan.fieldNames,
    ...[dateField, ...textFields].map(({ name }) => name),
  ]);

  const isDateRange = (predicate: Predicate) =>
    predicate.field.name === dateField.name &&
    !predicate.isExcluded &&
    getAdmittedDays(predicate).length === 1;

  let widgetData: WidgetData | undefined;
  /** A viewer stays within the widget's own dates, or the earlier period that the widget itself compares. */
  const isRangeAllowed = (range: DateRange) => {
    if (
      source.canBuild ||
      localPredicates.filter(isDateRange).every((predicate) => admitsRange(predicate, range))
    )
      return true;
    widgetData ??= widgetPlan.run(table, context.scans);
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
    const otherPredicates = [...predicates, ...localPredicates].filter(
      (predicate) => !isDateRange(predicate),
    );
    return selectRows(table, [...otherPredicates, inRange], context.scans);
  };

  const selections = { previous: selectPeriod(request.previous), current: selectPeriod(request.current) };
  const dimensions = pickExplanatoryFields(table, textFields);
  const { totals, ...explanation } = explainChange(
    { table, selections, measure: resolveMeasure(definition, fields) },
    dimensions,
  );
  return {
    ...header,
    ...explanation,
    rowCount: selections.current.rows.length,
    dateField: dateField.name,
    previous: { ...request.previous, value: totals.previous },
    current: { ...request.current, value: totals.current },
  };
}
