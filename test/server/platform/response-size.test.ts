import { MAX_CELL_LENGTH } from '@core/common/limits';
import { createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { range } from 'd3-array';
import { beforeAll, expect, test } from 'vitest';

/** 30 kB a row, so 1.5 MB a page and 27 MB in all. */
const FIELDS = range(30).map((index) => ({ name: `note ${index}`, type: 'text' }));
const ROWS = Array(900).fill(FIELDS.map(() => 'x'.repeat(MAX_CELL_LENGTH)));

let analyst;
let datasetId;

beforeAll(async () => {
  const team = await createTeam();
  analyst = team.analyst;
  datasetId = await createDataset(analyst, team.workspaceId, { fields: FIELDS, rows: ROWS });
});

test('only the table pages that no longer fit a batch response fail', async () => {
  const widget = { type: 'table', datasetId, options: { columns: FIELDS.map(({ name }) => name) } };
  const { results } = await analyst.call('aggregate', { requests: Array(18).fill({ widget }) });
  expect(results.map(({ error }) => error?.reason)).toEqual([
    ...Array(16),
    'responseTooLarge',
    'responseTooLarge',
  ]);
});

test('getEditableRows refuses rows that do not fit a response', async () => {
  await expect(analyst.call('getEditableRows', { datasetId })).rejects.toMatchObject({
    details: { reason: 'responseTooLarge' },
  });
});
