import { listCrosstabColumns, type WidgetMeasure } from '@core/widgets/crosstab-options';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import { listOptionKeys, mergeOptions, type WidgetDefinition } from '@core/widgets/widgets';

/** `formerIndexes` gives the index that each of `measures` had. The order follows its column, or is dropped with it. */
function changeMeasures(
  definition: WidgetDefinition,
  measures: WidgetMeasure[],
  formerIndexes: readonly number[],
): WidgetDefinition {
  const { groupSort } = definition.options;
  if (groupSort?.columnIndex === undefined) return mergeOptions(definition, { measures });
  const sorted = listCrosstabColumns(listWidgetMeasures(definition))[groupSort.columnIndex];
  const columnIndex = listCrosstabColumns(measures).findIndex(
    ({ metricIndex, calculation }) =>
      formerIndexes[metricIndex] === sorted?.metricIndex && calculation === sorted?.calculation,
  );
  return mergeOptions(definition, {
    measures,
    groupSort: columnIndex < 0 ? undefined : { ...groupSort, columnIndex },
  });
}

/** Keeps the measures at `indexes`, in that order. */
function pickMeasures(definition: WidgetDefinition, indexes: readonly number[]): WidgetDefinition {
  const measures = listWidgetMeasures(definition);
  return changeMeasures(
    definition,
    indexes.map((index) => measures[index]!),
    indexes,
  );
}

function listOtherIndexes(definition: WidgetDefinition, index: number): number[] {
  return [...listWidgetMeasures(definition).keys()].filter((other) => other !== index);
}

/** An `index` past the last measure adds one. */
export function setMeasure(
  definition: WidgetDefinition,
  index: number,
  entry: WidgetMeasure,
): WidgetDefinition {
  const measures = [...listWidgetMeasures(definition)];
  measures.splice(index, 1, entry);
  return changeMeasures(definition, measures, [...measures.keys()]);
}

export function removeMeasure(definition: WidgetDefinition, index: number): WidgetDefinition {
  return pickMeasures(definition, listOtherIndexes(definition, index));
}

export function moveMeasure(definition: WidgetDefinition, index: number, newIndex: number): WidgetDefinition {
  const indexes = listOtherIndexes(definition, index);
  indexes.splice(newIndex, 0, index);
  return pickMeasures(definition, indexes);
}

export function hasColumnDimension({ type }: WidgetDefinition): boolean {
  return listOptionKeys(type).includes('columnDimension');
}

export function hasCrosstabFields(definition: WidgetDefinition): boolean {
  const { dimension, options } = definition;
  return (
    dimension !== null &&
    Boolean(options.measures?.length) &&
    (options.columnDimension !== undefined || !hasColumnDimension(definition))
  );
}
