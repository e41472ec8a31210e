import { isEqual } from 'ohash';

import { rankFields } from '@/dashboard/proposals/field-ranking';
import { getDefaultAggregation, getDimensionOptions } from '@/dashboard/proposals/widget-defaults';
import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { inferMeasureOptions } from '@core/datasets/field-roles';
import { findField } from '@core/datasets/fields';
import type { NamedMetric } from '@core/metrics/metrics';
import { acceptsLookedUpField, AGGREGATION_TRAITS } from '@core/queries/aggregations';
import {
  type Aggregation,
  AGGREGATIONS,
  getComparison,
  getWidgetTraits,
  hasDimension,
  isAdditive,
  listOptionKeys,
  mergeOptions,
  type WidgetDefinition,
  type WidgetOptionKey,
  type WidgetOptions,
} from '@core/widgets/widgets';

import { listFieldMismatches } from './field-mismatches';

// Each `change…` function also adjusts whatever depended on the changed value.

type Fields = readonly FieldProfile[];

function findOptionalField(fields: Fields, name: string | null | undefined): FieldProfile | undefined {
  return name ? findField(fields, name) : undefined;
}

export function getDateFields(fields: Fields): FieldProfile[] {
  return fields.filter((field) => field.type === 'date');
}

export function getDenominatorChoices({ measure }: WidgetDefinition, fields: Fields): FieldProfile[] {
  return fields.filter((field) => field.type === 'number' && !field.isLookedUp && field.name !== measure);
}

export function getSplitChoices({ dimension }: WidgetDefinition, fields: Fields): FieldProfile[] {
  return fields.filter((field) => field.type === 'text' && field.name !== dimension);
}

export function getAggregationChoices(definition: WidgetDefinition, fields: Fields): Aggregation[] {
  const measure = findOptionalField(fields, definition.measure);
  if (!measure) return ['count'];
  if (measure.type !== 'number') return ['count', 'distinct'];
  if (measure.isLookedUp) return AGGREGATIONS.filter(acceptsLookedUpField);
  const hasDenominator = getDenominatorChoices(definition, fields).length > 0;
  return AGGREGATIONS.filter((aggregation) => aggregation !== 'ratio' || hasDenominator);
}

/** The options that have an effect on `definition`. The form shows no others. */
export function getApplicableOptions(
  definition: WidgetDefinition,
  fields: Fields,
  namedMetric?: NamedMetric,
): Set<WidgetOptionKey> {
  const { type, aggregation, options } = definition;
  const optionKeys = listOptionKeys(type);
  const dimensionType = findOptionalField(fields, definition.dimension)?.type;
  const dateFieldCount = getDateFields(fields).length;
  const isRanked = dimensionType === 'text' || (dimensionType === 'number' && !options.isBinned);
  const isCompared = dateFieldCount > 0 && getComparison(definition) !== 'none';
  const conditions: Partial<Record<WidgetOptionKey, boolean>> = {
    sort: isRanked,
    topCount: isRanked && !getWidgetTraits(type).isSequential,
    grain: dimensionType === 'date',
    forecastPeriods: dimensionType === 'date' && !options.splitBy && options.transform !== 'share-of-total',
    isBinned: dimensionType === 'number',
    window: dateFieldCount > 0,
    comparison: dateFieldCount > 0,
    addsPreviousYear: dateFieldCount > 0,
    dateField: dateFieldCount > 1 && dimensionType !== 'date' && (isCompared || !hasDimension(definition)),
    format: !options.metric,
    goodDirection: !options.metric && (isCompared || optionKeys.includes('target')),
    denominator: aggregation === 'ratio',
    transform: isAdditive({ aggregation, namedMetric }),
    splitBy: options.splitBy !== undefined || getSplitChoices(definition, fields).length > 0,
    seriesCount: options.splitBy !== undefined,
    seriesLayout: options.splitBy !== undefined && namedMetric?.isAdditive !== false,
  };
  return new Set(optionKeys.filter((key) => conditions[key] ?? true));
}

