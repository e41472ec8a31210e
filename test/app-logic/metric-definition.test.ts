import { createTable, runSummary } from '@test/engine/support/run-widget';
import { describe, expect, it } from 'vitest';

import {
  changeKind,
  createDefinition,
  formatDefinition,
  isWritable,
  parseDefinition,
} from '@/components/metrics/metric-definition';

const TABLE = createTable({ region: 'text', amount: 'number', day: 'date', 'a / b]': 'number' }, [
  ['North', 10, '2026-06-01', 1],
  ['5" pipe', -5, '2026-06-02', 1],
  [null, null, null, 1],
  ['South', 7, '2026-06-03', 1],
]);
const { fields } = TABLE;

function defineCount(filters) {
  const definition = createDefinition({ field: null, aggregation: 'count' });
  return { ...definition, operand: { ...definition.operand, filters } };
}

it.each([
  ['sum([amount])', 'total'],
  ['where(closing([Stock]), [region] = "a / b")', 'total'],
  ['distinct([region])', 'distinct'],
  ['sum([a / b]]]) / count()', 'ratio'],
  ['where([Revenue], [region] = "North") / [Revenue]', 'ratio'],
  ['sum([amount]) * 2', 'formula'],
  ['where(count(), [amount] > 1)', 'formula'],
  ['where(count(), [amount] = 1 or [region] = "North")', 'formula'],
  ['sum()', 'formula'],
])('opens %s as the kind %s, and writes it back unchanged', (formula, kind) => {
  const definition = parseDefinition(formula, fields);
  expect([definition.kind, formatDefinition(definition)]).toEqual([kind, formula]);
});

describe.each(
  [
    { field: 'region', type: 'text', op: 'in', values: ['North', '5" pipe'] },
    { field: 'region', type: 'text', op: 'in', values: [null, 'North'] },
    { field: 'region', type: 'text', op: 'contains', values: ['NOR', 'pi'] },
    { field: 'amount', type: 'number', op: 'between', values: [-5, 7] },
    { field: 'amount', type: 'number', op: 'in', values: [7, null] },
    { field: 'day', type: 'date', op: 'between', values: [null, '2026-06-02'] },
  ].flatMap((filter) => [filter, { ...filter, exclude: true }]),
)('"only where" $field $op $values (exclude: $exclude)', (filter) => {
  const formula = formatDefinition(defineCount([filter]));

  it('keeps the rows that the filter keeps', () => {
    expect(runSummary(TABLE, { metrics: [formula] }).totals).toEqual(
      runSummary(TABLE, { metrics: ['count()'] }, { filters: [filter] }).totals,
    );
  });

  it('is read back as that filter', () => {
    expect(parseDefinition(formula, fields).operand.filters).toEqual([filter]);
  });
});

it('cannot write a moving date range', () => {
  const filter = { field: 'day', op: 'between', values: [], relative: { unit: 'day', count: 7 } };
  expect(isWritable(defineCount([filter]))).toBe(false);
});

it('starts a formula from the choices so far', () => {
  const ratio = createDefinition({ field: 'amount', aggregation: 'ratio', denominator: 'cost' });
  expect(changeKind(ratio, 'formula', fields).formula).toBe('sum([amount]) / sum([cost])');
});

it('keeps a typed formula while another kind is tried', () => {
  const typed = parseDefinition('sum([amount]) * 2', fields);
  expect(changeKind(changeKind(typed, 'distinct', fields), 'formula', fields).formula).toBe(
    'sum([amount]) * 2',
  );
});
