import { createPeriodFilter } from '@core/queries/period-filters';
import { parseIsoDate } from '@core/time/calendar';
import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { createScope, createTable, filterIn } from '@test/engine/support/run-widget';
import { createEastFall, createSalesRows, SALES_TYPES } from '@test/support/regional-sales';
import { expect, test } from 'vitest';

import { i18n } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/use-formatters';
import { wordFinding } from '@core/wording/finding-wording';

import { findInMemory } from '../../../bench/support/memory-portal';

/** A Thursday. The last complete week is June 8–14. */
const TODAY = '2026-06-18';
const AMOUNT = { type: 'kpi', measure: 'amount', aggregation: 'sum' };
const REVENUE = { type: 'kpi', options: { metric: 'Revenue' } };
const FALL_ROWS = createSalesRows(TODAY, createEastFall('2026-06-08'));

async function listFindings(rows, { widgets = [AMOUNT], target = null, today = TODAY, ...request } = {}) {
  const table = createTable(SALES_TYPES, rows);
  const metrics = [{ name: 'Revenue', formula: 'sum([amount])', isAdditive: true, target }];
  const definitions = widgets.map((widget) => widgetDefinitionSchema.parse(widget));
  const scope = createScope(table, { today, metrics });
  return (await findInMemory({ table, scope }, definitions, request)).findings;
}

async function listTexts(rows, options?, language = 'en') {
  const findings = await listFindings(rows, options);
  return findings.map((finding) =>
    wordFinding(finding, i18n.cloneInstance({ lng: language }), getFormatters(language)),
  );
}

test('steady sales in the middle of a week give no finding', async () => {
  expect(await listFindings(createSalesRows(TODAY))).toEqual([]);
});

test('an unusual week has its number, its base and its cause', async () => {
  expect(await listTexts(FALL_ROWS)).toMatchObject([
    {
      name: 'Amount',
      period: 'Jun 8–14',
      valueText: expect.stringMatching(/^2,[12]\d\d$/),
      change: { direction: 'down', tone: 'danger', baseText: 'vs Jun 1–7' },
      sentence: { text: expect.stringMatching(/^Lowest in 29 weeks\. East \(region\) /), emphasis: 'East' },
    },
  ]);
});

test('a finding is worded in the reader’s language', async () => {
  const [{ sentence }] = await listTexts(FALL_ROWS, {}, 'de');
  expect(sentence.text).toMatch(/^Tiefster Wert seit 29 Wochen\./);
});

test('a fall that has lasted four weeks is a step', async () => {
  const [{ sentence }] = await listTexts(createSalesRows(TODAY, createEastFall('2026-05-18')));
  expect(sentence.text).toMatch(/^At a lower level since the week of May 18\. East/);
});

test('a rise that has become a fall is a turn', async () => {
  const getAge = (date) => parseIsoDate('2026-05-07') - parseIsoDate(date);
  const rows = createSalesRows(TODAY, (date) => 2 - Math.max(getAge(date) / 200, -getAge(date) / 80));
  const [{ sentence }] = await listTexts(rows);
  expect(sentence.text).toMatch(/^Falling since the week of (Apr 2\d|May 4)\./);
});

test('a small fall counts once it has lasted', async () => {
  const rows = createSalesRows(TODAY, (date) => (date >= '2026-06-01' ? 0.95 : 1));
  expect(await listFindings(rows)).toMatchObject([{ since: '2026-06-01' }]);
});

test('a rise that levels off is no fall', async () => {
  const getAge = (date) => Math.max(0, parseIsoDate('2026-05-18') - parseIsoDate(date));
  expect(await listFindings(createSalesRows(TODAY, (date) => 3 - getAge(date) / 100))).toEqual([]);
});

test('a step of three months ago is no news', async () => {
  expect(await listFindings(createSalesRows(TODAY, createEastFall('2026-03-09')))).toEqual([]);
});

test('the last week of data that ended long ago is no news', async () => {
  expect(await listFindings(FALL_ROWS, { today: '2026-12-01' })).toEqual([]);
});

test('days that were never loaded do not count as a fall', async () => {
  const rows = createSalesRows(TODAY).filter(([date]) => date < '2026-06-09' || date > '2026-06-12');
  expect(await listFindings(rows)).toEqual([]);
});

test('an event that shows in several widgets and metrics appears once', async () => {
  const widgets = [AMOUNT, REVENUE, { ...AMOUNT, type: 'bar', dimension: 'region', measure: 'profit' }];
  expect(await listTexts(FALL_ROWS, { widgets })).toMatchObject([
    { name: 'Revenue', related: 'Also shows in Profit' },
  ]);
});

