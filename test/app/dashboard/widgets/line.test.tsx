import { fireEvent, screen } from '@testing-library/react-native';

import { DomainError } from '@core/errors/domain-error';
import { createDailyRows } from '@test/engine/support/run-widget';

import { layOutPlot, renderDashboard, selectPointFromEnd } from '../render-dashboard';
import { createWeeklyRows, RISING_ROWS } from './weekly-rows';

jest.useFakeTimers();

const LINE = { type: 'line', dimension: 'day', options: { grain: 'week' } };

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

describe('without numbers', () => {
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
