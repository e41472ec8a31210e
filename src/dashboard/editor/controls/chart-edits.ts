import { rankFields } from '@/dashboard/proposals/field-ranking';
import { inferMeasureOptions } from '@core/datasets/field-roles';
import { findField } from '@core/datasets/fields';
import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { getDefaultAggregation, getDimensionOptions } from '@/dashboard/proposals/widget-defaults';
import {
  isAdditive,
  mergeOptions,
  getComparison,
  hasDimension,
  listOptionKeys,
  WIDGET_TRAITS,
  type WidgetOptionKey,
  type Aggregation,
  AGGREGATIONS,
  type WidgetDefinition,
  type WidgetOptions,
} from '@core/widgets/widgets';

// Each `change…` function returns a valid definition: it also adjusts whatever depended on the changed value.

type Fields = readonly FieldProfile[];

/** Aggregations whose result is not in the unit of the measure. */
const UNITLESS_AGGREGATIONS: readonly Aggregation[] = ['count', 'distinct', 'ratio'];

function findOptionalField(fields: Fields, name: string | null | undefined): FieldProfile | undefined {
  return name ? findField(fields, name) : undefined;
}

export function getDateFields(fields: Fields): FieldProfile[] {
  return fields.filter((field) => field.type === 'date');
}

export function getDenominatorChoices({ measure }: WidgetDefinition, fields: Fields): FieldProfile[] {
  return fields.filter((field) => field.type === 'number' && field.name !== measure);
}

export function getSplitChoices({ dimension }: WidgetDefinition, fields: Fields): FieldProfile[] {
  return fields.filter((field) => field.type === 'text' && field.name !== dimension);
}

export function getAggregationChoices(definition: WidgetDefinition, fields: Fields): Aggregation[] {
  const measure = findOptionalField(fields, definition.measure);
  if (!measure) return ['count'];
  if (measure.type !== 'number') return ['count', 'distinct'];
  const hasDenominator = getDenominatorChoices(definition, fields).length > 0;
  return AGGREGATIONS.filter((aggregation) => aggregation !== 'ratio' || hasDenominator);
}

/** The options that have an effect on `definition`. The form shows no others. */
export function getApplicableOptions(definition: WidgetDefinition, fields: Fields): Set<WidgetOptionKey> {
  const { type, aggregation, options } = definition;
  const optionKeys = listOptionKeys(type);
  const dimensionType = findOptionalField(fields, definition.dimension)?.type;
  const dateFieldCount = getDateFields(fields).length;
  const isRanked = dimensionType === 'text' || (dimensionType === 'number' && !options.isBinned);
  const isCompared = dateFieldCount > 0 && getComparison(definition) !== 'none';
  const conditions: Partial<Record<WidgetOptionKey, boolean>> = {
    sort: isRanked,
    topCount: isRanked && !WIDGET_TRAITS[type].isSequential,
    grain: dimensionType === 'date',
    isBinned: dimensionType === 'number',
    comparison: dateFieldCount > 0,
    dateField: dateFieldCount > 1 && dimensionType !== 'date' && (isCompared || !hasDimension(definition)),
    goodDirection: isCompared || optionKeys.includes('target'),
    denominator: aggregation === 'ratio',
    transform: isAdditive(definition),
    splitBy: getSplitChoices(definition, fields).length > 0,
    seriesLayout: options.splitBy !== undefined,
  };
  return new Set(optionKeys.filter((key) => conditions[key] ?? true));
}

/** Only values that add up can be stacked. */
export function getSeriesLayoutChoices(
  definition: WidgetDefinition,
): NonNullable<WidgetOptions['seriesLayout']>[] {
  return isAdditive(definition) ? ['stacked', 'grouped', 'percent'] : ['grouped'];
}

export function changeOptions(
  definition: WidgetDefinition,
  changes: WidgetOptions,
  fields: Fields,
): WidgetDefinition {
  const requested = { ...definition.options, ...changes };
  const denominators = getDenominatorChoices(definition, fields);
  const defaultDenominator = rankFields(denominators).measures[0] ?? denominators[0];
  const options: WidgetOptions = {
    ...requested,
    denominator: (findOptionalField(denominators, requested.denominator) ?? defaultDenominator)?.name,
    splitBy: findOptionalField(getSplitChoices(definition, fields), requested.splitBy)?.name,
    dateField: findOptionalField(getDateFields(fields), requested.dateField)?.name,
    seriesLayout: isAdditive(definition) ? requested.seriesLayout : 'grouped',
  };
  const keys = [...getApplicableOptions(mergeOptions(definition, options), fields)].filter(
    (key) => options[key] !== undefined,
  );
  return { ...definition, options: Object.fromEntries(keys.map((key) => [key, options[key]])) };
}

export function changeDimension(
  definition: WidgetDefinition,
  name: string | null,
  fields: Fields,
): WidgetDefinition {
  const dimension = findOptionalField(fields, name);
  const resetOptions = { sort: undefined, topCount: undefined, isBinned: undefined };
  const defaultOptions = dimension && getDimensionOptions(definition.type, dimension);
  return changeOptions({ ...definition, dimension: name }, { ...resetOptions, ...defaultOptions }, fields);
}

/** An aggregation that the author chose is kept if it is valid for the new measure; a default one is not. */
export function changeMeasure(
  definition: WidgetDefinition,
  name: string | null,
  fields: Fields,
): WidgetDefinition {
  const measure = findOptionalField(fields, name);
  const changed = { ...definition, measure: name };
  const wasChosen =
    definition.aggregation !== getDefaultAggregation(findOptionalField(fields, definition.measure));
  const isKept = wasChosen && getAggregationChoices(changed, fields).includes(definition.aggregation);
  const aggregation = isKept ? definition.aggregation : getDefaultAggregation(measure);
  const { format, goodDirection } =
    measure && !UNITLESS_AGGREGATIONS.includes(aggregation) ? inferMeasureOptions(measure) : {};
  return changeOptions({ ...changed, aggregation }, { format, goodDirection }, fields);
}

export function changeAggregation(
  definition: WidgetDefinition,
  aggregation: Aggregation,
  fields: Fields,
): WidgetDefinition {
  const changes = UNITLESS_AGGREGATIONS.includes(aggregation) ? { format: undefined } : {};
  return changeOptions({ ...definition, aggregation }, changes, fields);
}

/** False while the definition lacks a field that it needs, for example after a calculated field was deleted. */
export function hasChartFields(definition: WidgetDefinition, fields: Fields): boolean {
  const { dimension, measure } = definition;
  if (hasDimension(definition) && !findOptionalField(fields, dimension)) return false;
  return measure === null || findField(fields, measure) !== undefined;
}
