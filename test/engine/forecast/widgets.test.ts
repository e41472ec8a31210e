import { randomLcg, randomNormal } from 'd3-random';
import { describe, expect, it } from 'vitest';

import {
  createRows,
  isFirstOfMonth,
  isFriday,
  isWorkingDay,
  LAST_MONTH,
  listDates,
  runDatedWidget,
  runKpi,
  runLine,
  THIS_MONTH,
  TODAY,
} from '../support/dated-rows';
import {
  createTable,
  createWidgetQuery,
  filterBetween,
  filterIn,
  filterRelative,
  runQuery,
} from '../support/run-widget';

const DATES = listDates('2025-07-01', '2027-01-08');
const DAILY_ROWS = createRows(DATES, 100);
const BY_MONTH = { grain: 'month', forecastPeriods: 2 };

function listForecast(rows, options, filters = []) {
  return runLine(rows, options, filters).forecast.map(({ label, value }) => [label, Math.round(value)]);
}

describe('a line', () => {
  it('has no forecast without the option', () => {
    expect(runLine(DAILY_ROWS)).not.toHaveProperty('forecast');
  });

  it('is forecast from its unfinished period on, by the length of each month', () => {
    expect(listForecast(DAILY_ROWS, BY_MONTH)).toEqual([
      ['2027-01-01', 3_100],
      ['2027-02-01', 2_800],
    ]);
  });

  it('takes nothing from the rows of today or later', () => {
    const rows = [...DAILY_ROWS, [TODAY, 90_000], ['2027-02-15', 90_000]];

    expect(runLine(rows, BY_MONTH).forecast).toEqual(runLine(DAILY_ROWS, BY_MONTH).forecast);
  });

  it('is forecast on expected days only, with their weekday pattern', () => {
    const rows = createRows(DATES.filter(isWorkingDay), (date) => (isFriday(date) ? 300 : 100));

    expect(listForecast(rows, { grain: 'day', forecastPeriods: 6 }).slice(3)).toEqual([
      ['2027-01-14', 100],
      ['2027-01-15', 300],
      ['2027-01-18', 100],
    ]);
  });

  it('knows the season from before its date filter', () => {
    const dates = listDates('2023-01-01', '2026-12-01').filter(isFirstOfMonth);
    const rows = createRows(dates, (date) => (date.endsWith('02-01') ? 500 : 100));

    const forecast = listForecast(rows, BY_MONTH, [filterBetween('day', '2026-10-01', '2026-12-31')]);
    expect(forecast).toEqual([
      ['2027-01-01', 100],
      ['2027-02-01', 500],
    ]);
  });

  it('continues a running total', () => {
    const forecast = listForecast(DAILY_ROWS, { ...BY_MONTH, transform: 'running-total' }, [
      filterBetween('day', '2026-12-01', '2027-03-31'),
    ]);

    expect(forecast).toEqual([
      ['2027-01-01', 6_200],
      ['2027-02-01', 9_000],
    ]);
  });

  it('keeps a rate at 100% or below', () => {
    const rows = createRows(DATES, (_date, index) => (index + 1) / DATES.length);
    const { forecast } = runDatedWidget(rows, {
      type: 'line',
      dimension: 'day',
      aggregation: 'avg',
      options: BY_MONTH,
    });

    expect(forecast[1]).toMatchObject({ value: 1, upper: 1 });
  });

  const drawNoise = randomNormal.source(randomLcg(0.5))(0, 100);
  const longStoppedRows = listDates('2010-01-01', '2026-12-01')
    .filter(isFirstOfMonth)
    .map((date) => [date, 100, date < '2015-01-01' ? 'East' : 'West']);
  const regionRows = DATES.map((date) => [date, 100, date < '2026-11-01' ? 'East' : 'West']);
  it.each([
    ['short', DAILY_ROWS.slice(-150), {}, []],
    ['erratic', createRows(DATES, () => drawNoise()), {}, []],
    ['past', DAILY_ROWS, {}, [filterBetween('day', '2025-07-01', '2026-10-31')]],
    ['stopped', regionRows, {}, [filterIn('region', 'East')]],
    ['stopped', longStoppedRows, {}, [filterIn('region', 'East')]],
    ['unsupported', DAILY_ROWS, { transform: 'share-of-total' }, []],
  ])('is refused as %s', (refusal, rows, options, filters) => {
    expect(runLine(rows, { ...BY_MONTH, ...options }, filters)).toMatchObject({
      forecast: [],
      forecastNotes: { refusal },
    });
  });
});

