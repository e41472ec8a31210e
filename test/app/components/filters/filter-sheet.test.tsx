import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { LocalFilterField } from '@/components/filters/local-filter-field';

import { renderWithProviders } from '../../support/render';

const FACETS = [
  { type: 'date', name: 'day', extent: null, presetCounts: {} },
  { type: 'text', name: 'region', valueCount: 1, values: [{ value: 'North', count: 2 }], pinnedValues: [] },
  {
    type: 'number',
    name: 'amount',
    decimalPlaces: 2,
    histogram: { start: 0, binWidth: 50, binCount: 2, min: 5, max: 9_000, counts: [2, 1] },
  },
];
const FIELDS = FACETS.map(({ name, type }) => ({ name, type, datasetCount: 1, datasetIds: ['orders'] }));
const METRICS = [{ reference: { measure: { field: 'amount', aggregation: 'sum' } }, hasMainDate: true }];

jest.useFakeTimers();

function answerQuery({ kind, entries = ['north'] }) {
  if (kind === 'facets')
    return {
      datasets: [{}],
      fields: FIELDS,
      suggestedCount: 3,
      facets: FACETS,
      rowCount: 3,
      metrics: METRICS,
    };
  const values = entries.includes('north') ? FACETS[1].values : [];
  return {
    datasets: [{}],
    values,
    matchCount: values.length,
    notFound: entries.filter((entry) => entry !== 'north'),
  };
}

