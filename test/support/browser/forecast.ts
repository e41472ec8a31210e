import { formatIsoDate, MS_PER_DAY } from '@core/time/calendar';
import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

const DAY_COUNT = 1_100;

/** Three years of daily rows until yesterday. `Amount` has a season and grows; `Adjustments` is pure noise. */
export function createSeasonalSales() {
  const random = randomLcg(1);
  const today = Math.floor(Date.now() / MS_PER_DAY);
  return {
    fields: [
      { name: 'Day', type: 'date' },
      { name: 'Amount', type: 'number' },
      { name: 'Adjustments', type: 'number' },
    ],
    rows: range(DAY_COUNT).map((index) => ({
      Day: formatIsoDate(today - DAY_COUNT + index),
      Amount: Math.round((5_000 + 2 * index) * (1 + 0.25 * Math.sin(index / 58.13)) * (0.5 + random())),
      Adjustments: Math.round(200 * random() - 100),
    })),
  };
}

/** Ten days ago until twenty days ahead, which is unfinished on any date. */
export function createRunningFilter() {
  const today = Math.floor(Date.now() / MS_PER_DAY);
  return { field: 'Day', op: 'between', values: [today - 10, today + 20].map(formatIsoDate) };
}
