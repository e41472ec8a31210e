import { createPeriodFilter } from '@core/queries/period-filters';
import { parseIsoDate } from '@core/time/calendar';
import { DATE_PRESETS } from '@core/time/date-presets';
import { widgetDefinitionSchema } from '@core/widgets/widgets';
import {
  createRows,
  LAST_MONTH as LAST_MONTH_BY_NAME,
  listDates,
  runKpi,
  TODAY,
} from '@test/engine/support/dated-rows';
import { describe, expect, it } from 'vitest';

import { getChangeRowScope } from '@/dashboard/analysis/change/contributor-filters';
import { fromSavedView, isViewApplied, toSavedView } from '@/dashboard/bookmarks/saved-view';
import { generalizeDrill, replacePeriod, stepReportingPeriod } from '@/dashboard/view/period-changes';
import { addDefaults, differsFromDefault, subtractDefaults } from '@/dashboard/view/view-defaults';
import { i18n } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/use-formatters';
import { EMPTY_VIEW, setFilters } from '@/stores/view-state';
import { listDefaultFilters } from '@core/dashboards/default-filters';
import { formatChangeStatement, stateChange, stateYearChange } from '@core/wording/change-statement';
import { getTargetProgress } from '@core/wording/target-progress';
import { describeKpi } from '@core/wording/describe-kpi';
import { createWidgetPresenter } from '@core/wording/widget-presenter';

const calendar = { today: parseIsoDate(TODAY), weekStart: 'monday' };
const createPeriod = (range, scope = 'local') => ({ ...createPeriodFilter(range), scope });
const LAST_MONTH = createPeriod(DATE_PRESETS.lastMonth);
const LAST_WEEK = createPeriod(DATE_PRESETS.lastWeek);
const JUNE = createPeriod({ from: '2026-06-01', to: '2026-06-30' });
const EAST = { field: 'region', type: 'text', op: 'in', values: ['East'], scope: 'local' };
const DASHBOARD = {
  defaultView: { filters: [EAST, LAST_MONTH] },
  viewerFields: { orders: ['day', 'region'] },
};

describe('the default period', () => {
  it.each([
    ['no global filter', [], [LAST_MONTH, EAST]],
    ['the portal’s period', [{ ...JUNE, scope: 'global' }], [EAST]],
    ['a global range from release 1', [{ ...JUNE, field: 'day', scope: 'global' }], [EAST]],
    [
      'a global range on another dashboard’s date',
      [{ ...JUNE, field: 'hired', scope: 'global' }],
      [LAST_MONTH, EAST],
    ],
  ])('beside %s', (_name, globalFilters, expected) => {
    expect(listDefaultFilters(DASHBOARD, globalFilters)).toEqual(expected);
  });
});

describe('a reader’s view', () => {
  const storeView = (filters) => subtractDefaults(setFilters(EMPTY_VIEW, filters), [LAST_MONTH, EAST]);

  it('follows a new default period if only its filters were changed', () => {
    expect(addDefaults(storeView([LAST_MONTH]), [LAST_WEEK, EAST]).dashboardFilters).toEqual([LAST_WEEK]);
  });

  it('stays without the period that was removed', () => {
    expect(addDefaults(storeView([EAST]), [LAST_WEEK, EAST]).dashboardFilters).toEqual([EAST]);
  });

  it('gets no defaults from a bookmark of release 1', () => {
    const filters = [{ ...JUNE, field: 'day' }];
    const stored = subtractDefaults(fromSavedView({ filters, grains: {} }), [LAST_MONTH, EAST]);
    expect(addDefaults(stored, [LAST_MONTH, EAST]).dashboardFilters).toEqual(filters);
  });

  it.each([
    [{}, false],
    [{ grains: { removed: 'week' } }, false],
    [{ grains: { trend: 'week' } }, true],
    [{ comparison: 'none' }, true],
    [{ dashboardFilters: [] }, true],
  ])('with %j differs from the default: %s', (changes, expected) => {
    const view = { ...addDefaults(undefined, [LAST_MONTH]), ...changes };
    expect(differsFromDefault(view, [LAST_MONTH], ['trend'])).toBe(expected);
  });

  it('is not a bookmark with another comparison', () => {
    const bookmark = toSavedView({ ...EMPTY_VIEW, comparison: 'target' }, [], []);
    expect(isViewApplied(bookmark, toSavedView(EMPTY_VIEW, [], []), [])).toBe(false);
  });
});

