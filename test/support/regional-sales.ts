import { formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

export const REGIONS = ['North', 'South', 'East', 'West'];
export const SALES_TYPES = { day: 'date', region: 'text', amount: 'number', profit: 'number' };

/** Thirty weeks up to yesterday, with about 100 per region and day. `getFactor(date, region)` scales a row. */
export function createSalesRows(today, getFactor = () => 1) {
  const drawAmount = randomNormal.source(randomLcg(0.42))(100, 8);
  return range(parseIsoDate(today) - 210, parseIsoDate(today))
    .map(formatIsoDate)
    .flatMap((date) =>
      REGIONS.map((region) => {
        const amount = Math.round(drawAmount() * getFactor(date, region));
        return [date, region, amount, amount / 4];
      }),
    );
}

export function createSalesDataset(today, getFactor?) {
  const fields = Object.entries(SALES_TYPES).map(([name, type]) => ({ name, type }));
  return { name: 'Sales', fields, rows: createSalesRows(today, getFactor) };
}

/** The East sells a fifth as much from `firstDate` on. */
export function createEastFall(firstDate) {
  return (date, region) => (region === 'East' && date >= firstDate ? 0.2 : 1);
}
