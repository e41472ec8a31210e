import { createDashboard, createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { range } from 'd3-array';
import { beforeAll, expect, test } from 'vitest';

const LINE = { type: 'line', dimension: 'day', measure: 'amount', aggregation: 'sum' };
let team, datasetId, widgetId;

beforeAll(async () => {
  team = await createTeam();
  datasetId = await createDataset(team.analyst, team.workspaceId, {
    fields: [
      { name: 'day', type: 'date' },
      { name: 'amount', type: 'number' },
    ],
    rows: range(1, 13).map((month) => ({
      day: `2024-${String(month).padStart(2, '0')}-01`,
      amount: 100 * month,
    })),
  });
  const widgets = [{ ...LINE, datasetId, options: { forecastPeriods: 1 } }];
  [widgetId] = (await createDashboard(team.analyst, team.workspaceId, { widgets })).widgetIds;
});

test('a plain request for a line with forecastPeriods returns its forecast', async () => {
  const { forecast } = await team.viewer.call('aggregate', { widgetId });

  const value = expect.closeTo(1_300);
  expect(forecast).toEqual([{ label: '2025-01-01', value, lower: value, upper: value }]);
});

test('a request can leave the forecast out', async () => {
  const result = await team.viewer.call('aggregate', { widgetId, includesForecast: false });

  expect([result.forecast, result.omitsForecast]).toEqual([undefined, true]);
});

test.each([0, 1.5, 101])('forecastPeriods of %d is refused', async (forecastPeriods) => {
  const call = team.analyst.call('aggregate', {
    widget: { ...LINE, datasetId, options: { forecastPeriods } },
  });

  await expect(call).rejects.toThrow(/forecastPeriods/);
});
