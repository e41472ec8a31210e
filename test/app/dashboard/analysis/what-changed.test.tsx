import { screen } from '@testing-library/react-native';
import { cross, range } from 'd3-array';

import { DomainError } from '@core/errors/domain-error';
import { SECOND_WEEK_KPI } from '@test/support/weekly-orders';

import { de } from '@/i18n/locales/de';
import { en } from '@/i18n/locales/en';
import { es } from '@/i18n/locales/es';

import { pressControl } from '../../components/datasets/support';
import { listControlLabels, pressButtons, renderWidget } from './support';

/** Each argument lists one week's `[region, amount]` pairs. */
function createRows(firstWeek, secondWeek) {
  return [
    ...firstWeek.map(([region, amount]) => [null, '2026-06-01', region, 'Tea', amount, 0]),
    ...secondWeek.map(([region, amount]) => [null, '2026-06-14', region, 'Tea', amount, 0]),
  ];
}

/** North and South both start at 100. */
function createRegionRows(northAmount, southAmount) {
  return createRows(
    Object.entries({ North: 100, South: 100 }),
    Object.entries({ North: northAmount, South: southAmount }),
  );
}

async function openWhatChanged(overrides = {}, options = {}) {
  await renderWidget({ ...SECOND_WEEK_KPI, ...overrides }, options);
  await pressButtons(/^Last week: /, 'What changed?');
}

it('names both periods and the signed change', async () => {
  await openWhatChanged();

  expect(await screen.findByText('Last week, Jun 8–14 against Jun 1–7')).toBeOnTheScreen();
  expect(screen.getByText('−250')).toBeOnTheScreen();
});

it('lists contributions that add up to the change, for the best field first', async () => {
  await openWhatChanged();

  expect(await screen.findByRole('radio', { name: 'region' })).toBeChecked();
  expect(listControlLabels('radio', / to /)).toEqual([
    'South: 500 to 300, −200',
    'North: 300 to 260, −40',
    '(Blank): 20 to 0, −20',
    'West: 180 to 190, +10',
  ]);
});

it.each([
  [130, 110, 'North accounts for 75% of the rise.'],
  [70, 90, 'North accounts for 75% of the fall.'],
  [130, 100, 'North accounts for all of the rise.'],
  [1100, 101, 'North accounts for nearly all of the rise.'],
  [101, 1100, 'North accounts for less than 1% of the rise.'],
  [130, 90, 'North added more than the whole rise. The rest pulled the other way.'],
  [90, 130, 'North worked against the rise, by −10.'],
  [100, 130, 'North had no effect on the overall value.'],
  [130, 70, 'North contributed +30, which the rest cancelled out.'],
])('North at %d and South at %d: %s', async (northAmount, southAmount, expectedSentence) => {
  await openWhatChanged({}, { rows: createRegionRows(northAmount, southAmount) });

  await pressControl(/^North: /, 'radio');

  expect(screen.getByText(expectedSentence, { exact: false })).toBeOnTheScreen();
});

it.each(Object.entries({ en, de, es }))(
  '%s starts each sentence with the name that is set in bold',
  (_language, { analysis }) => {
    const { rise, fall, noEffect, cancelled } = analysis.change;
    const sentences = [...Object.values(rise), ...Object.values(fall), noEffect, cancelled];

    expect(sentences.filter((sentence) => !sentence.startsWith('{{group}}'))).toEqual([]);
  },
);

it('puts a rise in an average down to mix when no group changed', async () => {
  const firstWeek = Object.entries({ North: 10, South: 50 });
  const rows = createRows(firstWeek, [...firstWeek, ['South', 50], ['South', 50]]);
  await openWhatChanged({ aggregation: 'avg' }, { rows });

  expect(await screen.findByLabelText('From a different mix of region: +10')).toBeOnTheScreen();
  expect(screen.getByLabelText('From changes within each region: 0')).toBeOnTheScreen();
});

