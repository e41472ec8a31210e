import { expect } from '@playwright/test';
import { getButton, getSheet, selectOption } from '@test/support/browser/controls';
import { createKpiDashboard, runMenuAction, startWidget } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { getBar } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { drag } from '@test/support/browser/touch';
import { createDataset } from '@test/support/content';

const getTitleField = (page) => page.getByRole('textbox', { name: 'Dashboard title' });
const openEditor = (page, user, dashboardId) =>
  openApp(page, user, { path: `/editor?dashboardId=${dashboardId}` });

/** From top to bottom. The sortable list positions tiles absolutely, so the document's order says nothing. */
function getWidgetTitles(page) {
  return page
    .getByRole('button', { name: /^Actions for / })
    .evaluateAll((buttons) =>
      buttons
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((button) => button.ariaLabel.replace('Actions for ', '')),
    );
}

test.describe('dashboard editor', { tag: '@editor' }, () => {
  test(
    'a bar widget of region, amount and sum reads North 15 and South 7',
    { tag: '@acceptance' },
    async ({ page, team }) => {
      await createDataset(team.analyst, team.workspaceId);
      await openApp(page, team.analyst);
      await getButton(page, 'Create dashboard').tap();
      const sheet = await startWidget(page, 'Bar');
      await expect(getButton(sheet, 'Dimension: region')).toBeVisible();
      await expect(getButton(sheet, 'Measure: amount')).toBeVisible();
      await expect(sheet.getByRole('radio', { name: 'Sum' })).toBeChecked();
      await getButton(sheet, 'Add').tap();

      await expect(sheet).toBeHidden();
      await expect(getBar(page, 'North', 15)).toHaveCount(1);
      await expect(getBar(page, 'South', 7)).toBeVisible();
    },
  );

  test(
    "publishing a saved draft puts a card on a viewer's open portal",
    { tag: '@acceptance' },
    async ({ page, team, openSecondPhone }) => {
      const dashboardId = await createKpiDashboard(team, ['Revenue'], { isPublished: false });
      const viewerPage = await openSecondPhone();
      await openApp(viewerPage, team.viewer);
      await expect(viewerPage.getByText('No published dashboards')).toBeVisible();

      await openEditor(page, team.analyst, dashboardId);
      await getButton(page, 'Publish').tap();
      await getButton(getSheet(page, 'Publish to the portal'), 'Publish').tap();

      await expect(viewerPage.getByText('Sales', { exact: true })).toBeVisible();
    },
  );

  test("a dataset's proposal is published in two taps", async ({ page, team }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    await openApp(page, team.analyst, { path: `/editor?datasetId=${datasetId}` });
    await getButton(page, 'Publish').tap();
    await getButton(getSheet(page, 'Publish to the portal'), 'Publish').tap();

    await expect(page.getByRole('heading', { name: 'Orders overview' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'By region' })).toBeVisible();
  });

  test('the preview shows a calculated measure under a local filter', async ({ page, team }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    await team.analyst.call('saveCalculatedField', { datasetId, name: 'gross', formula: '[amount] * 2' });
    await openApp(page, team.analyst, { path: '/editor' });
    const sheet = await startWidget(page, 'Bar');
    await selectOption(page, 'Measure', 'gross');
    await getButton(sheet, 'Add filter').tap();
    await page.getByRole('checkbox', { name: /^North/ }).tap();
    await getButton(page, /^Apply/).tap();

    await expect(getBar(sheet, 'North', 30)).toContainText('100%');
  });

  test('a field that the author closes cannot be filtered by viewers', async ({ page, team }) => {
    const dashboardId = await createKpiDashboard(team, ['Revenue'], { isPublished: false });
    await openEditor(page, team.analyst, dashboardId);
    await getButton(page, 'Publish').tap();
    const sheet = getSheet(page, 'Publish to the portal');
    await sheet.getByRole('checkbox', { name: 'region', checked: true }).tap();
    await getButton(sheet, 'Publish').tap();
    await expect(page.getByText('Published to the portal')).toBeVisible();

    const filters = [{ field: 'region', op: 'eq', values: ['North'] }];
    const result = await team.viewer.call('aggregate', { widgetId: `${dashboardId}_0`, filters });
    expect(result.notApplied).toEqual(['region']);
  });

  test('an order made by dragging a handle is saved', async ({ page, team }) => {
    await openEditor(page, team.analyst, await createKpiDashboard(team, ['A', 'B'], { isPublished: false }));
    await expect(page.getByRole('region').getByText('22', { exact: true })).toHaveCount(2);
    await drag(page.getByTestId('drag-handle').first(), { y: 220, holdMs: 300 });
    await getButton(page, 'Save').tap();
    await expect(page.getByText('All changes saved')).toBeVisible();

    await page.reload();
    await expect.poll(() => getWidgetTitles(page)).toEqual(['B', 'A']);
  });

  test('the list scrolls while a widget is held at its edge', async ({ page, team }) => {
    await openEditor(page, team.analyst, await createKpiDashboard(team, [...'ABCDEFGH']));
    await expect(page.getByRole('region').getByText('22', { exact: true })).toHaveCount(8);
    await drag(page.getByTestId('drag-handle').first(), {
      y: 500,
      holdMs: 300,
      beforeRelease: () => expect(getButton(page, 'Actions for H')).toBeInViewport(),
    });
    await expect.poll(async () => (await getWidgetTitles(page)).indexOf('A')).toBeGreaterThan(5);
  });

  test('a dashboard of 20 widgets is saved in one write', async ({ page, team }) => {
    const titles = Array.from({ length: 19 }, (_, index) => `KPI ${index}`);
    await openEditor(page, team.analyst, await createKpiDashboard(team, titles, { isPublished: false }));
    await runMenuAction(page, 'KPI 0', 'Duplicate');
    await getButton(page, 'Save').tap();
    await expect(page.getByText('All changes saved')).toBeVisible();
    await expect(page.getByText('20 of 20 widgets')).toBeVisible();
  });

  test("an admin saves another's published dashboard", async ({ page, team }) => {
    await openEditor(page, team.admin, await createKpiDashboard(team, ['Revenue']));
    await expect(page.getByText('Saving updates the portal')).toBeVisible();
    await getTitleField(page).fill('Reviewed sales');
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('heading', { name: 'Reviewed sales' })).toBeVisible();
  });

  test('the second of two authors is told and keeps both versions', async ({ page, team }) => {
    const dashboardId = await createKpiDashboard(team, ['Revenue']);
    await openEditor(page, team.analyst, dashboardId);
    await getTitleField(page).fill('Mine');
    const { workspaceId } = team;
    await team.admin.call('saveDashboard', {
      workspaceId,
      dashboardId,
      baseRevision: 1,
      title: 'Theirs',
      widgets: [],
    });

    await getButton(page, 'Save').tap();
    await getButton(page.getByRole('alertdialog'), 'Save as a copy').tap();
    await expect(page.getByRole('heading', { name: 'Mine (copy)' })).toBeVisible();

    await page.goto(`/dashboards/${dashboardId}`);
    await expect(page.getByRole('heading', { name: 'Theirs' })).toBeVisible();
  });

  test('leaving with changes asks first', async ({ page, team }) => {
    await openEditor(page, team.analyst, await createKpiDashboard(team, ['Revenue']));
    await getTitleField(page).fill('Unsaved');
    await getButton(page, 'Back').tap();
    await getButton(page, 'Keep editing').tap();
    await expect(getTitleField(page)).toHaveValue('Unsaved');
  });
});

test.describe('dashboards list', { tag: '@editor' }, () => {
  test('a deleted dashboard is restored as a draft', async ({ page, team }) => {
    await createKpiDashboard(team, ['Revenue']);
    await openApp(page, team.analyst, { path: '/dashboards' });
    await runMenuAction(page, 'Sales', 'Delete');
    await getButton(page.getByRole('alertdialog'), 'Delete').tap();
    await expect(page.getByText('No dashboards yet')).toBeVisible();

    await page.getByRole('radio', { name: 'Recently deleted' }).tap();
    await getButton(page, 'Restore Sales').tap();
    await page.getByRole('radio', { name: 'Drafts' }).tap();
    await expect(getButton(page, 'Actions for Sales')).toBeVisible();
  });

  test("an admin unpublishes another's dashboard", async ({ page, team }) => {
    await createKpiDashboard(team, ['Revenue']);
    await openApp(page, team.admin, { path: '/dashboards' });
    await runMenuAction(page, 'Sales', 'Unpublish');
    await expect(page.getByText('Draft', { exact: true })).toBeVisible();
  });
});
