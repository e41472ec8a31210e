import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createDailyRows } from '@test/engine/support/run-widget';

import * as marks from '@/dashboard/charts/marks';
import * as plotAxes from '@/dashboard/charts/plot-axes';
import * as haptics from '@/lib/haptics';

import { layOutPlot, renderDashboard } from './render-dashboard';

jest.useFakeTimers();

async function renderThreeDays() {
  await renderDashboard([{ type: 'line', dimension: 'day' }], createDailyRows('2026-01-05', 3, 10));
  await layOutPlot();
}

/** Drags from the middle of the plot to `x`. */
function scrubTo(x) {
  return act(async () => fireGestureHandler(getByGestureTestId('scrub'), [{ x: 165 }, { x }]));
}

describe('scrubbing', () => {
  it('moves the tooltip without rendering the axes or marks', async () => {
    const components = [jest.spyOn(plotAxes, 'PlotAxes'), jest.spyOn(marks, 'LineMark')];
    const getRenderCounts = () => components.map((component) => component.mock.calls.length);
    await renderThreeDays();
    const initialCounts = getRenderCounts();

    await scrubTo(0);

    expect(screen.getByText('Mon, Jan 5, 2026')).toBeVisible();
    expect(initialCounts).not.toContain(0);
    expect(getRenderCounts()).toEqual(initialCounts);
  });

  it('plays a haptic tick only when the point changes', async () => {
    await renderThreeDays();
    const playHaptic = jest.spyOn(haptics, 'playHaptic');

    for (const x of [0, 10, 320]) await scrubTo(x);

    expect(playHaptic.mock.calls).toEqual([['selection'], ['selection']]);
  });
});
