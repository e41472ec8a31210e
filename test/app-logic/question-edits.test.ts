import { ORDERS_PROFILE } from '@test/support/field-profiles';
import { expect, it } from 'vitest';

import {
  addDrillFilters,
  changeGrouping,
  changeLeadMeasure,
  createFirstQuestion,
} from '@/dashboard/explore/question-edits';
import { createDefaultSummary } from '@/dashboard/widgets/summary/summary-defaults';

const QUESTION = createFirstQuestion(ORDERS_PROFILE, [
  { name: 'Revenue', formula: 'sum([Amount])', isAdditive: true },
]);
const NORTH = { field: 'Region', type: 'text', op: 'in', values: ['North'], scope: 'drill' };

it('starts from the dataset’s revenue metric', () => {
  expect(QUESTION).toMatchObject({ type: 'bar', dimension: 'Region', options: { metric: 'Revenue' } });
});

it.each([
  ['Day', 'line'],
  ['Product', 'bar'],
  [null, 'kpi'],
])('draws a grouping by %s as a %s of the same metric', (fieldName, type) => {
  expect(changeGrouping(QUESTION, fieldName, ORDERS_PROFILE)).toMatchObject({
    type,
    dimension: fieldName,
    options: { metric: 'Revenue' },
  });
});

it('keeps a summary table when its grouping changes', () => {
  expect(changeGrouping(createDefaultSummary(ORDERS_PROFILE), 'Day', ORDERS_PROFILE)).toMatchObject({
    type: 'summary',
    dimension: 'Day',
  });
});

it('drops the metric when a field replaces it', () => {
  expect(
    changeLeadMeasure(QUESTION, { measure: { field: 'Unit price', aggregation: 'avg' } }).options.metric,
  ).toBeUndefined();
});

it('keeps a repeated drill as one filter of the question', () => {
  expect(addDrillFilters(addDrillFilters(QUESTION, [NORTH]), [NORTH]).localFilters).toEqual([
    { ...NORTH, scope: 'local' },
  ]);
});