function chooseMode(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function openRegionPage(mode) {
  fireEvent.press(screen.getByRole('button', { name: 'region: all ways to filter' }));
  chooseMode(mode);
}

async function openSheet(filters = []) {
  const onChange = jest.fn();
  await renderWithProviders(
    <LocalFilterField allowsMetricFilters datasetId="orders" value={filters} onChange={onChange} />,
    {
      answerQuery,
    },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Add filter' }));
  await screen.findByText('Apply · 3 rows');
  return onChange;
}

async function pressApply() {
  fireEvent.press(await screen.findByText('Apply · 3 rows'));
}

// Each bound has a slider and, after it, a text input with the same label.
function moveSlider(label, position) {
  fireEvent(screen.getAllByLabelText(label)[0], 'valueChange', position);
  fireEvent(screen.getAllByLabelText(label)[0], 'slidingComplete', position);
}
const typeBound = (label, text) => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);

it('keeps edits in a draft until Apply, and relative dates relative', async () => {
  const onChange = await openSheet();
  fireEvent.press(screen.getByRole('checkbox', { name: 'North, 2 rows' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Last 30 days' }));
  expect(onChange).not.toHaveBeenCalled();

  await pressApply();
  expect(onChange.mock.lastCall[0]).toMatchObject([
    { field: 'day', values: [], relative: { unit: 'day', count: 30, end: 'today' } },
    { field: 'region', values: ['North'] },
  ]);
});

it('reopens a bound whose thumb returns to its end of the track', async () => {
  const onChange = await openSheet();
  moveSlider('amount from', 2);
  moveSlider('amount to', 8);
  moveSlider('amount to', 10);
  await pressApply();
  expect(onChange.mock.lastCall[0]).toMatchObject([{ field: 'amount', values: [20, null] }]);
});

it('stops a thumb at a typed bound between two steps', async () => {
  const onChange = await openSheet();
  typeBound('amount to', '47.5');
  moveSlider('amount from', 5);
  await pressApply();
  expect(onChange.mock.lastCall[0]).toMatchObject([{ values: [47.5, 47.5] }]);
});

it.each([
  ['4', 'Must not be below “From”'],
  ['4x', 'Enter a number'],
])('keeps the unusable bound %j, explains it and blocks Apply', async (text, message) => {
  await openSheet();
  typeBound('amount from', '50');
  typeBound('amount to', text);
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check “amount”' })).toBeDisabled();
});

it('applies no filter for Exclude without a value', async () => {
  const onChange = await openSheet([{ field: 'region', op: 'in', values: ['North'], exclude: true }]);
  fireEvent.press(screen.getByRole('checkbox', { name: /^North/ }));
  await pressApply();
  expect(onChange).toHaveBeenCalledWith([]);
});

it('builds a range of the last N periods', async () => {
  const onChange = await openSheet();
  fireEvent.press(screen.getByRole('button', { name: 'More date ranges' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Last…' }));
  fireEvent.changeText(screen.getByLabelText('Number of periods'), '');
  fireEvent.changeText(screen.getByLabelText('Number of periods'), '13');
  fireEvent.press(screen.getByRole('radio', { name: 'Week' }));
  await pressApply();
  expect(onChange.mock.lastCall[0]).toMatchObject([
    { relative: { unit: 'week', count: 13, end: 'previous-period' } },
  ]);
});

it('keeps fixed dates when their fields are opened', async () => {
  const dates = { field: 'day', type: 'date', op: 'between', values: ['2026-06-01', '2026-06-30'] };
  const onChange = await openSheet([dates]);
  chooseMode('Pick dates');
  await pressApply();
  expect(onChange.mock.lastCall[0]).toMatchObject([dates]);
});

it('lets the filter of a removed field be removed', async () => {
  const onChange = await openSheet([{ field: 'colour', op: 'in', values: ['Red'] }]);
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove colour: Red' }).at(-1));
  await pressApply();
  expect(onChange).toHaveBeenCalledWith([]);
});

it('applies a pasted list as the data spells it, and names what the data lacks', async () => {
  const onChange = await openSheet();
  openRegionPage('List');
  fireEvent.changeText(screen.getByLabelText('List of region'), 'north\r\nAtlantis\r\n');

  expect(await screen.findByText('Not found (1): Atlantis')).toBeOnTheScreen();
  await pressApply();
  expect(onChange.mock.lastCall[0]).toMatchObject([{ op: 'in', values: ['North'] }]);
});

it('orders a pasted list as picked values are, so that offline it finds their results', async () => {
  const onChange = await openSheet();
  openRegionPage('List');
  fireEvent.changeText(screen.getByLabelText('List of region'), 'West, East');
  await pressApply();
  expect(onChange.mock.lastCall[0]).toMatchObject([{ values: ['East', 'West'] }]);
});

it('still filters by a pasted list of which nothing is found', async () => {
  const onChange = await openSheet();
  openRegionPage('List');
  fireEvent.changeText(screen.getByLabelText('List of region'), 'Atlantis');
  await screen.findByText('0 of 1 found');
  await pressApply();
  expect(onChange.mock.lastCall[0]).toMatchObject([{ values: ['Atlantis'] }]);
});

it('keeps an excluded text through a look at another mode', async () => {
  const onChange = await openSheet();
  openRegionPage('Contains');
  fireEvent.changeText(screen.getByLabelText('region contains'), 'th');
  chooseMode('Exclude');
  chooseMode('Values');
  chooseMode('Contains');
  await pressApply();
  expect(onChange.mock.lastCall[0]).toMatchObject([{ op: 'contains', values: ['th'], exclude: true }]);
});

it('offers to remove the date range that would hide the rows of inactive values', async () => {
  const onChange = await openSheet([
    { field: 'day', type: 'date', op: 'between', values: ['2026-06-01', '2026-06-30'] },
  ]);
  openRegionPage('By metric');
  chooseMode('Inactive');
  fireEvent.press(await screen.findByRole('button', { name: 'Remove the date range' }));
  await pressApply();
  expect(onChange.mock.lastCall[0]).toMatchObject([{ field: 'region', condition: { kind: 'inactive' } }]);
});

it('offers an applied filter again, one tap away', async () => {
  const onChange = await openSheet();
  typeBound('amount from', '123');
  await pressApply();

  fireEvent.press(await screen.findByRole('button', { name: 'Add filter' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Recent: amount: from 123' }));
  await pressApply();
  expect(onChange.mock.calls[1]).toEqual(onChange.mock.calls[0]);
});

if (Platform.OS === 'android') {
  it('goes back a page and then closes on the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const pressBack = () => act(async () => addListener.mock.lastCall[1]());
    await openSheet();
    fireEvent.press(screen.getByRole('button', { name: 'More date ranges' }));

    await pressBack();
    expect(screen.getByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
    await pressBack();
    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Filters' })).not.toBeOnTheScreen());
  });
}
