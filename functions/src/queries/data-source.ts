import { findLimitingRules } from '@core/access/row-rules';
import type { Dashboard } from '@core/dashboards/dashboards';
import { type Dataset, listFields } from '@core/datasets/datasets';
import { createNameMapper } from '@core/datasets/field-references';
import { type Field, findField, findFieldById, getFieldKey } from '@core/datasets/fields';
import { resolveFilters, restoreFilters } from '@core/queries/pinned-filters';
import type { DatasetStamp } from '@core/queries/results';
import { getLoadDay } from '@core/time/time-zone';
import { mapWidgetFields } from '@core/widgets/widget-fields';
import type { WidgetDefinition } from '@core/widgets/widgets';
import { hasPermission } from '@core/workspaces/permissions';

import { describeRestrictedDataset } from '../access/describe-dataset';
import { createRowAccess } from '../access/row-access';
import { ensureViewerFields } from '../dashboards/viewer-fields';
import { getLookupVersions, type LinkedDataset } from '../datasets/lookups/linked-dataset';
import { getLoadTime } from '../datasets/stored-dataset';
import type { FilterGrant } from '../engine/granted-filters';
import type { QueryReaders, ZonedCalendar } from './query-documents';
import { createTableProvider, type TableProvider } from './table-provider';

/** A dataset as one caller may query it. Only a stored widget's own query may use all of its `fields`. */
export interface DataSource extends TableProvider, Required<Pick<FilterGrant, 'defaultFilters'>> {
  stamp: DatasetStamp;
  /** When the latest rows came. An edit, a backfill or an undo moves `stamp.dataUpdatedAt`, but completes no day. */
  loadedAt: number;
  calendar: ZonedCalendar;
  /** Whether the caller is an analyst or admin. */
  canBuild: boolean;
  /** The dataset's definition with the caller's own row count. Null for a viewer, and if no rule admits the caller. */
  describeDataset: () => Promise<Dataset | null>;
  /** The fields that the caller may filter, list and break down by: all, or those among `fieldNames`. */
  getOpenFields: (fieldNames?: readonly string[]) => Promise<Field[]>;
  /** The widgets on this dataset of the dashboard through which the caller reached it. */
  readWidgets: () => Promise<WidgetDefinition[]>;
  /** The dataset that a target of its metrics names, as the same caller may query it. Null if it is gone. */
  openBudget: (datasetId: string) => Promise<DataSource | null>;
  /** Another dataset, reached through the same dashboard. Null if it is gone. */
  openSibling: (datasetId: string) => Promise<DataSource | null>;
}

interface DataSourceOptions {
  linked: LinkedDataset;
  calendar: ZonedCalendar;
  readers: QueryReaders;
  /** Null if the dataset is queried directly, which only analysts and admins may do. */
  dashboard: Dashboard | null;
  /** As they are stored, with field ids. */
  readWidgets: DataSource['readWidgets'];
  openBudget: DataSource['openBudget'];
  openSibling: DataSource['openSibling'];
}

function pickFields(fields: Field[], fieldNames: readonly string[]): Field[] {
  const keys = new Set(fieldNames.map(getFieldKey));
  return keys.size === 0 ? [] : fields.filter(({ name }) => keys.has(getFieldKey(name)));
}

/** The dashboard's default filters that name a field of this dataset. */
function bindDefaultFilters(
  { defaultView }: Dashboard,
  datasetId: string,
  { fields, renames, mainDate }: TableProvider,
): DataSource['defaultFilters'] {
  const filters = restoreFilters(defaultView.filters, new Map([[datasetId, renames]]), [datasetId]);
  return resolveFilters(filters, datasetId, renames, mainDate).flatMap((filter) => {
    const field = findField(fields, filter.field);
    return field ? [{ filter, field }] : [];
  });
}

export function createDataSource(options: DataSourceOptions): DataSource {
  const { linked, calendar, readers, dashboard, readWidgets, openBudget, openSibling } = options;
  const { dataset } = linked;
  const loadedAt = getLoadTime(dataset);
  const provider = createTableProvider(linked, createRowAccess(readers, calendar));
  const { fields } = provider;
  const canBuild = hasPermission(readers[0].role, 'build');

  async function describeDataset(): Promise<Dataset | null> {
    if (!canBuild || readers.some((reader) => findLimitingRules(reader, dataset)?.length === 0)) return null;
    return describeRestrictedDataset(dataset, (await provider.loadTable([])).rowCount);
  }

  async function listViewerFieldNames(): Promise<string[]> {
    if (!dashboard) return [];
    const fieldIds =
      dashboard.viewerFields[dataset.id] ?? (await ensureViewerFields(dashboard.id))[dataset.id] ?? [];
    const datasetFields = listFields(dataset);
    return fieldIds.flatMap((id) => findFieldById(datasetFields, id)?.name ?? []);
  }

  let viewerFields: Promise<Field[]> | undefined;

  async function getOpenFields(fieldNames?: readonly string[]): Promise<Field[]> {
    const openFields = canBuild
      ? fields
      : await (viewerFields ??= listViewerFieldNames().then((names) => pickFields(fields, names)));
    return fieldNames ? pickFields(openFields, fieldNames) : openFields;
  }

  return {
    ...provider,
    stamp: {
      datasetId: dataset.id,
      datasetVersion: dataset.version,
      dataUpdatedAt: dataset.updatedAt,
      ...(linked.sources.size > 0 && { lookupVersions: getLookupVersions(linked) }),
    },
    loadedAt,
    calendar: { ...calendar, loadDay: getLoadDay(calendar, loadedAt) },
    canBuild,
    describeDataset,
    getOpenFields,
    defaultFilters: dashboard ? bindDefaultFilters(dashboard, dataset.id, provider) : [],
    openBudget,
    openSibling,
    readWidgets: async () =>
      (await readWidgets()).map((widget) => mapWidgetFields(widget, createNameMapper(provider.renames))),
  };
}
