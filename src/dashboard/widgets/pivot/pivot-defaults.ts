import { type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';

import { rankFields } from '../../proposals/field-ranking';
import type { DatasetProfile } from '../../proposals/widget-defaults';
import { createDefaultSummary } from '../summary/summary-defaults';

/** The first measure, with periods across the top, or else a second category. */
export function createDefaultPivot(profile: DatasetProfile): WidgetDefinition {
  const summary = createDefaultSummary(profile);
  const { timeAxes, categories } = rankFields(profile.fields);
  const columnField = [...timeAxes, ...categories, ...profile.fields].find(
    ({ name }) => name !== summary.dimension,
  );
  return widgetDefinitionSchema.parse({
    ...summary,
    type: 'pivot',
    options: {
      measures: summary.options.measures?.slice(0, 1),
      columnDimension: columnField && { field: columnField.name },
      isShaded: true,
    },
  });
}
