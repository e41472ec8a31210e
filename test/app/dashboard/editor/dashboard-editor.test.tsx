import { planDashboardSave } from '@core/dashboards/dashboard-writes';
import { DomainError } from '@core/errors/domain-error';
import { renderWithProviders, setOffline, WORKSPACE } from '@test/app/support/render';
import { ORDERS_PROFILE } from '@test/support/field-profiles';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { DashboardEditor } from '@/dashboard/editor/dashboard-editor';
import * as dashboardService from '@/services/dashboards';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const DATASET = {
  id: ORDERS_PROFILE.datasetId,
  workspaceId: WORKSPACE.id,
  name: 'Orders',
  ownerId: 'colleague',
  fields: ORDERS_PROFILE.fields,
  rowCount: 1000,
  version: 1,
  updatedAt: 0,
};

const DATASETS = [
  DATASET,
  { ...DATASET, id: 'archive', name: 'Archive' },
  {
    ...DATASET,
    id: 'returns',
    name: 'Returns',
    fields: DATASET.fields.filter(({ name }) => name !== 'Region'),
  },
];

/** A colleague's dashboard, so that the signed-in admin saves it through the callable. */
function createStored(titles, { state, stored = null, definition } = {}) {
  const identity = { id: 'sales', workspaceId: WORKSPACE.id, ownerId: 'colleague' };
  const widgets = titles.map((title) => ({
    key: title,
    title,
    type: 'kpi',
    datasetId: DATASET.id,
    ...definition,
  }));
  const viewerFields = state === 'published' ? { [DATASET.id]: ['Region'] } : {};
  return planDashboardSave({ identity, stored, state, draft: { title: 'Sales', widgets, viewerFields } }, 0);
}

function answerQuery({ kind, datasetId }) {
  if (kind !== 'profile') throw new DomainError('serverFault');
  const { fields } = DATASETS.find(({ id }) => id === datasetId);
  return { ...ORDERS_PROFILE, datasetId, fields, datasetVersion: 1 };
}

async function renderEditor(titles = [], options = {}) {
  const saveDashboard = jest.fn();
  await renderWithProviders(<DashboardEditor stored={createStored(titles, options)} />, {
    documents: { datasets: DATASETS },
    callables: { saveDashboard },
    answerQuery,
  });
  return saveDashboard;
}

const pressControl = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const getWidgetTitles = () =>
  screen
    .getAllByLabelText(/^Actions for/)
    .map(({ props }) => props.accessibilityLabel.replace('Actions for ', ''));

async function startWidget(typeName) {
  await pressControl('Add widget');
  await pressControl(new RegExp(`^${typeName}`));
}

async function saveWithTitle(title) {
  fireEvent.changeText(screen.getByLabelText('Dashboard title'), title);
  await pressControl('Save');
}

beforeEach(() => jest.clearAllMocks());

describe('widget list', () => {
  it.each([
    ['Move up', ['B', 'A', 'C']],
    ['Move down', ['A', 'C', 'B']],
    ['Duplicate', ['A', 'B', 'B', 'C']],
    ['Remove', ['A', 'C']],
  ])('applies %s to the middle widget', async (action, expected) => {
    await renderEditor(['A', 'B', 'C']);
    await pressControl('Actions for B');
    await pressControl(action);
    await waitFor(() => expect(getWidgetTitles()).toEqual(expected));
  });

  it('restores a removed widget at its index on Undo', async () => {
    await renderEditor(['A', 'B', 'C']);
    await pressControl('Actions for B');
    await pressControl('Remove');
    await pressControl('Undo');
    await waitFor(() => expect(getWidgetTitles()).toEqual(['A', 'B', 'C']));
  });

  it('disables Add widget at 20 widgets', async () => {
    await renderEditor([...'ABCDEFGHIJKLMNOPQRST']);
    expect(screen.getByLabelText('Add widget')).toBeDisabled();
  });
});

describe('widget form', () => {
  it('adds a titled chart in three taps', async () => {
    await renderEditor();
    await startWidget('Bar');
    await screen.findByLabelText('Measure: Amount');
    await pressControl('Add');
    await waitFor(() => expect(getWidgetTitles()).toEqual(['Amount by Region']));
  });

  it('disables Sum for a text measure', async () => {
    await renderEditor();
    await startWidget('KPI');
    await pressControl('Measure: Amount');
    await pressControl('Customer', 'radio');
    expect(await screen.findByRole('radio', { name: 'Sum' })).toBeDisabled();
  });

  it('replaces the edited widget in place', async () => {
    await renderEditor(['A', 'B']);
    await pressControl('Actions for A');
    await pressControl('Edit');
    fireEvent.changeText(await screen.findByLabelText('Widget title'), 'Revenue');
    await pressControl('Apply');
    await waitFor(() => expect(getWidgetTitles()).toEqual(['Revenue', 'B']));
  });

  it('refuses a target that is not a number', async () => {
    await renderEditor();
    await startWidget('KPI');
    await pressControl(/^More/);
    fireEvent.changeText(await screen.findByLabelText('Target'), 'a lot');
    await pressControl('Add');
    expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
  });

  it('stores the target of a percentage as a fraction', async () => {
    const saveDashboard = await renderEditor();
    await startWidget('KPI');
    await pressControl(/^More/);
    await pressControl('Percent', 'radio');
    fireEvent.changeText(await screen.findByLabelText('Target in percent'), '95');
    await pressControl('Add');
    await screen.findByText('Unsaved changes');
    await pressControl('Save');
    await screen.findByText('All changes saved');
    expect(saveDashboard.mock.lastCall[0].widgets[0].options.target).toBe(0.95);
  });

  it('asks before it discards typed text', async () => {
    await renderEditor();
    await startWidget('Bar');
    fireEvent.changeText(await screen.findByLabelText('Widget title'), 'Revenue');
    await pressControl('Cancel');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('asks for no photo permission before a picture is chosen', async () => {
    await renderEditor();
    await startWidget('Image');
    await screen.findByText('No picture yet');
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  it('links to the system settings when photo access is refused', async () => {
    await renderEditor();
    await startWidget('Image');
    await pressControl('Choose a picture');
    await pressControl('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('choosing another dataset', () => {
  const NORTH_PRICES = {
    measure: 'Unit price',
    aggregation: 'max',
    localFilters: [{ field: 'Region', type: 'text', op: 'in', values: ['North'] }],
  };

  async function chooseDataset(name) {
    const saveDashboard = await renderEditor(['A'], { definition: NORTH_PRICES });
    for (const label of ['Actions for A', 'Edit', 'Dataset: Orders']) await pressControl(label);
    await pressControl(new RegExp(`^${name}`), 'radio');
    await screen.findByLabelText(`Dataset: ${name}`);
    await screen.findByLabelText('Measure: Unit price');
    return saveDashboard;
  }

  it('keeps the measure and the filter that it has fields for', async () => {
    const saveDashboard = await chooseDataset('Archive');
    await pressControl('Apply');
    await screen.findByText('Unsaved changes');
    await pressControl('Save');
    await screen.findByText('All changes saved');
    expect(saveDashboard.mock.lastCall[0].widgets[0]).toMatchObject({
      ...NORTH_PRICES,
      datasetId: 'archive',
    });
  });

  it('can be applied only once the author removes a filter that it has no field for', async () => {
    await chooseDataset('Returns');
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
    await pressControl('Remove Filter: Region');
    expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
  });
});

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
