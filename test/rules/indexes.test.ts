// The emulator runs any query, whereas production refuses one that has no index.
import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { findQueries, readSourceFiles } from './support/source-queries';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

/** Firestore indexes each field within its collection, unless an override replaces that. */
function hasSingleFieldIndex({ candidateCollections, queryScope }, field) {
  const override = fieldOverrides.find(
    ({ collectionGroup, fieldPath }) =>
      candidateCollections.includes(collectionGroup) && `${field}.`.startsWith(`${fieldPath}.`),
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((index) => index.queryScope === queryScope);
}

function hasCompositeIndex({ candidateCollections, queryScope, equalityFields, orderedFields, order }) {
  return indexes.some(
    (index) =>
      candidateCollections.includes(index.collectionGroup) &&
      index.queryScope === queryScope &&
      index.fields.map(({ fieldPath }) => fieldPath).join() ===
        [...equalityFields, ...orderedFields].join() &&
      index.fields.at(-1).order === order,
  );
}

/** Equality filters alone need no composite index, because Firestore merges single-field ones. */
function isIndexed(query) {
  const fields = [...query.equalityFields, ...query.orderedFields];
  if (query.orderedFields.length > 0 && fields.length > 1) return hasCompositeIndex(query);
  return fields.every((field) => hasSingleFieldIndex(query, field));
}

const queries = findQueries(readSourceFiles());

test('every query of the app and the server has an index', () => {
  expect(queries.filter((query) => !isIndexed(query))).toEqual([]);
});

test.each([
  ['dashboards', ['workspaceId', 'state'], []],
  ['bookmarks', ['workspaceId', 'userId', 'dashboardId'], []],
  ['loads', [], ['version']],
])("the scan finds the app's query on %s", (collection, equalityFields, orderedFields) => {
  expect(queries).toContainEqual(
    expect.objectContaining({
      path: expect.stringMatching(/^src/),
      candidateCollections: expect.arrayContaining([collection]),
      equalityFields,
      orderedFields,
    }),
  );
});

test.each([
  "useLiveQuery({ collection: 'rows', where: { batchId }, schema });",
  "const source = { collection: 'rows' }; useLiveQuery({ ...source, where: isAll ? { position } : { batchId } });",
  "query(collection(firestore, 'dashboards'), where('workspaceId', '==', id), orderBy('title'));",
  "function getRows() { return database.collection('rows'); } getRows().where('batchId', '==', id);",
  "database.collection('loads').where('lineageId', '==', id).orderBy('endPosition', 'desc');",
  "database.collectionGroup('loads').where('version', '==', 1);",
])('an index is found missing for %s', (text) => {
  expect(findQueries([{ path: 'example.ts', text }]).map(isIndexed)).toEqual([false]);
});

test.each([
  'invites',
  'loadNotices',
  'quotaVersions',
  'rateLimits',
  'removals',
  'signInCodes',
  'signInTickets',
])('expired %s, which no function purges, have a TTL policy', (collectionGroup) => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'expiresAt',
    ttl: true,
    indexes: [],
  });
});

test.each([[[]], [['audience']], [['ownerId']]])(
  "the portal's ordered query by %j, which the scan cannot see, has an index",
  (fields) => {
    const query = {
      candidateCollections: ['dashboards'],
      queryScope: 'COLLECTION',
      equalityFields: ['workspaceId', 'state', ...fields],
      orderedFields: ['updatedAt'],
      order: 'DESCENDING',
    };
    expect(isIndexed(query)).toBe(true);
  },
);
