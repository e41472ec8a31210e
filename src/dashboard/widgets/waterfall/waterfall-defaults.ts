import type { WidgetDefinition } from '@core/widgets/widgets';

import { rankFields } from '../../proposals/field-ranking';
import {
  createChart,
  type DatasetProfile,
  findFallbackDimension,
  getDefaultAggregation,
} from '../../proposals/widget-defaults';

/** The best sum, or else the number of rows: an average cannot be divided among groups. */
export function createDefaultWaterfall({ datasetId, fields }: DatasetProfile): WidgetDefinition {
  const { measures, categories } = rankFields(fields);
  const measure = measures.find((field) => getDefaultAggregation(field) === 'sum');
  const dimension =
    categories[0] ??
    findFallbackDimension(
      fields.filter(({ type }) => type !== 'date'),
      measure,
    );
  return createChart('waterfall', datasetId, { measure, dimension });
}
