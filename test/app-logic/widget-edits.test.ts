import { mergeOptions } from '@core/widgets/widgets';
import { createProfile, ORDERS_PROFILE } from '@test/support/field-profiles';
import { describe, expect, it } from 'vitest';

import {
  changeAggregation,
  changeDimension,
  changeMeasure,
  changeOptions,
} from '@/dashboard/editor/controls/chart-edits';
import { listFieldMismatches, removeReference } from '@/dashboard/editor/controls/field-mismatches';
import { convertFilterToWindow } from '@/dashboard/editor/controls/window-edits';
import { changeType } from '@/dashboard/editor/widget-form/change-type';
import { createDefaultBar } from '@/dashboard/widgets/bar/bar-defaults';
import { createDefaultKpi } from '@/dashboard/widgets/kpi/kpi-defaults';
import { createDefaultLine } from '@/dashboard/widgets/line/line-defaults';
import { changeColumns, createDefaultTable } from '@/dashboard/widgets/table/table-edits';

const EUROS = { style: 'currency', currency: 'EUR' };
const NORTH = { field: 'Region', op: 'eq', values: ['North'] };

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

  it('keeps a format that the author chose', () => {
    expect(changeMeasure(createBar({ format: EUROS }), 'Unit price', fields).options.format).toEqual(EUROS);
  });

  it("keeps a ratio's percent format", () => {
    const ratio = changeOptions(
      changeAggregation(bar, 'ratio', fields),
      { format: { style: 'percent' } },
      fields,
    );
    expect(changeMeasure(ratio, 'Unit price', fields).options.format).toEqual({ style: 'percent' });
  });

  it("replaces a format that was read from the old measure's name", () => {
    const pricedFields = [...fields, createProfile('Cost EUR', 'number')];
    const widget = changeMeasure(bar, 'Cost EUR', pricedFields);
    expect(changeMeasure(widget, 'Amount', pricedFields).options.format).toBeUndefined();
  });

  it('gives a count of rows no currency', () => {
    expect(changeMeasure(createBar({ format: EUROS }), null, fields).options.format).toBeUndefined();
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
  it('keeps the measure and the dimension', () => {
    const widget = changeMeasure(line, 'Unit price', fields);
    expect(changeType(widget, bar, fields)).toMatchObject({
      type: 'bar',
      measure: 'Unit price',
      dimension: 'Day',
    });
  });

  it('gives a KPI the default dimension of its new type', () => {
    expect(changeType(createDefaultKpi(ORDERS_PROFILE), line, fields).dimension).toBe('Day');
  });

  it('keeps the local filters for a table', () => {
    const localFilters = [NORTH];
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

describe('listFieldMismatches', () => {
  const listRoles = (definition) => listFieldMismatches(definition, fields).map(({ role }) => role);

  it('is empty if the dataset has every field', () => {
    expect(listRoles({ ...createBar({ splitBy: 'Product' }), localFilters: [NORTH] })).toEqual([]);
  });

  it.each([
    ['dimension', { dimension: 'Store' }],
    ['measure', { measure: 'Margin' }],
    ['measure', { measure: 'Customer' }],
    ['denominator', { aggregation: 'ratio', options: { denominator: 'Region' } }],
    ['splitBy', { options: { splitBy: 'Store' } }],
    ['dateField', { options: { dateField: 'Region' } }],
    ['filter', { localFilters: [{ ...NORTH, field: 'Store' }] }],
    ['filter', { localFilters: [{ ...NORTH, type: 'number' }] }],
  ])('finds the %s in %j', (role, changes) => {
    expect(listRoles({ ...bar, ...changes })).toEqual([role]);
  });

  it.each([
    ['splitBy', { options: { splitBy: 'Store' } }],
    ['denominator', { aggregation: 'ratio', options: { denominator: 'Cost' } }],
  ])('still finds the %s after an unrelated edit', (role, changes) => {
    expect(listRoles(changeOptions({ ...bar, ...changes }, { sort: 'label' }, fields))).toEqual([role]);
  });
});

describe('removeReference', () => {
  it('repairs a table whose column was deleted', () => {
    const broken = mergeOptions(table, { columns: ['Region', 'Margin'] });
    const [mismatch] = listFieldMismatches(broken, fields);
    expect(removeReference(broken, mismatch).options.columns).toEqual(['Region']);
  });

  it('cannot remove a measure', () => {
    expect(removeReference(bar, { role: 'measure', name: 'Amount' })).toBeNull();
  });
});

describe('convertFilterToWindow', () => {
  const mainDate = { name: 'Order date' };
  const relative = { unit: 'year', count: 1, end: 'today' };
  const yearToDate = { field: 'Order date', op: 'between', values: [], relative };

  it('replaces a year-to-date filter and keeps the others', () => {
    expect(convertFilterToWindow({ ...bar, localFilters: [NORTH, yearToDate] }, mainDate)).toMatchObject({
      localFilters: [NORTH],
      options: { window: { unit: 'year', count: 1 } },
    });
  });

  it.each([
    ['a filter on another date', bar, { ...yearToDate, field: 'Shipped' }],
    ['an exclusion', bar, { ...yearToDate, exclude: true }],
    ['last year', bar, { ...yearToDate, relative: { ...relative, end: 'previous-period' } }],
    ['a widget with a window', mergeOptions(bar, { window: { unit: 'month', count: 1 } }), yearToDate],
  ])('leaves %s alone', (_name, definition, filter) => {
    expect(convertFilterToWindow({ ...definition, localFilters: [filter] }, mainDate)).toBeNull();
  });
});
