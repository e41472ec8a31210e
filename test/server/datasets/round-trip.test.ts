import { formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { createDataset, SMALL_ORDERS } from '@test/support/content';
import { createTeam } from '@test/support/server';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readDataset, readPreviewRows, readRowDocuments, runJobs } from './support';

const rowArbitrary = fc
  .tuple(
    fc.option(fc.constantFrom('North', 'north', 'Süd', '東京', '🌾', '__proto__', '007', 'NA')),
    fc.option(fc.double({ min: -1e15, max: 1e15, noNaN: true }).map((amount) => amount + 0)),
    fc.option(
      fc.integer({ min: parseIsoDate('0001-01-01'), max: parseIsoDate('9999-12-31') }).map(formatIsoDate),
    ),
  )
  .filter((cells) => cells.some((cell) => cell !== null));

const stepArbitrary = fc.record({
  action: fc.oneof({ arbitrary: fc.constant('append'), weight: 4 }, fc.constantFrom('replace', 'undo')),
  rows: fc.array(rowArbitrary, { minLength: 1, maxLength: 8 }),
  isJobRun: fc.boolean(),
});

test.each([1, 2, 3])(
  'stored rows equal a plain array after random loads and undos (seed %i)',
  async (seed) => {
    const { analyst, workspaceId } = await createTeam();
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }),
      async (steps) => {
        const datasetId = await createDataset(analyst, workspaceId, { fields: SMALL_ORDERS.fields });
        let expectedRows = [];
        let rowsBeforeLatestLoad = [];
        for (const [stepIndex, { action, rows, isJobRun }] of steps.entries()) {
          const { version, undoableLoadId } = await readDataset(datasetId);
          if (action !== 'undo') {
            await analyst.call(`${action}Rows`, {
              datasetId,
              rows,
              batchId: `step-${stepIndex}`,
              expectedVersion: version,
            });
            rowsBeforeLatestLoad = expectedRows;
            expectedRows = action === 'append' ? [...expectedRows, ...rows] : rows;
          } else if (undoableLoadId) {
            await analyst.call('undoLoad', { datasetId, loadId: undoableLoadId });
            expectedRows = rowsBeforeLatestLoad;
          }
          if (isJobRun) await runJobs(datasetId);

          expect((await analyst.call('getEditableRows', { datasetId })).rows).toEqual(expectedRows);
          const previewRows = await readPreviewRows(datasetId);
          expect(previewRows).toEqual(isJobRun ? expectedRows : expectedRows.slice(0, previewRows.length));
        }
        await runJobs(datasetId);
        expect(await readRowDocuments(datasetId)).toHaveLength(expectedRows.length);
      },
    );
    await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: true });
  },
);
