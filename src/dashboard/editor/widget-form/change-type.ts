import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { findField } from '@core/datasets/fields';
import {
  showsMeasure,
  WIDGET_TRAITS,
  type WidgetDefinition,
  widgetDefinitionSchema,
} from '@core/widgets/widgets';

import { changeDimension, changeOptions } from '../controls/chart-edits';

/**
 * `definition` as the type of `defaults`, which is that type's default widget.
 * It keeps the local filters, and the measure and the dimension where the type can use them.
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
  const dimension = definition.dimension ? findField(fields, definition.dimension) : undefined;
  if (!dimension || !WIDGET_TRAITS[defaults.type].dimensionTypes.includes(dimension.type)) {
    return changeDimension(converted, defaults.dimension, fields);
  }
  // The order of the groups follows the new type, but they stay the same groups.
  const { isBinned } = definition.options;
  return changeOptions(changeDimension(converted, dimension.name, fields), { isBinned }, fields);
}
