import { fireEvent, screen } from '@testing-library/react-native';

import { filterBetween, filterIn } from '@test/engine/support/run-widget';

import { LIGHT_THEME } from '@/theme/themes';

import { layOutPlot, renderDashboard, selectPointFromEnd } from '../render-dashboard';
import { RISING_ROWS } from './weekly-rows';

jest.useFakeTimers();

const BAR = { type: 'bar', dimension: 'region' };

describe('bar', () => {
  const createRegionRows = (amounts) => amounts.map((amount, index) => ['2026-06-01', amount, `R${index}`]);

  it('shows the value and share of each group', async () => {
    await renderDashboard([BAR], createRegionRows([15, 5]));

    expect(await screen.findByRole('button', { name: 'R0: 15, 75%' })).toBeVisible();
  });

  it('draws negative values on the other side of zero', async () => {
    await renderDashboard([BAR], createRegionRows([30, -10]));

    const [positiveBar, negativeBar] = await screen.findAllByTestId('bar');

    expect(positiveBar).toHaveStyle({ left: '25%', width: '75%' });
    expect(negativeBar).toHaveStyle({ left: '0%', width: '25%' });
  });

  it('keeps a large remainder out of the scale', async () => {
    await renderDashboard([{ ...BAR, options: { topCount: 1 } }], createRegionRows([10, 9, 9, 9]));

    expect((await screen.findAllByTestId('bar'))[0]).toHaveStyle({ width: '100%' });
  });

  it('expands from five bars to all of them', async () => {
    await renderDashboard([BAR], createRegionRows([9, 8, 7, 6, 5, 4, 3]));
    expect(await screen.findAllByTestId('bar')).toHaveLength(5);

    fireEvent.press(screen.getByRole('button', { name: 'Show all 7' }));

    expect(screen.getAllByTestId('bar')).toHaveLength(7);
  });

  it('shows all of a top ten without expanding', async () => {
    const rows = createRegionRows([13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
    await renderDashboard([{ ...BAR, options: { topCount: 10 } }], rows);

    expect(await screen.findAllByLabelText(/^R\d+: /)).toHaveLength(10);
  });

  it('draws a single group beyond the top N as the remainder', async () => {
    await renderDashboard([{ ...BAR, options: { topCount: 2 } }], createRegionRows([9, 8, 7]));

    expect((await screen.findAllByTestId('bar'))[2]).toHaveStyle({
      backgroundColor: LIGHT_THEME.colors.chartMuted,
    });
  });

  it('draws a loss in another colour than a profit', async () => {
    await renderDashboard([BAR], createRegionRows([30, -10]));

    expect((await screen.findAllByTestId('bar'))[1]).toHaveStyle({
      backgroundColor: LIGHT_THEME.colors.dangerText,
    });
  });

  it("keeps a series' colour when a drill-down makes it the first", async () => {
    await renderDashboard([{ ...BAR, options: { splitBy: 'amount' } }], createRegionRows([30, 10]));

    fireEvent(await screen.findByLabelText(/^R1: 10/), 'longPress');

    await screen.findByLabelText('R1: 10, 100%');
    expect(screen.getByTestId('bar')).toHaveStyle({ backgroundColor: LIGHT_THEME.series[1] });
  });

  it('compares a group with its own earlier value despite a filter and a cap', async () => {
    const rows = [
      ['2026-03-01', 8, 'A'],
      ['2026-03-01', 90, 'B'],
      ['2026-04-30', 10, 'A'],
      ['2026-04-30', 2, 'B'],
      ['2026-04-30', 1, 'C'],
    ];
    const localFilters = [filterBetween('day', '2026-04-01', '2026-04-30')];
    await renderDashboard(
      [{ ...BAR, localFilters, options: { topCount: 1, comparison: 'previous-period' } }],
      rows,
    );

    expect(await screen.findByRole('button', { name: 'A: 10, 77%, +25%' })).toBeVisible();
  });

  it('draws dates as columns whose tooltip offers the drill-down', async () => {
    await renderDashboard([{ ...BAR, dimension: 'day', options: { grain: 'week' } }], RISING_ROWS);
    await layOutPlot();

    selectPointFromEnd();
    fireEvent.press(screen.getByRole('button', { name: 'Drill down' }));

    expect(await screen.findByText(/^Steady at 170\./)).toBeVisible();
  });

  it('names the filters that removed all rows', async () => {
    await renderDashboard(
      [{ ...BAR, localFilters: [filterIn('region', 'West')] }],
      [['2026-06-01', 1, 'North']],
    );

    expect(await screen.findByText('No rows match these filters')).toBeVisible();
    expect(screen.getByText('region: West')).toBeVisible();
  });
});
