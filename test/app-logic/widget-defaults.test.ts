import { getDimensionOptions } from '@/dashboard/proposals/widget-defaults';
import { createDefaultBar } from '@/dashboard/widgets/bar/bar-defaults';
import { createDefaultKpi } from '@/dashboard/widgets/kpi/kpi-defaults';
import { createDefaultLine } from '@/dashboard/widgets/line/line-defaults';
import { createDefaultTable } from '@/dashboard/widgets/table/table-edits';
import { describe, expect, it } from 'vitest';

import { createProfile, ORDERS_PROFILE } from '@test/support/field-profiles';

describe('default widgets', () => {
  it.each([
    ['kpi', null, createDefaultKpi],
    ['line', 'Day', createDefaultLine],
    ['bar', 'Region', createDefaultBar],
  ])('sums the main measure in a %s over %s', (type, dimension, createDefault) => {
    expect(createDefault(ORDERS_PROFILE)).toMatchObject({
      type,
      dimension,
      measure: 'Amount',
      aggregation: 'sum',
    });
  });

  it('gives a table the first five columns', () => {
    expect(createDefaultTable(ORDERS_PROFILE).options.columns).toHaveLength(5);
  });

  it('groups by a text field without repeats when there is no category', () => {
    const fields = [
      createProfile('Sales', 'number'),
      createProfile('Store', 'text', { distinctCount: 1000 }),
    ];
    expect(createDefaultBar({ datasetId: 'stores', fields }).dimension).toBe('Store');
  });

  it('bins the only field of a dataset of numbers', () => {
    const fields = [createProfile('Weight', 'number')];
    expect(createDefaultBar({ datasetId: 'parcels', fields })).toMatchObject({
      dimension: 'Weight',
      options: { isBinned: true },
    });
  });
});

describe('getDimensionOptions', () => {
  it.each([
    ['Year', { min: 1880, max: 2026 }, { sort: 'label' }],
    ['Order ID', { min: 100_001, max: 100_900 }, { topCount: 10 }],
    ['Store', { min: 101, max: 460 }, { topCount: 10 }],
    ['Quantity', { min: 1, max: 400 }, { isBinned: true }],
  ])('groups a bar over the integers of %s, %j, with %j', (name, range, expected) => {
    const field = createProfile(name, 'number', { ...range, decimalPlaces: 0, distinctCount: 140 });
    expect(getDimensionOptions('bar', field)).toEqual(expected);
  });
});
