import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { ORDERS_PROFILE } from '@test/support/field-profiles';
import { describe, expect, it } from 'vitest';

import { moveMeasure, removeMeasure, setMeasure } from '@/dashboard/crosstab/form/crosstab-edits';
import { listFieldMismatches } from '@/dashboard/editor/controls/field-mismatches';
import { changeType } from '@/dashboard/editor/widget-form/change-type';
import { createDefaultBar } from '@/dashboard/widgets/bar/bar-defaults';
import { createDefaultPivot } from '@/dashboard/widgets/pivot/pivot-defaults';

const { fields } = ORDERS_PROFILE;
const PRICE = { measure: { field: 'Unit price', aggregation: 'avg' } };
const REVENUE = { measure: { metric: 'Revenue' } };
const SUMMARY = widgetDefinitionSchema.parse({
  type: 'summary',
  datasetId: 'orders',
  dimension: 'Product',
  options: {
    innerDimension: { field: 'Region' },
    measures: [PRICE, REVENUE],
    groupSort: { columnIndex: 1, direction: 'asc' },
  },
});

describe('the order of a summary table', () => {
  it('follows its measure to another position', () => {
    expect(moveMeasure(SUMMARY, 1, 0).options.groupSort).toEqual({ columnIndex: 0, direction: 'asc' });
  });

  it('follows its column when one is added before it', () => {
    const changed = setMeasure(SUMMARY, 0, { ...PRICE, calculations: ['value', 'previous-year'] });
    expect(changed.options.groupSort.columnIndex).toBe(2);
  });

  it('is dropped with its measure', () => {
    expect(removeMeasure(SUMMARY, 1).options.groupSort).toBeUndefined();
  });
});

describe('changeType', () => {
  it('gives a bar the first measure of a summary table', () => {
    expect(changeType(SUMMARY, createDefaultBar(ORDERS_PROFILE), fields)).toMatchObject({
      type: 'bar',
      dimension: 'Product',
      measure: 'Unit price',
      aggregation: 'avg',
    });
  });

  it('gives a pivot the rows and measures of a summary table', () => {
    const { options } = changeType(SUMMARY, createDefaultPivot(ORDERS_PROFILE), fields);
    expect(options).toMatchObject({ ...SUMMARY.options, columnDimension: { field: 'Day' } });
  });

  it('does not put the rows’ field across the top of a pivot as well', () => {
    const { options } = changeType(
      { ...SUMMARY, dimension: 'Day' },
      createDefaultPivot(ORDERS_PROFILE),
      fields,
    );
    expect(options.columnDimension).toEqual({ field: 'Region' });
  });
});

it('lists the dimensions and measures that another dataset lacks', () => {
  const otherFields = fields.filter(({ name }) => name === 'Product');
  expect(listFieldMismatches(SUMMARY, otherFields).map(({ role, name }) => [role, name])).toEqual([
    ['measure', 'Unit price'],
    ['innerDimension', 'Region'],
  ]);
});
