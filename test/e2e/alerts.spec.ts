import { expect } from '@playwright/test';

import { getButton, getSheet, selectOption, waitForSheetToSettle } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { sendAllMail, setFavorites } from '@test/support/browser/mail';
import { openMenuItem } from '@test/support/browser/menu';
import { openApp } from '@test/support/browser/sign-in';
import { getTile, openDashboard } from '@test/support/browser/widgets';

const REVENUE = { type: 'kpi', title: 'Revenue', dimension: null };
const NORTH = { field: 'region', type: 'text', op: 'in', values: ['North'] };

test(
  'a viewer sets an alert on a filtered KPI, and follows its mail to the history',
  { tag: '@briefing' },
  async ({ page, team }) => {
    const { datasetId } = await openDashboard(page, team, {
      widgets: [REVENUE],
      defaultView: () => ({ filters: [NORTH] }),
    });
    await page.getByRole('button', { name: /^Revenue: 15/ }).tap();
    await getButton(page, 'Create alert').tap();
    const sheet = getSheet(page, 'New alert');
    await expect(sheet).toContainText('region: North');
    await selectOption(page, 'Tell me when it', 'Goes above');
    await sheet.getByRole('textbox', { name: 'Value' }).fill('20');
    await waitForSheetToSettle(page, 'New alert');
    // The first answer is lost, and the repeat must create no second alert.
    await page.route('**/saveAlert', (route) => route.fetch().then(() => route.fulfill({ status: 503 })), {
      times: 1,
    });
    await getButton(sheet, 'Create alert').tap();
    await sheet.getByRole('alert').waitFor();
    await waitForSheetToSettle(page, 'New alert');
    await getButton(sheet, 'Create alert').tap();
    await expect(page.getByText('Alert created')).toBeVisible();

    await team.analyst.call('appendRows', {
      datasetId,
      rows: [{ region: 'North', amount: 10, day: '2026-06-04' }],
    });
    const [mail] = await sendAllMail();
    await page.goto('about:blank');
    await page.setContent(mail.html);
    await page.getByRole('link', { name: 'Open in Tallgrass' }).tap();
    await page.getByRole('link', { name: 'Open the app' }).tap();
    await expect(getSheet(page, 'Revenue above 20')).toContainText('All dates: 25');

    await waitForSheetToSettle(page, 'Revenue above 20');
    await getButton(page, 'Open dashboard').tap();
    await expect(page.getByRole('button', { name: /^Revenue: 25/ })).toBeVisible();

    await getButton(page, 'Back').tap();
    await page.getByRole('button', { name: /^Revenue above 20/ }).tap();
    await waitForSheetToSettle(page, 'Revenue above 20');
    await getButton(page, 'Delete alert').tap();
    await getButton(page, 'Delete').tap();
    await expect(page.getByText('No alerts yet')).toBeVisible();
  },
);

test(
  'a viewer subscribes, opens a dashboard from the mail, and unsubscribes in it',
  { tag: '@briefing' },
  async ({ page, context, team }) => {
    const { dashboardId } = await openDashboard(page, team, { widgets: [REVENUE] });
    await setFavorites(team.workspaceId, team.viewer, [dashboardId]);
    await openMenuItem(page, 'Alerts and mail');
    await Promise.all([
      page.waitForResponse('**/saveMailSettings'),
      selectOption(page, 'Send me my favourites', 'Every week'),
    ]);
    await expect(getButton(page, 'Day: Monday')).toBeEnabled();

    const [mail] = await sendAllMail();
    const mailPage = await context.newPage();
    await mailPage.setContent(mail.html);
    await mailPage.getByRole('link', { name: 'Unsubscribe' }).tap();
    await getButton(mailPage, 'Unsubscribe').tap();
    await expect(mailPage.getByText('This mail is stopped')).toBeVisible();
    await mailPage.close();
    await expect(getButton(page, 'Send me my favourites: Never')).toBeVisible();

    await page.goto(mail.text.match(/http\S+open=\S+/)[0]);
    await page.getByRole('link', { name: 'Open the app' }).tap();
    await expect(getTile(page, 'Revenue')).toContainText('22');
  },
);

test('an admin keeps figures out of mail', { tag: '@briefing' }, async ({ page, team }) => {
  await openApp(page, team.admin, { path: '/workspace' });
  await page.getByRole('switch', { name: 'Figures in mail' }).tap();
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Workspace saved')).toBeVisible();

  await openMenuItem(page, 'Alerts and mail');
  await expect(page.getByText('An admin keeps figures out of mail')).toBeVisible();
});
