import { expect, test } from 'vitest';

import { listPortalLists, searchDashboards } from '@/dashboard/portal/portal-lists';

const DASHBOARDS = [
  { id: 'review', title: 'Monthly review', collection: 'Finance' },
  { id: 'margins', title: 'Margins', collection: 'finance' },
  { id: 'stock', title: 'Stock' },
];
const NAMES = new Map([['review', ['By región', 'Margin']]]);

test.each([
  ['margin', { margins: [], review: ['Margin'] }],
  ['REGION monthly', { review: ['By región'] }],
  ['finance', { review: ['Finance'], margins: ['finance'] }],
  ['stock margin', {}],
])('a search for "%s" lists titles first, and says what else matched', (searchText, expected) => {
  const results = searchDashboards(DASHBOARDS, NAMES, searchText);
  expect(results.map(({ dashboard, matchedNames }) => [dashboard.id, matchedNames])).toEqual(
    Object.entries(expected),
  );
});

test('the lists keep the user’s order, and leave out what is no longer published', () => {
  const lists = listPortalLists(DASHBOARDS, {
    favoriteIds: ['stock', 'gone', 'review'],
    recentIds: ['gone'],
  });
  expect(lists.map(({ key, dashboards }) => [key, dashboards.map(({ id }) => id)])).toEqual([
    ['favorites', ['stock', 'review']],
    ['recent', []],
    ['all', ['review', 'margins', 'stock']],
    ['collection:finance', ['review', 'margins']],
  ]);
});
