import { randomUUID } from 'node:crypto';

import type { Session, WidgetInput } from '@dev/client/session';
import type { Page } from '@playwright/test';

import { createDashboard, createDataset, createWidgetDefinition } from '../content';

/** Publishes "Regions": a bar widget that reads North 15 and South 7, then `otherWidgets`. */
export async function publishRegions(
  { analyst, workspaceId }: { analyst: Session; workspaceId: string },
  otherWidgets: Partial<WidgetInput>[] = [],
) {
  const datasetId = await createDataset(analyst, workspaceId);
  const widgets = [{}, ...otherWidgets].map((overrides) => createWidgetDefinition(datasetId, overrides));
  const { dashboardId } = await createDashboard(analyst, workspaceId, { title: 'Regions', widgets });
  const appendRow = (row: Record<string, string | number>) =>
    analyst.call('appendRows', { datasetId, batchId: randomUUID(), rows: [row] });
  return { datasetId, dashboardId, appendRow };
}

export function getCard(page: Page, title: string) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }), hasText: /Updated|Outdated/ });
}

export function getCardValue(page: Page, title: string, value: number) {
  return getCard(page, title).getByText(String(value), { exact: true });
}

export function getBar(page: Page, label: string, value: number) {
  return page.getByRole('button', { name: new RegExp(`^${label}: ${value}\\b`) });
}

/** The keys and values of the device cache, as one text. */
export function readDeviceCache(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('cache-entry:'))
      .join(),
  );
}
