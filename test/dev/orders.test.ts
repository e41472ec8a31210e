import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { greatest, mean, rollups, sum } from 'd3-array';
import { describe, expect, test } from 'vitest';

const orders = generateOrders({ rowCount: 50_000, lastDate: '2026-12-31' });

function selectOrders(from, to) {
  return orders.filter((order) => order['Order date'] >= from && order['Order date'] <= to);
}

describe('generateOrders', () => {
  test.each([0, 1, 2_000])('returns exactly %i rows', (rowCount) => {
    expect(generateOrders({ rowCount })).toHaveLength(rowCount);
  });

  test('has one property for each field', () => {
    expect(Object.keys(orders[0])).toEqual(ORDER_FIELDS.map((field) => field.name));
  });

  test('ends on lastDate', () => {
    expect(orders.at(-1)['Order date']).toBe('2026-12-31');
  });

  test('keeps the earlier rows when the history is extended', () => {
    const extended = generateOrders({ rowCount: 2_000, extendToDate: '2027-01-10' });
    expect(extended.slice(0, 2_000)).toEqual(generateOrders({ rowCount: 2_000 }));
    expect(extended.at(-1)['Order date']).toBe('2027-01-10');
  });

  test('gives other rows for another seed', () => {
    expect(generateOrders({ rowCount: 10, seed: 2 })).not.toEqual(generateOrders({ rowCount: 10 }));
  });

  test('has its best day in the campaign week', () => {
    const dailyTotals = rollups(
      orders,
      (rows) => sum(rows, (row) => row.Amount),
      (row) => row['Order date'],
    );
    const [bestDate] = greatest(dailyTotals, ([, total]) => total);
    expect(bestDate).toMatch(/^2026-11-2[3-9]$/);
  });

  test('has a declining East region', () => {
    const getEastShare = (rows) => mean(rows, (row) => Number(row.Region === 'East'));
    expect(getEastShare(selectOrders('2025-12-01', '2025-12-31'))).toBeGreaterThan(0.2);
    expect(getEastShare(selectOrders('2026-12-01', '2026-12-31'))).toBeLessThan(0.15);
  });
});
