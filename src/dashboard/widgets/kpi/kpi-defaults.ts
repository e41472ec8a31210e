import type { WidgetDefinition } from '@core/widgets/widgets';

import { rankFields } from '../../proposals/field-ranking';
import { createChart, type DatasetProfile } from '../../proposals/widget-defaults';

export function createDefaultKpi({ datasetId, fields }: DatasetProfile): WidgetDefinition {
  return createChart('kpi', datasetId, { measure: rankFields(fields).measures[0] });
}
