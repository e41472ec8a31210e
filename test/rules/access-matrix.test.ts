import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import {
  ACTORS,
  createBookmark,
  createDashboard,
  createImagePart,
  createWidget,
  setUpRulesProject,
} from './support/environment';

const { isAllowed, writeDocuments } = setUpRulesProject('demo-rules-matrix');

const MEMBERS = ['viewer', 'analyst', 'owner', 'admin'];
const BUILDERS = ['analyst', 'owner', 'admin'];
const EDITORS = ['owner', 'admin'];
const OWNER = ['owner'];
const OWNER_WRITES = { create: OWNER, update: OWNER, delete: OWNER };
const IN_WORKSPACE = { workspaceId: 'w' };
const OF_OWNER = { workspaceId: 'w', userId: 'owner' };
const DASHBOARD_CHANGES = { title: 'Renamed', revision: 2, updatedAt: serverTimestamp() };

const SERVER_ONLY_COLLECTIONS = [
  'portalSnapshots',
  'datasets/d/runs',
  'datasets/d/segments',
  'datasets/d/undo',
  'datasets/d/batches',
  'datasetJobs',
  'loadChecks',
  'loaderKeys',
  'outbox',
  'quotaVersions',
  'rateLimits',
  'removals',
  'scanCursors',
  'signInCodes',
  'signInTickets',
  'unreferencedRuns',
  'uploadChunks',
  'uploads',
];

/** `allowed` lists the actors by operation; an operation that it omits is allowed to nobody. */
const CASES = [
  { path: 'workspaces/w', allowed: { get: MEMBERS } },
  {
    path: 'members/w_viewer',
    data: { workspaceId: 'w', userId: 'viewer', role: 'viewer' },
    changes: { role: 'admin' },
    allowed: { get: ['viewer', 'admin'], list: ['admin'] },
  },
  ...Object.entries({
    'alerts/a': { get: OWNER, list: OWNER, delete: OWNER },
    'loadNotices/n': { get: OWNER, list: OWNER },
    'mailSettings/w_owner': { get: OWNER },
  }).map(([path, allowed]) => ({ path, data: OF_OWNER, listFilter: OF_OWNER, allowed })),
  { path: 'invites/CODE', allowed: { get: ['admin'], list: ['admin'] } },
  { path: 'groups/g', allowed: { get: BUILDERS, list: BUILDERS } },
  { path: 'datasets/second', allowed: { get: BUILDERS, list: BUILDERS } },
  { path: 'datasets/d/rows/r', allowed: { get: BUILDERS, list: BUILDERS } },
  { path: 'datasets/d/loads/l', allowed: { get: BUILDERS, list: BUILDERS } },
  { path: 'datasets/d/progress/rows', allowed: { get: BUILDERS } },
  { path: 'datasetVersions/d', allowed: { get: MEMBERS, list: MEMBERS } },
  ...[
    ['draft', EDITORS],
    ['published', MEMBERS],
  ].flatMap(([state, readers]) => [
    {
      path: `dashboards/${state}`,
      data: createDashboard({ state }),
      changes: DASHBOARD_CHANGES,
      listFilter: state === 'draft' ? { workspaceId: 'w', ownerId: 'owner' } : { workspaceId: 'w', state },
      allowed: { get: readers, list: readers, update: OWNER },
    },
    {
      path: `widgets/${state}_0`,
      data: createWidget(state),
      changes: { order: 1 },
      listFilter: { dashboardId: state },
      allowed: { get: readers, list: readers, ...(state !== 'published' && OWNER_WRITES) },
    },
    {
      path: `dashboards/${state}/images/i_0`,
      data: createImagePart('i'),
      changes: { partCount: 2 },
      allowed: { get: readers, delete: OWNER },
    },
  ]),
  {
    path: 'bookmarks/published_owner_0',
    data: createBookmark(),
    listFilter: { workspaceId: 'w', userId: 'owner', dashboardId: 'published' },
    allowed: { get: OWNER, list: OWNER, ...OWNER_WRITES },
  },
  {
    path: 'globalFilters/w_owner',
    data: { workspaceId: 'w', userId: 'owner', filters: [] },
    changes: { filters: [] },
    allowed: { get: OWNER, ...OWNER_WRITES },
  },
  {
    path: 'portalChoices/w_owner',
    data: { workspaceId: 'w', userId: 'owner', favoriteIds: [], dismissedKeys: [] },
    changes: { favoriteIds: ['published'] },
    allowed: { get: OWNER, ...OWNER_WRITES },
  },
  ...SERVER_ONLY_COLLECTIONS.map((collectionPath) => ({ path: `${collectionPath}/x`, allowed: {} })),
];

describe.each(CASES)(
  '$path',
  ({
    path,
    data = { workspaceId: 'w', ownerId: 'owner' },
    changes = { name: 'Renamed' },
    listFilter = IN_WORKSPACE,
    allowed,
  }) => {
    const constraints = Object.entries(listFilter).map(([field, value]) => where(field, '==', value));
    const operations = {
      get: (database) => getDocFromServer(doc(database, path)),
      list: (database) =>
        getDocsFromServer(
          query(collection(database, doc(database, path).parent.path), ...constraints, limit(50)),
        ),
      create: (database) => setDoc(doc(database, path), data),
      update: (database) => updateDoc(doc(database, path), changes),
      delete: (database) => deleteDoc(doc(database, path)),
    };

    test.each(Object.keys(operations))(
      '%s is allowed to exactly the listed actors',
      async (operationName) => {
        const allowedActors = [];
        for (const actor of ACTORS) {
          await writeDocuments({
            'datasets/d': IN_WORKSPACE,
            [path]: operationName === 'create' ? null : data,
          });
          if (await isAllowed(actor, operations[operationName])) allowedActors.push(actor);
        }
        expect(allowedActors).toEqual(allowed[operationName] ?? []);
      },
    );
  },
);
