// Random sequences of loads, edits and undos, against the same changes made in DuckDB.
import { MAX_UNDOABLE_LOADS } from '@core/datasets/loads';
import { DuckDBInstance } from '@duckdb/node-api';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import {
  expectRefusal,
  readDataset,
  readPreviewRows,
  readRowDocuments,
  runJobs,
  setUpDataset,
} from './support';

// Small runs, so that every kind of change meets their boundaries.
vi.mock('@server/datasets/segments/manifest', async (importOriginal) => ({
  ...(await importOriginal()),
  MAX_RUN_ROWS: 5,
}));

const FIELDS = [
  { name: 'id', type: 'number' },
  { name: 'region', type: 'text' },
  { name: 'amount', type: 'number' },
  { name: 'day', type: 'date' },
  { name: 'paid', type: 'datetime' },
];

function createStepArbitrary(hasKey) {
  const rowArbitrary = fc.tuple(
    fc.nat(hasKey ? 25 : 0),
    fc.constantFrom(null, 'North', 'Süd 🌾', '__proto__'),
    fc.constantFrom(null, 7, -0.125),
    fc.constantFrom(null, '1969-12-31', '2026-06-01', '2026-06-02', '2026-06-09'),
    fc.constantFrom(null, '1969-12-31 00:00:00', '1969-12-31 23:59:59'),
  );
  const size = { minLength: 1, maxLength: 8 };
  return fc.record({
    action: fc.constantFrom(
      'append',
      'append',
      'skip',
      'upsert',
      'upsert',
      'replace-dates',
      'replace',
      'correct',
      'delete',
      'undo',
      'undo',
    ),
    rows: hasKey
      ? fc.uniqueArray(rowArbitrary, { ...size, selector: ([id]) => id })
      : fc.array(rowArbitrary, size),
    pick: fc.nat(),
    isJobRun: fc.boolean(),
  });
}

const INSERT_FILE = 'INSERT INTO orders FROM file';
const CORRECTED_ROWS =
  'SELECT region, day FROM (FROM file EXCEPT ALL FROM orders) INTERSECT SELECT region, day FROM orders';
const KEPT_ROWS = 'CREATE OR REPLACE TABLE orders AS (FROM orders EXCEPT ALL FROM original)';

/** The tables `file` and `original` hold the step's rows and the row that it edits. */
function toChangeSql(action, hasKey) {
  const deleteByKey = `DELETE FROM orders WHERE ${hasKey} AND id IN (SELECT id FROM file)`;
  const insertMissing = 'INSERT INTO orders (FROM file EXCEPT ALL FROM orders)';
  return {
    append: INSERT_FILE,
    skip: hasKey ? `${INSERT_FILE} WHERE id NOT IN (SELECT id FROM orders)` : insertMissing,
    upsert: `${deleteByKey}; ${INSERT_FILE}`,
    'replace-dates': `DELETE FROM orders WHERE day BETWEEN (SELECT min(day) FROM file) AND (SELECT max(day) FROM file);
      ${deleteByKey}; ${insertMissing}`,
    replace: `DELETE FROM orders; ${INSERT_FILE}`,
    correct: `${KEPT_ROWS}; ${INSERT_FILE} LIMIT 1`,
    delete: KEPT_ROWS,
  }[action];
}

async function createOracle() {
  const instance = await DuckDBInstance.create(':memory:', { threads: '1' });
  onTestFinished(() => instance.closeSync());
  const connection = await instance.connect();
  return {
    readRows: async (sql) => (await connection.runAndReadAll(sql)).getRowsJson(),
    async createTable(name, rows) {
      await connection.run(
        `CREATE OR REPLACE TABLE ${name} (id INT, region VARCHAR, amount DOUBLE, day DATE, paid TIMESTAMP)`,
      );
      for (const row of rows)
        await connection.run(
          `INSERT INTO ${name} VALUES (?, ?, ?, ?, ?)`,
          row.map((cell) => cell?.toString() ?? null),
        );
    },
  };
}

