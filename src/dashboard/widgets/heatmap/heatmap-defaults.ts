import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { mergeOptions, type WidgetDefinition } from '@core/widgets/widgets';

import { rankFields } from '../../proposals/field-ranking';
import { createChart, type DatasetProfile, findFallbackDimension } from '../../proposals/widget-defaults';
import { isNamedLikeHour } from './heatmap-axes';

const WEEKDAY_NAME = /week_? ?day|day[_ ]of[_ ]week|wochentag|día de la semana/i;

export function findWeekFields(
  fields: readonly FieldProfile[],
): { weekday: FieldProfile; hour: FieldProfile } | undefined {
  const weekday = fields.find(({ name }) => WEEKDAY_NAME.test(name));
  const hour = fields.find((field) => field.type === 'number' && isNamedLikeHour(field));
  return weekday && hour && { weekday, hour };
}

/** Rows by weekday and hour if the dataset has both, or else a measure by category and period. */
export function createDefaultHeatmap({ datasetId, fields }: DatasetProfile): WidgetDefinition {
  const week = findWeekFields(fields);
  const { measures, categories, timeAxes } = rankFields(fields);
  const measure = week ? undefined : measures[0];
  const dimension = week?.weekday ?? categories[0] ?? findFallbackDimension(fields, measure);
  const columnField =
    week?.hour ?? [...timeAxes, ...categories, ...fields].find((field) => field !== dimension);
  return mergeOptions(createChart('heatmap', datasetId, { measure, dimension }), {
    columnDimension: columnField && { field: columnField.name },
  });
}
