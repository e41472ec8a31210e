// Random sequences of loads, undos and field changes on two datasets with a lookup, against the same in DuckDB.
import { MAX_UNDOABLE_LOADS } from '@core/datasets/loads';
import { DuckDBInstance } from '@duckdb/node-api';
import { createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { loadRows, readDataset, readPreviewRows, runJobs } from '../datasets/support';

// Small runs, so that converted and rewritten ones lie side by side.
vi.mock('@server/datasets/segments/manifest', async (importOriginal) => ({
  ...(await importOriginal()),
  MAX_RUN_ROWS: 3,
}));

/** Few names, so that fields keep taking those of renamed and deleted ones. */
const NAMES = ['a', 'b', 'c', 'd'];
const SQL_TYPES = { text: 'VARCHAR', number: 'INT', date: 'DATE' };
const VALUES_BY_TYPE = {
  text: [null, '7', '-3', '2026-06-01', 'tbc'],
  number: [null, 7, -3],
  date: [null, '2026-06-01', '2026-06-09'],
};
const ACTIONS = [
  'upsert',
  'upsert',
  'upsert',
  'undo',
  'add',
  'rename',
  'retype',
  'retype',
  'delete',
  'lookUp',
];

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  tableName: fc.constantFrom('orders', 'products'),
  type: fc.constantFrom(...Object.keys(SQL_TYPES)),
  ids: fc.uniqueArray(fc.nat(7), { minLength: 1, maxLength: 5 }),
  picks: fc.array(fc.nat(), { minLength: 8, maxLength: 8 }),
  isJobRun: fc.boolean(),
});

const pickItem = (items, pick) => items[pick % items.length];
const sortRows = (rows) => rows.map((row) => JSON.stringify(row)).sort();

async function connectToDuckDb() {
  const instance = await DuckDBInstance.create(':memory:', { threads: '1' });
  onTestFinished(() => instance.closeSync());
  const connection = await instance.connect();
  return async (sql, values?) => (await connection.runAndReadAll(sql, values)).getRowsJson();
}

/**
 * A dataset and its table in DuckDB. Both start with the key `id` and `ref`, which never change. The table holds
 * each undoable state under a number in `version`, and a field's `column` is its permanent name there.
 */
