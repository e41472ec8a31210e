import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { hasCalendarValues, hasCodeValues } from '@core/datasets/code-fields';
import { getFieldRole, inferMeasureOptions } from '@core/datasets/field-roles';
import type { ProfileResult } from '@core/queries/results';
import {
  getWidgetTraits,
  type WidgetDefinition,
  widgetDefinitionSchema,
  type WidgetOptions,
  type WidgetType,
} from '@core/widgets/widgets';

export type DatasetProfile = Pick<ProfileResult, 'datasetId' | 'fields'>;

/** More bars than this do not fit a phone's screen. */
export const MAX_DEFAULT_BAR_COUNT = 12;
const DEFAULT_TOP_COUNT = 10;

export function getDefaultAggregation(measure: FieldProfile | undefined): WidgetDefinition['aggregation'] {
  if (measure?.type !== 'number') return 'count';
  if (measure.isLookedUp) return 'max';
  return getFieldRole(measure) === 'additive' ? 'sum' : 'avg';
}

/** The options that keep a chart over `dimension` readable. */
export function getDimensionOptions(type: WidgetType, dimension: FieldProfile): WidgetOptions {
  if (dimension.type === 'date' || dimension.hasValueOrder) return {};
  const isNumber = dimension.type === 'number';
  const hasManyGroups = dimension.distinctCount > MAX_DEFAULT_BAR_COUNT;
  if (isNumber && hasManyGroups && !hasCodeValues(dimension)) return { isBinned: true };
  if (hasCalendarValues(dimension) || (isNumber && !hasManyGroups) || getWidgetTraits(type).isSequential)
    return { sort: 'label' };
  return hasManyGroups ? { topCount: DEFAULT_TOP_COUNT } : {};
}

/** Counts rows when `measure` is undefined. The title is left empty, so the app generates one. */
export function createChart(
  type: WidgetType,
  datasetId: string,
  { measure, dimension }: { measure?: FieldProfile; dimension?: FieldProfile },
): WidgetDefinition {
  return widgetDefinitionSchema.parse({
    type,
    datasetId,
    dimension: dimension?.name,
    measure: measure?.name,
    aggregation: getDefaultAggregation(measure),
    options: {
      ...(measure && inferMeasureOptions(measure)),
      ...(dimension && getDimensionOptions(type, dimension)),
    },
  });
}

/** A dimension for a dataset in which no field suits a chart well. */
export function findFallbackDimension(
  fields: readonly FieldProfile[],
  measure: FieldProfile | undefined,
): FieldProfile | undefined {
  return (
    fields.find((field) => field.type === 'text') ?? fields.find((field) => field !== measure) ?? measure
  );
}
