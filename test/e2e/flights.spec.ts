import { readFile } from 'node:fs/promises';

import { loadCsv } from '@dev/client/http';
import { DuckDBConnection } from '@duckdb/node-api';
import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset } from '@test/support/content';

const FLIGHT_FIELDS = [
  { name: 'date', type: 'date' },
  { name: 'delay', type: 'number' },
  { name: 'distance', type: 'number' },
  { name: 'origin', type: 'text' },
  { name: 'destination', type: 'text' },
];

/** Every 15th of three million flights from the US Bureau of Transportation Statistics, with their times of day. */
async function exportFlightsCsv(csvPath) {
  const connection = await DuckDBConnection.create();
  await connection.run(`
    COPY (
      SELECT * EXCLUDE file_row_number
      FROM read_parquet('node_modules/vega-datasets/data/flights-3m.parquet', file_row_number = true)
      WHERE file_row_number % 15 = 0
    ) TO '${csvPath}'`);
  connection.closeSync();
  return readFile(csvPath, 'utf8');
}

test('200,000 real flights are loaded and charted', { tag: '@flights' }, async ({ page, team }, testInfo) => {
  const { workspaceId, analyst, viewer } = team;
  const csv = await exportFlightsCsv(testInfo.outputPath('flights.csv'));
  const datasetId = await createDataset(analyst, workspaceId, { name: 'Flights', fields: FLIGHT_FIELDS });
  expect(await loadCsv(analyst, datasetId, csv)).toMatchObject({ rowCount: 200_000 });
  try {
    const { dashboardId } = await createDashboard(analyst, workspaceId, {
      title: 'Flights',
      widgets: [
        {
          type: 'kpi',
          datasetId,
          measure: 'origin',
          aggregation: 'distinct',
          options: { comparison: 'none' },
        },
        { type: 'bar', datasetId, dimension: 'origin', measure: 'distance', aggregation: 'sum' },
      ],
    });

    await openApp(page, viewer, { path: `/dashboards/${dashboardId}` });
    await expect(page.getByRole('button', { name: 'Distinct origin: 228' })).toBeVisible();
    await page.getByRole('button', { name: 'Show all 50' }).tap();

    const originBars = page.getByRole('button', { name: /^[A-Z]{3}: / });
    await expect(originBars).toHaveCount(49);
    await expect(page.getByRole('button', { name: /^Other/ })).toHaveCount(1);
    await originBars.first().tap();
    await expect(page.getByRole('tooltip')).toContainText(/^ORD\s*8,663,099/);
  } finally {
    // Otherwise the emulator writes 200,000 row documents during the following tests.
    await loadCsv(analyst, datasetId, csv.split('\n', 2).join('\n'), 'replace');
  }
});
