import { describe, expect, it } from 'vitest';

import { createRows, listDates, runDatedWidget, THIS_MONTH } from '@test/engine/support/dated-rows';

import { getChartExportTable } from '@/dashboard/charts/chart-export';
import { describeGroup } from '@/dashboard/details/value-details';
import { addForecastPeriods } from '@/dashboard/forecast/forecast-periods';
import { describeForecast } from '@/dashboard/forecast/forecast-wording';
import { i18n } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/use-formatters';
import { describeOutlook } from '@core/wording/kpi-outlook';
import { createWidgetPresenter } from '@core/wording/widget-presenter';

const ROWS = createRows(listDates('2026-01-01', '2027-01-08'), 100);
const SUM = { measure: 'amount', aggregation: 'sum' };
const LINE = {
  ...SUM,
  type: 'line',
  dimension: 'day',
  options: { grain: 'month', comparison: 'none', forecastPeriods: 2 },
};
const LINE_RESULT = runDatedWidget(ROWS, LINE);
const FIGURES = {
  total: { value: 5_912.3, lower: 5_404.4, upper: 6_420.2 },
  pastError: 0.062,
  meanError: 0.015,
};

function createPresenter(widget, result, { notes = FIGURES, language = 'en' } = {}) {
  const forecastNotes = { ...result.forecastNotes, ...notes };
  return createWidgetPresenter(
    widget,
    { ...result, forecastNotes },
    i18n.getFixedT(language, 'charts'),
    getFormatters(language),
  );
}

describe('the forecast of a line', () => {
  it.each([
    [
      'en',
      'Forecast for Jan – Feb 2027: 5,910, likely 5,400–6,420. Past forecasts were off by 6% on average.',
    ],
    [
      'de',
      'Prognose für Jan – Feb. 2027: 5.910 (wahrscheinlich 5.400–6.420). Frühere Prognosen lagen im Schnitt 6 % daneben.',
    ],
    [
      'es',
      'Previsión para ene – feb 2027: 5910, probablemente 5400–6420. Las previsiones anteriores se desviaron 6 % de media.',
    ],
  ])('states its sum and its past error in %s', (language, expected) => {
    const { text } = describeForecast(createPresenter(LINE, LINE_RESULT, { language }));

    expect(text.replace(/\s/g, ' ')).toBe(expected);
  });

  it('states the last period of a metric that does not add up', () => {
    const { text } = describeForecast(createPresenter(LINE, LINE_RESULT, { notes: { total: undefined } }));

    expect(text).toBe('Forecast for February 2027: 2,800. Past forecasts were off by under 1% on average.');
  });

  it('names the first measure of a combo', () => {
    const measures = ['sum', 'avg'].map((aggregation) => ({ measure: { field: 'amount', aggregation } }));
    const combo = { ...LINE, type: 'combo', options: { ...LINE.options, measures } };

    expect(describeForecast(createPresenter(combo, runDatedWidget(ROWS, combo), { notes: {} })).text).toMatch(
      /^Amount, forecast for .*: 5,900\./,
    );
  });

  it('says why there is none', () => {
    const { text } = describeForecast(createPresenter(LINE, runDatedWidget(ROWS.slice(-90), LINE)));

    expect(text).toBe('No forecast: too little history to look this far ahead.');
  });

  it('is marked as one in the tooltip of a period without rows', () => {
    const result = addForecastPeriods(LINE_RESULT);

    expect(describeGroup(createPresenter(LINE, result), result.groups.at(-1), [], [])).toMatchObject({
      valueText: '2,800',
      note: 'Forecast',
    });
  });

  it('is exported in columns apart from the actual values', () => {
    const { columns, rows } = getChartExportTable(
      { widget: LINE, result: LINE_RESULT },
      i18n.getFixedT('en', 'charts'),
      getFormatters('en'),
    );

    expect([columns.map(({ name }) => name), ...rows.slice(-2)].map((cells) => cells.slice(0, 5))).toEqual([
      ['day', 'Amount', 'Forecast', 'Likely from', 'Likely up to'],
      ['2027-01-01', 800, 3_100, 3_100, 3_100],
      ['2027-02-01', null, 2_800, 2_800, 2_800],
    ]);
  });
});

describe('the outlook of a KPI', () => {
  function getOutlook(options, result = {}) {
    const widget = { ...SUM, type: 'kpi', options };
    const ownResult = runDatedWidget(ROWS, widget, [THIS_MONTH], { includesForecast: true });
    return describeOutlook(createPresenter(widget, { ...ownResult, ...result }));
  }

  it.each([
    [{}, 'Heading for 5,910', 'default'],
    [{ target: 5_000 }, 'Heading for 5,910, likely above target', 'brand'],
    [{ target: 6_000 }, 'Heading for 5,910, too close to target to call', 'default'],
    [{ target: 7_000 }, 'Heading for 5,910, likely below target', 'warning'],
    [{ target: 7_000, goodDirection: 'down' }, 'Heading for 5,910, likely below target', 'brand'],
  ])('with %j reads "%s"', (options, text, tone) => {
    expect(getOutlook(options).heading).toEqual({ text, tone });
  });

  it('names its band, its last day and its past error', () => {
    expect(getOutlook({}).notes).toEqual(['By Jan 31: 5,400–6,420', 'Usually off by 6%']);
  });

  it('states the past error of a percentage in points', () => {
    expect(getOutlook({ format: { style: 'percent' } }).notes[1]).toBe('Usually off by 1.5 points');
  });

  it('is not held against a budget for fewer days', () => {
    const target = {
      kind: 'budget',
      actual: 800,
      value: 900,
      range: { from: '2027-01-01', to: '2027-01-09' },
    };

    expect(getOutlook({}, { target }).heading.text).toBe('Heading for 5,910');
  });
});
