import { widgetDefinitionSchema } from '@core/widgets/widgets';
import { filterBetween, filterIn, runWidget } from '@test/engine/support/run-widget';
import { createRequest, SALES } from '@test/engine/targets/support';
import { describe, expect, it } from 'vitest';

import { listNotes } from '@/dashboard/crosstab/crosstab-notes';
import { createCrosstabPresenter } from '@/dashboard/crosstab/crosstab-presenter';
import { describeUnmatchedBudget } from '@/dashboard/targets/unmatched-budget';
import { i18n } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/use-formatters';
import { getTargetProgress } from '@core/wording/target-progress';
import { describeBarTarget, describeProgress, getTargetCaption } from '@core/wording/target-wording';
import { createWidgetPresenter } from '@core/wording/widget-presenter';

const FEBRUARY = filterBetween('day', '2026-02-01', '2026-02-28');
const MARCH = filterBetween('day', '2026-03-01', '2026-03-31');
const BY_REGION = { type: 'bar', dimension: 'region' };

function present(options, widget = { type: 'kpi' }) {
  const definition = { ...widget, options: { metric: 'Revenue' } };
  const request = createRequest(options);
  const result = { ...runWidget(SALES, definition, request), today: request.today };
  return createWidgetPresenter(
    widgetDefinitionSchema.parse(definition),
    result,
    i18n.getFixedT('en', 'charts'),
    getFormatters('en'),
  );
}

describe('a KPI', () => {
  it.each([
    ['a met budget', { filters: [FEBRUARY] }, { status: 'met', text: '107% of budget, +28' }],
    ['an overspent budget', { filters: [FEBRUARY], metric: { goodDirection: 'down' } }, { status: 'missed' }],
    ['the latest month', {}, { isForLatestPeriod: true, value: 420 }],
    [
      'a slow month',
      { filters: [MARCH] },
      { status: 'missed', text: '50 behind pace', notes: ['24% of budget, 470\u00a0to\u00a0go'] },
    ],
    [
      'a month on pace',
      { filters: [MARCH], metric: { target: { value: 310, period: 'month' } } },
      { status: 'met', text: 'On pace' },
    ],
    [
      'part of a month',
      { filters: [filterBetween('day', '2026-02-01', '2026-02-07')] },
      { notes: ['Prorated by days'] },
    ],
    [
      'a rate',
      { metric: { formula: 'avg([amount]) / 10', format: { style: 'percent' }, target: { value: 0.8 } } },
      { status: 'missed', text: '−5 points vs\u00a0target\u00a080%' },
    ],
  ])('words %s', (_name, options, expected) => {
    expect(getTargetProgress(present(options))).toMatchObject(expected);
  });

  it.each([
    [undefined, 'missed'],
    [true, undefined],
  ])('with a typed target and omitsWidgetTarget %s has the status %s', (omitsWidgetTarget, expected) => {
    const presenter = present({ filters: [FEBRUARY], metric: { target: null } });
    const widget = { ...presenter.widget, options: { target: 9000 } };
    const result = { ...presenter.result, omitsWidgetTarget };
    expect(getTargetProgress({ ...presenter, widget, result })?.status).toBe(expected);
  });

  it('puts the pace mark as far from its value as the text says, although today has rows', () => {
    const { text, value, onPaceValue } = getTargetProgress(
      present({ filters: [MARCH], today: '2026-03-10' }),
    );
    expect([text, onPaceValue - value]).toEqual(['45 behind pace', 45]);
  });

  it('never rounds a miss up to 100%', () => {
    expect(describeProgress(present({}), 999, 1000)).toBe('99% of budget, −1');
  });
});

describe('a bar', () => {
  function describeBars(options) {
    const presenter = present(options, BY_REGION);
    return presenter.result.groups.map((group) => describeBarTarget(presenter, group));
  }

  it('has a tick and a caption if its group has a budget', () => {
    expect(describeBars({ filters: [FEBRUARY] })).toEqual([
      { target: 336, targetText: '83% of budget, −56' },
      {},
      { target: 56, targetText: '0% of budget, −56' },
    ]);
  });

  it('states no shortfall while its month runs', () => {
    expect(describeBars({ filters: [MARCH] })[0].targetText).toBe('16% of budget, 520\u00a0to\u00a0go');
  });
});

it.each([
  [{ filters: [filterIn('product', 'Tent')] }, BY_REGION, 'No budget by product'],
  [{ budgets: {} }, BY_REGION, 'The budget is not available'],
  [
    { filters: [filterBetween('day', '2026-02-01', '2026-02-07')] },
    { ...BY_REGION, formula: '[Revenue] - target([Revenue])' },
    'Target: Feb 1–7 · Prorated by days',
  ],
])('a chart explains its targets: %#', (options, widget, expected) => {
  expect(getTargetCaption(present(options, widget))).toBe(expected);
});

describe('a budget by region', () => {
  const wording = { t: i18n.getFixedT('en', 'charts'), formatters: getFormatters('en') };
  const kpi = { type: 'kpi', options: { metric: 'Revenue' } };
  const measures = [{ measure: { metric: 'Revenue' }, calculations: ['value', 'variance'] }];
  const summary = {
    type: 'summary',
    dimension: 'region',
    options: { measures, innerDimension: { field: 'product' } },
  };

  function createSnapshot(definition, filters) {
    const request = createRequest({ filters: [FEBRUARY, ...filters] });
    const result = { ...runWidget(SALES, definition, request), today: request.today };
    return { widget: widgetDefinitionSchema.parse(definition), result };
  }

  it.each([kpi, summary])('is stated by a $type without rows', (definition) => {
    const snapshot = createSnapshot(definition, [filterIn('region', 'West')]);
    expect(describeUnmatchedBudget(snapshot, wording)).toBe('Revenue has a budget of 56 here.');
  });

  it('is not stated for a region that it lacks', () => {
    expect(describeUnmatchedBudget(createSnapshot(kpi, [filterIn('region', 'East')]), wording)).toBeNull();
  });

  it.each([
    [true, ['No budget by product']],
    [false, []],
  ])('has, with showsInnerRows %s, the notes %j', (showsInnerRows, expected) => {
    const { widget, result } = createSnapshot(summary, []);
    expect(listNotes(createCrosstabPresenter(widget, result, wording), { showsInnerRows })).toEqual(expected);
  });
});
