import { mergeOptions } from '@core/widgets/widgets';
import { ORDERS_PROFILE } from '@test/support/field-profiles';
import { describe, expect, it } from 'vitest';

import {
  changeAggregation,
  changeDimension,
  changeMeasure,
  changeOptions,
  hasChartFields,
} from '@/dashboard/editor/controls/chart-edits';
import { changeType } from '@/dashboard/editor/widget-form/change-type';
import { createDefaultBar } from '@/dashboard/widgets/bar/bar-defaults';
import { createDefaultLine } from '@/dashboard/widgets/line/line-defaults';
import { changeColumns, createDefaultTable } from '@/dashboard/widgets/table/table-edits';

const { fields } = ORDERS_PROFILE;
const bar = createDefaultBar(ORDERS_PROFILE);
const line = createDefaultLine(ORDERS_PROFILE);
const table = createDefaultTable(ORDERS_PROFILE);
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
    expect(changeType(widget, line, fields)).toMatchObject({
      measure: 'Unit price',
      dimension: 'Day',
    });
  });

  it('keeps the local filters for a table', () => {
    const localFilters = [{ field: 'Region', op: 'eq', values: ['North'] }];
    expect(changeType({ ...bar, localFilters }, table, fields).localFilters).toEqual(localFilters);
  });
});

describe('changeColumns', () => {
  it('drops the row order of a removed column', () => {
    const sorted = mergeOptions(table, { rowSort: { field: 'Region', direction: 'asc' } });
    expect(changeColumns(sorted, [{ name: 'Product', type: 'text' }]).options).toStrictEqual({
      columns: ['Product'],
    });
  });
});

describe('hasChartFields', () => {
  it('is false for a measure that the dataset no longer has', () => {
    expect(hasChartFields({ ...bar, measure: 'Margin' }, fields)).toBe(false);
  });
});
