import { DuckDBInstance } from '@duckdb/node-api';

const quoteLiteral = (value) => `'${String(value).replaceAll("'", "''")}'`;

function toCondition({ field, op, values, exclude }) {
  if (op === 'contains') {
    const matches = values.map((text) => `contains(lower(${field}), lower(${quoteLiteral(text)}))`);
    return `(${matches.join(' OR ')}) IS ${exclude ? 'NOT TRUE' : 'TRUE'}`;
  }
  const [from, to] = values;
  const condition =
    op === 'between'
      ? [
          `${field} IS NOT NULL`,
          from === null ? 'true' : `${field} >= ${quoteLiteral(from)}`,
          to === null ? 'true' : `${field} <= ${quoteLiteral(to)}`,
        ].join(' AND ')
      : [
          'false',
          ...values.map((value) =>
            value === null ? `${field} IS NULL` : `${field} = ${quoteLiteral(value)}`,
          ),
        ].join(' OR ');
  return `(${condition}) IS ${exclude ? 'NOT TRUE' : 'TRUE'}`;
}

export function toConditionSql(filters) {
  return ['true', ...filters.map(toCondition)].join(' AND ');
}

/** Aggregates decimals, and converts the result through text because that rounds correctly. */
export function toMeasureSql({ aggregation, measure, options }, condition = 'true') {
  const apply = (call) => `(${call} FILTER (${condition}))`;
  const toDouble = (expression) => `(${expression})::VARCHAR::DOUBLE`;
  if (aggregation === 'distinct') return toDouble(apply(`count(DISTINCT ${measure})`));
  if (aggregation === 'median') {
    // DuckDB's median() interpolates in doubles, which is inexact for the largest amounts.
    const [lower, negatedUpper] = [measure, `-${measure}`].map((operand) =>
      apply(`quantile_disc(${operand}, 0.5)`),
    );
    return toDouble(`(${lower} - ${negatedUpper}) * 0.5`);
  }
  if (aggregation !== 'ratio') return toDouble(apply(`${aggregation}(${measure ?? '*'})`));
  const [dividend, divisor] = [measure, options.denominator].map((field) =>
    toDouble(`100 * ${apply(`sum(${field})`)}`),
  );
  return `${dividend} / nullif(${divisor}, 0)`;
}

export function toPeriodSql(grain, { weekStart, fiscalYearStartMonth = 1 }) {
  if (grain === 'quarter' || grain === 'year') {
    const months = `INTERVAL ${fiscalYearStartMonth - 1} MONTH`;
    return `(date_trunc('${grain}', day - ${months}) + ${months})::DATE`;
  }
  const offset = grain === 'week' ? { monday: 0, sunday: 1, saturday: 2 }[weekStart] : 0;
  return `(date_trunc('${grain}', day + ${offset})::DATE - ${offset})`;
}

/** An in-memory DuckDB with one table, `facts`. */
export async function createOracle() {
  const instance = await DuckDBInstance.create(':memory:', { threads: '1' });
  const connection = await instance.connect();
  return {
    async loadRows(rows) {
      await connection.run(`CREATE OR REPLACE TABLE facts (
        category VARCHAR, segment VARCHAR, day DATE, amount DECIMAL(18, 3), size DECIMAL(18, 3))`);
      const appender = await connection.createAppender('facts');
      for (const row of rows) {
        for (const cell of row) {
          if (cell === null) appender.appendNull();
          else appender.appendVarchar(String(cell));
        }
        appender.endRow();
      }
      appender.closeSync();
    },
    async queryRows(sql) {
      return (await connection.runAndReadAll(sql)).getRowObjectsJson();
    },
    close() {
      connection.closeSync();
      instance.closeSync();
    },
  };
}
