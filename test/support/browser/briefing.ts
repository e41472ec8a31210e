import { formatIsoDate, getPeriodStart, ISO_CALENDAR, MS_PER_DAY } from '@core/time/calendar';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { createEastFall, createSalesDataset } from '@test/support/regional-sales';

/** Publishes "Sales", whose rows end with last week, in which the East fell. */
export async function publishEastFall({ analyst, workspaceId }) {
  const weekStart = getPeriodStart(Math.floor(Date.now() / MS_PER_DAY) - 1, 'week', ISO_CALENDAR);
  const dataset = createSalesDataset(formatIsoDate(weekStart), createEastFall(formatIsoDate(weekStart - 7)));
  const datasetId = await createDataset(analyst, workspaceId, dataset);
  const widgets = [
    createWidgetDefinition(datasetId, { type: 'kpi', title: 'Revenue', dimension: null }),
    createWidgetDefinition(datasetId, { title: 'Gross margin', measure: 'profit' }),
    { type: 'table', datasetId, title: 'Orders', options: { columns: ['day', 'region', 'amount'] } },
  ];
  return { datasetId, ...(await createDashboard(analyst, workspaceId, { widgets })) };
}

export async function openDashboardShareSheet(page) {
  await page.getByRole('button', { name: 'Send as link or PDF' }).tap();
  return page.getByRole('dialog');
}

export async function downloadPdf(page) {
  const pendingDownload = page.waitForEvent('download', { timeout: 90_000 });
  await page.getByRole('button', { name: 'Share PDF' }).tap();
  return pendingDownload;
}
