import type { CallableInput } from '@core/api/callables';

import type { Session } from '../client/session';
import { PRODUCTS } from './products';

const CATALOG_FIELDS: CallableInput<'createDataset'>['fields'] = [
  { name: 'Product', type: 'text' },
  { name: 'Supplier', type: 'text' },
  { name: 'Price range', type: 'text' },
  { name: 'List price', type: 'number', format: { style: 'currency', currency: 'USD' } },
];

const SUPPLIERS = [
  'Bluestem Gear',
  'Flint Hills Supply',
  'Konza Works',
  'Meadowlark Mills',
  'Osage Outfitters',
];
const PRICE_RANGES = [
  { name: 'Entry', maxPrice: 40 },
  { name: 'Standard', maxPrice: 90 },
  { name: 'Premium', maxPrice: 180 },
  { name: 'Flagship', maxPrice: Infinity },
];

/** Slippers for children are no longer listed, so a few orders show how unmatched rows are reported. */
function generateCatalog() {
  return PRODUCTS.filter(({ name }) => !name.endsWith('slippers Junior')).map(({ name, price }) => ({
    Product: name,
    Supplier: SUPPLIERS[name.length % SUPPLIERS.length],
    'Price range': PRICE_RANGES.find(({ maxPrice }) => price < maxPrice)?.name,
    'List price': price,
  }));
}

/** Creates the dataset Products, and adds its fields to the orders in `ordersId`. */
export async function addProductLookup(owner: Session, workspaceId: string, ordersId: string): Promise<void> {
  const { datasetId } = await owner.call('createDataset', {
    workspaceId,
    name: 'Products',
    fields: CATALOG_FIELDS,
    rows: generateCatalog(),
  });
  await owner.call('saveField', {
    datasetId,
    name: 'Price range',
    valueOrder: PRICE_RANGES.map(({ name }) => name),
  });
  await owner.call('saveLookup', {
    datasetId: ordersId,
    field: 'Product',
    lookupDatasetId: datasetId,
    lookupField: 'Product',
    fields: ['Supplier', 'Price range', 'List price'],
  });
}
