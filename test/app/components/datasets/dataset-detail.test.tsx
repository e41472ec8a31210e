import { MS_PER_DAY } from '@core/time/calendar';
import { setOffline } from '@test/app/support/render';
import { screen } from '@testing-library/react-native';

import { DatasetScreen } from '@/screens/dataset-screen';
import { DatasetsScreen } from '@/screens/datasets-screen';

import { ORDERS, pressControl, renderDatasetScreen } from './support';

jest.mock('@/services/datasets', () => ({
  ...jest.requireActual('@/services/datasets'),
  buildLoaderCommand: () => 'curl',
  readRowPage: async () => [['North', 10, '2026-06-01']],
  readLoads: async () => [
    {
      id: 'load-1',
      mode: 'append',
      source: 'rows',
      sourceName: null,
      loadedRowCount: 3,
      createdAt: 0,
      undoneAt: null,
    },
  ],
}));

const CHANGE_ACTIONS = /Add rows|Import a file|Edit rows|Undo last load|New loader key/;

async function renderDetail({ dataset, syncedRowCount = 3, callables } = {}) {
  const view = await renderDatasetScreen(DatasetScreen, {
    params: { datasetId: ORDERS.id },
    dataset: { undoableLoadId: 'load-1', ...dataset },
    documents: { 'datasets/orders/progress': [{ id: 'rows', syncedRowCount }] },
    callables: { listLoaderKeys: () => ({ keys: [] }), ...callables },
    answerQuery: () => ({
      datasetVersion: 4,
      fields: [{ name: 'amount', type: 'number', min: 5, max: 1200, distinctCount: 2, blankCount: 1 }],
    }),
  });
  await screen.findByText('Added 3 rows');
  return view;
}

describe('detail', () => {
  test('shows a field’s range, distinct values and blanks', async () => {
    await renderDetail();

    expect(await screen.findByText('5 to 1,200 2 distinct · 1 blank')).toBeOnTheScreen();
  });

  test('shows progress while the row documents catch up', async () => {
    await renderDetail({ dataset: { rowCount: 200_000 }, syncedRowCount: 50_000 });

    expect(await screen.findByRole('progressbar', { name: 'Preview' })).toHaveAccessibilityValue({ now: 25 });
  });

  test('warns when the dataset nears the row limit that the server states', async () => {
    const getDatasetLimits = () => ({ maxRowCount: 3_000_000, maxByteCount: 2 ** 31 });
    await renderDetail({ dataset: { rowCount: 2_700_000 }, callables: { getDatasetLimits } });

    expect(await screen.findByText(/90% of the 3,000,000 rows/)).toBeOnTheScreen();
  });

  test('lets the owner choose another main date', async () => {
    const setMainDate = jest.fn();
    const fields = [...ORDERS.fields, { name: 'shipped', type: 'date' }];
    await renderDetail({ dataset: { fields }, callables: { setMainDate } });

    await pressControl(/Main date: day/);
    await pressControl('shipped', 'radio');

    expect(setMainDate).toHaveBeenCalledWith({ datasetId: ORDERS.id, field: 'shipped' });
  });

  test('hides every change from an analyst who is not the owner', async () => {
    await renderDetail({ dataset: { ownerId: 'another-user' } });

    expect(screen.queryAllByRole('button', { name: CHANGE_ACTIONS })).toHaveLength(0);
    expect(screen.queryByRole('button', { name: 'More actions' })).not.toBeOnTheScreen();
  });

  test('disables every change while offline', async () => {
    await renderDetail();

    await setOffline(true);

    expect(screen.getAllByRole('button', { name: CHANGE_ACTIONS, disabled: true })).toHaveLength(5);
  });

  test('restores a deleted dataset from the toast', async () => {
    const restoreDataset = jest.fn();
    await renderDetail({
      callables: { getDatasetUsage: () => ({ widgetCount: 0 }), archiveDataset: jest.fn(), restoreDataset },
    });
    await pressControl('More actions');
    await pressControl('Delete');
    await screen.findByText('No widget uses this dataset.');
    await pressControl('Delete');

    await pressControl('Undo');

    expect(restoreDataset).toHaveBeenCalledWith({ datasetId: ORDERS.id });
  });
});

describe('list', () => {
  async function renderDeletedDataset(daysAgo, dataset) {
    await renderDatasetScreen(DatasetsScreen, {
      dataset: { archivedAt: Date.now() - daysAgo * MS_PER_DAY, ...dataset },
    });
    await screen.findByText('No datasets yet');
  }

  test('says how long a deleted dataset can be restored', async () => {
    await renderDeletedDataset(29);

    expect(screen.getByText('1 day left')).toBeOnTheScreen();
  });

  test.each([
    ['after 30 days', 30, {}],
    ['to an analyst who is not the owner', 1, { ownerId: 'another-user' }],
  ])('offers no restore %s', async (_case, daysAgo, dataset) => {
    await renderDeletedDataset(daysAgo, dataset);

    expect(screen.queryByText('Recently deleted')).not.toBeOnTheScreen();
  });
});
