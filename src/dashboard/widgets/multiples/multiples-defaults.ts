import { mergeOptions, type WidgetDefinition } from '@core/widgets/widgets';

import { rankFields } from '../../proposals/field-ranking';
import { createChart, type DatasetProfile } from '../../proposals/widget-defaults';

export function createDefaultMultiples({ datasetId, fields }: DatasetProfile): WidgetDefinition {
  const { measures, timeAxes, categories } = rankFields(fields);
  const dimension = [...timeAxes, ...fields].find(({ type }) => type !== 'text');
  const splitField = [...categories, ...fields].find(({ type }) => type === 'text');
  return mergeOptions(createChart('multiples', datasetId, { measure: measures[0], dimension }), {
    splitBy: splitField?.name,
  });
}
