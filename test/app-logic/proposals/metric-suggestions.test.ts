import { createProfile } from '@test/support/field-profiles';
import { expect, it } from 'vitest';

import { suggestMetrics } from '@/dashboard/proposals/metric-suggestions';
import { i18n } from '@/i18n/i18n';

const EUROS = { style: 'currency', currency: 'EUR' };
const DATE = createProfile('Date', 'date');

/** A name stands for a number field. Returns the suggestions by name. */
function suggestForFields(fields, metrics = []) {
  const profiles = fields.map((field) =>
    typeof field === 'string' ? createProfile(field, 'number') : field,
  );
  const suggestions = suggestMetrics(profiles, metrics, i18n.getFixedT('en', 'proposals'));
  return Object.fromEntries(suggestions.map((suggestion) => [suggestion.name, suggestion]));
}

it.each([
  ['UnitPrice', 'Quantity'],
  ['Einzelpreis', 'Menge'],
  ['Precio unitario', 'Cantidad'],
])('suggests revenue from %s and %s', (price, quantity) => {
  expect(suggestForFields([price, quantity]).Revenue.formula).toBe(`sum([${price}] * [${quantity}])`);
});

it('takes a fractional discount off the revenue', () => {
  const discount = createProfile('Discount', 'number', { min: 0, max: 0.25 });
  expect(suggestForFields(['Price', 'Qty', discount]).Revenue.formula).toBe(
    'sum([Price] * [Qty] * (1 - [Discount]))',
  );
});

it('suggests no revenue if a field holds it', () => {
  expect(suggestForFields(['Price', 'Qty', 'Sales'])).toEqual({});
});

it('suggests a margin as a percentage of two totals', () => {
  expect(suggestForFields(['Sales', 'Profit']).Margin).toMatchObject({
    formula: 'sum([Profit]) / sum([Sales])',
    format: { style: 'percent' },
  });
});

it('gives the average order the currency of the revenue', () => {
  const total = createProfile('Total', 'number', { format: EUROS });
  expect(suggestForFields([total, 'Invoice no'])['Average order']).toMatchObject({
    formula: 'sum([Total]) / distinct([Invoice no])',
    format: EUROS,
  });
});

it('does not count customer segments as customers', () => {
  expect(suggestForFields([createProfile('Customer segment', 'text')])).toEqual({});
});

it('does not suggest a formula that the dataset has under another name', () => {
  expect(suggestForFields(['Customer ID'], [{ name: 'Buyers', formula: 'distinct([Customer ID])' }])).toEqual(
    {},
  );
});

it('takes a cost that repeats like the price as that of one unit', () => {
  const [price, cost] = ['Price', 'Cost'].map((name) => createProfile(name, 'number', { distinctCount: 8 }));
  expect(suggestForFields([price, cost, 'Qty']).Margin.formula).toContain('sum([Cost] * [Qty])');
});

it('does not take the invoices of expenses for orders', () => {
  expect(suggestForFields([createProfile('Expense date', 'date'), 'Amount', 'Invoice no'])).toEqual({});
});

it('does not take the invoices of costs for orders', () => {
  expect(suggestForFields(['Cost', 'Invoice no'])).toEqual({});
});

it('totals the price of sales without a quantity', () => {
  expect(suggestForFields([DATE, 'Customer ID', 'Price']).Revenue.formula).toBe('sum([Price])');
});

it('does not total a price list', () => {
  expect(suggestForFields([DATE, 'Product ID', 'Price'])).toEqual({});
});

it('reads names without the prefix that all of them share', () => {
  expect(
    suggestForFields(['fct_order_no', 'fct_sales', 'fct_qty', 'fct_price'])['Average order'].formula,
  ).toBe('sum([fct_sales]) / distinct([fct_order_no])');
});

it('reads a stock on the last date', () => {
  expect(suggestForFields([DATE, 'Stock']).Stock.formula).toBe('closing(sum([Stock]))');
});

it('does not read a stock by a date that is no snapshot', () => {
  expect(suggestForFields([createProfile('Last delivery', 'date'), 'Stock'])).toEqual({});
});
