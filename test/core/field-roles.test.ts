import { getFieldRole, inferMeasureOptions } from '@core/datasets/field-roles';
import { describe, expect, it } from 'vitest';

import { createProfile } from '@test/support/field-profiles';

const getNumberRole = (name, overrides) => getFieldRole(createProfile(name, 'number', overrides));

describe('getFieldRole', () => {
  it.each([
    'OrderID',
    'customerid',
    'sales_id',
    'Invoice #',
    'zip_code',
    'Postcode',
    'PLZ',
    'Kundennummer',
    'Código postal',
    'latitude',
  ])('takes %s for an identifier', (name) => expect(getNumberRole(name)).toBe('identifier'));

  it.each(['Revenue', 'Amount paid', 'Number of orders', 'qty', 'Nettoumsatz', 'Importe'])(
    'takes %s for additive',
    (name) => expect(getNumberRole(name)).toBe('additive'),
  );

  it.each(['Unit price', 'Sales per store', 'Tax rate', 'Age', 'Horsepower'])(
    'takes %s for non-additive',
    (name) => expect(getNumberRole(name)).toBe('nonAdditive'),
  );

  it('recognises row numbers under any name', () => {
    expect(getNumberRole('Ticket', { min: 5001, max: 6000, distinctCount: 1000 })).toBe('identifier');
  });

  it('recognises years under any name', () => {
    expect(getNumberRole('Vintage', { min: 1995, max: 2024, distinctCount: 30 })).toBe('calendarPart');
  });

  it('recognises a category stored as single digits', () => {
    expect(getNumberRole('Tier', { min: 1, max: 3, distinctCount: 3 })).toBe('category');
  });
});

describe('inferMeasureOptions', () => {
  it.each([
    ['amount_eur', {}, { format: { style: 'currency', currency: 'EUR' } }],
    ['Amount', {}, {}],
    ['Win rate', { min: 0, max: 0.9 }, { format: { style: 'percent' } }],
    ['Win rate', { min: 0, max: 90 }, {}],
    ['Delay', {}, { goodDirection: 'down' }],
  ])('reads %s with %o as %o', (name, overrides, expected) => {
    expect(inferMeasureOptions(createProfile(name, 'number', overrides))).toEqual(expected);
  });
});