describe('a KPI', () => {
  const THIS_QUARTER = filterRelative('day', { unit: 'quarter', count: 1, end: 'current-period' });
  const MONTH_TO_DATE = filterRelative('day', { unit: 'month', count: 1, end: 'today' });

  function forecastKpi(rows, filter) {
    return runDatedWidget(rows, { type: 'kpi' }, [filter], { includesForecast: true }).forecastNotes;
  }

  function createNoisyRows() {
    const getAmount = randomNormal.source(randomLcg(3))(100, 20);
    return createRows(DATES, () => Math.round(getAmount()));
  }

  it('of whole numbers heads for a whole number', () => {
    const { total } = forecastKpi(createNoisyRows(), THIS_MONTH);

    expect(Object.values(total).map(Number.isInteger)).toEqual([true, true, true]);
  });

  it('states its past error as a share of the whole period', () => {
    const rows = createNoisyRows();
    const [january, sinceJuly] = [THIS_MONTH, filterBetween('day', '2026-07-01', '2027-01-31')].map(
      (filter) => forecastKpi(rows, filter),
    );

    expect(sinceJuly.pastError / january.pastError).toBeCloseTo(january.total.value / sinceJuly.total.value);
  });

  it.each([
    ['daily rows and an unfinished today', [...DAILY_ROWS, [TODAY, 20]], THIS_MONTH, 3_100],
    ['working days', createRows(DATES.filter(isWorkingDay), 100), THIS_MONTH, 2_100],
    ['Fridays', createRows(DATES.filter(isFriday), 100), THIS_MONTH, 500],
    ['rows on the 1st', createRows(DATES.filter(isFirstOfMonth), 100), THIS_QUARTER, 300],
    ['a late load', DAILY_ROWS.slice(0, -4), THIS_MONTH, 3_100],
    ['a month to date', DAILY_ROWS, MONTH_TO_DATE, 3_100],
  ])('heads for its whole period with %s', (_description, rows, filter, expected) => {
    expect(forecastKpi(rows, filter).total.value).toBeCloseTo(expected);
  });

  it('never heads for less than it shows', () => {
    expect(forecastKpi([...DAILY_ROWS, [TODAY, 9_000]], THIS_MONTH).total.lower).toBe(9_800);
  });

  function forecastAggregation(aggregation, rows, filter = THIS_MONTH) {
    return runDatedWidget(rows, { type: 'kpi', aggregation }, [filter], { includesForecast: true })
      .forecastNotes;
  }
  const getDayOfMonth = (date) => Number(date.slice(8));

  it('expects a distinct count to grow as it did in earlier months', () => {
    const rows = createRows(DATES, (date) => Math.min(getDayOfMonth(date), 20));

    expect(forecastAggregation('distinct', rows).total).toEqual({ value: 20, lower: 20, upper: 20 });
  });

  it('expects a median to recover from the low start that every month has', () => {
    const rows = createRows(DATES, (date) => (getDayOfMonth(date) < 10 ? 40 : 100));

    expect(forecastAggregation('median', rows).total.value).toBe(100);
  });

  it('expects an average to keep its level if earlier months kept theirs', () => {
    const rows = createRows(DATES, (date) => 100 + 7 * Number(date.slice(5, 7)));

    expect(forecastAggregation('avg', [...rows, [TODAY, 9_000]]).total.value).toBeCloseTo(107);
  });

  it.each([
    ['a maximum', 'max', DAILY_ROWS],
    ['an average with five earlier months', 'avg', DAILY_ROWS.slice(-170)],
    ['an average until 9999', 'avg', DAILY_ROWS, filterBetween('day', '2027-01-01', '9999-12-31')],
  ])('has none for %s', (_description, aggregation, rows, filter = THIS_MONTH) => {
    expect(forecastAggregation(aggregation, rows, filter)).toBeUndefined();
  });

  it.each([
    [['day'], true],
    [[], undefined],
  ])('with the open fields %j announces the forecast of an average: %s', (openFields, expected) => {
    const table = createTable({ day: 'date', amount: 'number' }, Array(6).fill(DAILY_ROWS).flat());
    const query = createWidgetQuery({
      type: 'kpi',
      measure: 'amount',
      aggregation: 'avg',
      localFilters: [THIS_MONTH],
    });

    expect(runQuery(table, { ...query, openFields }, { today: TODAY }).omitsForecast).toBe(expected);
  });

  it('is refused for a period far longer than its history', () => {
    expect(forecastKpi(DAILY_ROWS, filterBetween('day', '2027-01-01', '9999-12-31'))).toEqual({
      refusal: 'short',
    });
  });

  it('only says that it has a forecast unless that is asked for', () => {
    const result = runKpi(DAILY_ROWS, [THIS_MONTH]);

    expect([result.omitsForecast, result.forecastNotes]).toEqual([true, undefined]);
  });

  it.each([[[]], [[LAST_MONTH]]])('has none under the filters %j', (filters) => {
    expect(runKpi(DAILY_ROWS, filters)).not.toHaveProperty('omitsForecast');
  });

  it('has none under a rolling range', () => {
    const filter = filterRelative('day', { unit: 'day', count: 30, end: 'today' });

    expect(runKpi(DAILY_ROWS, [filter])).not.toHaveProperty('omitsForecast');
  });
});

describe('a closure from January 21 to the end of February', () => {
  function createRowsClosedIn(years) {
    const isClosed = (date) => years.some((year) => `${year}-01-21` <= date && date < `${year}-03-01`);
    return createRows(
      listDates('2024-03-01', '2027-01-08').filter((date) => !isClosed(date)),
      100,
    );
  }

  it('is expected again after two years in a row', () => {
    expect(listForecast(createRowsClosedIn([2025, 2026]), { ...BY_MONTH, forecastPeriods: 3 })).toEqual([
      ['2027-01-01', 2_000],
      ['2027-02-01', 0],
      ['2027-03-01', 3_100],
    ]);
  });

  it('is not expected again after one year', () => {
    expect(listForecast(createRowsClosedIn([2026]), BY_MONTH)).toEqual([
      ['2027-01-01', 3_100],
      ['2027-02-01', 2_800],
    ]);
  });

  it('ends the running month of a KPI', () => {
    const { forecastNotes } = runDatedWidget(
      createRowsClosedIn([2025, 2026]),
      { type: 'kpi' },
      [THIS_MONTH],
      {
        includesForecast: true,
      },
    );

    expect(forecastNotes.total.value).toBeCloseTo(2_000);
  });
});

it('takes the years before a region opened for no closure', () => {
  const rows = [
    ...listDates('2024-01-01', '2027-01-08').map((date) => [date, 100, 'North']),
    ...listDates('2026-03-01', '2027-01-08').map((date) => [date, 100, 'South']),
  ];

  expect(listForecast(rows, BY_MONTH, [filterIn('region', 'South')])[0]).toEqual(['2027-01-01', 3_100]);
});
