import { explainPeriods } from '@server/engine/change/explain-periods';
import { listCandidateFields } from '@server/engine/change/explanatory-fields';
import { createScanCache } from '@server/engine/memoize';
import { compileMetric } from '@server/engine/metrics/compile-metric';
import { selectRows } from '@server/engine/selection';
import { runSteps } from '@server/engine/steps';
import { cross, range, sum } from 'd3-array';
import { randomLcg, randomLogNormal } from 'd3-random';
import { describe, expect, it } from 'vitest';

import { isFirstOfMonth, isWorkingDay, listDates, TODAY } from '../support/dated-rows';
import { createScope, createTable } from '../support/run-widget';

const FIELD_TYPES = {
  day: 'date',
  region: 'text',
  rep: 'text',
  channel: 'text',
  store: 'number',
  amount: 'number',
};
const REGIONS = ['East', 'North', 'South', 'West'];
const WEEKS = {
  previous: { from: '2026-12-21', to: '2026-12-27' },
  current: { from: '2026-12-28', to: '2027-01-03' },
};
const MONTHS = {
  previous: { from: '2026-11-01', to: '2026-11-30' },
  current: { from: '2026-12-01', to: '2026-12-31' },
};
const SEEDS = range(1, 41).map((seed) => (seed * Math.SQRT2) % 1);

function explainRows(rows, ranges = WEEKS, { formula = 'sum([amount])', cutsAlike = false } = {}) {
  const table = createTable(
    FIELD_TYPES,
    rows.map((row) => Object.keys(FIELD_TYPES).map((name) => row[name])),
  );
  const scope = createScope(table, { today: TODAY });
  const metric = compileMetric(formula, scope);
  return runSteps(
    explainPeriods({
      table,
      metric,
      calendar: scope.calendar,
      dateColumn: table.columns.get('day'),
      selection: selectRows(table, [], createScanCache()),
      ranges,
      cutsAlike,
      fields: listCandidateFields(table.fields, metric),
    }),
  );
}

/** 24 rows a day with random groups. `getFactor` scales the amounts of the current week. */
function createOrders(getFactor, { seed = SEEDS[0], from = '2026-10-05' } = {}) {
  const random = randomLcg(seed);
  const drawIndex = (count) => Math.floor(count * random());
  return cross(listDates(from, WEEKS.current.to), range(24), (day) => {
    const row = {
      day,
      region: REGIONS[drawIndex(4)],
      rep: `Rep ${drawIndex(12)}`,
      channel: ['Online', 'Shop', 'Phone'][drawIndex(3)],
      store: 101 + drawIndex(5),
    };
    return {
      ...row,
      amount: Math.round((50 + 100 * random()) * (day >= WEEKS.current.from ? getFactor(row) : 1)),
    };
  });
}

it.each([
  ['13 weeks', '2026-10-05'],
  ['only the two weeks', WEEKS.previous.from],
])('blames East, and never a rep, for a 60%% drop in East with %s of data', (_description, from) => {
  const causes = SEEDS.map(
    (seed) => explainRows(createOrders(({ region }) => (region === 'East' ? 0.4 : 1), { seed, from })).cause,
  );
  expect(causes).toEqual(SEEDS.map(() => ({ field: 'region', label: 'East' })));
});

it.each(['sum([amount])', 'avg([amount])', 'median([amount])'])(
  'takes a number code as the cause of a change in %s',
  (formula) => {
    const rows = createOrders(({ store }) => (store === 102 ? 0.3 : 1));
    expect(explainRows(rows, WEEKS, { formula }).cause).toEqual({ field: 'store', label: '102' });
  },
);

it.each(['sum([amount])', 'count()', 'avg([amount])', 'max([amount])', 'distinct([rep])'])(
  'rarely finds a cause of a change in %s in flat data',
  (formula) => {
    const results = SEEDS.slice(0, 20).map((seed) =>
      explainRows(
        createOrders(() => 1, { seed, from: '2026-11-09' }),
        WEEKS,
        { formula },
      ),
    );
    expect(results.filter(({ cause }) => cause !== null).length).toBeLessThanOrEqual(2);
  },
);

it('rarely blames a group for the largest of skewed rows', () => {
  const causes = SEEDS.slice(0, 20).map((seed) => {
    const drawAmount = randomLogNormal.source(randomLcg(1 - seed))(4, 1);
    const rows = createOrders(() => 1, { seed, from: '2026-11-09' }).map((row) => ({
      ...row,
      amount: Math.round(drawAmount()),
    }));
    return explainRows(rows, WEEKS, { formula: 'max([amount])' }).cause;
  });
  expect(causes.filter(Boolean).length).toBeLessThanOrEqual(1);
});

it('rarely blames a group whose rows happened to fall on stronger weekdays', () => {
  const causes = SEEDS.slice(0, 10).map((seed) => {
    const rows = createOrders(() => 1, { seed, from: WEEKS.previous.from });
    return explainRows(rows.map((row) => ({ ...row, amount: isWorkingDay(row.day) ? 100 : 40 }))).cause;
  });
  expect(causes.filter(Boolean).length).toBeLessThanOrEqual(1);
});

