import { planDashboardSave } from '@core/dashboards/dashboard-writes';
import { DomainError } from '@core/errors/domain-error';
import { renderWithProviders, WORKSPACE } from '@test/app/support/render';
import { ORDERS_PROFILE } from '@test/support/field-profiles';
import { fireEvent, screen } from '@testing-library/react-native';

import { DashboardEditor } from '@/dashboard/editor/dashboard-editor';

export const DATASET = {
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
export function createStored(titles, { state, stored = null, definition } = {}) {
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

export function answerQuery({ kind, datasetId }) {
  if (kind !== 'profile') throw new DomainError('serverFault');
  const { fields } = DATASETS.find(({ id }) => id === datasetId);
  return { ...ORDERS_PROFILE, datasetId, fields, datasetVersion: 1 };
}

export async function renderEditor(titles = [], options = {}) {
  const saveDashboard = jest.fn();
  await renderWithProviders(<DashboardEditor stored={createStored(titles, options)} />, {
    documents: { datasets: DATASETS },
    callables: { saveDashboard },
    answerQuery,
  });
  return saveDashboard;
}

export const pressControl = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const getWidgetTitles = () =>
  screen
    .getAllByLabelText(/^Actions for/)
    .map(({ props }) => props.accessibilityLabel.replace('Actions for ', ''));
