import { type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';

import { listFieldMeasures, ROW_COUNT, toWidgetMeasure } from '../../proposals/measure-choices';
import type { DatasetProfile } from '../../proposals/widget-defaults';
import { createDefaultBar } from '../bar/bar-defaults';

const DEFAULT_MEASURE_COUNT = 2;

export function createDefaultSummary(profile: DatasetProfile): WidgetDefinition {
  const { datasetId, fields } = profile;
  const measures = [...listFieldMeasures(fields), ROW_COUNT]
    .slice(0, DEFAULT_MEASURE_COUNT)
    .map((measure) => toWidgetMeasure(measure, fields));
  return widgetDefinitionSchema.parse({
    type: 'summary',
    datasetId,
    dimension: createDefaultBar(profile).dimension,
    options: { measures },
  });
}
