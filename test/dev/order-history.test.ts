import { planOrderLoad } from '@dev/sample/order-history';
import { expect, test } from 'vitest';

const LOADED = { lastDate: '2026-06-01', extendToDate: '2026-06-03' };

test('a later run appends only the missing days', () => {
  const { mode, orders } = planOrderLoad('2026-06-05', LOADED);
  expect(mode).toBe('append');
  expect(new Set(orders.map((order) => order['Order date']))).toEqual(new Set(['2026-06-04', '2026-06-05']));
});

test('a history that would exceed the row limit is replaced by one that ends today', () => {
  const { mode, orders } = planOrderLoad('2026-12-01', LOADED);
  expect(mode).toBe('replace');
  expect(orders).toHaveLength(180_000);
  expect(orders.at(-1)['Order date']).toBe('2026-12-01');
});
