import { randomUUID } from 'node:crypto';

import type { CallableInput } from '@core/api/callables';
import { addMember, type Session, type WidgetInput } from '@dev/client/session';

export const SMALL_ORDERS = {
  name: 'Orders',
  fields: [
    { name: 'region', type: 'text' },
    { name: 'amount', type: 'number' },
    { name: 'day', type: 'date' },
  ],
  rows: [
    { region: 'North', amount: 10, day: '2026-06-01' },
    { region: 'North', amount: 5, day: '2026-06-02' },
    { region: 'South', amount: 7, day: '2026-06-03' },
  ],
} satisfies Partial<CallableInput<'createDataset'>>;

export function createEmailAddress(label = 'user') {
  return `${label}@${randomUUID().slice(0, 8)}.example`;
}

/** A workspace with one member of each role. `createUser` decides how their calls reach the server. */
export async function createTeamWith<User extends Session>(
  createUser: (label: string) => Promise<User>,
  workspace: Partial<CallableInput<'createWorkspace'>> = {},
) {
  const admin = await createUser('admin');
  const analyst = await createUser('analyst');
  const viewer = await createUser('viewer');
  const { workspaceId } = await admin.call('createWorkspace', { name: 'Sales Ops', ...workspace });
  await addMember(admin, workspaceId, analyst, 'analyst');
  await addMember(admin, workspaceId, viewer, 'viewer');
  return { workspaceId, admin, analyst, viewer };
}

/** Returns the id of a new dataset. Without `dataset.fields`, it has the fields and rows of `SMALL_ORDERS`. */
export async function createDataset(
  owner: Session,
  workspaceId: string,
  dataset: Partial<CallableInput<'createDataset'>> = {},
) {
  const defaults = dataset.fields ? { name: SMALL_ORDERS.name, fields: dataset.fields } : SMALL_ORDERS;
  const { datasetId } = await owner.call('createDataset', { ...defaults, ...dataset, workspaceId });
  return datasetId;
}

/** A bar widget of amount by region over `SMALL_ORDERS`: North 15, South 7. */
export function createWidgetDefinition(datasetId: string, overrides: Partial<WidgetInput> = {}): WidgetInput {
  return { type: 'bar', datasetId, dimension: 'region', measure: 'amount', aggregation: 'sum', ...overrides };
}

/** Returns `{dashboardId, widgetIds, revision}`. */
export function createDashboard(
  owner: Session,
  workspaceId: string,
  {
    isPublished = true,
    ...dashboard
  }: Partial<CallableInput<'saveDashboard'>> & { isPublished?: boolean } = {},
) {
  return owner.call('saveDashboard', {
    workspaceId,
    title: 'Sales',
    widgets: [],
    ...(isPublished && { state: 'published' }),
    ...dashboard,
  });
}
