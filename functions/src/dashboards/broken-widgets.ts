import type { CallableOutput, ParsedInput } from '@core/api/callables';
import { dashboardSchema } from '@core/dashboards/dashboards';
import { createNameMapper } from '@core/datasets/field-references';
import { type Field, type FieldType, findField, toQueryType } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import { isMetricFilter, isRowFilter } from '@core/queries/filters';
import { getCalendar } from '@core/time/time-zone';
import { mapWidgetFields } from '@core/widgets/widget-fields';
import { buildWidgetQuery, type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';
import { canReadDashboard } from '@core/workspaces/permissions';
import { workspaceSchema } from '@core/workspaces/workspaces';

import { requireModifiableDataset } from '../datasets/dataset-access';
import { requireDatasetField } from '../datasets/fields/change-fields';
import { linkDataset } from '../datasets/lookups/linked-dataset';
import { compileOwnTest } from '../engine/metric-filters/bind-filters';
import type { QueryScope } from '../engine/query/plan';
import { planQuery } from '../engine/query/plan-query';
import type { Caller } from '../platform/callable';
import { getDatabase, parseDocument } from '../platform/firebase';
import { getWorkspaceRef, requireMember } from '../platform/membership';
import { createTableProvider } from '../queries/table-provider';
import { getDashboardCollection } from './dashboard-access';

function isAnswerable(widget: WidgetDefinition, scope: QueryScope): boolean {
  try {
    const query = buildWidgetQuery(widget);
    planQuery({ ...query, filters: query.filters.filter(isRowFilter) }, scope, []);
    for (const filter of query.filters.filter(isMetricFilter)) compileOwnTest(filter, scope);
    return true;
  } catch (error) {
    if (error instanceof DomainError) return false;
    throw error;
  }
}

/** `scope` with the field `name` changed to `type`, or without that field if `type` is undefined. */
function changeField(scope: QueryScope, name: string, type: FieldType | undefined): QueryScope {
  // A looked-up field whose source is gone is no longer among them.
  const changedName = findField(scope.fields, name)?.name;
  const fields = scope.fields.flatMap((field): Field[] => {
    if (field.name !== changedName) return [field];
    return type ? [{ ...field, hasTime: false, ...toQueryType(type) }] : [];
  });
  return { ...scope, fields, mainDate: scope.mainDate?.name === changedName ? null : scope.mainDate };
}

export async function listBrokenWidgets(
  { datasetId, name, otherNames, type, isMetric }: ParsedInput<'listBrokenWidgets'>,
  { userId }: Caller,
): Promise<CallableOutput<'listBrokenWidgets'>> {
  const dataset = await requireModifiableDataset(datasetId, userId);
  if (!isMetric) requireDatasetField(dataset, name);
  const { workspaceId } = dataset;
  const [member, workspace, dashboards, widgets] = await Promise.all([
    requireMember(workspaceId, userId, 'build'),
    getWorkspaceRef(workspaceId).get(),
    getDashboardCollection().where('workspaceId', '==', workspaceId).get(),
    getDatabase().collection('widgets').where('datasetId', '==', datasetId).get(),
  ]);

  const { fields, renames, mainDate, metrics } = createTableProvider(await linkDataset(dataset));
  const scope = {
    fields,
    mainDate,
    metrics,
    calendar: getCalendar(parseDocument(workspaceSchema, workspace), Date.now()),
  };
  const changedScope = isMetric
    ? { ...scope, metrics: metrics.filter((metric) => metric !== findField(metrics, name)) }
    : [name, ...otherNames].reduce(
        (changed: QueryScope, fieldName) => changeField(changed, fieldName, type),
        scope,
      );
  const definitions = new Map(
    widgets.docs.map((doc) => [doc.id, widgetDefinitionSchema.safeParse(doc.data()).data]),
  );
  const broken = dashboards.docs
    .map((doc) => parseDocument(dashboardSchema, doc))
    .filter(({ state }) => state !== 'archived')
    .flatMap((dashboard) =>
      dashboard.widgetIds
        .flatMap((id) => definitions.get(id) ?? [])
        .map((widget) => mapWidgetFields(widget, createNameMapper(renames)))
        .filter((widget) => isAnswerable(widget, scope) && !isAnswerable(widget, changedScope))
        .map((widget) => ({ dashboard, widget })),
    );

  const readable = broken.filter(({ dashboard }) => canReadDashboard(member, dashboard));
  return {
    widgets: readable.map(({ dashboard, widget }) => ({ dashboardTitle: dashboard.title, widget })),
    hiddenCount: broken.length - readable.length,
  };
}
