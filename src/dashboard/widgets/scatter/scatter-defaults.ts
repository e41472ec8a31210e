import { greatest } from 'd3-array';

import { MAX_SCATTER_POINTS } from '@core/queries/scatter';
import { type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';

import type { DatasetProfile } from '../../proposals/widget-defaults';
import { createDefaultSummary } from '../summary/summary-defaults';

/** The two best measures, by the text field with the most values that still get a point each. */
export function createDefaultScatter(profile: DatasetProfile): WidgetDefinition {
  const summary = createDefaultSummary(profile);
  const candidates = profile.fields.filter(
    ({ type, isHidden, distinctCount }) =>
      type === 'text' && !isHidden && distinctCount <= MAX_SCATTER_POINTS,
  );
  const dimension = greatest(candidates, ({ distinctCount }) => distinctCount)?.name ?? summary.dimension;
  return widgetDefinitionSchema.parse({ ...summary, type: 'scatter', dimension });
}
