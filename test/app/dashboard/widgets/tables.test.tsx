import { fireEvent, screen } from '@testing-library/react-native';

import { range } from 'd3-array';

import { createDailyRows } from '@test/engine/support/run-widget';

import { renderDashboard } from '../render-dashboard';

jest.useFakeTimers();

describe('table', () => {
  it('shows five rows and the row count in the tile', async () => {
    await renderDashboard(
      [{ type: 'table', options: { columns: ['amount'] } }],
      createDailyRows('2026-01-01', 60, 1.5),
    );

    expect(await screen.findAllByText('1.5')).toHaveLength(5);
    expect(screen.getByText('60 rows · 1 column')).toBeVisible();
  });
});

describe('pivot', () => {
  const PIVOT = {
    type: 'pivot',
    dimension: 'region',
    measure: null,
    options: {
      columnDimension: { field: 'day', grain: 'month' },
      measures: [{ measure: { field: 'amount', aggregation: 'sum' } }],
    },
  };
  /** In month n of 2025, the North sells n and the South 100. The first months start out of view. */
  const ROWS = range(1, 13).flatMap((month) => {
    const day = `2025-${String(month).padStart(2, '0')}-01`;
    return [
      [day, month, 'North'],
      [day, 100, 'South'],
    ];
  });

  it('opens the details of a number that started out of view', async () => {
    await renderDashboard([PIVOT], ROWS);

    fireEvent.press(await screen.findByLabelText(/^North, Jan\w*\s2025: Amount 1$/));

    expect(await screen.findByText(/^North, Jan\w*\s2025 · Amount$/)).toBeOnTheScreen();
  });

  it('drills into a row on a long press of its label', async () => {
    await renderDashboard([PIVOT], ROWS);

    fireEvent(await screen.findByLabelText('North'), 'longPress');

    expect(await screen.findByLabelText('Total: Amount 78')).toBeOnTheScreen();
  });

  it('answers a long press of the grand total, which has no drill-down, as a tap', async () => {
    await renderDashboard([PIVOT], ROWS);

    fireEvent(await screen.findByLabelText('Total: Amount 1,278'), 'longPress');

    expect(await screen.findByText('Total · Amount')).toBeOnTheScreen();
  });
});
