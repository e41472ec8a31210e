import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DomainError } from '@core/errors/domain-error';
import { resolveDateBounds } from '@core/queries/date-filters';
import { createPeriodFilter } from '@core/queries/period-filters';
import { getCalendar } from '@core/time/time-zone';
import { createDailyRows } from '@test/engine/support/run-widget';

import { arrangeWidgetRows } from '@/dashboard/widget-rows';
import { queryClient } from '@/lib/query-client';
import { WidgetScreen } from '@/screens/widget-screen';

import { setOffline, WORKSPACE } from '../support/render';
import {
  createQueryHandler,
  createWidgetDocuments,
  DASHBOARD,
  layOutPlot,
  renderDashboard,
  selectPointFromEnd,
} from './render-dashboard';

jest.useFakeTimers({ now: Date.parse('2026-12-31T12:00Z') });

const BAR = { type: 'bar', dimension: 'region' };
const ROWS = [
  ['2026-06-01', 10, 'North'],
  ['2026-06-02', 5, 'North'],
  ['2026-06-03', 7, 'South'],
];
const IN_JUNE = { defaultView: { filters: [createPeriodFilter({ from: '2026-06-01', to: '2026-06-30' })] } };

const findBar = (name) => screen.findByRole('button', { name });
const findAllBars = () => screen.findAllByLabelText(/^North: 15/);

function listRequestedMonths(callServer, widgetId) {
  return callServer.mock.calls
    .flatMap(([, { requests }]) => requests)
    .filter((request) => request.widgetId === widgetId)
    .map(({ filters }) => resolveDateBounds(filters[0], getCalendar(WORKSPACE, Date.now())).from.slice(0, 7));
}

