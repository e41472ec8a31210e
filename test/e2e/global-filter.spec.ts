import { expect } from '@playwright/test';

import { applyFilters, pickValue } from '@test/support/browser/filters';
import { test } from '@test/support/browser/fixtures';
import { getBar, getCard } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';

const ACCEPTANCE_TAGS = { tag: ['@filters', '@acceptance'] };

const STOCK = {
  name: 'Stock',
  fields: [
    { name: 'item', type: 'text' },
    { name: 'amount', type: 'number' },
    { name: 'counted', type: 'date' },
  ],
  rows: [{ item: 'Tent', amount: 4, counted: '2026-06-01' }],
};

async function publishDashboards({ analyst, workspaceId }, titles, { dataset, widget } = {}) {
  const widgets = [createWidgetDefinition(await createDataset(analyst, workspaceId, dataset), widget)];
  for (const title of titles) await createDashboard(analyst, workspaceId, { title, widgets });
}

function publishStock(team) {
  return publishDashboards(team, ['Stock levels'], { dataset: STOCK, widget: { dimension: 'item' } });
}

async function filterPortalByNorth(page) {
  await page.getByRole('button', { name: 'Add global filter' }).tap();
  await pickValue(page, 'North');
  await applyFilters(page);
}

const openCard = (page, title) => getCard(page, title).tap();

test('the global filter narrows every dashboard', ACCEPTANCE_TAGS, async ({ page, team }) => {
  const titles = ['Daily sales', 'Regional sales'];
  await publishDashboards(team, titles);
  await openApp(page, team.viewer);
  await filterPortalByNorth(page);

  for (const title of titles) {
    await openCard(page, title);
    await expect(page.getByRole('button', { name: 'region: North, global filter' })).toBeVisible();
    await expect(getBar(page, 'North', 15)).toBeVisible();
    await expect(getBar(page, 'South', 7)).toBeHidden();
    await page.getByRole('button', { name: 'Back' }).tap();
  }
});

test(
  'a widget whose dataset lacks the field is unchanged and says so',
  ACCEPTANCE_TAGS,
  async ({ page, team }) => {
    await publishDashboards(team, ['Daily sales']);
    await publishStock(team);
    await openApp(page, team.viewer);
    await filterPortalByNorth(page);

    await openCard(page, 'Stock levels');
    await expect(getBar(page, 'Tent', 4)).toBeVisible();
    await page.getByRole('button', { name: 'filter not applied' }).tap();
    await expect(page.getByText('has no “region” field')).toBeVisible();
  },
);

test(
  'the global filter is edited in its pop-up and reaches another phone of its user',
  { tag: '@filters' },
  async ({ page, team, openSecondPhone }) => {
    await publishDashboards(team, ['Daily sales']);
    await openApp(page, team.viewer);
    await filterPortalByNorth(page);
    await page.getByRole('button', { name: 'region: North', exact: true }).tap();
    await pickValue(page, 'North');
    await pickValue(page, 'South');

    const secondPhone = await openSecondPhone();
    await openApp(secondPhone, team.viewer);
    await expect(secondPhone.getByRole('button', { name: 'region: South', exact: true })).toBeVisible();
  },
);

test(
  'the portal’s period applies to each dataset’s own date',
  { tag: '@filters' },
  async ({ page, team }) => {
    await publishStock(team);
    await publishDashboards(team, ['Daily sales']);
    await openApp(page, team.viewer);

    await page.getByRole('button', { name: 'Period: No period' }).tap();
    await page.getByRole('button', { name: /^Pick dates/ }).tap();
    await page.getByLabel('From', { exact: true }).fill('2026-06-02');
    await applyFilters(page);

    await expect(getCard(page, 'Daily sales')).toContainText('South');
    await expect(getCard(page, 'Stock levels')).toContainText('0 rows');
  },
);