/** Only values that add up can be stacked. */
export function getSeriesLayoutChoices(
  definition: WidgetDefinition,
): NonNullable<WidgetOptions['seriesLayout']>[] {
  return isAdditive(definition) ? ['stacked', 'grouped', 'percent'] : ['grouped'];
}

/** Drops the options that lose their effect, but not one whose field is missing: the author is asked about that. */
export function changeOptions(
  definition: WidgetDefinition,
  changes: WidgetOptions,
  fields: Fields,
): WidgetDefinition {
  const { denominator, splitBy, seriesLayout } = { ...definition.options, ...changes };
  const denominators = getDenominatorChoices(definition, fields);
  const defaultDenominator = rankFields(denominators).measures[0] ?? denominators[0];
  const changed = mergeOptions(definition, {
    ...changes,
    denominator: denominator && denominator !== definition.measure ? denominator : defaultDenominator?.name,
    splitBy: splitBy === definition.dimension ? undefined : splitBy,
    seriesLayout: isAdditive(definition) ? seriesLayout : 'grouped',
  });

  const keptKeys = new Set<string>([
    ...getApplicableOptions(changed, fields),
    ...listFieldMismatches(changed, fields).map(({ role }) => role),
  ]);
  const droppedKeys = listOptionKeys(definition.type).filter((key) => !keptKeys.has(key));
  return mergeOptions(changed, Object.fromEntries(droppedKeys.map((key) => [key, undefined])));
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

/** The format and good direction that the form proposes for a measure. */
function getProposedOptions({ measure, aggregation }: WidgetDefinition, fields: Fields): WidgetOptions {
  const field = findOptionalField(fields, measure);
  return field && AGGREGATION_TRAITS[aggregation].keepsUnit ? inferMeasureOptions(field) : {};
}

/** Whether one format can suit both results. A count is no amount of money, and neither is a ratio of two. */
function hasSameUnit(first: Aggregation, second: Aggregation): boolean {
  return first === second || (AGGREGATION_TRAITS[first].keepsUnit && AGGREGATION_TRAITS[second].keepsUnit);
}

/** What the author chose stays; what the form proposed for the old measure follows the new one. */
function adaptToMeasure(
  definition: WidgetDefinition,
  changed: WidgetDefinition,
  fields: Fields,
): WidgetDefinition {
  const { format, goodDirection } = definition.options;
  const oldProposal = getProposedOptions(definition, fields);
  const newProposal = getProposedOptions(changed, fields);
  const keepsFormat =
    !isEqual(format, oldProposal.format) && hasSameUnit(definition.aggregation, changed.aggregation);
  const changes = {
    format: keepsFormat ? format : newProposal.format,
    goodDirection: goodDirection === oldProposal.goodDirection ? newProposal.goodDirection : goodDirection,
  };
  return changeOptions(changed, changes, fields);
}

/** An aggregation that the author chose is kept if it is valid for the new measure; a default one is not. */
export function changeMeasure(
  definition: WidgetDefinition,
  name: string | null,
  fields: Fields,
): WidgetDefinition {
  const changed = { ...definition, measure: name };
  const wasChosen =
    definition.aggregation !== getDefaultAggregation(findOptionalField(fields, definition.measure));
  const isKept = wasChosen && getAggregationChoices(changed, fields).includes(definition.aggregation);
  const aggregation = isKept
    ? definition.aggregation
    : getDefaultAggregation(findOptionalField(fields, name));
  return adaptToMeasure(definition, { ...changed, aggregation }, fields);
}

export function changeAggregation(
  definition: WidgetDefinition,
  aggregation: Aggregation,
  fields: Fields,
): WidgetDefinition {
  return adaptToMeasure(definition, { ...definition, aggregation }, fields);
}

/** Whether the definition names every field that it needs. */
export function hasChartFields(definition: WidgetDefinition): boolean {
  const { dimension, measure, aggregation } = definition;
  return (dimension !== null || !hasDimension(definition)) && (measure !== null || aggregation === 'count');
}
