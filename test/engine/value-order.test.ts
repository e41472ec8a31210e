import { findCalendarOrder } from '@core/datasets/value-order';
import { applyValueOrder } from '@server/engine/value-order';
import { describe, expect, test } from 'vitest';

import { createFacetDataset, runFacets, runValues } from './facets/run-facets';
import { createTable, runSummary, runWidget } from './support/run-widget';

test.each([
  'January February March December',
  'Jan Apr Sept Oct',
  'Jän. März Mai Dez.',
  'enero abril agosto diciembre',
  'Mon Tues Wed Thurs Fri Sat Sun',
  'Mo Di Mi Do Fr Sa So',
  'lun mar mié sáb dom',
  'Lu Ma Mi Ju Vi Sá Do',
])('%s is in calendar order', (text) => {
  const labels = text.split(' ');
  expect(findCalendarOrder(labels.toSorted())).toEqual(labels);
});

test.each(['April Ben June', 'Jan January', 'M F', 'FR SA', 'MI MO'])('%s has no calendar order', (text) => {
  expect(findCalendarOrder(text.split(' '))).toBeUndefined();
});

describe.each([
  ['a field’s own order', ['Lead', 'Won', 'Closed'], ['Unused', 'Lead', 'Won']],
  ['the calendar', ['Mon', 'Wed', 'Fri'], undefined],
])('values ordered by %s', (_label, labels, valueOrder) => {
  // The last value comes first in the rows, and has the most rows and the largest sum.
  const rows = labels.flatMap((label, index) => Array(index + 1).fill([label, 'all', 1])).reverse();
  const table = applyValueOrder(createTable({ stage: 'text', team: 'text', amount: 'number' }, rows), [
    { name: 'stage', valueOrder },
  ]);
  const listLabels = (items) => items.map(({ label, value }) => label ?? value);

  test('order a chart', () => {
    expect(listLabels(runWidget(table, { dimension: 'stage' }).groups)).toEqual(labels);
  });

  test('give way to a chart’s own sort', () => {
    expect(listLabels(runWidget(table, { dimension: 'stage', options: { sort: 'largest' } }).groups)).toEqual(
      labels.toReversed(),
    );
  });

  test('order the series of a split', () => {
    expect(
      listLabels(runWidget(table, { dimension: 'team', options: { splitBy: 'stage' } }).split.series),
    ).toEqual(labels);
  });

  test('order a summary', () => {
    expect(
      runSummary(table, { dimensions: ['stage'], metrics: ['count()'] }).rows.flatMap((row) => row.labels),
    ).toEqual(labels);
  });

  test('order sorted rows', () => {
    const options = { columns: ['stage'], rowSort: { field: 'stage', direction: 'asc' } };
    expect([...new Set(runWidget(table, { type: 'table', options }).table.rows.flat())]).toEqual(labels);
  });

  test('order a filter’s chips and its list', async () => {
    const datasets = [createFacetDataset(table)];
    expect(listLabels((await runFacets(datasets)).facets.stage.values)).toEqual(labels);
    expect(listLabels((await runValues(datasets, { field: 'stage' })).values)).toEqual(labels);
  });
});
