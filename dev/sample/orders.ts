import type { Field } from '@core/datasets/fields';
import {
  type EpochDay,
  formatIsoDate,
  getPeriodStart,
  ISO_CALENDAR,
  type IsoDate,
  parseIsoDate,
} from '@core/time/calendar';
import { bisectRight, cumsum, range, sum } from 'd3-array';
import { randomLcg } from 'd3-random';

import { type Product, PRODUCTS } from './products';

export const ORDER_FIELDS: Field[] = [
  { name: 'Order date', type: 'date' },
  { name: 'Region', type: 'text' },
  { name: 'Channel', type: 'text' },
  { name: 'Category', type: 'text' },
  { name: 'Product', type: 'text' },
  { name: 'Segment', type: 'text' },
  { name: 'Carrier', type: 'text' },
  { name: 'Amount', type: 'number' },
  { name: 'Profit', type: 'number' },
  { name: 'Quantity', type: 'number' },
  { name: 'Delivery days', type: 'number' },
  { name: 'On time', type: 'number' },
];

export type Order = ReturnType<typeof createOrder>;

interface OrderOptions {
  /** The number of orders in the two years that end on `lastDate`. */
  rowCount: number;
  lastDate?: IsoDate;
  /** Continues the same history past `lastDate`, with orders in addition to `rowCount`. */
  extendToDate?: IsoDate;
  seed?: number;
}

type Random = () => number;

const DAYS_PER_YEAR = 365;
const HISTORY_DAYS = 2 * DAYS_PER_YEAR;
const YEARLY_GROWTH = 1.35;
/** Monday first. */
const WEEKDAY_FACTORS = [1.02, 0.98, 0.97, 1, 1.08, 1.05, 0.9];
const CAMPAIGN_DAYS_AGO = 35;
const CAMPAIGN_FACTOR = 1.3;
const CARRIER_DELAY_DAYS_AGO = 45;
const REGION_DECLINE_DAYS_AGO = 240;
const PROMISED_DELIVERY_DAYS = 5;

function createWeightedPicker<Value>(entries: [Value, number][]): (random: Random) => Value {
  const thresholds = cumsum(entries, ([, weight]) => weight);
  const totalWeight = sum(entries, ([, weight]) => weight);
  return (random) => {
    const entry = entries[bisectRight(thresholds, random() * totalWeight)];
    if (!entry) throw new RangeError('entries must hold a positive weight');
    return entry[0];
  };
}

function createProductPicker(products: Product[]) {
  return createWeightedPicker(products.map((product) => [product, product.popularity]));
}

const pickProduct = createProductPicker(PRODUCTS);
const pickCampaignProduct = createProductPicker(PRODUCTS.filter(({ category }) => category === 'Outdoor'));
const pickStableRegion = createWeightedPicker([
  ['North', 42],
  ['West', 33],
  ['South', 25],
]);
const pickChannel = createWeightedPicker([
  ['Online', 55],
  ['Store', 35],
  ['Partner', 10],
]);
const pickSegment = createWeightedPicker([
  ['Consumer', 62],
  ['Business', 22],
  ['Club', 13],
  [null, 3],
]);
const pickCarrier = createWeightedPicker([
  ['Swiftline', 45],
  ['Parcelway', 35],
  ['Bluebird', 20],
]);
const pickQuantity = createWeightedPicker([
  [1, 55],
  [2, 25],
  [3, 11],
  [4, 6],
  [6, 3],
]);
const pickDiscount = createWeightedPicker([
  [0, 60],
  [0.05, 15],
  [0.1, 15],
  [0.25, 10],
]);
const pickDeliveryDays = createWeightedPicker([
  [1, 10],
  [2, 30],
  [3, 30],
  [4, 17],
  [5, 8],
  [6, 3],
  [8, 2],
]);

/** One calendar week of extra online Outdoor orders: a spike whose cause can be found. */
function isCampaignDay(day: EpochDay, lastDay: EpochDay): boolean {
  return (
    getPeriodStart(day, 'week', ISO_CALENDAR) ===
    getPeriodStart(lastDay - CAMPAIGN_DAYS_AGO, 'week', ISO_CALENDAR)
  );
}

function getDemand(day: EpochDay, lastDay: EpochDay): number {
  const growth = YEARLY_GROWTH ** ((day - lastDay) / DAYS_PER_YEAR);
  // Two peaks a year, in late June and late December.
  const season = 1 + 0.08 * Math.cos((4 * Math.PI * (day + 7)) / 365.25);
  const weekday = WEEKDAY_FACTORS[day - getPeriodStart(day, 'week', ISO_CALENDAR)] ?? 1;
  return growth * season * weekday * (isCampaignDay(day, lastDay) ? CAMPAIGN_FACTOR : 1);
}

/** East holds a quarter of the orders until its decline starts, and a tenth on the last day. */
function getEastShare(daysAgo: number): number {
  return 0.1 + 0.15 * Math.min(1, Math.max(0, daysAgo / REGION_DECLINE_DAYS_AGO));
}

function roundToCents(amount: number): number {
  return Math.round(amount * 100) / 100;
}

function createOrder(day: EpochDay, lastDay: EpochDay, random: Random) {
  const daysAgo = lastDay - day;
  const isCampaignOrder = isCampaignDay(day, lastDay) && random() > 1 / CAMPAIGN_FACTOR;
  const product = isCampaignOrder ? pickCampaignProduct(random) : pickProduct(random);
  const channel = isCampaignOrder ? 'Online' : pickChannel(random);
  const quantity = pickQuantity(random);
  const discount = pickDiscount(random);
  const carrier = channel === 'Store' ? null : pickCarrier(random);
  const delayDays = carrier === 'Parcelway' && daysAgo < CARRIER_DELAY_DAYS_AGO ? 2 : 0;
  const deliveryDays = carrier === null ? null : pickDeliveryDays(random) + delayDays;
  return {
    'Order date': formatIsoDate(day),
    Region: random() < getEastShare(daysAgo) ? 'East' : pickStableRegion(random),
    Channel: channel,
    Category: product.category,
    Product: product.name,
    Segment: pickSegment(random),
    Carrier: carrier,
    Amount: roundToCents(product.price * quantity * (1 - discount)),
    Profit: roundToCents(product.price * quantity * (product.margin - discount)),
    Quantity: quantity,
    'Delivery days': deliveryDays,
    'On time': deliveryDays === null ? null : Number(deliveryDays <= PROMISED_DELIVERY_DAYS),
  };
}

/** A retailer's orders in date order. Equal options give equal rows. */
export function generateOrders({
  rowCount,
  lastDate = '2026-12-31',
  extendToDate = lastDate,
  seed = 1,
}: OrderOptions): Order[] {
  const random = randomLcg(seed);
  const lastDay = parseIsoDate(lastDate);
  const firstDay = lastDay - HISTORY_DAYS + 1;
  const totalDemand = sum(range(firstDay, lastDay + 1), (day) => getDemand(day, lastDay));
  const orders: Order[] = [];
  let cumulativeDemand = 0;
  for (const day of range(firstDay, parseIsoDate(extendToDate) + 1)) {
    cumulativeDemand += getDemand(day, lastDay);
    const cumulativeCount = Math.round((rowCount * cumulativeDemand) / totalDemand);
    while (orders.length < cumulativeCount) orders.push(createOrder(day, lastDay, random));
  }
  return orders;
}
