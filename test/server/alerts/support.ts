import { randomUUID } from 'node:crypto';

import { formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { deleteDocuments } from '@server/platform/delete-documents';
import { getDatabase } from '@server/platform/firebase';
import { createDashboard, createDataset, SMALL_ORDERS } from '@test/support/content';
import { createTeam, mailer, server } from '@test/support/server';
import { range } from 'd3-array';
import { afterEach, beforeEach, vi } from 'vitest';

export const ENGLISH = { language: 'en', locale: 'en-US' };
const DAILY = { unit: 'day', count: 1 };
export const MONTHLY = { unit: 'month', count: 1 };
export const NORTH = { field: 'region', type: 'text', op: 'in', values: ['North'] };
export const KPI = { type: 'kpi', title: 'Revenue', measure: 'amount', aggregation: 'sum' };
const SCHEDULED_COLLECTIONS = [
  'alerts',
  'datasetVersions',
  'loadChecks',
  'mailSettings',
  'members',
  'outbox',
  'scanCursors',
];

/** `time` is in UTC, without the year: "06-10T07:00". */
export function setTime(time) {
  vi.setSystemTime(`2026-${time}Z`);
}

/** Starts each test on Wednesday, 10 June 2026, with nothing scheduled. */
export function setUpSchedule() {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date'] });
    setTime('06-10T03:00');
    mailer.send.mockReset();
  });
  afterEach(async () => {
    vi.useRealTimers();
    await Promise.all(SCHEDULED_COLLECTIONS.map((name) => deleteDocuments(getDatabase().collection(name))));
  });
}

/** Returns the mails that the run at `time` tried to send. */
export async function runSchedule(time) {
  setTime(time);
  mailer.send.mockClear();
  await server.sendDueMail.run({});
  return mailer.send.mock.calls.map(([mail]) => ({
    ...mail,
    text: mail.text.replace(/[\u00a0\u202f]/g, ' '),
  }));
}

/** One row a day for each region: North 60 and South 40 by default. */
export function createRows(from, to, amounts = { North: 60, South: 40 }) {
  return range(parseIsoDate(`2026-${from}`), parseIsoDate(`2026-${to}`) + 1).flatMap((day) =>
    Object.entries(amounts).map(([region, amount]) => ({ region, amount, day: formatIsoDate(day) })),
  );
}

/** A published dashboard over daily sales from March until yesterday. */
export async function setUpSales({
  widgets = [KPI],
  rows = createRows('03-01', '06-09'),
  metric,
  workspace,
  dashboard,
} = {}) {
  const team = await createTeam(workspace);
  const { admin, analyst, viewer, workspaceId } = team;
  const datasetId = await createDataset(analyst, workspaceId, { fields: SMALL_ORDERS.fields, rows });
  if (metric) await analyst.call('saveMetric', { datasetId, ...metric });
  const bindWidgets = (list) => list.map((widget) => ({ datasetId, ...widget }));
  const { dashboardId, widgetIds } = await createDashboard(analyst, workspaceId, {
    widgets: bindWidgets(widgets),
    viewerFields: { [datasetId]: ['region', 'day'] },
    ...dashboard,
  });
  return {
    ...team,
    datasetId,
    dashboardId,
    widgetIds,
    async loadRows(time, newRows) {
      setTime(time);
      await analyst.call('appendRows', { datasetId, rows: newRows });
    },
    async changeDashboard({ widgets: newWidgets = widgets, ...changes }) {
      const baseRevision = (await getDatabase().doc(`dashboards/${dashboardId}`).get()).get('revision');
      await createDashboard(analyst, workspaceId, {
        dashboardId,
        baseRevision,
        widgets: bindWidgets(newWidgets),
        ...changes,
      });
    },
    async limitViewerToNorth() {
      const { groupId } = await admin.call('saveGroup', {
        workspaceId,
        name: 'North',
        userIds: [viewer.userId],
      });
      await analyst.call('setDatasetAccess', { datasetId, rules: [{ groupId, filters: [NORTH] }] });
    },
    async createAlert(condition, source = {}, user = viewer) {
      const alertId = randomUUID();
      const input = {
        workspaceId,
        alertId,
        condition,
        source: { widgetId: widgetIds[0], span: DAILY, ...source },
      };
      await user.call('saveAlert', { ...ENGLISH, ...input });
      return alertId;
    },
    async subscribe(schedule = { frequency: 'daily' }, settings = {}) {
      const choices = { workspaceId, userId: viewer.userId, favoriteIds: [dashboardId] };
      await getDatabase().doc(`portalChoices/${workspaceId}_${viewer.userId}`).set(choices);
      await viewer.call('saveMailSettings', { ...ENGLISH, workspaceId, schedule, ...settings });
    },
  };
}

export async function readAlert(alertId) {
  return (await getDatabase().doc(`alerts/${alertId}`).get()).data();
}