it('gives the contributions to a rate in points', async () => {
  const rows = createRows(
    Object.entries({ North: 0.5, South: 0.5 }),
    Object.entries({ North: 0.6, South: 0.5 }),
  );
  await openWhatChanged({ aggregation: 'avg', options: { format: { style: 'percent' } } }, { rows });

  expect(await screen.findByRole('radio', { name: 'North: 50% to 60%, +5 points' })).toBeChecked();
});

it('says that a median does not add up', async () => {
  await openWhatChanged({ aggregation: 'median' });

  expect(await screen.findByText(/^Median amount does not add up across groups/)).toBeOnTheScreen();
});

describe('with enough rows to judge the change', () => {
  /** One row per day, region and product in both weeks. `getAmount` gives those of the second week. */
  function createGridRows(getAmount) {
    return cross(range(1, 15), ['North', 'South', 'West'], ['Tea', 'Jam']).map(([day, region, product]) => {
      const date = `2026-06-${String(day).padStart(2, '0')}`;
      return [null, date, region, product, day > 7 ? getAmount(region, product) : 100, 0];
    });
  }

  it('singles out no group in a broad change', async () => {
    await openWhatChanged({}, { rows: createGridRows(() => 50) });

    expect(await screen.findByText('The change is broad: no single group stands out.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Focus on/ })).toBeNull();
  });

  it('drills into both parts of a pair', async () => {
    const rows = createGridRows((region, product) => (region === 'South' && product === 'Tea' ? 10 : 100));
    await openWhatChanged({}, { rows });

    await pressButtons('Focus on Tea in South');

    expect(await screen.findByRole('button', { name: /^Last week: 70,/ })).toBeOnTheScreen();
  });
});

it('says when no field splits the rows', async () => {
  await openWhatChanged({}, { rows: createRows([['North', 1]], [['North', 2]]) });

  expect(await screen.findByText(/^No category field splits these rows/)).toBeOnTheScreen();
});

it('drills into the selected contributor', async () => {
  await openWhatChanged();

  await pressButtons('Focus on South');

  expect(await screen.findByRole('button', { name: /^Last week: 300,/ })).toBeOnTheScreen();
});

it('drills into Other by excluding the named contributors', async () => {
  const regions = [...'ABCDEFGH'];
  const rows = createRows(
    regions.map((region) => [region, 1]),
    regions.map((region, index) => [region, 80 - 10 * index]),
  );
  await openWhatChanged({}, { rows });

  await pressControl('Other (2): 2 to 30, +28', 'radio');
  await pressButtons('Focus on Other (2)');

  expect(await screen.findByRole('button', { name: /^Last week: 30,/ })).toBeOnTheScreen();
});

it('opens the blank rows of the earlier period, which the widget’s own dates exclude', async () => {
  await openWhatChanged();

  await pressControl(/^\(Blank\): /, 'radio');
  await pressButtons('See rows');
  await pressControl('Jun 1–7', 'radio');

  expect(await screen.findByText('Amount: 20 · 1 row')).toBeOnTheScreen();
  expect(screen.getByText('A-07')).toBeOnTheScreen();
});

it('explains the tapped measure within a row of a summary table', async () => {
  const measures = ['amount', 'cost'].map((field) => ({ measure: { field, aggregation: 'sum' } }));
  await renderWidget({ ...SECOND_WEEK_KPI, type: 'summary', dimension: 'region', options: { measures } });

  await pressButtons('South: Cost 190', 'What changed?');

  expect(await screen.findByText('Cost, Jun 8–14 against Jun 1–7')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Tea: 180 to 100, −80' })).toBeOnTheScreen();
});

it('offers a viewer no rows', async () => {
  await openWhatChanged({}, { role: 'viewer' });

  expect(await screen.findByRole('button', { name: 'Focus on South' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See rows' })).toBeNull();
});

it('recovers from a timeout with Retry', async () => {
  const failChange = jest.fn().mockImplementationOnce(() => {
    throw new DomainError('timeout');
  });
  await openWhatChanged({}, { beforeQuery: ({ kind }) => kind === 'change' && failChange() });

  await pressButtons('Retry');

  expect(await screen.findByText(/^South accounts for 80% of the fall/)).toBeOnTheScreen();
});
