import { expect } from '@playwright/test';

import { createDashboard, createDataset, createWidgetDefinition } from '../content';
import { openApp } from './sign-in';

/** Signs the viewer in on a dashboard of one bar widget over the fields of `SMALL_ORDERS`. */
export async function openDashboard(page, { analyst, viewer, workspaceId }, { widget, ...dataset } = {}) {
  const widgets = [createWidgetDefinition(await createDataset(analyst, workspaceId, dataset), widget)];
  const { dashboardId } = await createDashboard(analyst, workspaceId, { widgets });
  await openApp(page, viewer, { path: `/dashboards/${dashboardId}` });
}

export function getFilterBar(page) {
  return page.getByRole('toolbar', { name: 'Filters', exact: true });
}

/** The open sheet, whose name changes with its page. */
export function getSheet(page) {
  return page.getByRole('dialog');
}

export function openFilterSheet(page) {
  return getFilterBar(page).getByRole('button', { name: 'Filters', exact: true }).tap();
}

export function pickValue(page, value) {
  return getSheet(page)
    .getByRole('checkbox', { name: new RegExp(`^${value}(,|$)`) })
    .tap();
}

export async function applyFilters(page) {
  await getSheet(page)
    .getByRole('button', { name: /^Apply/ })
    .tap();
  await expect(getSheet(page)).toBeHidden();
}
