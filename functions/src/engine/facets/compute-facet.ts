import type { Facet } from '@core/api/facets';
import type { ParsedQueryRequest } from '@core/api/queries';
import { type Field, type FieldType, findField, getBaseType } from '@core/datasets/fields';
import type { Calendar } from '@core/time/calendar';
import { assertNever } from '@server/engine/assert-never';

import { parseDayRange, UNBOUNDED_RANGE } from '../ranges';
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

/** The figures of `field` over `parts`: one for each dataset that has the field, and at least one. */
export function computeFacet(
  field: Field,
  parts: readonly FieldRows[],
  { order, zoom }: ParsedQueryRequest<'facets'>,
  calendar: Calendar,
): Facet {
  const { name } = field;
  const type = getBaseType(field.type);
  switch (type) {
    case 'text':
      return computeTextFacet(name, filterByColumnType(parts, type), order);
    case 'number':
      return computeNumberFacet(name, filterByColumnType(parts, type));
    case 'date': {
      const window = zoom && findField([field], zoom.field) ? parseDayRange(zoom) : UNBOUNDED_RANGE;
      return computeDateFacet(name, filterByColumnType(parts, type), window, calendar);
    }
    default:
      return assertNever(type);
  }
}
