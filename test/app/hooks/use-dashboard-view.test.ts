import { act, waitFor } from '@testing-library/react-native';

import { DomainError } from '@core/errors/domain-error';

import * as toast from '@/components/ui/toast';
import { useDashboardView } from '@/dashboard/view/use-dashboard-view';
import * as globalFilterService from '@/services/global-filters';
import { useSessionStore } from '@/stores/session-store';

import { renderHookWithProviders, SESSION, setOffline, WORKSPACE } from '../support/render';

const createFilter = (field, scope) => ({ field, type: 'text', op: 'in', values: ['x'], scope });
const GLOBAL = createFilter('region', 'global');
const LOCAL = createFilter('channel', 'local');
const DRILL = createFilter('product', 'drill');

function createGlobalFilterDocuments(filters) {
  return [
    { id: `${WORKSPACE.id}_${SESSION.userId}`, workspaceId: WORKSPACE.id, userId: SESSION.userId, filters },
  ];
}

async function renderView() {
  const rendered = await renderHookWithProviders(() => useDashboardView('sales'), {
    documents: { globalFilters: createGlobalFilterDocuments([GLOBAL]) },
  });
  await waitFor(() => expect(rendered.result.current.isReady).toBe(true));
  return rendered;
}

let saveGlobalFilter;

beforeEach(() => {
  useSessionStore.setState({ session: null });
  saveGlobalFilter = jest.spyOn(globalFilterService, 'saveGlobalFilter').mockReset().mockResolvedValue();
});

it('orders filters as global, local, drill', async () => {
  const { result } = await renderView();
  act(() => result.current.replaceFilters([DRILL, LOCAL, GLOBAL]));
  expect(result.current.filters).toEqual([GLOBAL, LOCAL, DRILL]);
});

it('drills into a month at the grain of weeks', async () => {
  const { result } = await renderView();
  const march = { label: '2026-03-01', value: 1 };
  const chart = { dimension: { name: 'day', type: 'date' }, groups: [march], timeline: { grain: 'month' } };
  act(() => result.current.drillDown('trend', chart, march));
  expect(result.current).toMatchObject({
    filters: [GLOBAL, { field: 'day', values: ['2026-03-01', '2026-03-31'] }],
    grains: { trend: 'week' },
  });
});

it('leaves the global filter alone when a bookmark is applied', async () => {
  const { result } = await renderView();
  await act(async () => result.current.applyBookmark({ filters: [DRILL], grains: {} }));
  expect(result.current.filters).toEqual([GLOBAL, DRILL]);
  expect(saveGlobalFilter).not.toHaveBeenCalled();
});

it('forgets the view at sign-out', async () => {
  const firstSession = await renderView();
  act(() => firstSession.result.current.addDrill([DRILL]));
  firstSession.unmount();
  useSessionStore.setState({ session: null });
  expect((await renderView()).result.current.filters).toEqual([GLOBAL]);
});

describe('a change of the global filter', () => {
  it('shows at once, and is rolled back with a message if the write fails', async () => {
    const showToast = jest.spyOn(toast, 'showToast').mockImplementation();
    let rejectWrite;
    saveGlobalFilter.mockReturnValue(new Promise((_resolve, reject) => (rejectWrite = reject)));
    const { result } = await renderView();
    await act(async () => result.current.replaceFilters([]));
    expect(result.current.filters).toEqual([]);

    await act(async () => rejectWrite(new DomainError('roleNotAllowed')));
    expect(result.current.filters).toEqual([GLOBAL]);
    expect(showToast).toHaveBeenCalledWith('Your role does not allow this', { tone: 'error' });
  });

  it("gives way to another device's later change", async () => {
    const remoteFilter = createFilter('segment', 'global');
    const { result, setDocuments } = await renderView();
    await act(async () => result.current.replaceFilters([]));
    await setDocuments('globalFilters', createGlobalFilterDocuments([remoteFilter]));
    await waitFor(() => expect(result.current.filters).toEqual([remoteFilter]));
  });

  it('made offline is not written on reconnecting', async () => {
    const { result } = await renderView();
    await setOffline(true);
    await act(async () => result.current.replaceFilters([]));
    await setOffline(false);
    expect(result.current.filters).toEqual([]);
    expect(saveGlobalFilter).not.toHaveBeenCalled();
  });
});
