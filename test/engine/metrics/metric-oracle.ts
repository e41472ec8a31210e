import fc from 'fast-check';
import { afterAll, beforeAll, expect } from 'vitest';

import { createDatasetArbitrary, FIELD_TYPES, loadInParts, requests } from '../support/arbitraries';
import { createOracle, toConditionSql, toPeriodSql } from '../support/duckdb-oracle';
import { RUN_OPTIONS } from '../support/property-options';

const QUERIES_PER_DATASET = 3;

let oracle;

function checkQueries(queries, checkQuery) {
  const cases = fc.array(fc.tuple(queries, requests), {
    minLength: QUERIES_PER_DATASET,
    maxLength: QUERIES_PER_DATASET,
  });
  const property = fc.asyncProperty(createDatasetArbitrary(), cases, async (dataset, caseList) => {
    await oracle.loadRows(dataset.rows);
    const table = loadInParts(dataset);
    for (const [query, request] of caseList) {
      await checkQuery(table, query, request).catch((cause) => {
        throw new Error(`The results differ for ${JSON.stringify({ query, request })}`, { cause });
      });
    }
  });
  return fc.assert(property, RUN_OPTIONS);
}

/** DuckDB combines aggregates in doubles, which leaves residue. */
function matchValue(expected) {
  return expected === null ? null : expect.closeTo(expected, 11 - Math.log10(Math.abs(expected) + 1));
}

/** The values of `metrics` in each group, by the group's labels as JSON. */
async function queryGroups(dimensions, metrics, { filters, ...calendar }) {
  const keys = dimensions.map(({ field, grain }) =>
    field === 'day' && grain ? `${toPeriodSql(grain, calendar)}::VARCHAR` : `${field}::VARCHAR`,
  );
  const values = metrics.map(({ toSql }) => toSql('(FROM selected WHERE key = groups.key)'));
  const groups = await oracle.queryRows(`
    WITH selected AS (SELECT *, [${keys.join()}]::VARCHAR[] AS key FROM facts WHERE ${toConditionSql(filters)})
    SELECT key, [${values.join()}] AS values FROM (SELECT DISTINCT key FROM selected) groups`);
  const toLabel = (key, index) =>
    key !== null && FIELD_TYPES[dimensions[index].field] === 'number' ? String(Number(key)) : key;
  return new Map(groups.map(({ key, values }) => [JSON.stringify(key.map(toLabel)), values.map(matchValue)]));
}

async function queryTotals(metrics, filters) {
  const values = metrics.map(({ toSql }) => toSql(`(FROM facts WHERE ${toConditionSql(filters)})`));
  const [row] = await oracle.queryRows(`SELECT [${values.join()}] AS values`);
  return row.values.map(matchValue);
}

export function indexByLabels(rows) {
  return new Map(rows.map(({ labels, values }) => [JSON.stringify(labels), values]));
}

/** Opens DuckDB for the tests of the calling file. */
export function setUpMetricOracle() {
  beforeAll(async () => {
    oracle = await createOracle();
  });
  afterAll(() => oracle.close());
  return { checkQueries, queryGroups, queryTotals };
}
