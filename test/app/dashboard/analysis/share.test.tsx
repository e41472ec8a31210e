import { screen, waitFor } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import { filterIn } from '@test/engine/support/run-widget';

import { createCsvFile } from '@/dashboard/share/csv';
import { shareFile } from '@/services/shared-files';

import { pressButtons, renderWidget } from './support';

jest.mock('@/services/shared-files');
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const BY_REGION = { type: 'bar', dimension: 'region' };

beforeEach(() => shareFile.mockReset());

function readLines({ bytes }) {
  return Buffer.from(bytes).toString().slice(1).split('\r\n');
}

async function shareWidget(buttonName, definition, options) {
  await renderWidget(definition, options);
  await pressButtons(/^More actions/, 'Share', buttonName);
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return shareFile.mock.calls[0][0];
}

describe('createCsvFile', () => {
  it('guards text and headers against formulas, but not numbers', () => {
    const file = createCsvFile('', { columns: [{ name: '+net' }], rows: [['=6*7'], ['@depot'], [-8.5]] });

    expect(readLines(file)).toEqual([`"'+net"`, `"'=6*7"`, `"'@depot"`, '-8.5']);
  });

  it.each(['=1\n2', ' =1', '\t1'])('guards %j', (text) => {
    expect(readLines(createCsvFile('', { columns: [{ name: 'note' }], rows: [[text]] }))[1]).toBe(
      `"'${text}"`,
    );
  });

  it('writes UTF-8 with exactly one byte-order mark', () => {
    const { bytes } = createCsvFile('', { columns: [{ name: 'region' }], rows: [['Süd']] });

    expect(Buffer.from(bytes).toString()).toBe('\ufeffregion\r\nSüd');
  });
});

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

    await pressButtons(/^More actions/, 'Share', 'Share CSV');

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    const expectedCells = Array.from({ length: 120 }, (_unused, index) => String(119 - index));
    expect(readLines(shareFile.mock.calls[0][0])).toEqual(['amount', ...expectedCells]);
  });

  it('says in its name when it stops at the row limit', async () => {
    const file = await shareWidget('Share CSV', TABLE, { rows: createRows(2_501) });

    expect(file.title).toBe('First 2500 of 2501 Orders');
    expect(readLines(file)).toHaveLength(1 + 2_500);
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

  it('is shared with the captured bytes', async () => {
    captureRef.mockResolvedValueOnce('AAH/');

    const { title, extension, bytes } = await shareWidget('Share image', BY_REGION);

    expect([title, extension, [...bytes]]).toEqual(['Amount by region', 'png', [0, 1, 255]]);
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
