import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { createDailyRows, createTable, filterBetween, runWidget } from '@test/engine/support/run-widget';
import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { createCrosstabPresenter } from '@/dashboard/crosstab/crosstab-presenter';
import { createFunnelPresenter } from '@/dashboard/widgets/funnel/funnel-presenter';
import { createHeatmapContent, summarizeHeatmap } from '@/dashboard/widgets/heatmap/heatmap-content';
import { getRetentionTable, summarizeRetention } from '@/dashboard/widgets/retention/retention-content';
import { createScatterPresenter } from '@/dashboard/widgets/scatter/scatter-presenter';
import { createWaterfallPresenter } from '@/dashboard/widgets/waterfall/waterfall-presenter';
import { i18n } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/use-formatters';

const TODAY = '2026-03-11';
const sumOf = (field) => ({ measure: { field, aggregation: 'sum' } });

/** Returns the arguments of a presenter: the widget, its result and the wording. */
function runChart(table, properties, { filters, metrics, language = 'en' } = {}) {
  const widget = widgetDefinitionSchema.parse({
    datasetId: 'orders',
    measure: 'amount',
    aggregation: 'sum',
    ...properties,
  });
  const result = {
    applied: [],
    ...runWidget(table, widget, { filters, metrics, today: TODAY }),
    today: TODAY,
  };
  return [widget, result, { t: i18n.getFixedT(language, 'charts'), formatters: getFormatters(language) }];
}

describe('a funnel', () => {
  const DEALS = createTable(
    { stage: 'text', amount: 'number' },
    Object.entries({ Lead: 20, Offer: 60, Won: 20, Lost: 7 }),
  );
  const STAGES = ['Lead', 'Offer', 'Won'];
  const presentFunnel = (options) =>
    createFunnelPresenter(
      ...runChart(DEALS, {
        type: 'funnel',
        dimension: 'stage',
        options: { measures: [sumOf('amount')], ...options },
      }),
    );

  it('counts a row for each stage that it has passed', () => {
    expect(presentFunnel({ stages: STAGES, isCumulative: true }).getTable().rows).toEqual([
      ['Lead', 100, null, null],
      ['Offer', 80, 0.8, 0.8],
      ['Won', 20, 0.25, 0.2],
    ]);
  });

  it('names its weakest step', () => {
    expect(presentFunnel({ stages: STAGES, isCumulative: true }).sentence.text).toMatch(
      /^Won is 20(\.0)?% of Lead\. The weakest step is from Offer to Won\.$/,
    );
  });

  it('gives no conversion to a stage that is larger than the one before', () => {
    expect(presentFunnel({ stages: STAGES }).stages[1].conversion).toBeNull();
  });

  it.each(['avg', 'max'])('claims no conversion between the stages’ %s', (aggregation) => {
    const measures = [{ measure: { field: 'amount', aggregation } }];
    expect(presentFunnel({ measures, stages: ['Offer', 'Won', 'Paid'] })).toMatchObject({
      sentence: null,
      stages: [{ value: 60 }, { value: 20, conversion: null, totalConversion: null }, { value: null }],
    });
  });

  it.each([
    ['max([amount])', null],
    ['distinct([amount])', 1],
  ])('of the named metric %s has the conversion %s', (formula, expected) => {
    const options = { measures: [{ measure: { metric: 'Deals' } }], stages: ['Offer', 'Won'] };
    const chart = runChart(
      DEALS,
      { type: 'funnel', dimension: 'stage', options },
      { metrics: [{ name: 'Deals', formula }] },
    );
    expect(createFunnelPresenter(...chart).stages[1].conversion).toBe(expected);
  });

  it('has conversions for a distinct count', () => {
    const measures = [{ measure: { field: 'amount', aggregation: 'distinct' } }];
    expect(presentFunnel({ measures, stages: STAGES }).stages[1].conversion).toBe(1);
  });

  it('says that it leaves a value out', () => {
    expect(presentFunnel({ stages: STAGES }).notes).toContain('1 other value is no stage');
  });

  it('says when only their size orders the stages', () => {
    expect(presentFunnel({}).notes).toContain('Stages are in order of size');
  });
});

