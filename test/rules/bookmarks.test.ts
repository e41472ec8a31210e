import { doc, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { createBookmark, setUpRulesProject } from './support/environment';

const { isAllowed } = setUpRulesProject('demo-rules-bookmarks');

const SOUTH = { field: 'region', op: 'in', values: ['South'] };

test.each([
  ['a name of 40 emoji', true, { name: '📈'.repeat(40) }],
  ['a name of 41 emoji', false, { name: '📈'.repeat(41) }],
  ['an empty name', false, { name: '' }],
  ['a global filter and drill grains', true, { globalFilters: [SOUTH], drillGrains: [{ trend: 'week' }] }],
  ['a comparison with last year', true, { comparison: 'previous-year' }],
  ['a comparison with a range', true, { comparison: { from: '2026-01-01', to: '2026-01-31' } }],
  ['a comparison that is a number', false, { comparison: 1 }],
  ['51 global filters', false, { globalFilters: Array(51).fill(SOUTH) }],
  ['drill grains that are no list', false, { drillGrains: {} }],
])('a bookmark with %s is accepted: %s', async (_description, expected, properties) => {
  const bookmark = createBookmark({ userId: 'viewer', ...properties });

  expect(
    await isAllowed('viewer', (database) => setDoc(doc(database, 'bookmarks/published_viewer_7'), bookmark)),
  ).toBe(expected);
});