describe('a step', () => {
  it('moves the portal’s period if the dashboard has none of its own', () => {
    expect(stepReportingPeriod([{ ...JUNE, scope: 'global' }], 1, calendar)).toMatchObject([
      { values: ['2026-07-01', '2026-07-31'], scope: 'global' },
    ]);
  });

  it('stays within the portal’s period', () => {
    expect(
      stepReportingPeriod([createPeriod(DATE_PRESETS.lastQuarter, 'global'), LAST_MONTH], 1, calendar),
    ).toBeNull();
  });

  it('returns to a default of fixed dates', () => {
    const december = createPeriod({ from: '2026-12-01', to: '2026-12-31' });
    expect(stepReportingPeriod(stepReportingPeriod([december], -1, calendar), 1, calendar, december)).toEqual(
      [december],
    );
  });
});

it('replaces the ranges and drills on the main date by a chosen period', () => {
  const filters = [{ ...JUNE, field: 'day' }, EAST, { ...JUNE, scope: 'drill' }];
  expect(replacePeriod(filters, LAST_WEEK, ['day'])).toEqual([LAST_WEEK, EAST]);
});

it.each([
  ['day', ['2026-06-01', '2026-06-30'], '@period'],
  ['day', ['2026-06-01 09:00:00', '2026-06-01 09:59:59'], 'day'],
  ['shipped', ['2026-06-01', '2026-06-30'], 'shipped'],
])('makes a drill into %s %j one on %s', (field, values, expected) => {
  expect(generalizeDrill({ ...JUNE, field, values }, { periodField: 'day' }).field).toBe(expected);
});

it('lists the rows behind a change without the period and the window', () => {
  const options = { window: { unit: 'year', count: 1 } };
  const widget = widgetDefinitionSchema.parse({ type: 'kpi', datasetId: 'orders', options });
  const range = { from: '2026-06-01', to: '2026-06-30' };
  const change = { dateField: 'day', periodField: 'day', current: range, previous: range, applied: [] };
  const scope = getChangeRowScope({ widget, filters: [LAST_MONTH, EAST], groupFilters: [] }, change, {}, []);
  expect([scope.filters, scope.figure.window]).toEqual([[EAST], undefined]);
});

describe('a KPI', () => {
  const ROWS = createRows(listDates('2025-01-01', '2027-01-08'), (date) => (date < '2026' ? 1 : 2));

  function presentKpi(filters, options, resultChanges = {}) {
    const widget = widgetDefinitionSchema.parse({ type: 'kpi', aggregation: 'sum', options });
    const result = { ...runKpi(ROWS, filters, options), applied: [], ...resultChanges };
    return createWidgetPresenter(widget, result, i18n.getFixedT('en', 'charts'), getFormatters('en'));
  }

  it('names both of its bases', () => {
    const presenter = presentKpi([LAST_MONTH_BY_NAME], { addsPreviousYear: true });
    expect([stateChange(presenter), stateYearChange(presenter)].map(formatChangeStatement)).toEqual([
      '+3.3% vs\u00a0Nov\u00a02026',
      '+100% vs\u00a0Dec\u00a02025',
    ]);
  });

  it('puts the target of the total before a period that only the change from last year names', () => {
    const presenter = presentKpi([], { addsPreviousYear: true, target: 60 });
    const yearOnly = { ...presenter, result: { ...presenter.result, comparison: undefined } };

    expect(describeKpi(yearOnly)).toMatchObject({
      statement: null,
      yearStatement: { period: { name: expect.any(String) } },
      isTargetFirst: true,
    });
  });

  it('states no change if the reader compares with the target', () => {
    expect(stateChange(presentKpi([], { target: 60 }, { comparisonChoice: 'target' }))).toBeNull();
  });

  it('names the month of its target if the reader compares with the target', () => {
    const progress = getTargetProgress(presentKpi([], { target: 60 }, { comparisonChoice: 'target' }));
    expect(progress).toMatchObject({ value: 62, ownPeriodName: 'Dec 2026' });
  });

  it('shows no target if the reader compares with nothing', () => {
    expect(getTargetProgress(presentKpi([], { target: 60 }, { comparisonChoice: 'none' }))).toBeNull();
  });

  it('does not hold the total against a month’s target if the reader’s base has no data', () => {
    const result = { comparisonChoice: { from: '2020-01-01', to: '2020-01-31' }, comparison: undefined };
    expect(getTargetProgress(presentKpi([], { target: 60 }, result))).toBeNull();
  });
});
