import { group } from 'd3-array';
import type { TFunction } from 'i18next';

import { listShownFields } from '@core/dashboards/viewer-fields';
import type { DatasetField } from '@core/datasets/fields';
import {
  getComparison,
  hasDimension,
  showsMeasure,
  showsRows,
  type WidgetDefinition,
} from '@core/widgets/widgets';

import { isRowCount } from '../measure-label';

interface ViewerAccess {
  fields: readonly DatasetField[];
  openFields: readonly DatasetField[];
  mainDateName: string | undefined;
  /** The dashboard's widgets on this dataset. */
  widgets: readonly WidgetDefinition[];
}

/** What viewers can learn of one dataset, as phrases such as "Salary by Department". */
export function summarizeViewerAccess(
  { fields, openFields, mainDateName, widgets }: ViewerAccess,
  t: TFunction<'editor'>,
  getMeasureName: (widget: WidgetDefinition) => string,
): string[] {
  // Hermes has no Intl.ListFormat.
  function formatList(items: readonly string[]): string {
    const others = [...new Set(items)];
    const last = others.pop() ?? '';
    return others.length > 0 ? t('publishSheet.list', { others: others.join(', '), last }) : last;
  }
  const formatFields = (items: readonly DatasetField[]) => formatList(items.map(({ name }) => name));

  const widgetsByDimensions = group(widgets.filter(showsMeasure), (widget) => {
    const shownFields = listShownFields(widget, fields);
    // A sparkline or a comparison shows periods even if their date field is closed.
    const showsPeriods = !hasDimension(widget) || getComparison(widget) !== 'none';
    const dateName = showsPeriods ? (widget.options.dateField ?? mainDateName) : undefined;
    return formatFields(
      fields.filter(
        (field) => openFields.includes(field) || shownFields.includes(field) || field.name === dateName,
      ),
    );
  });
  const phrases = Array.from(widgetsByDimensions, ([dimensions, charts]) => {
    const measures = formatList(
      charts.map((chart) => (isRowCount(chart) ? t('publishSheet.rowCount') : getMeasureName(chart))),
    );
    return dimensions
      ? t('publishSheet.measuresBy', { measures, dimensions })
      : t('publishSheet.totalOnly', { measures });
  });
  for (const table of widgets.filter(showsRows)) {
    phrases.push(t('publishSheet.rows', { fields: formatFields(listShownFields(table, fields)) }));
  }
  const openNumbers = openFields.filter(({ type }) => type === 'number');
  if (openNumbers.length > 0)
    phrases.push(t('publishSheet.singleValues', { fields: formatFields(openNumbers) }));
  return [...new Set(phrases)];
}
