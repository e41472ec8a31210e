import { DomainError } from '@core/errors/domain-error';
import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { DatasetCreateScreen } from '@/screens/dataset-create-screen';
import { DatasetRowsScreen } from '@/screens/dataset-rows-screen';

import { createPendingCallable, ORDERS, pressControl, renderDatasetScreen } from './support';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));

function renderGrid(mode, callables, dataset) {
  return renderDatasetScreen(DatasetRowsScreen, {
    params: { datasetId: ORDERS.id, mode },
    callables: { readPastedCells, ...callables },
    dataset,
  });
}

function getCellInput() {
  return screen.getByDisplayValue(/.*/);
}

async function typeRow(texts) {
  await pressControl('Row 1, region');
  for (const text of texts) {
    fireEvent.changeText(getCellInput(), text);
    fireEvent(getCellInput(), 'submitEditing');
  }
}

/** Stands in for the server's reader: without `fields`, the first row names them. */
function readPastedCells({ text, fields }) {
  const toValue = (cell) => (/^\d+$/.test(cell) ? Number(cell) : cell);
  const rows = text.split('\n').map((line) => line.split('\t').map(toValue));
  const guessField = (name, index) => ({
    name,
    type: typeof rows[0]?.[index] === 'number' ? 'number' : 'text',
  });
  return { fields: fields ?? rows.shift().map(guessField), rows, skippedColumns: [], questions: [] };
}

async function pasteText(text) {
  getStringAsync.mockResolvedValue(text);
  await pressControl(/^Paste/);
}

describe('adding rows', () => {
  test('sends typed cells as values of their types', async () => {
    const appendRows = createPendingCallable();
    await renderGrid('add', { appendRows });
    await typeRow([' North ', '1,250.5', '6/1/2026', 'South']);

    await pressControl('Done');
    await pressControl('Save');

    expect(appendRows.mock.lastCall[0].rows).toEqual([
      ['North', 1250.5, '2026-06-01'],
      ['South', null, null],
    ]);
  });

  test('offers a keyboard with digits and a minus sign for a number', async () => {
    await renderGrid('add');

    await typeRow(['North']);

    expect(getCellInput()).toHaveProp(
      'keyboardType',
      Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    );
  });

  test('opens the first invalid cell in place of saving', async () => {
    const appendRows = jest.fn();
    await renderGrid('add', { appendRows });
    await pasteText('North\t1\nSouth\tten');

    await pressControl('Save');

    expect(getCellInput()).toHaveDisplayValue('ten');
    expect(screen.getByText('Enter a number, such as 1234.5')).toBeOnTheScreen();
    expect(appendRows).not.toHaveBeenCalled();
  });

  test('repeats a failed save with the same rows and batch id', async () => {
    const appendRows = jest.fn().mockRejectedValue(new DomainError('serverFault'));
    await renderGrid('add', { appendRows });
    await pasteText('North\t1');
    await pressControl('Save');
    await screen.findByText('Something went wrong. Try again.');

    await pressControl('Save');

    const [[firstInput], [secondInput]] = appendRows.mock.calls;
    expect(firstInput).toMatchObject({ batchId: expect.any(String), rows: [['North', 1, null]] });
    expect(secondInput).toEqual(firstInput);
  });

  test('pastes below typed rows', async () => {
    await renderGrid('add');
    await typeRow(['North']);

    await pasteText('South\t7');

    expect(screen.getByRole('button', { name: 'Row 1, region: North' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Row 2, region: South' })).toBeOnTheScreen();
  });

  test('refuses a paste that takes the grid past 1,000 rows', async () => {
    await renderGrid('add');
    await typeRow(['South']);

    await pasteText(Array(1000).fill('North').join('\n'));

    expect(screen.getByText(/holds up to 1,000 rows/)).toBeOnTheScreen();
    expect(screen.getByText('1 row')).toBeOnTheScreen();
  });

  test('is closed to an analyst who does not own the dataset', async () => {
    await renderGrid('add', {}, { ownerId: 'another-user' });

    expect(await screen.findByText('Not your dataset')).toBeOnTheScreen();
  });
});

describe('correcting rows', () => {
  const getEditableRows = () => ({
    version: 4,
    rows: [
      ['North', 10, null],
      ['007', 0.123456789, '2026-06-03'],
    ],
  });

  async function deleteFirstRow() {
    await pressControl('Row 1, region: North');
    await pressControl('Delete row 1');
  }

  test('sends only the rows that were changed, also after a load has arrived', async () => {
    const editRows = createPendingCallable();
    const { setDocuments } = await renderGrid('edit', { getEditableRows, editRows });
    await deleteFirstRow();
    await setDocuments('datasets', [{ ...ORDERS, version: 5 }]);

    await pressControl('Save');

    expect(editRows.mock.lastCall[0]).toMatchObject({
      corrections: [{ position: 0, original: ['North', 10, null], cells: null }],
      addedRows: [],
    });
  });

  test('offers to save the other edits when a load has changed one of the rows', async () => {
    const editRows = createPendingCallable().mockRejectedValueOnce(new DomainError('rowChanged', { row: 1 }));
    await renderGrid('edit', { getEditableRows, editRows });
    await deleteFirstRow();
    await pressControl('Save');

    await pressControl('Save the rest');

    expect(editRows.mock.calls.map(([input]) => input.onConflict)).toEqual(['refuse', 'skip']);
  });

  test('puts a deleted row back on Undo', async () => {
    await renderGrid('edit', { getEditableRows });
    await deleteFirstRow();

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Row 1, region: North' })).toBeOnTheScreen();
  });
});

describe('creating a dataset', () => {
  async function renderPastedTable(text, callables) {
    const view = await renderDatasetScreen(DatasetCreateScreen, {
      callables: { readPastedCells, ...callables },
    });
    fireEvent.changeText(screen.getByLabelText('Dataset name'), 'Sales');
    await pasteText(text);
    return view;
  }

  test('marks a field name that repeats another in a different case', async () => {
    await renderPastedTable('region\tRegion');

    await pressControl('Continue to rows');

    expect(screen.getByLabelText('Name of field 2')).toHaveProp(
      'accessibilityHint',
      'Another field has this name',
    );
  });

  test('removes a field together with its column, after asking', async () => {
    const createDataset = createPendingCallable();
    await renderPastedTable('note\tamount\nrush\t5', { createDataset });

    await pressControl('Remove note');
    await pressControl('Remove');
    await pressControl('Continue to rows');
    await pressControl('Create dataset');

    expect(createDataset.mock.lastCall[0]).toMatchObject({
      name: 'Sales',
      fields: [{ name: 'amount', type: 'number' }],
      rows: [[5]],
    });
  });

  test('keeps the rows while the fields are edited again', async () => {
    await renderPastedTable('region\nNorth');
    await pressControl('Continue to rows');

    await pressControl('Edit fields');
    fireEvent.changeText(screen.getByLabelText('Name of field 1'), 'zone');
    await pressControl('Continue to rows');

    expect(screen.getByRole('button', { name: 'Row 1, zone: North' })).toBeOnTheScreen();
  });
});
