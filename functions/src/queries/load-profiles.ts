// Field by field, because all columns of a dataset together may exceed the instance's memory.
import { MAX_GROUPS } from '@core/common/limits';
import type { FieldProfile } from '@core/dashboards/viewer-fields';
import type { Field } from '@core/datasets/fields';
import pMap from 'p-map';

import { listAnonymousCategories } from '../engine/anonymous-categories';
import { runInTimeSlice } from '../platform/time-slices';
import type { TableProvider } from './table-provider';

const FIELD_CONCURRENCY = 8;

async function loadProfile(provider: TableProvider, field: Field): Promise<FieldProfile> {
  const counts = await provider.findFreeText(field);
  if (!counts) return provider.loadProfile(field);
  return {
    ...field,
    ...counts,
    distinctCount: counts.valueCount,
    min: null,
    max: null,
    decimalPlaces: 0,
    isFreeText: true,
  };
}

export function loadProfiles(provider: TableProvider, fields: readonly Field[]): Promise<FieldProfile[]> {
  return pMap(fields, (field) => loadProfile(provider, field), { concurrency: FIELD_CONCURRENCY });
}

/** `listAnonymousCategories` for all fields of `provider`. `profiles` must include those of its text fields. */
export async function loadAnonymousCategories(
  { fields, withTable }: TableProvider,
  profiles: readonly FieldProfile[],
): Promise<string[]> {
  const dateFields = fields.filter(({ type }) => type === 'date');
  const categories = profiles.filter(
    ({ type, distinctCount }) => type === 'text' && distinctCount <= MAX_GROUPS,
  );
  function checkCategory(category: Field) {
    const usedFields = [category, ...dateFields];
    return withTable(
      usedFields.map(({ name }) => name),
      (table) => runInTimeSlice(() => listAnonymousCategories(table, usedFields)),
    );
  }
  return (await pMap(categories, checkCategory, { concurrency: 1 })).flat();
}
