import type { WidgetDefinition } from '@core/widgets/widgets';

import { rankFields } from '../../proposals/field-ranking';
import { createChart, type DatasetProfile, findFallbackDimension } from '../../proposals/widget-defaults';

export function createDefaultBar({ datasetId, fields }: DatasetProfile): WidgetDefinition {
  const { measures, categories } = rankFields(fields);
  const [measure] = measures;
  const dimension = categories[0] ?? findFallbackDimension(fields, measure);
  return createChart('bar', datasetId, { measure, dimension });
}
