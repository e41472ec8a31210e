import { group } from 'd3-array';
import type { TFunction } from 'i18next';

import { listShownFields } from '@core/dashboards/viewer-fields';
import type { DatasetField } from '@core/datasets/fields';
import { isPlainMeasure, type Measure } from '@core/metrics/measures';
import { isChangeCalculation } from '@core/queries/crosstab';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import { getComparison, hasDimension, showsRows, type WidgetDefinition } from '@core/widgets/widgets';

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
  getMeasureName: (measure: Measure) => string,
): string[] {
  // Hermes has no Intl.ListFormat.
  function formatList(items: readonly string[]): string {
    const others = [...new Set(items)];
    const last = others.pop() ?? '';
    return others.length > 0 ? t('publishSheet.list', { others: others.join(', '), last }) : last;
  }
  const formatFields = (items: readonly DatasetField[]) => formatList(items.map(({ name }) => name));

  const aggregatingWidgets = widgets.filter((widget) => listWidgetMeasures(widget).length > 0);
  const widgetsByDimensions = group(aggregatingWidgets, (widget) => {
    const shownFields = listShownFields(widget, fields);
    // A sparkline or a comparison shows periods even if their date field is closed.
    const hasChangeColumn = listWidgetMeasures(widget).some(({ calculations = [] }) =>
      calculations.some(isChangeCalculation),
    );
    const showsPeriods = !hasDimension(widget) || getComparison(widget) !== 'none' || hasChangeColumn;
    const dateName = showsPeriods ? (widget.options.dateField ?? mainDateName) : undefined;
    return formatFields(
      fields.filter(
        (field) => openFields.includes(field) || shownFields.includes(field) || field.name === dateName,
      ),
    );
  });
  const phrases = Array.from(widgetsByDimensions, ([dimensions, charts]) => {
    const measures = formatList(
      charts
        .flatMap(listWidgetMeasures)
        .map(({ measure }) =>
          isPlainMeasure(measure) && measure.field === null
            ? t('publishSheet.rowCount')
            : getMeasureName(measure),
        ),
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
