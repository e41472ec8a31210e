import { datasetSchema } from '@core/datasets/datasets';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DomainError } from '@core/errors/domain-error';
import { renderWithProviders } from '@test/app/support/render';
import { WEEKLY_ORDERS } from '@test/support/weekly-orders';

import { CalculatedFieldsCard } from '@/components/datasets/formulas/calculated-fields-card';
import { insertToken } from '@/components/datasets/formulas/formula-editing';

import { createQueryHandler, pressButtons } from './support';

const MARGIN = { name: 'Margin', type: 'number', formula: '[amount] - [cost]' };
const DATASET = datasetSchema.parse({
  id: 'orders',
  workspaceId: 'workspace-1',
  name: 'Orders',
  ownerId: 'user-1',
  fields: WEEKLY_ORDERS.fields,
  calculatedFields: [MARGIN],
  rowCount: WEEKLY_ORDERS.rows.length,
  version: 1,
  updatedAt: 0,
});

function renderCard({ isEditable = true, ...options } = {}) {
  return renderWithProviders(
    <CalculatedFieldsCard dataset={DATASET} isEditable={isEditable} getWidgetTitle={({ title }) => title} />,
    {
      answerQuery: createQueryHandler(),
      ...options,
    },
  );
}

async function startField(name, formula, options) {
  await renderCard(options);
  await pressButtons('Add calculated field');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Formula'), formula);
}

describe('insertToken', () => {
  it.each([
    ['', 0, 0, '[a]', '[a]', 3],
    ['[a]', 3, 3, '+', '[a] +', 5],
    ['abs()', 4, 4, '[a]', 'abs([a])', 7],
    ['abs([a]', 7, 7, ')', 'abs([a])', 8],
    ['[a] + [b]', 4, 5, '*', '[a] * [b]', 5],
    ['[a][b]', 3, 3, '-', '[a] - [b]', 5],
  ])('in %j, replaces %d to %d with %j', (formula, start, end, token, expectedFormula, expectedIndex) => {
    expect(insertToken(formula, { start, end }, token)).toEqual({
      formula: expectedFormula,
      cursorIndex: expectedIndex,
    });
  });
});

it('inserts chips at the cursor', async () => {
  await startField('', 'round(, 2)');
  fireEvent(screen.getByLabelText('Formula'), 'selectionChange', {
    nativeEvent: { selection: { start: 6, end: 6 } },
  });

  await pressButtons('amount', 'Divided by', 'cost');

  expect(screen.getByLabelText('Formula')).toHaveDisplayValue('round([amount] / [cost], 2)');
});

it('previews the formula on the first rows', async () => {
  await startField('', '[amount] + [cost]');

  expect(await screen.findByText('480')).toBeOnTheScreen();
});

it('checks the formula only once typing pauses', async () => {
  const answerQuery = jest.fn(createQueryHandler());
  await startField('', '[amount] +', { answerQuery });

  fireEvent.changeText(screen.getByLabelText('Formula'), '[amount] + [cost]');

  await screen.findByText('480');
  expect(answerQuery.mock.calls.map(([{ formula }]) => formula)).toEqual(['[amount] + [cost]']);
});

it('points at the mistake', async () => {
  await startField('', '[amount] - [cots] * 2');

  expect(await screen.findByTestId('formula-mistake')).toHaveTextContent('[cots]');
  expect(screen.getByText('There is no field [cots] that this formula can use.')).toBeOnTheScreen();
});

it('does not call an unfinished formula a mistake while it is typed', async () => {
  await startField('', '[amount] -');

  expect(await screen.findByText('The formula is not complete yet.')).toBeOnTheScreen();
  expect(screen.queryByTestId('formula-mistake')).toBeNull();
});

it('shows a taken name beside its field and keeps the formula', async () => {
  const saveCalculatedField = jest
    .fn()
    .mockRejectedValue(new DomainError('fieldNameTaken', { field: 'cost' }));
  await startField('cost', '[amount] * 2', { callables: { saveCalculatedField } });

  await pressButtons('Save');

  expect(await screen.findByText('The dataset already has a field “cost”.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Formula')).toHaveDisplayValue('[amount] * 2');
});

it('saves an edited formula under the same name', async () => {
  const saveCalculatedField = jest.fn();
  await renderCard({ callables: { saveCalculatedField } });
  await pressButtons(/^Margin/);
  fireEvent.changeText(screen.getByLabelText('Formula'), '[amount] / 2');

  await pressButtons('Save');

  await waitFor(() => expect(saveCalculatedField).toHaveBeenCalled());
  expect(saveCalculatedField).toHaveBeenCalledWith({
    datasetId: 'orders',
    name: 'Margin',
    formula: '[amount] / 2',
    isNew: false,
  });
});

describe('a change that breaks widgets', () => {
  const listBrokenWidgets = () => ({
    widgets: [{ dashboardTitle: 'Sales', widget: { type: 'kpi', title: 'Total margin' } }],
    hiddenCount: 0,
    views: {
      defaultViewTitles: [],
      bookmarkNames: ['Low margins'],
      otherBookmarkCount: 2,
      alerts: [],
      otherAlertCount: 0,
    },
  });

  it('names them before a deletion', async () => {
    await renderCard({ callables: { listBrokenWidgets } });

    await pressButtons('Settings of Margin', 'Delete');

    expect(await screen.findByText('Total margin')).toBeOnTheScreen();
    expect(screen.getByText('Low margins · 2 saved by other members')).toBeOnTheScreen();
  });

  it('names them before it saves a formula of another type', async () => {
    const saveCalculatedField = jest.fn();
    await renderCard({ callables: { listBrokenWidgets, saveCalculatedField } });
    await pressButtons(/^Margin/);
    fireEvent.changeText(screen.getByLabelText('Formula'), '[region]');

    await pressButtons('Save');

    await screen.findByText('Total margin');
    expect(saveCalculatedField).not.toHaveBeenCalled();
  });
});

it('asks before it discards a typed formula', async () => {
  await startField('', '[amount]');

  await pressButtons('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('only lists the fields of a dataset that the user cannot change', async () => {
  await renderCard({ isEditable: false });

  expect(screen.getByText('[amount] - [cost]')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

it('cannot add a field offline', async () => {
  await renderCard({ isOffline: true });

  expect(screen.getByRole('button', { name: 'Add calculated field' })).toBeDisabled();
});
