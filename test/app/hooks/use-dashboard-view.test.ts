import { act, renderHook, waitFor } from '@testing-library/react-native';

import { DomainError } from '@core/errors/domain-error';

import { useFilterDraft } from '@/components/filters/use-filter-draft';
import { useBookmarks } from '@/dashboard/bookmarks/use-bookmarks';
import { useWidgetControls } from '@/dashboard/hooks/use-widget-controls';
import { useDashboardView } from '@/dashboard/view/use-dashboard-view';
import * as toast from '@/lib/toast';
import * as bookmarkService from '@/services/bookmarks';
import * as globalFilterService from '@/services/global-filters';
import { useSessionStore } from '@/stores/session-store';
import { useViewAsStore } from '@/stores/view-as-store';

import { renderHookWithProviders, SESSION, setOffline, WORKSPACE } from '../support/render';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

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
  const controls = renderHook(() => useWidgetControls(result.current, 'trend')).result.current;
  act(() => controls.drillDown(chart, march));
  expect(result.current).toMatchObject({
    filters: [GLOBAL, { field: 'day', values: ['2026-03-01', '2026-03-31'] }],
    grains: { trend: 'week' },
  });
});

it('leaves the global filter alone when a bookmark from version 1 is applied', async () => {
  const { result } = await renderView();
  await act(async () => result.current.applyBookmark({ filters: [DRILL], grains: {} }));
  expect(result.current.filters).toEqual([GLOBAL, DRILL]);
  expect(saveGlobalFilter).not.toHaveBeenCalled();
});

it('forgets the view at sign-out', async () => {
  const firstSession = await renderView();
  act(() => firstSession.result.current.addDrill([DRILL], {}));
  firstSession.unmount();
  useSessionStore.setState({ session: null });
  expect((await renderView()).result.current.filters).toEqual([GLOBAL]);
});

it('starts from the default while viewing as another member', async () => {
  const { result } = await renderView();
  act(() => result.current.replaceFilters([GLOBAL, LOCAL]));
  const viewedMember = { userId: 'user-2', role: 'viewer', groupIds: [] };
  await act(async () => useViewAsStore.setState({ viewedMember }));
  expect(result.current.filters).not.toContainEqual(LOCAL);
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

  it('made offline is written on reconnecting', async () => {
    const { result } = await renderView();
    await setOffline(true);
    await act(async () => result.current.replaceFilters([]));
    expect(saveGlobalFilter).not.toHaveBeenCalled();

    await setOffline(false);
    expect(saveGlobalFilter.mock.calls).toEqual([[expect.objectContaining({ filters: [] })]]);
  });

  it('stays in effect if the write gets no answer', async () => {
    saveGlobalFilter.mockRejectedValue(new DomainError('timeout'));
    const { result } = await renderView();
    await act(async () => result.current.replaceFilters([]));
    expect(saveGlobalFilter).toHaveBeenCalledTimes(1);
    expect(result.current.filters).toEqual([]);
  });

  it('by a bookmark is undone together with the rest of its view', async () => {
    const showToast = jest.spyOn(toast, 'showToast').mockImplementation();
    const { result } = await renderView();
    await act(async () => result.current.replaceFilters([GLOBAL, LOCAL]));
    await act(async () =>
      result.current.applyBookmark({ name: 'All', globalFilters: [], filters: [DRILL], grains: {} }),
    );
    expect(result.current.filters).toEqual([DRILL]);

    await act(async () => showToast.mock.lastCall[1].action.onPress());
    expect(result.current.filters).toEqual([GLOBAL, LOCAL]);
  });
});

it("keeps the global filter when a dashboard's sheet is cleared", () => {
  const filters = [GLOBAL, LOCAL, DRILL];
  const { result } = renderHook(() => useFilterDraft(filters, 'local'));
  act(() => result.current.clear());
  expect(result.current).toMatchObject({ filters: [GLOBAL], clearableCount: 0 });
});

describe('bookmarks', () => {
  const content = { dashboard: { id: 'sales', datasetIds: [] }, widgets: [] };
  const useSubject = () => useBookmarks(content, useDashboardView('sales'), true);

  it('are deleted one per double tap', async () => {
    jest.spyOn(toast, 'showToast').mockImplementation();
    const deleteBookmark = jest.spyOn(bookmarkService, 'deleteBookmark').mockResolvedValue();
    const { result } = await renderHookWithProviders(useSubject);
    await act(async () => {
      result.current.deleteWithUndo({ key: 'first' });
      result.current.deleteWithUndo({ key: 'second' });
    });
    expect(deleteBookmark.mock.calls).toEqual([[{ key: 'first' }]]);
  });

  it('keep their key when Add is repeated after a lost answer', async () => {
    const createBookmark = jest.spyOn(bookmarkService, 'createBookmark').mockResolvedValue();
    createBookmark.mockRejectedValueOnce(new DomainError('timeout'));
    const { result } = await renderHookWithProviders(useSubject);
    await expect(result.current.addCurrentView('South')).rejects.toThrow();
    await result.current.addCurrentView('South');
    const [firstKey, secondKey] = createBookmark.mock.calls.map(([{ key }]) => key);
    expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
  });
});
