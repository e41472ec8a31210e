import { createDashboard, createDataset, createWidgetDefinition } from '../content';
import { getButton, getSheet } from './controls';
import { openApp } from './sign-in';

/** Publishes `widgets` (overrides of `createWidgetDefinition`) over a new dataset, and opens them as `user`. */
export async function openDashboard(
  page,
  team,
  { dataset, widgets = [{}], user = team.viewer, defaultView } = {},
) {
  const datasetId = await createDataset(team.analyst, team.workspaceId, dataset);
  const { dashboardId } = await createDashboard(team.analyst, team.workspaceId, {
    title: 'Revenue overview',
    widgets: widgets.map((widget) => createWidgetDefinition(datasetId, widget)),
    defaultView: defaultView?.(datasetId),
  });
  await openApp(page, user, { path: `/dashboards/${dashboardId}` });
  return { datasetId, dashboardId };
}

export function getTile(page, title) {
  return page.getByRole('region', { name: title, exact: true });
}

/** Waits until every tile is drawn, since one that is still loading may move the others. */
export async function scrollToTile(page, title) {
  await getTile(page, title).waitFor();
  await page.locator('[role=progressbar], [aria-busy=true]').first().waitFor({ state: 'detached' });
  await getTile(page, title).evaluate((tile) => tile.scrollIntoView());
}

export async function runTileAction(page, title, action) {
  await getButton(page, `More actions: ${title}`).tap();
  await getButton(getSheet(page, title), action).tap();
}
