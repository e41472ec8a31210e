import { DomainError } from '@core/errors/domain-error';
import type { Field } from '@core/datasets/fields';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { hasType, requireField } from './table';

type NumberField = Field & { type: 'number' };

/** An aggregation with the fields that it reads, checked for their types. */
export type Measure =
  | { aggregation: 'count'; field: Field | null }
  | { aggregation: 'distinct'; field: Field }
  | { aggregation: 'sum' | 'avg' | 'min' | 'max' | 'median'; field: NumberField }
  | { aggregation: 'ratio'; field: NumberField; denominator: NumberField };

function requireNumberField(fields: readonly Field[], fieldName: string): NumberField {
  const field = requireField(fields, fieldName);
  if (!hasType(field, 'number')) throw new DomainError('measureNotNumeric', { field: field.name });
  return field;
}

export function resolveMeasure(
  { aggregation, measure, options }: Pick<WidgetDefinition, 'aggregation' | 'measure' | 'options'>,
  fields: readonly Field[],
): Measure {
  if (aggregation === 'count') return { aggregation, field: measure ? requireField(fields, measure) : null };
  if (!measure) throw new DomainError('measureMissing');
  if (aggregation === 'distinct') return { aggregation, field: requireField(fields, measure) };
  const field = requireNumberField(fields, measure);
  if (aggregation !== 'ratio') return { aggregation, field };
  if (!options.denominator) throw new DomainError('denominatorMissing');
  return { aggregation, field, denominator: requireNumberField(fields, options.denominator) };
}

export function getMeasureFields(measure: Measure): Field[] {
  if (measure.aggregation === 'ratio') return [measure.field, measure.denominator];
  return measure.field ? [measure.field] : [];
}
