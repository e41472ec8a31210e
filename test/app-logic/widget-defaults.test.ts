import { createDefaultWidget } from '@/dashboard/proposals/widget-defaults';
import { describe, expect, it } from 'vitest';

import { createProfile, ORDERS_PROFILE } from '@test/support/field-profiles';

describe('createDefaultWidget', () => {
  it.each([
    ['kpi', null],
    ['line', 'Day'],
    ['bar', 'Region'],
  ])('sums the main measure in a %s over %s', (type, dimension) => {
    expect(createDefaultWidget(type, ORDERS_PROFILE)).toMatchObject({
      dimension,
      measure: 'Amount',
      aggregation: 'sum',
    });
  });

  it('gives a table the first five columns', () => {
    expect(createDefaultWidget('table', ORDERS_PROFILE).options.columns).toHaveLength(5);
  });

  it('groups by a text field without repeats when there is no category', () => {
    const fields = [
      createProfile('Sales', 'number'),
      createProfile('Store', 'text', { distinctCount: 1000 }),
    ];
    expect(createDefaultWidget('bar', { datasetId: 'stores', fields }).dimension).toBe('Store');
  });

  it('bins the only field of a dataset of numbers', () => {
    const fields = [createProfile('Weight', 'number')];
    expect(createDefaultWidget('bar', { datasetId: 'parcels', fields })).toMatchObject({
      dimension: 'Weight',
      options: { isBinned: true },
    });
  });
});
