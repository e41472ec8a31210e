import type { CallableInput } from '@core/api/callables';
import type { ValueFormat } from '@core/datasets/value-format';
import type { IsoDate } from '@core/time/calendar';
import { rollups, sum } from 'd3-array';

import type { Session } from '../client/session';
import { generateOrders } from './orders';

const DOLLARS: ValueFormat = { style: 'currency', currency: 'USD', decimals: 0 };
const PERCENT: ValueFormat = { style: 'percent', decimals: 1 };

/** The plan did not foresee how far the East would fall. */
const PLANNED_SHARES = { North: 0.35, West: 0.28, South: 0.215, East: 0.18 };
const BUDGET_STEP = 100;

interface OrderHistorySize {
  /** As given to `generateOrders` for the orders that the budget is for. */
  rowCount: number;
  lastDate: IsoDate;
}

/** Planned revenue by region and month, for the year of `lastDate` and the one before. */
function generateBudget({ rowCount, lastDate }: OrderHistorySize) {
  const year = Number(lastDate.slice(0, 4));
  const orders = generateOrders({ rowCount, lastDate, extendToDate: `${year}-12-31`, seed: 2 });
  const revenueByMonth = rollups(
    orders.filter((order) => order['Order date'] >= `${year - 1}-01-01`),
    (ofMonth) => sum(ofMonth, (order) => order.Amount),
    (order) => `${order['Order date'].slice(0, 7)}-01`,
  );
  return revenueByMonth.flatMap(([month, revenue]) =>
    Object.entries(PLANNED_SHARES).map(([region, share]) => ({
      Month: month,
      Region: region,
      Amount: BUDGET_STEP * Math.round((revenue * share) / BUDGET_STEP),
    })),
  );
}

function listOrderMetrics(budgetId: string): Omit<CallableInput<'saveMetric'>, 'datasetId'>[] {
  return [
    {
      name: 'Revenue',
      formula: 'sum([Amount])',
      format: DOLLARS,
      target: { datasetId: budgetId, formula: 'sum([Amount])' },
    },
    { name: 'Profit', formula: 'sum([Profit])', format: DOLLARS },
    { name: 'Margin', formula: '[Profit] / [Revenue]', format: PERCENT, target: { value: 0.36 } },
    { name: 'Orders', formula: 'count()' },
    { name: 'Average order', formula: '[Revenue] / [Orders]', format: DOLLARS },
    { name: 'Online share', formula: 'where([Revenue], [Channel] = "Online") / [Revenue]', format: PERCENT },
    { name: 'On time', formula: 'avg([On time])', format: PERCENT, target: { value: 0.95 } },
  ];
}

/** Creates the metrics of the orders in `datasetId`, and the Budget dataset, whose id it returns. */
export async function createOrderMetrics(
  owner: Session,
  { workspaceId, datasetId }: { workspaceId: string; datasetId: string },
  history: OrderHistorySize,
): Promise<string> {
  const budget = await owner.call('createDataset', {
    workspaceId,
    name: 'Budget',
    fields: [
      { name: 'Month', type: 'date' },
      { name: 'Region', type: 'text' },
      { name: 'Amount', type: 'number', format: DOLLARS },
    ],
    rows: generateBudget(history),
  });
  for (const metric of listOrderMetrics(budget.datasetId))
    await owner.call('saveMetric', { ...metric, datasetId });
  return budget.datasetId;
}
