import type { Field } from '@core/datasets/fields';
import type { IsoDate } from '@core/time/calendar';
import type { IsoDateTime } from '@core/time/date-time';
import { randomLcg } from 'd3-random';

import type { Session, WidgetInput } from '../client/session';
import { generateEvents, type WeeklyRhythm } from './event-times';
import { PRODUCTS } from './products';

const DOLLARS = { style: 'currency', currency: 'USD', decimals: 0 } as const;
const CART_FIELDS: Field[] = [
  { name: 'Started at', type: 'datetime' },
  { name: 'Customer', type: 'text' },
  { name: 'Stage', type: 'text' },
  { name: 'Category', type: 'text' },
  { name: 'Product', type: 'text' },
  { name: 'Discount', type: 'number', format: { style: 'percent' } },
  { name: 'Amount', type: 'number', format: DOLLARS },
  { name: 'Profit', type: 'number', format: DOLLARS },
];
const CALCULATED_FIELDS = {
  Weekday: 'weekdayname([Started at])',
  Hour: 'hour([Started at])',
  'First date': 'date(first([Started at], [Customer]))',
};

const RHYTHM: WeeklyRhythm = {
  dayCount: 420,
  firstHour: 8,
  eventsPerHour: [0.4, 0.7, 1.1, 1.8, 2.3, 1.8, 1.2, 1.2, 1.7, 2.8, 3.8, 2.7, 1.6, 0.8],
  weekdayFactors: [0.85, 0.8, 0.85, 1, 1.5, 1.2, 0.6],
};
/** The furthest that a cart got, and the share of carts that get at least so far. */
const STAGE_SHARES = { Cart: 1, Address: 0.82, Payment: 0.53, Ordered: 0.46 };
const SHOP_PRODUCTS = PRODUCTS.filter((_product, index) => index % 37 === 0);
const NEW_CUSTOMER_SHARE = 0.3;
const BASE_MARGIN = 0.42;
/** It is sold far below its cost, which makes it the scatter's outlier. */
const CLEARANCE = { productIndex: 11, marginLoss: 0.48 };

const ORDERED_ONLY: Partial<WidgetInput> = {
  localFilters: [{ field: 'Stage', type: 'text', op: 'in', values: ['Ordered'] }],
};
const WINDOW = { unit: 'month', count: 13 } as const;

const WIDGETS: WidgetInput[] = [
  {
    ...ORDERED_ONLY,
    type: 'heatmap',
    title: 'Orders by hour',
    dimension: 'Weekday',
    options: { columnDimension: { field: 'Hour' } },
  },
  {
    type: 'funnel',
    title: 'Checkout',
    dimension: 'Stage',
    options: {
      measures: [{ measure: { field: null, aggregation: 'count' } }],
      stages: Object.keys(STAGE_SHARES),
      isCumulative: true,
    },
  },
  {
    type: 'retention',
    title: 'Returning customers',
    dimension: 'Started at',
    options: { customerField: 'Customer', cohortField: 'First date', window: WINDOW },
  },
  {
    ...ORDERED_ONLY,
    type: 'scatter',
    title: 'Discount and margin',
    dimension: 'Product',
    options: {
      measures: [{ measure: { metric: 'Margin' } }, { measure: { field: 'Discount', aggregation: 'avg' } }],
    },
  },
  {
    ...ORDERED_ONLY,
    type: 'bar',
    title: 'Best sellers by month',
    dimension: 'Started at',
    measure: 'Amount',
    aggregation: 'sum',
    options: { splitBy: 'Product', seriesCount: 9, grain: 'month', window: WINDOW },
  },
];

/** The carts of the sixty weeks before `today`, as rows in the order of `CART_FIELDS`. */
function generateCarts(today: IsoDate) {
  const random = randomLcg(11);
  let customerCount = 1;

  function createCart(time: IsoDateTime) {
    // Recent customers are the likeliest to return.
    const customer =
      random() < NEW_CUSTOMER_SHARE ? ++customerCount : Math.ceil(customerCount * (1 - random() ** 2.5));
    const productIndex = Math.floor(random() ** 1.7 * SHOP_PRODUCTS.length);
    const { name, category, price, margin } = SHOP_PRODUCTS[productIndex]!;
    const discount = Math.round(2 * ((productIndex * 7) % 15) * (0.5 + random())) / 100;
    const netMargin =
      (margin + BASE_MARGIN) / 2 -
      discount -
      (productIndex === CLEARANCE.productIndex ? CLEARANCE.marginLoss : 0);
    const progress = random();
    return [
      time,
      `C-${10_000 + customer}`,
      Object.entries(STAGE_SHARES).findLast(([, share]) => progress < share)![0],
      category,
      name,
      discount,
      Math.round(price * (1 - discount)),
      Math.round(price * netMargin),
    ];
  }

  return generateEvents(RHYTHM, today, random, createCart);
}

export async function publishWebShop(owner: Session, workspaceId: string, today: IsoDate) {
  const title = 'Web shop';
  const { datasetId } = await owner.call('createDataset', {
    workspaceId,
    name: title,
    fields: CART_FIELDS,
    rows: generateCarts(today),
  });
  for (const [name, formula] of Object.entries(CALCULATED_FIELDS))
    await owner.call('saveCalculatedField', { datasetId, name, formula });
  await owner.call('saveMetric', {
    datasetId,
    name: 'Margin',
    formula: 'sum([Profit]) / sum([Amount])',
    format: { style: 'percent' },
  });
  const widgets = WIDGETS.map((widget) => ({ ...widget, datasetId }));
  return owner.call('saveDashboard', { workspaceId, title, widgets, state: 'published' });
}
