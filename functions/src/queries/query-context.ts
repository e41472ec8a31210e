import { parseInput } from '@core/common/parse-input';
import { idSchema } from '@core/common/primitives';
import type { Dashboard } from '@core/dashboards/dashboards';
import { createNameMapper } from '@core/datasets/field-references';
import { DomainError } from '@core/errors/domain-error';
import { mapWidgetFields } from '@core/widgets/widget-fields';
import { getDashboardIdOfWidget, type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';
import { canReadDashboard, hasPermission } from '@core/workspaces/permissions';

import type { StoredDataset } from '../datasets/stored-dataset';
import { createScanCache, memoizeOn, type ScanCache } from '../engine/memoize';
import { createDataSource, type DataSource } from './data-source';
import {
  createQueryDocuments,
  type QueryOptions,
  type QueryReaders,
  type QueryUser,
} from './query-documents';

interface WidgetTarget {
  widgetId?: string;
  widget?: WidgetDefinition;
}

interface AuthorizedWidget {
  definition: WidgetDefinition;
  source: DataSource;
}

/** What the requests of one call share. Columns are reachable only through its `authorize` functions. */
export interface QueryContext {
  scans: ScanCache;
  /** A stored widget for whoever may read its dashboard; an unsaved one for analysts and admins. */
  authorizeWidget: (target: WidgetTarget) => Promise<AuthorizedWidget>;
  /** For whoever may read the dashboard. Removed datasets are left out of `sources`. */
  authorizeDashboard: (
    dashboardId: string,
  ) => Promise<{ dashboard: Dashboard; sources: DataSource[]; readWidgetTitles: () => Promise<string[]> }>;
  /** For whoever may read the dashboard: its widget documents, each with its `id`. */
  authorizeDefinitions: (dashboardId: string) => Promise<object[]>;
  /** For analysts and admins. */
  authorizeDataset: (datasetId: string) => Promise<DataSource>;
  /** For any member: those that they may query. A viewer gets a source for each published dashboard with one. */
  authorizeDatasets: (workspaceId: string, datasetIds: readonly string[]) => Promise<DataSource[]>;
  /** For any member. Returns the ids of the published dashboards that they may read. */
  authorizePortal: (workspaceId: string) => Promise<string[]>;
}

function canAllRead(readers: QueryReaders, dashboard: Dashboard): boolean {
  return readers.every((reader) => canReadDashboard(reader, dashboard));
}

/**
 * Decides what `user`, who need not be signed in, may query. With an `inspector`, who views as them, it is limited to
 * what both may see. A context serves one call, so every decision rests on documents that it read or validated.
 */
export function createQueryContext(user: QueryUser, options?: QueryOptions): QueryContext {
  const documents = createQueryDocuments(user, options);
  const sourcesByKey = new Map<string, DataSource>();

  async function readWidgets(dashboard: Dashboard | null, datasetId: string): Promise<WidgetDefinition[]> {
    const widgets = dashboard ? await documents.readWidgets(dashboard) : [];
    return widgets.filter((definition) => definition.datasetId === datasetId);
  }

  /** Null for a dataset that is missing, archived or in another workspace; the caller cannot tell which. */
  async function createSource(
    dataset: StoredDataset | null,
    readers: QueryReaders,
    dashboard: Dashboard | null,
  ): Promise<DataSource | null> {
    const [{ workspaceId }] = readers;
    const calendar = await documents.readCalendar(workspaceId);
    if (!calendar || dataset?.workspaceId !== workspaceId || dataset.archivedAt !== null) return null;
    const linked = await documents.linkDataset(dataset);
    const key = [dataset.id, dashboard?.id].join('/');
    const source =
      sourcesByKey.get(key) ??
      createDataSource({
        linked,
        calendar,
        readers,
        dashboard,
        readWidgets: () => readWidgets(dashboard, dataset.id),
        openBudget: async (id) => createSource(await documents.readDataset(id), readers, null),
        openSibling: async (id) => createSource(await documents.readDataset(id), readers, dashboard),
      });
    sourcesByKey.set(key, source);
    return source;
  }

  async function requireReaders(dashboard: Dashboard): Promise<QueryReaders> {
    const readers = await documents.readReaders(dashboard.workspaceId);
    if (!canAllRead(readers, dashboard)) throw new DomainError('dashboardNotReadable');
    return readers;
  }

  async function authorizeDataset(datasetId: string): Promise<DataSource> {
    documents.prefetchReferences(datasetId);
    const dataset = await documents.readDataset(datasetId);
    if (!dataset) throw new DomainError('dataSourceRemoved');
    documents.followReferences(datasetId, { workspaceId: dataset.workspaceId, datasetIds: [] });

    const readers = await documents.readReaders(dataset.workspaceId);
    if (!hasPermission(readers[0].role, 'build')) throw new DomainError('roleNotAllowed');
    const source = await createSource(dataset, readers, null);
    if (!source) throw new DomainError('dataSourceRemoved');
    return source;
  }

  async function authorizeDashboard(dashboardId: string) {
    documents.prefetchReferences(dashboardId);
    const dashboard = await documents.readDashboard(dashboardId);
    if (!dashboard) throw new DomainError('dashboardDeleted');
    const datasetIds = [...new Set(dashboard.datasetIds)];
    documents.followReferences(dashboardId, { workspaceId: dashboard.workspaceId, datasetIds });

    const readers = await requireReaders(dashboard);
    const datasets = await Promise.all(datasetIds.map(documents.readDataset));
    const sources = await Promise.all(datasets.map((dataset) => createSource(dataset, readers, dashboard)));
    const readWidgetTitles = async () => (await documents.readWidgets(dashboard)).map(({ title }) => title);
    return { dashboard, sources: sources.filter((source) => source !== null), readWidgetTitles };
  }

  async function authorizeDefinitions(dashboardId: string): Promise<object[]> {
    const dashboard = await documents.readDashboard(dashboardId);
    if (!dashboard) throw new DomainError('dashboardDeleted');
    await requireReaders(dashboard);
    const widgets = await Promise.all(dashboard.widgetIds.map((id) => documents.readWidget(dashboard, id)));
    return widgets.flatMap((widget, index) => (widget ? { ...widget, id: dashboard.widgetIds[index] } : []));
  }

  async function authorizePortal(workspaceId: string): Promise<string[]> {
    const readers = await documents.readReaders(workspaceId);
    const dashboardIds = await documents.listPublishedDashboardIds(workspaceId);
    const dashboards = await Promise.all(dashboardIds.map(documents.readDashboard));
    return dashboards.flatMap((dashboard) =>
      dashboard && canAllRead(readers, dashboard) ? dashboard.id : [],
    );
  }

  async function authorizeDatasets(
    workspaceId: string,
    datasetIds: readonly string[],
  ): Promise<DataSource[]> {
    const readers = await documents.readReaders(workspaceId);
    if (hasPermission(readers[0].role, 'build')) {
      const sources = await Promise.all(
        datasetIds.map(async (id) => createSource(await documents.readDataset(id), readers, null)),
      );
      return sources.filter((source) => source !== null);
    }
    const dashboards = await Promise.all((await authorizePortal(workspaceId)).map(authorizeDashboard));
    return dashboards
      .flatMap(({ sources }) => sources)
      .filter(({ stamp }) => datasetIds.includes(stamp.datasetId));
  }

  async function authorizeStoredWidget(widgetId: string): Promise<AuthorizedWidget> {
    const dashboardId = getDashboardIdOfWidget(widgetId);
    if (!dashboardId) throw new DomainError('widgetNotFound');
    documents.prefetchReferences(widgetId);
    const dashboard = await documents.readDashboard(dashboardId);
    const widget = dashboard && (await documents.readWidget(dashboard, widgetId));
    if (!dashboard || !widget) throw new DomainError('widgetNotFound');
    const { data: datasetId } = idSchema.safeParse(widget.datasetId);
    const { workspaceId } = dashboard;
    documents.followReferences(widgetId, { workspaceId, datasetIds: datasetId ? [datasetId] : [] });

    const readers = await requireReaders(dashboard);
    if (!datasetId) throw new DomainError('widgetHasNoDataset');
    const source = await createSource(await documents.readDataset(datasetId), readers, dashboard);
    if (!source) throw new DomainError('dataSourceRemoved');
    const definition = memoizeOn(widget, JSON.stringify(source.renames), () =>
      mapWidgetFields(parseInput(widgetDefinitionSchema, widget), createNameMapper(source.renames)),
    );
    return { definition, source };
  }

  async function authorizeWidget({ widgetId, widget }: WidgetTarget): Promise<AuthorizedWidget> {
    if (widgetId && !widget) return authorizeStoredWidget(widgetId);
    if (widgetId || !widget) {
      throw new DomainError('invalidInput', { detail: 'Exactly one of widgetId and widget is required' });
    }
    if (!widget.datasetId) throw new DomainError('widgetHasNoDataset');
    return { definition: widget, source: await authorizeDataset(widget.datasetId) };
  }

  return {
    scans: createScanCache(),
    authorizeWidget,
    authorizeDashboard,
    authorizeDefinitions,
    authorizeDataset,
    authorizeDatasets,
    authorizePortal,
  };
}
