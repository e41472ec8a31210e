import { cross } from 'd3-array';
import { describe, expect, it } from 'vitest';

import {
  createRows,
  isFirstOfMonth,
  isFriday,
  isWorkingDay,
  LAST_MONTH,
  listDates,
  runDatedWidget,
  THIS_MONTH,
  TODAY,
} from '@test/engine/support/dated-rows';
import { filterBetween } from '@test/engine/support/run-widget';

import { summarizeTrend } from '@/dashboard/charts/trend-summary';
import { describeGroup, getPreviousLabel } from '@/dashboard/details/value-details';
import { i18n } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/use-formatters';
import { formatChangeStatement, stateChange } from '@core/wording/change-statement';
import { getTargetProgress } from '@core/wording/target-progress';
import { createWidgetPresenter } from '@core/wording/widget-presenter';

const DATES = listDates('2026-03-02', '2027-01-08');
const TURNING_ROWS = createRows(DATES, (_date, index) => 4_000 - 10 * Math.abs(index - 241));
const SPLIT_ROWS = cross(DATES, ['East', 'North', 'West'], (date, region) => [
  date,
  region === 'East' && date >= '2026-10-05' ? 50 : 100,
  region,
]);

function createPresenter(rows, definition, { filters = [], language = 'en' } = {}) {
  const widget = {
    type: 'line',
    dimension: 'day',
    measure: 'amount',
    aggregation: 'sum',
    options: {},
    ...definition,
  };
  const result = runDatedWidget(rows, widget, filters);
  return createWidgetPresenter(widget, result, i18n.getFixedT(language, 'charts'), getFormatters(language));
}

function getSentence(rows, options, { type = 'line', language = 'en' } = {}) {
  const presenter = createPresenter(rows, { type, options }, { language });
  return summarizeTrend(presenter, i18n.getFixedT(language, 'trends')).text;
}

describe('a trend sentence', () => {
  it.each([
    ['en', 'Falling about 490 a week since Oct 26, after a rise.'],
    ['de', 'Sinkt seit dem 26.\u00a0Okt. um etwa 490 pro Woche, nach einem Anstieg.'],
    ['es', 'Baja cerca de 490 por semana desde el 26 oct, tras una subida.'],
  ])('leads with the latest stretch in %s', (language, expected) => {
    expect(getSentence(TURNING_ROWS, { grain: 'week' }, { language })).toBe(expected);
  });

  it('names a step', () => {
    const rows = createRows(DATES.filter(isWorkingDay), (date) => (date >= '2027-01-04' ? 400 : 1_000));
    expect(getSentence(rows, { grain: 'day' })).toBe('Stepped down from about 1,000 to 400 on Jan 4.');
  });

  it('leaves out a step that lies before the chart', () => {
    const rows = createRows(DATES, (date, index) => (date >= '2026-06-01' ? 400 : 1_000) + (index % 2));
    expect(getSentence(rows, { grain: 'day' })).toBe('No clear trend.');
  });

  it('leads with a last period that fell', () => {
    const dates = listDates('2026-01-01', '2026-12-01').filter(isFirstOfMonth);
    const rows = createRows(dates, (date) => (date === '2026-12-01' ? 4_000 : 10_000));
    expect(getSentence(rows, {})).toBe('Unusually low in Dec 2026: 4,000 against a usual 10,000.');
  });

  it('dates a fall of the last two periods by the first', () => {
    const dates = listDates('2025-07-01', '2026-12-01').filter(isFirstOfMonth);
    const rows = createRows(dates, (date) => (date >= '2026-11-01' ? 4_000 : 10_000));
    expect(getSentence(rows, {})).toMatch(/^Unusually low since Nov 2026: 4,000 against a usual 10,000/);
  });

  it('tells the levels of a small step apart', () => {
    const rows = createRows(DATES, (date) => (date >= '2026-12-14' ? 10_044 : 9_996));
    expect(getSentence(rows, { grain: 'day' })).toBe('Stepped up from about 9,996 to 10,040 on Dec 14.');
  });

  it('says that the data ended months ago', () => {
    const rows = createRows(listDates('2026-01-05', '2026-08-12'), 1_000);
    expect(getSentence(rows, { grain: 'day' })).toBe('Steady at 1,000. There has been no data since Aug 12.');
  });

  it('states no level that the season hides', () => {
    const dates = listDates('2021-01-01', '2026-12-01').filter(isFirstOfMonth);
    const rows = createRows(
      dates,
      (_date, index) => (1_000 + 20 * Math.min(index, 54)) * (index % 12 === 11 ? 2 : 1),
    );
    expect(getSentence(rows, { grain: 'month' })).toBe(
      'No clear trend since Jul 2025, after a rise, allowing for the season.',
    );
  });

  it.each([
    [20, /^Level at about/],
    [250, /^No clear trend since/],
  ])('words a level of 1,000 that swings by %i as %s', (swing, expected) => {
    const rows = createRows(DATES.filter(isFriday), (_date, index) =>
      index < 20 ? 6_000 - 250 * index : 1_000 + swing * (-1) ** index,
    );
    expect(getSentence(rows, {})).toMatch(expected);
  });

  it('names a gap', () => {
    const rows = createRows(
      DATES.filter((date) => date < '2026-12-07' || date > '2026-12-20'),
      1_000,
    );
    expect(getSentence(rows, { grain: 'day' })).toBe('No clear trend. No data for Dec 7–20.');
  });

  it('names the series of a split that moved most', () => {
    expect(getSentence(SPLIT_ROWS, { grain: 'week', splitBy: 'region' })).toContain(
      'East moved most, from about 700 to 350 since Sep 28.',
    );
  });

  it('words a split of one series like a plain line', () => {
    const rows = SPLIT_ROWS.filter((row) => row.includes('East'));
    expect(getSentence(rows, { grain: 'week', splitBy: 'region' })).toBe(
      getSentence(rows, { grain: 'week' }),
    );
  });

  it.each([true, false])('names Other only if drawsOther is set: %s', (drawsOther) => {
    const options = { grain: 'week', splitBy: 'region', panelCount: 1 };
    const presenter = createPresenter(SPLIT_ROWS, { type: 'multiples', options });
    const { text } = summarizeTrend(presenter, i18n.getFixedT('en', 'trends'), { drawsOther });
    expect(text.includes('Other')).toBe(drawsOther);
  });

  it('speaks of the mix in a 100% chart', () => {
    const options = { grain: 'week', splitBy: 'region', seriesLayout: 'percent' };
    expect(getSentence(SPLIT_ROWS, options, { type: 'bar' })).toBe(
      'The share of East fell from about 33.3% to 20% since Sep 28.',
    );
  });
});

