import type { Field } from '@core/datasets/fields';
import { cross } from 'd3-array';
import { randomLcg } from 'd3-random';

import { PRODUCTS } from './products';

/** Stock has no region and no date, so its widgets show how an inapplicable global filter is reported. */
export const STOCK_FIELDS: Field[] = [
  { name: 'Warehouse', type: 'text' },
  { name: 'Category', type: 'text' },
  { name: 'Product', type: 'text' },
  { name: 'Units', type: 'number' },
  { name: 'Stock value', type: 'number' },
];

const MEAN_UNITS_BY_WAREHOUSE = {
  Omaha: 640,
  Wichita: 480,
  Tulsa: 370,
  Fargo: 290,
  Lincoln: 210,
  Topeka: 120,
};

export function generateStock() {
  const random = randomLcg(1);
  const bestSellers = PRODUCTS.filter(({ popularity }) => popularity === 1);
  return cross(Object.entries(MEAN_UNITS_BY_WAREHOUSE), bestSellers, ([warehouse, meanUnits], product) => {
    const units = Math.round(meanUnits * (0.3 + 1.4 * random()));
    return {
      Warehouse: warehouse,
      Category: product.category,
      Product: product.name,
      Units: units,
      'Stock value': Math.round(units * product.price * (1 - product.margin)),
    };
  });
}
