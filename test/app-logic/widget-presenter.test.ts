import { createNumberFormatters } from '@core/wording/number-format';
import { createWidgetPresenter } from '@core/wording/widget-presenter';
import { describe, expect, it } from 'vitest';

const DOLLARS = { style: 'currency', currency: 'USD' };

function createPresenter(format, decimalPlaces = 0) {
  const measure = { title: '', measure: 'Amount', aggregation: 'sum', options: { format } };
  return createWidgetPresenter(measure, { decimalPlaces }, (key) => key, createNumberFormatters('en'));
}

describe('formatExact', () => {
  it.each([
    [83_829.3188, DOLLARS, 4, '$83,829.32'],
    [3.459, DOLLARS, 3, '$3.459'],
    [20, DOLLARS, 1, '$20.00'],
    [83_829.3188, undefined, 4, '83,829.32'],
    [1.0842, undefined, 4, '1.0842'],
    [0.000_012, undefined, 6, '0.000012'],
    [1200, undefined, 0, '1,200'],
  ])('writes %d with %j and a column of %d decimals as %s', (value, format, decimalPlaces, expected) => {
    expect(createPresenter(format, decimalPlaces).formatExact(value)).toBe(expected);
  });
});

describe('formatShort', () => {
  it.each([
    [11_738, '11,738.00'],
    [4_012_345, '4.01M'],
  ])('writes %d with two chosen decimals as %s', (value, expected) => {
    expect(createPresenter({ style: 'number', decimals: 2 }).formatShort(value)).toBe(expected);
  });
});

describe('formatApart', () => {
  it.each([
    [1_310_000, 1_500_000, DOLLARS, ['$1.31M', '$1.5M']],
    [1_308_000, 1_312_000, DOLLARS, ['$1.308M', '$1.312M']],
    [1_311_999, 1_312_000, DOLLARS, ['$1,311,999', '$1,312,000']],
    [0.9496, 0.95, { style: 'percent' }, ['94.96%', '95.00%']],
    [1_312_000, 1_312_000, DOLLARS, ['$1.31M', '$1.31M']],
  ])('writes %d beside %d with %j as %j', (value, target, format, expected) => {
    expect(createPresenter(format).formatApart(value, target)).toEqual(expected);
  });
});

describe('a difference below the chosen decimals', () => {
  const presenter = createPresenter({ style: 'number', decimals: 1 });

  it('keeps its digits in a change', () => {
    expect(presenter.describeChange(-0.04, 0).text).toBe('−0.04');
  });

  it('keeps its digits as a magnitude', () => {
    expect(presenter.formatMagnitude(-0.04)).toBe('0.04');
  });
});

it('uses the format of the field where the widget sets none', () => {
  const widget = { title: '', measure: 'Amount', aggregation: 'sum', options: {} };
  const result = { decimalPlaces: 0, format: DOLLARS };
  const presenter = createWidgetPresenter(widget, result, (key) => key, createNumberFormatters('en'));
  expect(presenter.formatExact(20)).toBe('$20');
});
