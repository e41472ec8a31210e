import { datasetSchema } from '@core/datasets/datasets';
import { DomainError } from '@core/errors/domain-error';
import { createQueryHandler, pressButtons } from '@test/app/dashboard/analysis/support';
import { renderWithProviders } from '@test/app/support/render';
import { WEEKLY_ORDERS } from '@test/support/weekly-orders';
import { fireEvent, screen } from '@testing-library/react-native';

import { MetricsCard } from '@/components/metrics/metrics-card';

import { ORDERS, pressControl } from './datasets/support';

const COST_SHARE = {
  id: 'Cost share',
  name: 'Cost share',
  formula: 'sum([cost]) / sum([amount])',
  format: { style: 'percent' },
  target: { value: 0.55 },
  isAdditive: false,
};
const DATASET = datasetSchema.parse({ ...ORDERS, fields: WEEKLY_ORDERS.fields, metrics: [COST_SHARE] });

async function renderCard({ isEditable = true, saveMetric = jest.fn() } = {}) {
  await renderWithProviders(<MetricsCard dataset={DATASET} isEditable={isEditable} />, {
    role: 'analyst',
    documents: { datasets: [DATASET] },
    answerQuery: createQueryHandler(),
    callables: { saveMetric },
  });
  return saveMetric;
}

it('defines a count of different values without typing, and shows its value first', async () => {
  const saveMetric = await renderCard();
  await pressButtons('Add metric');
  await pressControl('Distinct', 'radio');
  await screen.findByText('13');

  await pressButtons('Save');

  expect(saveMetric.mock.calls[0][0]).toMatchObject({
    name: 'Distinct order',
    formula: 'distinct([order])',
    isNew: true,
  });
});

it('edits the target of a rate in percent', async () => {
  const saveMetric = await renderCard();
  await pressButtons(/^Cost share/);
  fireEvent.changeText(screen.getByDisplayValue('55'), '57.5');

  await pressButtons('Save');

  expect(saveMetric.mock.calls[0][0]).toMatchObject({
    formula: COST_SHARE.formula,
    target: { value: 0.575 },
  });
});

it('saves a target per month once it is a number', async () => {
  const saveMetric = await renderCard();
  await pressButtons('Add metric');
  await pressControl('Fixed', 'radio');
  await pressButtons('Save');
  await screen.findByText('Enter a number');

  fireEvent.changeText(screen.getByLabelText('Target value'), '112,000');
  await pressButtons('Save');

  expect(saveMetric.mock.calls.map(([{ target }]) => target)).toEqual([{ value: 112_000, period: 'month' }]);
});

it('shows a taken name beside its field', async () => {
  await renderCard({
    saveMetric: jest.fn().mockRejectedValue(new DomainError('metricNameTaken', { metric: 'Amount' })),
  });

  await pressButtons('Add metric', 'Save');

  expect(await screen.findByText('The dataset already has a metric “Amount”.')).toBeOnTheScreen();
});

it('only lists the metrics of another analyst’s dataset', async () => {
  await renderCard({ isEditable: false });

  expect(screen.getByText(/Target: 55/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
