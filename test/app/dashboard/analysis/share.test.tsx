import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { createDailyRows, filterIn } from '@test/engine/support/run-widget';

import { WidgetScreen } from '@/screens/widget-screen';

import { pressButtons, renderWidget } from './support';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const BY_REGION = { type: 'bar', dimension: 'region' };
const BY_DAY = { type: 'line', dimension: 'day', options: { grain: 'day', comparison: 'none' } };
const SIXTY_DAYS = createDailyRows('2026-01-01', 60, 1).map(([day, amount]) => [
  null,
  day,
  'North',
  'Tea',
  amount,
  0,
]);

beforeEach(() => shareAsync.mockReset());

function readLines({ bytes }) {
  return Buffer.from(bytes).toString().slice(1).split('\r\n');
}

async function shareShownWidget(buttonName) {
  await pressButtons(/^More actions/, 'Share', buttonName);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(shareAsync.mock.lastCall[0]);
  return { name: file.name, bytes: await file.bytes() };
}

async function shareWidget(buttonName, definition, options) {
  await renderWidget(definition, options);
  return shareShownWidget(buttonName);
}

describe('a chart’s CSV', () => {
  it('has no float residue in a sum', async () => {
    const rows = [1.1, 2.2, -3.3].map((amount) => [null, '2026-06-01', 'North', 'Tea', amount, 0]);

    expect(readLines(await shareWidget('Share CSV', BY_REGION, { rows }))).toEqual([
      'region,Amount',
      'North,0',
    ]);
  });

  it('has no float residue in a change', async () => {
    const rows = [
      [null, '2026-05-01', 'North', 'Tea', 1000, 0],
      [null, '2026-06-01', 'North', 'Tea', 1000.1, 0],
    ];
    const definition = { ...BY_REGION, options: { comparison: 'previous-period' } };

    expect(readLines(await shareWidget('Share CSV', definition, { rows }))[1]).toMatch(/,1000\.1,1000,0\.1$/);
  });

  it('says which dates Other holds', async () => {
    const lines = readLines(await shareWidget('Share CSV', BY_DAY, { rows: SIXTY_DAYS }));

    expect(lines.at(-1)).toMatch(/^"Other, before Jan 12, 2026",11/);
  });

  it('lists the periods of a KPI that is shown as a table', async () => {
    const options = { component: WidgetScreen, params: { widgetKey: 'key-0', mode: 'table' } };

    const lines = readLines(
      await shareWidget('Share CSV', { type: 'kpi', options: { grain: 'week' } }, options),
    );

    expect(lines.slice(1).map((line) => line.split(',', 2).join())).toEqual([
      '2026-06-01,1000',
      '2026-06-08,750',
    ]);
  });

  it('labels periods with ISO dates', async () => {
    const definition = { type: 'line', dimension: 'day', options: { grain: 'week', comparison: 'none' } };

    const lines = readLines(await shareWidget('Share CSV', definition));

    expect(lines.slice(1).map((line) => line.split(',', 2).join())).toEqual([
      '2026-06-01,1000',
      '2026-06-08,750',
    ]);
  });
});

describe('a table’s CSV', () => {
  const TABLE = { type: 'table', title: 'Orders', options: { columns: ['amount'] } };
  const createRows = (rowCount) =>
    Array.from({ length: rowCount }, (_unused, index) => [null, '2026-06-01', 'North', 'Tea', index, 0]);

  it('holds every page, in the order that the user chose', async () => {
    await renderWidget(TABLE, { rows: createRows(120) });
    await pressButtons('Sort by amount');
    await screen.findByText('119');

    const file = await shareShownWidget('Share CSV');

    const expectedCells = Array.from({ length: 120 }, (_unused, index) => String(119 - index));
    expect(readLines(file)).toEqual(['amount', ...expectedCells]);
  });
});

describe('an image', () => {
  it('is stamped with its filters and data time', async () => {
    await renderWidget({
      ...BY_REGION,
      localFilters: [filterIn('product', 'Tea'), filterIn('region', 'West')],
    });

    await pressButtons(/^More actions/, 'Share');

    expect(screen.getByText('product: Tea · region: West')).toBeOnTheScreen();
    expect(screen.getByText(/^Data as of Jun 1[56], 2026/)).toBeOnTheScreen();
  });

  it.each([
    ['a hidden series', { splitBy: 'region' }, 'South', false],
    ['a moving average', {}, '7-day average', true],
  ])('keeps %s as the tile has it', async (_name, options, name, checked) => {
    await renderWidget({ ...BY_DAY, options: { ...BY_DAY.options, ...options } });
    fireEvent.press(await screen.findByRole('checkbox', { name }));

    await pressButtons(/^More actions/, 'Share');

    // The modal sheet hides the tile's own legend, so only the image's is found.
    expect(screen.getByText(/^Data as of/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name, checked })).toBeOnTheScreen();
  });

  it('is shared with the captured bytes', async () => {
    captureRef.mockResolvedValueOnce('AAH/');

    const { name, bytes } = await shareWidget('Share image', BY_REGION);

    expect([name, [...bytes]]).toEqual(['Amount-by-region.png', [0, 1, 255]]);
  });

  it('reports a failed capture', async () => {
    captureRef.mockRejectedValueOnce(new Error('The view has no size'));
    await renderWidget(BY_REGION);

    await pressButtons(/^More actions/, 'Share', 'Share image');

    // The toast is a sibling of the modal sheet.
    expect(
      await screen.findByText('The file could not be shared. Try again.', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});
