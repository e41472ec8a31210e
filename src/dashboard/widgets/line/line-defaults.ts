import type { WidgetDefinition } from '@core/widgets/widgets';

import { rankFields } from '../../proposals/field-ranking';
import { createChart, type DatasetProfile, findFallbackDimension } from '../../proposals/widget-defaults';

export function createDefaultLine({ datasetId, fields }: DatasetProfile): WidgetDefinition {
  const { measures, timeAxes } = rankFields(fields);
  const [measure] = measures;
  const dimension =
    timeAxes[0] ?? fields.find((field) => field.type === 'date') ?? findFallbackDimension(fields, measure);
  return createChart('line', datasetId, { measure, dimension });
}
