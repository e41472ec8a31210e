import { showsMeasure, type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';
import type { FieldProfile } from '@core/dashboards/viewer-fields';

import { changeDimension } from '../controls/chart-edits';

/**
 * `definition` as the type of `defaults`, which is that type's default widget.
 * It keeps the measure and the local filters; the dimension becomes the one that suits the type.
 */
export function changeType(
  definition: WidgetDefinition,
  defaults: WidgetDefinition,
  fields: readonly FieldProfile[],
): WidgetDefinition {
  if (!showsMeasure(definition) || !showsMeasure(defaults)) {
    return { ...defaults, localFilters: definition.localFilters };
  }
  const converted = widgetDefinitionSchema.parse({ ...definition, type: defaults.type });
  return changeDimension(converted, defaults.dimension, fields);
}