describe('dashboard screen', () => {
  it('asks for all twenty widgets in one call and draws those off screen later', async () => {
    const { callServer } = await renderDashboard(Array(20).fill(BAR), ROWS);

    expect((await screen.findAllByLabelText(/^North: 15/)).length).toBeLessThan(20);
    await waitFor(() => expect(screen.getAllByLabelText(/^North: 15/).length).toBe(20), {
      interval: 500,
    });
    expect(callServer.mock.calls.map(([, { requests }]) => requests.length)).toEqual([20]);
  });

  it('asks in that call for the neighbouring periods of the widgets on screen', async () => {
    const { callServer } = await renderDashboard(Array(20).fill(BAR), ROWS, { dashboard: IN_JUNE });
    await findAllBars();

    expect(callServer).toHaveBeenCalledTimes(1);
    expect(listRequestedMonths(callServer, 'sales_0')).toEqual(['2026-06', '2026-05', '2026-07']);
    expect(listRequestedMonths(callServer, 'sales_19')).toEqual(['2026-06']);
  });

  it('asks for the neighbouring periods of the other widgets once the reader scrolls', async () => {
    const { callServer } = await renderDashboard(Array(20).fill(BAR), ROWS, { dashboard: IN_JUNE });
    await findAllBars();

    fireEvent.scroll(screen.getByTestId('widget-stack'), { nativeEvent: { contentOffset: { y: 600 } } });

    await waitFor(() => expect(listRequestedMonths(callServer, 'sales_19')).toHaveLength(3));
    expect(callServer).toHaveBeenCalledTimes(2);
  });

  it('shows the default period as a label to a viewer for whom the date is closed', async () => {
    const handleQuery = createQueryHandler(createWidgetDocuments([BAR]), ROWS);
    const answerQuery = async (request) => ({ ...(await handleQuery(request)), periodField: undefined });
    await renderDashboard([BAR], ROWS, { role: 'viewer', dashboard: IN_JUNE, answerQuery });

    expect(await screen.findByRole('group', { name: /^Period: Jun/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /period/i })).not.toBeOnTheScreen();
  });

  it('listens to bookmarks only once their panel is opened', async () => {
    const { listSources } = await renderDashboard([BAR], ROWS);
    const listCollections = () => listSources().map(({ collection }) => collection);
    await findAllBars();
    expect(listCollections()).not.toContain('bookmarks');

    fireEvent.press(screen.getByRole('button', { name: 'Bookmarks' }));

    expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
  });

  it('drills all twenty widgets down in one call', async () => {
    const { callServer } = await renderDashboard(Array(20).fill(BAR), ROWS);

    fireEvent((await screen.findAllByLabelText(/^South: 7/))[0], 'longPress');

    await waitFor(() => expect(screen.getAllByLabelText('South: 7, 100%').length).toBe(20), {
      interval: 500,
    });
    expect(callServer.mock.calls.map(([, { requests }]) => requests.length)).toEqual([20, 20]);
  });

  it('loads the drill-down of the tiles on screen while a bar is being held', async () => {
    const { callServer } = await renderDashboard(Array(20).fill(BAR), ROWS);
    const [bar] = await screen.findAllByLabelText(/^South: 7/);
    fireEvent(bar, 'pressIn');
    await waitFor(() => expect(callServer).toHaveBeenCalledTimes(2));
    expect(callServer.mock.lastCall[1].requests.length).toBeLessThan(8);
    callServer.mockReturnValue(new Promise(() => undefined));

    fireEvent(bar, 'longPress');

    expect((await screen.findAllByLabelText('South: 7, 100%'))[0]).toBeOnTheScreen();
    await waitFor(() => expect(callServer).toHaveBeenCalledTimes(3));
  });

  it('asks for the other tiles in one call after a drill-down that was loaded ahead', async () => {
    const { callServer } = await renderDashboard(Array(20).fill(BAR), ROWS);
    fireEvent.press((await screen.findAllByLabelText(/^South: 7/))[0]);
    await waitFor(() => expect(callServer).toHaveBeenCalledTimes(2));
    const prefetchedCount = callServer.mock.lastCall[1].requests.length;
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    fireEvent.press(screen.getByText('Drill down'));

    await waitFor(() => expect(callServer).toHaveBeenCalledTimes(3));
    expect(callServer.mock.lastCall[1].requests).toHaveLength(20 - prefetchedCount);
  });

  it.each(['line', 'bar'])('loads the drill-down of a period while a %s shows its tooltip', async (type) => {
    const { callServer } = await renderDashboard([{ type, dimension: 'day' }], ROWS);
    await layOutPlot();
    selectPointFromEnd();

    await waitFor(() => expect(callServer).toHaveBeenCalledTimes(2));
    expect(callServer.mock.lastCall[1].requests).toMatchObject([{ filters: [{ scope: 'drill' }] }]);
  });

  it('keeps the old numbers under a spinner while a drill-down loads', async () => {
    let releaseQuery;
    const pendingQuery = new Promise((resolve) => (releaseQuery = resolve));
    await renderDashboard([BAR], ROWS, { beforeQuery: ({ filters }) => filters.length > 0 && pendingQuery });

    fireEvent(await findBar(/^South: 7/), 'longPress');

    expect(await screen.findByLabelText('Loading')).toBeVisible();
    expect(screen.getByLabelText(/^North: 15/)).toBeOnTheScreen();
    releaseQuery();
    await waitFor(() => expect(screen.queryByLabelText(/^North: 15/)).not.toBeOnTheScreen());
  });

  it('offers Retry after a timeout', async () => {
    await renderDashboard([BAR], ROWS, {
      beforeQuery: jest.fn().mockRejectedValueOnce(new DomainError('timeout')),
    });
    expect(await screen.findByText('Taking longer than usual')).toBeVisible();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await findBar(/^North: 15/)).toBeVisible();
  });

  it('shows "Data source removed" without Retry', async () => {
    await renderDashboard([BAR], ROWS, {
      beforeQuery: () => Promise.reject(new DomainError('dataSourceRemoved')),
    });

    expect(await screen.findByText('Data source removed')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('shows the age of the data', async () => {
    await renderDashboard([BAR], ROWS);

    expect(await screen.findByText('Data updated just now')).toBeVisible();
  });

  it('withdraws the numbers from a viewer when the dashboard is unpublished', async () => {
    const { setDocuments } = await renderDashboard([BAR], ROWS, { role: 'viewer' });
    await findBar(/^North: 15/);

    await setDocuments('dashboards', [{ ...DASHBOARD, state: 'draft' }]);

    expect(await screen.findByText('Dashboard not available')).toBeVisible();
    expect(screen.queryByLabelText(/^North: 15/)).toBeNull();
  });

  it.each(['viewer', 'analyst'])('hides Edit from a %s who does not own the dashboard', async (role) => {
    await renderDashboard([BAR], ROWS, { role });
    await findBar(/^North: 15/);

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('disables Edit offline', async () => {
    await renderDashboard([BAR], ROWS);
    await findBar(/^North: 15/);

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  });
});

describe('widget screen', () => {
  const renderFullScreen = (widget, rows, params) =>
    renderDashboard([widget], rows, { component: WidgetScreen, params: { widgetKey: 'key-0', ...params } });

  it('shows a chart as a table with its shares', async () => {
    await renderFullScreen(BAR, ROWS, { mode: 'table' });

    expect(await screen.findByText('68.2%')).toBeVisible();
  });

  it('returns to the first page when the order changes', async () => {
    await renderFullScreen(
      { type: 'table', options: { columns: ['day'] } },
      createDailyRows('2026-01-01', 120, 1),
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Next page' }));
    expect(await screen.findByText('51–100 of 120')).toBeVisible();

    fireEvent.press(screen.getByRole('button', { name: 'Sort by day' }));

    expect(await screen.findByText('1–50 of 120')).toBeVisible();
    expect(screen.getByText('Apr 30, 2026')).toBeVisible();
  });

  it('says when the widget no longer exists', async () => {
    await renderFullScreen(BAR, ROWS, { widgetKey: 'removed' });

    expect(await screen.findByText('This widget was removed')).toBeVisible();
  });
});

describe('widget rows', () => {
  it('pairs neighbouring KPIs only', () => {
    const widgets = ['kpi', 'kpi', 'kpi', 'line', 'kpi'].map((type) => ({ type }));

    expect(arrangeWidgetRows(widgets, true).map((row) => row.length)).toEqual([2, 1, 1, 1]);
  });
});
