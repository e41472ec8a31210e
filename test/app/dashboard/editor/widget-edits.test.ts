import { createDefaultWidget } from '@/dashboard/proposals/widget-defaults';
import { ORDERS_PROFILE } from '@test/support/field-profiles';

import {
  changeAggregation,
  changeDimension,
  changeMeasure,
  changeOptions,
  changeType,
  hasRequiredFields,
} from '@/dashboard/editor/widget-form/widget-edits';

const { fields } = ORDERS_PROFILE;
const bar = createDefaultWidget('bar', ORDERS_PROFILE);
const createBar = (options) => changeOptions(bar, options, fields);

describe('changeMeasure', () => {
  it.each([
    ['Unit price', 'avg'],
    ['Customer', 'count'],
    [null, 'count'],
  ])('replaces the default aggregation for %s with %s', (measure, expected) => {
    expect(changeMeasure(bar, measure, fields).aggregation).toBe(expected);
  });

  it('keeps an aggregation that the author chose', () => {
    expect(changeMeasure(changeAggregation(bar, 'max', fields), 'Unit price', fields).aggregation).toBe(
      'max',
    );
  });

  it("drops the previous measure's currency", () => {
    const widget = createBar({ format: { style: 'currency', currency: 'EUR' } });
    expect(changeMeasure(widget, null, fields).options.format).toBeUndefined();
  });
});

describe('changeAggregation', () => {
  it('gives a ratio a denominator that is a measure', () => {
    expect(changeAggregation(bar, 'ratio', fields).options.denominator).toBe('Unit price');
  });

  it('drops the running total of values that do not add up', () => {
    const widget = createBar({ transform: 'running-total' });
    expect(changeAggregation(widget, 'avg', fields).options.transform).toBeUndefined();
  });

  it('does not stack averages', () => {
    const widget = createBar({ splitBy: 'Product', seriesLayout: 'stacked' });
    expect(changeAggregation(widget, 'avg', fields).options.seriesLayout).toBe('grouped');
  });
});

describe('changeDimension', () => {
  it('drops a split by the new dimension', () => {
    expect(
      changeDimension(createBar({ splitBy: 'Product' }), 'Product', fields).options.splitBy,
    ).toBeUndefined();
  });

  it('drops sort and top N for a date', () => {
    expect(
      changeDimension(createBar({ sort: 'smallest', topCount: 3 }), 'Day', fields).options,
    ).toStrictEqual({});
  });
});

describe('changeType', () => {
  it('keeps the measure and chooses a dimension for the new type', () => {
    const widget = changeMeasure(bar, 'Unit price', fields);
    expect(changeType(widget, 'line', ORDERS_PROFILE)).toMatchObject({
      measure: 'Unit price',
      dimension: 'Day',
    });
  });

  it('keeps the local filters for a table', () => {
    const localFilters = [{ field: 'Region', op: 'eq', values: ['North'] }];
    expect(changeType({ ...bar, localFilters }, 'table', ORDERS_PROFILE).localFilters).toEqual(localFilters);
  });
});

describe('changeOptions', () => {
  it('drops the row order of a removed column', () => {
    const table = createDefaultWidget('table', ORDERS_PROFILE);
    const sorted = changeOptions(table, { rowSort: { field: 'Region', direction: 'asc' } }, fields);
    expect(changeOptions(sorted, { columns: ['Product'] }, fields).options).toStrictEqual({
      columns: ['Product'],
    });
  });
});

describe('hasRequiredFields', () => {
  it('is false for a measure that the dataset no longer has', () => {
    expect(hasRequiredFields({ ...bar, measure: 'Margin' }, fields)).toBe(false);
  });
});
