import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { formatImageUrl, splitImage } from '@core/dashboards/dashboard-images';
import { createPeriodFilter } from '@core/queries/period-filters';
import type { Role } from '@core/workspaces/permissions';

import { addMember, type Session } from '../client/session';
import { limitByRegion } from './access';
import { addAlertsAndMail } from './alerts';
import { addProductLookup } from './catalog';
import { bindDataset, ORDER_DASHBOARDS, STOCK_DASHBOARD, SUPPLIER_DASHBOARD } from './dashboards';
import { createOrderMetrics } from './metrics';
import { getToday, INITIAL_ROW_COUNT, loadOrders } from './order-history';
import { ORDER_FIELDS } from './orders';
import { OUTLOOK_DASHBOARD } from './outlook';
import { generateStock, STOCK_FIELDS } from './stock';
import { publishSupportCalls } from './support-calls';
import { publishWebShop } from './web-shop';

type Members = Record<Role | 'eastManager', Session>;

const LAST_13_WEEKS = createPeriodFilter({ unit: 'week', count: 13, end: 'previous-period' });
const APRIL = 4;

/** An image is stored under its dashboard, so the dashboard is saved once before and once after it. */
async function publishStockDashboard(owner: Session, workspaceId: string): Promise<void> {
  const { datasetId } = await owner.call('createDataset', {
    workspaceId,
    name: 'Stock',
    fields: STOCK_FIELDS,
    rows: generateStock(),
  });
  await owner.call('setDatasetKey', { datasetId, fields: ['Warehouse', 'Product'] });
  const { title, widgets } = bindDataset(STOCK_DASHBOARD, datasetId);
  const { dashboardId, revision } = await owner.call('saveDashboard', { workspaceId, title, widgets: [] });

  const imageId = randomUUID();
  const parts = splitImage(imageId, await readFile('dev/sample/floor-plan.jpg', 'base64'));
  for (const part of parts) await owner.call('saveImagePart', { dashboardId, part });
  const imageUrl = formatImageUrl({ dashboardId, imageId, partCount: parts.length });
  await owner.call('saveDashboard', {
    workspaceId,
    dashboardId,
    baseRevision: revision,
    title,
    widgets: [
      ...widgets,
      {
        type: 'image',
        title: 'Omaha floor plan',
        imageUrl,
        options: { caption: 'Zoom in to read the bay numbers' },
      },
    ],
    state: 'published',
  });
}

async function populateWorkspace(workspaceId: string, timeZone: string, members: Members) {
  const { admin, analyst, viewer, eastManager } = members;
  await addMember(admin, workspaceId, analyst, 'analyst');
  await addMember(admin, workspaceId, viewer, 'viewer');
  await addMember(admin, workspaceId, eastManager, 'viewer');
  await admin.call('setDisplayName', { displayName: 'Ada Okafor' });
  await analyst.call('setDisplayName', { displayName: 'Noor Lindqvist' });
  await viewer.call('setDisplayName', { displayName: 'Victor Reyes' });
  await eastManager.call('setDisplayName', { displayName: 'Erin Castillo' });
  await admin.call('updateWorkspace', { workspaceId, fiscalYearStartMonth: APRIL });

  const { datasetId } = await analyst.call('createDataset', {
    workspaceId,
    name: 'Orders',
    fields: ORDER_FIELDS.map((field) =>
      ['Amount', 'Profit'].includes(field.name)
        ? { ...field, format: { style: 'currency', currency: 'USD' } as const }
        : field,
    ),
  });
  const history = await loadOrders(analyst, datasetId, getToday(timeZone));
  await addProductLookup(analyst, workspaceId, datasetId);
  const budgetId = await createOrderMetrics(
    analyst,
    { workspaceId, datasetId },
    { ...history, rowCount: INITIAL_ROW_COUNT },
  );
  const headOfficeId = await limitByRegion(admin, {
    workspaceId,
    datasetIds: [datasetId, budgetId],
    headOffice: [admin, analyst, viewer],
    eastManager,
  });

  // The portal lists the latest change first.
  await publishSupportCalls(analyst, workspaceId, getToday(timeZone));
  await publishStockDashboard(analyst, workspaceId);
  await publishWebShop(analyst, workspaceId, getToday(timeZone));
  const pinnedFields = ['Region', 'Channel'].map((name) => ({ datasetId, name, type: 'text' as const }));
  const dashboardIdsByTitle = new Map<string, string>();
  for (const dashboard of [...ORDER_DASHBOARDS, OUTLOOK_DASHBOARD, SUPPLIER_DASHBOARD].toReversed()) {
    const { dashboardId } = await analyst.call('saveDashboard', {
      ...bindDataset(dashboard, datasetId),
      defaultView: { filters: [LAST_13_WEEKS], ...dashboard.defaultView, pinnedFields },
      workspaceId,
      state: 'published',
      audience: dashboard === SUPPLIER_DASHBOARD ? [headOfficeId] : [],
    });
    dashboardIdsByTitle.set(dashboard.title, dashboardId);
  }
  await addAlertsAndMail([viewer, analyst, admin], workspaceId, dashboardIdsByTitle);
  return { workspaceId, datasetId, timeZone, history };
}

/** Builds the sample workspace through the interfaces that the app and a loader use. */
export async function createSampleWorkspace(members: Members) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { workspaceId } = await members.admin.call('createWorkspace', { name: 'Sales Ops', timeZone });
  try {
    return await populateWorkspace(workspaceId, timeZone, members);
  } catch (error) {
    // The next run starts again and would list an incomplete workspace beside the new one.
    await members.admin.call('deleteWorkspace', { workspaceId });
    throw error;
  }
}
