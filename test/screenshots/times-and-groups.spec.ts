import { publishSupportCalls } from '@dev/sample/support-calls';
import { getButton, getSheet } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';

const TODAY = '2026-12-03';

test('a chart by hour', { tag: '@charts' }, async ({ page, team }) => {
  const { dashboardId } = await publishSupportCalls(team.analyst, team.workspaceId, TODAY);
  await openApp(page, team.viewer, { path: `/dashboards/${dashboardId}` });
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'times-hours');
  await page.getByRole('slider').tap({ position: { x: 300, y: 150 } });
  await getButton(page, 'Drill down').tap();
  await page.getByRole('button', { name: /^Remove/ }).waitFor();
  await captureScreen(page, 'times-hour-drill');
});

test('date functions and value groups', { tag: '@datasets' }, async ({ page, team }) => {
  const { datasetId } = await publishSupportCalls(team.analyst, team.workspaceId, TODAY);
  await openApp(page, team.analyst, { path: `/datasets/${datasetId}` });
  await getButton(page, 'Group values').evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'times-dataset');

  await getButton(page, 'Add calculated field').tap();
  await page.getByRole('radio', { name: 'Dates' }).tap();
  for (const name of ['weekday( )', 'Called at', 'Closing bracket'])
    await getButton(getSheet(page), name).tap();
  await getSheet(page).getByRole('table').waitFor();
  await captureScreen(page, 'times-functions');
  await getButton(getSheet(page), 'Close').tap();
  await getButton(page, 'Discard').tap();

  await page.getByRole('button', { name: 'Topic grouped as' }).tap();
  await captureScreen(page, 'times-groups');
  await getSheet(page, 'Team')
    .getByRole('button', { name: /^Finance/ })
    .tap();
  await page.getByRole('checkbox', { name: /^Sizing/ }).waitFor();
  await captureScreen(page, 'times-group');
});
