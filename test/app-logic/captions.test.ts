import { expect, it } from 'vitest';

import { describeResult, isOwnPeriodCut } from '@core/captions/describe-result';
import { MAX_APPLIED_VALUES } from '@core/queries/results';
import { parseIsoDate } from '@core/time/calendar';
import { DATE_PRESETS } from '@core/time/date-presets';
import { listAppliedFilters } from '@server/engine/applied-filters';
import { compileCallerFilters, compileOwnFilters } from '@server/engine/predicates';
import { filterBetween, filterIn, filterRelative } from '@test/engine/support/run-widget';

import { i18n } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/use-formatters';
import { createFilterDescriber } from '@core/wording/filter-description';

const FIELDS = [
  { name: 'Day', type: 'date' },
  { name: 'Shipped', type: 'date' },
  { name: 'Region', type: 'text' },
];
const LAST_13_WEEKS = filterRelative('day', { unit: 'week', count: 13, end: 'previous-period' });
const LAST_7_DAYS = filterRelative('day', DATE_PRESETS.last7Days);
const calendar = { today: parseIsoDate('2027-01-09'), weekStart: 'monday' };

function createResult(filters, ownFilters = []) {
  const { predicates, notApplied } = compileCallerFilters(filters, FIELDS, calendar);
  const applied = listAppliedFilters([...predicates, ...compileOwnFilters(ownFilters, FIELDS, calendar)]);
  return { datasetId: 'orders', applied, notApplied, dataUpdatedAt: 5 };
}

function createCaption(filters, ownFilters, restriction) {
  return describeResult(createResult(filters, ownFilters), {
    t: i18n.getFixedT('en', 'captions'),
    ...createFilterDescriber(
      i18n.getFixedT('en', ['filters', 'common']),
      getFormatters('en'),
      MAX_APPLIED_VALUES,
    ),
    restrictions: new Map([['orders', restriction]]),
    formatTimestamp: (epochMs) => `${epochMs} ms`,
  });
}

it('names a skipped filter apart from those that applied', () => {
  expect(createCaption([filterIn('Carrier', 'Kestrel')])).toEqual({
    restriction: null,
    filters: 'No filters',
    period: null,
    notApplied: 'Not filtered by Carrier',
    dataTime: 'Data as of 5 ms',
  });
});

it('gives the days that all ranges have in common, before the other filters', () => {
  expect(createCaption([filterIn('region', 'East'), LAST_13_WEEKS, LAST_7_DAYS])).toMatchObject({
    filters: 'Day: Jan 3, 2027 · Region: East',
    period: 'Jan 3, 2027',
  });
});

it('says when the ranges have no day in common', () => {
  expect(createCaption([LAST_13_WEEKS, filterRelative('day', DATE_PRESETS.today)]).period).toBe('no days');
});

it('names the fields of several periods', () => {
  expect(createCaption([LAST_7_DAYS], [filterBetween('shipped', '2027-01-05', null)]).period).toBe(
    'Shipped: from Jan 5, 2027 · Day: Jan 3 – Jan 9, 2027',
  );
});

it('takes an excluded range for no period', () => {
  expect(
    createCaption([{ ...filterBetween('day', '2026-12-01', '2026-12-31'), exclude: true }]),
  ).toMatchObject({
    filters: 'Day: not December 2026',
    period: null,
  });
});

it('counts the values that an answer does not repeat', () => {
  expect(createCaption([filterIn('region', ...'ABCDEFGHIJKL')]).filters).toBe(
    'Region: A, B, C, D, E, F, G, H, I, J +2',
  );
});

it.each([
  [true, LAST_13_WEEKS],
  [false, filterRelative('day', DATE_PRESETS.last30Days)],
])("isOwnPeriodCut is %s for a widget's Last 7 days under %j", (expected, filter) => {
  expect(isOwnPeriodCut(createResult([filter], [LAST_7_DAYS]))).toBe(expected);
});

const EAST = { field: 'Region', type: 'text', op: 'in', values: ['East'] };

it.each([
  ['East only', [[EAST]]],
  ['East, West only', [[EAST], [{ ...EAST, values: ['West'] }], [EAST]]],
  ['Own rows + East only', [[{ ...EAST, field: 'Owner', values: ['{{email}}'] }, EAST]]],
  ['Region: not East only', [[{ ...EAST, exclude: true }]]],
  ['No rows shared', []],
  ['Some data hidden', null],
])('marks a restricted reader’s result with "%s"', (expected, filterLists) => {
  const caption = createCaption([filterIn('Region', 'East')], [], { filterLists, hasRestrictedSource: true });
  expect(caption).toMatchObject({ restriction: expected, filters: `${expected} · Region: East` });
});
