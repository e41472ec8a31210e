import { fireEvent, screen } from '@testing-library/react-native';

import { DomainError } from '@core/errors/domain-error';
import { addPeriods, formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { createDailyRows, filterBetween, filterIn } from '@test/engine/support/run-widget';

import { LIGHT_THEME } from '@/theme/themes';

import { layOutPlot, renderDashboard, selectPointFromEnd } from './render-dashboard';

jest.useFakeTimers();

const LINE = { type: 'line', dimension: 'day', options: { grain: 'week' } };
const BAR = { type: 'bar', dimension: 'region' };

/** Daily rows from Monday 5 January that add up to each of `weeklyTotals`. */
function createWeeklyRows(weeklyTotals) {
  return weeklyTotals.flatMap((total, index) =>
    createDailyRows(formatIsoDate(addPeriods(parseIsoDate('2026-01-05'), 'week', index)), 7, total / 7),
  );
}

const RISING_ROWS = createWeeklyRows([700, 770, 840, 910, 980, 1050, 1120, 1190]);

describe('forecast', () => {
  const FORECAST_LINE = { ...LINE, options: { grain: 'week', forecastPeriods: 2 } };

  it('continues the line', async () => {
    await renderDashboard([FORECAST_LINE], RISING_ROWS);
    await screen.findByText(/^Forecast for Mar 2–15: 2,590\./);
    await layOutPlot();

    selectPointFromEnd();

    expect(screen.getByText('1,330')).toBeVisible();
  });

  it('does not hold up the line or its neighbours', async () => {
    const beforeQuery = ({ includesForecast }) => includesForecast && new Promise(() => {});
    await renderDashboard([FORECAST_LINE, { type: 'kpi' }], RISING_ROWS, { beforeQuery });

    expect(await screen.findByText('Working out the forecast…')).toBeVisible();
    expect(screen.getByText(/^Rising about 70 a week/)).toBeVisible();
    expect(await screen.findByText('7,560')).toBeVisible();
  });

  it('can be retried after it alone failed', async () => {
    let isFailing = true;
    const beforeQuery = ({ includesForecast }) => {
      if (includesForecast && isFailing) throw new DomainError('serverFault');
    };
    await renderDashboard([FORECAST_LINE], RISING_ROWS, { beforeQuery });
    await screen.findByText('The forecast could not be loaded.');

    isFailing = false;
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(/^Forecast for Mar 2–15/)).toBeVisible();
  });
});

describe('line', () => {
  it('states the trend, also as the summary for screen readers', async () => {
    await renderDashboard([LINE], createWeeklyRows([700, 770, 840, 2100, 980, 1050, 1120, 1190]));

    expect(await layOutPlot()).toHaveAccessibleName(
      'Amount by day. Rising about 70 a week. One unusual week. There has been no data since Mar 1.',
    );
    expect(screen.getByText(/^Rising about 70 a week. One unusual week./)).toBeVisible();
  });

  it('offers no choice of grain if there is only one', async () => {
    await renderDashboard(
      [LINE],
      ['01', '02', '03', '04'].map((month) => [`2026-${month}-01`, 100]),
    );
    await layOutPlot();

    expect(screen.queryByText('Month')).toBeNull();
  });

  it('keeps a partial last period out of the trend', async () => {
    await renderDashboard([LINE], [...RISING_ROWS, ['2026-03-02', 1]]);

    expect(await screen.findByText(/^Rising about 70 a week\./)).toBeVisible();
  });

  it('shows the label, exact value and change of the selected point', async () => {
    await renderDashboard([LINE], RISING_ROWS);
    await layOutPlot();

    selectPointFromEnd(6);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Week of Jan 12, 2026: 770. vs Jan 5: +10%',
    });
    expect(screen.getByLabelText('+10%')).toBeVisible();
  });

  it('does not compare a partial period with a whole one', async () => {
    await renderDashboard([LINE], [...RISING_ROWS, ['2026-03-02', 1]]);
    await layOutPlot();

    selectPointFromEnd();

    expect(screen.getByText('Partial period')).toBeVisible();
    expect(screen.queryByLabelText(/^−/)).toBeNull();
  });

  it('shows Other as a caption and pages back to its dates', async () => {
    const rows = [...createDailyRows('2026-01-01', 50, 100), ...createDailyRows('2026-02-20', 10, 1)];
    await renderDashboard([{ ...LINE, options: { grain: 'day' } }], rows);
    expect(await screen.findByText('Other, before Jan 12, 2026: 1,100')).toBeVisible();

    fireEvent.press(screen.getByRole('button', { name: 'Earlier dates' }));

    expect(await screen.findByText('Other, after Jan 11, 2026: 3,910')).toBeVisible();
  });

  it('sets a row dated after today apart', async () => {
    await renderDashboard([LINE], [...RISING_ROWS, ['2027-02-15', 50]]);
    await layOutPlot();

    selectPointFromEnd();

    expect(screen.getByText('Dated after today')).toBeVisible();
    expect(screen.getByTestId('period-band', { hidden: true })).toBeOnTheScreen();
  });

  it('fits no trend to a running total', async () => {
    await renderDashboard([{ ...LINE, options: { transform: 'running-total' } }], RISING_ROWS);

    expect(await screen.findByText('The running total reaches 7,560.')).toBeVisible();
  });

  it('drops a series from the tooltip when the legend hides it', async () => {
    const rows = [
      ['2026-06-01', 31, 'North'],
      ['2026-06-01', 17, 'South'],
    ];
    await renderDashboard([{ ...LINE, options: { splitBy: 'region' } }], rows);
    await layOutPlot();

    fireEvent.press(screen.getByRole('checkbox', { name: 'South' }));
    selectPointFromEnd();

    expect(screen.getByText('31')).toBeVisible();
    expect(screen.queryByText('17')).toBeNull();
  });
});