test('a fall and the target that it breaks appear once, also under a widget’s own filter', async () => {
  const filtered = { ...REVENUE, localFilters: [filterIn('region', 'East', 'North', 'South')] };
  const options = {
    widgets: [{ ...AMOUNT, measure: 'profit' }, REVENUE, filtered],
    target: { value: 12_400, period: 'month' },
  };
  expect(await listFindings(createSalesRows(TODAY, createEastFall('2026-05-11')), options)).toHaveLength(1);
});

test('falls of the same week with different causes stay apart', async () => {
  const northFall = createSalesRows(TODAY, (date, region) =>
    region === 'North' && date >= '2026-06-08' ? 0.2 : 1,
  );
  const rows = FALL_ROWS.map((row, index) => row.with(3, northFall[index][3]));
  const findings = await listFindings(rows, { widgets: [AMOUNT, { ...AMOUNT, measure: 'profit' }] });
  expect(findings.map(({ cause }) => cause.label).sort()).toEqual(['East', 'North']);
});

test('a dismissed event does not return through another metric', async () => {
  const widgets = [AMOUNT, { ...AMOUNT, measure: 'profit' }];
  const [{ dismissalKeys }] = await listFindings(FALL_ROWS, { widgets });
  expect(await listFindings(FALL_ROWS, { widgets, dismissedKeys: dismissalKeys })).toEqual([]);
});

test('a dismissed unusual week stays dismissed when it becomes a step', async () => {
  const [{ dismissalKeys }] = await listFindings(FALL_ROWS);
  const today = '2026-07-09';
  const laterFindings = await listFindings(createSalesRows(today, createEastFall('2026-06-08')), { today });
  expect(laterFindings).toMatchObject([{ event: { kind: 'step' }, dismissalKeys }]);
});

test('a global filter that leaves out the cause leaves no finding', async () => {
  expect(await listFindings(FALL_ROWS, { filters: [filterIn('region', 'North')] })).toEqual([]);
});

test('a global period chooses the week, and the history before it still counts', async () => {
  const rows = createSalesRows(TODAY, (date) => (date >= '2026-04-20' && date <= '2026-04-26' ? 0.6 : 1));
  const filters = [createPeriodFilter({ from: '2026-04-20', to: '2026-04-30' })];
  expect(await listTexts(rows, { filters })).toMatchObject([{ period: 'Apr 20–26' }]);
});

test('a month below its target is a miss', async () => {
  const rows = createSalesRows('2026-06-03');
  const options = { widgets: [REVENUE], target: { value: 15_500, period: 'month' }, today: '2026-06-03' };
  expect(await listTexts(rows, options)).toMatchObject([
    {
      period: 'May 2026',
      warning: expect.stringMatching(/^(19|20)(\.\d)?% below target$/),
      sentence: { text: 'The target was 15,500.' },
    },
  ]);
});

test('half a month that is on pace is not at risk', async () => {
  const options = { widgets: [REVENUE], target: { value: 11_900, period: 'month' } };
  expect(await listFindings(createSalesRows(TODAY), options)).toEqual([]);
});

test('a yearly target is at risk by its pace, and no single month misses it', async () => {
  const options = { widgets: [REVENUE], target: { value: 182_500, period: 'year' } };
  expect(await listTexts(createSalesRows(TODAY), options)).toMatchObject([
    { period: 'Jan 1 – Jun 17', sentence: { text: 'At risk: the target so far is 84,000.' } },
  ]);
});

test('a KPI’s own upper limit is missed from above', async () => {
  const widgets = [{ ...AMOUNT, title: 'Cost', options: { target: 10_000, goodDirection: 'down' } }];
  expect(await listTexts(createSalesRows(TODAY), { widgets })).toMatchObject([
    { name: 'Cost', period: 'May 2026', warning: expect.stringMatching(/above target$/) },
  ]);
});

test('a broken widget hides no finding of another', async () => {
  const widgets = [{ ...AMOUNT, measure: 'gone' }, { ...AMOUNT, measure: null }, AMOUNT];
  expect(await listTexts(FALL_ROWS, { widgets })).toMatchObject([{ name: 'Amount' }]);
});

test('a missed target appears once although a second widget filters out blanks', async () => {
  const localFilters = [{ field: 'region', type: 'text', op: 'in', values: [null], exclude: true }];
  const findings = await listFindings(createSalesRows(TODAY), {
    widgets: [REVENUE, { ...REVENUE, type: 'bar', dimension: 'region', localFilters }],
    target: { value: 15_000, period: 'month' },
  });

  expect(findings).toHaveLength(1);
});
