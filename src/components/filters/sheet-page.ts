import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

export type SheetPage =
  | { name: 'overview' }
  | { name: 'field-search' }
  | { name: 'field'; field: Field; isSearchFocused?: boolean };

/** The page of the filter sheet that edits `filter`. */
export function getFilterPage({ field, type }: Filter): SheetPage {
  return type ? { name: 'field', field: { name: field, type } } : { name: 'overview' };
}
