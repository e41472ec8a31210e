import { group } from 'd3-array';

import type { FacetSource } from '@core/api/facets';
import type { Dashboard } from '@core/dashboards/dashboards';
import { createNameMapper } from '@core/datasets/field-references';
import { isRowFilter } from '@core/queries/filters';
import { isSupported } from '@core/widgets/stored-widgets';
import { mapWidgetFields } from '@core/widgets/widget-fields';
import { hasQuery, type WidgetDefinition } from '@core/widgets/widgets';

import type { FacetDataset, RowScope } from '../engine/facets/facet-dataset';
import { compileCallerFilters } from '../engine/predicates';
import type { DataSource } from './data-source';
import type { QueryContext } from './query-context';

/**
 * A widget whose own filter cannot apply shows an error, so it grants no rows. A metric filter withholds none,
 * since the reader's filters decide what passes it.
 */
function getRowScope(widgets: readonly WidgetDefinition[], { fields, calendar }: DataSource): RowScope {
  return widgets
    .map(({ localFilters }) => compileCallerFilters(localFilters.filter(isRowFilter), fields, calendar))
    .filter(({ notApplied }) => notApplied.length === 0)
    .map(({ predicates }) => predicates);
}

type WidgetReader = (source: DataSource, dashboard: Dashboard) => Promise<WidgetDefinition[]>;

/** A card without filters of its own grants every row, so the dashboard's other widgets need not be read. */
const readPortalWidgets: WidgetReader = async ({ stamp, renames, readWidgets }, { leadWidget }) =>
  leadWidget &&
  isSupported(leadWidget) &&
  hasQuery(leadWidget) &&
  leadWidget.datasetId === stamp.datasetId &&
  leadWidget.localFilters.length === 0
    ? [mapWidgetFields(leadWidget, createNameMapper(renames))]
    : readWidgets();

async function authorizeDashboard(
  dashboardId: string,
  context: QueryContext,
  readWidgets: WidgetReader = (source) => source.readWidgets(),
): Promise<FacetDataset[]> {
  const { dashboard, sources } = await context.authorizeDashboard(dashboardId);
  const datasets = await Promise.all(
    sources.map(async (dataSource) => {
      const [allWidgets, fields] = await Promise.all([
        readWidgets(dataSource, dashboard),
        dataSource.getOpenFields(),
      ]);
      const widgets = allWidgets.filter(hasQuery);
      const rowScope = getRowScope(widgets, dataSource);
      const source = { ...dataSource, getOpenFields: () => Promise.resolve(fields) };
      return rowScope.length === 0 ? [] : [{ ...source, widgets, grants: [{ source, fields, rowScope }] }];
    }),
  );
  return datasets.flat();
}

async function authorizePortal(workspaceId: string, context: QueryContext): Promise<FacetDataset[]> {
  const dashboardIds = await context.authorizePortal(workspaceId);
  const uses = (
    await Promise.all(dashboardIds.map((id) => authorizeDashboard(id, context, readPortalWidgets)))
  ).flat();
  return Array.from(group(uses, ({ stamp }) => stamp.datasetId).values(), (datasetUses) => ({
    ...datasetUses[0]!,
    grants: datasetUses.flatMap(({ grants }) => grants),
    widgets: datasetUses.flatMap(({ widgets }) => widgets),
  }));
}

/** The datasets of `source`, each with the fields and rows that the caller may count. */
export async function authorizeSource(source: FacetSource, context: QueryContext): Promise<FacetDataset[]> {
  if ('dashboardId' in source) {
    const datasets = await authorizeDashboard(source.dashboardId, context);
    return datasets.filter(({ stamp }) => !source.datasetId || stamp.datasetId === source.datasetId);
  }
  if ('workspaceId' in source) return authorizePortal(source.workspaceId, context);
  const dataSource = await context.authorizeDataset(source.datasetId);
  return [
    {
      ...dataSource,
      widgets: [],
      grants: [{ source: dataSource, fields: await dataSource.getOpenFields(), rowScope: [[]] }],
    },
  ];
}