it('calls it broad when all rows of a sum of mixed signs fall by the same amount', () => {
  const rows = createOrders(() => 1).map((row) => ({
    ...row,
    amount: row.amount - (row.day >= WEEKS.current.from ? 130 : 100),
  }));
  expect(explainRows(rows)).toMatchObject({ verdict: 'broad', cause: null });
});

it('does not compare with a month that lacks ten days of rows', () => {
  const dates = listDates('2025-06-01', '2027-01-08').filter((day) => !day.startsWith('2026-11-1'));
  const rows = dates.map((day) => ({ day, amount: 1_000 }));
  expect(explainRows(rows, MONTHS)).toMatchObject({ verdict: 'incomparable', change: null });
});

it('does not take a gap in earlier weeks for the usual movement', () => {
  const rows = createOrders(() => 0.7).filter(({ day }) => day < '2026-11-10' || day > '2026-11-21');
  expect(explainRows(rows).verdict).toBe('broad');
});

it('calls it usual that February has fewer rows than January', () => {
  const ranges = {
    previous: { from: '2026-01-01', to: '2026-01-31' },
    current: { from: '2026-02-01', to: '2026-02-28' },
  };
  expect(
    explainRows(
      createOrders(() => 1, { from: '2025-07-01' }),
      ranges,
    ).verdict,
  ).toBe('usual');
});

it('does not blame a group that grows as it always has', () => {
  const random = randomLcg(SEEDS[0]);
  const rows = cross(listDates('2026-01-01', '2026-12-01').filter(isFirstOfMonth), REGIONS, (day, region) => {
    const growth = region === 'West' ? 40 * Number(day.slice(5, 7)) : 0;
    return { day, region, amount: Math.round(1_000 + 20 * random()) + growth };
  });
  expect(explainRows(rows, MONTHS).cause).toBeNull();
});

it('calls a change in flat data usual', () => {
  expect(explainRows(createOrders(() => 1))).toMatchObject({ verdict: 'usual', cause: null });
});

it.each([0.6, 2])('calls it broad when all rows change by a factor of %d', (factor) => {
  expect(explainRows(createOrders(() => factor))).toMatchObject({ verdict: 'broad', cause: null });
});

describe('a pair', () => {
  it('is named when it explains much more than either part', () => {
    const { cause, pair } = explainRows(
      createOrders(({ region, channel }) => (region === 'East' && channel === 'Online' ? 4 : 1)),
    );
    expect([cause.label, pair.label].sort()).toEqual(['East', 'Online']);
  });

  it('is not named when the whole group moved', () => {
    expect(explainRows(createOrders(({ region }) => (region === 'East' ? 3 : 1)))).not.toHaveProperty('pair');
  });
});

it('blames a steady group rather than one that always swings further', () => {
  const random = randomLcg(SEEDS[0]);
  const rows = cross(listDates('2026-01-01', '2026-12-01').filter(isFirstOfMonth), REGIONS, (day, region) => {
    const swing = region === 'West' ? (Number(day.slice(5, 7)) % 2) * 300 : 0;
    const drop = region === 'East' && day === '2026-12-01' ? 290 : 0;
    return { day, region, amount: Math.round(1_000 + 20 * random()) + swing - drop };
  });
  expect(explainRows(rows, MONTHS).breakdowns[0].contributors[0].label).toBe('East');
});

it('lists first a group with unusually large rows, although its unchanged sum is no cause', () => {
  const orders = createOrders(() => 1);
  const isRepOrder = ({ rep, day }, { from, to }) => rep === 'Rep 3' && from <= day && day <= to;
  const previousSum = sum(orders, (row) => (isRepOrder(row, WEEKS.previous) ? row.amount : 0));
  const largeOrders = orders
    .filter((row) => isRepOrder(row, WEEKS.current))
    .slice(0, 5)
    .map((row) => ({ ...row, amount: previousSum / 5 }));
  const result = explainRows([...orders.filter((row) => !isRepOrder(row, WEEKS.current)), ...largeOrders]);
  expect([result.cause, result.breakdowns[0].contributors[0].label]).toEqual([null, 'Rep 3']);
});

it('does not compare seven days with the two that start the data', () => {
  const result = explainRows(createOrders(() => 1, { from: '2026-12-26' }));
  expect(result).toMatchObject({ verdict: 'incomparable', change: null, cause: null, breakdowns: [] });
});

describe('rows until 30 March', () => {
  const rows = listDates('2026-01-01', '2026-03-30').map((day) => ({ day, amount: 1_000 }));
  const previous = { from: '2026-02-01', to: '2026-02-28' };

  it.each([
    ['2026-03-31', false],
    ['2026-03-30', true],
  ])('are cut to 28 days for a range until %s with cutsAlike %s', (to, cutsAlike) => {
    const result = explainRows(rows, { previous, current: { from: '2026-03-01', to } }, { cutsAlike });
    expect(result).toMatchObject({ change: 0, current: { to: '2026-03-28' } });
  });
});
