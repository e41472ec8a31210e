import type { CallableOutput, ParsedInput } from '@core/api/callables';
import { dashboardSchema } from '@core/dashboards/dashboards';
import { listFieldRenames } from '@core/datasets/datasets';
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
import { updateField } from '../datasets/fields/field-lists';
import { findAffectedViews, findLostTargets } from '../datasets/fields/saved-views';
import { linkDataset, type LinkedDataset } from '../datasets/lookups/linked-dataset';
import { readAllDependentDatasets } from '../datasets/lookups/lookup-graph';
import { applyDatasetChanges, findDataset, type StoredDataset } from '../datasets/stored-dataset';
import { compileOwnTest } from '../engine/metric-filters/bind-filters';
import type { QueryScope } from '../engine/query/plan';
import { planQuery } from '../engine/query/plan-query';
import type { Caller } from '../platform/callable';
import { getDatabase, parseDocument } from '../platform/firebase';
import { getWorkspaceRef, requireMember } from '../platform/membership';
import { createTableProvider } from '../queries/table-provider';
import { getDashboardCollection } from './dashboard-access';

interface BrokenWidget {
  key: string;
  widget: WidgetDefinition;
}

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

/** As `changeField`, for the dataset that others look up. */
function changeDatasetField(
  dataset: StoredDataset,
  name: string,
  type: FieldType | undefined,
): StoredDataset {
  const { id } = requireDatasetField(dataset, name);
  return applyDatasetChanges(
    dataset,
    updateField(dataset, id, (field) => (type ? { ...field, type } : null)),
  );
}

function createScope(linked: LinkedDataset, calendar: QueryScope['calendar']): QueryScope {
  const { fields, mainDate, metrics } = createTableProvider(linked);
  return { fields, mainDate, metrics, calendar };
}

/** By id: the widgets of `linked` that work now, and fail in the scope that `getChangedScope` gives. */
async function findBrokenWidgets(
  linked: LinkedDataset,
  getChangedScope: (scope: QueryScope) => QueryScope,
): Promise<[widgetId: string, BrokenWidget][]> {
  const { id: datasetId, workspaceId } = linked.dataset;
  const [workspace, widgets] = await Promise.all([
    getWorkspaceRef(workspaceId).get(),
    getDatabase().collection('widgets').where('datasetId', '==', datasetId).get(),
  ]);
  const scope = createScope(linked, getCalendar(parseDocument(workspaceSchema, workspace), Date.now()));
  const changedScope = getChangedScope(scope);
  const toName = createNameMapper(listFieldRenames(linked.dataset));
  return widgets.docs.flatMap((doc) => {
    const definition = widgetDefinitionSchema.safeParse(doc.data()).data;
    const widget = definition && mapWidgetFields(definition, toName);
    return widget && isAnswerable(widget, scope) && !isAnswerable(widget, changedScope)
      ? [[doc.id, { key: String(doc.get('key')), widget }]]
      : [];
  });
}

/** By id: the widgets of other datasets that fail once the dataset that those look up has become `changed`. */
export async function findBrokenDependentWidgets(changed: StoredDataset): Promise<Map<string, BrokenWidget>> {
  const readChangedDataset = async (id: string) => (id === changed.id ? changed : findDataset(id));
  const entries = await Promise.all(
    (await readAllDependentDatasets(changed))
      .filter(({ archivedAt }) => archivedAt === null)
      .map(async (dependent) => {
        const relinked = await linkDataset(dependent, readChangedDataset);
        return findBrokenWidgets(await linkDataset(dependent), ({ calendar }) =>
          createScope(relinked, calendar),
        );
      }),
  );
  return new Map(entries.flat());
}

export async function listBrokenWidgets(
  { datasetId, name, otherNames, type, isMetric }: ParsedInput<'listBrokenWidgets'>,
  { userId }: Caller,
): Promise<CallableOutput<'listBrokenWidgets'>> {
  const dataset = await requireModifiableDataset(datasetId, userId);
  if (!isMetric) requireDatasetField(dataset, name);
  const { workspaceId } = dataset;
  const fieldNames = isMetric ? [] : [name, ...otherNames];
  const getChangedScope = (scope: QueryScope) =>
    isMetric
      ? { ...scope, metrics: scope.metrics.filter((metric) => metric !== findField(scope.metrics, name)) }
      : fieldNames.reduce((changed, fieldName) => changeField(changed, fieldName, type), scope);
  const changedDataset = isMetric
    ? { ...dataset, metrics: dataset.metrics.filter((metric) => metric !== findField(dataset.metrics, name)) }
    : fieldNames.reduce((changed, fieldName) => changeDatasetField(changed, fieldName, type), dataset);

  const [member, dashboards, ownWidgets, dependentWidgets, targets] = await Promise.all([
    requireMember(workspaceId, userId, 'build'),
    getDashboardCollection().where('workspaceId', '==', workspaceId).get(),
    linkDataset(dataset).then((linked) => findBrokenWidgets(linked, getChangedScope)),
    findBrokenDependentWidgets(changedDataset),
    findLostTargets(dataset, changedDataset),
  ]);
  const widgetsById = new Map([...ownWidgets, ...dependentWidgets]);
  const activeDashboards = dashboards.docs
    .map((doc) => parseDocument(dashboardSchema, doc))
    .filter(({ state }) => state !== 'archived');
  const broken = activeDashboards.flatMap((dashboard) =>
    dashboard.widgetIds
      .flatMap((id) => widgetsById.get(id) ?? [])
      .map(({ widget }) => ({ dashboard, widget })),
  );

  const readable = broken.filter(({ dashboard }) => canReadDashboard(member, dashboard));
  return {
    widgets: readable.map(({ dashboard, widget }) => ({ dashboardTitle: dashboard.title, widget })),
    hiddenCount: broken.length - readable.length,
    views: await findAffectedViews(member, activeDashboards, { targets, widgets: widgetsById }),
  };
}
