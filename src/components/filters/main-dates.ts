import { createContext, use } from 'react';

import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import { isMainDateRange, PERIOD_FIELD } from '@core/queries/period-filters';

import { isFilterOnField } from './selections';

/** The main dates of the datasets in view. A range on one of them overlaps a period. */
export const MainDateNamesContext = createContext<readonly string[]>([]);

/** Returns `isFilterOnField` for which the period and the main dates are one field. */
export function useFieldMatcher(): (filter: Filter, field: Field) => boolean {
  const mainDateNames = use(MainDateNamesContext);
  return (filter, field) =>
    isFilterOnField(filter, field) ||
    ([PERIOD_FIELD.name, ...mainDateNames].includes(field.name) && isMainDateRange(filter, mainDateNames));
}
