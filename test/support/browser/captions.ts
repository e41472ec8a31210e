import { randomUUID } from 'node:crypto';

import { getMemberId } from '@core/workspaces/workspaces';
import { getDatabase } from '@server/platform/firebase';

import { createDashboard, createDataset, createWidgetDefinition } from '../content';
import { getButton } from './controls';
import { getBar, getCard, getCardValue } from './portal';
import { openApp } from './sign-in';

export function storeGlobalFilters({ workspaceId }, { userId }, filters) {
  return getDatabase()
    .doc(`globalFilters/${getMemberId(workspaceId, userId)}`)
    .set({ workspaceId, userId, filters: filters.map((filter) => ({ ...filter, scope: 'global' })) });
}

export function failQueries(page) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const json = { error: { status: 'INTERNAL', message: 'INTERNAL' } };
  return page.route('**/aggregate', (route) => route.fulfill({ status: 500, headers, json }));
}

/**
 * A viewer opens "Regions" (North 15, Total 22) and returns to the portal, where a load raises North to 115.
 * Returns a function that adds another amount to North.
 */
export async function viewDashboardBeforeLoad(page, { analyst, viewer, workspaceId }) {
  const datasetId = await createDataset(analyst, workspaceId);
  const widgets = [
    createWidgetDefinition(datasetId, { title: 'By region' }),
    createWidgetDefinition(datasetId, { title: 'Total', type: 'kpi' }),
    createWidgetDefinition(datasetId, { title: 'Largest', type: 'kpi', aggregation: 'max' }),
  ];
  await createDashboard(analyst, workspaceId, { title: 'Regions', widgets });
  const addToNorth = (amount) =>
    analyst.call('appendRows', {
      datasetId,
      batchId: randomUUID(),
      rows: [{ region: 'North', amount, day: '2026-06-04' }],
    });

  await openApp(page, viewer);
  await getCard(page, 'Regions').tap();
  await Promise.all([getBar(page, 'North', 15).waitFor(), getBar(page, 'Total', 22).waitFor()]);
  await getButton(page, 'Back').tap();
  await getBar(page, 'Total', 22).waitFor({ state: 'detached' });
  await addToNorth(100);
  await getCardValue(page, 'Regions', 115).waitFor();
  return addToNorth;
}
