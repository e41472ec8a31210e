import { proposeWidgets } from '@/dashboard/proposals/dashboard-proposal';
import { getWidgetFieldNames } from '@core/widgets/widget-fields';
import { describe, expect, it } from 'vitest';

import { createProfile, ORDERS_PROFILE } from '@test/support/field-profiles';

const summarizeWidget = ({ type, aggregation, measure, dimension }) => [
  type,
  aggregation,
  measure,
  dimension,
];
const proposeForFields = (...fields) => proposeWidgets({ datasetId: 'dataset', fields });

describe('proposeWidgets', () => {
  it('proposes KPIs, a trend and breakdowns', () => {
    expect(proposeWidgets(ORDERS_PROFILE).map(summarizeWidget)).toEqual([
      ['kpi', 'sum', 'Amount', null],
      ['kpi', 'avg', 'Unit price', null],
      ['line', 'sum', 'Amount', 'Day'],
      ['bar', 'sum', 'Amount', 'Region'],
      ['bar', 'sum', 'Amount', 'Product'],
    ]);
  });

  it.each(['Order ID', 'Postcode', 'Customer'])('does not use the identifier %s', (name) => {
    expect(proposeWidgets(ORDERS_PROFILE).flatMap(getWidgetFieldNames)).not.toContain(name);
  });

  it('limits a long tail to its top ten', () => {
    const productChart = proposeWidgets(ORDERS_PROFILE).find(({ dimension }) => dimension === 'Product');
    expect(productChart.options.topCount).toBe(10);
  });

  it('counts rows when no field is a measure', () => {
    const widgets = proposeForFields(createProfile('zip', 'number'), createProfile('state', 'text'));
    expect(widgets.map(summarizeWidget)).toEqual([
      ['kpi', 'count', null, null],
      ['bar', 'count', null, 'state'],
    ]);
  });

  it('draws the trend over a year number when there is no date', () => {
    const year = createProfile('year', 'number', { min: 2000, max: 2020, distinctCount: 21 });
    const trend = proposeForFields(year, createProfile('sales', 'number')).find(
      ({ type }) => type === 'line',
    );
    expect(trend).toMatchObject({ dimension: 'year', options: { sort: 'label' } });
  });

  it('does not break down by a field with one value', () => {
    expect(proposeForFields(createProfile('country', 'text', { distinctCount: 1 }))).toHaveLength(1);
  });

  it('proposes the row count for a dataset without rows', () => {
    const amount = createProfile('amount', 'number', {
      valueCount: 0,
      distinctCount: 0,
      min: null,
      max: null,
    });
    expect(proposeForFields(amount).map(summarizeWidget)).toEqual([['kpi', 'count', null, null]]);
  });
});
