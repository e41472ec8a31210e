import { cross } from 'd3-array';

export interface Product {
  name: string;
  category: string;
  price: number;
  margin: number;
  popularity: number;
}

const CATEGORIES: { category: string; margin: number; prices: Record<string, number> }[] = [
  {
    category: 'Outdoor',
    margin: 0.38,
    prices: { tent: 240, 'sleeping bag': 130, stove: 70, 'day pack': 85 },
  },
  { category: 'Footwear', margin: 0.44, prices: { boots: 160, runners: 120, sandals: 55, slippers: 40 } },
  { category: 'Clothing', margin: 0.52, prices: { jacket: 150, fleece: 70, trousers: 65, shirt: 35 } },
  { category: 'Cycling', margin: 0.31, prices: { helmet: 80, pannier: 95, pump: 30, saddle: 60 } },
  { category: 'Electronics', margin: 0.22, prices: { 'head lamp': 35, watch: 130, charger: 40 } },
  { category: 'Accessories', margin: 0.58, prices: { bottle: 22, gloves: 30, cap: 25, towel: 18 } },
];

const PRODUCT_LINES = [
  'Trail',
  'Summit',
  'Prairie',
  'Canyon',
  'Harbor',
  'Aspen',
  'Tundra',
  'Mesa',
  'Juniper',
  'Delta',
  'Ridge',
  'Willow',
];
const EDITIONS = [
  { suffix: '', priceFactor: 1 },
  { suffix: ' Lite', priceFactor: 0.8 },
  { suffix: ' Pro', priceFactor: 1.4 },
  { suffix: ' Junior', priceFactor: 0.6 },
];

/** About 1,100 products. Popularity follows Zipf's law, which gives a few best sellers and a long tail. */
export const PRODUCTS: Product[] = CATEGORIES.flatMap(({ category, margin, prices }) =>
  Object.entries<number>(prices).flatMap(([article, price]) =>
    cross(EDITIONS, PRODUCT_LINES).map(([{ suffix, priceFactor }, line], index) => ({
      name: `${line} ${article}${suffix}`,
      category,
      price: Math.round(price * priceFactor) - 0.05,
      margin,
      popularity: 1 / (index + 1),
    })),
  ),
);
