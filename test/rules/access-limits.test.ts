import { range } from 'd3-array';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createBookmark,
  createDashboard,
  createImagePart,
  createWidget,
  setUpRulesProject,
} from './support/environment';

const { isAllowed, writeDocuments } = setUpRulesProject('demo-rules-limits');

const MEMBERS = ['viewer', 'analyst', 'owner', 'admin'];
const EDITORS = ['owner', 'admin'];
const IN_WORKSPACE = where('workspaceId', '==', 'w');
const PUBLISHED = [IN_WORKSPACE, where('state', '==', 'published')];
const OWNED = where('ownerId', '==', 'owner');
const VIEWER_GROUP_IDS = ['finance', ...range(9).map((index) => `group${index}`)];
const FINANCE_DASHBOARD = createDashboard({ state: 'published', audience: ['finance'] });

const get = (path) => (database) => getDocFromServer(doc(database, path));
const list =
  (path, ...constraints) =>
  (database) =>
    getDocsFromServer(query(collection(database, path), ...constraints, limit(50)));
const forAudience = (...groupIds) => where('audience', 'array-contains-any', groupIds);

async function listAllowedMembers(operation) {
  const outcomes = await Promise.all(
    MEMBERS.map((actor) => isAllowed(actor, (database) => operation(database, actor))),
  );
  return MEMBERS.filter((_actor, index) => outcomes[index]);
}

beforeEach(() =>
  writeDocuments({
    'workspaces/w': { name: 'Sales Ops', hasAccessLimits: true },
    'members/w_viewer': { workspaceId: 'w', userId: 'viewer', role: 'viewer', groupIds: VIEWER_GROUP_IDS },
    'members/w_analyst': { workspaceId: 'w', userId: 'analyst', role: 'analyst', groupIds: ['east'] },
    'dashboards/finance': FINANCE_DASHBOARD,
    'dashboards/finance/images/i_0': createImagePart('i'),
    'widgets/finance_0': createWidget('finance'),
    'datasets/d': { workspaceId: 'w', ownerId: 'owner', rowRules: [{ groupId: 'east', filters: [] }] },
  }),
);

describe('a dashboard with an audience', () => {
  test.each([
    ['its document', get('dashboards/finance')],
    ['a widget', get('widgets/finance_0')],
    ['its widgets', list('widgets', where('dashboardId', '==', 'finance'))],
    ['an image', get('dashboards/finance/images/i_0')],
    [
      'a new bookmark',
      (database, userId) =>
        setDoc(
          doc(database, `bookmarks/finance_${userId}_0`),
          createBookmark({ dashboardId: 'finance', userId }),
        ),
    ],
    [
      'one’s own bookmarks',
      (database, userId) =>
        list(
          'bookmarks',
          IN_WORKSPACE,
          where('userId', '==', userId),
          where('dashboardId', '==', 'finance'),
        )(database),
    ],
  ])('allows %s only to that audience, its owner and admins', async (_description, operation) => {
    expect(await listAllowedMembers(operation)).toEqual(['viewer', ...EDITORS]);
  });

  test.each([
    ['no audience', [], ['admin']],
    ['everyone', [forAudience('everyone')], MEMBERS],
    ['everyone and a group', [forAudience('everyone', 'finance')], ['viewer', 'admin']],
    ['ten groups', [forAudience(...VIEWER_GROUP_IDS)], ['viewer', 'admin']],
    ['the groups of different members', [forAudience('east', 'finance')], ['admin']],
    ['an owner', [OWNED], EDITORS],
  ])(
    'is in a list that filters by %s only for those whom it admits',
    async (_description, constraints, expected) => {
      expect(await listAllowedMembers(list('dashboards', ...PUBLISHED, ...constraints))).toEqual(expected);
    },
  );

  test('lets only its owner change the audience', async () => {
    const changed = { ...FINANCE_DASHBOARD, revision: 2, audience: ['everyone'] };
    expect(
      await listAllowedMembers((database) => setDoc(doc(database, 'dashboards/finance'), changed)),
    ).toEqual(['owner']);
  });

  test('refuses a save that drops the audience', async () => {
    const changed = createDashboard({ state: 'published', revision: 2 });
    expect(
      await listAllowedMembers((database) => setDoc(doc(database, 'dashboards/finance'), changed)),
    ).toEqual([]);
  });
});

describe('a dataset with row rules', () => {
  test.each([
    ['its document', get('datasets/d')],
    ['a row', get('datasets/d/rows/r')],
    ['its rows', list('datasets/d/rows')],
    ['its loads', list('datasets/d/loads')],
    ['its progress', get('datasets/d/progress/rows')],
  ])('allows %s only to its owner and admins', async (_description, operation) => {
    expect(await listAllowedMembers(operation)).toEqual(EDITORS);
  });

  test.each([
    ['nothing', [], ['admin']],
    ['the absence of rules', [where('rowRules', '==', null)], ['analyst', ...EDITORS]],
    ['the presence of rules', [where('rowRules', '!=', null)], ['admin']],
    ['an owner', [OWNED], EDITORS],
  ])(
    'cannot reach another analyst through a list that filters by %s',
    async (_description, constraints, expected) => {
      expect(await listAllowedMembers(list('datasets', IN_WORKSPACE, ...constraints))).toEqual(expected);
    },
  );
});

test.each([
  ['members/w_analyst', { groupIds: ['finance'] }],
  ['datasets/d', { rowRules: null }],
  ['workspaces/w', { hasAccessLimits: false }],
])('nobody writes %s with %j', async (path, changes) => {
  expect(await listAllowedMembers((database) => updateDoc(doc(database, path), changes))).toEqual([]);
});
