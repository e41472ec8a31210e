import { getFacetKey } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';
import { PERIOD_FIELD } from '@core/queries/period-filters';
import type { WidgetDefinition } from '@core/widgets/widgets';

import type { FilterSource } from '../metric-filters/bound-metric';
import type { Predicate } from '../predicates';

/** A row is in scope if it passes every predicate of at least one list. `[[]]` is all rows. */
export type RowScope = readonly (readonly Predicate[])[];

/** What one dashboard opens of one dataset: some fields, on the rows that its widgets' own filters leave. */
export interface Grant {
  /** The dataset as it is reached through that dashboard. */
  source: FilterSource;
  fields: readonly Field[];
  rowScope: RowScope;
}

export interface FacetDataset extends FilterSource {
  grants: readonly Grant[];
  /** The widgets that draw on the dataset. */
  widgets: readonly WidgetDefinition[];
  /** Null unless the field holds so much text that it is loaded only on request. */
  findFreeText: (field: Field) => Promise<object | null>;
}

export function isUnrestricted(rowScope: RowScope): boolean {
  return rowScope.some((predicates) => predicates.length === 0);
}

export function findOpenMainDate({ grants, mainDate }: FacetDataset): Field | null {
  return grants.some(({ fields }) => fields.some(({ name }) => name === mainDate?.name)) ? mainDate : null;
}

/** By `getFacetKey`: the fields that some grant opens. The main date is also found as the period. */
export function indexOpenFields(dataset: FacetDataset): Map<string, Field> {
  const fieldsByName = new Map(
    dataset.grants.flatMap(({ fields }) => fields).map((field) => [field.name, field]),
  );
  const openFields = new Map(Array.from(fieldsByName.values(), (field) => [getFacetKey(field), field]));
  const mainDate = findOpenMainDate(dataset);
  if (mainDate) openFields.set(getFacetKey(PERIOD_FIELD), mainDate);
  return openFields;
}
