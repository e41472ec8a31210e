import type { ParsedQueryRequest } from '@core/api/queries';
import { formatIsoDate } from '@core/time/calendar';
import { DomainError } from '@core/errors/domain-error';
import { type Field, findField } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import type { FilteredResult, ProfileResult, RowsResult, WidgetResult } from '@core/queries/results';
import { getDefinitionHash, mergeOptions, type RowSort, type WidgetDefinition } from '@core/widgets/widgets';

import { compileCallerFilters, type Predicate } from '../../engine/predicates';
import { profileField } from '../../engine/profile';
import { getColumn } from '../../engine/table';
import { planRows, planWidget, resolveTableColumns } from '../../engine/charts/plan-widget';
import type { DataSource } from '../data-source';
import type { AuthorizedWidget, QueryContext } from '../query-context';

/** Binds the caller's filters to the fields open to them, and describes the answer that they will get. */
export async function bindFilters(
  { definition, source }: AuthorizedWidget,
  filters: readonly Filter[],
): Promise<{ predicates: Predicate[]; header: Omit<FilteredResult, 'rowCount'> }> {
  const openFields = await source.getOpenFields(filters.map(({ field }) => field));
  const { predicates, notApplied } = compileCallerFilters(filters, openFields, source.calendar);
  const today = formatIsoDate(source.calendar.today);
  return {
    predicates,
    header: { ...source.stamp, definitionHash: getDefinitionHash(definition), today, notApplied },
  };
}

/** A viewer gets one error for a closed and for a missing field, so it reveals no field's name. */
async function requireOpenField(source: DataSource, fieldName: string): Promise<Field> {
  const [field] = await source.getOpenFields([fieldName]);
  if (!field) throw new DomainError(source.canBuild ? 'fieldNotFound' : 'fieldNotOpen', { field: fieldName });
  return field;
}

/** The order of rows reveals the ranking of the sort field, so the caller must be able to see that field. */
async function authorizeRowSort({ definition, source }: AuthorizedWidget, rowSort: RowSort): Promise<void> {
  const visibleFields = resolveTableColumns(definition, source.fields);
  const isOwnSortField = rowSort.field === definition.options.rowSort?.field;
  if (!isOwnSortField && !findField(visibleFields, rowSort.field))
    await requireOpenField(source, rowSort.field);
}

/** The widget as the caller views it: at another grain, in another row order or broken down. */
async function applyView(
  widget: AuthorizedWidget,
  { grain, rowSort, breakdownBy }: ParsedQueryRequest<'widget'>,
): Promise<WidgetDefinition> {
  const { definition, source } = widget;
  const { options } = definition;
  if (breakdownBy) {
    // A table or image may still name a measure that it does not show.
    if (definition.type === 'table' || definition.type === 'image') {
      throw new DomainError('invalidInput', { detail: 'breakdownBy requires a kpi, line or bar widget' });
    }
    const { name } = await requireOpenField(source, breakdownBy);
    const breakdownOptions = { denominator: options.denominator, grain: grain ?? undefined, isBinned: true };
    return { ...definition, type: 'bar', dimension: name, options: breakdownOptions };
  }
  if (definition.type === 'table' && rowSort) {
    await authorizeRowSort(widget, rowSort);
    return mergeOptions(definition, { rowSort });
  }
  return grain ? mergeOptions(definition, { grain }) : definition;
}

export async function queryWidget(
  request: ParsedQueryRequest<'widget'>,
  context: QueryContext,
): Promise<WidgetResult> {
  const widget = await context.authorizeWidget(request);
  const { fields, calendar, loadTable } = widget.source;
  const { predicates, header } = await bindFilters(widget, request.filters);
  const definition = await applyView(widget, request);
  const plan = planWidget({ definition, fields, predicates, calendar, pageIndex: request.pageIndex });
  const table = await loadTable(plan.fieldNames);
  const groupings = plan.dimension && (await context.shareDimension(getColumn(table, plan.dimension)));
  return { ...header, ...plan.run(table, context.scans, groupings) };
}

export async function queryRows(
  request: ParsedQueryRequest<'rows'>,
  context: QueryContext,
): Promise<RowsResult> {
  const widget = await context.authorizeWidget(request);
  const { fields, calendar, canBuild, loadTable } = widget.source;
  if (!canBuild) throw new DomainError('roleNotAllowed');
  const { predicates, header } = await bindFilters(widget, request.filters);
  const definition: WidgetDefinition = {
    ...widget.definition,
    type: 'table',
    options: { rowSort: request.rowSort },
  };
  const plan = planRows({ definition, fields, predicates, calendar, pageIndex: request.pageIndex }, fields);
  return { ...header, ...plan.run(await loadTable(plan.fieldNames), context.scans) };
}

export async function queryProfile(
  { datasetId }: ParsedQueryRequest<'profile'>,
  context: QueryContext,
): Promise<ProfileResult> {
  const { stamp, fields, loadTable } = await context.authorizeDataset(datasetId);
  const table = await loadTable(fields.map(({ name }) => name));
  return { ...stamp, rowCount: table.rowCount, fields: fields.map((field) => profileField(table, field)) };
}