describe('bar', () => {
  const createRegionRows = (amounts) => amounts.map((amount, index) => ['2026-06-01', amount, `R${index}`]);

  it('shows the value and share of each group', async () => {
    await renderDashboard([BAR], createRegionRows([15, 5]));

    expect(await screen.findByRole('button', { name: 'R0: 15, 75%' })).toBeVisible();
  });

  it('draws negative values on the other side of zero', async () => {
    await renderDashboard([BAR], createRegionRows([30, -10]));

    const [positiveBar, negativeBar] = await screen.findAllByTestId('bar');

    expect(positiveBar).toHaveStyle({ left: '25%', width: '75%' });
    expect(negativeBar).toHaveStyle({ left: '0%', width: '25%' });
  });

  it('keeps a large remainder out of the scale', async () => {
    await renderDashboard([{ ...BAR, options: { topCount: 1 } }], createRegionRows([10, 9, 9, 9]));

    expect((await screen.findAllByTestId('bar'))[0]).toHaveStyle({ width: '100%' });
  });

  it('expands from five bars to all of them', async () => {
    await renderDashboard([BAR], createRegionRows([9, 8, 7, 6, 5, 4, 3]));
    expect(await screen.findAllByTestId('bar')).toHaveLength(5);

    fireEvent.press(screen.getByRole('button', { name: 'Show all 7' }));

    expect(screen.getAllByTestId('bar')).toHaveLength(7);
  });

  it('shows all of a top ten without expanding', async () => {
    const rows = createRegionRows([13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
    await renderDashboard([{ ...BAR, options: { topCount: 10 } }], rows);

    expect(await screen.findAllByLabelText(/^R\d+: /)).toHaveLength(10);
  });

  it('draws a single group beyond the top N as the remainder', async () => {
    await renderDashboard([{ ...BAR, options: { topCount: 2 } }], createRegionRows([9, 8, 7]));

    expect((await screen.findAllByTestId('bar'))[2]).toHaveStyle({
      backgroundColor: LIGHT_THEME.colors.chartMuted,
    });
  });

  it('draws a loss in another colour than a profit', async () => {
    await renderDashboard([BAR], createRegionRows([30, -10]));

    expect((await screen.findAllByTestId('bar'))[1]).toHaveStyle({
      backgroundColor: LIGHT_THEME.colors.dangerText,
    });
  });

  it("keeps a series' colour when a drill-down makes it the first", async () => {
    await renderDashboard([{ ...BAR, options: { splitBy: 'amount' } }], createRegionRows([30, 10]));

    fireEvent(await screen.findByLabelText(/^R1: 10/), 'longPress');

    await screen.findByLabelText('R1: 10, 100%');
    expect(screen.getByTestId('bar')).toHaveStyle({ backgroundColor: LIGHT_THEME.series[1] });
  });

  it('compares a group with its own earlier value despite a filter and a cap', async () => {
    const rows = [
      ['2026-03-01', 8, 'A'],
      ['2026-03-01', 90, 'B'],
      ['2026-04-30', 10, 'A'],
      ['2026-04-30', 2, 'B'],
      ['2026-04-30', 1, 'C'],
    ];
    const localFilters = [filterBetween('day', '2026-04-01', '2026-04-30')];
    await renderDashboard(
      [{ ...BAR, localFilters, options: { topCount: 1, comparison: 'previous-period' } }],
      rows,
    );

    expect(await screen.findByRole('button', { name: 'A: 10, 77%, +25%' })).toBeVisible();
  });

  it('draws dates as columns whose tooltip offers the drill-down', async () => {
    await renderDashboard([{ ...LINE, type: 'bar' }], RISING_ROWS);
    await layOutPlot();

    selectPointFromEnd();
    fireEvent.press(screen.getByRole('button', { name: 'Drill down' }));

    expect(await screen.findByText(/^Steady at 170\./)).toBeVisible();
  });
});

describe('KPI', () => {
  const createMonthRows = (previous, current) => [
    ['2026-05-01', previous],
    ['2026-06-30', current],
  ];

  it('compares a partial month with the same days of the month before, and names both', async () => {
    await renderDashboard(
      [{ type: 'kpi' }],
      [...createDailyRows('2026-05-01', 31, 10), ...createDailyRows('2026-06-01', 10, 12)],
    );

    expect(
      await screen.findByRole('button', {
        name: /^Amount: 430, All dates, Jun\W1\W+10: 120, \+20% vs\WMay\W1\W+10$/,
      }),
    ).toBeVisible();
    expect(screen.getByText('120')).toBeVisible();
  });

  it.each([
    [-40, -10, '+75%'],
    [-40, -60, '−50%'],
    [0, 15, '+15'],
    [0, 0, 'No change'],
  ])('describes the change from %d to %d as "%s"', async (previous, current, expectedLabel) => {
    await renderDashboard([{ type: 'kpi' }], createMonthRows(previous, current));

    expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
  });

  it('gives the change of a rate in points', async () => {
    await renderDashboard(
      [{ type: 'kpi', aggregation: 'avg', options: { format: { style: 'percent' } } }],
      createMonthRows(0.935, 0.912),
    );

    expect(await screen.findByLabelText('−2.3 points')).toBeVisible();
  });

  it.each([
    ['up', 'Below target 50'],
    ['down', 'Target 50 met'],
  ])('judges the target when %s is good', async (goodDirection, expectedText) => {
    await renderDashboard([{ type: 'kpi', options: { target: 50, goodDirection } }], createMonthRows(10, 20));

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

describe('table', () => {
  it('shows five rows and the row count in the tile', async () => {
    await renderDashboard(
      [{ type: 'table', options: { columns: ['amount'] } }],
      createDailyRows('2026-01-01', 60, 1.5),
    );

    expect(await screen.findAllByText('1.5')).toHaveLength(5);
    expect(screen.getByText('60 rows · 1 column')).toBeVisible();
  });
});

describe('without numbers', () => {
  it('names the filters that removed all rows', async () => {
    await renderDashboard(
      [{ ...BAR, localFilters: [filterIn('region', 'West')] }],
      [['2026-06-01', 1, 'North']],
    );

    expect(await screen.findByText('No rows match these filters')).toBeVisible();
    expect(screen.getByText('region: West')).toBeVisible();
  });

  it('says that the dataset is empty', async () => {
    await renderDashboard([LINE], []);

    expect(await screen.findByText('No rows yet')).toBeVisible();
  });

  it('says that the measure is blank', async () => {
    await renderDashboard(
      [LINE],
      [
        ['2026-06-01', null],
        ['2026-06-20', null],
      ],
    );

    expect(await screen.findByText('amount is blank in all 2 matching rows.')).toBeVisible();
  });
});
