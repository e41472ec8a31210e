import { isEqual } from 'ohash';

import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { findField } from '@core/datasets/fields';
import { isPlainMeasure } from '@core/metrics/measures';
import type { WidgetMeasure } from '@core/widgets/crosstab-options';
import { listWidgetMeasures, toMeasureProperties } from '@core/widgets/widget-measures';
import {
  acceptsOptions,
  getWidgetTraits,
  listDimensionNames,
  listOptionKeys,
  type WidgetDefinition,
  widgetDefinitionSchema,
  type WidgetOptions,
} from '@core/widgets/widgets';

import { changeDimension, changeOptions } from '../controls/chart-edits';

/** As many measures as the type of `defaults` takes. Its own fill up for any that `definition` lacks. */
function convertMeasures(definition: WidgetDefinition, defaults: WidgetDefinition): WidgetMeasure[] {
  const { min = 1, max } = getWidgetTraits(defaults.type).measureCounts ?? {};
  const defaultMeasures = listWidgetMeasures(defaults);
  const staysLine = getWidgetTraits(definition.type).isSequential && defaultMeasures[0]?.mark !== undefined;
  const kept = listWidgetMeasures(definition).map((entry): WidgetMeasure =>
    staysLine ? { ...entry, mark: 'line' } : entry,
  );
  const added = defaultMeasures
    .filter(({ measure }) => !kept.some((entry) => isEqual(entry.measure, measure)))
    // The first default is often the field of the metric that is kept.
    .reverse()
    .slice(0, Math.max(0, min - kept.length))
    .map((entry): WidgetMeasure => (entry.mark ? { ...entry, mark: 'line' } : entry));
  return [...kept, ...added].slice(0, max);
}

/** Only text can split a chart, so another field goes on the axis if the type has a split. */
function pickDimension(
  groupedFields: readonly FieldProfile[],
  { type }: WidgetDefinition,
): FieldProfile | undefined {
  const candidates = groupedFields.filter((field) =>
    getWidgetTraits(type).dimensionTypes.includes(field.type),
  );
  const axisField = listOptionKeys(type).includes('splitBy')
    ? candidates.find((field) => field.type !== 'text')
    : undefined;
  return axisField ?? candidates[0];
}

/** Gives `spareFields` the roles that the type of `defaults` has beside `dimensionName`. */
function assignSpareFields(
  { options }: WidgetDefinition,
  defaults: WidgetDefinition,
  dimensionName: string | null,
  spareFields: readonly FieldProfile[],
): WidgetOptions {
  const splitBy = spareFields.find(({ type }) => type === 'text')?.name ?? defaults.options.splitBy;
  const spareNames = spareFields.map(({ name }) => name);
  const toDimension = (field: string | null | undefined) =>
    field
      ? ([options.columnDimension, options.innerDimension].find((own) => own?.field === field) ?? { field })
      : undefined;
  if (!defaults.options.columnDimension) return { splitBy, innerDimension: toDimension(spareNames[0]) };

  const innerName = listOptionKeys(defaults.type).includes('innerDimension')
    ? options.innerDimension?.field
    : undefined;
  const columnNames = [
    options.columnDimension?.field,
    ...spareNames,
    defaults.options.columnDimension.field,
    defaults.dimension,
  ];
  const columnName = columnNames.find((name) => name && name !== dimensionName && name !== innerName);
  return columnName
    ? { columnDimension: toDimension(columnName) }
    : { columnDimension: options.innerDimension, innerDimension: undefined };
}

/**
 * `definition` as the type of `defaults`, which is that type's default widget.
 * It keeps the local filters, and the measures and grouped fields where the type can use them.
 */
export function changeType(
  definition: WidgetDefinition,
  defaults: WidgetDefinition,
  fields: readonly FieldProfile[],
): WidgetDefinition {
  if (listWidgetMeasures(definition).length === 0 || listWidgetMeasures(defaults).length === 0) {
    return { ...defaults, localFilters: definition.localFilters };
  }
  const { type } = defaults;
  const { grain, isBinned, cohortField } = definition.options;
  const groupedFields = listDimensionNames(definition)
    .filter((name) => name !== cohortField)
    .flatMap((name) => findField(fields, name) ?? []);
  const dimension = pickDimension(groupedFields, defaults);
  const dimensionName = dimension?.name ?? defaults.dimension;
  const measures = convertMeasures(definition, defaults);
  const { measure } = measures[0]!;
  const { options: measureOptions, ...properties } = toMeasureProperties(measures[0]!);
  const countedName = isPlainMeasure(measure) && measure.aggregation === 'distinct' ? measure.field : null;
  const options: WidgetOptions = {
    ...definition.options,
    ...measureOptions,
    ...assignSpareFields(
      definition,
      defaults,
      dimensionName,
      groupedFields.filter((field) => field !== dimension),
    ),
    measures,
    customerField: countedName ?? defaults.options.customerField,
    grain: acceptsOptions(type, { grain }) ? grain : undefined,
  };

  const converted = changeDimension(
    widgetDefinitionSchema.parse({ ...definition, ...properties, type, options }),
    dimensionName,
    fields,
  );
  // The order of the groups follows the new type, but they stay the same groups.
  return dimension && dimension === groupedFields[0]
    ? changeOptions(converted, { isBinned }, fields)
    : converted;
}
