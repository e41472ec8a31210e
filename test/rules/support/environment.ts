import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';

/** `owner` is an analyst who owns every seeded document. `unverified` and `removed` are the same user. */
export const ACTORS = [
  'signedOut',
  'unverified',
  'outsider',
  'viewer',
  'analyst',
  'owner',
  'admin',
  'removed',
];

export function createDashboard(overrides = {}) {
  const content = {
    title: 'Sales',
    state: 'draft',
    widgetIds: [],
    revision: 1,
    updatedAt: serverTimestamp(),
  };
  return { workspaceId: 'w', ownerId: 'owner', ...content, ...overrides };
}

export function createWidget(dashboardId, overrides = {}) {
  return {
    dashboardId,
    key: 'k',
    order: 0,
    type: 'bar',
    title: '',
    localFilters: [],
    options: {},
    ...overrides,
  };
}

export function createBookmark(overrides = {}) {
  const content = { key: 'k', name: 'South view', filters: [], createdAt: serverTimestamp() };
  return { workspaceId: 'w', dashboardId: 'published', userId: 'owner', ...content, ...overrides };
}

export function createImagePart(imageId) {
  return { imageId, partIndex: 0, partCount: 1, base64: 'AAAA' };
}

function createMember(workspaceId, userId, role) {
  return { [`members/${workspaceId}_${userId}`]: { workspaceId, userId, role } };
}

const SEED_DOCUMENTS = {
  'workspaces/w': { name: 'Sales Ops' },
  ...createMember('w', 'viewer', 'viewer'),
  ...createMember('w', 'analyst', 'analyst'),
  ...createMember('w', 'owner', 'analyst'),
  ...createMember('w', 'admin', 'admin'),
  ...createMember('other', 'outsider', 'admin'),
  'dashboards/draft': createDashboard(),
  'dashboards/published': createDashboard({ state: 'published' }),
};

/** Gives the calling test file its own project, which is seeded anew before each test. */
export function setUpRulesProject(projectId) {
  let environment;
  const databases = {};
  const unrestrictedDatabase = getFirestore(initializeApp({ projectId }, projectId));

  /** Writes past the rules. A null value deletes its document. */
  function writeDocuments(documentsByPath) {
    const batch = writeBatch(unrestrictedDatabase);
    for (const [path, data] of Object.entries(documentsByPath)) {
      if (data) batch.set(doc(unrestrictedDatabase, path), data);
      else batch.delete(doc(unrestrictedDatabase, path));
    }
    return batch.commit();
  }

  async function isAllowed(actor, operation) {
    if (actor === 'removed') await writeDocuments({ 'members/w_owner': null });
    try {
      await operation(databases[actor]);
      return true;
    } catch (error) {
      if (error.code === 'permission-denied') return false;
      throw error;
    }
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    for (const actor of ACTORS) {
      const userId = actor === 'unverified' || actor === 'removed' ? 'owner' : actor;
      databases[actor] = environment
        .authenticatedContext(userId, { email_verified: actor !== 'unverified' })
        .firestore();
    }
    const { host, port } = environment.emulators.firestore;
    // The emulator exempts this token from the rules.
    connectFirestoreEmulator(unrestrictedDatabase, host, port, { mockUserToken: 'owner' });
    databases.signedOut = environment.unauthenticatedContext().firestore();
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await writeDocuments(SEED_DOCUMENTS);
  });
  afterAll(() => Promise.all([environment.cleanup(), deleteApp(unrestrictedDatabase.app)]));

  return { isAllowed, writeDocuments };
}