function sendChange({ call, load }, { action, rows }, correction) {
  if (action === 'correct' || action === 'delete') return call('editRows', { corrections: [correction] });
  if (action === 'append' || action === 'skip')
    return load(rows, { overlap: action === 'skip' ? 'skip' : 'keep' });
  return load(rows, { mode: action });
}

function findExpectedRefusal({ action, rows }, hasKey, nextRows) {
  if (action === 'upsert' && !hasKey) return 'keyRequired';
  if (action === 'replace-dates' && rows.every(([, , , day]) => day === null)) return 'loadHasNoDates';
  return hasKey && new Set(nextRows.map(([id]) => id)).size < nextRows.length ? 'keyTaken' : null;
}

const sortRows = (rows) => rows.map((row) => JSON.stringify(row)).sort();

async function expectSameSums({ analyst, datasetId }, oracle, expectedRows) {
  await oracle.createTable('orders', expectedRows);
  const query = {
    kind: 'query',
    datasetId,
    dimensions: [{ field: 'region' }],
    metrics: ['sum([amount])', 'distinct([day])', 'distinct([paid])'],
  };
  const { rows } = await analyst.call('aggregate', query);
  expect(sortRows(rows.map(({ labels, values }) => [...labels, ...values]))).toEqual(
    sortRows(
      await oracle.readRows(
        'SELECT region, sum(amount), count(DISTINCT day)::INT, count(DISTINCT paid)::INT FROM orders GROUP BY ALL',
      ),
    ),
  );
}

test.each([
  { seed: 1, hasKey: true },
  { seed: 3, hasKey: false },
])('rows, sums and the preview equal DuckDB’s after each random step (%j)', async ({ seed, hasKey }) => {
  const fixture = await setUpDataset([], { fields: FIELDS, key: hasKey ? ['id'] : [] });
  const { datasetId } = fixture;
  const oracle = await createOracle();
  let storedRows = [];
  let undoStack = [];

  async function applyStep(step) {
    if (step.action === 'undo') {
      expect((await readDataset(datasetId)).undoableLoadId === null).toBe(undoStack.length === 0);
      if (undoStack.length > 0) await fixture.undoLatestLoad();
      return undoStack.shift() ?? storedRows;
    }
    if (storedRows.length === 0 && ['correct', 'delete'].includes(step.action)) return storedRows;
    const position = step.pick % storedRows.length;
    const correction = {
      position,
      original: storedRows[position],
      cells: step.action === 'correct' ? step.rows[0] : null,
    };
    await oracle.createTable('orders', storedRows);
    await oracle.createTable('file', step.rows);
    await oracle.createTable('original', storedRows.slice(position, position + 1));
    const mayCorrectRows =
      step.action === 'skip' && !hasKey && (await oracle.readRows(CORRECTED_ROWS)).length > 0;
    const nextRows = await oracle.readRows(`${toChangeSql(step.action, hasKey)}; FROM orders`);
    const refusal = findExpectedRefusal(step, hasKey, nextRows);
    const response = sendChange(fixture, step, correction);
    if (mayCorrectRows && (await response.catch((error) => error.reason)) === 'loadHasCorrections')
      return storedRows;
    await (refusal ? expectRefusal(response, refusal) : response);
    if (refusal) return storedRows;
    undoStack = [storedRows, ...undoStack].slice(0, MAX_UNDOABLE_LOADS);
    return nextRows;
  }

  for (const step of fc.sample(createStepArbitrary(hasKey), { seed, numRuns: 35, unbiased: true })) {
    const expectedRows = await applyStep(step);
    if (step.isJobRun) await runJobs(datasetId);
    storedRows = await fixture.readRows();
    expect(sortRows(storedRows)).toEqual(sortRows(expectedRows));
    await expectSameSums(fixture, oracle, expectedRows);
    const previewRows = await readPreviewRows(datasetId);
    expect(previewRows).toEqual(step.isJobRun ? storedRows : storedRows.slice(0, previewRows.length));
  }
  await runJobs(datasetId);
  expect(await readRowDocuments(datasetId)).toHaveLength(storedRows.length);
});