async function createModel({ analyst, workspaceId }, runSql, tableName) {
  const fixedFields = [
    { name: 'id', type: 'number' },
    { name: 'ref', type: 'number' },
  ];
  const datasetId = await createDataset(analyst, workspaceId, {
    name: tableName,
    fields: [...fixedFields, { name: 'a', type: 'text' }],
  });
  const call = (name, input = {}) => analyst.call(name, { datasetId, ...input });
  await call('setDatasetKey', { fields: ['id'] });
  await runSql(`CREATE TABLE ${tableName} (version INT, id INT, ref INT, column0 VARCHAR)`);

  const fields = [{ name: 'a', type: 'text', column: 'column0' }];
  const counts = { version: 0, undoable: 0, columns: 1 };
  const selectRows = () => `(FROM ${tableName} WHERE version = ${counts.version})`;

  const actions = {
    async upsert({ ids, picks }) {
      const rows = ids.map((id) => [
        id,
        picks[id] % 9,
        ...fields.map(({ type }, index) => pickItem(VALUES_BY_TYPE[type], picks[id] + index)),
      ]);
      await loadRows(analyst, datasetId, rows, { mode: 'upsert' });
      await runSql(
        `INSERT INTO ${tableName} SELECT * REPLACE (version + 1 AS version) FROM ${selectRows()} WHERE id NOT IN (${ids})`,
      );
      counts.version++;
      counts.undoable = Math.min(counts.undoable + 1, MAX_UNDOABLE_LOADS);
      for (const row of rows) {
        await runSql(
          `INSERT INTO ${tableName} VALUES (${counts.version}, ${row.map(() => '?')})`,
          row.map((cell) => cell?.toString() ?? null),
        );
      }
    },
    async undo() {
      if (counts.undoable === 0) return;
      await call('undoLoad', { loadId: (await readDataset(datasetId)).undoableLoadId });
      await runSql(`DELETE FROM ${tableName} WHERE version = ${counts.version--}`);
      counts.undoable--;
    },
    async add({ freeName: name, type }) {
      if (!name) return;
      await call('saveField', { name, type });
      fields.push({ name, type, column: `column${counts.columns++}` });
      await runSql(`ALTER TABLE ${tableName} ADD ${fields.at(-1).column} ${SQL_TYPES[type]}`);
    },
    async rename({ field, freeName }) {
      if (!freeName) return;
      await call('saveField', { name: field.name, newName: freeName });
      field.name = freeName;
    },
    async retype({ field, type }) {
      await call('saveField', { name: field.name, type, invalidValues: 'blank' });
      field.type = type;
      await runSql(
        `ALTER TABLE ${tableName} ALTER ${field.column} TYPE ${SQL_TYPES[type]} USING TRY_CAST(${field.column}::VARCHAR AS ${SQL_TYPES[type]})`,
      );
    },
    async delete({ field }) {
      if (fields.length === 1) return;
      await call('deleteField', { name: field.name });
      fields.splice(fields.indexOf(field), 1);
      await runSql(`ALTER TABLE ${tableName} DROP ${field.column}`);
    },
  };

  /** `takenNames` are those of the dataset's looked-up fields. */
  function applyStep(step, takenNames) {
    const freeNames = NAMES.filter(
      (name) => !takenNames.includes(name) && !fields.some((field) => field.name === name),
    );
    return actions[step.action]({
      ...step,
      field: pickItem(fields, step.picks[0]),
      freeName: pickItem(freeNames, step.picks[1]),
    });
  }
  return { datasetId, fields, call, selectRows, applyStep };
}

test.each([1, 2])(
  'orders with their looked-up fields equal DuckDB’s left join after each step (seed %i)',
  async (seed) => {
    const [team, runSql] = await Promise.all([createTeam(), connectToDuckDb()]);
    const orders = await createModel(team, runSql, 'orders');
    const products = await createModel(team, runSql, 'products');
    const lookedUpFields = new Set();

    async function lookUpAllFields() {
      const match = { field: 'ref', lookupDatasetId: products.datasetId, lookupField: 'id' };
      await orders.call('saveLookup', { ...match, fields: products.fields.map(({ name }) => name) });
      for (const field of products.fields) lookedUpFields.add(field);
    }

    async function expectSameRows() {
      const columns = [
        ...orders.fields.map(({ column }) => `o.${column}`),
        ...products.fields.filter((field) => lookedUpFields.has(field)).map(({ column }) => `p.${column}`),
      ];
      const expectedRows = await runSql(
        `SELECT o.id, o.ref, ${columns} FROM ${orders.selectRows()} o LEFT JOIN ${products.selectRows()} p ON o.ref = p.id`,
      );
      const { table } = await team.analyst.call('aggregate', {
        kind: 'rows',
        widget: { type: 'kpi', datasetId: orders.datasetId },
      });
      expect(sortRows(table.rows)).toEqual(sortRows(expectedRows));
    }

    await lookUpAllFields();
    for (const step of fc.sample(stepArbitrary, { seed, numRuns: 45, unbiased: true })) {
      const { datasetId, applyStep, call } = { orders, products }[step.tableName];
      const takenNames = (await readDataset(datasetId)).lookups.flatMap(({ fields }) =>
        fields.map(({ name }) => name),
      );
      await (step.action === 'lookUp' ? lookUpAllFields() : applyStep(step, takenNames));
      if (step.isJobRun) {
        await runJobs(datasetId);
        expect(await readPreviewRows(datasetId)).toEqual((await call('getEditableRows')).rows);
      }
      await expectSameRows();
    }
  },
);
