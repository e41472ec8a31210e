import { screen } from '@testing-library/react-native';

import { createDailyRows } from '@test/engine/support/run-widget';

import { renderDashboard } from '../render-dashboard';

jest.useFakeTimers();

describe('KPI', () => {
  const createMonthRows = (previous, current) => [
    ['2026-05-01', previous],
    ['2026-06-30', current],
  ];

  it('compares a partial month with the same days of the month before, and names both', async () => {
    await renderDashboard(
      [{ type: 'kpi' }],
      [...createDailyRows('2026-05-01', 31, 10), ...createDailyRows('2026-06-01', 10, 12)],
    );

    expect(
      await screen.findByRole('button', {
        name: /^Amount: 430, All dates, Jun\W1\W+10: 120, \+20% vs\WMay\W1\W+10$/,
      }),
    ).toBeVisible();
    expect(screen.getByText('120')).toBeVisible();
  });

  it.each([
    [-40, -10, '+75%'],
    [-40, -60, '−50%'],
    [0, 15, '+15'],
    [0, 0, 'No change'],
  ])('describes the change from %d to %d as "%s"', async (previous, current, expectedLabel) => {
    await renderDashboard([{ type: 'kpi' }], createMonthRows(previous, current));

    expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
  });

  it('gives the change of a rate in points', async () => {
    await renderDashboard(
      [{ type: 'kpi', aggregation: 'avg', options: { format: { style: 'percent' } } }],
      createMonthRows(0.935, 0.912),
    );

    expect(await screen.findByLabelText('−2.3 points')).toBeVisible();
  });

  it.each([
    ['up', 'Below target 50'],
    ['down', 'Target 50 met'],
  ])('judges the target when %s is good', async (goodDirection, expectedText) => {
    await renderDashboard([{ type: 'kpi', options: { target: 50, goodDirection } }], createMonthRows(10, 20));

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});
