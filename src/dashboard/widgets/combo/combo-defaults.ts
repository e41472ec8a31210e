import { type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';

import type { DatasetProfile } from '../../proposals/widget-defaults';
import { createDefaultLine } from '../line/line-defaults';
import { createDefaultSummary } from '../summary/summary-defaults';
import { getMark } from './combo-series';

/** The two best measures over time. */
export function createDefaultCombo(profile: DatasetProfile): WidgetDefinition {
  const { datasetId, dimension, options } = createDefaultLine(profile);
  const measures = createDefaultSummary(profile).options.measures?.map((entry, index) => ({
    ...entry,
    mark: getMark(entry, index),
  }));
  return widgetDefinitionSchema.parse({
    type: 'combo',
    datasetId,
    dimension,
    options: { ...options, measures },
  });
}
