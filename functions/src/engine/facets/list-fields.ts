import { sort } from 'd3-array';

import { type FilterableField, getFacetKey } from '@core/api/facets';
import { type Field, type FieldType, getFieldKey } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import { getWidgetFieldNames } from '@core/widgets/widget-fields';
import type { WidgetDefinition } from '@core/widgets/widgets';

import type { Grant } from './plan-count';

const TYPE_ORDER: readonly FieldType[] = ['date', 'text', 'number'];

export interface GrantedDataset {
  grants: readonly Grant[];
  /** The widgets that draw on the dataset. */
  widgets: readonly WidgetDefinition[];
}

function toFieldKeys(names: readonly (string | null | undefined)[]): Set<string> {
  return new Set(names.filter((name) => typeof name === 'string').map(getFieldKey));
}

function getOpenFields({ grants }: GrantedDataset): Map<string, Field> {
  return new Map(grants.flatMap(({ fields }) => fields).map((field) => [getFacetKey(field), field]));
}

/** What the widgets chart, and the first date field, on which they compare periods by default. */
function getChartedFieldNames(dataset: GrantedDataset) {
  return [
    [...getOpenFields(dataset).values()].find(({ type }) => type === 'date')?.name,
    ...dataset.widgets.flatMap(({ dimension, measure, options }) => [
      dimension,
      measure,
      options.splitBy,
      options.dateField,
    ]),
  ];
}

/**
 * Charted fields, then those that widgets use otherwise, then the rest. Within each: dates, text, numbers.
 * A hidden field is listed only while one of `selections` is on it.
 */
export function listFilterableFields(
  datasets: readonly GrantedDataset[],
  selections: readonly Filter[],
): FilterableField[] {
  const selectedKeys = toFieldKeys(selections.map(({ field }) => field));
  const fields = new Map<string, FilterableField>();
  for (const [key, { name, type, isHidden }] of datasets.flatMap((dataset) => [...getOpenFields(dataset)])) {
    if (isHidden && !selectedKeys.has(getFieldKey(name))) continue;
    const field = fields.get(key) ?? { name, type, datasetCount: 0 };
    fields.set(key, { ...field, datasetCount: field.datasetCount + 1 });
  }

  const chartedKeys = toFieldKeys(datasets.flatMap(getChartedFieldNames));
  const usedKeys = toFieldKeys(datasets.flatMap(({ widgets }) => widgets.flatMap(getWidgetFieldNames)));
  return sort(
    fields.values(),
    ({ name }) => !chartedKeys.has(getFieldKey(name)),
    ({ name }) => !chartedKeys.has(getFieldKey(name)) && !usedKeys.has(getFieldKey(name)),
    ({ type }) => TYPE_ORDER.indexOf(type),
  );
}
