// Reads and writes a widget's measures alike, whether its type has one or several.
import { getWidgetMeasure, isPlainMeasure } from '../metrics/measures';
import { isChangeCalculation, isTargetCalculation } from '../queries/crosstab';
import type { WidgetMeasure } from './crosstab-options';
import { listOptionKeys, showsMeasure, type WidgetDefinition, type WidgetOptions } from './widgets';

/** Empty for a type that shows no aggregate. The first is the widget's lead measure. */
export function listWidgetMeasures(definition: WidgetDefinition): WidgetMeasure[] {
  const { measures = [], format, goodDirection, customerField } = definition.options;
  if (customerField) return [{ measure: { field: customerField, aggregation: 'distinct' } }];
  if (!showsMeasure(definition)) return measures;
  return [
    {
      measure: getWidgetMeasure(definition),
      ...(format && { format }),
      ...(goodDirection && { goodDirection }),
    },
  ];
}

/** The properties in which a type with one measure keeps `entry`. */
export function toMeasureProperties({
  measure,
  format,
  goodDirection,
}: WidgetMeasure): Pick<WidgetDefinition, 'measure' | 'aggregation'> & { options: WidgetOptions } {
  const plain = isPlainMeasure(measure) ? measure : null;
  return {
    measure: plain?.field ?? null,
    aggregation: plain?.aggregation ?? 'count',
    options: {
      metric: isPlainMeasure(measure) ? undefined : measure.metric,
      denominator: plain?.denominator,
      format,
      goodDirection,
    },
  };
}

/** Whether the comparison that a reader chooses for a dashboard has any effect on the widget. */
export function followsComparisonChoice({ type, options }: WidgetDefinition): boolean {
  const calculations = options.measures?.flatMap((entry) => entry.calculations ?? []) ?? [];
  return (
    listOptionKeys(type).some((key) => key === 'comparison' || key === 'base') ||
    calculations.some(isChangeCalculation) ||
    calculations.some(isTargetCalculation)
  );
}
