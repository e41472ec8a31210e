import { MS_PER_DAY } from '@core/time/calendar';
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  query,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { createBookmark, createDashboard, createWidget, setUpRulesProject } from './support/environment';

const { isAllowed, writeDocuments } = setUpRulesProject('demo-rules-constraints');

function canWrite(actor, path, data) {
  return isAllowed(actor, (database) => setDoc(doc(database, path), data));
}

function canList(actor, path, ...constraints) {
  return isAllowed(actor, (database) => getDocsFromServer(query(collection(database, path), ...constraints)));
}

describe('a dashboard update by its owner', () => {
  test.each([
    ['a new title', { title: 'Renamed' }, true],
    ['archiving', { state: 'archived', archivedAt: serverTimestamp() }, true],
    ['another owner', { ownerId: 'analyst' }, false],
    ['another workspace', { workspaceId: 'other' }, false],
    ['an unknown key', { plan: 'premium' }, false],
    ['an unknown state', { state: 'featured' }, false],
    ['a stale revision', { revision: 1 }, false],
    ['21 widget ids', { widgetIds: Array(21).fill('draft_0') }, false],
    ['a blank title', { title: '  ' }, false],
    ['no widgets', { widgetIds: [], datasetIds: [], leadWidget: null }, true],
    ['a widget', { widgetIds: ['draft_0'], datasetIds: ['orders'], leadWidget: { type: 'bar' } }, true],
    ['a path as a widget id', { widgetIds: ['widgets/draft_0'] }, false],
    ['a map as a dataset id', { datasetIds: [{ id: 'orders' }] }, false],
    ['a default view', { defaultView: { filters: [], pinnedFields: [] } }, true],
    ['a default view that is no map', { defaultView: 'last month' }, false],
    ['the id of its lead widget', { leadWidgetId: 'draft_1' }, true],
    ['a lead widget id that is no text', { leadWidgetId: 1 }, false],
    ['a lead widget of an unknown type', { leadWidget: { type: 'pie' } }, false],
    ['a chosen archive time', { state: 'archived', archivedAt: new Date(0) }, false],
  ])('with %s: %j is allowed: %s', async (_description, changes, expected) => {
    expect(await canWrite('owner', 'dashboards/draft', createDashboard({ revision: 2, ...changes }))).toBe(
      expected,
    );
  });

  test('is denied once the owner is a viewer', async () => {
    await writeDocuments({ 'members/w_owner': { workspaceId: 'w', userId: 'owner', role: 'viewer' } });
    expect(await canWrite('owner', 'dashboards/draft', createDashboard({ revision: 2 }))).toBe(false);
  });

  test.each([
    [29, true],
    [31, false],
  ])('that restores it after %d days is allowed: %s', async (dayCount, expected) => {
    const archivedAt = new Date(Date.now() - dayCount * MS_PER_DAY);
    await writeDocuments({ 'dashboards/draft': createDashboard({ state: 'archived', archivedAt }) });
    expect(await canWrite('owner', 'dashboards/draft', createDashboard({ revision: 2 }))).toBe(expected);
  });
});

test.each(['draft', 'published'])(
  'a %s dashboard and its 20 widgets are written in one batch',
  async (state) => {
    await writeDocuments({ [`widgets/${state}_0`]: createWidget(state) });
    const saveDashboard = (database) => {
      const batch = writeBatch(database).set(
        doc(database, `dashboards/${state}`),
        createDashboard({ state, revision: 2 }),
      );
      for (let slot = 1; slot < 20; slot++)
        batch.set(doc(database, `widgets/${state}_${slot}`), createWidget(state));
      return batch.delete(doc(database, `widgets/${state}_0`)).commit();
    };
    expect(await isAllowed('owner', saveDashboard)).toBe(true);
  },
);

test('a viewer writes the 50th bookmark', async () => {
  expect(
    await canWrite('viewer', 'bookmarks/published_viewer_49', createBookmark({ userId: 'viewer' })),
  ).toBe(true);
});

test.each([
  ['the 21st widget', 'owner', 'widgets/draft_20', createWidget('draft')],
  ['a widget slot with a leading zero', 'owner', 'widgets/draft_01', createWidget('draft')],
  ['a widget in another dashboard’s slot', 'owner', 'widgets/published_1', createWidget('draft')],
  ['a widget with an unknown key', 'owner', 'widgets/draft_1', createWidget('draft', { role: 'admin' })],
  ['a widget without a dashboard', 'owner', 'widgets/new_0', createWidget('new')],
  ['the 51st bookmark', 'owner', 'bookmarks/published_owner_50', createBookmark()],
  [
    'a bookmark name of 41 characters',
    'owner',
    'bookmarks/published_owner_1',
    createBookmark({ name: 'a'.repeat(41) }),
  ],
  [
    'a bookmark with an unknown key',
    'owner',
    'bookmarks/published_owner_1',
    createBookmark({ role: 'admin' }),
  ],
  [
    'a bookmark on another’s draft',
    'viewer',
    'bookmarks/draft_viewer_0',
    createBookmark({ userId: 'viewer', dashboardId: 'draft' }),
  ],
  [
    'a bookmark across workspaces',
    'outsider',
    'bookmarks/published_outsider_0',
    createBookmark({ userId: 'outsider', workspaceId: 'other' }),
  ],
  [
    'a global filter under another’s id',
    'viewer',
    'globalFilters/w_owner',
    { workspaceId: 'w', userId: 'viewer', filters: [] },
  ],
  [
    'a global filter with an unknown key',
    'viewer',
    'globalFilters/w_viewer',
    { workspaceId: 'w', userId: 'viewer', filters: [], role: 'admin' },
  ],
  ...Object.entries({
    'under another’s id': ['w_owner', {}],
    'with an unknown key': ['w_viewer', { role: 'admin' }],
    'with 101 favourites': ['w_viewer', { favoriteIds: Array(101).fill('published') }],
    'with a path for an id': ['w_viewer', { favoriteIds: ['datasets/secret'] }],
  }).map(([fault, [memberId, changes]]) => [
    `a list of portal choices ${fault}`,
    'viewer',
    `portalChoices/${memberId}`,
    { workspaceId: 'w', userId: 'viewer', favoriteIds: [], dismissedKeys: [], ...changes },
  ]),
  [
    'a membership for oneself',
    'outsider',
    'members/w_outsider',
    { workspaceId: 'w', userId: 'outsider', role: 'admin' },
  ],
])('%s is denied', async (_description, actor, path, data) => {
  expect(await canWrite(actor, path, data)).toBe(false);
});

test('a taken bookmark slot cannot be overwritten', async () => {
  await writeDocuments({ 'bookmarks/published_owner_0': createBookmark() });
  expect(await canWrite('owner', 'bookmarks/published_owner_0', createBookmark({ key: 'second' }))).toBe(
    false,
  );
});

test('a user lists their own memberships', async () => {
  expect(await canList('viewer', 'members', where('userId', '==', 'viewer'))).toBe(true);
});

test('an analyst cannot list everyone’s dashboards', async () => {
  expect(await canList('analyst', 'dashboards', where('workspaceId', '==', 'w'))).toBe(false);
});

test.each([
  ['51 at a time', [limit(51)]],
  ['without a limit', []],
])('rows cannot be listed %s', async (_description, constraints) => {
  await writeDocuments({ 'datasets/d': { workspaceId: 'w' } });
  expect(await canList('admin', 'datasets/d/rows', ...constraints)).toBe(false);
});
