import { datasetSchema } from '@core/datasets/datasets';
import { findField } from '@core/datasets/fields';
import { expect, test } from 'vitest';

import { listFieldUses } from '@/components/datasets/fields/field-uses';

function createDataset(id, properties) {
  return datasetSchema.parse({
    id,
    name: id,
    workspaceId: 'w',
    ownerId: 'u',
    rowCount: 0,
    version: 1,
    updatedAt: 0,
    ...properties,
  });
}

const PRODUCTS = createDataset('Products', {
  fields: [
    { name: 'SKU', type: 'text' },
    { name: 'Price', type: 'number' },
  ],
  key: ['SKU'],
});
const LINES = createDataset('Lines', {
  fields: [
    { name: 'Item', type: 'text' },
    { id: 'Qty', name: 'Units', type: 'number' },
    { name: 'Day', type: 'date' },
    { id: 'Qty~2', name: 'Qty', type: 'number' },
  ],
  lookups: [
    {
      id: 'l',
      matchFieldId: 'Item',
      datasetId: 'Products',
      keyFieldId: 'SKU',
      fields: [{ id: 'Price', name: 'Price', type: 'number', sourceFieldId: 'Price' }],
    },
  ],
  calculatedFields: [{ name: 'Value', type: 'number', formula: '[Qty] * [Price]' }],
  metrics: [{ id: 'Sold', name: 'Sold', formula: 'sum([Qty])', isAdditive: true }],
});

test.each([
  ['Item', LINES, { formula: ['Value'], lookup: ['Price'] }],
  ['Units', LINES, { formula: ['Value'], metric: ['Sold'] }],
  ['Qty', LINES, {}],
  ['Day', LINES, { mainDate: ['Lines'] }],
  ['SKU', PRODUCTS, { key: ['Products'] }],
  ['Price', PRODUCTS, { otherLookup: ['Lines'] }],
])('the uses of %s are listed', (name, dataset, expectedUses) => {
  const uses = listFieldUses(dataset, findField(dataset.fields, name), [LINES, PRODUCTS]);
  expect(Object.fromEntries(uses.map(({ kind, names }) => [kind, names]))).toEqual(expectedUses);
});
