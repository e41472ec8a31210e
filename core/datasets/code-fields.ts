import type { FieldProfile } from '../dashboards/viewer-fields';
import { getFieldRole, hasYearValues } from './field-roles';

/** A number field with just this name holds the thing's number, in English, German or Spanish. */
const ENTITY_NAME =
  /^(order|invoice|customer|client|store|account|ticket|product|item|employee|supplier|auftrag|bestellung|rechnung|kunde|filiale|konto|artikel|pedido|factura|cliente|tienda|cuenta|producto)$/i;
const YEAR_NAME = /(year|jahr|año)$|^año\s/i;

/** Whether a field's numbers name things, as ids and years do. They take no thousands separator and form no ranges. */
export function hasCodeValues(field: FieldProfile): boolean {
  if (field.type !== 'number' || field.decimalPlaces > 0) return false;
  return ENTITY_NAME.test(field.name) || hasCalendarValues(field) || getFieldRole(field) === 'identifier';
}

/** Whether a field's numbers are years, months or hours, which are read in their own order. */
export function hasCalendarValues(field: FieldProfile): boolean {
  return getFieldRole(field) === 'calendarPart' || (YEAR_NAME.test(field.name) && hasYearValues(field));
}
