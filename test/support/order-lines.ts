import { formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { range } from 'd3-array';

const DAYS = range(parseIsoDate('2025-01-01'), parseIsoDate('2025-07-15'));

/** Two orders a day, up to 14 July 2025: one of 100 in the North and one of 10 in the South. No field holds revenue. */
export const ORDER_LINES = {
  fieldTypes: {
    'Order ID': 'number',
    Date: 'date',
    Customer: 'text',
    Packaging: 'text',
    Area: 'text',
    Quantity: 'number',
    'Unit price': 'number',
    'Unit cost': 'number',
  },
  rows: DAYS.flatMap((day) =>
    [
      [0, 'North', 2, 20, 12],
      [0, 'North', 3, 20, 12],
      [1, 'South', 1, 10, 6],
    ].map(([order, ...line]) => [
      2 * day + order,
      formatIsoDate(day),
      `Customer ${(2 * day + order) % 90}`,
      day % 2 === 0 ? 'Box' : 'Bag',
      ...line,
    ]),
  ),
};
