import { storedDefinitionSchema, storedWidgetSchema } from '@core/widgets/stored-widgets';
import { describe, expect, it } from 'vitest';

const PLACEMENT = { id: 'sales_0', dashboardId: 'sales', key: 'a', order: 0 };
const BAR = { type: 'bar', title: 'Sales', datasetId: 'orders', dimension: 'Region', measure: 'Amount' };
const FILTER = { field: 'Region', op: 'eq', values: ['North'] };

const NEWER_PARTS = [
  ['type', { type: 'sunburst' }],
  ['property', { secondDatasetId: 'returns' }],
  ['aggregation', { aggregation: 'mode' }],
  ['option', { options: { hasShadow: true } }],
  ['option value', { options: { transform: 'logarithm' } }],
  ['property of an option', { options: { format: { style: 'number', unitName: 'kg' } } }],
  ['filter operator', { localFilters: [{ ...FILTER, op: 'sounds-like' }] }],
  ['property of a filter', { localFilters: [{ ...FILTER, isFuzzy: true }] }],
];

describe('storedWidgetSchema', () => {
  it('reads a widget of this release', () => {
    const document = { ...PLACEMENT, ...BAR, localFilters: [FILTER], options: { topCount: 5 } };
    expect(storedWidgetSchema.parse(document)).toMatchObject(document);
  });

  it('ignores an option that release 1 stored with a type that lacks it', () => {
    const document = { ...PLACEMENT, ...BAR, options: { caption: 'Map', topCount: 5 } };
    expect(storedWidgetSchema.parse(document).options).toEqual({ topCount: 5 });
  });

  it.each(NEWER_PARTS)('marks a widget with a newer %s as unsupported', (_part, changes) => {
    expect(storedWidgetSchema.parse({ ...PLACEMENT, ...BAR, ...changes })).toEqual({
      ...PLACEMENT,
      type: 'unsupported',
      title: 'Sales',
    });
  });

  it.each(['bar', 'sunburst'])('reads the cached copy of a %s unchanged', (type) => {
    const widget = storedWidgetSchema.parse({ ...PLACEMENT, ...BAR, type });
    expect(storedWidgetSchema.parse(JSON.parse(JSON.stringify(widget)))).toEqual(widget);
  });
});

describe('storedDefinitionSchema', () => {
  it('gives an unsupported definition no title if the stored one is not text', () => {
    expect(storedDefinitionSchema.parse({ ...BAR, title: { en: 'Sales' } })).toEqual({
      type: 'unsupported',
      title: '',
    });
  });
});
