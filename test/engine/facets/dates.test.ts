import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { createDailyRows, filterBetween, filterIn } from '../support/run-widget';
import { createColumnDataset, getFacet, staff } from './fixtures';
import { runFacets } from './run-facets';

describe('date presets', () => {
  it('leave out the future', async () => {
    const days = createDailyRows('2024-01-01', 100).map(([day]) => day);
    const { presetCounts } = await getFacet('date', days);
    expect(presetCounts).toMatchObject({
      today: 1,
      last7Days: 7,
      lastMonth: 29,
      yearToDate: 65,
      lastYear: 0,
    });
  });

  it('each have the value of an additive metric', async () => {
    const { facets } = await runFacets([staff], {
      metric: { measure: { field: 'salary', aggregation: 'sum' } },
    });
    expect(facets.hired.presetMetricValues).toMatchObject({
      today: 10,
      thisMonth: 30,
      thisYear: 60,
      lastYear: null,
    });
  });
});

describe('the timeline', () => {
  const getTimeline = async (days, request) => (await getFacet('date', days, request)).timeline;
  const listDays = (dayCount) => createDailyRows('2020-01-01', dayCount).map(([day]) => day);

  it.each([
    [60, 'day'],
    [400, 'week'],
    [1_500, 'month'],
  ])('shows %i days by %s', async (dayCount, grain) => {
    expect((await getTimeline(listDays(dayCount))).grain).toBe(grain);
  });

  it('is no finer than monthly rows', async () => {
    const months = range(1, 7).map((month) => `2023-0${month}-01`);
    expect(await getTimeline(months)).toMatchObject({ grain: 'month', canZoom: false });
  });

  it('leaves out a stray date', async () => {
    expect((await getTimeline([...listDays(30), '9999-12-31'])).periods).toHaveLength(30);
  });

  it('keeps its span under its own selection', async () => {
    const selections = [filterBetween('field', '2020-01-05', '2020-01-06')];
    expect((await getTimeline(listDays(30), { selections })).periods).toHaveLength(30);
  });

  it('zooms in on a month', async () => {
    const zoom = { field: 'field', from: '2020-02-01', to: '2020-02-29' };
    expect((await getTimeline(listDays(1_500), { zoom })).periods).toHaveLength(29);
  });
});

describe('the period', () => {
  const visits = createColumnDataset('date', ['2024-03-04', '2023-01-01'], 'visited');

  it('is suggested in place of the main dates, and counts them together', async () => {
    const { facets } = await runFacets([staff, visits], { includePeriod: true });
    expect(Object.keys(facets)).toEqual(['@period', 'name', 'team', 'site', 'salary']);
    expect(facets['@period'].presetCounts.thisMonth).toBe(3);
  });

  it('ignores its own selection, but not one that names a main date', async () => {
    const selections = [
      filterBetween('@period', '2001-01-01', '2001-12-31'),
      filterIn('hired', '2024-03-05'),
    ];
    const { facets } = await runFacets([staff], { includePeriod: true, selections });
    expect(facets['@period'].presetCounts.thisMonth).toBe(1);
  });
});
