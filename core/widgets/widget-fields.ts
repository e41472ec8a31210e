import { type FieldMapper, listReferences } from '../datasets/field-references';
import { mapMeasure, mapMetricReference } from '../metrics/metric-references';
import { mapOwnFilters } from '../queries/metric-filters';
import type { WidgetDefinition, WidgetOptionKey, WidgetOptions } from './widgets';

type OptionValues = Required<WidgetOptions>;
type OptionMapper<Value> = (value: Value, mapField: FieldMapper) => Value;

const mapName: OptionMapper<string> = (name, mapField) => mapField(name);

function mapFieldProperty<Value extends { field: string }>(value: Value, mapField: FieldMapper): Value {
  return { ...value, field: mapField(value.field) };
}

/** Null for an option that names no field. */
const OPTION_MAPPERS: { [Key in WidgetOptionKey]: OptionMapper<OptionValues[Key]> | null } = {
  addsPreviousYear: null,
  base: null,
  caption: null,
  cohortField: mapName,
  columnDimension: mapFieldProperty,
  columns: (names, mapField) => names.map((name) => mapField(name)),
  comparison: null,
  customerField: mapName,
  dateField: mapName,
  denominator: mapName,
  forecastPeriods: null,
  format: null,
  goodDirection: null,
  grain: null,
  groupSort: null,
  innerDimension: mapFieldProperty,
  isBinned: null,
  isCumulative: null,
  isShaded: null,
  measures: (entries, mapField) =>
    entries.map((entry) => ({ ...entry, measure: mapMeasure(entry.measure, mapField) })),
  metric: mapMetricReference,
  note: null,
  panelCount: null,
  rowSort: mapFieldProperty,
  seriesCount: null,
  seriesLayout: null,
  sort: null,
  splitBy: mapName,
  stages: null,
  target: null,
  topCount: null,
  transform: null,
  window: null,
};

/** Generic, so that the compiler can match the value with its mapper. */
function mapOption<Key extends WidgetOptionKey>(
  key: Key,
  value: OptionValues[Key] | undefined,
  mapField: FieldMapper,
) {
  const mapValue = OPTION_MAPPERS[key];
  return mapValue && value !== undefined ? mapValue(value, mapField) : value;
}

/** `widget` with `mapField` applied to every reference to a field of its dataset. */
export function mapWidgetFields<Widget extends WidgetDefinition>(
  widget: Widget,
  mapField: FieldMapper,
): Widget {
  const { dimension, measure, localFilters } = widget;
  const options: WidgetOptions = widget.options;
  const optionKeys = Object.keys(options) as WidgetOptionKey[];
  return {
    ...widget,
    dimension: dimension && mapField(dimension),
    measure: measure && mapField(measure),
    localFilters: mapOwnFilters(localFilters, mapField),
    options: Object.fromEntries(optionKeys.map((key) => [key, mapOption(key, options[key], mapField)])),
  };
}

/** The fields that a definition names, in no particular order and possibly repeated. */
export function getWidgetFieldNames(definition: WidgetDefinition): string[] {
  return listReferences(definition, mapWidgetFields);
}