describe('weekly rows with a skipped week', () => {
  const rows = createRows(
    DATES.filter((date) => isFriday(date) && date !== '2027-01-01'),
    (_date, index) => 1_000 + 10 * index,
  );

  it('keep their trend', () => {
    expect(getSentence(rows, {})).toBe('Rising about 10 a week. No data for Dec 28 – Jan 3.');
  });

  it('compare the latest weeks that have data', () => {
    const { period, change } = stateChange(createPresenter(rows, { type: 'kpi' }));
    expect([period.valueText, change.direction]).toEqual(['1,420', 'up']);
  });

  it('show no fall in the tooltip of that week', () => {
    const presenter = createPresenter(rows, {});
    expect(describeGroup(presenter, presenter.result.groups.at(-2), [], []).rows).toEqual([]);
  });
});

describe('four years of rows', () => {
  const rows = createRows(listDates('2023-01-01', TODAY), 100);

  it.each([
    [[], 'A year earlier'],
    [[LAST_MONTH], 'Nov 2026'],
  ])('name the base of a line under %j', (filters, expected) => {
    expect(getPreviousLabel(createPresenter(rows, {}, { filters }))).toBe(expected);
  });

  it.each([
    ['no filter', [], 'Dec 2026: 3,100, +3.3% vs Nov 2026'],
    ['last month', [LAST_MONTH], '+3.3% vs Nov 2026'],
    ['this month', [THIS_MONTH], 'Jan 1–8: 800, No change vs Dec 1–8'],
  ])('state the change of a KPI under %s', (_description, filters, expected) => {
    const text = formatChangeStatement(stateChange(createPresenter(rows, { type: 'kpi' }, { filters })));
    expect(text.replaceAll('\u00a0', ' ').replaceAll('\u2060', '')).toBe(expected);
  });

  it.each([
    ['no filter', [], { text: 'Below target 4,000', notes: [expect.stringMatching(/ −900$/)] }],
    ['this month', [THIS_MONTH], { text: '22% of target 4,000 so far', notes: ['3,100\u00a0to\u00a0go'] }],
  ])('judge a monthly target under %s', (_description, filters, expected) => {
    const presenter = createPresenter(rows, { type: 'kpi', options: { target: 4_000 } }, { filters });
    expect(getTargetProgress(presenter)).toMatchObject(expected);
  });

  it('let a long German base wrap', () => {
    const filters = [filterBetween('day', '2026-01-01', '2026-09-30')];
    const widget = { type: 'kpi', options: { comparison: 'previous-year' } };
    const { baseText } = stateChange(createPresenter(rows, widget, { filters, language: 'de' }));
    expect(baseText).toBe('ggü.\u00a0Jan – Sept. 2025');
  });
});
