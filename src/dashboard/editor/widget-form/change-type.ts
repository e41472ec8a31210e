import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { findField } from '@core/datasets/fields';
import { grainSchema } from '@core/time/calendar';
import { listWidgetMeasures, toMeasureProperties } from '@core/widgets/widget-measures';
import {
  WIDGET_TRAITS,
  type WidgetDefinition,
  widgetDefinitionSchema,
  type WidgetOptions,
} from '@core/widgets/widgets';

import { changeDimension, changeOptions } from '../controls/chart-edits';

/** `definition` with the type of `defaults`. A type that shows one measure takes the first. */
function convertMeasures(definition: WidgetDefinition, defaults: WidgetDefinition): WidgetDefinition {
  const measures = listWidgetMeasures(definition);
  const { options: measureOptions, ...properties } = toMeasureProperties(measures[0]!);
  const options: WidgetOptions = { ...definition.options, ...measureOptions, measures };
  if (defaults.options.measures) {
    const { columnDimension } = defaults.options;
    const isRowField = defaults.dimension !== null && columnDimension?.field === definition.dimension;
    options.columnDimension = isRowField ? { field: defaults.dimension! } : columnDimension;
    options.grain = grainSchema.safeParse(options.grain).data;
  }
  return widgetDefinitionSchema.parse({ ...definition, ...properties, type: defaults.type, options });
}

/**
 * `definition` as the type of `defaults`, which is that type's default widget.
 * It keeps the local filters, and the measure and the dimension where the type can use them.
 */
export function changeType(
  definition: WidgetDefinition,
  defaults: WidgetDefinition,
  fields: readonly FieldProfile[],
): WidgetDefinition {
  if (listWidgetMeasures(definition).length === 0 || listWidgetMeasures(defaults).length === 0) {
    return { ...defaults, localFilters: definition.localFilters };
  }
  const converted = convertMeasures(definition, defaults);
  const dimension = definition.dimension ? findField(fields, definition.dimension) : undefined;
  if (!dimension || !WIDGET_TRAITS[defaults.type].dimensionTypes.includes(dimension.type)) {
    return changeDimension(converted, defaults.dimension, fields);
  }
  // The order of the groups follows the new type, but they stay the same groups.
  const { isBinned } = definition.options;
  return changeOptions(changeDimension(converted, dimension.name, fields), { isBinned }, fields);
}
