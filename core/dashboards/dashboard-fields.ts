import {
  createIdMapper,
  createNameMapper,
  type FieldMapper,
  type FieldRename,
  type RenamesByDataset,
} from '../datasets/field-references';
import type { Filter } from '../queries/filters';
import { pinFilters, restoreFilters } from '../queries/pinned-filters';
import { isSupported, type StoredDefinition } from '../widgets/stored-widgets';
import { mapWidgetFields } from '../widgets/widget-fields';
import type { Dashboard } from './dashboards';
import type { DefaultView } from './default-view';

/** A dashboard's own properties that refer to fields. A draft has `widgets`, and a document `leadWidget`. */
interface DashboardReferences
  extends
    Pick<Dashboard, 'viewerFields'>,
    Partial<Pick<Dashboard, 'leadWidget' | 'defaultView' | 'datasetIds'>> {
  widgets?: StoredDefinition[];
}

interface DashboardConverter {
  convertWidget: <Widget extends StoredDefinition>(widget: Widget) => Widget;
  convertDashboard: <Subject extends DashboardReferences>(dashboard: Subject) => Subject;
}

function createConverter(
  renames: RenamesByDataset,
  createMapper: (renames?: readonly FieldRename[]) => FieldMapper,
  convertFilters: (filters: Filter[], renames: RenamesByDataset, datasetIds: string[]) => Filter[],
): DashboardConverter {
  function convertWidget<Widget extends StoredDefinition>(widget: Widget): Widget {
    const definition: StoredDefinition = widget;
    if (!isSupported(definition) || !definition.datasetId || !renames.has(definition.datasetId))
      return widget;
    return { ...widget, ...mapWidgetFields(definition, createMapper(renames.get(definition.datasetId))) };
  }

  function convertDefaultView({ filters, pinnedFields }: DefaultView, datasetIds: string[]): DefaultView {
    return {
      filters: convertFilters(filters, renames, datasetIds),
      pinnedFields: pinnedFields.map((field) => ({
        ...field,
        name: createMapper(renames.get(field.datasetId))(field.name),
      })),
    };
  }

  function convertDashboard<Subject extends DashboardReferences>(dashboard: Subject): Subject {
    if (renames.size === 0) return dashboard;
    const { viewerFields, leadWidget, widgets, defaultView, datasetIds = [] } = dashboard;
    const lists = Object.entries(viewerFields).map(
      ([datasetId, references]) => [datasetId, references.map(createMapper(renames.get(datasetId)))] as const,
    );
    return {
      ...dashboard,
      viewerFields: Object.fromEntries(lists),
      ...(leadWidget && { leadWidget: convertWidget(leadWidget) }),
      ...(defaultView && { defaultView: convertDefaultView(defaultView, datasetIds) }),
      ...(widgets && { widgets: widgets.map(convertWidget) }),
    };
  }

  return { convertWidget, convertDashboard };
}

/** For dashboards and widgets that were read from their documents. */
export function createNameConverter(renames: RenamesByDataset): DashboardConverter {
  return createConverter(renames, createNameMapper, restoreFilters);
}

/** For dashboards and widgets that are about to be stored. */
export function createIdConverter(renames: RenamesByDataset): DashboardConverter {
  return createConverter(renames, createIdMapper, pinFilters);
}
