import {
  createIdMapper,
  createNameMapper,
  type FieldMapper,
  type FieldRename,
  type RenamesByDataset,
} from '../datasets/field-references';
import { isSupported, type StoredDefinition } from '../widgets/stored-widgets';
import { mapWidgetFields } from '../widgets/widget-fields';
import type { Dashboard } from './dashboards';

/** A dashboard's own properties that refer to fields. A draft has `widgets`, and a document `leadWidget`. */
interface DashboardReferences
  extends Pick<Dashboard, 'viewerFields'>, Partial<Pick<Dashboard, 'leadWidget'>> {
  widgets?: StoredDefinition[];
}

interface DashboardConverter {
  convertWidget: <Widget extends StoredDefinition>(widget: Widget) => Widget;
  convertDashboard: <Subject extends DashboardReferences>(dashboard: Subject) => Subject;
}

function createConverter(
  renames: RenamesByDataset,
  createMapper: (renames?: readonly FieldRename[]) => FieldMapper,
): DashboardConverter {
  function convertWidget<Widget extends StoredDefinition>(widget: Widget): Widget {
    const definition: StoredDefinition = widget;
    if (!isSupported(definition) || !definition.datasetId || !renames.has(definition.datasetId))
      return widget;
    return { ...widget, ...mapWidgetFields(definition, createMapper(renames.get(definition.datasetId))) };
  }

  function convertDashboard<Subject extends DashboardReferences>(dashboard: Subject): Subject {
    if (renames.size === 0) return dashboard;
    const { viewerFields, leadWidget, widgets } = dashboard;
    const lists = Object.entries(viewerFields).map(
      ([datasetId, references]) => [datasetId, references.map(createMapper(renames.get(datasetId)))] as const,
    );
    return {
      ...dashboard,
      viewerFields: Object.fromEntries(lists),
      ...(leadWidget && { leadWidget: convertWidget(leadWidget) }),
      ...(widgets && { widgets: widgets.map(convertWidget) }),
    };
  }

  return { convertWidget, convertDashboard };
}

/** For dashboards and widgets that were read from their documents. */
export function createNameConverter(renames: RenamesByDataset): DashboardConverter {
  return createConverter(renames, createNameMapper);
}

/** For dashboards and widgets that are about to be stored. */
export function createIdConverter(renames: RenamesByDataset): DashboardConverter {
  return createConverter(renames, createIdMapper);
}
