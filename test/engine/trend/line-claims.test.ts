import { mean, range } from 'd3-array';
import { randomLcg, randomLogNormal, randomPoisson } from 'd3-random';
import { describe, expect, it } from 'vitest';

import {
  createRows,
  isFirstOfMonth,
  isFriday,
  isWorkingDay,
  listDates,
  runLine,
  THIS_MONTH,
} from '../support/dated-rows';

const PAST_DATES = listDates('2026-07-01', '2027-01-08');

it('finds the turn of a rise until October that falls nine weeks running', () => {
  const rows = createRows(
    listDates('2026-01-05', '2027-01-03'),
    (_date, index) => 4_000 - 10 * Math.abs(index - 297),
  );
  expect(runLine(rows, { grain: 'week' }).trend).toMatchObject({
    direction: 'falling',
    unusual: [],
    stretch: { from: '2026-10-26', onset: { kind: 'turn', slopeBefore: expect.closeTo(490, -1) } },
  });
});

it.each([3, 4, 5])(
  'finds the turn of a rise that falls in its last %d weeks, and marks none',
  (weekCount) => {
    const dates = listDates('2026-05-01', '2027-01-01').filter(isFriday);
    const peakIndex = dates.length - 1 - weekCount;
    const rows = createRows(dates, (_date, index) => 6_000 - 100 * Math.abs(index - peakIndex));
    expect(runLine(rows).trend).toMatchObject({
      direction: 'falling',
      unusual: [],
      stretch: { slope: expect.closeTo(-100) },
    });
  },
);

describe('a rise until October, by month,', () => {
  const dates = listDates('2026-02-01', '2026-12-31');
  const peakIndex = dates.indexOf('2026-10-31');
  const getTrend = (getAmount) => runLine(createRows(dates, getAmount), { grain: 'month' }).trend;

  it.each([8, 15, 40])('is falling after two months of decline by %d a day', (decline) => {
    const getAmount = (_date, index) => 7_000 + (index - peakIndex) * (index < peakIndex ? 8 : -decline);
    expect(getTrend(getAmount)).toMatchObject({
      direction: 'falling',
      unusual: [],
      stretch: { onset: { kind: 'turn' } },
    });
  });

  it('does not turn for a low December alone', () => {
    expect(getTrend((date, index) => 1_000 + 10 * index - (date >= '2026-12-01' ? 2_000 : 0))).toMatchObject({
      direction: 'rising',
      unusual: ['2026-12-01'],
    });
  });

  it('is not falling if it levels off', () => {
    expect(getTrend((_date, index) => 1_000 + 10 * Math.min(index, peakIndex)).direction).not.toBe('falling');
  });
});

it('marks no day after a clean step eight days ago', () => {
  const rows = createRows(
    PAST_DATES,
    (date, index) => (date >= '2027-01-01' ? 600 : 1_000) + 30 * Math.sin(index ** 2),
  );
  expect(runLine(rows, { grain: 'day' }).trend).toMatchObject({
    unusual: [],
    stretch: { from: '2027-01-01' },
  });
});

it('does not mark February in a smooth fall', () => {
  const rows = createRows(listDates('2026-01-01', '2026-12-31'), (_date, index) => 2_000 - 2 * index);
  expect(runLine(rows, { grain: 'month' }).trend).toMatchObject({ direction: 'falling', unusual: [] });
});

it('judges a day of a short filter by the history before it', () => {
  const rows = createRows(PAST_DATES, (date) => (date === '2027-01-06' || !isWorkingDay(date) ? 300 : 1_000));
  expect(runLine(rows, {}, [THIS_MONTH]).trend.unusual).toEqual(['2027-01-06']);
});

describe('the trend line of a fall', () => {
  const dates = listDates('2025-09-01', '2026-12-01').filter(isFirstOfMonth);
  const amounts = [150, 128, 131, 108, 104, 86, 84, 62, 61, 42, 39, 22, 19, 4, 3, 1];
  const getLastFitted = (offset) =>
    runLine(createRows(dates, (_date, index) => amounts[index] + offset)).trend.fitted.at(-1);

  it('stops at zero if no value is negative', () => {
    expect(getLastFitted(0)).toBe(0);
  });

  it('goes below zero with the values', () => {
    expect(getLastFitted(-50)).toBeLessThan(0);
  });
});

describe('a day among skewed rows', () => {
  const SPIKE_DATE = '2026-12-15';

  function getMarkedShare({ rowRate, countFactor = 1, amountFactor = 1 }) {
    return mean(range(1, 21), (seed) => {
      const source = randomLcg((seed * Math.SQRT2) % 1);
      const drawAmount = randomLogNormal.source(source)(4, 1);
      const rows = listDates('2026-11-01', '2027-01-08').flatMap((date) => {
        const isSpike = date === SPIKE_DATE;
        const rowCount = isSpike ? rowRate * countFactor : randomPoisson.source(source)(rowRate)();
        return range(rowCount).map(() => [date, Math.round(drawAmount() * (isSpike ? amountFactor : 1))]);
      });
      return Number(runLine(rows, { grain: 'day' }).trend.unusual.includes(SPIKE_DATE));
    });
  }

  it.each([
    ['six times as many rows', { rowRate: 8, countFactor: 6 }],
    ['rows four times as large', { rowRate: 25, amountFactor: 4 }],
    ['15 rows where most days have none', { rowRate: 0.25, countFactor: 60 }],
  ])('is marked if it has %s', (_description, spike) => {
    expect(getMarkedShare(spike)).toBeGreaterThanOrEqual(0.9);
  });
});
