import { planDashboardSave } from '@core/dashboards/dashboard-writes';
import { DomainError } from '@core/errors/domain-error';
import { renderWithProviders, setOffline } from '@test/app/support/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DashboardEditor } from '@/dashboard/editor/dashboard-editor';
import * as dashboardService from '@/services/dashboards';

import {
  answerQuery,
  createStored,
  DATASET,
  getWidgetTitles,
  pressControl,
  renderEditor,
} from './render-editor';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

async function saveWithTitle(title) {
  fireEvent.changeText(screen.getByLabelText('Dashboard title'), title);
  await pressControl('Save');
}

describe('saving', () => {
  it('is disabled for a published dashboard without widgets', async () => {
    await renderEditor(['A'], { state: 'published' });
    await pressControl('Actions for A');
    await pressControl('Remove');
    await screen.findByText('Add a widget, or unpublish');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('requires a title', async () => {
    const saveDashboard = await renderEditor(['A']);
    await saveWithTitle('  ');
    await screen.findByText('Give the dashboard a title');
    expect(saveDashboard).not.toHaveBeenCalled();
  });

  it('shows a toast and keeps the work when the write is refused', async () => {
    const saveDashboard = await renderEditor(['A']);
    saveDashboard.mockRejectedValue(new DomainError('roleNotAllowed'));
    await saveWithTitle('Edited');
    await screen.findByText('Your role does not allow this');
    expect(screen.getByDisplayValue('Edited')).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    await renderEditor(['A']);
    await setOffline(true);
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });
});

describe('saving over a newer revision', () => {
  async function saveOverRevision(titles, state) {
    const latest = createStored(titles, { state, stored: createStored(['A']) });
    jest.spyOn(dashboardService, 'fetchStoredDashboard').mockResolvedValue(latest);
    const saveDashboard = await renderEditor(['A']);
    saveDashboard.mockRejectedValueOnce(new DomainError('dashboardConflict'));
    await saveWithTitle('Edited');
    return saveDashboard;
  }

  it("loads the other author's widgets on request", async () => {
    await saveOverRevision(['A', 'Theirs']);
    await pressControl('Discard mine and load theirs');
    await waitFor(() => expect(getWidgetTitles()).toEqual(['A', 'Theirs']));
  });

  it('bases the next save on a revision that only changed the state', async () => {
    const saveDashboard = await saveOverRevision(['A'], 'published');
    await screen.findByText(/status of this dashboard has changed/);
    await pressControl('Save');
    await screen.findByText('Saved. The portal is updated.');
    expect(saveDashboard).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: 'Edited', baseRevision: 2 }),
    );
  });
});

describe('viewer access', () => {
  const AMOUNT = { key: 'A', type: 'kpi', datasetId: DATASET.id, measure: 'Amount', aggregation: 'sum' };

  async function renderDashboard({ state, widgets = [AMOUNT], viewerFields } = {}) {
    const { dashboard: identity } = createStored([]);
    const stored = planDashboardSave(
      { identity, stored: null, state, draft: { title: 'Sales', widgets, viewerFields } },
      0,
    );
    const saveDashboard = jest.fn();
    await renderWithProviders(<DashboardEditor stored={stored} />, {
      documents: { datasets: [DATASET] },
      callables: { saveDashboard },
      answerQuery,
    });
    return saveDashboard;
  }

  it('stores the proposal that Publish describes', async () => {
    const saveDashboard = await renderDashboard();
    await pressControl('Publish');
    await screen.findByText('Amount by Region and Day');
    fireEvent.press(screen.getAllByText('Publish').at(-1));
    await screen.findByText('Published to the portal');
    expect(saveDashboard.mock.lastCall[0].viewerFields).toEqual({ orders: ['Region', 'Day'] });
  });

  it.each([
    ['Single values of Amount, such as the lowest and highest', AMOUNT, ['Amount']],
    ['Amount by Day', AMOUNT, []],
    ['Amount by Customer', { ...AMOUNT, type: 'bar', dimension: 'Customer' }, []],
    ['Every row of Customer and Amount', { ...AMOUNT, type: 'table', dimension: 'Customer' }, []],
  ])('says "%s"', async (expected, widget, openFields) => {
    await renderDashboard({ widgets: [widget], viewerFields: { orders: openFields } });
    await pressControl('Publish');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('is shown before a published dashboard is saved with a dataset that has no list', async () => {
    const saveDashboard = await renderDashboard({ state: 'published' });
    await saveWithTitle('Edited');
    await screen.findByText('Amount by Region and Day');
    expect(saveDashboard).not.toHaveBeenCalled();
  });
});