describe('a heat map of hours and weekdays', () => {
  function presentWeek(fridayAmount, language) {
    const table = createTable({ Weekday: 'text', Hour: 'number', amount: 'number' }, [
      ['Friday', 18, fridayAmount],
      ['Monday', 16, 5],
      ['Tuesday', 16, 2],
    ]);
    const widget = { type: 'heatmap', dimension: 'Weekday', options: { columnDimension: { field: 'Hour' } } };
    return createCrosstabPresenter(...runChart(table, widget, { language }));
  }

  it('names the highest cell', () => {
    expect(summarizeHeatmap(presentWeek(9)).text).toMatch(/Friday at 6:00\sPM/);
  });

  it('names no cell if two tie', () => {
    expect(summarizeHeatmap(presentWeek(5))).toBeNull();
  });

  it('has the weekdays in their order and in the reader’s language', () => {
    const presenter = presentWeek(9, 'de');
    expect(createHeatmapContent(presenter, presenter.result.rows).rowLabels).toEqual(['Mo', 'Di', 'Fr']);
  });

  it('keeps a column for an hour without rows', () => {
    const presenter = presentWeek(9);
    expect(createHeatmapContent(presenter, presenter.result.rows).columnLabels).toHaveLength(3);
  });
});

describe('retention', () => {
  const VISITS = createTable({ day: 'date', customer: 'text' }, [
    ...createDailyRows('2026-01-01', 69, 'Ann'),
    ['2026-01-05', 'Bob'],
    ['2026-02-05', 'Cy'],
  ]);
  const [, result, wording] = runChart(VISITS, {
    type: 'retention',
    dimension: 'day',
    options: { customerField: 'customer' },
  });

  it('leaves a cohort whose next month is unfinished out of the return rate', () => {
    expect(summarizeRetention(result, wording).text).toMatch(/^50(\.0)?% came back in the month after/);
  });

  it('leaves a month that was never loaded out of the return rate', () => {
    const visits = createTable({ day: 'date', customer: 'text' }, [
      ...createDailyRows('2025-09-01', 61, 'Ann'),
      ...createDailyRows('2025-10-01', 31, 'Bob'),
      ...createDailyRows('2025-12-01', 100, 'Ann'),
    ]);
    const widget = { type: 'retention', dimension: 'day', options: { customerField: 'customer' } };

    expect(summarizeRetention(runChart(visits, widget)[1], wording).text).toMatch(/^100(\.0)?% came back/);
  });

  it('exports no rate for an unfinished month', () => {
    expect(getRetentionTable(result, wording, true).rows[0]).toEqual(['2026-01-01', 2, 0.5, null]);
  });
});

describe('a scatter', () => {
  function summarizeScatter(pointCount, getProfit) {
    const rows = range(pointCount).map((index) => [`P${index}`, index, getProfit(index)]);
    const table = createTable({ product: 'text', Discount: 'number', Profit: 'number' }, rows);
    const widget = {
      type: 'scatter',
      dimension: 'product',
      options: { measures: [sumOf('Profit'), sumOf('Discount')] },
    };
    return createScatterPresenter(...runChart(table, widget)).sentence?.text;
  }

  it('states a relation and names its outlier', () => {
    expect(summarizeScatter(20, (index) => (index === 15 ? 95 : 100 - 4 * index + (index % 3)))).toBe(
      'Profit is lower where Discount is higher. Outlier: P15.',
    );
  });

  it('says when there is no line', () => {
    expect(summarizeScatter(20, (index) => index % 3)).toBe('The points follow no clear straight line.');
  });

  it('says nothing of three points', () => {
    expect(summarizeScatter(3, (index) => index)).toBeUndefined();
  });
});

it('a waterfall names its base and its largest step', () => {
  const table = createTable({ day: 'date', region: 'text', amount: 'number' }, [
    ['2026-01-01', 'North', 100],
    ['2026-02-01', 'North', 60],
    ['2026-02-01', 'South', 15],
  ]);
  const filters = [filterBetween('day', '2026-02-01', '2026-02-28')];
  const [widget, result, wording] = runChart(table, { type: 'waterfall', dimension: 'region' }, { filters });

  expect(createWaterfallPresenter(widget, result, wording).summarize(result.total).text).toMatch(
    /−25 vs\sJan.*The largest single step is North \(−40\)\.$/,
  );
});

it('a waterfall from zero to zero does not claim that its sum fails to add up', () => {
  const table = createTable({ day: 'date', region: 'text', amount: 'number' }, [
    ['2026-01-01', 'North', 0],
    ['2026-02-01', 'North', 0],
  ]);
  const chart = runChart(table, { type: 'waterfall', dimension: 'region' });

  expect(createWaterfallPresenter(...chart).notes.join()).not.toContain('does not add up');
});
