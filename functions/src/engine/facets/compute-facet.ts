import type { Facet } from '@core/api/facets';
import { assertNever } from '@core/common/assert-never';
import type { Calendar } from '@core/time/calendar';
import { type Field, type FieldType, getBaseType, getFieldKey } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

import type { Column } from '../table';
import { computeDateFacet } from './date-facet';
import type { FieldRows } from './field-rows';
import { computeNumberFacet } from './number-facet';
import { computeTextFacet } from './text-facet';

export function filterByColumnType<Type extends FieldType>(parts: readonly FieldRows[], type: Type) {
  return parts.filter(
    (part): part is FieldRows<Extract<Column, { type: Type }>> => part.column.type === type,
  );
}

function getPickedLabels(field: Field, selections: readonly Filter[]): string[] {
  const selection = selections.find((filter) => getFieldKey(filter.field) === getFieldKey(field.name));
  return selection?.values.filter((value) => typeof value === 'string') ?? [];
}

/** The counts of `field`, summed over `parts`: one for each dataset that has the field, and at least one. */
export function computeFacet(
  field: Field,
  parts: readonly FieldRows[],
  selections: readonly Filter[],
  calendar: Calendar,
): Facet {
  const { name } = field;
  const type = getBaseType(field.type);
  switch (type) {
    case 'text':
      return computeTextFacet(name, filterByColumnType(parts, type), getPickedLabels(field, selections));
    case 'number':
      return computeNumberFacet(name, filterByColumnType(parts, type));
    case 'date':
      return computeDateFacet(name, filterByColumnType(parts, type), calendar);
    default:
      return assertNever(type);
  }
}
