import { expect } from '@playwright/test';
import { getDatabase } from '@server/platform/firebase';
import { getButton, selectOption } from '@test/support/browser/controls';
import { startWidget } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset, SMALL_ORDERS } from '@test/support/content';
import '@test/support/setup-admin-sdk';

/** Two fields of each type make every option applicable. */
const SHIPPED_ORDERS = {
  fields: [
    ...SMALL_ORDERS.fields,
    { name: 'channel', type: 'text' },
    { name: 'cost', type: 'number' },
    { name: 'shipped', type: 'date' },
  ],
  rows: SMALL_ORDERS.rows.map((row, index) => ({
    ...row,
    channel: index === 0 ? 'Store' : 'Online',
    cost: index + 1,
    shipped: `2026-07-0${index + 1}`,
  })),
};

test('the options under "More" are saved with their widgets', { tag: '@editor' }, async ({ page, team }) => {
  await createDataset(team.analyst, team.workspaceId, SHIPPED_ORDERS);
  const { dashboardId } = await createDashboard(team.analyst, team.workspaceId, { isPublished: false });
  await openApp(page, team.analyst, { path: `/editor?dashboardId=${dashboardId}` });
  const tapControl = (role, name) => page.getByRole(role, { name, exact: true }).tap();

  async function selectOptions(optionsByLabel) {
    for (const [label, option] of Object.entries(optionsByLabel)) await selectOption(page, label, option);
  }

  async function addWidget(typeName, fillForm) {
    const sheet = await startWidget(page, typeName);
    await getButton(sheet, /^More/).tap();
    await fillForm();
    await getButton(sheet, 'Add').tap();
  }

  await addWidget('Bar', async () => {
    await selectOptions({ Dimension: 'region', 'Split by': 'channel', Bars: 'Grouped' });
    await selectOptions({ 'Show values as': 'Share of total', Sort: 'Smallest first', Show: 'Top 5' });
  });
  await addWidget('Bar', async () => {
    await selectOptions({ Dimension: 'cost' });
    await tapControl('switch', 'Group in ranges');
    await tapControl('radio', 'Distinct');
    await tapControl('radio', 'Median');
  });
  await addWidget('Line', async () => {
    await tapControl('radio', 'Currency');
    await selectOptions({ Currency: 'EUR', 'Show values as': 'Running total', 'Group by': 'Day' });
  });
  await addWidget('KPI', async () => {
    await tapControl('radio', 'Ratio');
    await tapControl('radio', 'Percent');
    await tapControl('radio', 'A fall');
    await page.getByRole('textbox', { name: 'Target in percent' }).fill('400');
    await selectOptions({ 'Divided by the sum of': 'cost', 'Decimal places': '2' });
    await selectOptions({ 'Compare with': 'Last year', 'Date field': 'shipped' });
  });
  await addWidget('Table', async () => {
    await tapControl('checkbox', 'channel');
    await selectOptions({ 'Sort rows by': 'amount', Direction: 'Ascending' });
  });
  await getButton(page, 'Save').tap();
  await expect(page.getByText('All changes saved')).toBeVisible();

  const { docs } = await getDatabase().collection('widgets').where('dashboardId', '==', dashboardId).get();
  const widgets = docs.map((document) => document.data()).sort((left, right) => left.order - right.order);
  expect(widgets).toMatchObject([
    {
      options: {
        splitBy: 'channel',
        seriesLayout: 'grouped',
        transform: 'share-of-total',
        sort: 'smallest',
        topCount: 5,
      },
    },
    { aggregation: 'median', options: { isBinned: true } },
    { options: { format: { style: 'currency', currency: 'EUR' }, transform: 'running-total', grain: 'day' } },
    {
      aggregation: 'ratio',
      options: {
        denominator: 'cost',
        format: { style: 'percent', decimals: 2 },
        target: 4,
        goodDirection: 'down',
        comparison: 'previous-year',
        dateField: 'shipped',
      },
    },
    {
      options: {
        columns: expect.not.arrayContaining(['channel']),
        rowSort: { field: 'amount', direction: 'asc' },
      },
    },
  ]);
});
